import { figureIn, type ScoredGame, type StatRole } from '@/domain';
import { useStatLines } from '@/hooks';

interface RegularColumn {
    columns: 'regularRate'[];
    /** Blank with no player, as in a row of totals. */
    cellsOf: (playerId: string | undefined) => string[];
}

/** A column for the regular season's average or ERA, in a postseason game for which that is known. Otherwise none. */
export function useRegularColumn(scored: ScoredGame, role: StatRole, lines: { playerId: string }[]): RegularColumn {
    const { lineOf } = useStatLines(scored, 'regular');
    if (!lines.some(({ playerId }) => lineOf(playerId, role))) return { columns: [], cellsOf: () => [] };
    return {
        columns: ['regularRate'],
        cellsOf: (playerId) => [playerId ? figureIn(role === 'batting' ? 'avg' : 'era', lineOf(playerId, role)) : ''],
    };
}
