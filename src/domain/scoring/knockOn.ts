import isEqual from 'fast-deep-equal';
import type { HeadedRecord } from '../records';
import type { EventBody, EventOf } from '../schemas/event.schema';
import { isLineup, writeEntry, type Reading, type ScoredEntry, type Situation } from './entries';

/** A play that the scorer did not touch, and that now reads otherwise. */
export interface Shift {
    was: ScoredEntry;
    now: ScoredEntry;
}

function gistOf({ before: { inning, half, outs, batterId, pitcherId }, told }: ScoredEntry): unknown {
    const people = told.map((entry) => ('moves' in entry ? entry.moves : 'replacedId' in entry && entry.replacedId));
    return { inning, half, outs, batterId, pitcherId, people };
}

function pairs(was: Reading, now: Reading): Shift[] {
    const earlier = new Map(was.entries.map((entry) => [entry.id, entry]));
    return now.entries.flatMap((entry) => {
        const old = earlier.get(entry.id);
        return old && !isLineup(old) && isEqual(old.events, entry.events) ? { was: old, now: entry } : [];
    });
}

/** What a change does to later plays. They name no batter, so one result more or less gives each to another man. */
export const shiftsBetween = (was: Reading, now: Reading): Shift[] =>
    pairs(was, now).filter((pair) => pair.now.told.length > 0 && !isEqual(gistOf(pair.was), gistOf(pair.now)));

export function checkpointOf({ inning, half, outs, balls, strikes, runners, slot }: Situation): EventBody<EventOf<'checkpoint'>> {
    return { kind: 'checkpoint', inning, half, outs, balls, strikes, runners, slot };
}

/** Puts a checkpoint where the changed log first parts from the old one, so that later plays stay as they were entered. */
export function bridge(record: HeadedRecord, was: Reading, now: Reading): HeadedRecord | null {
    const parted = pairs(was, now).find((pair) => !isEqual(checkpointOf(pair.was.before), checkpointOf(pair.now.before)));
    const next = parted?.was ?? was.entries.find(({ id }) => id === now.refused?.entry.id);
    return next ? writeEntry(record, [checkpointOf(next.before)], '', { entryId: next.id, isInsertion: true }) : null;
}
