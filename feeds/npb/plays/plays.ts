import { batterOf, offense, RESULT_RULES, type PlayResult, type RunnerMove } from '@/domain';
import { solve, type Puzzle } from './baseRunning';
import { isSameHalf, type Book } from './book';
import { basesIn, type Line, type LineOf, type Told } from './commentary';
import { errorsIn } from './outcomes';
import { occupiedBases } from './repairs';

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
const IS_CAUGHT = /盗塁|スチール|重盗|本盗/;

/** What is said of each runner, by where he starts. His name counts first, since a line may call him by a base he has just reached. */
function mentionsIn(book: Book, words: string): { from: From; said: string }[] {
    const { state, cast } = book;
    const runners = occupiedBases(book).map((base) => ({ from: base as From, id: state.bases[base]?.playerId ?? '' }));
    const everyone = [...runners, { from: 0 as const, id: batterOf(offense(state)) }];
    return [...words.matchAll(RUNNER)].map(([, base = '', said = '']) => {
        const [told = 0] = basesIn(base);
        const [name] = said.split(/[:はがも]|戻りきれず/);
        const namesakes = everyone.filter(({ id }) => cast.shortNameOf(id) === name);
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

/**
 * Ways in which the runners may have moved, the best supported first: by all that is told; then by the outs and bases
 * alone, as when an earlier run went untold; then by the result alone. `isAsTold` marks the first two.
 */
export function* readingsOf(book: Book, play: Play, result?: PlayResult): Generator<{ moves: RunnerMove[]; isAsTold: boolean }> {
    const { state } = book;
    const { line, told, words } = play;
    const before = occupiedBases(book);
    const starts: From[] = [...before].reverse();
    if (result) starts.push(0);
    const mentions = mentionsIn(book, words).filter(({ from }) => starts.includes(from));
    const putOut = [...new Set(mentions.filter(({ said }) => IS_OUT.test(said)).map(({ from }) => from))];
    const batter = result ? batterIn(play, result) : ({ batterIs: 'out', batterBases: 1, outs: 0 } as const);

    const after = situationAfter(book, line);
    const usualOuts = Math.min(
        3 - state.outs,
        Math.max(batter.outs, putOut.length + Number(result !== undefined && batter.batterIs === 'out'))
    );
    const toldOuts = told?.outs ?? after?.outs;
    const addedRuns = (line.kind === 'pitch' && line.row.number('addedRuns')) || 0;
    const toldRuns = told?.score ? told.score[book.batting] - offense(state).runs : told ? 0 : addedRuns;
    const anyRuns = [addedRuns, 0, 1, 2, 3, 4];
    // Bases go untold when they are empty, unchanged or no longer matter.
    const toldBases = told?.bases ? [told.bases] : [...(after?.bases ? [after.bases] : []), [], before, undefined];
    // Outs go untold when there is no new one.
    const likelyOuts = told?.bases ? [0, usualOuts] : [usualOuts, 0];
    const outOptions = toldOuts === undefined ? likelyOuts : [toldOuts - state.outs];

    const tiers = [
        { runs: [toldRuns], outs: outOptions, bases: toldBases, isAsTold: true },
        { runs: anyRuns, outs: outOptions, bases: toldBases.slice(0, 1), isAsTold: true },
        { runs: anyRuns, outs: [usualOuts], bases: [undefined], isAsTold: false },
    ];
    for (const tier of tiers) {
        for (const runs of tier.runs) {
            for (const outs of tier.outs) {
                for (const bases of state.outs + outs === 3 ? [undefined] : tier.bases) {
                    const moves = solve({
                        ...batter,
                        starts,
                        outs,
                        runs,
                        bases,
                        putOut: [...putOut, ...forcedAtHome(play, starts)],
                    });
                    if (moves) yield { moves: moves.map((move) => withSteals(move, mentions, words)), isAsTold: tier.isAsTold };
                }
            }
        }
    }
}

/** A double play such as 3-2-3 goes home first. */
function forcedAtHome({ words }: Play, starts: From[]): From[] {
    return starts.length === 4 && /(?<!-)\d-2-\dの/.test(words) ? [3] : [];
}

function withSteals(move: RunnerMove, mentions: { from: From; said: string }[], words: string): RunnerMove {
    if (move.from === 0) return move;
    const said = mentions.flatMap((mention) => (mention.from === move.from ? mention.said : [])).join();
    if (move.to === 'out') {
        const isCaught =
            IS_CAUGHT.test(said) ||
            (said === '' && /(盗塁|スチール|重盗)[^ ]*(失敗|アウト)/.test(words)) ||
            /^スタートしていた/.test(words);
        return isCaught && !STEALS.test(said)
            ? { ...move, caught: true }
            : { ...move, ...(STEALS.test(said) && { steals: 1, caught: false }) };
    }
    // A double steal may name one runner only.
    const isPartner = said === '' && /^[^ ]*:[^ ]*盗塁成功$|ダブルスチール成功|重盗/.test(words);
    return STEALS.test(said) || isPartner ? { ...move, steals: 1 } : STEALS.test(words) ? { ...move, steals: 0 } : move;
}
