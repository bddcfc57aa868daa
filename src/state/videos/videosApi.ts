import type { Video } from '@/domain';
import { api } from '../api';
import { gamePath } from '../scores/resources';

export const { useVideosQuery } = api.injectEndpoints({
    endpoints: (build) => ({
        videos: build.query<Video[], string>({ query: (gameId) => ({ url: `${gamePath(gameId)}/videos` }) }),
    }),
});
