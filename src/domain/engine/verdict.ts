import { isCalledOff, isUpcoming } from '../games';
import type { Decisions, Wording } from '../schemas/basics.schema';
import type { Game } from '../schemas/document.schema';
import type { Report } from '../schemas/feed.schema';
import { SIDES, type BySide, type GameStatus } from '../vocabulary';
import { scoreNow, type GameState } from './state';

/** How the game stands, once the log and the official report are weighed together. */
export interface Verdict extends Pick<Game, 'ending' | 'isCalled' | 'endedAt'> {
    status: GameStatus;
    score: BySide<number> | null;
    stoppage: Wording | null;
    decisions: Decisions | null;
    /** The report ends a game whose log stops short, so the log's totals are not the game's. */
    isLogShort: boolean;
}

function endingOf(state: GameState, score: BySide<number>): Game['ending'] {
    const { lastHalf, endedByRules, header } = state;
    if (!lastHalf || score.home <= score.away) return null;
    if (lastHalf.half === 'top') return lastHalf.isOver ? 'home_half_not_needed' : null;
    return !lastHalf.isOver && (endedByRules || lastHalf.inning >= header.rules.innings) ? 'walk_off' : null;
}

function endedEarly({ lastHalf, status, endedByRules, header }: GameState): boolean {
    if (!lastHalf || status !== 'final') return false;
    return lastHalf.inning < header.rules.innings || (!endedByRules && header.phase !== 'exhibition');
}

function stopsShort(state: GameState, official: Report | undefined): boolean {
    const { lastHalf, header, teams } = state;
    if (!official || !lastHalf || state.status === 'final') return false;
    const hasItsScore = SIDES.every((side) => (official.score?.[side] ?? teams[side].runs) === teams[side].runs);
    return !hasItsScore || (!official.called && lastHalf.inning < header.rules.innings);
}

function decisionsOf(given: Decisions | null, score: BySide<number> | null): Decisions | null {
    const isTie = score !== null && score.away === score.home;
    return isTie ? { win: null, loss: null, save: null, holds: given?.holds ?? null } : given;
}

export function verdictOf(state: GameState, report: Report | undefined): Verdict {
    const logIsSilent = state.plays === 0 && isUpcoming(state);
    const overrules = report && (['final', 'cancelled'].includes(report.status) || (logIsSilent && !isUpcoming(report)));
    const official = overrules ? report : undefined;
    const status = official?.status ?? state.status;

    const loggedScore = state.plays > 0 || (state.hasStarted && status !== 'final') ? scoreNow(state) : null;
    const score = isCalledOff({ status }) ? null : (official?.score ?? loggedScore);
    const stoppage = official?.note ?? (status === state.status ? state.stoppage : null);
    const standing = { status, score, stoppage, isLogShort: stopsShort(state, official) };
    if (status !== 'final') return { ...standing, ending: null, isCalled: false, endedAt: null, decisions: null };
    return {
        ...standing,
        ending: score && !standing.isLogShort ? endingOf(state, score) : null,
        isCalled: official?.called ?? endedEarly(state),
        endedAt: state.endedAt ?? official?.endedAt ?? null,
        decisions: decisionsOf(state.decisions ?? report?.decisions ?? null, score),
    };
}
