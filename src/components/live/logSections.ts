import { groupBy, isPlay, type Half, type LogEntry, type Play } from '@/domain';

export type LogFilter = 'all' | 'scoring' | 'missed';

export interface LogSection {
    key: string;
    /** 0 before the game. */
    inning: number;
    half: Half;
    entries: LogEntry[];
}

export const halfKey = (inning: number, half: Half): string => `${half}-${inning}`;

/** These matter within a plate appearance, whose pitch list has them, and would only bury the plays here. */
const isDetail = (entry: LogEntry): boolean =>
    entry.kind === 'call' ||
    (entry.kind === 'note' && entry.topic === 'mound_visit') ||
    (entry.kind === 'running' && !isPlay(entry));

export const scoreAfter = (entry: LogEntry): { away: number; home: number } | undefined =>
    'score' in entry ? entry.score : undefined;

/** The log by half-inning, newest first throughout. */
export function logSections(log: LogEntry[], filter: LogFilter, missed: Play[] = []): LogSection[] {
    const isWanted: Record<LogFilter, (entry: LogEntry) => boolean> = {
        all: (entry) => !isDetail(entry),
        scoring: (entry) => scoreAfter(entry) !== undefined,
        missed: ({ id }) => missed.some(({ entry }) => entry.id === id),
    };
    const byHalf = groupBy(log.filter(isWanted[filter]).reverse(), ({ inning, half }) => halfKey(inning, half));
    return [...byHalf].map(([key, entries]) => {
        const { inning, half } = entries[0] as LogEntry;
        return { key, inning, half, entries };
    });
}
