import { sideOfTeam } from '../games';
import { oncePer } from '../oncePer';
import type { ScoredGame } from '../schemas/document.schema';
import { SIDES, type Side, type StatRole } from '../vocabulary';
import { STAT_ROLES } from './contributions';

/** Someone whom a game names, and the roles that he is expected to have in it. */
export interface Participant {
    playerId: string;
    side: Side;
    roles: Set<StatRole>;
}

/** Everyone in the lineups, on the benches, in the box score or named as a probable starter. */
export function participantsOf(scored: ScoredGame): Participant[] {
    const participants = new Map<string, Participant>();
    const enter = (playerId: string, side: Side, role: StatRole): void => {
        const member = participants.get(playerId) ?? { playerId, side, roles: new Set() };
        participants.set(playerId, member);
        member.roles.add(role);
    };

    for (const { playerId, side, order, position } of scored.lineup) {
        if (position === 'P') enter(playerId, side, 'pitching');
        if (position !== 'P' || order !== null) enter(playerId, side, 'batting');
    }
    for (const role of STAT_ROLES) for (const { playerId, side } of scored[role]) enter(playerId, side, role);
    for (const side of SIDES) {
        const starterId = scored.game.probableStarters[side];
        if (starterId) enter(starterId, side, 'pitching');
    }
    for (const { id, teamId, position } of scored.players) {
        const side = sideOfTeam(scored.game, teamId);
        if (side && !participants.has(id)) enter(id, side, position === 'P' ? 'pitching' : 'batting');
    }
    return [...participants.values()];
}

/** A key that changes when the game's history must be fetched again. A pitch does not change it. */
export const historyKeyOf = oncePer((scored: ScoredGame): string => {
    const roles = participantsOf(scored).map(({ playerId, roles }) => `${playerId} ${roles.size}`);
    return [scored.game.coverage, ...roles.sort()].join();
});
