import { useCallback, useEffect, useMemo } from 'react';
import type { Revisioned } from '@/domain';
import type { Watched } from '@/services';
import { refreshDocument, useAppDispatch, useAppSelector, watchDocument, type Resource, type WatchedDocument } from '@/state';
import { useDelay } from './useDelay';

export interface LiveDocument<Document> extends Watched<Document> {
    refresh: () => Promise<void>;
}

const NOTHING_YET: Watched<never> = { updatedAt: null, isStale: false, error: null };

/** Holds a document, if there is one, at the fan's delay. While `isCovered`, it is kept, but not kept fresh. */
export function useWatch<Document extends Revisioned>(resource: Resource<Document> | null, isCovered: boolean): void {
    const dispatch = useAppDispatch();
    const delay = useDelay();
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
    useWatch(resource, isCovered);

    const watched = useAppSelector(
        ({ scores }) => {
            const found = resource ? (scores[resource.path] as WatchedDocument<Document> | undefined) : undefined;
            // A document that was read at a shorter delay would spoil the game.
            return found && found.delay >= delay ? found : undefined;
        },
        (shown, next) => shown === next || (isCovered && shown?.document !== undefined && shown.path === next?.path)
    );
    const refresh = useCallback(
        async () => (resource ? dispatch(refreshDocument(resource.path)) : undefined),
        [dispatch, resource]
    );
    return useMemo(() => {
        const { document, updatedAt, isStale, error } = watched ?? NOTHING_YET;
        return { document, updatedAt, isStale, error, refresh };
    }, [watched, refresh]);
}
