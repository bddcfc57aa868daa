import { isHit, RESULT_RULES } from '../results';
import type { EventOf, RunnerMove } from '../schemas/event.schema';
import type { Outcome } from '../schemas/play.schema';
import type { Base, PlayResult } from '../vocabulary';
import { isForced, LEAD_RUNNER_FIRST, outsIn, planAdvances, runsIn, stopAtWinningRun, type Advance } from './advances';
import { closeAppearance, currentAppearance, situationNow } from './appearances';
import { demandPlayable } from './checks';
import { runsToWalkOff, settleInning } from './innings';
import { battingLine, credit, pitchingLine } from './lines';
import { checkAgainstCount, checkPlay } from './resultChecks';
import { carryOut } from './runners';
import { judgedRbi, statedRbi } from './runsBattedIn';
import { batterOf, defense, offense, type GameState, type OpenAppearance } from './state';
import { beginPlay } from './status';

const isWalk = (result: PlayResult): boolean => RESULT_RULES[result].counts.includes('bb');

function planPlay(state: GameState, { result, moves = [] }: EventOf<'result'>): Advance[] {
    const { batterTo, isAward } = RESULT_RULES[result];
    const isPushed = (base: Base): boolean => LEAD_RUNNER_FIRST.every((behind) => behind >= base || state.bases[behind]);
    const usualEnd = (base: Base): RunnerMove['to'] => {
        if (result === 'home_run') return 4;
        return isAward && isPushed(base) ? ((base + 1) as Base | 4) : base;
    };
    const playerId = batterOf(offense(state));
    const chargedTo = (isWalk(result) && state.appearance?.walkOwnerId) || defense(state).pitcherId;
    const batter: Advance = {
        ...(moves.find(({ from }) => from === 0) ?? { from: 0, to: batterTo }),
        runner: { playerId, creditTo: playerId, chargedTo, isPlaced: false },
    };
    return [...planAdvances(state, moves, usualEnd), batter];
}

/** Whether a runner was put out in the batter's place. With the batter out too, that takes a force, and not a man doubled off. */
function isFieldersChoice({ result, ball }: EventOf<'result'>, advances: Advance[]): boolean {
    const wasCaught = result === 'sacrifice_fly' || ball?.path === 'line' || ball?.path === 'fly';
    if (!RESULT_RULES[result].needsRunner || wasCaught) return false;
    if (advances.at(-1)?.to !== 'out') return true;
    const forced = advances.filter((advance) => advance.from > 0 && isForced(advance, advances));
    // Where the feed gives no path, a forced runner who stayed on his base shows that the ball was caught.
    const wasOnGround = ball?.path !== undefined || forced.every(({ from, to }) => to !== from);
    return wasOnGround && outsIn(forced) > 0;
}

/** Rule 9.16(g): a pitcher whose runner is cut down by a fielder's choice answers for the next one instead. */
function passOnResponsibility(advances: Advance[]): Advance[] {
    const pitchers = advances.map(({ runner }) => runner.chargedTo);
    return advances.map((advance) =>
        advance.to === 'out' ? advance : { ...advance, runner: { ...advance.runner, chargedTo: pitchers.shift() ?? '' } }
    );
}

/** Rule 9.06(f): a hit that ends the game is worth only as many bases as the winning run advanced. */
function creditedResult(state: GameState, result: PlayResult, advances: Advance[]): PlayResult {
    const winningRun = advances.filter(({ to }) => to === 4)[runsToWalkOff(state) - 1];
    if (!winningRun || (result !== 'double' && result !== 'triple')) return result;
    if (winningRun.from === 3) return 'single';
    return winningRun.from === 2 ? 'double' : result;
}

const holdBatterTo = (advance: Advance, hit: PlayResult): Advance =>
    advance.from === 0 && advance.to !== 'out' ? { ...advance, to: RESULT_RULES[hit].batterTo } : advance;

function creditLines(state: GameState, { record, strikeoutOwnerId, walkOwnerId }: OpenAppearance, result: PlayResult): void {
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
    const { ball } = event;
    demandPlayable(state);
    checkAgainstCount(state, event.result);
    let advances = planPlay(state, event);
    checkPlay(state, event, advances);

    const result = creditedResult(state, event.result, advances);
    if (result !== event.result) advances = advances.map((advance) => holdBatterTo(advance, result));
    if (result !== 'home_run') advances = stopAtWinningRun(state, advances);
    if (isFieldersChoice(event, advances)) advances = passOnResponsibility(advances);

    beginPlay(state, event);
    const appearance = currentAppearance(state);
    const outcome: Outcome = {
        result,
        ...(ball && { ball }),
        ...(result === 'strikeout' && appearance.strikeThree && { strikeThree: appearance.strikeThree }),
        ...(advances.at(-1)?.to !== 'out' && { reached: true }),
    };
    const rbi = statedRbi(event, advances);
    const bestRbi = rbi ?? judgedRbi(event, advances, state.outs);
    Object.assign(appearance.record, outcome, { rbi, before: situationNow(state) });
    creditLines(state, appearance, result);
    state.log.push({
        ...carryOut(state, event, advances),
        ...outcome,
        kind: 'result',
        batterId: appearance.record.batterId,
        result,
        ...(runsIn(advances) > 0 && { rbi: bestRbi }),
    });

    closeAppearance(state);
    const team = offense(state);
    team.slot = (team.slot % 9) + 1;
    settleInning(state, event.at);
}
