import { battingSide } from '../games';
import { sumOf } from '../lists';
import { winningLead } from '../ruleSets';
import type { Report, RuleSet } from '../schemas/feed.schema';
import type { BySide, Half } from '../vocabulary';
import type { GameState } from './state';

const runsOver = (innings: (number | null)[]): number => sumOf(innings.map((runs) => runs ?? 0));

/** A report's score, as given or as its line score adds up. */
export function reportedScore({ score, lineScore }: Pick<Report, 'score' | 'lineScore'>): BySide<number> | undefined {
    return lineScore ? { away: runsOver(lineScore.away.innings), home: runsOver(lineScore.home.innings) } : score;
}

/** The latest half for which a line score has a number. */
export function lastReportedHalf({ lineScore }: Pick<Report, 'lineScore'>): { inning: number; half: Half } | undefined {
    const [top = 0, bottom = 0] = [lineScore?.away, lineScore?.home].map(
        (row) => (row?.innings.findLastIndex((runs) => runs !== null) ?? -1) + 1
    );
    if (top + bottom === 0) return undefined;
    return top > bottom ? { inning: top, half: 'top' } : { inning: bottom, half: 'bottom' };
}

export type Progress = Pick<GameState, 'lastHalf' | 'endedByRules'>;

/** How far a game has got by its report alone, in the terms that a log would give. */
export function reportedProgress(report: Report, rules: RuleSet): Progress {
    const played = lastReportedHalf(report);
    const named = report.inning === undefined ? undefined : { inning: report.inning, half: report.half ?? null };
    const isFinal = report.status === 'final';
    const latest = isFinal ? (played ?? named) : (named ?? played);
    if (!latest) return { lastHalf: null, endedByRules: false };

    const { inning } = latest;
    const half = latest.half ?? (played?.inning === inning ? played.half : 'top');
    const { away = 0, home = 0 } = reportedScore(report) ?? {};
    const runsInHalf = report.lineScore?.[battingSide(half)].innings[inning - 1] ?? 0;
    const isWalkOff = half === 'bottom' && runsInHalf > 0 && home - away >= winningLead(rules, inning);
    return { lastHalf: { inning, half, isOver: isFinal && !isWalkOff }, endedByRules: isFinal };
}
