import type { Side } from '../vocabulary';
import { hasLineups, type GameState } from './state';

export class ImpossiblePlay extends Error {
    /** The event at fault. */
    eventId = '';
}

export function demand(condition: unknown, reason: string): asserts condition {
    if (!condition) throw new ImpossiblePlay(reason);
}

/** For a rule that a released engine did not have. It refuses a new event, while a stored one is still scored as it was. */
export function objectUnless(state: GameState, condition: unknown, reason: string): void {
    demand(condition || state.isLenient, reason);
}

export function demandPlayer(state: GameState, side: Side, playerId: string): void {
    const player = state.players.get(playerId);
    demand(player, `${playerId} is not among the game's players`);
    demand(player.teamId === state.header[side].id, `${playerId} does not play for the ${side} team`);
}

export function demandPlayable(state: GameState): void {
    demand(hasLineups(state), 'both lineups must come first');
    demand(state.status !== 'final' && state.status !== 'cancelled', 'the game is over');
}
