import type { ScoredGame } from './schemas/document.schema';
import type { Side } from './vocabulary';

/** The ids of a side's players who appeared, each once, even one who both batted and pitched. */
export function ballotOf({ lineup, batting, pitching }: ScoredGame, side: Side): string[] {
    const appeared = [...lineup.filter(({ state }) => state !== 'bench'), ...batting, ...pitching];
    return [...new Set(appeared.filter((entry) => entry.side === side).map(({ playerId }) => playerId))];
}
