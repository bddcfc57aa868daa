import { HANDS, PLAY_RESULTS } from '@/domain';
import { ZONE_CELLS, type Turn } from '@/domain/history';

// A season's splits read some 20,000 turns, so each is stored as one number, with a digit for each of these fields.
// Stored numbers rely on this order: a new value goes at the end of its list.
const FIELDS = {
    result: PLAY_RESULTS,
    rbi: [null, 0, 1, 2, 3, 4],
    hand: [null, ...HANDS],
    runners: ['none', 'first', 'scoring'],
    cell: [null, ...ZONE_CELLS],
    isPinch: [false, true],
} satisfies { [Field in keyof Omit<Turn, 'batterId'>]: readonly Turn[Field][] };
const RADIX = 32;
const DIGITS = Object.entries(FIELDS) as [keyof typeof FIELDS, readonly unknown[]][];

export const packTurn = (turn: Turn): number =>
    DIGITS.reduceRight((code, [field, values]) => code * RADIX + values.indexOf(turn[field]), 0);

const unpacked = new Map<number, Turn>();

export function unpackTurn(code: number): Turn {
    let turn = unpacked.get(code);
    if (!turn) {
        const fields = DIGITS.map(([field, values], place) => [field, values[Math.floor(code / RADIX ** place) % RADIX]]);
        unpacked.set(code, (turn = Object.fromEntries(fields) as Turn));
    }
    return turn;
}
