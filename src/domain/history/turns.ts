import { RUNNER_SITUATIONS, type RunnerSituation } from '../games';
import { battingCountsOf } from '../results';
import { HANDS, PLAY_RESULTS, type CountName, type Counts, type Hand, type PlayResult } from '../vocabulary';

// A late-season game's splits go over some 20,000 turns. So a turn is three ASCII characters, in the database and in every sum.

export const ZONE_CELLS = ['0:0', '0:1', '0:2', '1:0', '1:1', '1:2', '2:0', '2:1', '2:2'] as const;
export const NO_TURNS = battingCountsOf({ result: null, rbi: 0 });
export const NO_GROUP = -1;

/** A finished plate appearance, as one of its two players saw it. */
export interface Turn {
    result: PlayResult;
    rbi: number | null;
    /** The other player's. */
    hand: Hand | null;
    runners: RunnerSituation;
    /** Where the pitch that ended it was. */
    cell: (typeof ZONE_CELLS)[number] | null;
    isPinch: boolean;
}

/** Only `result` can grow without a migration. */
const FIELDS = {
    isPinch: [false, true],
    cell: [null, ...ZONE_CELLS],
    runners: RUNNER_SITUATIONS,
    hand: [null, ...HANDS],
    rbi: [null, 0, 1, 2, 3, 4],
    result: PLAY_RESULTS,
} satisfies { [Field in keyof Turn]: readonly Turn[Field][] };
/** Each character's code has a digit for each of its fields, the lowest first. */
const CHARACTERS: (keyof Turn)[][] = [['result'], ['rbi', 'hand', 'runners'], ['cell', 'isPinch']];
const WIDTH = CHARACTERS.length;
const FIRST_CODE = '0'.charCodeAt(0);

const valuesOf = (field: keyof Turn): readonly unknown[] => FIELDS[field];
const codeCountOf = (fields: (keyof Turn)[]): number => fields.reduce((count, field) => count * valuesOf(field).length, 1);
const codeOf = (turn: Turn, fields: (keyof Turn)[]): number =>
    fields.reduceRight((code, field) => code * valuesOf(field).length + valuesOf(field).indexOf(turn[field]), 0);

export const packTurn = (turn: Turn): string =>
    String.fromCharCode(...CHARACTERS.map((fields) => FIRST_CODE + codeOf(turn, fields)));
export const countTurns = (turns: string): number => turns.length / WIDTH;
export const sliceTurns = (turns: string, start: number, end: number): string => turns.slice(start * WIDTH, end * WIDTH);

/** A number for the turn at an index of packed turns. */
export type TurnReader = (turns: string, index: number) => number;

/** Reads one field, and gives the number that `numberOf` has for its value. */
export function readerOf<Field extends keyof Turn>(
    field: Field,
    numberOf: (value: Turn[Field], digit: number) => number
): TurnReader {
    const place = CHARACTERS.findIndex((fields) => fields.includes(field));
    const fields = CHARACTERS[place] ?? [];
    const unit = codeCountOf(fields.slice(0, fields.indexOf(field)));
    const byDigit = (valuesOf(field) as Turn[Field][]).map(numberOf);
    const byCode = Array.from({ length: codeCountOf(fields) }, (_, code) => byDigit[Math.floor(code / unit) % byDigit.length]);
    return (turns, index) => byCode[turns.charCodeAt(index * WIDTH + place) - FIRST_CODE] as number;
}

const resultAt = readerOf('result', (_, digit) => digit);
// One unknown makes the sum unknown.
const rbiAt = readerOf('rbi', (rbi) => rbi ?? NaN);

interface Tally {
    /** How many of each of `PLAY_RESULTS`. */
    results: number[];
    rbi: number;
}

const NO_RESULTS = PLAY_RESULTS.map(() => 0);
/** Each count that results add to, and the places of those results in `PLAY_RESULTS`. */
const RESULTS_BY_COUNT = (Object.keys(NO_TURNS) as CountName[]).map((name) => ({
    name,
    places: PLAY_RESULTS.flatMap((result, place) => (battingCountsOf({ result, rbi: null })[name] ? place : [])),
}));

function countsOf({ results, rbi }: Tally): Counts {
    const sum = { ...NO_TURNS };
    for (const { name, places } of RESULTS_BY_COUNT) {
        let count = 0;
        for (const place of places) count += results[place] as number;
        if (count > 0) sum[name] = count;
    }
    if (Number.isNaN(rbi)) delete sum.rbi;
    else sum.rbi = rbi | 0;
    return sum;
}

/** The counts of each group that has a turn. `groupAt` gives a turn's place in `groups`, or `NO_GROUP`. */
export function sumTurns(turns: string, groups: readonly string[], groupAt: TurnReader): Map<string, Counts> {
    const tallies: Tally[] = [];
    for (let index = 0, count = countTurns(turns); index < count; index++) {
        const group = groupAt(turns, index);
        if (group === NO_GROUP) continue;
        const tally = (tallies[group] ??= { results: NO_RESULTS.slice(), rbi: 0 });
        const result = resultAt(turns, index);
        tally.results[result] = (tally.results[result] as number) + 1;
        tally.rbi += rbiAt(turns, index);
    }
    const sums = new Map<string, Counts>();
    tallies.forEach((tally, group) => sums.set(groups[group] as string, countsOf(tally)));
    return sums;
}
