import { useMemo } from 'react';
import { followsRegularSeason, statLinesOf, type ScoredGame, type StatLine, type StatScope } from '@/domain';
import { historyPath, linesBefore, untilLoaded } from '@/state';
import { useSavedCopy } from './useSavedCopy';

export interface StatLines {
    /** Once `ready`, it stays so through a refetch or a failure. */
    status: 'loading' | 'failed' | 'ready';
    /** No player has a line from earlier games. */
    isEmpty: boolean;
    linesOf: (playerId: string | undefined) => StatLine[];
    lineOf: (playerId: string | undefined, key: string) => StatLine | undefined;
}

const NO_LINES: StatLine[] = [];
const withoutLines = (status: StatLines['status']): StatLines => ({
    status,
    isEmpty: true,
    linesOf: () => NO_LINES,
    lineOf: () => undefined,
});
const LOADING = withoutLines('loading');
const NONE = withoutLines('ready');
const FAILED = withoutLines('failed');

/** A screen shows a few of a game's fifty players, so a line is worked out only when it is asked for. */
function linesOnDemand(scope: StatScope, before: StatLine[], scored: ScoredGame): StatLines {
    const byPlayer = new Map<string, StatLine[]>();
    // Until a new player's history arrives, his season line is withheld, or this game's figures would be shown as his season's.
    const isKnown = (line: StatLine): boolean =>
        scope !== 'season' || before.some(({ playerId, key }) => playerId === line.playerId && key === line.key);
    const linesOf: StatLines['linesOf'] = (playerId) => {
        if (playerId === undefined) return NO_LINES;
        const lines = byPlayer.get(playerId) ?? statLinesOf(scope, before, scored, playerId).filter(isKnown);
        byPlayer.set(playerId, lines);
        return lines;
    };
    return {
        status: 'ready',
        isEmpty: before.length === 0,
        linesOf,
        lineOf: (playerId, key) => linesOf(playerId).find((line) => line.key === key),
    };
}

const outcomeOf = ({ currentData, error }: { currentData?: StatLine[]; error?: unknown }) => ({
    fresh: currentData,
    hasFailed: error !== undefined,
});

/** A scope's lines as of this moment of a game. The earlier games are fetched; this one is added here, play by play. */
export function useStatLines(scored: ScoredGame, scope: Exclude<StatScope, 'game'>): StatLines {
    const query = { gameId: scored.game.id, scope };
    const skip = scope === 'regular' && !followsRegularSeason(scored.game);
    const { fresh, hasFailed } = linesBefore.useQueryState(query, { selectFromResult: outcomeOf });
    linesBefore.useQuerySubscription(query, { skip, ...untilLoaded(hasFailed) });
    const before = useSavedCopy(skip ? null : historyPath(scored.game.id, scope), fresh);
    const lines = useMemo(() => before && linesOnDemand(scope, before, scored), [scope, before, scored]);
    if (skip) return NONE;
    return lines ?? (hasFailed ? FAILED : LOADING);
}
