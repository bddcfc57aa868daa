import { pitchMixOf, type PitchTypeUsage, type ThrownPitch } from '../outing';
import type { Pitch } from '../schemas/play.schema';

type Count = Pick<Pitch, 'balls' | 'strikes'>;
/** Ahead and behind are the pitcher's. */
export type CountKind = 'first' | 'twoStrikes' | 'ahead' | 'behind' | 'even';

export interface CountMix {
    kind: CountKind | 'any';
    mix: PitchTypeUsage[];
}

/** Fewer pitches say nothing of what he likes to throw. */
const FEWEST_PITCHES = 3;

function kindOf({ balls, strikes }: Count): CountKind {
    if (strikes === 2) return 'twoStrikes';
    if (balls !== strikes) return balls < strikes ? 'ahead' : 'behind';
    return balls === 0 ? 'first' : 'even';
}

/** Worked back from the count after it, since a call with no pitch may have come between two pitches. */
function countBefore({ result, balls, strikes, paId }: Pitch, previous: Pitch | undefined): Count {
    if (result === 'ball' || result === 'hbp') return { balls: balls - 1, strikes };
    const isHarmlessFoul = result === 'foul' && strikes === 2 && previous?.paId === paId && previous.strikes === 2;
    return { balls, strikes: result === 'in_play' || isHarmlessFoul ? strikes : strikes - 1 };
}

/**
 * What a pitcher has thrown in counts like this one, by default like that of his latest pitch. With too few of those it is
 * all that he has thrown, and with too few at all it is null.
 */
export function mixInCount(outing: ThrownPitch[], count?: Count): CountMix | null {
    const kinds = outing.map(({ pitch }, index) => kindOf(countBefore(pitch, outing[index - 1]?.pitch)));
    const kind = count ? kindOf(count) : kinds.at(-1);
    const typed = outing.filter(({ pitch }) => pitch.pitchType);
    const alike = outing.filter(({ pitch }, index) => pitch.pitchType && kinds[index] === kind);
    if (kind && alike.length >= FEWEST_PITCHES) return { kind, mix: pitchMixOf(alike) };
    return typed.length >= FEWEST_PITCHES ? { kind: 'any', mix: pitchMixOf(typed) } : null;
}
