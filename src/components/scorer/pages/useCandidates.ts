import type { Player, Side } from '@/domain';
import { useSquads } from '../lineups/useSquads';
import { useBook } from '../play/useBook';

/** A side's players who have not been used, pitchers first or last, and those now in the game. */
export function useCandidates(side: Side, wantsPitcher: boolean): { bench: Player[]; playing: Player[] } {
    const { state } = useBook();
    const { stints } = state.teams[side];
    const isLikely = ({ position }: Player): number => Number((position === 'P') === wantsPitcher);
    const bench = useSquads(state.header)[side].players.filter(({ id }) => !stints.some(({ playerId }) => playerId === id));
    // Until the next play, a relieved pitcher who did not bat can still move to the field.
    const current = stints.filter(({ leftAt, slot }) => leftAt === null || (leftAt === state.plays && slot === null));
    const playingIds = new Set(current.map(({ playerId }) => playerId));
    return {
        bench: bench.sort((a, b) => isLikely(b) - isLikely(a) || Number(a.number) - Number(b.number)),
        playing: [...playingIds].flatMap((playerId) => state.players.get(playerId) ?? []),
    };
}
