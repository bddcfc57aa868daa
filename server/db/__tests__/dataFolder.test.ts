import { copyFileSync, mkdirSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { GameDocument } from '@/domain';
import { scorebook } from '@/domain/testing';
import { readFeedKey } from '../../config/feedKey';
import { startServer, type ServerOptions } from '../../server';
import { startTestServer, type TestServer } from '../../testing';
import { temporaryFolder } from '../../testing/serverProcess';
import { backUp } from '../backUp';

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

describe('a restore', () => {
    it('of a backup taken while serving has the games of that moment, in a new epoch', async () => {
        const backup = join(folder.path, 'backup.db');
        const book = scorebook().pitches('B');
        const first = await start();
        await first.feed(book.record());
        const then = await first.get<GameDocument>('/games/test-1');
        await backUp(dataDir, backup);
        await expect(backUp(dataDir, backup)).rejects.toThrow('exists already');
        await first.feed(book.pitches('B').record());
        await first.close();

        copyFileSync(backup, join(dataDir, 'scores.db'));
        expect(await (await start()).get('/games/test-1')).toEqual({ ...then, epoch: expect.not.stringContaining(then.epoch) });
    });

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
