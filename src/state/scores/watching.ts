import type { Delay, Revisioned } from '@/domain';
import type { AppThunk } from '../store';
import type { Resource } from './resources';

/** Dispatching it gives a function that ends the watch. */
export const watchDocument =
    <Document extends Revisioned>(resource: Resource<Document>, delay: Delay, isCovered = false): AppThunk<() => void> =>
    (_dispatch, _getState, { watchList }) =>
        watchList.watch(resource, delay, isCovered);

export const refreshDocument =
    (path: string): AppThunk<Promise<void>> =>
    (_dispatch, _getState, { watchList }) =>
        watchList.refresh(path);
