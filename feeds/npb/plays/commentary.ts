import { BASES, type Base, type BySide, type EventOf, type Half, type PlayResult, type Position, type Side } from '@/domain';
import { POSITION_BY_LETTER } from '../people';
import { plainText, type PlayRow } from './rows';

/** How a line says that things stand after it. Each part may be left out. */
export interface Told {
    score?: BySide<number>;
    outs?: number;
    bases?: Base[];
}

export type Change =
    | { role: 'pitcher'; name: string }
    | { role: 'pinch_hitter'; name: string; leaving: string }
    | { role: 'pinch_runner'; name: string; leaving: string; base?: Base }
    | { role: 'fielder'; name: string; position: Position; isMove: boolean };

type Said =
    | { kind: 'starters'; names: BySide<string> }
    | { kind: 'lineup'; side: Side; batters: { name: string; position: Position }[] }
    | { kind: 'half'; score?: BySide<number>; slot?: number }
    | { kind: 'batter'; name: string; slot?: number; outs?: number; bases?: Base[] }
    | { kind: 'changes'; changes: Change[] }
    | { kind: 'pitch'; number: number; words: string; count?: { balls: number; strikes: number }; told?: Told }
    | { kind: 'throw'; base: Base }
    | { kind: 'action'; words: string; told?: Told; award?: PlayResult }
    | { kind: 'note'; topic: EventOf<'note'>['topic']; en?: string }
    | { kind: 'status'; status: 'scheduled' | 'live' | 'suspended' | 'final' | 'cancelled' };

/** One row's commentary, understood. `at` is missing before the game. */
export type Line = Said & { row: PlayRow; text: string; at?: { inning: number; half: Half } };
export type LineOf<Kind extends Line['kind']> = Extract<Line, { kind: Kind }>;

export const POSITION_BY_WORD: Record<string, Position> = {
    ピッチャー: 'P',
    キャッチャー: 'C',
    ファースト: '1B',
    セカンド: '2B',
    サード: '3B',
    ショート: 'SS',
    レフト: 'LF',
    センター: 'CF',
    ライト: 'RF',
    DH: 'DH',
    指名打者: 'DH',
};
const POSITION_WORD = Object.keys(POSITION_BY_WORD).join('|');

const LONGEST_LINE = 500;
// The home team's score comes first.
const SCORE = /(?:^| )[^\s\d]{1,3} ?(\d\d?)-(\d\d?) ?[^\s\d]{1,3}/;
const STATE = new RegExp(`(?:${SCORE.source})?(?: ([0-3])アウト)?(?:(?:(?<=アウト) ?| )(満|[123一二三,]{1,5})塁)?$`);

const NOTES: [RegExp, EventOf<'note'>['topic'], string?][] = [
    [/退場/, 'ejection'],
    [/マウンドへ/, 'mound_visit'],
    [/治療|負傷/, 'injury'],
    [/協議/, 'review', 'The umpires confer'],
    [/リクエスト|リプレ[ーイ]|ビデオ判定/, 'review'],
    [/始球式|セレモニー/, 'ceremony'],
    [/達成|通算\d/, 'milestone'],
    [/^-.*-$|タイブレ[ーイ]ク|警告試合|DH解除$/, 'other'],
];
/** A plate appearance can end on a line that is not a pitch. */
const AWARDS: [RegExp, PlayResult][] = [
    [/敬遠|故意四球/, 'intentional_walk'],
    [/打撃妨害/, 'interference'],
];
const START_DELAYED = /開始.{0,6}(遅[れら延]|見合わせ)/;
const STATUSES: [RegExp, LineOf<'status'>['status']][] = [
    [/ノーゲーム|試合中止|中止$/, 'cancelled'],
    [/試合終了|コールド|ゲームセット/, 'final'],
    [START_DELAYED, 'scheduled'],
    [/再開/, 'live'],
    [/中断|サスペンデッド/, 'suspended'],
];

/** The meaning of the first pattern that the words match. */
export const meaningOf = <Meaning>(words: string, patterns: [RegExp, Meaning][]): Meaning | undefined =>
    patterns.find(([pattern]) => pattern.test(words))?.[1];

export function readLine(row: PlayRow): Line {
    const text = plainText(row, 'description_jap').slice(0, LONGEST_LINE).trim();
    const [, inning, half] = /([1-9]\d?)回([表裏])/.exec(plainText(row, 'game_state_name')) ?? [];
    const at = inning ? { inning: Number(inning), half: half === '表' ? ('top' as const) : ('bottom' as const) } : undefined;
    return { ...understand(text, row), row, text, at };
}

function understand(text: string, row: PlayRow): Said {
    return (
        pitchIn(text) ??
        batterIn(text) ??
        halfIn(text) ??
        lineupIn(text) ??
        startersIn(text, row) ??
        changesIn(text) ??
        restIn(text)
    );
}

function pitchIn(text: string): Said | undefined {
    const [, ordinal, all] = /^(\d+)球目:(.*)/.exec(text) ?? [];
    if (all === undefined) return undefined;
    const { words, told } = splitState(all);
    const pitch = { kind: 'pitch', number: Number(ordinal), words, told } as const;
    const [, call, balls, strikes] = /^(.*) ([0-3])-([0-2])$/.exec(words) ?? [];
    if (call === undefined) return pitch;
    return { ...pitch, words: call, count: { balls: Number(balls), strikes: Number(strikes) } };
}

