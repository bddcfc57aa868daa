import { countsShown, type Figures } from './counts';
import type { StatLine } from './schemas/history.schema';
import type { CountName, Counts } from './vocabulary';

/** Stands for a figure that is unknown, or that has no denominator. */
export const NO_FIGURE = '–';

/** Follows a figure that rests on the engine's own earned runs or RBI. */
export const PROVISIONAL_MARK = '*';

export const OUTS_PER_INNING = 3;
const OUTS_PER_GAME = 27;

/** Rates stay fractions until they are written, since floating point would round a half such as 1.005 down. */
type Fraction = [numerator: number, denominator: number];

const known = (value: number, text: string): string => (Number.isNaN(value) ? NO_FIGURE : text);

/** Rounded half up, in units of the last decimal place; NaN with no denominator. */
function inUnits([numerator, denominator]: Fraction, places: number): number {
    return denominator > 0 ? Math.floor((2 * numerator * 10 ** places + denominator) / (2 * denominator)) : NaN;
}

function decimal(fraction: Fraction, places: number): string {
    const units = inUnits(fraction, places);
    return known(units, (units / 10 ** places).toFixed(places));
}

/** `.300` or `1.000`: batting averages, winning percentages and similar rates. */
export const formatAverage = (part: number, whole: number): string => decimal([part, whole], 3).replace(/^0/, '');

export const formatPercent = (part: number, whole: number): string => decimal([100 * part, whole], 0).replace(/\d$/, '$&%');

/** The mean of whole numbers, as a whole number. */
export const formatMean = (sum: number, count: number): string => decimal([sum, count], 0);

export const splitInnings = (outs: number): { whole: number; thirds: number } => ({
    whole: Math.floor(outs / OUTS_PER_INNING),
    thirds: outs % OUTS_PER_INNING,
});

// An unknown count becomes NaN, which spreads through a sum and is written as a dash.
const onBase = ({ h = NaN, bb = NaN, hbp = NaN, ab = NaN, sf = NaN }: Counts): Fraction => [h + bb + hbp, ab + bb + hbp + sf];
const slugging = ({ h = NaN, doubles = NaN, triples = NaN, hr = NaN, ab = NaN }: Counts): Fraction => [
    h + doubles + 2 * triples + 3 * hr,
    ab,
];

const DERIVED = {
    avg: ({ h = NaN, ab = NaN }) => formatAverage(h, ab),
    obp: (counts) => formatAverage(...onBase(counts)),
    slg: (counts) => formatAverage(...slugging(counts)),
    // The sum of the two rounded figures, as MLB publishes it, so that the three add up on screen.
    ops: (counts) => formatAverage(inUnits(onBase(counts), 3) + inUnits(slugging(counts), 3), 1000),
    stealRate: ({ sb = NaN, cs = NaN }) => formatPercent(sb, sb + cs),
    ip: ({ outs = NaN }) => {
        const { whole, thirds } = splitInnings(outs);
        return known(outs, `${whole}.${thirds}`);
    },
    era: ({ er = NaN, outs = NaN }) => decimal([OUTS_PER_GAME * er, outs], 2),
    whip: ({ bb = NaN, h = NaN, outs = NaN }) => decimal([OUTS_PER_INNING * (bb + h), outs], 2),
    soPer9: ({ so = NaN, outs = NaN }) => decimal([OUTS_PER_GAME * so, outs], 2),
    bbPer9: ({ bb = NaN, outs = NaN }) => decimal([OUTS_PER_GAME * bb, outs], 2),
    strikeRate: ({ strikes = NaN, pitches = NaN }) => formatPercent(strikes, pitches),
    record: ({ w = NaN, l = NaN }) => known(w + l, `${w}–${l}`),
} satisfies Record<string, (counts: Counts) => string>;

export type FigureName = CountName | keyof typeof DERIVED;

const isDerived = (name: FigureName): name is keyof typeof DERIVED => name in DERIVED;

/** Any count or rate of a stat line, as a fan reads it: `figureOf('era', { er: 5, outs: 2 })` is `67.50`. */
export function figureOf(name: FigureName, counts: Counts = {}): string {
    return isDerived(name) ? DERIVED[name](counts) : String(counts[name] ?? NO_FIGURE);
}

const plainFigureIn = (name: FigureName, line: Figures): string =>
    name === 'era' && line.era !== undefined ? line.era.toFixed(2) : figureOf(name, countsShown(line));

export function isProvisional(name: FigureName, line: Figures): boolean {
    if (!line.provisional || (name === 'era' && line.era !== undefined)) return false;
    return figureOf(name, line.values) !== plainFigureIn(name, line);
}

/** The same for a whole line: with the source's own ERA where it gives one, and a provisional figure marked. */
export function figureIn(name: FigureName, line: Figures = { values: {} }): string {
    return plainFigureIn(name, line) + (isProvisional(name, line) ? PROVISIONAL_MARK : '');
}

/** A count or a decimal rate as the number that is written, or null where it is a dash. */
export function valueOf(name: FigureName, line: Figures): number | null {
    const value = Number(plainFigureIn(name, line));
    return Number.isNaN(value) ? null : value;
}

/** Writes what `valueOf` gives. */
export function formatValue(name: FigureName, value: number): string {
    if (!isDerived(name)) return String(value);
    return name === 'era' || name === 'whip' ? value.toFixed(2) : value.toFixed(3).replace(/^0/, '');
}

const FEWEST_AT_BATS = { whole: 3, partial: 10 };

/** Whether a line has at-bats enough to tell a fan anything. A part of a longer record needs more. */
export const isMeaningful = (line: Pick<StatLine, 'values' | 'partial'> | undefined): boolean =>
    (line?.values.ab ?? 0) >= FEWEST_AT_BATS[line?.partial ? 'partial' : 'whole'];
