import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';
import { Label, TeamBadge } from '@/components/common';
import { findClub, type StandingsTrend } from '@/domain';
import { dates, names, t } from '@/locales';
import { useAppTheme } from '@/styles';
import { GRAPH, raceGraphGeometry } from './raceGraphGeometry';

const LABEL = { size: 11, muted: true, allowFontScaling: false } as const;
const LABEL_HEIGHT = 14;
const MONTH_WIDTH = 32;

interface RaceGraphProps {
    trend: StandingsTrend;
    /** In the table's order. */
    teamIds: string[];
    /** The club whose line is the boldest. */
    chosenId: string | null;
    width: number;
}

/** Each club's games behind through the season. Clubs' colours are much alike, so each line leads to its badge. */
export default function RaceGraph({ trend, teamIds, chosenId, width }: RaceGraphProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const clubs = teamIds.flatMap((id) => trend.clubs.find(({ teamId }) => teamId === id) ?? []);
    const { lines, grid, months, endX } = raceGraphGeometry(trend.dates, clubs, width);
    const drawn = lines.flatMap((line) => {
        const club = findClub(line.teamId);
        return club ? { ...line, club } : [];
    });
    const spoken = drawn.map(({ club }, index) => `${names.team(club)} ${clubs[index]?.gamesBehind.at(-1)}`).join(', ');

    return (
        <View testID="race-graph" accessible role="img" aria-label={t('standings.graphSpoken', { clubs: spoken })}>
            <Svg width={width} height={GRAPH.height}>
                {grid.map(({ games, y }) => (
                    <Line key={games} x1={GRAPH.left} x2={endX} y1={y} y2={y} stroke={colors.outlineVariant} />
                ))}
                {months.map(({ date, x }) => (
                    <Line key={date} x1={x} x2={x} y1={GRAPH.top} y2={GRAPH.height - GRAPH.bottom} stroke={colors.outlineVariant} />
                ))}
                {[...drawn].reverse().map(({ club, path, endY, badgeY }) => {
                    const strokeWidth = club.id === chosenId ? 3 : 1.8;
                    return (
                        <G key={club.id} fill="none" strokeLinejoin="round" strokeLinecap="round">
                            <Path d={`M${endX} ${endY}L${width - GRAPH.badge} ${badgeY}`} stroke={colors.outline} />
                            <Path d={path} stroke={club.colorHex} strokeWidth={strokeWidth} />
                            <Path d={path} stroke={palette.lineWash} strokeWidth={strokeWidth} />
                        </G>
                    );
                })}
            </Svg>
            {grid.map(({ games, y }) => (
                <Label key={games} {...LABEL} align="right" style={[styles.games, { top: y - LABEL_HEIGHT / 2 }]}>
                    {games}
                </Label>
            ))}
            {months.map(({ date, x }) => (
                <Label key={date} {...LABEL} align="center" style={[styles.month, { left: x - MONTH_WIDTH / 2 }]}>
                    {dates.month(date)}
                </Label>
            ))}
            {drawn.map(({ club, badgeY }) => (
                <View key={club.id} style={[styles.badge, { top: badgeY - GRAPH.badge / 2 }]}>
                    <TeamBadge team={club} size={GRAPH.badge} />
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    games: { position: 'absolute', left: 0, width: GRAPH.left - 6, lineHeight: LABEL_HEIGHT },
    month: { position: 'absolute', top: GRAPH.height - GRAPH.bottom + 6, width: MONTH_WIDTH, lineHeight: LABEL_HEIGHT },
    badge: { position: 'absolute', right: 0 },
});
