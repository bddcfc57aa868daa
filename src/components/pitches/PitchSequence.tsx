import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import { battingSide, teamIdOf, type PlateAppearance, type ScoredGame } from '@/domain';
import { useHasLargeText } from '@/hooks';
import { t } from '@/locales';
import { space } from '@/styles';
import LocationChart from './LocationChart';
import PitchList from './PitchList';
import { markPitches, pitchSteps } from './pitchSteps';

const ROWS_BESIDE_CHART = 6;

interface PitchSequenceProps {
    scored: ScoredGame;
    plateAppearance: PlateAppearance;
}

/** A plate appearance's chart with its list. A long one's older pitches run on below in two columns, so that all stay in view. */
export default function PitchSequence({ scored, plateAppearance }: PitchSequenceProps): ReactElement {
    const isStacked = useHasLargeText();
    const pitches = markPitches(scored, plateAppearance);
    const steps = pitchSteps(pitches, scored.log, plateAppearance.id);
    const [chosenId, setChosenId] = useState<string>();
    const handleSelect = useCallback((id: string) => setChosenId((before) => (before === id ? undefined : id)), []);
    const selected = pitches.find(({ id }) => id === chosenId) ?? pitches.at(-1);
    const battingTeamId = teamIdOf(scored.game, battingSide(plateAppearance.half));
    const list = { outcome: plateAppearance, players: scored.players, selectedId: selected?.id, onSelect: handleSelect };
    const beside = isStacked ? steps.length : ROWS_BESIDE_CHART;

    return (
        <View>
            <View style={[styles.top, !isStacked && styles.sideBySide]}>
                <View style={isStacked ? styles.chartAbove : styles.chartBeside}>
                    <LocationChart
                        pitches={pitches}
                        batSide={plateAppearance.batSide}
                        helmetColor={scored.teams.find(({ id }) => id === battingTeamId)?.colorHex}
                        selected={selected}
                        onSelect={handleSelect}
                    />
                </View>
                <View style={!isStacked && styles.listBeside}>
                    <PitchList steps={steps.slice(0, beside)} {...list} />
                    {steps.length === 0 && (
                        <Label size={13} muted align="center" style={styles.none}>
                            {t(plateAppearance.result ? 'pitches.noneThrown' : 'pitches.noneYet')}
                        </Label>
                    )}
                </View>
            </View>
            {steps.length > beside && <PitchList steps={steps.slice(beside)} columns={2} {...list} />}
        </View>
    );
}

const styles = StyleSheet.create({
    top: { gap: space.xs },
    sideBySide: { flexDirection: 'row' },
    chartBeside: { width: '49%', maxWidth: 300 },
    chartAbove: { width: '100%', maxWidth: 300, alignSelf: 'center' },
    listBeside: { flex: 1 },
    none: { marginVertical: 'auto', padding: space.md },
});
