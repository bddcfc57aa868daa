import { batterOf, offense, RESULT_RULES, type PlayResult, type RunnerMove } from '@/domain';
import { isSameHalf, type Book } from './book';
import { basesIn, type Line, type LineOf, type Told } from './commentary';
import { errorsIn } from './outcomes';
import { occupiedBases } from './repairs';
import { solve, type Puzzle } from './runnerPuzzle';

type From = RunnerMove['from'];

/** A pitch or an action, with the lines that finish its story. */
export interface Play {
    line: LineOf<'pitch' | 'action'>;
    words: string;
    told?: Told;
}

/** Reads on to the line that says how things stand. Notes on the way, such as a review, are returned to be written afterwards. */
export function readPlay(book: Book, line: LineOf<'pitch' | 'action'>): { play: Play; notes: LineOf<'note'>[] } {
    const play: Play = { line, words: line.words, told: line.told };
    const notes: LineOf<'note'>[] = [];
    for (let next = book.peek(); !play.told && next && isSameHalf(next.at, line.at); next = book.peek()) {
        if (next.kind === 'note') notes.push(next);
        else if (next.kind === 'action' && !next.award)
            Object.assign(play, { words: `${play.words} ${next.words}`, told: next.told });
        else break;
        book.next();
    }
    return { play, notes };
}

const RUNNER = /(?:([123一二三])塁(?:走者|ランナー|けん制:ランナー)|打者(?:走者)?)((?:(?![123一二三]塁(?:走者|ランナー))[^ 。])*)/g;
const IS_OUT = /アウト(?!にならず)|走塁死|盗塁死|失敗|ダブルプレー|トリプルプレー|憤死|刺され/;
const STEALS = /(盗塁|スチール|重盗|本盗).*(成功|決め)/;
const TRIES_TO_STEAL = /盗塁|スチール|重盗|本盗/;
const IS_PLAIN_STEAL = /^[^ ]*:[^ ]*盗塁成功$|ダブルスチール|重盗/;

interface Mention {
    from: From;
    said: string;
}

/** What is said of each runner, by where he starts. His name counts first, since a line may call him by a base he has just reached. */
function mentionsIn(book: Book, words: string): Mention[] {
    const { state, roster } = book;
    const runners = occupiedBases(book).map((base) => ({ from: base as From, id: state.bases[base]?.playerId ?? '' }));
    const everyone = [...runners, { from: 0 as const, id: batterOf(offense(state)) }];
    return [...words.matchAll(RUNNER)].map(([, base = '', said = '']) => {
        const [told = 0] = basesIn(base);
        const [name] = said.split(/[:はがも]|戻りきれず/);
        const namesakes = everyone.filter(({ id }) => roster.shortNameOf(id) === name);
        return { from: namesakes.length === 1 ? (namesakes[0]?.from ?? told) : told, said };
    });
}

const GROUNDERS: PlayResult[] = ['ground_out', 'double_play', 'triple_play', 'sacrifice_bunt', 'fielders_choice'];
const USUAL_OUTS: Partial<Record<PlayResult, number>> = { double_play: 2, triple_play: 3 };

function batterIn({ words }: Play, result: PlayResult): Pick<Puzzle, 'batterIs' | 'batterBases'> & { outs: number } {
    const { batterTo } = RESULT_RULES[result];
    if (batterTo !== 'out') return { batterIs: 'safe', batterBases: batterTo, outs: 0 };
    const mayReach = /振り逃げ|失策|野選|フィルダース/.test(words) || errorsIn(words).length > 0;
    return { batterIs: mayReach || GROUNDERS.includes(result) ? 'either' : 'out', batterBases: 1, outs: USUAL_OUTS[result] ?? 1 };
}

/** The next batter's line, if nothing happens before it. */
function situationAfter(book: Book, line: Line): Told | undefined {
    const next = book.ahead.find(({ kind }) => ['batter', 'pitch', 'action'].includes(kind));
    return next?.kind === 'batter' && isSameHalf(next.at, line.at) ? next : undefined;
}

