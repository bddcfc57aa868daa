import { sumFigures, zeroCounts, type Figures } from '../counts';
import { RUNNER_SITUATIONS } from '../games';
import { groupBy } from '../lists';
import { BATTING_COUNTS, HANDS, PITCHING_COUNTS, type Counts, type Phase, type StatRole, type StatScope } from '../vocabulary';
import { NO_APPEARANCES, ZONE_CELLS, type AppearanceSum, type Circumstances } from './appearances';
import { STAT_ROLES, type Contribution } from './contributions';

/** The scopes that are sums over games. */
export type SummedScope = Exclude<StatScope, 'game' | 'last5' | 'streak' | 'regular'>;

/** The team and the players that a player faces in a game. */
interface Opposition {
    phase: Phase;
    opponentId?: string;
    opposingBatterIds: string[];
}

/** What a player did in one role: his game lines, and the plate appearances of the games that have plays. */
export interface Played {
    lines: Contribution[];
    appearances: AppearanceSum[];
}

/** One split of a player's record, such as by hand. A line's key is the prefix and its group. */
export interface Breakdown {
    role: StatRole;
    prefix: string;
    /** Set for a split of plate appearances, rather than of game lines. */
    circumstance?: keyof Circumstances;
    /** Head-to-head is counted for the pitcher, and filed under the batter. */
    isFiledUnderGroup?: boolean;
    namesOpponent?: boolean;
    /** Whether a split that should cover every plate appearance cannot place this one. */
    misses?(appearance: AppearanceSum): boolean;
    /** The groups that a game can add to. */
    groupsOpenIn(opposition: Opposition): readonly string[];
    sumByGroup(played: Played): Map<string, Figures>;
}

export const COUNT_NAMES = { batting: BATTING_COUNTS, pitching: PITCHING_COUNTS };

export const noCountsOf = ({ circumstance, role }: Breakdown): Counts =>
    circumstance ? NO_APPEARANCES : zeroCounts(COUNT_NAMES[role]);

/** Leaves out the items that have no group. */
function sumsOf<Item extends Figures>(items: Item[], groupOf: (item: Item) => string | null | undefined): Map<string, Figures> {
    return new Map([...groupBy(items, groupOf)].flatMap(([group, its]) => (group == null ? [] : [[group, sumFigures(its)]])));
}

function ofLines(
    role: StatRole,
    suffix: string,
    groupOf: (game: Pick<Opposition, 'phase' | 'opponentId'>) => string | undefined
): Breakdown {
    return {
        role,
        prefix: role + suffix,
        groupsOpenIn: (opposition) => [groupOf(opposition)].filter((group) => group !== undefined),
        sumByGroup: ({ lines }) => sumsOf(lines, groupOf),
    };
}

function ofPlays(
    role: StatRole,
    suffix: string,
    circumstance: Exclude<keyof Circumstances, 'isPinch'>,
    groups: readonly string[]
): Breakdown {
    return {
        role,
        prefix: role + suffix,
        circumstance,
        groupsOpenIn: () => groups,
        sumByGroup: ({ appearances }) => sumsOf(appearances, (appearance) => appearance[circumstance]),
    };
}

export function byHand(role: StatRole): Breakdown {
    const otherHand = role === 'batting' ? 'pitchHand' : 'batSide';
    return { ...ofPlays(role, ':hand:', otherHand, HANDS), misses: (appearance) => !appearance[otherHand] };
}

export const byZone = (role: StatRole): Breakdown => ofPlays(role, ':', 'cell', ZONE_CELLS);

export const isSpecialPhase = (phase: Phase): boolean => phase !== 'regular' && phase !== 'exhibition';

export const BREAKDOWNS: Record<SummedScope, Breakdown[]> = {
    season: STAT_ROLES.map((role) => ofLines(role, '', () => '')),
    special: STAT_ROLES.map((role) => ofLines(role, ':', ({ phase }) => (isSpecialPhase(phase) ? phase : undefined))),
    split: STAT_ROLES.flatMap((role) => [
        byHand(role),
        ofPlays(role, ':runners:', 'runners', RUNNER_SITUATIONS),
        { ...ofLines(role, ':opponent:', ({ opponentId }) => opponentId), namesOpponent: true },
    ]),
    pinch: [
        {
            role: 'batting',
            prefix: 'batting',
            circumstance: 'isPinch',
            groupsOpenIn: () => [''],
            sumByGroup: ({ appearances }) => sumsOf(appearances, ({ isPinch }) => (isPinch ? '' : null)),
        },
    ],
    zone: [byZone('batting')],
    vsPitcher3y: [
        {
            ...ofPlays('pitching', '', 'batterId', []),
            prefix: '',
            isFiledUnderGroup: true,
            groupsOpenIn: ({ opposingBatterIds }) => opposingBatterIds,
        },
    ],
};

export function addressOf(breakdown: Breakdown, playerId: string, group: string): { playerId: string; key: string } {
    return breakdown.isFiledUnderGroup ? { playerId: group, key: playerId } : { playerId, key: breakdown.prefix + group };
}

/** How many of these games a breakdown can count: game lines are known for box scores too, plate appearances only with plays. */
export const gamesCovered = ({ circumstance }: Breakdown, lines: Contribution[]): number =>
    lines.reduce((sum, { games, gamesWithPlays }) => sum + (circumstance ? gamesWithPlays : games), 0);

/** Whether a breakdown of plate appearances lacks some that the game lines count. */
export function lacksPlays({ circumstance, role, misses }: Breakdown, { lines, appearances }: Played): boolean {
    const isShort = ({ values, games, gamesWithPlays, plays }: Contribution): boolean =>
        gamesWithPlays < games || plays !== ((role === 'batting' ? values.pa : values.bf) ?? plays);
    return circumstance !== undefined && (lines.some(isShort) || appearances.some((appearance) => misses?.(appearance)));
}
