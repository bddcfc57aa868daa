import { useMemo } from 'react';
import { historyKeyOf, statLinesOf, type ScoredGame, type StatLine, type StatScope } from '@/domain';
import { historyPath, linesBefore, useAppSelector } from '@/state';
import { useDelay } from './useDelay';
import { useSavedCopy } from './useSavedCopy';

/** How soon a correction to an earlier game reaches an open screen. */
const REFRESH_SECONDS = 120;
const RETRY_SECONDS = 10;

export interface StatLines {
    /** Once `ready` it stays so: lines on screen outlive a refetch and a failure. */
    status: 'loading' | 'failed' | 'ready';
    linesOf: (playerId: string | undefined) => StatLine[];
    lineOf: (playerId: string | undefined, key: string) => StatLine | undefined;
}

const NO_LINES: StatLine[] = [];
const withoutLines = (status: StatLines['status']): StatLines => ({ status, linesOf: () => NO_LINES, lineOf: () => undefined });
const LOADING = withoutLines('loading');
const FAILED = withoutLines('failed');

function indexLines(scope: StatScope, before: StatLine[], scored: ScoredGame): StatLines {
    // Until a newcomer's history arrives, his season is unknown: this game alone would pass for it.
    const isKnown = (line: StatLine): boolean =>
        scope !== 'season' || before.some(({ playerId, key }) => playerId === line.playerId && key === line.key);
    const lines = statLinesOf(scope, before, scored).filter(isKnown);
    const linesOf: StatLines['linesOf'] = (playerId) => lines.filter((line) => line.playerId === playerId);
    return { status: 'ready', linesOf, lineOf: (playerId, key) => linesOf(playerId).find((line) => line.key === key) };
}

// Every caller with the same history and the same moment of the game shares one computation.
const latest = new WeakMap<StatLine[], { scored: ScoredGame; lines: StatLines }>();

function sharedLines(scope: StatScope, before: StatLine[], scored: ScoredGame): StatLines {
    const known = latest.get(before);
    const lines = known?.scored === scored ? known.lines : indexLines(scope, before, scored);
    latest.set(before, { scored, lines });
    return lines;
}

/** A scope's lines as of this moment of a game. The earlier games are fetched; this one is added here, play by play. */
export function useStatLines(scored: ScoredGame, scope: Exclude<StatScope, 'game'>): StatLines {
    const path = historyPath(scored.game.id, scope);
    const query = { path, delay: useDelay(), edition: useMemo(() => historyKeyOf(scored), [scored]) };
    const isInForeground = useAppSelector(({ device }) => device.isInForeground);
    const { fresh, hasFailed } = linesBefore.useQueryState(query, {
        selectFromResult: ({ currentData, error }) => ({ fresh: currentData, hasFailed: error !== undefined }),
    });
    linesBefore.useQuerySubscription(query, {
        pollingInterval: isInForeground ? (hasFailed ? RETRY_SECONDS : REFRESH_SECONDS) * 1000 : 0,
        refetchOnMountOrArgChange: REFRESH_SECONDS,
    });
    const before = useSavedCopy(path, fresh);
    if (before) return sharedLines(scope, before, scored);
    return hasFailed ? FAILED : LOADING;
}
