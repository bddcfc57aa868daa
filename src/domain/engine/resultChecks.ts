import { RESULT_RULES } from '../results';
import type { EventOf } from '../schemas/event.schema';
import type { PlayResult } from '../vocabulary';
import { checkAdvances, outsIn, runsIn, type Advance } from './advances';
import { demand } from './checks';
import { batterOf, offense, runnersOn, type GameState } from './state';

export const MISCOUNT = 'If the umpire lost count, first send a `checkpoint` event with';

export function checkAgainstCount(state: GameState, result: PlayResult): void {
    const { balls, strikes, appearance } = state;
    const { isAward } = RESULT_RULES[result];
    const wasHit = appearance?.isDecided && state.pitches.at(-1)?.result === 'hbp';
    // A feed may leave out a plate appearance's pitches altogether, but not some of them.
    const hasCount = balls + strikes > 0;
    const demandCount = (isRight: unknown, reason: string, mend: string): void =>
        demand(isRight, 'count_disagrees', `${reason}. ${MISCOUNT} \`${mend}\``);

    if (wasHit) {
        demand(result === 'hit_by_pitch', 'result_disagrees_with_pitch', `a batter who was hit cannot have a ${result}`);
    } else if (appearance?.isDecided) {
        const canBeInPlay = result === 'interference' || (!isAward && result !== 'strikeout');
        demand(canBeInPlay, 'result_disagrees_with_pitch', `a ball in play cannot be a ${result}`);
    } else if (balls === 4) {
        demandCount(isAward, `ball four cannot be a ${result}`, 'balls: 3');
    } else if (strikes === 3) {
        demandCount(result === 'strikeout' || result === 'interference', `strike three cannot be a ${result}`, 'strikes: 2');
    } else if (hasCount) {
        demandCount(result !== 'walk', `a walk cannot come at ${balls}-${strikes}`, 'balls: 4');
        demandCount(result !== 'strikeout', `a strikeout cannot come at ${balls}-${strikes}`, 'strikes: 3');
    }
}

export function checkPlay(state: GameState, { result, rbi = 0, errors = [] }: EventOf<'result'>, advances: Advance[]): void {
    const { batterTo, needsRunner } = RESULT_RULES[result];
    const batterEnd = advances.at(-1)?.to;
    const runs = runsIn(advances);
    checkAdvances(state, advances);
    demand(!needsRunner || runnersOn(state.bases).length > 0, 'needs_runner', `a ${result} needs a runner on base`);
    demand(
        result !== 'home_run' || runs === advances.length - outsIn(advances),
        'home_run_leaves_runner',
        'everyone comes home on a home run'
    );
    demand(
        result !== 'double_play' || outsIn(advances) >= 2 || errors.length > 0,
        'too_few_outs',
        'a double play needs two outs in its moves'
    );
    demand(result !== 'triple_play' || outsIn(advances) === 3, 'too_few_outs', 'a triple play needs three outs in its moves');
    demand(rbi <= runs, 'too_many_rbi', `${rbi} RBI is more than the ${runs} who scored`);
    if (result === 'strikeout' && batterEnd !== 'out') {
        demand(
            state.outs === 2 || !state.bases[1],
            'cannot_run_on_strike_three',
            'the batter cannot run on strike three with first base taken before two are out',
            batterOf(offense(state))
        );
    }
    // Rule 9.08.
    demand(
        state.outs < 2 || (result !== 'sacrifice_bunt' && result !== 'sacrifice_fly'),
        'sacrifice_with_two_out',
        'a sacrifice comes only before two are out'
    );
    demand(result !== 'sacrifice_fly' || runs > 0, 'sacrifice_fly_needs_run', 'a sacrifice fly needs a run in its moves');
    // Rule 5.08(a). After a double play a run may count, if the last out was a tag.
    demand(
        !(state.outs === 2 && result === 'force_out' && outsIn(advances) > 0 && runs > 0),
        'run_after_third_out',
        'no run counts when the third out is a force'
    );
    const isOutBeforeFirst = batterTo === 'out' && batterEnd === 'out' && result !== 'strikeout';
    demand(
        !(state.outs === 2 && isOutBeforeFirst && runs > 0),
        'run_after_third_out',
        'no run counts when the batter makes the third out before first'
    );
}
