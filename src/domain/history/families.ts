import { sumCounts, zeroCounts } from '../counts';
import { battingCountsOf, RESULT_RULES } from '../results';
import { BATTING_COUNTS, HANDS, PITCHING_COUNTS, type Counts, type Phase, type StatRole, type StatScope } from '../vocabulary';
import { STAT_ROLES, ZONE_CELLS, type Contribution, type Turn } from './contributions';
import { groupBy } from './groupBy';

/** The scopes that are sums over games. */
export type SummedScope = Exclude<StatScope, 'game' | 'last5'>;

/** What a player is up against in a game. */
export interface Occasion {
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

const NO_GAMES: Record<StatRole, Counts> = { batting: zeroCounts(BATTING_COUNTS), pitching: zeroCounts(PITCHING_COUNTS) };
const NO_TURNS = battingCountsOf({ result: null, rbi: 0 });

export const noCountsOf = ({ basis, role }: Family): Counts => (basis === 'lines' ? NO_GAMES[role] : NO_TURNS);

function sumTurns(turns: Turn[]): Counts {
    const sum: Counts = { ...NO_TURNS, pa: turns.length };
    for (const [result, alike] of groupBy(turns, (turn) => turn.result)) {
        for (const name of RESULT_RULES[result].counts) sum[name] = (sum[name] ?? 0) + alike.length;
    }
    if (turns.some(({ rbi }) => rbi === null)) delete sum.rbi;
    else sum.rbi = turns.reduce((runs, { rbi }) => runs + (rbi ?? 0), 0);
    return sum;
}

function sumEach<Item>(groups: Map<string, Item[]>, sum: (items: Item[]) => Counts): Map<string, Counts> {
    return new Map([...groups].map(([group, items]) => [group, sum(items)]));
}

function ofLines(role: StatRole, suffix: string, groupOf: (game: Omit<Occasion, 'opposingBatterIds'>) => string | null): Family {
    return {
        role,
        prefix: role + suffix,
        basis: 'lines',
        groupsOpenIn: (occasion) => [groupOf(occasion)].filter((group) => group !== null),
        sumByGroup: (all) => sumEach(groupBy(all, groupOf), (alike) => sumCounts(alike.map(({ counts }) => counts))),
    };
}

function ofPlays(role: StatRole, suffix: string, groups: readonly string[], groupOf: (turn: Turn) => string | null): Family {
    return {
        role,
        prefix: role + suffix,
        basis: 'plays',
        groupsOpenIn: () => groups,
        sumByGroup: (all) => sumEach(groupBy(([] as Turn[]).concat(...all.map(({ turns }) => turns)), groupOf), sumTurns),
    };
}

const isSpecialPhase = (phase: Phase): boolean => phase !== 'regular' && phase !== 'exhibition';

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
