import type { EventOf, GameEvent } from '../schemas/event.schema';
import { demand } from './checks';
import { endGame, enterHalf } from './innings';
import { hasLineups, placeOf, type GameState } from './state';

function goLive(state: GameState, at: string | undefined): void {
    if (state.status === 'suspended' && at) state.resumedAt.push(at);
    state.status = 'live';
    state.hasStarted = true;
    state.stoppage = null;
    state.endedAt = null;
}

/** Any play starts or resumes the game, whether or not the feed says so. */
export function beginPlay(state: GameState, event: GameEvent): void {
    goLive(state, event.at);
    enterHalf(state);
    state.plays += 1;
}

export function applyStatus(state: GameState, event: EventOf<'status'>): void {
    const { status, note, at } = event;
    demand(status !== 'scheduled' || state.plays === 0, 'already_started', 'a game with plays cannot be scheduled again');
    if (state.endedByRules && status !== 'final' && status !== 'cancelled') return;

    // The first pitch tells of the start, so `live` in the log always means that play resumes.
    const isStart = status === 'live' && (state.status === 'scheduled' || state.status === 'lineup_set');
    const isNews = (status !== state.status && !isStart) || note !== undefined;
    if (status === 'live') goLive(state, at);
    else if (status === 'final') endGame(state, at);
    else state.status = status === 'scheduled' && hasLineups(state) ? 'lineup_set' : status;

    if (status === 'scheduled') state.hasStarted = false;
    if (isNews && status !== 'live') state.stoppage = note ?? null;
    if (event.resumesAt) state.resumedAt.push(event.resumesAt);
    if (isNews) state.log.push({ ...placeOf(state, event.id), kind: 'status', status, ...(note && { note }) });
}
