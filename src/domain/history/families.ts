import { sumCounts, zeroCounts } from '../counts';
import { battingCountsOf, RESULT_RULES } from '../results';
import {
    BATTING_COUNTS,
    HANDS,
    PITCHING_COUNTS,
    PLAY_RESULTS,
    type CountName,
    type Counts,
    type Phase,
    type StatRole,
    type StatScope,
} from '../vocabulary';
import { STAT_ROLES, ZONE_CELLS, type Contribution, type Turn } from './contributions';
import { groupBy } from './groupBy';

/** The scopes that are sums over games. */
export type SummedScope = Exclude<StatScope, 'game' | 'last5'>;

/** What a player is up against in a game. */
interface Occasion {
    phase: Phase;
    opponentId: string;
    opposingBatterIds: string[];
}

/** Lines that divide one player's record in one way. A line's key is the prefix and its group. */
export interface Family {
    role: StatRole;
    prefix: string;
    /** Game lines are known for box scores too; plate appearances only for games with plays. */
    basis: 'lines' | 'plays';
    /** Head-to-head is counted for the pitcher, and filed under the batter. */
    isFiledUnderGroup?: boolean;
    namesOpponent?: boolean;
    /** Whether a plate appearance can go uncounted in it. */
    misses?(turn: Turn): boolean;
    /** The groups that a game can add to. */
    groupsOpenIn(occasion: Occasion): readonly string[];
    sumByGroup(contributions: Contribution[]): Map<string, Counts>;
}

export const NO_GAMES: Record<StatRole, Counts> = { batting: zeroCounts(BATTING_COUNTS), pitching: zeroCounts(PITCHING_COUNTS) };
const NO_TURNS = battingCountsOf({ result: null, rbi: 0 });

export const noCountsOf = ({ basis, role }: Family): Counts => (basis === 'lines' ? NO_GAMES[role] : NO_TURNS);

interface TurnTally {
    /** How many of each of `PLAY_RESULTS`. */
    results: number[];
    rbi: number | null;
}

const NO_RESULTS = PLAY_RESULTS.map(() => 0);
const RESULT_INDEXES = new Map(PLAY_RESULTS.map((result, index) => [result, index]));
const COUNTS_BY_RESULT = PLAY_RESULTS.map((result): CountName[] => ['pa', ...RESULT_RULES[result].counts]);

function countsOfTally({ results, rbi }: TurnTally): Counts {
    const sum = { ...NO_TURNS };
    results.forEach((times, index) => {
        if (times > 0) for (const name of COUNTS_BY_RESULT[index] ?? []) sum[name] = (sum[name] ?? 0) + times;
    });
    if (rbi === null) delete sum.rbi;
    else sum.rbi = rbi;
    return sum;
}

/** Tallies results first and turns them into counts once, since a season's splits go over some 40,000 turns. */
function sumTurns(contributions: Contribution[], groupOf: (turn: Turn) => string | null): Map<string, Counts> {
    const tallies = new Map<string, TurnTally>();
    for (const { turns } of contributions) {
        for (const turn of turns) {
            const group = groupOf(turn);
            if (group === null) continue;
            let tally = tallies.get(group);
            if (!tally) tallies.set(group, (tally = { results: NO_RESULTS.slice(), rbi: 0 }));
            const index = RESULT_INDEXES.get(turn.result) ?? 0;
            tally.results[index] = (tally.results[index] ?? 0) + 1;
            tally.rbi = tally.rbi === null || turn.rbi === null ? null : tally.rbi + turn.rbi;
        }
    }
    return mapValues(tallies, countsOfTally);
}

function mapValues<Value>(groups: Map<string, Value>, countsOf: (value: Value) => Counts): Map<string, Counts> {
    const sums = new Map<string, Counts>();
    groups.forEach((value, group) => sums.set(group, countsOf(value)));
    return sums;
}

function ofLines(role: StatRole, suffix: string, groupOf: (game: Omit<Occasion, 'opposingBatterIds'>) => string | null): Family {
    return {
        role,
        prefix: role + suffix,
        basis: 'lines',
        groupsOpenIn: (occasion) => [groupOf(occasion)].filter((group) => group !== null),
        sumByGroup: (all) => mapValues(groupBy(all, groupOf), (alike) => sumCounts(alike.map(({ counts }) => counts))),
    };
}

function ofPlays(role: StatRole, suffix: string, groups: readonly string[], groupOf: (turn: Turn) => string | null): Family {
    return {
        role,
        prefix: role + suffix,
        basis: 'plays',
        groupsOpenIn: () => groups,
        sumByGroup: (all) => sumTurns(all, groupOf),
    };
}

export const isSpecialPhase = (phase: Phase): boolean => phase !== 'regular' && phase !== 'exhibition';

export const FAMILIES: Record<SummedScope, Family[]> = {
    season: STAT_ROLES.map((role) => ofLines(role, '', () => '')),
    special: STAT_ROLES.map((role) => ofLines(role, ':', ({ phase }) => (isSpecialPhase(phase) ? phase : null))),
    split: STAT_ROLES.flatMap((role) => [
        { ...ofPlays(role, ':hand:', HANDS, ({ hand }) => hand), misses: ({ hand }) => hand === null },
        ofPlays(role, ':runners:', ['none', 'first', 'scoring'], ({ runners }) => runners),
        { ...ofLines(role, ':opponent:', ({ opponentId }) => opponentId), namesOpponent: true },
    ]),
    pinch: [ofPlays('batting', '', [''], ({ isPinch }) => (isPinch ? '' : null))],
    zone: [ofPlays('batting', ':', ZONE_CELLS, ({ cell }) => cell)],
    vsPitcher3y: [
        {
            ...ofPlays('pitching', '', [], ({ batterId }) => batterId ?? null),
            prefix: '',
            isFiledUnderGroup: true,
            groupsOpenIn: ({ opposingBatterIds }) => opposingBatterIds,
        },
    ],
};

export function addressOf(family: Family, playerId: string, group: string): { playerId: string; key: string } {
    return family.isFiledUnderGroup ? { playerId: group, key: playerId } : { playerId, key: family.prefix + group };
}

export const gamesCovered = (family: Family, contribution: Contribution): number =>
    family.basis === 'lines' ? contribution.games : contribution.gamesWithPlays;
