import { zeroCounts } from '../counts';
import { BATTING_COUNTS, PITCHING_COUNTS, type CountName, type Counts } from '../vocabulary';
import type { TeamState } from './state';

const FIRST_BATTING_LINE: Counts = { ...zeroCounts(BATTING_COUNTS), g: 1 };
const FIRST_PITCHING_LINE: Counts = { ...zeroCounts(PITCHING_COUNTS), g: 1 };

function lineIn(lines: Map<string, Counts>, playerId: string, first: Counts): Counts {
    const line = lines.get(playerId) ?? { ...first };
    lines.set(playerId, line);
    return line;
}

/** A player's line, begun if he has none yet. */
export const battingLine = (team: TeamState, playerId: string): Counts => lineIn(team.batting, playerId, FIRST_BATTING_LINE);
export const pitchingLine = (team: TeamState, playerId = team.pitcherId): Counts =>
    lineIn(team.pitching, playerId, FIRST_PITCHING_LINE);

/** Those who have pitched, in order. One who was named but threw nothing is among them only while he is still to pitch. */
export function pitchersOf(team: TeamState, isOver: boolean): Map<string, Counts> {
    const hasWork = (line: Counts): boolean => Object.entries(line).some(([name, count]) => name !== 'g' && count > 0);
    return new Map([...team.pitching].filter(([playerId, line]) => hasWork(line) || (!isOver && playerId === team.pitcherId)));
}

/** Adds to a count. An unknown amount makes the count unknown for good. */
export function credit(line: Counts, name: CountName, amount: number | null = 1): void {
    const count = line[name];
    if (amount === null) delete line[name];
    else if (count !== undefined) line[name] = count + amount;
}
