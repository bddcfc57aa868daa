import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, TeamBadge } from '@/components/common';
import { findClub, formatAverage, NO_FIGURE, type Standing, type Team } from '@/domain';
import { dates, names, t } from '@/locales';
import { radius, space, useAppTheme } from '@/styles';

const COLUMNS = [
    { name: 'wins', width: 28, figure: (row: Standing) => row.wins },
    { name: 'losses', width: 28, figure: (row: Standing) => row.losses },
    { name: 'ties', width: 24, figure: (row: Standing) => row.ties },
    { name: 'share', width: 42, figure: (row: Standing) => formatAverage(row.wins, row.wins + row.losses) },
    { name: 'behind', width: 36, figure: (row: Standing) => (row.place === 1 ? NO_FIGURE : row.gamesBehind.toFixed(1)) },
] as const;

interface StandingsTableProps {
    club: Team;
    date: string;
    standings: Standing[];
}

export default function StandingsTable({ club, date, standings }: StandingsTableProps): ReactElement {
    const { palette } = useAppTheme();

    const renderRow = (row: Standing): ReactElement | undefined => {
        const team = findClub(row.teamId);
        const weight = row.teamId === club.id ? 'bold' : 'regular';
        return (
            team && (
                <View
                    key={team.id}
                    role="row"
                    style={[styles.row, team.id === club.id && { backgroundColor: palette.warning.fill }]}
                >
                    <View role="rowheader" style={styles.team}>
                        <Label size={13} weight="semibold" muted>
                            {row.place}
                        </Label>
                        <TeamBadge team={team} size={24} />
                        <Label weight={weight} style={styles.name}>
                            {names.team(team)}
                        </Label>
                    </View>
                    {COLUMNS.map(({ name, width, figure }) => (
                        <Label
                            key={name}
                            role="cell"
                            size={13}
                            weight={weight}
                            align="right"
                            maxFontSizeMultiplier={1.15}
                            style={{ width }}
                        >
                            {figure(row)}
                        </Label>
                    ))}
                </View>
            )
        );
    };

    return (
        <View role="table">
            <View role="row" style={styles.row}>
                <Label role="columnheader" size={12} muted style={styles.name}>
                    {t('gameList.standings.asOf', { day: dates.day(date) })}
                </Label>
                {COLUMNS.map(({ name, width }) => (
                    <Label
                        key={name}
                        role="columnheader"
                        size={11}
                        weight="bold"
                        muted
                        align="right"
                        maxFontSizeMultiplier={1.3}
                        style={{ width }}
                    >
                        {t(`gameList.standings.${name}`)}
                    </Label>
                ))}
            </View>
            {standings.filter(({ league }) => league === club.league).map(renderRow)}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', minHeight: 36, paddingHorizontal: space.sm, borderRadius: radius.row },
    team: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm },
    name: { flex: 1 },
});
