import { isDecidedAfter } from '../engine';
import type { HeadedRecord } from '../records';
import type { Header, Report } from '../schemas/feed.schema';
import type { Half } from '../vocabulary';

/** The runs of each half-inning begun, in order. The last is the one in play. */
export type Halves = number[];

export const isRunsOnly = ({ report, events = [] }: HeadedRecord): boolean =>
    report?.lineScore !== undefined && events.every(({ kind }) => kind === 'lineup');

export const halfAt = (index: number): { inning: number; half: Half } => ({
    inning: Math.floor(index / 2) + 1,
    half: index % 2 === 0 ? 'top' : 'bottom',
});

export function halvesOf(report: Report | undefined): Halves {
    const { away, home } = report?.lineScore ?? {};
    const halves = (away?.innings ?? []).flatMap((runs, index) => [runs, home?.innings[index] ?? null]);
    return halves.slice(0, halves.findLastIndex((runs) => runs !== null) + 1).map((runs) => runs ?? 0);
}

export function reportOf(halves: Halves, status: Report['status'] = halves.length > 0 ? 'live' : 'scheduled'): Report {
    const row = (parity: number): { innings: number[] } => ({ innings: halves.filter((_, index) => index % 2 === parity) });
    return { status, ...(halves.length > 0 && halfAt(halves.length - 1)), lineScore: { away: row(0), home: row(1) } };
}

/** Whether the game's rules end it with the half in play. */
export function isLastHalf(header: Header, halves: Halves): boolean {
    const homeLead = halves.reduce((lead, runs, index) => lead + (index % 2 === 0 ? -runs : runs), 0);
    return halves.length > 0 && isDecidedAfter({ header, ...halfAt(halves.length - 1) }, homeLead);
}

export function finalReportOf(header: Header, halves: Halves, endedAt: string): Report {
    const called = !isLastHalf(header, halves) || halfAt(halves.length - 1).inning < header.rules.innings;
    return { ...reportOf(halves, 'final'), called, endedAt };
}

/** One step back: a final or a stoppage, else a run of the half in play, else that half. */
export function reportUndone(report: Report): Report {
    const halves = halvesOf(report);
    const runs = halves.at(-1) ?? 0;
    if (report.status !== 'live') return reportOf(halves);
    return reportOf(runs > 0 ? [...halves.slice(0, -1), runs - 1] : halves.slice(0, -1));
}