interface Guess extends Pick<Puzzle, 'runs' | 'outs' | 'bases'> {
    isAsTold: boolean;
}

const guesses = (runs: number[], outs: number[], bases: Puzzle['bases'][], isAsTold: boolean): Guess[] =>
    runs.flatMap((run) => outs.flatMap((out) => bases.map((held) => ({ runs: run, outs: out, bases: held, isAsTold }))));

/** Possible ends of a play, best first: matching all that the line says, then only its outs and bases, then neither. */
function guessesAt(book: Book, { line, told }: Play, usualOuts: number): Guess[] {
    const after = situationAfter(book, line);
    const toldOuts = told?.outs ?? after?.outs;
    // The commentary leaves out the outs when they have not changed.
    const likelyOuts = told?.bases ? [0, usualOuts] : [usualOuts, 0];
    const outs = toldOuts === undefined ? likelyOuts : [toldOuts - book.state.outs];

    const addedRuns = (line.kind === 'pitch' && line.row.number('addedRuns')) || 0;
    const untoldRuns = told ? 0 : addedRuns;
    const runs = told?.score ? told.score[book.batting] - offense(book.state).runs : untoldRuns;
    const anyRuns = [addedRuns, 0, 1, 2, 3, 4];

    // It leaves out the bases when they are empty, unchanged or no longer matter.
    const bases = told?.bases ? [told.bases] : [after?.bases ?? [], runs === 0 ? occupiedBases(book) : [], undefined];
    return [
        ...guesses([runs], outs, bases, true),
        ...guesses(anyRuns, outs, bases.slice(0, 1), true),
        ...guesses(anyRuns, [usualOuts], [undefined], false),
    ];
}

/** Ways in which the runners may have moved, the best supported first. With no result, the batter stays at bat. */
export function* readingsOf(book: Book, play: Play, result?: PlayResult): Generator<{ moves: RunnerMove[]; isAsTold: boolean }> {
    const starts: From[] = [...occupiedBases(book).reverse(), ...(result ? [0 as const] : [])];
    const mentions = mentionsIn(book, play.words).filter(({ from }) => starts.includes(from));
    const saidOut = mentions.filter(({ said }) => IS_OUT.test(said)).map(({ from }) => from);
    const putOut = [...new Set([...saidOut, ...forcedAtHome(play, starts)])];
    const batter = result ? batterIn(play, result) : ({ batterIs: 'out', batterBases: 1, outs: 0 } as const);

    const outsLeft = 3 - book.state.outs;
    const knownOuts = batter.batterIs === 'out' ? batter.outs + putOut.length : Math.max(batter.outs, putOut.length);
    for (const { runs, outs, bases, isAsTold } of guessesAt(book, play, Math.min(knownOuts, outsLeft))) {
        const moves = solve({ ...batter, starts, putOut, runs, outs, bases: outs === outsLeft ? undefined : bases });
        if (moves) yield { moves: moves.map((move) => withSteals(move, mentions, play.words)), isAsTold };
    }
}

/** A double play such as 3-2-3 goes home first. */
function forcedAtHome({ words }: Play, starts: From[]): From[] {
    return starts.length === 4 && /(?<!-)\d-2-\dの/.test(words) ? [3] : [];
}

function withSteals(move: RunnerMove, mentions: Mention[], words: string): RunnerMove {
    if (move.from === 0) return move;
    const said = mentions.flatMap((mention) => (mention.from === move.from ? mention.said : [])).join();
    if (STEALS.test(said)) return { ...move, steals: 1, caught: false };
    if (move.to === 'out') return TRIES_TO_STEAL.test(said || words) ? { ...move, caught: true } : move;
    // A double steal may name one runner only.
    return STEALS.test(words) ? { ...move, steals: Number(!said && IS_PLAIN_STEAL.test(words)) } : move;
}
