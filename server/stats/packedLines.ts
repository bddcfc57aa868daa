import { BATTING_COUNTS, PITCHING_COUNTS, type Counts, type StatRole } from '@/domain';
import { countTurns, NO_GAMES, type Contribution, type RunningTotals, type Spell } from '@/domain/history';

// A late-season request adds up some 5,000 lines. Each number is stored as one character, so that the database can join a
// player's rows into one text, which is summed with no parsing. Most stay within ASCII, which is read far more quickly.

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
const AT = { sequence: 0, hasPlays: 8, turns: 9, totals: 10, counts: 13 };
/** A sequence is written in digits of this base, which keeps it within ASCII. */
const RADIX = 64;
const SEQUENCE_UNITS = Array.from({ length: AT.hasPlays }, (_, digit) => RADIX ** digit).reverse();

const widthOf = (role: StatRole): number => AT.counts + COUNT_NAMES[role].length;

export function packLine(played: Contribution, sequence: number, totals: RunningTotals | null): string {
    return asCharacters([
        ...SEQUENCE_UNITS.map((unit) => Math.floor(sequence / unit) % RADIX),
        played.gamesWithPlays,
        countTurns(played.turns),
        ...(totals ? [totals.w, totals.l, totals.sv] : [UNKNOWN, UNKNOWN, UNKNOWN]),
        // Decisions that come from running totals depend on other games, so a line that has totals keeps none of its own.
        ...COUNT_NAMES[played.role].map((name) => (totals && name in totals ? UNKNOWN : (played.counts[name] ?? UNKNOWN))),
    ]);
}

function sequenceAt(lines: string, start: number): number {
    let sequence = 0;
    for (let place = AT.sequence; place < AT.hasPlays; place++) sequence = sequence * RADIX + numberAt(lines, start + place);
    return sequence;
}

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
    // Only a pitcher's running totals need to know which line came when.
    for (let start = 0; role === 'pitching' && start < lines.length; start += width) {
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

export const sliceLines = (lines: string, role: StatRole, start: number, end: number): string =>
    lines.slice(start * widthOf(role), end * widthOf(role));

/** Neighbours among joined lines: their places, and those of their turns among the joined turns. */
type Stretch = Record<'games' | 'turns', [start: number, end: number]>;

/** The lines that come before a sequence. Copying them in stretches is far quicker than one by one. */
export function stretchesBefore(lines: string, role: StatRole, sequence: number): Stretch[] {
    const width = widthOf(role);
    const stretches: Stretch[] = [];
    let open: Stretch | null = null;
    for (let game = 0, turn = 0; game * width < lines.length; game++) {
        const turnCount = numberAt(lines, game * width + AT.turns);
        if (sequenceAt(lines, game * width) < sequence) {
            if (!open) stretches.push((open = { games: [game, game], turns: [turn, turn] }));
            open.games[1] += 1;
            open.turns[1] += turnCount;
        } else open = null;
        turn += turnCount;
    }
    return stretches;
}

/** The latest few of joined lines, each with its place among them. */
export function latestLines(lines: string, role: StatRole, count: number): { index: number; sequence: number; line: string }[] {
    const width = widthOf(role);
    const sequences: number[] = [];
    for (let start = 0; start < lines.length; start += width) sequences.push(sequenceAt(lines, start));
    const since = new Float64Array(sequences).sort().at(-count) ?? 0;
    const latest: ReturnType<typeof latestLines> = [];
    sequences.forEach((sequence, index) => {
        if (sequence >= since) latest.push({ index, sequence, line: sliceLines(lines, role, index, index + 1) });
    });
    return latest;
}
