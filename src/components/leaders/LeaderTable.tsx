import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, Placeholder } from '@/components/common';
import { PlayerRow } from '@/components/players';
import { Section, termsOf } from '@/components/statLines';
import {
    figureOf,
    formatValue,
    isRate,
    NO_FIGURE,
    pennantRaceOf,
    PROVISIONAL_MARK,
    type Counts,
    type Leader,
    type Leaders,
    type LeaderStat,
} from '@/domain';
import { dates, t } from '@/locales';
import Footnote from '../common/Footnote';

/** The figures that go under a name, for each title. */
const BEHIND: Partial<Record<LeaderStat, ('g' | 'ab' | 'h' | 'hr' | 'rbi' | 'avg' | 'obp' | 'slg' | 'ip' | 'l' | 'soPer9')[]>> = {
    avg: ['ab', 'h'],
    hr: ['g', 'rbi'],
    rbi: ['g', 'hr'],
    h: ['g', 'avg'],
    sb: ['g'],
    ops: ['obp', 'slg'],
    era: ['g', 'ip'],
    w: ['g', 'l'],
    so: ['ip', 'soPer9'],
    sv: ['g'],
    hld: ['g'],
};

const factsBehind = (stat: LeaderStat, values: Counts): string[] =>
    (BEHIND[stat] ?? []).flatMap((name) => {
        const value = figureOf(name, values);
        return value === NO_FIGURE ? [] : t(`leaders.behind.${name}`, { value });
    });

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

export default function LeaderTable({ table }: { table: Leaders }): ReactElement {
    const { league, season, role, stat, leaders, players, teams, games, gamesPlayed, through, isPartial } = table;
    if (leaders.length === 0 || season === null) {
        const reason = reasonForNobody(table);
        return <Placeholder title={t(`leaders.empty.${reason}.title`)} detail={t(`leaders.empty.${reason}.detail`)} />;
    }

    const renderLeader = ({ rank, playerId, teamId, value, isProvisional, values }: Leader): ReactElement | undefined => {
        const player = players.find(({ id }) => id === playerId);
        return (
            player && (
                <PlayerRow
                    key={playerId}
                    player={player}
                    team={teams.find(({ id }) => id === teamId)}
                    facts={factsBehind(stat, values)}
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
        <Section
            title={termsOf(role)[stat].name}
            aside={through && <Footnote>{t('leaders.through', { day: dates.day(through) })}</Footnote>}
            testID="leader-table"
        >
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
