import { Router } from 'express';
import type { Delay, Video } from '@/domain';
import { videoBatchSchema } from '@/domain/schemas';
import type { Feature, ServerContext } from '../context';
import { insertRows } from '../db/chunks';
import { requireGames } from '../games/requireGames';
import { delayQuerySchema, idParamsSchema, invalid, parseInput, sendJson } from '../http';

async function store({ db, clock }: ServerContext, videos: Video[]): Promise<void> {
    await requireGames(db, videos, 'videos');
    for (const [index, video] of videos.entries()) {
        if (videos.findIndex(({ id }) => id === video.id) < index) throw invalid(`videos[${index}].id`, 'is in the batch twice');
    }
    const now = clock();
    const rows = videos.map((video, position) => ({
        id: video.id,
        game_id: video.gameId,
        arrived_at: now,
        position,
        video: JSON.stringify(video),
    }));
    await insertRows(db, 'videos', rows, (conflict) =>
        conflict.column('id').doUpdateSet(({ ref }) => ({ game_id: ref('excluded.game_id'), video: ref('excluded.video') }))
    );
}

async function videosOf({ db, clock, games }: ServerContext, gameId: string, delay: Delay): Promise<Video[]> {
    const { game } = (await games.state(gameId, delay)).value.scored;
    const isStreamed = game.genre === 'highschool' && game.hasLiveStream;
    const rows = await db
        .selectFrom('videos')
        .selectAll()
        .where('game_id', '=', gameId)
        .orderBy('arrived_at')
        .orderBy('position')
        .execute();
    // A highlight's title would give the play away to a fan who follows with a delay.
    const newest = delay ? clock() - delay * 1000 : Infinity;
    return rows
        .filter((row) => row.arrived_at <= newest)
        .map((row) => JSON.parse(row.video) as Video)
        .filter(({ kind }) => kind !== 'stream' || isStreamed);
}

/** Links to highlights, interviews and streams. The server never fetches them. */
export function videosFeature(context: ServerContext): Feature {
    const router = Router()
        .post('/feed/videos', async (request, response) => {
            const { videos } = parseInput(videoBatchSchema, request.body);
            await store(context, videos);
            response.json({ videos: videos.length });
        })
        .get('/games/:id/videos', async (request, response) => {
            const { id } = parseInput(idParamsSchema, request.params);
            const { delay } = parseInput(delayQuerySchema, request.query);
            const origin = `${request.protocol}://${request.host}`;
            const videos = (await videosOf(context, id, delay)).map((video) =>
                video.url.startsWith('/') ? { ...video, url: origin + video.url } : video
            );
            sendJson(request, response, videos);
        });
    return { router, gameTables: ['videos'], arrivalTimes: [['videos', 'arrived_at']] };
}
