import { HOUR_MS, MINUTE_MS, addDays, GENRES } from '@/domain';
import type { AlertList, DayDocument, GameDocument, Video } from '@/domain';
import { scorebook } from '@/domain/testing';
import { runDemo } from '..';
import { startTestServer, type TestServer } from '../../../server/testing';
import { createFeedClient, type FeedClient } from '../../feedClient';
import { backfill } from '../runner/backfill';
import { Broadcast } from '../runner/broadcast';
import { Schedule } from '../schedule';
import { OPENING_GAME_ID } from '../schedule/clubs';

const TODAY = '2027-01-01';
const NOW = Date.parse('2027-01-01T00:02+09:00');
const schedule = new Schedule(NOW);
const { signal } = new AbortController();

let server: TestServer;
let client: FeedClient;

beforeEach(async () => {
    server = await startTestServer();
    server.clock.now = NOW;
    client = createFeedClient({ url: server.url, key: server.feedKey });
});
afterEach(() => server.close());

const gamesOn = async (date: string) => (await server.get<DayDocument>(`/games?date=${date}`)).games;
const opener = () => server.get<GameDocument>(`/games/${OPENING_GAME_ID}`);

async function startAndStop(now: number, onError = jest.fn()) {
    server.clock.now = now;
    const demo = runDemo({ client, now: () => now, onError });
    await demo.ready;
    await demo.stop();
}

describe('runDemo', () => {
    it('is ready with a live game in each genre just after midnight at New Year, although its first request fails', async () => {
        const onError = jest.fn();
        jest.spyOn(client, 'sendGames').mockRejectedValueOnce(new Error('down'));
        await startAndStop(NOW, onError);
        const live = (await gamesOn(TODAY)).filter(({ status, isFarm }) => status === 'live' && !isFarm);
        expect(new Set(live.map(({ genre }) => genre))).toEqual(new Set(GENRES));
        expect(onError).toHaveBeenCalledTimes(1);
    });

    it('carries on after a restart, and sends notices', async () => {
        await startAndStop(NOW + MINUTE_MS);
        const before = await opener();
        await startAndStop(NOW + 5 * MINUTE_MS);
        const after = await opener();
        expect(after.game.startTime).toBe(before.game.startTime);
        expect(after.pitches.length).toBeGreaterThan(10);
        const { alerts } = await server.get<AlertList>('/alerts?after=0');
        expect(alerts.map(({ key }) => key)).toEqual(expect.arrayContaining(['general_news', 'fav_roster_move']));
    });
});

describe('the broadcast', () => {
    it('sends only new events, and loses none to a failed request', async () => {
        const broadcast = new Broadcast(client, schedule);
        await broadcast.tick(NOW, signal);
        const sendGames = jest.spyOn(client, 'sendGames').mockRejectedValueOnce(new Error('down'));
        await expect(broadcast.tick(NOW + MINUTE_MS, signal)).rejects.toThrow('down');
        await broadcast.tick(NOW + 3 * MINUTE_MS, signal);
        expect(new Set(sendGames.mock.calls.flat(2).flatMap(Object.keys))).toEqual(new Set(['id', 'put']));

        const followed = await gamesOn(TODAY);
        await new Broadcast(client, schedule).tick(NOW + 3 * MINUTE_MS, signal);
        expect(await gamesOn(TODAY)).toEqual(followed);
    });

    it('leaves a game to another writer who takes it, and goes on with the rest', async () => {
        const broadcast = new Broadcast(client, schedule);
        await broadcast.tick(NOW, signal);
        await client.post('/feed/games', { games: [{ id: OPENING_GAME_ID, events: [] }], writer: 'scorer', takeOver: true });
        const outs = async () => (await gamesOn(TODAY)).map((game) => `${game.inning} ${game.half} ${game.outs}`);
        const before = await outs();
        await broadcast.tick(NOW + 5 * MINUTE_MS, signal);
        expect((await opener()).pitches).toEqual([]);
        expect(await outs()).not.toEqual(before);
    });

    it('gives the finished games their clips, and a tournament game its stream', async () => {
        await new Broadcast(client, schedule, true).tick((server.clock.now = NOW + 23 * HOUR_MS), signal);
        const finals = (await gamesOn(TODAY)).filter(({ status, isFarm }) => status === 'final' && !isFarm);
        const kindsOf = async (genre: string, isStreamed = false) => {
            const game = finals.find((each) => each.genre === genre && each.hasLiveStream === isStreamed);
            return (await server.get<Video[]>(`/games/${game?.id}/videos`)).map(({ kind }) => kind);
        };
        expect(await kindsOf('pro')).toEqual(['highlight', 'interview']);
        expect(await kindsOf('highschool')).toEqual(['highlight']);
        expect(await kindsOf('highschool', true)).toEqual(['stream', 'highlight']);
    });
});

describe('the backfill', () => {
    /** Plays only the opening day's club games, to keep the test short. */
    const fill = (days: number) =>
        backfill({
            client,
            schedule,
            hasVideos: true,
            now: (server.clock.now = NOW + days * 24 * HOUR_MS),
            skips: (id) => !id.startsWith(OPENING_GAME_ID.slice(0, -1)),
            rest: async () => undefined,
        });

    it("finishes the games that a stopped server left live, and in time removes the demo's own", async () => {
        await startAndStop(NOW);
        const own = scorebook({ id: 'by-hand' }).record();
        await server.feed({ ...own, header: { ...own.header, startTime: new Date(NOW).toISOString() } });

        await fill(20);
        const statuses = async () =>
            (await gamesOn(TODAY)).filter(({ genre }) => genre === 'pro').map(({ id, status }) => [id, status]);
        expect((await statuses()).filter(([id]) => id !== 'by-hand').map(([, status]) => status)).toEqual(Array(6).fill('final'));
        expect(await server.get(`/games/${OPENING_GAME_ID}/videos`)).toHaveLength(2);

        await fill(1000);
        expect((await gamesOn(TODAY)).map(({ id }) => id).sort()).toEqual(['by-hand', OPENING_GAME_ID]);
        expect(await gamesOn(addDays(TODAY, 1))).toEqual([]);
    });
});
