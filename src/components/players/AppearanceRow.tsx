import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Label, Tappable } from '@/components/common';
import { AtBatPitches } from '@/components/pitches';
import { playerIn, type PlateAppearance, type ScoredGame } from '@/domain';
import { usePlayText } from '@/hooks';
import { battedBallText, names, t } from '@/locales';
import { space, TAP_ROW, useAppTheme } from '@/styles';
import Footnote from '../common/Footnote';
import OutcomeCell from './OutcomeCell';

interface AppearanceRowProps {
    scored: ScoredGame;
    plateAppearance: PlateAppearance;
}

/** One plate appearance in words. It opens to its pitches. */
export default function AppearanceRow({ scored, plateAppearance }: AppearanceRowProps): ReactElement {
    const { colors } = useAppTheme();
    const { describeOutcome } = usePlayText(scored.players);
    const [isOpen, setIsOpen] = useState(false);
    const { id, inning, pitcherId, result } = plateAppearance;
    const pitcher = names.player(playerIn(scored, pitcherId));
    const offTheBat = battedBallText(plateAppearance.ball);
    const count = scored.pitches.filter(({ paId }) => paId === id).length;
    return (
        <View style={[styles.appearance, { borderColor: colors.outlineVariant }]}>
            <Tappable testID="appearance-row" aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.summary}>
                <Label size={12} weight="bold" muted style={styles.inning}>
                    {t('players.inning', { inning })}
                </Label>
                <View style={styles.words}>
                    <Label weight="semibold">{result ? describeOutcome(plateAppearance) : t('players.cell.at_bat.name')}</Label>
                    <Footnote>
                        {t('players.versus', { name: pitcher })} · {t('players.pitchCount', { count })}
                    </Footnote>
                    {offTheBat !== '' && <Footnote>{offTheBat}</Footnote>}
                </View>
                {result && <OutcomeCell plateAppearance={plateAppearance} />}
                <Icon name={isOpen ? 'chevronUp' : 'chevronDown'} size={18} />
            </Tappable>
            {isOpen && (
                <View style={styles.pitches}>
                    <AtBatPitches scored={scored} plateAppearance={plateAppearance} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    appearance: { borderTopWidth: StyleSheet.hairlineWidth },
    summary: { ...TAP_ROW, gap: space.md, paddingVertical: space.md },
    inning: { minWidth: 28 },
    words: { flex: 1 },
    pitches: { paddingBottom: space.md },
});
