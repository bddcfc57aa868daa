import { otherSide } from './games';
import type { BySide, Side, Swing } from './vocabulary';

/** What a side's `runs` did to the lead, given the score after them. Undefined where the same side still leads. */
export function swingOf(score: BySide<number>, side: Side, runs: number, endsGame: boolean): Swing | undefined {
    const [own, theirs] = [score[side], score[otherSide(side)]];
    const wasBehind = own - runs < theirs;
    if (endsGame) return wasBehind ? 'comeback_walk_off' : 'walk_off';
    if (own < theirs || own - runs > theirs) return undefined;
    if (own === theirs) return 'tying';
    if (wasBehind) return 'comeback';
    return theirs === 0 ? 'opening' : 'go_ahead';
}