function batterIn(text: string): Said | undefined {
    const [, slot, name, situation = ''] = /^<(?:([1-9])番|[^:]*):(.+)>(.*)/.exec(text) ?? [];
    if (!name) return undefined;
    const [, outs = '', bases] = /^([無一二])死(?:走者なし|(.+)塁)$/.exec(situation) ?? [];
    const told = outs ? { outs: '無一二'.indexOf(outs), bases: basesIn(bases ?? '') } : {};
    return { kind: 'batter', name, slot: slot ? Number(slot) : undefined, ...told };
}

function halfIn(text: string): Said | undefined {
    if (!/^(試合開始|\d+回[表裏] )/.test(text) || START_DELAYED.test(text)) return undefined;
    const [, slot] = /は([1-9])番.+からの攻撃/.exec(text) ?? [];
    return { kind: 'half', score: scoreIn(SCORE.exec(text)), slot: slot ? Number(slot) : undefined };
}

function lineupIn(text: string): Said | undefined {
    if (!/^[先後]攻:/.test(text)) return undefined;
    const batters = [...text.matchAll(/[1-9]番:([^、]+)\((.)\)/g)].map(([, name = '', letter = '']) => ({
        name,
        position: POSITION_BY_LETTER[letter] ?? 'DH',
    }));
    return { kind: 'lineup', side: text.startsWith('先') ? 'away' : 'home', batters };
}

function startersIn(text: string, row: PlayRow): Said | undefined {
    const [, team, first, second] = /^先発ピッチャーは(.+?)が(.+)、.+?が(.+)$/.exec(text) ?? [];
    if (!first || !second) return undefined;
    const isVisitorFirst = team === plainText(row, 'away_team_name');
    return { kind: 'starters', names: isVisitorFirst ? { away: first, home: second } : { home: first, away: second } };
}

function changesIn(text: string): Said | undefined {
    const changes = text.split(' ').flatMap((clause) => changeIn(clause) ?? []);
    return changes.length > 0 ? { kind: 'changes', changes } : undefined;
}

const PITCHING_CHANGE = /^(?:投手交代:|ピッチャー).+(?:→|に代わって)(.+?)(?:がマウンドに.*)?$/;
const PINCH_HITTER = /^(?:代打)?(.+)→(?:代打の)*代打:(.+)/;
const PINCH_RUNNER = /^(?:([123一二三])塁(?:走者)?)?(?:代[打走])?(.+)→(?:代走の)*代走:(.+)/;
const NEW_FIELDER = new RegExp(`^守備交代:(${POSITION_WORD})(.+)`);
// ブライト is a name that ends in a position, so the name must keep at least two letters of katakana.
const MOVING_FIELDER = new RegExp(`^守備変更:(.+?)(?:(?<!:[ァ-ヺ])(?:${POSITION_WORD}))?→(${POSITION_WORD})`);

function changeIn(clause: string): Change | undefined {
    const groups = (pattern: RegExp) => pattern.exec(clause)?.slice(1) ?? [];

    const [pitcher] = groups(PITCHING_CHANGE);
    if (pitcher) return { role: 'pitcher', name: pitcher };
    const [oldBatter, batter] = groups(PINCH_HITTER);
    if (oldBatter && batter) return { role: 'pinch_hitter', name: batter, leaving: oldBatter };
    const [base, oldRunner, runner] = groups(PINCH_RUNNER);
    if (oldRunner && runner) return { role: 'pinch_runner', name: runner, leaving: oldRunner, base: basesIn(base ?? '')[0] };

    const isMove = !NEW_FIELDER.test(clause);
    const [word = '', name] = isMove ? groups(MOVING_FIELDER).reverse() : groups(NEW_FIELDER);
    const position = POSITION_BY_WORD[word];
    return name && position ? { role: 'fielder', name, position, isMove } : undefined;
}

function restIn(text: string): Said {
    const { words, told } = splitState(text);
    const [base] = basesIn(/([123一二三])塁けん制:.*(?:帰塁|スタート)$/.exec(text)?.[1] ?? '');
    if (base) return { kind: 'throw', base };
    const status = meaningOf(text, STATUSES);
    if (status) return { kind: 'status', status };
    const [, topic, en] = NOTES.find(([pattern]) => pattern.test(text)) ?? [];
    if (topic && !told) return { kind: 'note', topic, en };
    return { kind: 'action', words, told, award: meaningOf(words, AWARDS) };
}

function splitState(text: string): { words: string; told?: Told } {
    const state = STATE.exec(text);
    if (!state?.[0]) return { words: text };
    const [, , , outs, bases] = state;
    const told = { score: scoreIn(state), outs: outs ? Number(outs) : undefined, bases: bases ? basesIn(bases) : undefined };
    return { words: text.slice(0, state.index), told };
}

function scoreIn(match: RegExpExecArray | null): BySide<number> | undefined {
    const [, home, away] = match ?? [];
    return home && away ? { home: Number(home), away: Number(away) } : undefined;
}

/** Reads 1,3 and 一三 alike, and 満 as all three. */
export function basesIn(text: string): Base[] {
    return BASES.filter((base) => [`${base}`, '一二三'.charAt(base - 1), '満'].some((sign) => text.includes(sign)));
}
