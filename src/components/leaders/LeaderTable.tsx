import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, Placeholder } from '@/components/common';
import { PlayerRow } from '@/components/players';
import { Footnote, Section } from '@/components/statLines';
import { formatValue, isRate, pennantRaceOf, PROVISIONAL_MARK, type Leader, type Leaders } from '@/domain';
import { t } from '@/locales';

function reasonForNobody({
    gamesPlayed,
    isPartial,
    isRanked,
    isKnown,
}: Leaders): 'none' | 'partial' | 'early' | 'unknown' | 'nobody' {
    if (gamesPlayed === 0) return 'none';
    if (!isRanked) return isPartial ? 'partial' : 'early';
    return isKnown ? 'nobody' : 'unknown';
}

export default function LeaderTable({ table, title }: { table: Leaders; title: string }): ReactElement {
    const { league, season, role, stat, leaders, players, teams, games, gamesPlayed, isPartial } = table;
    if (leaders.length === 0 || season === null) {
        const reason = reasonForNobody(table);
        return <Placeholder title={t(`leaders.empty.${reason}.title`)} detail={t(`leaders.empty.${reason}.detail`)} />;
    }

    const renderLeader = ({ rank, playerId, teamId, value, isProvisional }: Leader): ReactElement | undefined => {
        const player = players.find(({ id }) => id === playerId);
        return (
            player && (
                <PlayerRow
                    key={playerId}
                    player={player}
                    team={teams.find(({ id }) => id === teamId)}
                    opens={{ competition: pennantRaceOf(league, season), role }}
                    left={
                        <Label size={15} weight="bold" muted={rank > 1} align="center" style={styles.rank}>
                            {rank}
                        </Label>
                    }
                    right={
                        <Label size={18} weight="bold">
                            {formatValue(stat, value) + (isProvisional ? PROVISIONAL_MARK : '')}
                        </Label>
                    }
                />
            )
        );
    };

    // Rounded down, so that a season with a game missing never reads 100%.
    const share = `${Math.floor((100 * games) / gamesPlayed)}%`;
    return (
        <Section title={title} aside={<Footnote>{`${season} · ${t(`leaders.leagues.${league}`)}`}</Footnote>} testID="leader-table">
            {isPartial && <Footnote>{t('leaders.partial', { share })}</Footnote>}
            <View>{leaders.map(renderLeader)}</View>
            {isRate(role, stat) && <Footnote>{t(`leaders.minimum.${role}`)}</Footnote>}
            {leaders.some(({ isProvisional }) => isProvisional) && (
                <Footnote>{t(`figures.provisional.${role === 'batting' ? 'rbi' : 'er'}`)}</Footnote>
            )}
        </Section>
    );
}

const styles = StyleSheet.create({
    rank: { minWidth: 22 },
});
