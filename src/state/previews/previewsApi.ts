import type { Preview } from '@/domain';
import { api } from '../api';
import { gamePath } from '../scores/resources';

export const previewPath = (gameId: string): string => `${gamePath(gameId)}/preview`;

export const { gamePreview } = api.injectEndpoints({
    endpoints: (build) => ({
        gamePreview: build.query<Preview, { gameId: string }>({
            query: ({ gameId }) => ({ url: previewPath(gameId) }),
            providesTags: (_preview, _error, { gameId }) => [{ type: 'Game', id: gameId }],
        }),
    }),
}).endpoints;
