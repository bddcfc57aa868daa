import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Label } from '@/components/common';
import { battingSide, teamIdOf, type PlateAppearance, type ScoredGame } from '@/domain';
import { useHasLargeText } from '@/hooks';
import { battedBallText, t } from '@/locales';
import { space } from '@/styles';
import { LEAST_CHART_WIDTH } from './chartGeometry';
import LocationChart from './LocationChart';
import PitchList from './PitchList';
import PitchReading from './PitchReading';
import { markPitches, pitchSteps } from './pitchSteps';

const ROWS_BESIDE_CHART = 6;
const ROWS_ABOVE_ASIDE = 4;
/** A narrower phone has no room for the list beside the chart, and puts the reading there instead. */
const ROOM_FOR_LIST = 375;

interface PitchSequenceProps {
    scored: ScoredGame;
    plateAppearance: PlateAppearance;
    /** Fills the room that a short list leaves beside the chart. */
    aside?: ReactNode;
}

/** A plate appearance's chart with its list. A long one's older pitches run on below in two columns, so that all stay in view. */
export default function PitchSequence({ scored, plateAppearance, aside }: PitchSequenceProps): ReactElement {
    const isStacked = useHasLargeText();
    const isNarrow = useWindowDimensions().width < ROOM_FOR_LIST && !isStacked;
    const pitches = markPitches(scored, plateAppearance);
    const steps = pitchSteps(pitches, scored.log, plateAppearance.id);

    // A tapped pitch stays chosen only until the next one arrives.
    const latestId = pitches.at(-1)?.id;
    const [chosenId, setChosenId] = useState<string>();
    const [lastLatestId, setLastLatestId] = useState(latestId);
    if (latestId !== lastLatestId) {
        setLastLatestId(latestId);
        setChosenId(undefined);
    }
    const selected = pitches.find(({ id }) => id === chosenId) ?? pitches.at(-1);

    const battingTeamId = teamIdOf(scored.game, battingSide(plateAppearance.half));
    const list = { outcome: plateAppearance, players: scored.players, selectedId: selected?.id, onSelect: setChosenId };
    const beside = isNarrow ? 0 : isStacked ? steps.length : ROWS_BESIDE_CHART;
    const reading = selected && <PitchReading pitch={selected} />;

    return (
        <View style={styles.sequence}>
            <View style={[styles.sequence, !isStacked && styles.sideBySide]}>
                <View style={isStacked ? styles.chartAbove : styles.chartBeside}>
                    <LocationChart
                        pitches={pitches}
                        batSide={plateAppearance.batSide}
                        helmetColor={scored.teams.find(({ id }) => id === battingTeamId)?.colorHex}
                        selected={selected}
                        reading={!isNarrow && reading}
                        offTheBat={selected?.result === 'in_play' ? battedBallText(plateAppearance.ball) : ''}
                        onSelect={setChosenId}
                    />
                </View>
                <View style={[styles.side, !isStacked && styles.sideBesideChart]}>
                    {isNarrow ? (
                        <View style={styles.reading}>{reading}</View>
                    ) : (
                        <PitchList steps={steps.slice(0, beside)} {...list} />
                    )}
                    {steps.length === 0 && (
                        <Label size={13} muted align="center" style={styles.none}>
                            {t(plateAppearance.result ? 'pitches.noneThrown' : 'pitches.noneYet')}
                        </Label>
                    )}
                    {(isNarrow || steps.length <= ROWS_ABOVE_ASIDE) && aside}
                </View>
            </View>
            {steps.length > beside && <PitchList steps={steps.slice(beside)} columns={2} {...list} />}
        </View>
    );
}

const styles = StyleSheet.create({
    sequence: { gap: space.xs },
    sideBySide: { flexDirection: 'row' },
    chartBeside: { width: '54%', minWidth: LEAST_CHART_WIDTH, maxWidth: 300 },
    chartAbove: { width: '100%', maxWidth: 300, alignSelf: 'center' },
    side: { justifyContent: 'space-between' },
    sideBesideChart: { flex: 1 },
    reading: { paddingLeft: space.xs },
    none: { padding: space.md },
});
