import { sumOf } from '../lists';
import type { Header } from '../schemas/feed.schema';
import type { Base, BySide, Genre } from '../vocabulary';
import { RUNS_TO_COME } from './runsToCome';

/** The chance of 0, 1, 2… more runs before the third out. */
export type RunChances = (outs: number, bases: Base[]) => number[];

/** A team's runs in nine innings. MLB's is of 2024 and NPB's of 2023 to 2025; the other two are assumed. */
const RUNS_PER_NINE: Record<Genre, number> = { mlb: 4.4, pro: 3.4, highschool: 4.8, national: 4.8 };
/** The home team scores this share more than the level, and the visitor this share less. */
const HOME_EDGE = 0.04;

/** Moves a row of the table to another scoring level: each further run becomes `tilt` times as likely as it was. */
function tilted(counts: number[], tilt: number): number[] {
    const weights = counts.map((count, runs) => count * tilt ** runs);
    const total = sumOf(weights);
    return weights.map((weight) => weight / total);
}

function runChancesAt(runsPerNine: number): RunChances {
    const wholeInning = RUNS_TO_COME[0]?.[0] ?? [];
    let [low, high] = [0, 2];
    while (high - low > 1e-6) {
        const tilt = (low + high) / 2;
        if (9 * sumOf(tilted(wholeInning, tilt).map((chance, runs) => chance * runs)) < runsPerNine) low = tilt;
        else high = tilt;
    }
    const table = RUNS_TO_COME.map((rows) => rows.map((counts) => tilted(counts, low)));
    return (outs, bases) => table[outs]?.[sumOf(bases.map((base) => 2 ** (base - 1)))] ?? [1];
}

export type Competition = Pick<Header, 'genre' | 'phase'>;

export function runChancesIn({ genre, phase }: Competition): BySide<RunChances> {
    // In a tournament or an all-star game, "home" only says who bats last.
    const isAtHome = (genre === 'pro' || genre === 'mlb') && phase !== 'allstar';
    const edge = isAtHome ? HOME_EDGE : 0;
    return { away: runChancesAt(RUNS_PER_NINE[genre] * (1 - edge)), home: runChancesAt(RUNS_PER_NINE[genre] * (1 + edge)) };
}
