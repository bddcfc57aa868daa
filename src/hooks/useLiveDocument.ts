import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';
import type { Revisioned } from '@/domain';
import type { Watched } from '@/services';
import {
    finalsResource,
    refreshDocument,
    useAppDispatch,
    useAppSelector,
    watchDocument,
    type Resource,
    type WatchedDocument,
} from '@/state';
import { useDelay } from './useDelay';

export interface LiveDocument<Document> extends Watched<Document> {
    refresh: () => Promise<void>;
}

const NOTHING_YET: Watched<never> = { updatedAt: null, isStale: false, error: null };

/** Holds a document, if there is one, at the fan's delay. While `isCovered`, it is kept, but not kept fresh. */
function useWatch<Document extends Revisioned>(wanted: Resource<Document> | null, isCovered: boolean): void {
    const dispatch = useAppDispatch();
    const delay = useDelay();
    // A resource is known by its path, so a caller may make it anew at each render.
    const [resource, setResource] = useState(wanted);
    if (wanted?.path !== resource?.path) setResource(wanted);
    useEffect(
        () => (resource ? dispatch(watchDocument(resource, delay, isCovered)) : undefined),
        [dispatch, resource, delay, isCovered]
    );
}

/** Watches a document and gives it. While `isCovered`, what another screen learns of it causes no redraw. */
export function useLiveDocument<Document extends Revisioned>(
    resource: Resource<Document> | null,
    isCovered = false
): LiveDocument<Document> {
    const dispatch = useAppDispatch();
    const delay = useDelay();
    const path = resource?.path;
    useWatch(resource, isCovered);

    const watched = useAppSelector(
        ({ scores }) => {
            const found = path ? (scores[path] as WatchedDocument<Document> | undefined) : undefined;
            // A document that was read at a shorter delay would spoil the game.
            return found && found.delay >= delay ? found : undefined;
        },
        (shown, next) => shown === next || (isCovered && shown?.document !== undefined && shown.path === next?.path)
    );
    const refresh = useCallback(async () => (path ? dispatch(refreshDocument(path)) : undefined), [dispatch, path]);
    return useMemo(() => {
        const { document, updatedAt, isStale, error } = watched ?? NOTHING_YET;
        return { document, updatedAt, isStale, error, refresh };
    }, [watched, refresh]);
}

/** Has a screen's figures across games read again when the backend says that they changed: one game's, or else everyone's. */
export const useFreshFigures = (gameId?: string): void => useWatch(finalsResource(gameId), !useIsFocused());
