import type { Figures } from './counts';
import { OUTS_PER_INNING, valueOf, type FigureName } from './figures';
import { competitionOf } from './history/competitions';
import type { TopTens } from './schemas/players.schema';
import { BATTING_COUNTS, PITCHING_COUNTS, type Counts, type League, type Phase, type StatRole } from './vocabulary';

/** The leagues that have leaders, and how many clubs each has. */
export const CLUBS_BY_LEAGUE = { pro_central: 6, pro_pacific: 6, mlb: 30 } as const;
export type RankedLeague = keyof typeof CLUBS_BY_LEAGUE;
export const RANKED_LEAGUES = Object.keys(CLUBS_BY_LEAGUE) as RankedLeague[];

/** The tables that the app offers, and whose top ten it marks. */
export const TITLES = { batting: ['avg', 'hr', 'rbi', 'h', 'sb', 'ops'], pitching: ['era', 'w', 'so', 'sv', 'hld'] } as const;
const RATES = { batting: ['avg', 'obp', 'slg', 'ops'], pitching: ['era', 'whip'] } as const;
export const LEADER_STATS = {
    batting: [...BATTING_COUNTS, ...RATES.batting],
    pitching: [...PITCHING_COUNTS, ...RATES.pitching],
} satisfies Record<StatRole, FigureName[]>;
export type LeaderStat = (typeof LEADER_STATS)[StatRole][number];

/** In characters. */
export const LONGEST_SEARCH = 100;
export const TOP_RANKS = 10;
const PLATE_APPEARANCES_PER_GAME = 3.1;

export const pennantRaceOf = (league: RankedLeague, season: number): string =>
    competitionOf({ season, genre: league === 'mlb' ? 'mlb' : 'pro', isFarm: false, phase: 'regular' });

/** The league that a team's players are ranked in. Only a top team's regular season has one. */
export const rankedLeagueOf = ({ phase }: { phase: Phase }, team: { league: League } | undefined): RankedLeague | undefined =>
    phase === 'regular' || phase === 'interleague' ? RANKED_LEAGUES.find((league) => league === team?.league) : undefined;

export const isRate = (role: StatRole, stat: FigureName): boolean => (RATES[role] as readonly FigureName[]).includes(stat);

/** Rule 9.22: 3.1 plate appearances, or one inning, for each of his club's games. */
const qualifies = (role: StatRole, { pa = 0, outs = 0 }: Counts, clubGames: number): boolean =>
    role === 'batting' ? pa >= Math.round(PLATE_APPEARANCES_PER_GAME * clubGames) : outs >= OUTS_PER_INNING * clubGames;

/** The figure that a line is ranked by, as it is written; null for an unknown one, a count of none, or too few games. */
export function rankedValue(role: StatRole, stat: FigureName, line: Figures, clubGames: number): number | null {
    const value = valueOf(stat, line);
    return (isRate(role, stat) ? qualifies(role, line.values, clubGames) : value !== 0) ? value : null;
}

/** The two rates that a title is decided by, which orders those who are level as written. */
export function unroundedValue(stat: FigureName, { values: { h, ab, er, outs } }: Figures): number | undefined {
    if (stat === 'avg' && h !== undefined && ab) return h / ab;
    return stat === 'era' && er !== undefined && outs ? (27 * er) / outs : undefined;
}

/** Sorts the better of two values first. Only a pitcher's rates are better low. */
export const byMerit =
    (role: StatRole, stat: FigureName) =>
    (a: number, b: number): number =>
        role === 'pitching' && isRate(role, stat) ? a - b : b - a;

/** Equal figures share a rank. */
export const rankAmong = (role: StatRole, stat: FigureName, value: number, others: number[]): number =>
    1 + others.filter((other) => byMerit(role, stat)(other, value) < 0).length;

/** Where a line stands among the league's others, for each title in whose top ten it is. */
export function ranksOf(
    { boards, clubGames }: TopTens,
    { playerId, teamId, role }: { playerId: string; teamId: string; role: StatRole },
    line: Figures
): Partial<Record<LeaderStat, number>> {
    const ranks: Partial<Record<LeaderStat, number>> = {};
    for (const { stat, leaders } of boards.filter((board) => board.role === role)) {
        const value = rankedValue(role, stat, line, clubGames[teamId] ?? Infinity);
        const others = leaders.flatMap((leader) => (leader.playerId === playerId ? [] : leader.value));
        const rank = value === null ? Infinity : rankAmong(role, stat, value, others);
        if (rank <= TOP_RANKS) ranks[stat] = rank;
    }
    return ranks;
}
