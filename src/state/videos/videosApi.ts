import type { Delay, Video } from '@/domain';
import { api } from '../api';
import { gamePath } from '../scores/resources';

interface VideosQuery {
    gameId: string;
    delay: Delay;
}

export const { useVideosQuery } = api.injectEndpoints({
    endpoints: (build) => ({
        videos: build.query<Video[], VideosQuery>({
            query: ({ gameId, delay }) => ({ url: `${gamePath(gameId)}/videos`, params: { delay } }),
        }),
    }),
});
