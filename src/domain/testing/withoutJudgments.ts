import type { HeadedRecord } from '../records';
import type { GameEvent } from '../schemas/event.schema';

function unjudged(event: GameEvent): GameEvent {
    if (event.kind !== 'result' && event.kind !== 'running') return event;
    const moves = event.moves?.map(({ earned: _earned, ...move }) => move);
    return event.kind === 'result' ? { ...event, moves, rbi: undefined } : { ...event, moves };
}

/** The game as a feed would send it that marks no earned run and no run batted in. */
export const withoutJudgments = (record: HeadedRecord): HeadedRecord => ({ ...record, events: record.events?.map(unjudged) });
