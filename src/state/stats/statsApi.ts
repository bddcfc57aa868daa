import type { StatLine, StatScope } from '@/domain';
import { api } from '../api';
import { gamePath } from '../scores/resources';

export const historyPath = (gameId: string, scope: StatScope): string => `${gamePath(gameId)}/history?scope=${scope}`;

export const { linesBefore } = api.injectEndpoints({
    endpoints: (build) => ({
        linesBefore: build.query<StatLine[], { gameId: string; scope: StatScope }>({
            query: ({ gameId, scope }) => ({ url: historyPath(gameId, scope) }),
            providesTags: (_lines, _error, { gameId }) => [{ type: 'Game', id: gameId }],
            // Long enough for the next player's sheet to open with its figures.
            keepUnusedDataFor: 120,
        }),
    }),
}).endpoints;
