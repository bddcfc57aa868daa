import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureTiles, Footnote } from '@/components/statLines';
import { figureOf, type Counts, type ThrownPitch } from '@/domain';
import { t } from '@/locales';
import { radius, space, useAppTheme } from '@/styles';
import PitchMix from './PitchMix';

interface PitcherDayProps {
    counts: Counts;
    outing: ThrownPitch[];
}

/** An outing at a glance: its big figures, the strike rate and what he threw. */
export default function PitcherDay({ counts, outing }: PitcherDayProps): ReactElement {
    const { colors } = useAppTheme();
    const { strikes, pitches } = counts;
    return (
        <>
            <FigureTiles
                role="pitching"
                spellsOut
                counts={counts}
                lead={['pitches', 'ip', 'so', 'r']}
                rest={['bf', 'h', 'hr', 'bb', 'hbp', 'er']}
            />
            {strikes !== undefined && pitches !== undefined && pitches > 0 && (
                <View style={styles.strikes}>
                    <View style={[styles.bar, { backgroundColor: colors.outlineVariant }]}>
                        <View style={{ width: `${(100 * strikes) / pitches}%`, backgroundColor: colors.primary }} />
                    </View>
                    <Footnote>{t('players.strikes', { strikes, pitches, rate: figureOf('strikeRate', counts) })}</Footnote>
                </View>
            )}
            {outing.length > 0 && <PitchMix outing={outing} />}
        </>
    );
}

const styles = StyleSheet.create({
    strikes: { gap: space.xs },
    bar: { flexDirection: 'row', height: 8, borderRadius: radius.tag, overflow: 'hidden' },
});
