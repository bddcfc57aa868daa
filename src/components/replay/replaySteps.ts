import { inOrderOfPlay, scoreStoredGame, type GameEvent, type Half, type HeadedRecord, type ScoredGame } from '@/domain';

/** A moment that Replay stops at: before the game, and after each pitch or play. */
export interface ReplayStep {
    /** The id of the event that it shows, which outlasts corrections to others. */
    id: string;
    /** How many events have happened. */
    events: number;
    /** How many pitches have been thrown. */
    pitches: number;
    paId?: string;
    inning: number;
    half: Half;
    hasRun?: boolean;
}

export const FIRST_STEP: ReplayStep = { id: '', events: 0, pitches: 0, inning: 1, half: 'top' };

const isStop = (event: GameEvent): boolean =>
    event.kind === 'pitch' ||
    event.kind === 'call' ||
    event.kind === 'result' ||
    (event.kind === 'running' && (event.play !== 'pickoff_throw' || Boolean(event.moves?.length)));

export function replaySteps(record: HeadedRecord): ReplayStep[] {
    const events = inOrderOfPlay(record.events ?? []);
    const { plateAppearances, pitches, log } = scoreStoredGame(record);
    const appearances = new Map(plateAppearances.map((appearance) => [appearance.id, appearance]));
    const appearancesByPitch = new Map(pitches.map(({ id, paId }) => [id, appearances.get(paId)]));
    const entries = new Map(log.map((entry) => [entry.id, entry]));

    let last = { ...FIRST_STEP, events: Math.max(0, events.findIndex(isStop)) };
    let lastKind: GameEvent['kind'] | undefined;
    const steps = [last];
    for (const [index, event] of events.entries()) {
        if (!isStop(event)) continue;
        const [appearance, entry] = [appearancesByPitch.get(event.id), entries.get(event.id)];
        const hasRun = entry !== undefined && 'score' in entry;
        // A result is seen with the pitch that brought it. A declared walk has no such pitch.
        const isOutcome =
            event.kind === 'result' && (lastKind === 'call' || (lastKind === 'pitch' && event.result !== 'intentional_walk'));
        lastKind = event.kind;
        if (isOutcome) {
            Object.assign(last, { events: index + 1, hasRun });
            continue;
        }
        const { inning, half } = appearance ?? entry ?? last;
        last = {
            id: event.id,
            events: index + 1,
            pitches: last.pitches + Number(event.kind === 'pitch'),
            paId: appearance?.id ?? entry?.paId,
            inning,
            half,
            hasRun,
        };
        steps.push(last);
    }
    return steps;
}

/** The game as it stood at a step. The official report and box belong to the end alone. */
export function gameAt(record: HeadedRecord, step: ReplayStep, isLast: boolean): ScoredGame {
    if (isLast) return scoreStoredGame(record);
    const events = inOrderOfPlay(record.events ?? []).slice(0, step.events);
    const playBall: GameEvent[] =
        step.id === FIRST_STEP.id ? [{ id: 'play-ball', order: Number.MAX_VALUE, kind: 'status', status: 'live' }] : [];
    return scoreStoredGame({ ...record, report: undefined, box: undefined, events: [...events, ...playBall] });
}

const startsAppearance = (steps: ReplayStep[], index: number): boolean =>
    index > 0 && steps[index]?.paId !== steps[index - 1]?.paId;

/** The first pitch to the next batter, or the end. */
export function nextBatter(steps: ReplayStep[], from: number): number {
    const found = steps.findIndex((_, index) => index > from && startsAppearance(steps, index));
    return found === -1 ? steps.length - 1 : found;
}

/** The first pitch to the batter before, or the start. */
export const previousBatter = (steps: ReplayStep[], from: number): number =>
    Math.max(
        0,
        steps.findLastIndex((step, index) => index < from && step.paId !== steps[from]?.paId && startsAppearance(steps, index))
    );

/** The first step of each half-inning, by its index. */
export const halfStarts = (steps: ReplayStep[]): [number, ReplayStep][] =>
    [...steps.entries()].filter(
        ([index, { half, inning }]) =>
            index === 1 || (index > 1 && (half !== steps[index - 1]?.half || inning !== steps[index - 1]?.inning))
    );

/** The step at which an event has just happened. */
export function stepShowing(record: HeadedRecord, steps: ReplayStep[], eventId: string): number {
    const place = inOrderOfPlay(record.events ?? []).findIndex(({ id }) => id === eventId);
    const found = steps.findIndex(({ events }) => events > place);
    return found === -1 ? steps.length - 1 : found;
}
