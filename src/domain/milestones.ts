import type { Counts, StatRole } from './vocabulary';

type MarkedCount = 'hr' | 'h' | 'rbi' | 'sb' | 'w' | 'so' | 'sv';

interface RoundNumbers {
    name: MarkedCount;
    first: number;
    every: number;
    /** How many more a good day could bring. */
    reach: number;
}

const ROUND_NUMBERS: Record<StatRole, RoundNumbers[]> = {
    batting: [
        { name: 'hr', first: 10, every: 10, reach: 1 },
        { name: 'h', first: 100, every: 50, reach: 3 },
        { name: 'rbi', first: 50, every: 50, reach: 3 },
        { name: 'sb', first: 10, every: 10, reach: 1 },
    ],
    pitching: [
        { name: 'w', first: 10, every: 5, reach: 1 },
        { name: 'so', first: 100, every: 50, reach: 7 },
        { name: 'sv', first: 10, every: 10, reach: 1 },
    ],
};

export interface Mark {
    name: MarkedCount;
    target: number;
    /** 0 once he has reached it in this game. */
    toGo: number;
}

/** The round numbers that a player has reached in this game, or could. His season line includes the game so far. */
export function marksOf(role: StatRole, season: Counts, today: Counts | undefined): Mark[] {
    return ROUND_NUMBERS[role].flatMap(({ name, first, every, reach }) => {
        const total = season[name];
        if (total === undefined) return [];
        const before = total - (today?.[name] ?? 0);
        const target = Math.max(first, (Math.floor(before / every) + 1) * every);
        return target - total <= reach ? { name, target, toGo: Math.max(0, target - total) } : [];
    });
}

const NOTABLE_HITTING_STREAK = 5;
const NOTABLE_SCORELESS_OUTS = 30;
const NOTABLE_SCORELESS_OUTINGS = 8;

/** Whether a line of the `streak` scope is long enough to mention. */
export const isNotableStreak = (role: StatRole, { g = 0, outs = 0 }: Counts): boolean =>
    role === 'batting' ? g >= NOTABLE_HITTING_STREAK : outs >= NOTABLE_SCORELESS_OUTS || g >= NOTABLE_SCORELESS_OUTINGS;
