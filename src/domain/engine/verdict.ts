import { isCalledOff, isUnderWay, isUpcoming } from '../games';
import type { Decisions, Wording } from '../schemas/basics.schema';
import type { Game } from '../schemas/document.schema';
import type { Report } from '../schemas/feed.schema';
import { SIDES, type BySide, type GameStatus } from '../vocabulary';
import { reportedProgress, reportedScore, type Progress } from './reportedInnings';
import { scoreNow, type GameState } from './state';

/** How the game stands, once the log and the official report are weighed together. */
export interface Verdict extends Pick<Game, 'ending' | 'isCalled' | 'endedAt'> {
    status: GameStatus;
    score: BySide<number> | null;
    stoppage: Wording | null;
    decisions: Decisions | null;
    /** The report tells of play beyond the end of the log, so the log's totals are not the game's. */
    isLogShort: boolean;
    /** What the report says of the innings, where the log does not tell them. */
    reported: (Progress & Pick<Report, 'lineScore'>) | null;
}

function endingOf({ lastHalf, endedByRules }: Progress, { header }: GameState, score: BySide<number>): Game['ending'] {
    if (!lastHalf || score.home <= score.away) return null;
    if (lastHalf.half === 'top') return lastHalf.isOver ? 'home_half_not_needed' : null;
    return !lastHalf.isOver && (endedByRules || lastHalf.inning >= header.rules.innings) ? 'walk_off' : null;
}

function endedEarly({ lastHalf, endedByRules }: Progress, { header }: GameState): boolean {
    if (!lastHalf) return false;
    return lastHalf.inning < header.rules.innings || (!endedByRules && header.phase !== 'exhibition');
}

function stopsShort(state: GameState, official: Report | undefined): boolean {
    const { lastHalf, header, teams } = state;
    if (!official || state.status === 'final') return false;
    if (!lastHalf) return state.hasStarted;
    const hasItsScore = SIDES.every((side) => (reportedScore(official)?.[side] ?? teams[side].runs) === teams[side].runs);
    return !hasItsScore || (!official.called && lastHalf.inning < header.rules.innings);
}

function decisionsOf(given: Decisions | null, score: BySide<number> | null): Decisions | null {
    const isTie = score !== null && score.away === score.home;
    return isTie ? { win: null, loss: null, save: null, holds: given?.holds ?? null } : given;
}

function reportedInnings(official: Report, { header }: GameState): Verdict['reported'] {
    const progress = reportedProgress(official, header.rules);
    return progress.lastHalf && !isCalledOff(official) ? { ...progress, lineScore: official.lineScore } : null;
}

/** Whether the report's status and score count, rather than the log's. */
function overrules(report: Report, state: GameState): boolean {
    if (report.status === 'final' || report.status === 'cancelled') return true;
    if (isUpcoming(report)) return false;
    if (!isUnderWay(state)) return isUpcoming(state);
    return report.status === 'postponed' || (state.plays === 0 && state.status === 'live' && !!reportedScore(report));
}

export function verdictOf(state: GameState, report: Report | undefined): Verdict {
    const official = report && overrules(report, state) ? report : undefined;
    // The log still has the score and the situation in which play stopped.
    const suspension = report?.status === 'suspended' && state.status === 'live' ? report : undefined;
    const { status } = official ?? suspension ?? state;

    const loggedScore = state.plays > 0 || (state.hasStarted && status !== 'final') ? scoreNow(state) : null;
    const score = isCalledOff({ status }) ? null : ((official && reportedScore(official)) ?? loggedScore);
    const stoppage = (official ?? suspension)?.note ?? (status === state.status ? state.stoppage : null);
    const isLogShort = stopsShort(state, official);
    const reported = official && (state.plays === 0 || isLogShort) ? reportedInnings(official, state) : null;
    const standing = { status, score, stoppage, isLogShort, reported };
    if (status !== 'final') return { ...standing, ending: null, isCalled: false, endedAt: null, decisions: null };

    const knowsLastHalf = reported ? !!reported.lineScore : !isLogShort;
    return {
        ...standing,
        ending: score && knowsLastHalf ? endingOf(reported ?? state, state, score) : null,
        isCalled: official?.called ?? ((!!reported || state.status === 'final') && endedEarly(reported ?? state, state)),
        endedAt: state.endedAt ?? official?.endedAt ?? null,
        decisions: decisionsOf(state.decisions ?? report?.decisions ?? null, score),
    };
}
