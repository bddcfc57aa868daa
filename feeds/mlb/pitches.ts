import { FIELD_POSITIONS } from '@/domain';
import type { BattedBall, EventBody, EventOf, PitchResult, PitchTracking, PitchType } from '@/domain';
import { onChart } from '../chart';
import type { PlayEvent } from './liveFeed';
import { codeTable, inRange } from './values';

export type Delivery = EventBody<EventOf<'pitch' | 'call'>>;

const KMH_PER_MPH = 1.609344;
const METERS_PER_FOOT = 0.3048;
const CM_PER_INCH = 2.54;
const ZONE_WIDTH_FEET = 1.66;
/** Hit coordinates are points on a drawing of the park, with y growing toward the plate. */
const SPRAY_CHART = { plateX: 125.42, plateY: 198.27, feetPerPoint: 2.5 };

const pitch = (result: PitchResult, bunt?: true): Delivery => ({ kind: 'pitch', result, bunt });

const deliveryOfCode = codeTable<Delivery>({
    B: pitch('ball'),
    '*B': pitch('ball'), // In the dirt
    I: pitch('ball'), // Intentional, and thrown
    P: pitch('ball'), // Pitchout
    C: pitch('called_strike'),
    K: pitch('called_strike'), // Of unknown kind
    S: pitch('swinging_strike'),
    W: pitch('swinging_strike'), // Blocked
    T: pitch('swinging_strike'), // Foul tip
    Q: pitch('swinging_strike'), // At a pitchout
    M: pitch('swinging_strike', true),
    O: pitch('swinging_strike', true), // Foul tip
    F: pitch('foul'),
    R: pitch('foul'), // At a pitchout
    L: pitch('foul', true),
    X: pitch('in_play'),
    D: pitch('in_play'),
    E: pitch('in_play'),
    Y: pitch('in_play'), // The same three, at a pitchout
    J: pitch('in_play'),
    Z: pitch('in_play'),
    H: pitch('hbp'),
    V: { kind: 'call', call: 'ball', reason: 'other' },
    VB: { kind: 'call', call: 'ball', reason: 'intentional' },
    VP: { kind: 'call', call: 'ball', reason: 'clock' },
    VC: { kind: 'call', call: 'ball', reason: 'clock' },
    VS: { kind: 'call', call: 'ball', reason: 'other' }, // Illegal shift
    A: { kind: 'call', call: 'strike', reason: 'other' },
    AC: { kind: 'call', call: 'strike', reason: 'clock' },
    AB: { kind: 'call', call: 'strike', reason: 'clock' },
});

const pitchTypeOf = codeTable<PitchType | null>({
    FF: 'fastball',
    FA: 'fastball',
    SL: 'slider',
    FC: 'cutter',
    FO: 'forkball',
    CH: 'changeup',
    FT: 'two_seam',
    CU: 'curve',
    FS: 'splitter',
    SI: 'sinker',
    ST: 'sweeper',
    KC: 'knuckle_curve',
    SV: 'slurve',
    CS: 'slow_curve',
    SC: 'screwball',
    EP: 'slow_ball',
    KN: 'knuckleball',
    // Known, but not a kind of pitch that we name: gyroball, pitchout, intentional, automatic, none and unknown.
    ...Object.fromEntries(['GY', 'PO', 'IN', 'AB', 'AS', 'NP', 'UN'].map((code) => [code, null])),
});

const pathOf = codeTable<BattedBall['path']>({
    ground_ball: 'ground',
    line_drive: 'line',
    fly_ball: 'fly',
    popup: 'fly',
    bunt_grounder: 'bunt',
    bunt_line_drive: 'bunt',
    bunt_popup: 'bunt',
});

const gapOf = codeTable<BattedBall['place']>({ 78: 'left_center', 89: 'right_center' });

export const callCodeOf = ({ details }: PlayEvent): string | undefined => details.call?.code ?? details.code ?? undefined;

