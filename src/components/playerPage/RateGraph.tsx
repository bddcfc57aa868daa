import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { Label } from '@/components/common';
import { useTopTens } from '@/components/players';
import { Section } from '@/components/statLines';
import { formatValue, valueOf, type PlayerGame, type PlayerPage, type SeasonRow } from '@/domain';
import { dates, t } from '@/locales';
import { useAppTheme } from '@/styles';
import Footnote from '../common/Footnote';
import { rateGeometry } from './rateGeometry';

const PLOT = { left: 36, right: 8, top: 8, height: 104, below: 22 };
const MONTH_WIDTH = 24;
const HALF_A_LINE = 7;

interface RateGraphProps {
    page: PlayerPage;
    season: SeasonRow;
    games: PlayerGame[];
}

/** His average or ERA after each game, against the league's. A touch reads off the nearest game's. */
export default function RateGraph({ page, season, games }: RateGraphProps): ReactElement | null {
    const { colors, palette } = useAppTheme();
    const [width, setWidth] = useState(0);
    const [touchedX, setTouchedX] = useState<number>();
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
    const named = months.filter(({ x }, index) => xOf(months[index + 1]?.x ?? 1) - xOf(x) >= MONTH_WIDTH);
    const distanceTo = ({ x }: { x: number }): number => Math.abs(xOf(x) - (touchedX ?? xOf(1)));
    const marked = points.reduce((nearest, point) => (distanceTo(point) <= distanceTo(nearest) ? point : nearest));
    const handleTouch = ({ nativeEvent }: GestureResponderEvent): void => setTouchedX(nativeEvent.locationX);
    return (
        <Section
            title={title}
            aside={
                <Label size={12} weight="semibold">
                    {t('playerPage.graph.point', { day: dates.shortDay(marked.date), rate: formatValue(rate, marked.rate) })}
                </Label>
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
                onStartShouldSetResponder={() => true}
                onResponderGrant={handleTouch}
                onResponderMove={handleTouch}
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
                            <Circle
                                cx={xOf(marked.x)}
                                cy={yOf(marked.y)}
                                r={5}
                                fill={palette.emphasis}
                                stroke={colors.surface}
                                strokeWidth={1.5}
                            />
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
                                style={[styles.label, { bottom: 0, left: xOf(x) }]}
                            >
                                {dates.month(month)}
                            </Label>
                        ))}
                    </>
                )}
            </View>
            {leagueRate !== null && <Footnote>{t('playerPage.graph.league', { rate: formatValue(rate, leagueRate) })}</Footnote>}
        </Section>
    );
}

const styles = StyleSheet.create({
    // A touch's place is measured from the view that it lands on.
    graph: { height: PLOT.top + PLOT.height + PLOT.below, pointerEvents: 'box-only' },
    label: { position: 'absolute', lineHeight: 2 * HALF_A_LINE },
});
