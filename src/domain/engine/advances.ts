import type { RunnerMove } from '../schemas/event.schema';
import { BASE_NAMES, type Base } from '../vocabulary';
import { demand, demandHasPitched } from './checks';
import { runsToWalkOff } from './innings';
import { defense, type GameState, type Runner } from './state';

export const LEAD_RUNNER_FIRST: readonly Base[] = [3, 2, 1];

/** What one man does on a play. One who holds his base goes from it to it. */
export interface Advance extends RunnerMove {
    runner: Runner;
}

export const outsIn = (advances: RunnerMove[]): number => advances.filter(({ to }) => to === 'out').length;
export const runsIn = (advances: RunnerMove[]): number => advances.filter(({ to }) => to === 4).length;

/** Whether every base behind him is taken. `advances` holds everyone on a batter's play. */
export const isForced = ({ from }: Advance, advances: Advance[]): boolean =>
    advances.filter((other) => other.from < from).length === from;

/** An advance for each runner, lead runner first: the feed's move if it has one, else to `usualEnd`. */
export function planAdvances(state: GameState, moves: RunnerMove[], usualEnd: (base: Base) => RunnerMove['to']): Advance[] {
    demand(new Set(moves.map(({ from }) => from)).size === moves.length, 'two_moves', 'a runner has two moves');
    for (const { from } of moves) if (from !== 0) demand(state.bases[from], 'base_empty', `nobody is on ${BASE_NAMES[from - 1]}`);
    return LEAD_RUNNER_FIRST.flatMap((base) => {
        const runner = state.bases[base];
        return runner ? [{ ...(moves.find(({ from }) => from === base) ?? { from: base, to: usualEnd(base) }), runner }] : [];
    });
}

export function checkAdvances(state: GameState, advances: Advance[]): void {
    const outs = state.outs + outsIn(advances);
    demand(outs <= 3, 'too_many_outs', `that makes ${outs} outs`);
    // Feeds don't say where the others were when the third out or the winning run came.
    const isMoot = outs === 3 || runsIn(advances) >= runsToWalkOff(state);
    let ahead = { to: 5, playerId: '' };
    for (const { from, to, chargedTo, runner } of advances) {
        const { playerId } = runner;
        if (chargedTo) demandHasPitched([defense(state)], chargedTo);
        if (to === 'out') continue;
        demand(to >= from, 'runner_goes_back', 'a runner cannot go back a base', playerId);
        const staysBehind = to < ahead.to || (to === 4 && ahead.to === 4);
        demand(isMoot || staysBehind, 'runner_passes', 'a runner passes or joins the one ahead', playerId, ahead.playerId);
        ahead = { to, playerId };
    }
}

/** The game ends as the winning run scores. Each man behind it is left on a base of his own. */
export function stopAtWinningRun(state: GameState, advances: Advance[]): Advance[] {
    const needed = runsToWalkOff(state);
    if (runsIn(advances) < needed) return advances;
    const scorers = advances.filter(({ to }) => to === 4).slice(0, needed);
    const stranded = advances.filter((advance) => advance.to !== 'out' && !scorers.includes(advance));
    const endOf = (place: number): Base => {
        const pushedTo = Math.max(...stranded.slice(place).map(({ to }, behind) => Number(to) + behind));
        return Math.min(pushedTo, 3 - place) as Base;
    };
    return advances.map((advance) => (stranded.includes(advance) ? { ...advance, to: endOf(stranded.indexOf(advance)) } : advance));
}
