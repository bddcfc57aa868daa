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

const pack = (turn: Turn): number => DIGITS.reduceRight((code, [field, values]) => code * RADIX + values.indexOf(turn[field]), 0);

const unpacked = new Map<number, Turn>();

function unpack(code: number): Turn {
    let turn = unpacked.get(code);
    if (!turn) {
        const fields = DIGITS.map(([field, values], place) => [field, values[Math.floor(code / RADIX ** place) % RADIX]]);
        unpacked.set(code, (turn = Object.fromEntries(fields) as Turn));
    }
    return turn;
}

export interface PackedTurns {
    turns: string | null;
    batter_ids: string | null;
}

/** Lists with commas between, so that SQL can join those of many games into one. */
export function packTurns(turns: Turn[]): PackedTurns {
    return { turns: turns.map(pack).join() || null, batter_ids: turns.flatMap(({ batterId }) => batterId ?? []).join() || null };
}

export function unpackTurns({ turns, batter_ids }: PackedTurns): Turn[] {
    const plain = (JSON.parse(`[${turns ?? ''}]`) as number[]).map(unpack);
    const batterIds = batter_ids?.split(',');
    return batterIds ? plain.map((turn, index) => ({ ...turn, batterId: batterIds[index] })) : plain;
}
