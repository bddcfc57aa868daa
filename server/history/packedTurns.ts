import { HANDS, PLAY_RESULTS } from '@/domain';
import { ZONE_CELLS, type Turn } from '@/domain/history';

// A turn is stored as one character, whose code has a digit for each of these fields.
// Only the last list can grow without a migration.
const FIELDS = {
    isPinch: [false, true],
    cell: [null, ...ZONE_CELLS],
    runners: ['none', 'first', 'scoring'],
    hand: [null, ...HANDS],
    rbi: [null, 0, 1, 2, 3, 4],
    result: PLAY_RESULTS,
} satisfies { [Field in keyof Omit<Turn, 'batterId'>]: readonly Turn[Field][] };
const DIGITS = Object.entries(FIELDS) as [keyof typeof FIELDS, readonly unknown[]][];
const FIRST_CODE = '0'.charCodeAt(0);

const codeOf = (turn: Turn): number =>
    DIGITS.reduceRight((code, [field, values]) => code * values.length + values.indexOf(turn[field]), 0);

function turnOf(code: number): Turn {
    let rest = code;
    const fields = DIGITS.map(([field, values]) => {
        const value = values[rest % values.length];
        rest = Math.floor(rest / values.length);
        return [field, value];
    });
    return Object.fromEntries(fields) as Turn;
}

export const packTurns = (turns: Turn[]): string => turns.map((turn) => String.fromCharCode(FIRST_CODE + codeOf(turn))).join('');

const turnsByCode = new Array<Turn | undefined>(DIGITS.reduce((codes, [, values]) => codes * values.length, 1));

export function unpackTurns(packed: string): Turn[] {
    const turns = new Array<Turn>(packed.length);
    for (let index = 0; index < packed.length; index++) {
        const code = packed.charCodeAt(index) - FIRST_CODE;
        turns[index] = turnsByCode[code] ??= turnOf(code);
    }
    return turns;
}
