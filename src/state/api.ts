import { createApi } from '@reduxjs/toolkit/query/react';
import type { AxiosRequestConfig } from 'axios';
import { callBackend } from '@/services';

/** Each topic adds its calls with `injectEndpoints`. A query is an axios request, and its error an `ApiProblem`. */
export const api = createApi({
    baseQuery: (request: AxiosRequestConfig, { signal }) => callBackend<unknown>({ ...request, signal }),
    refetchOnFocus: true,
    keepUnusedDataFor: 10,
    tagTypes: ['Standings'],
    endpoints: () => ({}),
});

/** Options for a query that no socket keeps current. The next poll also mends a failure. */
export const KEPT_FRESH = { refetchOnMountOrArgChange: true, pollingInterval: 30_000, skipPollingIfUnfocused: true };
