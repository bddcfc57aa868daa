import { winningLead } from '../ruleSets';
import type { Header } from '../schemas/feed.schema';
import { closeAppearance } from './appearances';
import { settleDesignatedHitter } from './battingOrder';
import { emptyBases, offense, runnersOn, type GameState } from './state';

type Stage = Pick<GameState, 'header' | 'inning' | 'half'>;

/** Teams agree on an exhibition's length as they go, so only its feed can end it. */
const endsByRules = ({ phase }: Header): boolean => phase !== 'exhibition';

const leadToWin = ({ header, inning }: Stage): number => (endsByRules(header) ? winningLead(header.rules, inning) : Infinity);

/** How many more runs end the game on the spot. */
export function runsToWalkOff(state: GameState): number {
    const { away, home } = state.teams;
    return state.half === 'bottom' ? away.runs + leadToWin(state) - home.runs : Infinity;
}

/** Whether the game is over when this half is. */
export function isDecidedAfter(stage: Stage, homeLead: number): boolean {
    if (stage.half === 'top') return homeLead >= leadToWin(stage);
    const isLastInning = endsByRules(stage.header) && stage.inning >= (stage.header.rules.maxInnings ?? Infinity);
    return isLastInning || Math.abs(homeLead) >= leadToWin(stage);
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
    state.endedByRules =
        runsToWalkOff(state) <= 0 || (isThirdOut && isDecidedAfter(state, state.teams.home.runs - state.teams.away.runs));
    if (isThirdOut && (!state.endedByRules || runsToWalkOff(state) > 0)) changeSides(state);
    if (state.endedByRules) endGame(state, at);
}
