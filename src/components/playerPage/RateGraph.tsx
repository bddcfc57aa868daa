import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { Label } from '@/components/common';
import { useTopTens } from '@/components/players';
import { Footnote, Section } from '@/components/statLines';
import { formatValue, valueOf, type PlayerGame, type PlayerPage, type SeasonRow } from '@/domain';
import { t } from '@/locales';
import { useAppTheme } from '@/styles';
import { monthName } from './monthName';
import { rateGeometry } from './rateGeometry';

const PLOT = { left: 36, right: 8, top: 8, height: 104, below: 22 };
const MONTH_WIDTH = 28;
const HALF_A_LINE = 7;

interface RateGraphProps {
    page: PlayerPage;
    season: SeasonRow;
    games: PlayerGame[];
}

/** His average or ERA after each game, against the league's. */
export default function RateGraph({ page, season, games }: RateGraphProps): ReactElement | null {
    const { colors, palette } = useAppTheme();
    const [width, setWidth] = useState(0);
    const { role } = season;
    const rate = role === 'batting' ? 'avg' : 'era';
    const totals = useTopTens(
        season,
        page.teams.find(({ id }) => id === games.at(-1)?.teamId)
    )?.totals[role];
    const leagueRate = totals ? valueOf(rate, { values: totals }) : null;
    const geometry = rateGeometry(games, leagueRate);
    if (!geometry) return null;

    const { points, rules, months, leagueY } = geometry;
    const xOf = (x: number): number => PLOT.left + x * (width - PLOT.left - PLOT.right);
    const yOf = (y: number): number => PLOT.top + y * PLOT.height;
    const across = (y: number): Record<'x1' | 'x2' | 'y1' | 'y2', number> => ({ x1: xOf(0), x2: xOf(1), y1: yOf(y), y2: yOf(y) });
    const rates = games.flatMap(({ seasonRate }) => (seasonRate === null ? [] : formatValue(rate, seasonRate)));
    const title = t(`playerPage.graph.${role}`);
    const named = months.filter(({ x }, index) => xOf(months[index + 1]?.x ?? Infinity) - xOf(x) >= MONTH_WIDTH);
    return (
        <Section
            title={title}
            aside={
                leagueRate !== null && <Footnote>{t('playerPage.graph.league', { rate: formatValue(rate, leagueRate) })}</Footnote>
            }
            testID="rate-graph"
        >
            <View
                accessible
                role="img"
                aria-label={t('playerPage.graph.spoken', {
                    title,
                    games: rates.length,
                    halfway: rates[rates.length >> 1],
                    last: rates.at(-1),
                })}
                onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
                style={styles.graph}
            >
                {width > 0 && (
                    <>
                        <Svg width={width} height={styles.graph.height}>
                            {rules.map(({ y }) => (
                                <Line key={y} {...across(y)} stroke={colors.outlineVariant} />
                            ))}
                            {leagueY !== null && (
                                <Line {...across(leagueY)} stroke={colors.onSurfaceVariant} strokeDasharray="4 4" />
                            )}
                            <Polyline
                                points={points.map(({ x, y }) => `${xOf(x)},${yOf(y)}`).join(' ')}
                                fill="none"
                                stroke={colors.primary}
                                strokeWidth={2}
                                strokeLinejoin="round"
                            />
                            {points.slice(-1).map(({ x, y }) => (
                                <Circle key="latest" cx={xOf(x)} cy={yOf(y)} r={4} fill={palette.emphasis} />
                            ))}
                        </Svg>
                        {rules.map(({ value, y }) => (
                            <Label
                                key={y}
                                size={11}
                                muted
                                allowFontScaling={false}
                                style={[styles.label, { top: yOf(y) - HALF_A_LINE }]}
                            >
                                {formatValue(rate, value)}
                            </Label>
                        ))}
                        {named.map(({ month, x }) => (
                            <Label
                                key={month}
                                size={11}
                                muted
                                allowFontScaling={false}
                                style={[styles.label, { bottom: 0, left: Math.min(xOf(x), width - MONTH_WIDTH) }]}
                            >
                                {monthName(month)}
                            </Label>
                        ))}
                    </>
                )}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    graph: { height: PLOT.top + PLOT.height + PLOT.below },
    label: { position: 'absolute', lineHeight: 2 * HALF_A_LINE },
});
