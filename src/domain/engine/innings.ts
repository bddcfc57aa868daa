import { winningLead } from '../ruleSets';
import { closeAppearance } from './appearances';
import { settleDesignatedHitter } from './battingOrder';
import { emptyBases, offense, runnersOn, type GameState } from './state';

/** Teams agree on an exhibition's length as they go, so only its feed can end it. */
const endsByRules = (state: GameState): boolean => state.header.phase !== 'exhibition';

const leadToWin = (state: GameState): number => (endsByRules(state) ? winningLead(state.header.rules, state.inning) : Infinity);

/** How many more runs end the game on the spot. */
export function runsToWalkOff(state: GameState): number {
    const { away, home } = state.teams;
    return state.half === 'bottom' ? away.runs + leadToWin(state) - home.runs : Infinity;
}

function isDecidedAtThirdOut(state: GameState): boolean {
    const homeLead = state.teams.home.runs - state.teams.away.runs;
    if (state.half === 'top') return homeLead >= leadToWin(state);
    const isLastInning = endsByRules(state) && state.inning >= (state.header.rules.maxInnings ?? Infinity);
    return isLastInning || Math.abs(homeLead) >= leadToWin(state);
}

/** Notes that there is play in this half. */
export function enterHalf(state: GameState): void {
    offense(state).innings[state.inning - 1] ??= 0;
    state.lastHalf = { inning: state.inning, half: state.half, isOver: false };
}

function clearBases(state: GameState): void {
    offense(state).leftOnBase += runnersOn(state.bases).length;
    state.bases = emptyBases();
    state.shadows = [];
    state.outs = 0;
}

export function changeSides(state: GameState): void {
    closeAppearance(state);
    clearBases(state);
    settleDesignatedHitter(state);
    if (state.lastHalf) state.lastHalf.isOver = true;
    if (state.half === 'bottom') state.inning += 1;
    state.half = state.half === 'top' ? 'bottom' : 'top';
}

export function endGame(state: GameState, at: string | undefined): void {
    closeAppearance(state);
    clearBases(state);
    state.status = 'final';
    state.endedAt = at ?? state.endedAt;
}

/** After a play: changes sides at the third out, and ends the game when its rules do. */
export function settleInning(state: GameState, at: string | undefined): void {
    const isThirdOut = state.outs === 3;
    state.endedByRules = runsToWalkOff(state) <= 0 || (isThirdOut && isDecidedAtThirdOut(state));
    if (isThirdOut && (!state.endedByRules || runsToWalkOff(state) > 0)) changeSides(state);
    if (state.endedByRules) endGame(state, at);
}
