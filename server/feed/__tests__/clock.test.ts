import type { AlertList, GameDocument, MvpPoll } from '@/domain';
import { scorebook } from '@/domain/testing';
import { eventually, fireAlert, follow, startTestServer, type TestServer } from '../../testing';
import { temporaryFolder } from '../../testing/serverProcess';

const HOUR_MS = 3_600_000;

let folder: ReturnType<typeof temporaryFolder>;
let server: TestServer;
const start = async () => void (server = await startTestServer({ dataDir: folder.path }));

beforeEach(() => ((folder = temporaryFolder()), start()));
afterEach(() => server.close().finally(folder.remove));

const delayedPitches = async () => (await server.get<GameDocument>('/games/test-1?delay=30')).pitches.length;

describe.each([
    ['jumps an hour ahead', HOUR_MS],
    ['is set back an hour', -HOUR_MS],
])('a clock that %s for a moment', (_, error) => {
    it.each([
        ['', false],
        [', also across a restart', true],
    ])('leaves the delay, alerts, standings and the vote working once it is right%s', async (_, isRestarted) => {
        const book = scorebook().pitches('F');
        // The games are a minute old, and so past the delay, when the clock goes wrong.
        const now = server.clock.now + 60_000;
        const ended = (id: string) => scorebook({ id }).time(now).homeRuns(1).finish().record();
        await server.feed(book.record(), ended('early'), scorebook({ id: 'late' }).record());

        server.clock.now = now + error;
        await server.feed(book.pitches('F').record(), ended('late'));
        await fireAlert(server, 'general_news');
        await Promise.all(['/games/test-1?delay=30', '/alerts?delay=30', '/games/early/mvp'].map(server.get));
        if (isRestarted) await server.close().then(start);
        server.clock.now = now + 1000;

        await eventually('the pitch of that moment', async () => (await delayedPitches()) === 2);
        const screen = await follow<GameDocument>(server.url, '/games/test-1?delay=30');
        await server.feed(book.pitches('F').record());
        await fireAlert(server, 'general_recommendation');
        expect(await delayedPitches()).toBe(2);
        server.clock.now += 31_000;
        expect((await screen.catchUp()).pitches).toHaveLength(3);
        expect((await server.get<AlertList>('/alerts?delay=30')).alerts.at(-1)).toMatchObject({ key: 'general_recommendation' });
        expect(await server.get<MvpPoll>('/games/early/mvp')).toMatchObject({ status: 'open' });
        const standings = async (delay: number) => ({ ...(await server.get<object>(`/standings?delay=${delay}`)), revision: 0 });
        expect(await standings(30)).toEqual(await standings(0));
    });
});
