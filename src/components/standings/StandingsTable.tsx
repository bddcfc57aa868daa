import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, TeamBadge } from '@/components/common';
import { climaxPlaces, findClub, formatAverage, NO_FIGURE, type DayHistory, type League, type Standing } from '@/domain';
import { names, t } from '@/locales';
import { radius, space, TAP_ROW, useAppTheme } from '@/styles';
import { streakText } from './raceText';

const COLUMNS = [
    { name: 'wins', width: 26, figure: (row: Standing) => row.wins },
    { name: 'losses', width: 26, figure: (row: Standing) => row.losses },
    { name: 'ties', width: 22, figure: (row: Standing) => row.ties },
    { name: 'share', width: 40, figure: (row: Standing) => formatAverage(row.wins, row.wins + row.losses) },
    { name: 'behind', width: 36, figure: (row: Standing) => (row.place === 1 ? NO_FIGURE : row.gamesBehind.toFixed(1)) },
    { name: 'left', width: 30, figure: (row: Standing) => row.gamesLeft ?? NO_FIGURE },
] as const;
// In a narrower table, ソフトバンク would wrap beside its badge.
const ROOM_FOR_BADGES = 325;

// The columns' widths are fixed, so their text can grow only a little.
const TableText = (label: ComponentProps<typeof Label>): ReactElement => (
    <Label size={13} maxFontSizeMultiplier={1.15} {...label} />
);

interface StandingsTableProps {
    league: League;
    history: DayHistory;
    /** The club whose row stands out. */
    chosenId?: string | null;
    /** In points of unscaled text. */
    width: number;
}

/** Eliminations are shown on a club's own card, and left out of the table. */
function achievementOf({ magic, climaxSeries }: Standing): string | undefined {
    if (magic !== null) return t(magic === 0 ? 'standings.short.pennant' : 'standings.short.magic', { magic });
    return climaxSeries === 'won' ? t('standings.climaxSeries.won') : undefined;
}

/** A league's table, with a line under the last place that reaches the Climax Series. */
export default function StandingsTable({ league, history, chosenId, width }: StandingsTableProps): ReactElement {
    const { palette } = useAppTheme();
    const places = climaxPlaces(history.season ?? 0, league);

    const renderRow = (row: Standing, index: number): ReactElement | undefined => {
        const team = findClub(row.teamId);
        if (!team) return undefined;
        const isChosen = team.id === chosenId;
        const weight = isChosen ? 'bold' : 'regular';
        const [achievement, streak] = [achievementOf(row), streakText(row)];
        return (
            <View
                key={team.id}
                role="row"
                style={index > 0 && index === places && [styles.belowLine, { borderTopColor: palette.accent }]}
            >
                <View role="none" style={[styles.row, isChosen && { backgroundColor: palette.warning.fill }]}>
                    <View role="rowheader" style={styles.team}>
                        <TableText weight="semibold" muted>
                            {row.place}
                        </TableText>
                        {width >= ROOM_FOR_BADGES && <TeamBadge team={team} size={24} />}
                        <View style={styles.name}>
                            <TableText weight={isChosen ? 'bold' : 'semibold'}>{names.team(team)}</TableText>
                            <View style={styles.notes}>
                                {achievement && (
                                    <TableText size={11} weight="semibold" color={palette.warning.text}>
                                        {achievement}
                                    </TableText>
                                )}
                                {streak && (
                                    <TableText size={11} muted>
                                        {streak}
                                    </TableText>
                                )}
                            </View>
                        </View>
                    </View>
                    {COLUMNS.map(({ name, width: cellWidth, figure }) => (
                        <TableText key={name} role="cell" weight={weight} align="right" style={{ width: cellWidth }}>
                            {figure(row)}
                        </TableText>
                    ))}
                </View>
            </View>
        );
    };

    return (
        <View role="table">
            <View role="row" style={[styles.row, styles.head]}>
                <TableText role="columnheader" size={12} weight="bold" style={styles.name}>
                    {t(league === 'pro_central' ? 'common.league.pro_central' : 'common.league.pro_pacific')}
                </TableText>
                {COLUMNS.map(({ name, width: cellWidth }) => (
                    <TableText
                        key={name}
                        role="columnheader"
                        size={11}
                        weight="bold"
                        muted
                        align="right"
                        style={{ width: cellWidth }}
                    >
                        {t(`standings.column.${name}`)}
                    </TableText>
                ))}
            </View>
            {history.standings.filter((row) => row.league === league).map(renderRow)}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { ...TAP_ROW, paddingHorizontal: space.xs, borderRadius: radius.row },
    head: { minHeight: 24 },
    belowLine: { borderTopWidth: 1.5, marginTop: 2, paddingTop: 2 },
    team: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
    name: { flex: 1 },
    notes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
