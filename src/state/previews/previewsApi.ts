import type { Preview } from '@/domain';
import { api } from '../api';
import { gamePath } from '../scores/resources';

export const previewPath = (gameId: string): string => `${gamePath(gameId)}/preview`;

export const { usePreviewQuery } = api.injectEndpoints({
    endpoints: (build) => ({
        preview: build.query<Preview, { gameId: string }>({
            query: ({ gameId }) => ({ url: previewPath(gameId) }),
            providesTags: ['Results'],
        }),
    }),
});
