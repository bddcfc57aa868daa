import { addCounts, zeroCounts } from '../counts';
import { RUNNER_SITUATIONS } from '../games';
import { BATTING_COUNTS, HANDS, PITCHING_COUNTS, type Counts, type Phase, type StatRole, type StatScope } from '../vocabulary';
import { STAT_ROLES, type Contribution } from './contributions';
import { countTurns, NO_GROUP, NO_TURNS, readerOf, sumTurns, ZONE_CELLS, type TurnReader } from './turns';

/** The scopes that are sums over games. */
export type SummedScope = Exclude<StatScope, 'game' | 'last5'>;

/** What a player is up against in a game. */
interface Opposition {
    phase: Phase;
    opponentId: string;
    opposingBatterIds: string[];
}

/** Lines that divide one player's record in one way. A line's key is the prefix and its group. */
export interface Breakdown {
    role: StatRole;
    prefix: string;
    /** Game lines are known for box scores too; plate appearances only for games with plays. */
    basis: 'lines' | 'plays';
    /** Head-to-head is counted for the pitcher, and filed under the batter. */
    isFiledUnderGroup?: boolean;
    namesOpponent?: boolean;
    /** Whether it has no group for one of these turns, though it should count them all. */
    misses?(turns: string): boolean;
    /** The groups that a game can add to. */
    groupsOpenIn(opposition: Opposition): readonly string[];
    /** Where lines are filed under their groups, only the wanted players' are summed. */
    sumByGroup(contributions: Contribution[], isWanted: (playerId: string) => boolean): Map<string, Counts>;
}

export const NO_GAMES: Record<StatRole, Counts> = { batting: zeroCounts(BATTING_COUNTS), pitching: zeroCounts(PITCHING_COUNTS) };

export const noCountsOf = ({ basis, role }: Breakdown): Counts => (basis === 'lines' ? NO_GAMES[role] : NO_TURNS);

const turnsOf = (contributions: Contribution[]): string => contributions.map(({ turns }) => turns).join('');

function ofLines(
    role: StatRole,
    suffix: string,
    groupOf: (game: Omit<Opposition, 'opposingBatterIds'>) => string | null
): Breakdown {
    return {
        role,
        prefix: role + suffix,
        basis: 'lines',
        groupsOpenIn: (opposition) => [groupOf(opposition)].filter((group) => group !== null),
        sumByGroup(all) {
            const sums = new Map<string, Counts>();
            for (const contribution of all) {
                const group = groupOf(contribution);
                if (group === null) continue;
                const sum = sums.get(group);
                sums.set(group, sum ? addCounts(sum, contribution.counts) : contribution.counts);
            }
            return sums;
        },
    };
}

function ofPlays(role: StatRole, suffix: string, groups: readonly string[], groupAt: TurnReader): Breakdown {
    return {
        role,
        prefix: role + suffix,
        basis: 'plays',
        groupsOpenIn: () => groups,
        sumByGroup: (all) => sumTurns(turnsOf(all), groups, groupAt),
    };
}

const handAt = readerOf('hand', (hand) => (hand ? HANDS.indexOf(hand) : NO_GROUP));
const runnersAt = readerOf('runners', (runners) => RUNNER_SITUATIONS.indexOf(runners));
const pinchAt = readerOf('isPinch', (isPinch) => (isPinch ? 0 : NO_GROUP));
const cellAt = readerOf('cell', (cell) => (cell ? ZONE_CELLS.indexOf(cell) : NO_GROUP));

function lacksHand(turns: string): boolean {
    for (let index = 0, count = countTurns(turns); index < count; index++) if (handAt(turns, index) === NO_GROUP) return true;
    return false;
}

function sumByBatter(all: Contribution[], isWanted: (batterId: string) => boolean): Map<string, Counts> {
    const batterIds = ([] as string[]).concat(...all.map((contribution) => contribution.batterIds));
    const wantedIds = [...new Set(batterIds)].filter(isWanted);
    const places = new Map(wantedIds.map((id, place) => [id, place]));
    return sumTurns(turnsOf(all), wantedIds, (_, index) => places.get(batterIds[index] as string) ?? NO_GROUP);
}

export const isSpecialPhase = (phase: Phase): boolean => phase !== 'regular' && phase !== 'exhibition';

export const BREAKDOWNS: Record<SummedScope, Breakdown[]> = {
    season: STAT_ROLES.map((role) => ofLines(role, '', () => '')),
    special: STAT_ROLES.map((role) => ofLines(role, ':', ({ phase }) => (isSpecialPhase(phase) ? phase : null))),
    split: STAT_ROLES.flatMap((role) => [
        { ...ofPlays(role, ':hand:', HANDS, handAt), misses: lacksHand },
        ofPlays(role, ':runners:', RUNNER_SITUATIONS, runnersAt),
        { ...ofLines(role, ':opponent:', ({ opponentId }) => opponentId), namesOpponent: true },
    ]),
    pinch: [ofPlays('batting', '', [''], pinchAt)],
    zone: [ofPlays('batting', ':', ZONE_CELLS, cellAt)],
    vsPitcher3y: [
        {
            role: 'pitching',
            prefix: '',
            basis: 'plays',
            isFiledUnderGroup: true,
            groupsOpenIn: ({ opposingBatterIds }) => opposingBatterIds,
            sumByGroup: sumByBatter,
        },
    ],
};

export function addressOf(breakdown: Breakdown, playerId: string, group: string): { playerId: string; key: string } {
    return breakdown.isFiledUnderGroup ? { playerId: group, key: playerId } : { playerId, key: breakdown.prefix + group };
}

export const gamesCovered = (breakdown: Breakdown, contribution: Contribution): number =>
    breakdown.basis === 'lines' ? contribution.games : contribution.gamesWithPlays;
