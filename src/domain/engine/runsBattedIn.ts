import { RESULT_RULES } from '../results';
import type { EventOf } from '../schemas/event.schema';
import type { PlayResult } from '../vocabulary';
import { runsIn, type Advance } from './advances';
import { errorlessEnd, reprievedBy } from './errorlessPlay';

const DRIVES_IN_NOBODY: PlayResult[] = ['strikeout', 'double_play', 'triple_play'];

/** The runs batted in that the feed gives or that go without saying. Null where they are a scorer's judgment. */
export function statedRbi({ result, rbi }: EventOf<'result'>, advances: Advance[]): number | null {
    const runs = runsIn(advances);
    if (rbi !== undefined) return Math.min(rbi, runs);
    const isForcedIn = RESULT_RULES[result].isAward && runs === 1 && advances.length === 4;
    return runs === 0 || result === 'home_run' || isForcedIn ? runs : null;
}

/** Rule 9.04: the runs that the batter's own act brought home, unaided by an error. */
export function judgedRbi(play: EventOf<'result'>, advances: Advance[], outs: number): number {
    const reprieved = reprievedBy(play, advances);
    if (DRIVES_IN_NOBODY.includes(play.result) || (reprieved && outs === 2)) return 0;
    if (RESULT_RULES[play.result].isAward) return Math.min(runsIn(advances), Number(advances.length === 4));
    return advances.filter((advance) => advance !== reprieved && errorlessEnd(play, advance, advances) === 4).length;
}
