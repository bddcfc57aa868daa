import { sumOf, type Base, type RunnerMove } from '@/domain';

type From = RunnerMove['from'];

/** The commentary says how a play ended, not who went where. */
export interface Puzzle {
    /** Lead runner first; 0 is the batter. */
    starts: From[];
    outs: number;
    runs: number;
    /** Not told after a third out or a winning run. */
    bases?: Base[];
    /** Those said to be out. */
    putOut: From[];
    /** The least that the batter gains if he is safe. */
    batterBases: number;
    /** A grounder can be a force out at any base. */
    batterIs: 'out' | 'safe' | 'either';
}

const AGAINST_WORDS = Infinity;

/** Runners cannot pass each other, so all follows from who is out. Tries each choice and takes the likeliest. */
export function solve(puzzle: Puzzle): RunnerMove[] | undefined {
    const [best] = choices(puzzle.starts, puzzle.outs)
        .map((out) => movesWith(out, puzzle))
        .filter((moves) => moves !== undefined)
        .map((moves) => ({ moves, cost: sumOf(moves.map((move) => costOf(move, puzzle))) }))
        .filter(({ cost }) => cost !== AGAINST_WORDS)
        .sort((a, b) => a.cost - b.cost);
    return best?.moves.filter(({ from, to }) => from !== to);
}

/** Every way to pick so many, those with trailing runners first. */
function choices(starts: From[], size: number): From[][] {
    if (size <= 0) return size === 0 ? [[]] : [];
    return starts
        .flatMap((start, index) => choices(starts.slice(0, index), size - 1).map((rest) => [start, ...rest]))
        .sort((a, b) => sumOf(a) - sumOf(b));
}

function movesWith(out: From[], { starts, runs, bases, batterBases }: Puzzle): RunnerMove[] | undefined {
    const safe = starts.filter((start) => !out.includes(start));
    if (runs < 0 || runs > safe.length) return undefined;
    const left = safe.slice(runs);
    const ends = [...Array<number>(runs).fill(4), ...(bases ? [...bases].reverse() : leastAdvance(left, batterBases))];
    if (ends.length !== safe.length || ends.slice(runs).some((end) => end > 3)) return undefined;
    if (safe.some((start, index) => (ends[index] ?? 0) < (start || batterBases))) return undefined;
    return starts.map((from) => ({ from, to: out.includes(from) ? 'out' : (ends[safe.indexOf(from)] as RunnerMove['to']) }));
}

/** Each runner advances only as far as he has to. */
function leastAdvance(starts: From[], batterBases: number): number[] {
    return starts.reduceRight<number[]>((behind, start) => [Math.max(start || batterBases, (behind[0] ?? 0) + 1), ...behind], []);
}

function costOf({ from, to }: RunnerMove, { starts, bases, putOut, batterIs, batterBases }: Puzzle): number {
    const isOut = to === 'out';
    if (putOut.includes(from)) return isOut ? 0 : AGAINST_WORDS;
    if (from === 0 && batterIs === (isOut ? 'safe' : 'out')) return AGAINST_WORDS;
    const isForced = batterIs !== 'out' && starts.filter((start) => start <= from).length === from + 1;
    if (isOut) return isForced || from === 0 ? 0 : 0.5;
    if (!bases) return 0;
    const usualGain = from === 0 ? batterBases : Number(isForced);
    return (to - from - usualGain) ** 2 * (isForced ? 2 : 1);
}
