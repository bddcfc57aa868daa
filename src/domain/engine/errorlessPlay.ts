import { isHit, RESULT_RULES } from '../results';
import type { EventOf } from '../schemas/event.schema';
import { OUTFIELD, type PlayResult } from '../vocabulary';
import { isForced, outsIn, type Advance } from './advances';

export type Play = EventOf<'result' | 'running'>;

const CATCHES: PlayResult[] = ['fly_out', 'line_out', 'foul_out'];

const hasError = ({ errors = [] }: Play): boolean => errors.length > 0;

/** Whether an error or a passed ball may have moved a runner. */
export const isMisplayed = (play: Play): boolean =>
    hasError(play) || (play.kind === 'result' ? play.result === 'error' : play.play === 'error' || play.play === 'passed_ball');

/** The man whom errorless play would have put out, if any. The batter comes last in `advances`. */
export function reprievedBy(play: Play, advances: Advance[]): Advance | undefined {
    const safe = advances.filter(({ to }) => to !== 'out');
    if (play.kind === 'running') return safe.find(({ caught }) => caught);
    const batter = safe.find(({ from }) => from === 0);
    if (play.result === 'error') return advances.at(-1);
    if (!batter || !hasError(play)) return undefined;
    if (RESULT_RULES[play.result].batterTo === 'out') return batter;
    if (!RESULT_RULES[play.result].needsRunner || outsIn(advances) > 0) return undefined;
    // The error saved the runner whom the fielders went for: at the plate if it is the catcher's, else the one nearest the batter.
    return (play.errors?.includes('C') && safe.find(({ from, to }) => from === 3 && to === 4)) || safe.at(-2);
}

/** The bases that a play is sure to give any runner. */
export function basesAssured(play: Play): number {
    if (play.kind === 'running') return Number(play.play === 'wild_pitch' || play.play === 'balk');
    return isHit(play.result) ? Number(RESULT_RULES[play.result].batterTo) : Number(play.result === 'sacrifice_bunt');
}

/** A single to the outfield scores a man from second, provided that someone else's extra base accounts for the error. */
function scoresFromSecond(play: EventOf<'result'>, advance: Advance, advances: Advance[]): boolean {
    const isInfieldHit = play.ball?.position !== undefined && !OUTFIELD.includes(play.ball.position);
    const tookExtraBase = (other: Advance): boolean => other !== advance && other.to !== 'out' && other.to > other.from + 1;
    return play.result === 'single' && advance.from === 2 && !isInfieldHit && advances.some(tookExtraBase);
}

/** Rule 9.04(a): a man on third ordinarily scores on a ground ball, unless the play was at the plate. */
const scoresFromThird = ({ ball, errors }: EventOf<'result'>): boolean =>
    ball?.path !== 'fly' && ball?.path !== 'line' && !errors?.includes('C');

/** Rule 9.16(f): where it is in doubt how far a runner would have gone, the pitcher has the benefit. */
function basesWithoutMisplay(play: Play, advance: Advance, advances: Advance[]): number {
    if (play.kind === 'running') return advance.steals || basesAssured(play);
    if (isHit(play.result)) return basesAssured(play) + Number(scoresFromSecond(play, advance, advances));
    if (advance.from === 0) return 1;
    if (RESULT_RULES[play.result].isAward) return Number(isForced(advance, advances));
    if (play.result === 'strikeout') return advance.steals ?? 0;
    // Had the catch let a man score, it would be a sacrifice fly.
    if (CATCHES.includes(play.result)) return 0;
    if (play.result === 'error') return Number(advance.from === 3 ? scoresFromThird(play) : isForced(advance, advances));
    return 1;
}

/** How far a safe runner would have gone on this play, had it been fielded cleanly. */
export function errorlessEnd(play: Play, advance: Advance, advances: Advance[]): number {
    const { from, to } = advance;
    if (to === 'out') return from;
    // A run that the scorer calls batted in did not need the error.
    const isBattedIn = play.kind === 'result' && advances.filter((other) => other.to === 4).indexOf(advance) < (play.rbi ?? 0);
    if (!isMisplayed(play) || (to === 4 && isBattedIn)) return to;
    return Math.min(to, from + basesWithoutMisplay(play, advance, advances));
}
