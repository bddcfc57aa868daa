import { execFileSync, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { scorebook } from '@/domain/testing';
import { eventually, openSocket, startTestServer, TEST_FEED_KEY } from '../testing';
import { createDrillWriters } from '../testing/drillWriters';
import { runKillDrill } from '../testing/killDrill';
import { spawnServer, temporaryFolder, type ServerProcess } from '../testing/serverProcess';
import { closeScreens, openScreen, screenSockets } from './appScreen';

// A restart of PostgreSQL is in severalServers.test.ts.

const hasPrlimit = !spawnSync('prlimit', ['--version']).error;
const GAME_AND_DAY = ['/games/test-1', '/games?date=2027-07-10'];

afterEach(closeScreens);

describe('a server that is killed during writes', () => {
    it('starts again at once, and has every pitch, vote and message that it acknowledged', async () => {
        const tallies = await runKillDrill(3);
        expect(tallies).toMatchObject(['pitches', 'votes', 'feedback'].map((kind) => ({ kind, lost: 0 })));
        for (const { acknowledged } of tallies) expect(acknowledged).toBeGreaterThanOrEqual(3);
    });
});

describe('a socket that never reads', () => {
    it('is dropped without holding up anybody, and its screen catches up once it reads again', async () => {
        let revision = 0;
        const read = async () => ({
            value: { epoch: 'e', revision, filler: String(revision).padEnd(30_000) },
            expiresAt: Infinity,
        });
        const extend = () => ({ documents: () => ({ key: 'bulky', topic: 'game:tick' as const, read }) });
        const server = await startTestServer({ limits: { sockets: 2 }, extend });
        try {
            const [stalled, reading] = [await openScreen(server.url, '/bulky'), await openScreen(server.url, '/bulky')];
            screenSockets[0]!.pause();
            // The operating system takes some megabytes before the server has to hold any.
            await eventually('its place to come free', async () => {
                for (let burst = 0; burst < 20; burst++) await server.feed({ id: 'tick', details: { attendance: ++revision } });
                const probe = await openSocket(`${server.url}/bulky`).catch(() => null);
                probe?.terminate();
                return probe;
            });
            await reading.expectFresh();
            expect(screenSockets).toHaveLength(2);

            screenSockets[0]!.resume();
            await stalled.expectFresh();
        } finally {
            await server.close();
        }
    });
});

describe('a server process', () => {
    let folder: ReturnType<typeof temporaryFolder>;
    let server: ServerProcess;
    const start = async (settings = {}, launcher?: string[]) =>
        (server = await spawnServer({ DATA_DIR: folder.path, ...settings }, launcher));
    const killAndStart = async (launcher?: string[]) => {
        await server.stop('SIGKILL');
        return start({ PORT: new URL(server.url).port }, launcher);
    };
    const openScreens = (paths: string[]) => Promise.all(paths.map((path) => openScreen(server.url, path)));

    beforeEach(async () => {
        folder = temporaryFolder();
        await start();
    });
    afterEach(async () => {
        // In this order, since a socket is closed from a timer.
        jest.useRealTimers();
        closeScreens();
        await server.stop();
        folder.remove();
    });

    it('leaves open screens equal to a fresh load when it is killed with a pitch on its way', async () => {
        const book = scorebook();
        await server.feed(book.record());
        const screens = await openScreens(GAME_AND_DAY);
        await server.feed(book.homeRuns(1).record());
        const unanswered = server.feed(book.pitches('B').record()).catch(() => {});
        await killAndStart();
        await unanswered;
        for (const screen of screens) await screen.expectFresh();
        expect(await server.get('/games/test-1')).toMatchObject({ game: { awayScore: 1 } });

        await server.feed(book.pitches('C').record());
        for (const screen of screens) await screen.expectFresh();
    });

    it('gets its fans back a few at a time when every socket drops at once, and each makes up what it missed', async () => {
        // This clock goes on by itself, but not while the test is stalled, so a busy machine cannot bunch the returns.
        jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask', 'performance'] });
        const book = scorebook();
        await server.feed(book.record());
        const screens = await openScreens(Array(30).fill(GAME_AND_DAY).flat());

        for (const socket of screenSockets.splice(0)) socket.terminate();
        await server.feed(book.homeRuns(2).record());
        for (const screen of screens) await screen.expectFresh();
        await eventually('all to be back', () => screenSockets.length >= screens.length);
        const returns = screenSockets.map(({ begunAt }) => begunAt);
        const busiest = Math.max(...returns.map((from) => returns.filter((at) => at >= from && at < from + 50).length));
        expect(busiest).toBeLessThan(screens.length / 2);

        await server.feed(book.pitches('B').record());
        for (const screen of screens) await screen.expectFresh();
    });

    const diskTitle = 'says so when the disk refuses a write, keeps serving, and takes the write once there is room';
    (hasPrlimit ? it : it.skip)(hasPrlimit ? diskTitle : `${diskTitle} (skipped: prlimit is not installed)`, async () => {
        // The log is on the full disk too.
        await killAndStart(['sh', '-c', 'exec "$@" 2>/dev/full', 'sh']);
        const limitFiles = (bytes: string) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${bytes}:`]);
        const writers = Object.values(createDrillWriters());
        const book = scorebook().pitches('B');
        await server.feed(book.record());
        for (const writer of writers) await writer.write(server);
        const screens = await openScreens(GAME_AND_DAY);

        limitFiles('4096');
        const refusal = await server.post('/feed/games', { games: [book.homeRuns(1).record()] });
        expect(refusal).toMatchObject({ status: 503, body: { error: { code: 'storage_unavailable' } } });
        for (const writer of writers) await expect(writer.write(server)).rejects.toThrow('503');
        expect(await server.get('/games/test-1/record')).toMatchObject({ revision: 1 });

        limitFiles('unlimited');
        expect(await server.feed(book.record())).toMatchObject([{ outcome: 'updated', revision: 2 }]);
        for (const writer of writers) await writer.write(server);
        await killAndStart();
        for (const screen of screens) await screen.expectFresh();
        for (const writer of writers) expect(await writer.countLost(server, folder.path)).toBe(0);
    });

    (hasPrlimit ? it : it.skip)('starts after a kill on a full disk, serves reads, and writes once there is room', async () => {
        const book = scorebook().pitches('B');
        await server.feed(book.record());
        await killAndStart(['prlimit', '--fsize=4096:']);
        expect(await server.get('/games/test-1')).toMatchObject({ game: { balls: 1 } });
        expect((await server.post('/feed/games', { games: [book.pitches('B').record()] })).status).toBe(503);

        execFileSync('prlimit', [`--pid=${server.pid}`, '--fsize=unlimited:']);
        expect(await server.feed(book.record())).toMatchObject([{ outcome: 'updated' }]);
    });

    it('finishes the write under way on SIGTERM, closes its sockets and exits with 0', async () => {
        const closed = once(await openSocket(`${server.url}/games`), 'close');
        const headers = { authorization: `Bearer ${TEST_FEED_KEY}`, expect: '100-continue' };
        const writing = request(`${server.url}/feed/games`, { method: 'POST', headers });
        await once(writing, 'continue');
        const exit = server.stop();
        await eventually('the port to close', () => server.request('/health').then(() => false, Boolean));
        writing.end(JSON.stringify({ games: [scorebook().record()] }));

        expect((await once(writing, 'response'))[0].statusCode).toBe(200);
        expect([await exit, (await closed)[0]]).toEqual([0, 1001]);
        expect(await (await start()).get('/games/test-1')).toMatchObject({ revision: 1 });
    });
});
