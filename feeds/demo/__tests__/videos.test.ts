import type { DayDocument, Video } from '@/domain';
import { startTestServer } from '../../../server/testing';
import { createFeedClient } from '../../feedClient';
import { Broadcast } from '../runner/broadcast';

it('gives the finished games their clips, and a tournament game its stream', async () => {
    const server = await startTestServer();
    try {
        server.clock.now = Date.parse('2027-08-10T14:30:00Z');
        const broadcast = new Broadcast(createFeedClient({ url: server.url, key: server.feedKey }), server.url);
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
