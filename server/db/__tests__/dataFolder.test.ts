import { copyFileSync, mkdirSync, readdirSync, readFileSync, rmSync, statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import type { GameDocument } from '@/domain';
import { scorebook } from '@/domain/testing';
import { readFeedKey } from '../../config/feedKey';
import { createLogger } from '../../config/logger';
import { startServer, type ServerOptions } from '../../server';
import { startTestServer, type TestServer } from '../../testing';
import { temporaryFolder } from '../../testing/serverProcess';
import { backUp, restore } from '../backUp';
import { openStorage } from '../openStorage';

let folder: ReturnType<typeof temporaryFolder>;
let dataDir: string;
let servers: TestServer[];

async function start(options?: ServerOptions) {
    servers.push(await startTestServer({ dataDir, feedKey: undefined, ...options }));
    return servers.at(-1)!;
}

beforeEach(() => {
    folder = temporaryFolder();
    dataDir = join(folder.path, 'data');
    servers = [];
});
afterEach(async () => {
    await Promise.all(servers.map((server) => server.close()));
    folder.remove();
});

describe('the data folder', () => {
    it('keeps the games, their past, the epoch and the feed key across a restart', async () => {
        const first = await start();
        // Pitches are added, corrected, withdrawn and added again.
        for (const pitches of ['B', 'BC', 'BCF', 'S', 'SB', 'SBB', 'CBB']) await first.feed(scorebook().pitches(pitches).record());
        const paths = ['/games/test-1', '/games/test-1?delay=30', '/games', '/health'];
        const before = await Promise.all(paths.map(first.get));
        await first.close();

        const second = await start();
        expect(await Promise.all(paths.map(second.get))).toEqual(before);
        expect([second.feedKey, readFeedKey({ dataDir })]).toEqual([first.feedKey, first.feedKey]);
    });

    it("keeps the key and the database for the owner's eyes", async () => {
        await start();
        const files = readdirSync(dataDir).filter((file) => !file.endsWith('.lock'));
        expect(files).toEqual(expect.arrayContaining(['feed-key', 'scores.db']));
        for (const file of files) expect([file, statSync(join(dataDir, file)).mode & 0o777]).toEqual([file, 0o600]);
    });

    it('says what to do when there is no feed key', async () => {
        expect(() => readFeedKey({ dataDir })).toThrow(/no feed key.*FEED_KEY/);
        await expect(startServer({ databaseUrl: 'postgres://127.0.0.1:1/none' })).rejects.toThrow('Set FEED_KEY');
    });

    it('is refused to a second server', async () => {
        const first = await start();
        await expect(start()).rejects.toThrow('Another server is using');
        expect(await first.feed(scorebook().record())).toHaveLength(1);
    });

    it('is let go by a server that finds its port taken', async () => {
        const other = await start({ dataDir: join(folder.path, 'other') });
        await expect(start({ port: Number(new URL(other.url).port) })).rejects.toThrow(/Port \d+ is in use/);
        expect(await (await start()).get('/health')).toMatchObject({ status: 'ok' });
    });
});

describe('a database that is away or damaged', () => {
    const scribble = (file: string) => writeFileSync(file, readFileSync(file).fill('x', 8192));

    it.each([
        ['is missing', (file: string) => rmSync(file)],
        ['has been cut to 0 bytes', (file: string) => truncateSync(file)],
        ['is damaged', (file: string) => truncateSync(file, 20_000)],
        ['is damaged', (file: string) => writeFileSync(file, 'not a database, but long enough to look like the start of one')],
        ['is damaged', scribble],
    ])('stops the start, saying that it %s, until a backup is restored', async (problem, damage) => {
        const first = await start();
        await first.feed(scorebook().record());
        const backup = backUp(dataDir);
        await first.close();
        damage(join(dataDir, 'scores.db'));

        await expect(start()).rejects.toThrow(new RegExp(`scores.db ${problem}.*"restore"`));
        restore(dataDir, backup);
        expect(await (await start()).get('/games/test-1')).toMatchObject({ revision: 1 });
    });

    it.each([rmSync, truncateSync])('fails the health check and takes no write, when it happens while serving', async (damage) => {
        const server = await start({ logLevel: 'silent' });
        damage(join(dataDir, 'scores.db'));
        const unavailable = { status: 503, body: { error: { code: 'storage_unavailable' } } };
        expect(await server.request('/health')).toMatchObject(unavailable);
        expect(await server.post('/feed/games', { games: [scorebook().record()] })).toMatchObject(unavailable);
    });

    it('fails the health check once a query has met damage', async () => {
        await (await start()).close();
        const storage = openStorage({ dataDir }, createLogger('silent'));
        try {
            scribble(join(dataDir, 'scores.db'));
            await sql`pragma shrink_memory`.execute(storage.db);
            await expect(storage.db.selectFrom('games').selectAll().execute()).rejects.toMatchObject({ code: 'SQLITE_CORRUPT' });
            await expect(storage.check()).rejects.toThrow('is damaged');
        } finally {
            await storage.close();
        }
    });

    it('is made anew, with a line in the log, when its whole folder is gone', async () => {
        const lines: string[] = [];
        const logger = createLogger('info', { write: (line) => lines.push(JSON.parse(line).msg) });
        await (await start({ logger })).close();
        await start({ logger });
        expect(lines.filter((line) => line.includes('database'))).toEqual(['made a new, empty database']);
    });
});

describe('a restore', () => {
    const book = scorebook().pitches('B');
    const pitch = (order: number) => ({ id: 'test-1', put: [{ id: `p${order}`, order, kind: 'pitch', result: 'foul' } as const] });

    /** The backup has one pitch, and the database two. */
    async function backUpAndGoOn() {
        const server = await start();
        await server.feed({ ...book.record(), version: 5 });
        const then = await server.get<GameDocument>('/games/test-1');
        const backup = backUp(dataDir);
        await server.feed(pitch(10));
        return { server, then, backup };
    }

    it('of a backup taken while serving has the games of that moment, in a new epoch', async () => {
        const { server, then, backup } = await backUpAndGoOn();
        expect([backup.startsWith(dataDir), statSync(backup).mode & 0o777]).toEqual([true, 0o600]);
        expect(() => backUp(dataDir, backup)).toThrow('exists already');
        expect(() => restore(dataDir, backup)).toThrow('Another server is using');
        await server.close();

        restore(dataDir, backup);
        expect(await (await start()).get('/games/test-1')).toEqual({ ...then, epoch: expect.not.stringContaining(then.epoch) });
    });

    it('keeps what it replaces, however often it is run, so that it can be undone', async () => {
        const { server, backup } = await backUpAndGoOn();
        await server.close();
        const [original, second] = [restore(dataDir, backup), restore(dataDir, backup)];
        expect(second).not.toBe(original);
        restore(dataDir, original!);
        expect((await (await start()).get<GameDocument>('/games/test-1')).pitches).toHaveLength(2);
    });

    it('refuses a file that is no sound backup, and leaves the database alone', async () => {
        const { server, backup } = await backUpAndGoOn();
        await server.close();
        for (const size of [20_000, 0]) {
            truncateSync(backup, size);
            expect(() => restore(dataDir, backup)).toThrow('cannot be copied');
        }
        expect((await (await start()).get<GameDocument>('/games/test-1')).pitches).toHaveLength(2);
    });

    it.each([undefined, 5, 6])(
        'refuses a put, also after a restart, until the whole log comes with version %s',
        async (version) => {
            const { server, backup } = await backUpAndGoOn();
            await server.close();
            restore(dataDir, backup);
            await (await start()).close();

            const restored = await start();
            const refused = { status: 409, body: { error: { code: 'whole_log_needed', gameId: 'test-1' } } };
            expect(await restored.post('/feed/games', { games: [pitch(11)] })).toMatchObject(refused);
            expect(await restored.feed({ ...book.record(), version: 4 })).toMatchObject([{ outcome: 'stale' }]);
            expect(await restored.post('/feed/games', { games: [pitch(11)] })).toMatchObject(refused);
            expect(await restored.feed({ ...book.record(), version })).toMatchObject([{ outcome: 'unchanged' }]);
            expect(await restored.feed(pitch(11))).toMatchObject([{ outcome: 'updated' }]);
        }
    );

    it('of a plain copy of the file has a new epoch too', async () => {
        const first = await start();
        const { epoch } = await first.get<GameDocument>('/health');
        await first.close();
        const elsewhere = join(folder.path, 'elsewhere');
        mkdirSync(elsewhere);
        copyFileSync(join(dataDir, 'scores.db'), join(elsewhere, 'scores.db'));
        expect(await (await start({ dataDir: elsewhere })).get('/health')).not.toMatchObject({ epoch });
    });
});

describe('the demo', () => {
    it('has a file of its own whatever the settings', async () => {
        const real = await start();
        const demo = await start({ isDemo: true, databaseUrl: 'postgres://127.0.0.1:1/none' });
        await demo.feed(scorebook({ isDemo: true }).record());
        expect(await demo.get('/health')).toMatchObject({ isDemo: true });
        expect(await real.get('/games')).toMatchObject({ games: [] });
    });

    it('takes its own games and replays, and says what to run for anything else', async () => {
        const demo = await start({ isDemo: true });
        await demo.feed(scorebook({ isDemo: true }).record(), scorebook({ id: 'test-2', isReplay: true }).record());
        expect(await demo.feed({ id: 'test-2', details: { attendance: 5 } })).toMatchObject([{ outcome: 'updated' }]);

        const refused = { status: 409, body: { error: { code: 'demo_only', message: expect.stringContaining('without --demo') } } };
        expect(await demo.post('/feed/games', { games: [scorebook({ id: 'real' }).record()] })).toMatchObject(refused);
        expect(await demo.post('/feed/games', { games: [{ id: 'real', box: { players: [], lines: [] } }] })).toMatchObject(refused);
        expect(await demo.post('/feed/players', { players: [{ id: 'p1' }] })).toMatchObject(refused);
    });
});
