import { findClub } from '../clubs';
import { addFigures, sumFigures } from '../counts';
import { teamIdOf } from '../games';
import type { Team } from '../schemas/basics.schema';
import type { ScoredGame } from '../schemas/document.schema';
import type { StatLine } from '../schemas/history.schema';
import type { StatScope } from '../vocabulary';
import { addressOf, BREAKDOWNS, gamesCovered, type Breakdown, type SummedScope } from './breakdowns';
import { contributionsByRole, roleKey, STAT_ROLES, type Contribution } from './contributions';
import { extendStreak } from './streaks';

const lineKey = ({ playerId, key }: Pick<StatLine, 'playerId' | 'key'>): string => `${playerId} ${key}`;

/** The team of a split by opponent. A club's line does not repeat it, which would make a season's splits half as long again. */
export const splitOpponentOf = ({ key, opponent }: StatLine): Team | undefined =>
    opponent ?? findClub(key.split(':opponent:')[1] ?? '');

function gameLines(scored: ScoredGame): StatLine[] {
    return STAT_ROLES.flatMap((key) =>
        scored[key].map(({ playerId, side, values, provisional }) => {
            const isOnBothSides = scored[key].some((other) => other.playerId === playerId && other.side !== side);
            return {
                playerId,
                scope: 'game' as const,
                key,
                values,
                provisional,
                ...(isOnBothSides && { teamId: teamIdOf(scored.game, side) }),
            };
        })
    );
}

/** Counts this game among those that a partial line rests on, and lets official totals overrule the sum. */
function settle(line: StatLine, breakdowns: Breakdown[], today: Map<string, Contribution[]>, isFinal: boolean): StatLine {
    if (!line.partial && !line.official) return line;
    const { official, officialEra, ...settled } = line;
    if (isFinal && officialEra !== undefined) settled.era = officialEra;
    if (line.partial) {
        const breakdown = breakdowns.find(({ prefix }) => line.key.startsWith(prefix));
        const played = breakdown && today.get(roleKey(breakdown.isFiledUnderGroup ? line.key : line.playerId, breakdown.role));
        settled.partial = { games: line.partial.games + (played ? gamesCovered(breakdown, played) : 0) };
    }
    // With no games behind it, a zero would pass off an unknown figure as a known one.
    return { ...settled, values: settled.partial?.games === 0 ? {} : { ...line.values, ...(isFinal && official) } };
}

function withThisGame(scope: SummedScope, before: StatLine[], scored: ScoredGame, isWanted: (id: string) => boolean): StatLine[] {
    const lines = new Map<string, StatLine>();
    for (const line of before) if (isWanted(line.playerId)) lines.set(lineKey(line), line);
    const today = contributionsByRole(scored);
    for (const breakdown of BREAKDOWNS[scope]) {
        for (const contribution of [...today.values()].flat()) {
            if (contribution.role !== breakdown.role || !(breakdown.isFiledUnderGroup || isWanted(contribution.playerId))) continue;
            for (const [group, figures] of breakdown.sumByGroup({ lines: [contribution], appearances: contribution.appearances })) {
                const address = addressOf(breakdown, contribution.playerId, group);
                if (!isWanted(address.playerId)) continue;
                const name = lineKey(address);
                const earlier = lines.get(name);
                const line: StatLine = earlier
                    ? { ...earlier, provisional: undefined, era: undefined, ...addFigures(earlier, figures) }
                    : { playerId: address.playerId, scope, key: address.key, ...figures };
                // History has a season line for everyone it knew of, so this player's past has not been read yet.
                if (!earlier && scope === 'season') line.partial = { games: 0 };
                if (breakdown.namesOpponent && !findClub(group)) line.opponent = scored.teams.find(({ id }) => id === group);
                lines.set(name, line);
            }
        }
    }
    return [...lines.values()].map((line) => settle(line, BREAKDOWNS[scope], today, scored.game.status === 'final'));
}

function streakWithThisGame(line: StatLine, scored: ScoredGame): StatLine {
    const role = line.key === 'pitching' ? 'pitching' : 'batting';
    const today = contributionsByRole(scored).get(roleKey(line.playerId, role));
    if (!today) return line;
    const values = extendStreak(role, line.values, sumFigures(today).values, scored.game.status === 'final');
    const isBroken = !values.g && line.values.g;
    return { ...line, values, partial: line.partial && !isBroken ? { games: line.partial.games + 1 } : undefined };
}

/** A scope's lines as of a game, everyone's or one player's: those from before it, with the game so far added. */
export function statLinesOf(scope: StatScope, before: StatLine[], scored: ScoredGame, onlyPlayerId?: string): StatLine[] {
    const isWanted = (playerId: string): boolean => onlyPlayerId === undefined || playerId === onlyPlayerId;
    const wanted = (lines: StatLine[]): StatLine[] => lines.filter(({ playerId }) => isWanted(playerId));
    if (scope === 'game') return wanted(gameLines(scored));
    if (scope === 'last5' || scope === 'regular') return wanted(before);
    if (scope === 'streak') return wanted(before).map((line) => streakWithThisGame(line, scored));
    return withThisGame(scope, before, scored, isWanted);
}
