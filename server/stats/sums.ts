import { sql, type AliasedRawBuilder, type RawBuilder } from 'kysely';
import { groupBy, type CountName, type Counts, type Figures, type StatRole } from '@/domain';
import {
    APPEARANCE_COUNTS,
    COUNT_NAMES,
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

const PLAYER_COLUMNS = { batting: 'batter_id', pitching: 'pitcher_id' } as const;
/** The count of each role that can be provisional. */
const JUDGED_COUNTS = { batting: 'rbi', pitching: 'er' } as const;

export interface LineSum extends Contribution {
    competition: string;
    starts: number;
    /** The `gameOrderOf` his latest game in it. */
    lastGameOrder: number;
}

/** A count that any row lacks is unknown in their sum. */
const sumIfKnown = (count: RawBuilder<unknown>): RawBuilder<number | null> =>
    sql`case when count(${count}) = count(*) then sum(${count}) end`;
const sumOf = <Name extends CountName>(name: Name): AliasedRawBuilder<number | null, Name> => sumIfKnown(sql.ref(name)).as(name);

export function countsIn(row: Partial<CountColumns>, names: readonly CountName[]): Counts {
    const counts: Counts = {};
    for (const name of names) if (row[name] != null) counts[name] = row[name];
    return counts;
}

/** A row's or a sum's counts, with its provisional one where the official one is unknown. */
export function figuresIn(row: Partial<CountColumns>, role: StatRole, provisional: number | null): Figures {
    const name = JUDGED_COUNTS[role];
    const values = countsIn(row, COUNT_NAMES[role]);
    return row[name] === null && provisional !== null ? { values, provisional: { [name]: provisional } } : { values };
}

/** Each player's lines in one role, summed by competition, phase and team, and by opponent if that is asked for. */
export async function sumLines(lines: View['lines'], role: StatRole, byOpponent = false): Promise<LineSum[]> {
    const judged = JUDGED_COUNTS[role];
    const rows = await lines
        .where('role', '=', role)
        .select(['player_id', 'competition', 'phase', 'team_id'])
        .groupBy(['player_id', 'competition', 'phase', 'team_id'])
        .$if(byOpponent, (query) => query.select('opponent_id').groupBy('opponent_id'))
        .select(({ fn }) => [
            fn.countAll<number>().as('games'),
            fn.count<number>('plays').as('gamesWithPlays'),
            fn.sum<number | null>('plays').as('plays'),
            fn.sum<number>('is_starter').as('starts'),
            fn.max('game_order').as('lastGameOrder'),
            sumIfKnown(sql`coalesce(${sql.ref(judged)}, ${sql.ref(`provisional_${judged}`)})`).as('provisional'),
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
        starts: row.starts,
        lastGameOrder: row.lastGameOrder,
        ...figuresIn(row, role, row.provisional),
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
        values: countsIn(row, APPEARANCE_COUNTS),
    }));
    return groupBy(sums, ({ key }) => key);
}

/** Running totals cannot be summed, so pitchers' records are read game by game, in order of play. */
export async function pitchedGamesIn(lines: View['lines']): Promise<(PitchedGame & { competition: string })[]> {
    const rows = await lines
        .where('role', '=', 'pitching')
        .select(['player_id', 'competition', 'team_id', 'opponent_id', 'phase'])
        .select(['w', 'l', 'sv', 'running_w', 'running_l', 'running_sv', 'running_era'])
        .orderBy('game_order')
        .execute();
    return rows.map((row) => ({
        playerId: row.player_id,
        competition: row.competition,
        teamId: row.team_id,
        opponentId: row.opponent_id,
        phase: row.phase,
        values: countsIn(row, ['w', 'l', 'sv']),
        totals: runningTotalsOf(countsIn({ w: row.running_w, l: row.running_l, sv: row.running_sv }, ['w', 'l', 'sv'])),
        era: row.running_era === null ? null : row.running_era / 100,
    }));
}
