import { inOrderOfPlay, type HeadedRecord } from '../records';
import type { GameEvent, RunnerMove } from '../schemas/event.schema';
import { Scorer } from './scorer';
import type { GameState, Run } from './state';

/** A run that the feed left unsaid, as on a home run, gets a move to carry its judgment. */
function withEarned(moves: RunnerMove[], runs: Run[]): RunnerMove[] {
    const unsaid = runs.filter((run) => !moves.some(({ from }) => from === run.from));
    return [...moves, ...unsaid.map(({ from }): RunnerMove => ({ from, to: 4 }))].map((move) => {
        const run = runs.find(({ from }) => from === move.from);
        return run ? { ...move, earned: run.isEarned } : move;
    });
}

/** An event with the runs batted in and earned runs that `state` has for it, once its half is over. */
export function judged(event: GameEvent, state: GameState): GameEvent {
    const runs = state.runs.filter(({ eventId }) => eventId === event.id);
    const entry = runs.length > 0 && state.log.find(({ id }) => id === event.id);
    if (!entry) return event;
    if (event.kind === 'result' && entry.kind === 'result') {
        return { ...event, moves: withEarned(event.moves ?? [], runs), rbi: entry.rbi };
    }
    if (event.kind !== 'running' || entry.kind !== 'running') return event;
    // Once a balk has any move, it must have them all.
    return { ...event, moves: withEarned(event.moves ?? entry.moves.map(({ from, to }) => ({ from, to })), runs) };
}

/** The log, with the engine's own runs batted in and earned runs wherever it gives none. Throws `ImpossiblePlay`. */
export function withJudgments(record: HeadedRecord): GameEvent[] {
    const events = inOrderOfPlay(record.events ?? []);
    const scorer = new Scorer(record.header, record.players ?? [], record.id);
    for (const event of events) scorer.apply(event);
    return events.map((event) => judged(event, scorer.state));
}
