import { createApi, type BaseQueryFn, type SubscriptionOptions } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import type { Settings } from '@/db';
import { callBackend, type ApiProblem } from '@/services';

interface ApiRequest extends AxiosRequestConfig {
    /** Recognises the backend's reply. Any other, such as a gateway's own 200, counts as a failure. */
    expects?: (reply: Record<string, unknown>) => boolean;
}

/**
 * Every query is read at the fan's delay, unless its own `params` name one. The store empties the cache when the delay changes,
 * so screens read a query's `currentData`: its `data` would keep the reply from before.
 */
const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiProblem> = async ({ expects, ...request }, { type, signal, getState }) => {
    const { delay } = (getState() as { preferences: Settings }).preferences;
    const params = type === 'query' ? { delay, ...request.params } : request.params;
    const reply = await callBackend<Record<string, unknown> | null>({ ...request, signal, params });
    return expects && !reply.error && !expects(reply.data ?? {}) ? { error: { kind: 'unreachable' } } : reply;
};

/** Each topic adds its calls with `injectEndpoints`. A call is an axios request, and its error an `ApiProblem`. */
export const api = createApi({
    baseQuery,
    refetchOnFocus: true,
    keepUnusedDataFor: 10,
    tagTypes: [
        // Worked out from many games. Invalidated when a final arrives or changes, or a day on screen gets a starter.
        'Results',
        // About one game, by its id. Invalidated when it names a new player, or a final that its figures rest on changes.
        'Game',
        // Differs from user to user. Invalidated on signing in and out.
        'User',
        'Vote',
    ],
    endpoints: () => ({}),
});

export type CacheTag = Parameters<typeof api.util.invalidateTags>[0][number];

/** Options for a query that no socket keeps current. The next poll also mends a failure. */
export const KEPT_FRESH = { refetchOnMountOrArgChange: true, pollingInterval: 30_000, skipPollingIfUnfocused: true };

/** Options for a query that is read again when the backend says so. Only a failure is polled. */
export const untilLoaded = (hasFailed: boolean): SubscriptionOptions => ({
    refetchOnFocus: hasFailed,
    pollingInterval: hasFailed ? 10_000 : 0,
    skipPollingIfUnfocused: true,
});