/** An unknown call still says, in its flags and its words, which way it moved the count. */
function deliveryOfFlags({ details, isPitch }: PlayEvent): Delivery | undefined {
    const { isInPlay, isBall, isStrike } = details;
    const words = details.description ?? '';
    if (!isPitch) return isBall || isStrike ? { kind: 'call', call: isBall ? 'ball' : 'strike', reason: 'other' } : undefined;
    if (isInPlay) return pitch('in_play');
    if (isBall) return pitch(/hit by/i.test(words) ? 'hbp' : 'ball');
    if (/swing|tip|miss/i.test(words)) return pitch('swinging_strike');
    if (/foul/i.test(words)) return pitch('foul');
    return isStrike ? pitch('called_strike') : undefined;
}

/** The file looks from behind the plate, in feet, with height growing upward. Our chart looks from the mound. */
function locationOf({ pitchData }: PlayEvent): { zoneX: number; zoneY: number } | undefined {
    const { pX, pZ } = pitchData?.coordinates ?? {};
    const { strikeZoneTop: top, strikeZoneBottom: bottom } = pitchData ?? {};
    if (pX == null || pZ == null || top == null || bottom == null || top <= bottom) return undefined;
    return onChart(0.5 - pX / ZONE_WIDTH_FEET, (top - pZ) / (top - bottom));
}

/** In our unit, as a whole number. Undefined where the file has no figure, or an impossible one. */
function measured(value: number | null | undefined, perUnit: number, least: number, most: number): number | undefined {
    // Adding 0 turns -0 into 0.
    return value == null ? undefined : inRange(Math.round(value * perUnit) + 0, least, most);
}

/** Unlike its locations, the file's sideways break is as the pitcher sees it. */
function trackingOf({ pitchData }: PlayEvent): PitchTracking | undefined {
    const { spinRate, breakHorizontal, breakVerticalInduced } = pitchData?.breaks ?? {};
    const tracking = {
        spinRpm: measured(spinRate, 1, 1, 5000),
        breakRightCm: measured(breakHorizontal, CM_PER_INCH, -200, 200),
        breakUpCm: measured(breakVerticalInduced, CM_PER_INCH, -200, 200),
    };
    return Object.values(tracking).some((value) => value !== undefined) ? tracking : undefined;
}

/** The pitch, or the call with no pitch, that an event is. */
export function deliveryOf(event: PlayEvent, reportUnknown: (what: string) => void): Delivery | undefined {
    if (!event.isPitch && event.type !== 'no_pitch') return undefined;
    const code = callCodeOf(event);
    const known = deliveryOfCode(code);
    if (!known && code !== 'N') reportUnknown(`call "${code}"`);
    const delivery = known ?? deliveryOfFlags(event);
    if (delivery?.kind !== 'pitch') return delivery;

    const typeCode = event.details.type?.code;
    const pitchType = pitchTypeOf(typeCode);
    if (typeCode && pitchType === undefined) reportUnknown(`pitch type "${typeCode}"`);
    const speedKmh = measured(event.pitchData?.startSpeed, KMH_PER_MPH, 10, 200);
    return { ...delivery, pitchType: pitchType ?? undefined, speedKmh, ...locationOf(event), tracking: trackingOf(event) };
}

export function battedBallOf({ hitData }: PlayEvent, isHomeRun: boolean): BattedBall | undefined {
    if (!hitData) return undefined;
    // "78" and "89" are the gaps, which go to the corner's side.
    const fielder = Number(hitData.location?.replace('78', '7').replace('89', '9'));
    const ball = {
        position: FIELD_POSITIONS[fielder - 1],
        path: pathOf(hitData.trajectory),
        place: gapOf(hitData.location),
        speedKmh: measured(hitData.launchSpeed, KMH_PER_MPH, 1, 250),
        launchDegrees: measured(hitData.launchAngle, 1, -90, 90),
        carryMeters: measured(hitData.totalDistance || undefined, METERS_PER_FOOT, 0, 200),
    };
    const { coordX, coordY } = hitData.coordinates ?? {};
    if (!coordX || !coordY) return ball;
    const across = coordX - SPRAY_CHART.plateX;
    const out = SPRAY_CHART.plateY - coordY;
    // The tracked distance is to the first bounce, so only a home run's tells where the ball went.
    const feet = (isHomeRun && hitData.totalDistance) || Math.hypot(across, out) * SPRAY_CHART.feetPerPoint;
    return {
        ...ball,
        angle: Math.round((Math.atan2(across, out) * 180) / Math.PI),
        meters: measured(feet, METERS_PER_FOOT, 0, 200),
    };
}
