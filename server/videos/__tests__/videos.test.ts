import type { Video } from '@/domain';
import { scorebook } from '@/domain/testing';
import { startTestServer, type TestServer } from '../../testing';

const clip: Video = { id: 'clip', gameId: 'two', kind: 'highlight', title: 'Walk-off', url: 'http://127.0.0.1/clip.mp4' };

let server: TestServer;
const send = (...videos: Video[]) => server.post('/feed/videos', { videos });
const videosOf = (id: string, query = '') => server.get<Video[]>(`/games/${id}/videos${query}`);

beforeEach(async () => {
    server = await startTestServer();
    await server.feed(scorebook({ id: 'one' }).record(), scorebook({ id: 'two' }).record());
});
afterEach(() => server.close());

describe('videos', () => {
    it("puts a doubleheader's video on game two only", async () => {
        await send(clip);
        expect([await videosOf('one'), await videosOf('two')]).toEqual([[], [clip]]);
    });

    it('replaces one that is sent again, in its place', async () => {
        await send(clip, { ...clip, id: 'another' });
        server.clock.now += 1000;
        await send({ ...clip, title: 'Corrected' });
        expect((await videosOf('two')).map(({ title }) => title)).toEqual(['Corrected', 'Walk-off']);
    });

    it.each([
        { url: 'javascript:void(0)' },
        { url: 'file:///clip.mp4' },
        { url: '//other/clip.mp4' },
        { gameId: 'unknown' },
        { id: 'clip' },
    ])('refuses a whole batch for %j', async (fault) => {
        expect((await send(clip, { ...clip, id: 'bad', ...fault })).status).toBe(400);
        expect(await videosOf('two')).toEqual([]);
    });

    it('gives a path on this server at the address that the fan used, also behind a proxy', async () => {
        await server.close();
        server = await startTestServer({ trustProxy: 1 });
        await server.feed(scorebook({ id: 'two' }).record());
        await send({ ...clip, url: '/demo/clip.mp4' });
        const headers = { 'x-forwarded-proto': 'https', 'x-forwarded-host': 'scores.example' };
        expect(await videosOf('two')).toMatchObject([{ url: `${server.url}/demo/clip.mp4` }]);
        expect((await server.request('/games/two/videos', { headers })).body).toMatchObject([
            { url: 'https://scores.example/demo/clip.mp4' },
        ]);
    });

    it('needs the feed key to write and a game to read', async () => {
        expect((await server.post('/feed/videos', { videos: [clip] }, { authorization: '' })).status).toBe(401);
        expect((await server.request('/games/unknown/videos')).status).toBe(404);
    });

    it("lists a high-school game's stream only while the game has one", async () => {
        await server.feed(scorebook({ id: 'school', genre: 'highschool' }).record());
        await send({ ...clip, gameId: 'school', kind: 'stream' });
        expect(await videosOf('school')).toEqual([]);
        await server.feed({ id: 'school', details: { hasLiveStream: true } });
        expect(await videosOf('school')).toMatchObject([{ kind: 'stream' }]);
    });

    it('holds a new one back from a fan with a delay', async () => {
        server.clock.now += 60_000;
        await send(clip);
        expect(await videosOf('two', '?delay=30')).toEqual([]);
        server.clock.now += 30_000;
        expect(await videosOf('two', '?delay=30')).toEqual([clip]);
    });
});
