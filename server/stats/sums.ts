import { sql, type AliasedRawBuilder } from 'kysely';
import type { CountName, Counts, StatRole } from '@/domain';
import {
    APPEARANCE_COUNTS,
    COUNT_NAMES,
    groupBy,
    roleKey,
    runningTotalsOf,
    type AppearanceSum,
    type Circumstances,
    type Contribution,
    type PitchedGame,
} from '@/domain/history';
import type { CountColumns, HistoryAppearancesTable } from './stats.tables';
import type { View } from './view';

const CIRCUMSTANCE_COLUMNS = {
    batterId: 'batter_id',
    pitcherId: 'pitcher_id',
    batSide: 'bat_side',
    pitchHand: 'pitch_hand',
    runners: 'runners',
    cell: 'cell',
    isPinch: 'is_pinch',
} satisfies Record<keyof Circumstances, keyof HistoryAppearancesTable>;

export const PLAYER_COLUMNS = { batting: 'batter_id', pitching: 'pitcher_id' } as const;

/** A count that any row lacks is unknown in their sum. */
const sumOf = <Name extends CountName>(name: Name): AliasedRawBuilder<number | null, Name> =>
    sql<number | null>`case when count(${sql.ref(name)}) = count(*) then sum(${sql.ref(name)}) end`.as(name);

export function countsIn(row: Partial<CountColumns>, names: readonly CountName[]): Counts {
    const counts: Counts = {};
    for (const name of names) if (row[name] != null) counts[name] = row[name];
    return counts;
}

/** Each player's lines in one role, summed by competition, phase and team, and by opponent if that is asked for. */
export async function sumLines(
    lines: View['lines'],
    role: StatRole,
    byOpponent = false
): Promise<(Contribution & { competition: string })[]> {
    const rows = await lines
        .where('role', '=', role)
        .select(['player_id', 'competition', 'phase', 'team_id'])
        .groupBy(['player_id', 'competition', 'phase', 'team_id'])
        .$if(byOpponent, (query) => query.select('opponent_id').groupBy('opponent_id'))
        .select(({ fn }) => [
            fn.countAll<number>().as('games'),
            fn.count<number>('plays').as('gamesWithPlays'),
            fn.sum<number | null>('plays').as('plays'),
        ])
        .select(COUNT_NAMES[role].map(sumOf))
        .execute();
    return rows.map((row) => ({
        playerId: row.player_id,
        role,
        competition: row.competition,
        phase: row.phase,
        teamId: row.team_id,
        opponentId: row.opponent_id,
        games: row.games,
        gamesWithPlays: row.gamesWithPlays,
        plays: row.plays ?? 0,
        counts: countsIn(row, COUNT_NAMES[role]),
    }));
}

/** Some players' plate appearances in one role, summed by the circumstances given. The map is by `roleKey`. */
export async function sumAppearances(
    appearances: View['appearances'],
    role: StatRole,
    playerIds: string[],
    circumstances: (keyof Circumstances)[]
): Promise<Map<string, AppearanceSum[]>> {
    const player = PLAYER_COLUMNS[role];
    const columns = [player, ...circumstances.map((name) => CIRCUMSTANCE_COLUMNS[name])];
    const rows = await appearances
        .where(player, 'in', playerIds)
        .select(columns)
        .select(APPEARANCE_COUNTS.map(sumOf))
        .groupBy(columns)
        .execute();
    const sums = rows.map((row) => ({
        key: roleKey(row[player], role),
        ...Object.fromEntries(circumstances.map((name) => [name, row[CIRCUMSTANCE_COLUMNS[name]]])),
        counts: countsIn(row, APPEARANCE_COUNTS),
    }));
    return groupBy(sums, ({ key }) => key);
}

/** Running totals cannot be summed, so pitchers' records are read game by game, in order of play. */
export async function pitchedGamesIn(lines: View['lines']): Promise<PitchedGame[]> {
    const rows = await lines
        .where('role', '=', 'pitching')
        .select(['player_id as playerId', 'team_id as teamId', 'opponent_id as opponentId', 'phase'])
        .select(['w', 'l', 'sv', 'running_w', 'running_l', 'running_sv'])
        .orderBy('game_order')
        .execute();
    return rows.map(({ w, l, sv, running_w, running_l, running_sv, ...game }) => ({
        ...game,
        counts: countsIn({ w, l, sv }, ['w', 'l', 'sv']),
        totals: runningTotalsOf(countsIn({ w: running_w, l: running_l, sv: running_sv }, ['w', 'l', 'sv'])),
    }));
}
