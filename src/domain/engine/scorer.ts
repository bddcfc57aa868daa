import type { Player } from '../schemas/basics.schema';
import type { EventOf, GameEvent } from '../schemas/event.schema';
import type { Header } from '../schemas/feed.schema';
import { applyCheckpoint } from './checkpoint';
import { demandHasPitched, demandKnown, ImpossiblePlay } from './checks';
import { applyCall, applyPitch } from './count';
import { applyLineup } from './lineups';
import { applyResult } from './result';
import { applyPlacedRunner, applyRunning } from './running';
import { newGameState, placeOf, type GameState } from './state';
import { applyStatus } from './status';
import { applySubstitution } from './substitution';

function applyDecisions(state: GameState, { win, loss, save, holds }: EventOf<'decisions'>): void {
    for (const playerId of [win, loss, save, ...(holds ?? [])]) {
        if (playerId !== null) demandHasPitched(Object.values(state.teams), playerId);
    }
    state.decisions = { win, loss, save, holds };
}

function applyNote(state: GameState, { id, order: _order, at: _at, ...note }: EventOf<'note'>): void {
    if (note.playerId) demandKnown(state, note.playerId);
    state.log.push({ ...placeOf(state, id), ...note });
}

const HANDLERS: { [Kind in GameEvent['kind']]: (state: GameState, event: EventOf<Kind>) => void } = {
    lineup: applyLineup,
    pitch: applyPitch,
    call: applyCall,
    result: applyResult,
    running: applyRunning,
    substitution: applySubstitution,
    placed_runner: applyPlacedRunner,
    status: applyStatus,
    decisions: applyDecisions,
    note: applyNote,
    checkpoint: applyCheckpoint,
};

/** Keeps score of one game, event by event. */
export class Scorer {
    readonly state: Readonly<GameState>;

    constructor(header: Header, players: Player[], gameId = '') {
        this.state = newGameState(gameId, header, players);
    }

    /** Throws `ImpossiblePlay`, and then nothing has changed. */
    apply(event: GameEvent): void {
        const refusal = this.offer(event);
        if (refusal) throw refusal;
    }

    /** Like `apply`, but returns the refusal instead of throwing it. */
    offer(event: GameEvent): ImpossiblePlay | null {
        try {
            (HANDLERS[event.kind] as (state: GameState, event: GameEvent) => void)(this.state, event);
            return null;
        } catch (error) {
            if (error instanceof ImpossiblePlay) return Object.assign(error, { eventId: event.id });
            throw error;
        }
    }
}
