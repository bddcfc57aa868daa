import { decisionCountsOf, type Figures } from '../counts';
import { groupBy } from '../lists';
import type { Team } from '../schemas/basics.schema';
import type { Game } from '../schemas/document.schema';
import type { StatLine } from '../schemas/history.schema';
import type { Counts, StatRole } from '../vocabulary';
import { roleKey } from './contributions';
import { trackRecordsOf, type Past } from './trackRecords';

export const RECENT_GAMES = 5;

/** A player's line in one stored game. */
export interface Outing extends Figures {
    playerId: string;
    role: StatRole;
    gameOrder: number;
    game: Game;
    opponent: Team | undefined;
}

/** Decisions derived from running totals are read from the game, not the line, since any other game can change them. */
export function withDecisions({ playerId, role, values, game }: Outing): Counts {
    if (role === 'batting' || !game.decisions) return values;
    return { ...values, ...decisionCountsOf(game.decisions, playerId, game.awayScore === game.homeScore) };
}

/** The lines of each player's outings, which come newest first. They are partial where a missing game could be among them. */
export function lastFiveLines(past: Past, outings: Outing[]): StatLine[] {
    const byRole = groupBy(outings, ({ playerId, role }) => roleKey(playerId, role));
    return trackRecordsOf(past).flatMap(({ member: { playerId }, role, gaps, isShort }) => {
        const latest = byRole.get(roleKey(playerId, role)) ?? [];
        const since = latest[RECENT_GAMES - 1]?.gameOrder ?? 0;
        const isPartial = isShort || gaps.some(({ gameOrder }) => gameOrder > since);
        return latest.map((outing) => ({
            playerId,
            scope: 'last5' as const,
            key: `${role}:${outing.game.id}`,
            values: withDecisions(outing),
            provisional: outing.provisional,
            date: outing.game.date,
            opponent: outing.opponent,
            ...(isPartial && { partial: { games: latest.length } }),
        }));
    });
}
