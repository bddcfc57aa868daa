import type { EventOf, RunnerMove } from '../schemas/event.schema';
import type { PlayEntry } from '../schemas/play.schema';
import { BASE_NAMES, type Base } from '../vocabulary';
import { winChanceAfterPlay } from './chances';
import { demand } from './checks';
import { runsToWalkOff } from './innings';
import { battingLine, credit, pitchingLine } from './lines';
import { defense, emptyBases, offense, placeOf, scoreNow, type GameState, type Runner } from './state';

export const LEAD_RUNNER_FIRST: readonly Base[] = [3, 2, 1];

/** What one man does on a play. One who holds his base goes from it to it. */
export interface Advance extends RunnerMove {
    runner: Runner;
}

type PlayFields = Pick<
    PlayEntry,
    'id' | 'inning' | 'half' | 'paId' | 'afterPitch' | 'moves' | 'errors' | 'outs' | 'score' | 'winChance'
>;

export const outsIn = (advances: RunnerMove[]): number => advances.filter(({ to }) => to === 'out').length;
export const runsIn = (advances: RunnerMove[]): number => advances.filter(({ to }) => to === 4).length;

/** An advance for each runner, lead runner first: the feed's move if it has one, else to `usualEnd`. */
export function planAdvances(state: GameState, moves: RunnerMove[], usualEnd: (base: Base) => RunnerMove['to']): Advance[] {
    demand(new Set(moves.map(({ from }) => from)).size === moves.length, 'a runner has two moves');
    for (const { from } of moves) if (from !== 0) demand(state.bases[from], `nobody is on ${BASE_NAMES[from - 1]}`);
    return LEAD_RUNNER_FIRST.flatMap((base) => {
        const runner = state.bases[base];
        return runner ? [{ ...(moves.find(({ from }) => from === base) ?? { from: base, to: usualEnd(base) }), runner }] : [];
    });
}

export function checkAdvances(state: GameState, advances: Advance[]): void {
    const outs = state.outs + outsIn(advances);
    demand(outs <= 3, `that makes ${outs} outs`);
    let ahead = 5;
    for (const { from, to, chargedTo } of advances) {
        demand(!chargedTo || defense(state).pitching.has(chargedTo), `${chargedTo} has not pitched`);
        if (to === 'out') continue;
        demand(to >= from, 'a runner cannot go back a base');
        // Feeds don't say where the others were when the third out or the winning run came.
        const isMoot = outs === 3 || runsIn(advances) >= runsToWalkOff(state);
        demand(isMoot || to < ahead || (to === 4 && ahead === 4), 'a runner passes or joins the one ahead');
        ahead = to;
    }
}

/** The game ends as the winning run scores, so those behind it get no further than third. */
export function stopAtWinningRun(state: GameState, advances: Advance[]): Advance[] {
    let needed = runsToWalkOff(state);
    return advances.map((advance) => (advance.to === 4 && needed-- <= 0 ? { ...advance, to: 3 } : advance));
}

function scoreRun(state: GameState, { runner, earned, chargedTo }: Advance): void {
    const team = offense(state);
    team.runs += 1;
    team.innings[state.inning - 1] = (team.innings[state.inning - 1] ?? 0) + 1;
    credit(battingLine(team, runner.creditTo), 'r');

    const line = pitchingLine(defense(state), chargedTo ?? runner.chargedTo);
    credit(line, 'r');
    if (!runner.isPlaced) credit(line, 'er', earned === undefined ? null : Number(earned));
}

function chargeErrors(state: GameState, positions: NonNullable<PlayEntry['errors']>): void {
    const team = defense(state);
    team.errors += positions.length;
    for (const position of positions) {
        const line = position && team.batting.get(team.fielders[position] ?? '');
        if (line) credit(line, 'e');
    }
}

/** Moves everyone and credits the outs, runs, steals and errors. Returns what the play's log entry needs. */
export function carryOut(state: GameState, event: EventOf<'result' | 'running'>, advances: Advance[]): PlayFields {
    const team = offense(state);
    state.bases = emptyBases();
    for (const advance of advances) {
        const { runner, to, steals, caught } = advance;
        if (steals) credit(battingLine(team, runner.creditTo), 'sb', steals);
        if (caught) credit(battingLine(team, runner.creditTo), 'cs');
        if (to === 4) scoreRun(state, advance);
        else if (to === 'out') state.outs += 1;
        else if (state.bases[to]) team.leftOnBase += 1;
        else state.bases[to] = runner;
    }
    credit(pitchingLine(defense(state)), 'outs', outsIn(advances));
    chargeErrors(state, event.errors ?? []);

    return {
        ...placeOf(state, event.id),
        moves: advances
            .filter(({ from, to }) => from !== to)
            .map(({ runner, from, to }) => ({ playerId: runner.playerId, from, to })),
        outs: state.outs,
        ...(!!event.errors?.length && { errors: event.errors }),
        ...(runsIn(advances) > 0 && { score: scoreNow(state) }),
        winChance: winChanceAfterPlay(state),
    };
}
