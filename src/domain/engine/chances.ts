import type { Game } from '../schemas/document.schema';
import type { WinChance } from '../schemas/play.schema';
import { BASES } from '../vocabulary';
import { certainFor, winChanceIn } from '../winChance/winChance';
import { scoreNow, type GameState } from './state';
import type { Verdict } from './verdict';

/** The chance to win as the play has left things, before the sides change. */
export function winChanceAfterPlay(state: GameState): WinChance {
    const { header, inning, half, outs } = state;
    return winChanceIn(header, { inning, half, outs, bases: BASES.filter((base) => state.bases[base]), score: scoreNow(state) });
}

/** The chance to win between plays. A half that has not begun counts on the runners whom the rules will place. */
export function winChanceNow(state: GameState): WinChance {
    const { header, inning, half, lastHalf } = state;
    const isUnderWay = lastHalf && !lastHalf.isOver;
    return isUnderWay ? winChanceAfterPlay(state) : winChanceIn(header, { inning, half, outs: 0, score: scoreNow(state) });
}

export function gameWinChance(state: GameState, { status, score }: Verdict, isInPlay: boolean): Game['winChance'] {
    if (status === 'final') return score && certainFor(score.home - score.away);
    return isInPlay ? winChanceNow(state) : null;
}

export const openingWinChance = ({ header }: GameState): WinChance =>
    winChanceIn(header, { inning: 1, half: 'top', outs: 0, score: { away: 0, home: 0 } });
