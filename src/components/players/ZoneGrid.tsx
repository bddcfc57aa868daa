import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Label } from '@/components/common';
import { HistoryNote, Section } from '@/components/statLines';
import { figureOf, isMeaningful, sumFigures, type Player, type StatLine, type StatRole } from '@/domain';
import type { StatLines } from '@/hooks';
import { t } from '@/locales';
import { radius, space, useAppTheme } from '@/styles';
import Footnote from '../common/Footnote';
import Legend from './Legend';
import { FEWEST_AT_BATS, heatOf } from './zoneHeat';

const THIRDS = [0, 1, 2] as const;
const GRID_WIDTH = 180;
const TONES = { hot: 'danger', cold: 'hit', even: 'neutral' } as const;

interface ZoneGridProps {
    role: StatRole;
    status: StatLines['status'];
    /** One player's, of the `zone` scope. */
    lines: StatLine[];
    /** Names the inside edge. */
    bats?: Player['bats'];
}

/** The average in each ninth of the zone: a batter's own, or the one against a pitcher. */
export default function ZoneGrid({ role, status, lines, bats }: ZoneGridProps): ReactElement {
    const { palette } = useAppTheme();
    const { fontScale } = useWindowDimensions();
    const [first] = lines;
    const all = sumFigures(lines);
    const line = isMeaningful({ ...all, partial: first?.partial }) ? first : undefined;

    const renderCell = (row: (typeof THIRDS)[number], column: (typeof THIRDS)[number]): ReactElement => {
        const { h = 0, ab = 0 } = lines.find(({ key }) => key === `${role}:${row}:${column}`)?.values ?? {};
        const { fill, text } = palette[TONES[heatOf({ h, ab })]];
        const avg = figureOf('avg', { h, ab });
        const place = { row: t(`players.zone.row.${row}`), column: t(`players.zone.column.${column}`) };
        return (
            <View
                key={column}
                accessible
                role="img"
                aria-label={t('players.zone.spoken', { ...place, avg, h, ab })}
                style={[styles.cell, { backgroundColor: fill }]}
            >
                <Label size={15} weight="bold" color={text}>
                    {avg}
                </Label>
                <Label size={11} color={text}>
                    {t('players.zone.sample', { h, ab })}
                </Label>
            </View>
        );
    };

    const legend = (['hot', 'cold'] as const).map((heat) => ({
        label: t(`players.zone.${heat}`),
        fill: palette[TONES[heat]].fill,
        stroke: palette[TONES[heat]].text,
    }));
    return (
        <Section
            title={t(role === 'batting' ? 'players.zone.title' : 'players.zone.against')}
            aside={line && <Footnote>{t('pitches.chart.viewpoint')}</Footnote>}
            testID="hot-zones"
        >
            {line && (
                <View style={styles.body}>
                    <View style={[styles.zone, { width: GRID_WIDTH * fontScale }]}>
                        <View style={[styles.grid, { borderColor: palette.chart.frame }]}>
                            {THIRDS.map((row) => (
                                <View key={row} style={styles.row}>
                                    {THIRDS.map((column) => renderCell(row, column))}
                                </View>
                            ))}
                        </View>
                        {(bats === 'R' || bats === 'L') && (
                            <View style={[styles.edges, bats === 'L' && styles.mirrored]}>
                                <Footnote>{t('players.zone.outside')}</Footnote>
                                <Footnote>{t('players.zone.inside')}</Footnote>
                            </View>
                        )}
                    </View>
                    <View style={[styles.key, { flexBasis: 100 * fontScale }]}>
                        <Legend items={legend} />
                        <Footnote>{t('players.zone.caption', { atBats: FEWEST_AT_BATS })}</Footnote>
                    </View>
                </View>
            )}
            <HistoryNote status={status} line={line} whenEmpty={t(all.values.ab ? 'figures.tooFew' : 'players.zone.none')} />
        </Section>
    );
}

const styles = StyleSheet.create({
    body: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.lg },
    zone: { maxWidth: '100%', gap: 2 },
    grid: { gap: 2, padding: 2, borderWidth: 1.5, borderRadius: radius.smallPill },
    row: { flexDirection: 'row', gap: 2 },
    cell: { flex: 1, minHeight: 64, alignItems: 'center', justifyContent: 'center', borderRadius: 2 },
    edges: { flexDirection: 'row', justifyContent: 'space-between' },
    mirrored: { flexDirection: 'row-reverse' },
    // Yoga never wraps the one child of a row that may both grow and shrink.
    key: { flexGrow: 1, gap: space.md },
});
