import isEqual from 'fast-deep-equal';
import type { HeadedRecord } from '../records';
import type { EventBody, EventOf } from '../schemas/event.schema';
import { isLineup, readLog, writeEntry, type Reading, type ScoredEntry, type Situation } from './entries';

/** One entry, before and after a change to the log. */
export interface Shift {
    was: ScoredEntry;
    now: ScoredEntry;
}

function gistOf({ state }: Reading, { before: { inning, half, outs, batterId, pitcherId }, told }: ScoredEntry): unknown {
    const people = told.map((entry) => ('moves' in entry ? entry.moves : 'replacedId' in entry && entry.replacedId));
    const runs = state.runs.filter(({ eventId }) => told.some(({ id }) => id === eventId));
    return { inning, half, outs, batterId, pitcherId, people, runs };
}

function pairs(was: Reading, now: Reading): Shift[] {
    const earlier = new Map(was.entries.map((entry) => [entry.id, entry]));
    return now.entries.flatMap((entry) => {
        const old = earlier.get(entry.id);
        return old && !isLineup(old) ? { was: old, now: entry } : [];
    });
}

const isUntouched = ({ was, now }: Shift): boolean => isEqual(was.events, now.events);

/** The entries that the scorer rewrote. */
export const editsBetween = (was: Reading, now: Reading): Shift[] => pairs(was, now).filter((pair) => !isUntouched(pair));

/** What a change does to later plays. They name no batter, so one result more or less gives each to another man. */
export const shiftsBetween = (was: Reading, now: Reading): Shift[] =>
    pairs(was, now)
        .filter(isUntouched)
        .filter((pair) => pair.now.told.length > 0 && !isEqual(gistOf(was, pair.was), gistOf(now, pair.now)));

export function checkpointOf({ inning, half, outs, balls, strikes, runners, slot }: Situation): EventBody<EventOf<'checkpoint'>> {
    return { kind: 'checkpoint', inning, half, outs, balls, strikes, runners, slot };
}

/** The first untouched entry that now starts from another situation. */
function firstParted(was: Reading, now: Reading): ScoredEntry | undefined {
    const starts = new Map(
        pairs(was, now)
            .filter(isUntouched)
            .map((pair) => [pair.now.id, pair.now.before])
    );
    const end = now.entries.at(-1)?.after;
    if (now.refused && end) starts.set(now.refused.entry.id, end);
    return was.entries.find(({ id, before }) => !isEqual(checkpointOf(before), checkpointOf(starts.get(id) ?? before)));
}

/** Puts a checkpoint wherever the changed log parts from the old one, so that later plays stay as entered. Null if it never does. */
export function bridge(record: HeadedRecord, was: Reading, lastBridged?: ScoredEntry): HeadedRecord | null {
    const parted = firstParted(was, readLog(record));
    if (!parted || parted === lastBridged) return null;
    const bridged = writeEntry(record, [checkpointOf(parted.before)], '', { entryId: parted.id, isInsertion: true });
    return bridge(bridged, was, parted) ?? bridged;
}
