import { BATTING_COUNTS, PITCHING_COUNTS, type Counts, type StatRole } from '@/domain';
import { NO_GAMES, type Contribution, type RunningTotals, type Spell } from '@/domain/history';

// A late-season request adds up some 5,000 lines. Each number is stored as one character, so that the database can join a
// player's rows into one text, which is summed with no parsing.

const ZERO = '0'.charCodeAt(0);
const UNKNOWN = -1;
/** The surrogates begin soon after, and a database would not keep them. No true count comes near it. */
const LARGEST = 55_000;

const asCharacters = (numbers: number[]): string =>
    String.fromCharCode(...numbers.map((number) => ZERO + (number > LARGEST ? UNKNOWN : number)));
const numberAt = (text: string, index: number): number => text.charCodeAt(index) - ZERO;

/** Stored lines rely on the order and the length of these lists. */
const COUNT_NAMES = { batting: BATTING_COUNTS, pitching: PITCHING_COUNTS };
/** Where each part of a line begins. Its counts come last. */
const AT = { sequence: 0, hasPlays: 3, totals: 4, counts: 7 };
/** A sequence takes three characters. */
const RADIX = 2 ** 15;

const widthOf = (role: StatRole): number => AT.counts + COUNT_NAMES[role].length;

export function packLine(played: Contribution, sequence: number, totals: RunningTotals | null): string {
    return asCharacters([
        ...[RADIX ** 2, RADIX, 1].map((unit) => Math.floor(sequence / unit) % RADIX),
        played.gamesWithPlays,
        ...(totals ? [totals.w, totals.l, totals.sv] : [UNKNOWN, UNKNOWN, UNKNOWN]),
        // Decisions that come from running totals depend on other games, so a line that has totals keeps none of its own.
        ...COUNT_NAMES[played.role].map((name) => (totals && name in totals ? UNKNOWN : (played.counts[name] ?? UNKNOWN))),
    ]);
}

const sequenceAt = (lines: string, start: number): number =>
    (numberAt(lines, start + AT.sequence) * RADIX + numberAt(lines, start + AT.sequence + 1)) * RADIX +
    numberAt(lines, start + AT.sequence + 2);

function totalsAt(lines: string, start: number): RunningTotals | null {
    const at = start + AT.totals;
    const [w, l, sv] = [numberAt(lines, at), numberAt(lines, at + 1), numberAt(lines, at + 2)];
    return Math.min(w, l, sv) === UNKNOWN ? null : { w, l, sv };
}

/** The sum of one place over all lines, which is unknown if any line lacks it. */
function sumAt(lines: string, place: number, width: number): number {
    let sum = 0;
    for (let index = place; index < lines.length; index += width) {
        const count = numberAt(lines, index);
        if (count === UNKNOWN) return UNKNOWN;
        sum += count;
    }
    return sum;
}

export function countsOfLines(lines: string, role: StatRole): Counts {
    const names = COUNT_NAMES[role];
    const width = widthOf(role);
    const sums = names.map((_, index) => sumAt(lines, AT.counts + index, width));
    // Copying a whole line is quicker than growing one, and deleting from it would slow every later use.
    const isWhole = !sums.includes(UNKNOWN);
    const counts: Counts = isWhole ? { ...NO_GAMES[role] } : {};
    names.forEach((name, index) => {
        const sum = sums[index] as number;
        if (sum > (isWhole ? 0 : UNKNOWN)) counts[name] = sum;
    });
    return counts;
}

type LineSums = Pick<Spell, 'games' | 'gamesWithPlays' | 'counts' | 'firstSequence' | 'lastSequence' | 'totals'>;

/** Adds up lines that are joined in any order. */
export function sumLines(lines: string, role: StatRole): LineSums {
    const width = widthOf(role);
    let [firstSequence, lastSequence, last] = [Infinity, 0, 0];
    for (let start = 0; start < lines.length; start += width) {
        const sequence = sequenceAt(lines, start);
        firstSequence = Math.min(firstSequence, sequence);
        if (sequence < lastSequence) continue;
        lastSequence = sequence;
        last = start;
    }
    return {
        games: lines.length / width,
        gamesWithPlays: sumAt(lines, AT.hasPlays, width),
        counts: countsOfLines(lines, role),
        firstSequence,
        lastSequence,
        totals: totalsAt(lines, last),
    };
}

/** The latest few of joined lines, each with its place among them. */
export function latestLines(lines: string, role: StatRole, count: number): { index: number; sequence: number; line: string }[] {
    const width = widthOf(role);
    const sequences = new Float64Array(lines.length / width).map((_, index) => sequenceAt(lines, index * width));
    const since = sequences.slice().sort().at(-count) ?? 0;
    const indexes = [...sequences.keys()].filter((index) => (sequences[index] ?? 0) >= since);
    return indexes.map((index) => ({
        index,
        sequence: sequences[index] ?? 0,
        line: lines.slice(index * width, (index + 1) * width),
    }));
}
