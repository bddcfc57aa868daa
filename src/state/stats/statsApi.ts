import type { Delay, StatLine, StatScope } from '@/domain';
import { api } from '../api';
import { gamePath } from '../scores/resources';

interface LinesBeforeQuery {
    path: string;
    delay: Delay;
    /** Never sent. It changes when the game names someone new, which makes the query a new one. */
    edition: string;
}

export const historyPath = (gameId: string, scope: StatScope): string => `${gamePath(gameId)}/history?scope=${scope}`;

export const { linesBefore } = api.injectEndpoints({
    endpoints: (build) => ({
        linesBefore: build.query<StatLine[], LinesBeforeQuery>({
            query: ({ path, delay }) => ({ url: path, params: { delay } }),
            // Long enough for the next player's sheet to open with its figures.
            keepUnusedDataFor: 120,
        }),
    }),
}).endpoints;
