import isEqual from 'fast-deep-equal';
import { withJudgments } from '../engine';
import type { HeadedRecord } from '../records';
import type { GameEvent } from '../schemas/event.schema';
import { readLog } from './entries';

function unjudged(event: GameEvent): GameEvent {
    if (event.kind !== 'result' && event.kind !== 'running') return event;
    const bare = { ...event, ...(event.moves && { moves: event.moves.map(({ earned: _earned, ...move }) => move) }) };
    if (bare.kind === 'result') delete bare.rbi;
    return bare;
}

/** The game with no run marked earned or batted in. */
export const withoutJudgments = (record: HeadedRecord): HeadedRecord => ({ ...record, events: record.events?.map(unjudged) });

/** Keeps only the judgments that overrule the engine's, so that the rest follow when an earlier play changes. */
export function withOwnJudgments(record: HeadedRecord): HeadedRecord {
    if (readLog(record).refused) return record;
    const proposed = withJudgments(withoutJudgments(record));
    return { ...record, events: record.events?.map((event, index) => (isEqual(event, proposed[index]) ? unjudged(event) : event)) };
}
