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
import { meaningOf, POSITION_BY_WORD, type LineOf } from './commentary';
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

/** The call on a pitch that does not end the plate appearance. Where the words and the code differ, the words are newer and win. */
export function callOf({ words, row }: LineOf<'pitch'>): PitchResult | undefined {
    const said = meaningOf(words, CALLS_BY_WORDS);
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

const PLACES: [RegExp, BattedBall['place']][] = [
    [/左中間/, 'left_center'],
    [/右中間/, 'right_center'],
    [/レフト線|[三3]塁線/, 'left_line'],
    [/ライト線|[一1]塁線/, 'right_line'],
    [/三遊間/, 'third_short'],
    [/二遊間|センター返し/, 'up_the_middle'],
    [/(一二|1,2)塁間を/, 'first_second'],
];
const MANNERS: [RegExp, BattedBall['manner']][] = [
    [/ポテン/, 'bloop'],
    [/ボテボテ/, 'dribbler'],
    [/フェンス直撃/, 'off_wall'],
    [/エンタイトル/, 'ground_rule'],
    [/ランニング(ホームラン|本塁打)/, 'inside_the_park'],
];
const MISPLAYS: [RegExp, BattedBall['misplay']][] = [
    [/(悪送球|送球ミス)により出塁/, 'throw'],
    [/ファンブルにより出塁/, 'fumble'],
    [/落球により出塁/, 'drop'],
    [/(後逸|トンネル)により出塁/, 'through'],
];

/** What the commentary says of a ball beyond its fielder. */
function describedIn(words: string): BattedBall {
    const [relay] = /[1-9](?:-[1-9]){1,8}(?=の(?:ダブル|トリプル)プレー)/.exec(words) ?? [];
    return {
        place: meaningOf(words, PLACES),
        manner: meaningOf(words, MANNERS),
        misplay: meaningOf(words, MISPLAYS),
        fielders: relay?.split('-').flatMap((number) => FIELD_POSITIONS[Number(number) - 1] ?? []),
    };
}

export function battedBallOf({ row, words }: LineOf<'pitch'>, path: BattedBall['path']): BattedBall {
    const code = row.number('bresult') ?? 0;
    const fielder =
        code >= 1 && code <= LAST_HIT_CODE ? ((code - 1) % 9) + 1 : (HOME_RUN_FIELDS[code] ?? row.number('hit_location'));
    const position = FIELD_POSITIONS[(fielder ?? 0) - 1] ?? fielderIn(words);
    const [x, y] = [row.number('hc_x'), row.number('hc_y')];
    const ball = { position, path, ...describedIn(words) };
    if (x === undefined || y === undefined) return ball;

    const [right, up] = [x - HOME_PLATE.x, HOME_PLATE.y - y];
    const angle = Math.round((Math.atan2(right - up, right + up) * 180) / Math.PI);
    return { ...ball, angle: angle || 0, meters: Math.round(metersOf(Math.hypot(right, up))) };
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
