import { japanDate, recordsOf, scoreGame } from '@/domain';
import type { GameEvent, GameRecord, GameUpdate, HeadedRecord } from '@/domain';

const UNTIMED_PACE_MS = 20_000;
// Long waits, such as a rain delay, are cut short.
const LONGEST_WAIT_MS = 5 * 60_000;
// A file's times can be equal or out of order.
const SHORTEST_WAIT_MS = 3000;

/** A pitch with all that follows from it, a play that needs no pitch, or the lineups before the first. */
export interface ScriptStep {
    waitMs: number;
    updateAt(now: number): GameUpdate;
}

const hasPlays = (record: GameRecord): boolean => record.events?.some(({ kind }) => kind === 'pitch' || kind === 'result') ?? false;

/** The game with that id or number, or else the file's last with plays, with all its updates merged. */
export function chooseGame(updates: GameUpdate[], wanted?: string): HeadedRecord {
    const played = recordsOf(updates).filter(hasPlays);
    const chosen = wanted === undefined ? played.at(-1) : played.find(({ id }) => id === wanted || id.endsWith(`-${wanted}`));
    if (chosen) return chosen;
    if (played.length === 0) throw new Error('The file holds no game with plays to replay.');
    throw new Error(`The file holds no plays of ${wanted}. It has: ${played.map(({ id }) => id).join(', ')}`);
}

/** Each pitch, with the events that follow from it. The first group holds the lineups. */
export function groupByPitch(events: GameEvent[]): GameEvent[][] {
    const groups: GameEvent[][] = [[]];
    for (const event of events.filter(({ kind }) => kind !== 'decisions')) {
        if (event.kind === 'pitch') groups.push([]);
        groups.at(-1)?.push(event);
    }
    groups.at(-1)?.push(...events.filter(({ kind }) => kind === 'decisions'));
    return groups;
}

/** A play that needs no pitch gets a step of its own. Sent with the pitch before it, it would replace that pitch on screen at once. */
function stepsOf(record: HeadedRecord): GameEvent[][] {
    const fourthBalls = new Set(scoreGame(record).pitches.flatMap(({ id, balls }) => (balls === 4 ? id : [])));
    function needsNoPitch(event: GameEvent, previous: GameEvent): boolean {
        if (event.kind === 'running') return event.play === 'pickoff' || event.play === 'balk';
        if (event.kind === 'call') return previous.kind !== 'call';
        const isWalk = event.kind === 'result' && event.result === 'intentional_walk';
        return isWalk && previous.kind !== 'call' && !fourthBalls.has(previous.id);
    }
    return groupByPitch(record.events ?? []).flatMap((group) => {
        const steps: GameEvent[][] = [[]];
        for (const [index, event] of group.entries()) {
            const previous = group[index - 1];
            if (previous && needsNoPitch(event, previous)) steps.push([]);
            steps.at(-1)?.push(event);
        }
        return steps;
    });
}

function realWait(previous: GameEvent | undefined, next: GameEvent | undefined): number {
    if (!previous || previous.kind === 'lineup') return 0;
    if (!previous.at || !next?.at) return UNTIMED_PACE_MS;
    return Math.min(LONGEST_WAIT_MS, Math.max(SHORTEST_WAIT_MS, Date.parse(next.at) - Date.parse(previous.at)));
}

function restamp(event: GameEvent, at: string): GameEvent {
    return event.kind === 'status' ? { ...event, at, resumesAt: undefined } : { ...event, at };
}

/** Sends every part, so that nothing is left of an earlier replay, but nothing that tells how the game ends. */
function openingOf(record: HeadedRecord, at: string): Omit<GameUpdate, 'id'> {
    const { id, date, startTime } = scoreGame(record).game;
    return {
        header: { ...record.header, date: japanDate(at), startTime: at, isReplay: true, replayOf: { id, date, startTime } },
        details: { ...record.details, attendance: undefined, durationMin: undefined },
        players: record.players ?? [],
        before: record.before,
        report: { status: 'scheduled' },
        box: { players: [], lines: [] },
    };
}

function endingOf({ details, report, box }: HeadedRecord, at: string): Omit<GameUpdate, 'id'> {
    return { details, box, report: report && { ...report, endedAt: report.status === 'final' ? at : undefined } };
}

export const replayIdOf = (record: GameRecord): string => `${record.id}-replay`;

export function replayScript(record: HeadedRecord, everyMs?: number): ScriptStep[] {
    const groups = stepsOf(record);
    return groups.map((group, index) => ({
        waitMs: index === 0 ? 0 : (everyMs ?? realWait(groups[index - 1]?.[0], group[0])),
        updateAt(now) {
            const at = new Date(now).toISOString();
            const events = group.map((event) => restamp(event, at));
            return {
                id: replayIdOf(record),
                ...(index === 0 ? { ...openingOf(record, at), events } : { put: events }),
                ...(index === groups.length - 1 && endingOf(record, at)),
            };
        },
    }));
}
