import {
    FIELD_POSITIONS,
    type BattedBall,
    type EventBody,
    type EventOf,
    type Hand,
    type PitchResult,
    type PitchType,
} from '@/domain';
import { onChart } from '../../chart';
import { POSITION_BY_WORD, type LineOf } from './commentary';
import type { PlayRow } from './rows';

// prettier-ignore
const PITCH_TYPES_BY_ID: Record<number, PitchType | undefined> = {
    31: 'fastball', 32: 'slider', 33: 'vertical_slider', 34: 'slurve', 35: 'curve', 36: 'slow_curve', 37: 'power_curve',
    38: 'knuckle_curve', 39: 'forkball', 40: 'splitter', 41: 'changeup', 42: 'sinker', 43: 'screwball', 44: 'palmball',
    45: 'knuckleball', 46: 'shuuto', 47: 'two_seam', 48: 'one_seam', 49: 'cutter', 50: 'slow_ball', 52: 'slider', 53: 'sweeper',
};
const HANDS_BY_WORD = new Map<string, Hand>([
    ['right', 'R'],
    ['left', 'L'],
]);

const CALLS_BY_WORDS: [RegExp, PitchResult][] = [
    [/ファウルチップ/, 'swinging_strike'],
    [/ファウル/, 'foul'],
    [/見[逃送].*ストライク|引いてストライク/, 'called_strike'],
    [/空振|(スイング|止まらず|回り|手を出し).*ストライク/, 'swinging_strike'],
    [/(?<!カット|スロー)ボール$|止める$|ピッチアウト/, 'ball'],
];
const CALLS_BY_CODE: Record<number, PitchResult | undefined> = {
    101: 'foul',
    116: 'swinging_strike',
    117: 'called_strike',
    118: 'ball',
};

/** The call on a pitch that does not end the plate appearance. Where the words and the code differ, the words are the later. */
export function callOf({ words, row }: LineOf<'pitch'>): PitchResult | undefined {
    const said = CALLS_BY_WORDS.find(([pattern]) => pattern.test(words))?.[1];
    return said ?? CALLS_BY_CODE[row.number('presult') ?? 0] ?? (words.endsWith('ストライク') ? 'called_strike' : undefined);
}

export const handIn = (row: PlayRow, column: 'pitcher_hand' | 'batter_hand'): Hand | undefined =>
    HANDS_BY_WORD.get(row.text(column).toLowerCase());

export function pitchOf(row: PlayRow, result: PitchResult): EventBody<EventOf<'pitch'>> {
    const speed = row.number('release_speed_kmh') ?? 0;
    const [x, y] = [row.number('plate_x'), row.number('plate_y')];
    const isPlaced = x !== undefined && y !== undefined;
    return {
        kind: 'pitch',
        result,
        pitchType: PITCH_TYPES_BY_ID[row.number('pitch_id') ?? 0],
        speedKmh: speed >= 10 && speed <= 200 ? speed : undefined,
        // The file looks from the catcher, and its zone spans 40 to 160 across and 50 to 200 down.
        ...(isPlaced && onChart((160 - x) / 120, (y - 50) / 150)),
        batSide: handIn(row, 'batter_hand'),
        pitchHand: handIn(row, 'pitcher_hand'),
    };
}

// The file's field has home plate at the bottom left and the foul lines along the axes.
const HOME_PLATE = { x: 45, y: 236 };
// Its infield is drawn large. Distances there and in metres: the mound, a shortstop, a centre fielder, the fence.
const DISTANCES = [
    [40, 18],
    [110, 42],
    [187, 92],
    [235, 122],
    [400, 200],
] as const;
// `bresult` counts singles, doubles and triples by fielder, nine of each.
const LAST_HIT_CODE = 27;
const HOME_RUN_FIELDS: Record<number, number | undefined> = { 208: 7, 209: 7, 210: 8, 211: 9, 212: 9 };

export function battedBallOf({ row, words }: LineOf<'pitch'>, path: BattedBall['path']): BattedBall {
    const code = row.number('bresult') ?? 0;
    const fielder =
        code >= 1 && code <= LAST_HIT_CODE ? ((code - 1) % 9) + 1 : (HOME_RUN_FIELDS[code] ?? row.number('hit_location'));
    const position = FIELD_POSITIONS[(fielder ?? 0) - 1] ?? fielderIn(words);
    const [x, y] = [row.number('hc_x'), row.number('hc_y')];
    if (x === undefined || y === undefined) return { position, path };

    const [right, up] = [x - HOME_PLATE.x, HOME_PLATE.y - y];
    const angle = Math.round((Math.atan2(right - up, right + up) * 180) / Math.PI);
    return { position, path, angle: angle || 0, meters: Math.round(metersOf(Math.hypot(right, up))) };
}

function fielderIn(words: string): BattedBall['position'] {
    const [, word = ''] =
        /(ピッチャー|キャッチャー|ファースト|セカンド|サード|ショート|レフト|センター|ライト)(?:へ|ゴロ|フライ|ライナー|スタンド)/.exec(
            words
        ) ?? [];
    return FIELD_POSITIONS.find((position) => position === POSITION_BY_WORD[word]);
}

function metersOf(distance: number): number {
    let [nearDistance, nearMeters] = [0, 0];
    for (const [farDistance, farMeters] of DISTANCES) {
        if (distance <= farDistance)
            return nearMeters + ((distance - nearDistance) / (farDistance - nearDistance)) * (farMeters - nearMeters);
        [nearDistance, nearMeters] = [farDistance, farMeters];
    }
    return nearMeters;
}
