import { RESULT_RULES } from '../results';
import type { EventOf } from '../schemas/event.schema';
import type { PlayResult } from '../vocabulary';
import { demand } from './checks';
import { checkAdvances, outsIn, runsIn, type Advance } from './runners';
import { runnersOn, type GameState } from './state';

export function checkAgainstCount(state: GameState, result: PlayResult): void {
    const { balls, strikes, appearance } = state;
    const wasHit = appearance?.isDecided && state.pitches.at(-1)?.result === 'hbp';
    // A feed may leave out a plate appearance's pitches altogether, but not some of them.
    const hasCount = balls + strikes > 0 || appearance?.isDecided;
    if (wasHit) demand(result === 'hit_by_pitch', `a batter who was hit cannot have a ${result}`);
    else if (balls === 4) demand(RESULT_RULES[result].isAward, `ball four cannot be a ${result}`);
    else if (strikes === 3) demand(result === 'strikeout' || result === 'interference', `strike three cannot be a ${result}`);
    else if (hasCount) demand(result !== 'walk' && result !== 'strikeout', `a ${result} cannot come at ${balls}-${strikes}`);
    if (appearance?.isDecided && !wasHit)
        demand(!RESULT_RULES[result].isAward || result === 'interference', `a ball in play cannot be a ${result}`);
}

export function checkPlay(state: GameState, { result, rbi = 0, errors = [] }: EventOf<'result'>, advances: Advance[]): void {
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
    // Rule 9.08.
    demand(
        state.outs < 2 || (result !== 'sacrifice_bunt' && result !== 'sacrifice_fly'),
        'a sacrifice comes only before two are out'
    );
    demand(result !== 'sacrifice_fly' || runs > 0, 'a sacrifice fly needs a run in its moves');
    // Rule 5.08(a). After a double play a run may count, if the last out was a tag.
    demand(
        !(state.outs === 2 && result === 'force_out' && outsIn(advances) > 0 && runs > 0),
        'no run counts when the third out is a force'
    );
    const isOutBeforeFirst = batterTo === 'out' && batterEnd === 'out' && result !== 'strikeout';
    demand(!(state.outs === 2 && isOutBeforeFirst && runs > 0), 'no run counts when the batter makes the third out before first');
}
