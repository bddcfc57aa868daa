import {
    FIELD_POSITIONS,
    RESULT_RULES,
    runsIn,
    type RunnerMove,
    type BattedBall,
    type FieldPosition,
    type PlayResult,
    type RunningPlay,
} from '@/domain';
import { POSITION_BY_LETTER } from '../people';
import { meaningOf, type LineOf } from './commentary';

/** The first that matches counts. A hit is not a ヒットエンドラン, and a ball that was nearly one (ヒット性) is not one. */
const RESULTS_BY_WORDS: [RegExp, PlayResult][] = [
    [/打撃妨害|走塁妨害/, 'interference'],
    [/三振|振り逃げ|スリーバント.*(失敗|ファウル)/, 'strikeout'],
    [/死球|デッドボール/, 'hit_by_pitch'],
    [/敬遠(?!ぎみ|気味)|故意四球/, 'intentional_walk'],
    [/四球|フォアボール/, 'walk'],
    [/(?<!あわや)(ホームラン|本塁打)(?!性|かと)/, 'home_run'],
    [/スリーベース|三塁打(?!性)/, 'triple'],
    [/ツーベース|二塁打(?!性)/, 'double'],
    [/(ヒット|安打)(?!性|エンドラン|かと)/, 'single'],
    [/トリプルプレー|三重殺/, 'triple_play'],
    [/犠牲フライ|犠飛/, 'sacrifice_fly'],
    [
        /犠打|犠牲バント|(送りバント|スクイズ|スリーバント)を?(決め|成功)|(?<!セーフティー?)バント.*により出塁|バント.*(フィルダースチョイス|野選)/,
        'sacrifice_bunt',
    ],
    [/フィルダースチョイス|野選/, 'fielders_choice'],
    [/により出塁|エラー|失策/, 'error'],
    [/ファウルフライ(?!.*落球)|邪飛/, 'foul_out'],
    [/ライナー/, 'line_out'],
    [/フライ(?!.*落球)/, 'fly_out'],
    [/ダブルプレー|併殺|ゲッツー/, 'double_play'],
    [/守備妨害|反則/, 'other_out'],
    [/ゴロ|(バント|スクイズ)失敗/, 'ground_out'],
    [/タイムリー|バント.*(決め|成功)/, 'single'],
];

// prettier-ignore
const RESULTS_BY_CODE: Record<number, PlayResult | undefined> = {
    102: 'single', 103: 'hit_by_pitch', 104: 'double', 105: 'triple', 106: 'home_run', 107: 'error', 108: 'ground_out',
    109: 'fly_out', 110: 'line_out', 111: 'double_play', 112: 'foul_out', 114: 'sacrifice_bunt', 115: 'sacrifice_fly',
    119: 'walk', 123: 'strikeout', 124: 'sacrifice_bunt', 126: 'fielders_choice', 129: 'strikeout', 130: 'strikeout',
    131: 'strikeout', 133: 'home_run',
};
const CALLED_THIRD_STRIKE = 131;

/** What a pitch may have ended in, likeliest first: the words follow the scorer's later changes, and the code does not. */
export function resultsOf({ words, row, count }: LineOf<'pitch'>): PlayResult[] {
    if (count) return [];
    const said = meaningOf(words, RESULTS_BY_WORDS);
    return [...new Set([said, RESULTS_BY_CODE[row.number('presult') ?? 0]])].filter((result) => result !== undefined);
}

export function thirdStrikeOf({ words, row }: LineOf<'pitch'>): 'called_strike' | 'swinging_strike' | 'foul' {
    if (/空振|スイング|チップ/.test(words)) return 'swinging_strike';
    if (/見逃|反応できず|手が出ず|振ることなく/.test(words)) return 'called_strike';
    if (/バント/.test(words)) return 'foul';
    return row.number('presult') === CALLED_THIRD_STRIKE ? 'called_strike' : 'swinging_strike';
}

export function pathOf(result: PlayResult, words: string): BattedBall['path'] {
    if (result === 'sacrifice_bunt' || /バント|スクイズ/.test(words)) return 'bunt';
    if (result === 'ground_out' || result === 'double_play' || /ゴロ|ボテボテ|転が|叩きつけ/.test(words)) return 'ground';
    if (result === 'line_out' || /ライナー/.test(words)) return 'line';
    return ['fly_out', 'foul_out', 'sacrifice_fly'].includes(result) || /ポテン|フライ/.test(words) ? 'fly' : undefined;
}

const ERROR = /\((.)\)[:の][^ ()]*?(?:悪送球|送球ミス|捕球ミス|ファンブル|後逸|落球|エラー|失策|トンネル|ベースカバー)/g;

/** The positions charged with an error. A wild pitch and a passed ball are not errors. */
export function errorsIn(words: string): (FieldPosition | null)[] {
    return [...words.matchAll(ERROR)].map(
        ([, letter = '']) => FIELD_POSITIONS.find((one) => one === POSITION_BY_LETTER[letter]) ?? null
    );
}

const RUNNING_PLAYS_BY_WORDS: [RegExp, RunningPlay][] = [
    [/ボーク/, 'balk'],
    [/無関心|盗塁は記録され/, 'indifference'],
    [/(盗塁|スチール|重盗|本盗)[^ ]*(アウト|失敗|死)|スタートしていた[^ ]*アウト/, 'caught_stealing'],
    [/(盗塁|スチール|重盗|本盗)[^ ]*(成功|決め)/, 'steal'],
    [/暴投|ワイルドピッチ/, 'wild_pitch'],
    [/パスボール|捕逸/, 'passed_ball'],
    [/(けん制|牽制)[^ ]*(アウト|死)/, 'pickoff'],
];

export function runningPlayIn(words: string): RunningPlay | undefined {
    const said = meaningOf(words, RUNNING_PLAYS_BY_WORDS);
    return said ?? (errorsIn(words).length > 0 ? 'error' : undefined);
}

/** The files give no runs batted in, so a play has them only where its words leave no doubt. */
export function rbiOf(result: PlayResult, moves: RunnerMove[], words: string): number | undefined {
    const runs = runsIn(moves);
    if (result === 'home_run') return runs;
    if (runs === 0 || ['strikeout', 'double_play', 'triple_play'].includes(result)) return 0;
    if (RESULT_RULES[result].isAward) return Number(moves.length === 4);
    if (result !== 'error' && !runningPlayIn(words)) return runs;
    return runs === 1 && /タイムリー|犠牲フライ|犠飛/.test(words) ? 1 : undefined;
}
