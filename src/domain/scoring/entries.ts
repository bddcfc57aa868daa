import { batterOf, defense, ImpossiblePlay, namedRunners, offense, Scorer, type GameState } from '../engine';
import type { HeadedRecord } from '../records';
import type { Runners } from '../schemas/basics.schema';
import type { EventBody, GameEvent } from '../schemas/event.schema';
import type { LogEntry } from '../schemas/play.schema';
import { randomId } from './randomId';

export interface Situation extends Pick<GameState, 'inning' | 'half' | 'outs' | 'balls' | 'strikes'> {
    runners: Runners;
    slot: number;
    batterId: string;
    pitcherId: string;
}

/** What a scorer enters, undoes and changes as one: a pitch with its result, a tie-break's runners, or any other event. */
export interface Entry {
    /** That of its first event. */
    id: string;
    events: GameEvent[];
}

export interface ScoredEntry extends Entry {
    before: Situation;
    after: Situation;
    /** What it added to the game's log. */
    told: LogEntry[];
}

/** A log as far as the engine accepts it. */
export interface Reading {
    entries: ScoredEntry[];
    state: GameState;
    refused: { entry: Entry; error: ImpossiblePlay } | null;
}

/** Where in the log to write: in an entry's place, or before it. */
export interface Target {
    entryId: string;
    isInsertion?: boolean;
}

function continues(previous: GameEvent | undefined, event: GameEvent): boolean {
    if (event.kind === 'placed_runner') return previous?.kind === 'placed_runner';
    if (event.kind !== 'result' || (previous?.kind !== 'pitch' && previous?.kind !== 'call')) return false;
    return event.result !== 'intentional_walk' && event.result !== 'interference';
}

export function entriesOf(events: GameEvent[] = []): Entry[] {
    const entries: Entry[] = [];
    for (const event of events) {
        const last = entries.at(-1);
        if (last && continues(last.events.at(-1), event)) last.events.push(event);
        else entries.push({ id: event.id, events: [event] });
    }
    return entries;
}

export const isLineup = ({ events }: Entry): boolean => events[0]?.kind === 'lineup';

export function situationOf(state: GameState): Situation {
    const { inning, half, outs, balls, strikes, bases } = state;
    const team = offense(state);
    const people = { runners: namedRunners(bases), slot: team.slot, batterId: batterOf(team), pitcherId: defense(state).pitcherId };
    return { inning, half, outs, balls, strikes, ...people };
}

export function readLog({ id, header, players = [], events }: HeadedRecord): Reading {
    const scorer = new Scorer(header, players, id);
    const { state } = scorer;
    const entries: ScoredEntry[] = [];
    for (const entry of entriesOf(events)) {
        const before = entries.at(-1)?.after ?? situationOf(state);
        const logged = state.log.length;
        try {
            for (const event of entry.events) scorer.apply(event);
        } catch (error) {
            if (error instanceof ImpossiblePlay) return { entries, state, refused: { entry, error } };
            throw error;
        }
        entries.push({ ...entry, before, after: situationOf(state), told: state.log.slice(logged) });
    }
    return { entries, state, refused: null };
}

/** The game as it stood before an entry. */
export function recordBefore(record: HeadedRecord, entryId: string | undefined): HeadedRecord {
    const end = record.events?.findIndex(({ id }) => id === entryId) ?? -1;
    return end === -1 ? record : { ...record, events: record.events?.slice(0, end) };
}

/**
 * Writes at the target, or at the end of the log; no bodies delete the target. A changed entry keeps its ids and its time, so
 * that fans get no second alert for it.
 */
export function writeEntry(record: HeadedRecord, bodies: EventBody[], now: string, target?: Target | null): HeadedRecord {
    const { events = [] } = record;
    const entry = entriesOf(events).find(({ id }) => id === target?.entryId);
    const replaced = entry && !target?.isInsertion ? entry.events : [];
    const start = recordBefore(record, entry?.id).events?.length ?? 0;
    const later = events.slice(start + replaced.length);
    const at = entry ? entry.events[0]?.at : now;

    const high = later[0]?.order;
    const low = events[start - 1]?.order ?? Math.min((high ?? 1) - 1, 0);
    const step = high === undefined ? 1 : (high - low) / (bodies.length + 1);
    const written = bodies.map((body, index) => ({
        ...body,
        id: replaced[index]?.id ?? randomId(8),
        order: low + step * (index + 1),
        ...(at && { at }),
    }));
    return { ...record, events: [...events.slice(0, start), ...written, ...later] };
}
