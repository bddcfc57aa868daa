import type { DayDocument, Video } from '@/domain';
import { startTestServer } from '../../../server/testing';
import { createFeedClient } from '../../feedClient';
import { backfill } from '../runner/backfill';
import { Broadcast } from '../runner/broadcast';
import { topTeamFixtures } from '../schedule/leagues';

it('gives the finished games their clips, and a tournament game its stream', async () => {
    const server = await startTestServer();
    try {
        server.clock.now = Date.parse('2027-08-10T14:30:00Z');
        const broadcast = new Broadcast(createFeedClient({ url: server.url, key: server.feedKey }), true);
        await broadcast.tick(server.clock.now, new AbortController().signal);
        const { games } = await server.get<DayDocument>('/games?date=2027-08-10');
        const kindsOf = async (genre: string, isStreamed = false) => {
            const game = games.find(
                (each) => each.genre === genre && each.hasLiveStream === isStreamed && each.status === 'final' && !each.isFarm
            );
            return (await server.get<Video[]>(`/games/${game?.id}/videos`)).map(({ kind }) => kind);
        };
        expect(await kindsOf('pro')).toEqual(['highlight', 'interview']);
        expect(await kindsOf('highschool')).toEqual(['highlight']);
        expect(await kindsOf('highschool', true)).toEqual(['stream', 'highlight']);
    } finally {
        await server.close();
    }
});

it('gives clips to the games that it fills in from before', async () => {
    const server = await startTestServer();
    try {
        const client = createFeedClient({ url: server.url, key: server.feedKey });
        const [{ id }] = topTeamFixtures('2027-07-07');
        await backfill({
            client,
            hasVideos: true,
            now: server.clock.now,
            skips: (each) => each !== id,
            rest: async () => undefined,
        });
        expect(await server.get(`/games/${id}/videos`)).toMatchObject([
            { url: `${server.url}/demo/clip.mp4` },
            { kind: 'interview' },
        ]);
    } finally {
        await server.close();
    }
});
