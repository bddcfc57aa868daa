import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FigureTiles, ProvisionalNote } from '@/components/statLines';
import { figureOf, pitchMixOf, type Figures, type ThrownPitch } from '@/domain';
import { t } from '@/locales';
import { radius, space, useAppTheme } from '@/styles';
import Footnote from '../common/Footnote';
import PitchMix from './PitchMix';

interface PitcherDayProps {
    line: Figures;
    outing: ThrownPitch[];
}

/** An outing at a glance: its big figures, the strike rate and what he threw. */
export default function PitcherDay({ line, outing }: PitcherDayProps): ReactElement {
    const { colors } = useAppTheme();
    const { strikes, pitches } = line.values;
    return (
        <>
            <FigureTiles
                role="pitching"
                spellsOut
                line={line}
                lead={['pitches', 'ip', 'so', 'r']}
                rest={['bf', 'h', 'hr', 'bb', 'hbp', 'er']}
            />
            <ProvisionalNote lines={[line]} />
            {strikes !== undefined && pitches !== undefined && pitches > 0 && (
                <View style={styles.strikes}>
                    <View style={[styles.bar, { backgroundColor: colors.outlineVariant }]}>
                        <View style={{ width: `${(100 * strikes) / pitches}%`, backgroundColor: colors.primary }} />
                    </View>
                    <Footnote>{t('players.strikes', { strikes, pitches, rate: figureOf('strikeRate', line.values) })}</Footnote>
                </View>
            )}
            {outing.length > 0 && <PitchMix mix={pitchMixOf(outing)} hand={outing[0]?.hand ?? null} />}
        </>
    );
}

const styles = StyleSheet.create({
    strikes: { gap: space.xs },
    bar: { flexDirection: 'row', height: 8, borderRadius: radius.tag, overflow: 'hidden' },
});
