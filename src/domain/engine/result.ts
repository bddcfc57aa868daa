import { isHit, RESULT_RULES } from '../results';
import type { EventOf, RunnerMove } from '../schemas/event.schema';
import type { Outcome } from '../schemas/play.schema';
import type { Base, PlayResult } from '../vocabulary';
import { demand, demandPlayable } from './checks';
import { settleInning } from './innings';
import { battingLine, credit, pitchingLine } from './lines';
import {
    carryOut,
    checkAdvances,
    LEAD_RUNNER_FIRST,
    outsIn,
    planAdvances,
    runsIn,
    stopAtWinningRun,
    type Advance,
} from './runners';
import { batterOf, defense, offense, runnersOn, type GameState, type Turn } from './state';
import { beginPlay } from './status';
import { closeTurn, currentTurn, situationNow } from './turns';

const isWalk = (result: PlayResult): boolean => RESULT_RULES[result].counts.includes('bb');

function checkAgainstCount(state: GameState, result: PlayResult): void {
    const { balls, strikes, turn } = state;
    const wasHit = turn?.isDecided && state.pitches.at(-1)?.result === 'hbp';
    // A feed may leave out a plate appearance's pitches altogether, but not some of them.
    const hasCount = balls + strikes > 0 || turn?.isDecided;
    if (wasHit) demand(result === 'hit_by_pitch', `a batter who was hit cannot have a ${result}`);
    else if (balls === 4) demand(RESULT_RULES[result].isAward, `ball four cannot be a ${result}`);
    else if (strikes === 3) demand(result === 'strikeout' || result === 'interference', `strike three cannot be a ${result}`);
    else if (hasCount) demand(result !== 'walk' && result !== 'strikeout', `a ${result} cannot come at ${balls}-${strikes}`);
}

function planPlay(state: GameState, { result, moves = [] }: EventOf<'result'>): Advance[] {
    const { batterTo, isAward } = RESULT_RULES[result];
    const isForced = (base: Base): boolean => LEAD_RUNNER_FIRST.every((behind) => behind >= base || state.bases[behind]);
    const usualEnd = (base: Base): RunnerMove['to'] => {
        if (result === 'home_run') return 4;
        return isAward && isForced(base) ? ((base + 1) as Base | 4) : base;
    };
    const playerId = batterOf(offense(state));
    const chargedTo = (isWalk(result) && state.turn?.walkOwnerId) || defense(state).pitcherId;
    const batter: Advance = {
        ...(moves.find(({ from }) => from === 0) ?? { from: 0, to: batterTo }),
        runner: { playerId, creditTo: playerId, chargedTo, isPlaced: false },
    };
    return [...planAdvances(state, moves, usualEnd), batter];
}

function checkPlay(state: GameState, { result, rbi = 0, errors = [] }: EventOf<'result'>, advances: Advance[]): void {
    const { batterTo, needsRunner } = RESULT_RULES[result];
    const batterEnd = advances.at(-1)?.to;
    const runs = runsIn(advances);
    checkAdvances(state, advances);
    demand(!needsRunner || runnersOn(state.bases).length > 0, `a ${result} needs a runner on base`);
    demand(result !== 'home_run' || runs === advances.length - outsIn(advances), 'everyone comes home on a home run');
    demand(result !== 'double_play' || outsIn(advances) >= 2 || errors.length > 0, 'a double play needs two outs in its moves');
    demand(result !== 'triple_play' || outsIn(advances) === 3, 'a triple play needs three outs in its moves');
    demand(rbi <= runs, `${rbi} RBI is more than the ${runs} who scored`);
    if (result === 'strikeout' && batterEnd !== 'out') {
        demand(
            state.outs === 2 || !state.bases[1],
            'the batter cannot run on strike three with first base taken before two are out'
        );
    }
    // Rule 5.08(a).
    const isOutBeforeFirst = batterTo === 'out' && batterEnd === 'out' && result !== 'strikeout';
    demand(!(state.outs === 2 && isOutBeforeFirst && runs > 0), 'no run counts when the batter makes the third out before first');
}

/** Rule 9.16(g): a pitcher whose runner is cut down by a fielder's choice answers for the next one instead. */
function passOnResponsibility(advances: Advance[]): Advance[] {
    const pitchers = advances.map(({ runner }) => runner.chargedTo);
    return advances.map((advance) =>
        advance.to === 'out' ? advance : { ...advance, runner: { ...advance.runner, chargedTo: pitchers.shift() ?? '' } }
    );
}

function runsBattedIn({ result, rbi }: EventOf<'result'>, runs: number): number | null {
    if (rbi !== undefined) return Math.min(rbi, runs);
    const goesWithoutSaying = runs === 0 || result === 'home_run' || (RESULT_RULES[result].isAward && runs === 1);
    return goesWithoutSaying ? runs : null;
}

function creditLines(state: GameState, { record, strikeoutOwnerId, walkOwnerId }: Turn, result: PlayResult): void {
    if (result === 'strikeout' && strikeoutOwnerId) record.chargedBatterId = strikeoutOwnerId;
    if (isWalk(result) && walkOwnerId) record.chargedPitcherId = walkOwnerId;
    const batter = battingLine(offense(state), record.chargedBatterId ?? record.batterId);
    const pitcher = pitchingLine(defense(state), record.chargedPitcherId ?? record.pitcherId);

    credit(batter, 'pa');
    credit(batter, 'rbi', record.rbi);
    credit(pitcher, 'bf');
    for (const name of RESULT_RULES[result].counts) {
        credit(batter, name);
        credit(pitcher, name);
    }
    if (isHit(result)) offense(state).hits += 1;
}

export function applyResult(state: GameState, event: EventOf<'result'>): void {
    const { result, ball } = event;
    demandPlayable(state);
    checkAgainstCount(state, result);
    let advances = planPlay(state, event);
    checkPlay(state, event, advances);

    if (result !== 'home_run') advances = stopAtWinningRun(state, advances);
    const wasCaught = result === 'sacrifice_fly' || ball?.path === 'line' || ball?.path === 'fly';
    if (RESULT_RULES[result].needsRunner && !wasCaught) advances = passOnResponsibility(advances);

    beginPlay(state, event);
    const turn = currentTurn(state);
    const outcome: Outcome = {
        result,
        ...(ball && { ball }),
        ...(result === 'strikeout' && turn.strikeThree && { strikeThree: turn.strikeThree }),
        ...(advances.at(-1)?.to !== 'out' && { reached: true }),
    };
    Object.assign(turn.record, outcome, { rbi: runsBattedIn(event, runsIn(advances)), before: situationNow(state) });
    creditLines(state, turn, result);
    state.log.push({ ...carryOut(state, event, advances), ...outcome, kind: 'result', batterId: turn.record.batterId, result });

    closeTurn(state);
    const team = offense(state);
    team.slot = (team.slot % 9) + 1;
    settleInning(state, event.at);
}
