import type { LineupEntry } from './schemas/document.schema';
import { POSITIONS } from './vocabulary';

const placeOf = ({ positions: [first] }: LineupEntry): number => (first ? POSITIONS.indexOf(first) : POSITIONS.length);

/** The starters and then the rest, in an order that nobody can take for a batting order. */
export const byPosition = (entries: LineupEntry[]): LineupEntry[] =>
    [...entries].sort((a, b) => Number(b.isStarter) - Number(a.isStarter) || placeOf(a) - placeOf(b));
