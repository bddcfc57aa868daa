import type { Hand, Outcome, Pitch, PitchResult, PitchType } from '@/domain';
import type { Palette } from '@/styles';

export type MarkerShape = 'circle' | 'left' | 'right' | 'up' | 'down' | 'square';
export type MarkerTone = keyof Palette['pitch'];

export interface PitchLook {
    shape: MarkerShape;
    tone: MarkerTone;
}

/** A pitch that breaks sideways points by the pitcher's hand. */
const SHAPES: Record<PitchType, Exclude<MarkerShape, 'left' | 'right'> | 'gloveSide' | 'armSide'> = {
    fastball: 'circle',
    slider: 'gloveSide',
    cutter: 'gloveSide',
    sweeper: 'gloveSide',
    vertical_slider: 'gloveSide',
    shuuto: 'armSide',
    sinker: 'armSide',
    two_seam: 'armSide',
    one_seam: 'armSide',
    screwball: 'armSide',
    curve: 'up',
    knuckle_curve: 'up',
    power_curve: 'up',
    slow_curve: 'up',
    slurve: 'up',
    forkball: 'down',
    splitter: 'down',
    changeup: 'down',
    palmball: 'down',
    slow_ball: 'square',
    knuckleball: 'square',
};

const TONES: Record<Exclude<PitchResult, 'in_play'>, MarkerTone> = {
    ball: 'ball',
    called_strike: 'strike',
    swinging_strike: 'strike',
    foul: 'foul',
    hbp: 'reached',
};

/** Seen from the mound, a right-hander's glove side is the left. With his hand unknown, the marker has no direction. */
export function shapeOf(pitchType: PitchType | null, hand: Hand | null): MarkerShape {
    const shape = pitchType ? SHAPES[pitchType] : 'square';
    if (shape !== 'gloveSide' && shape !== 'armSide') return shape;
    if (!hand) return 'square';
    return (shape === 'gloveSide') === (hand === 'R') ? 'left' : 'right';
}

export function toneOf({ result }: Pick<Pitch, 'result'>, outcome: Outcome): MarkerTone {
    if (result !== 'in_play') return TONES[result];
    if (!outcome.result) return 'pending';
    // A batter who is safe only because a runner was put out has still made an out.
    const isAtRunnersCost = outcome.result === 'force_out' || outcome.result === 'double_play';
    return outcome.reached && !isAtRunnersCost ? 'reached' : 'out';
}
