import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { scorebook } from '@/domain/testing';
import { readFeedback } from '../../feedback/feedback.service';
import { createDatabase, eventually, startTestServer } from '../../testing';
import { hasPostgres, NO_POSTGRES, startPostgres, type TemporaryPostgres } from '../../testing/postgres';
import { placeReleasedSqlite, releasedAnswers } from '../../testing/releasedDatabase';
import { temporaryFolder } from '../../testing/serverProcess';
import { copyToPostgres } from '../copyToPostgres';

/** Passes connections on to PostgreSQL. While it is silent they stay open and carry nothing, as behind a cut cable. */
async function startCable(databaseUrl: string) {
    const url = new URL(databaseUrl);
    const port = Number(url.port);
    const sockets: Socket[] = [];
    const cable = { isSilent: false, url: '', close: () => [proxy.close(), sockets.map((socket) => socket.destroy())] };
    const proxy = createServer((near) => {
        const far = connect(port, '127.0.0.1');
        sockets.push(near, far);
        for (const [from, to] of [
            [near, far],
            [far, near],
        ] as const) {
            from.on('data', (bytes) => cable.isSilent || to.write(bytes)).on('error', () => {});
            from.on('close', () => to.destroy());
        }
    });
    await once(proxy.listen(0, '127.0.0.1'), 'listening');
    cable.url = Object.assign(url, { port: (proxy.address() as AddressInfo).port }).href;
    return cable;
}

(hasPostgres ? describe : describe.skip)(`PostgreSQL${hasPostgres ? '' : ` (${NO_POSTGRES})`}`, () => {
    let postgres: TemporaryPostgres;
    let databaseUrl: string;
    beforeAll(async () => void (postgres = await startPostgres()));
    afterAll(() => postgres.remove());
    beforeEach(async () => void (databaseUrl = (await createDatabase(postgres.url)).url));

    it('gets 503s while its connections are silent, recovers, and does not hold up a stop', async () => {
        const cable = await startCable(databaseUrl);
        const server = await startTestServer({ databaseUrl: cable.url, logLevel: 'silent' });
        const send = async (id: string) => (await server.post('/feed/games', { games: [scorebook({ id }).record()] })).status;
        try {
            cable.isSilent = true;
            const health = server.request('/health').then(({ status }) => status);
            expect(await Promise.all([send('a'), send('b'), send('c'), health])).toEqual([503, 503, 503, 503]);
            cable.isSilent = false;
            await eventually('a write to land', async () => (await send('a')) === 200);
            expect(await server.get('/health')).toMatchObject({ status: 'ok' });

            cable.isSilent = true;
            void server.request('/standings').catch(() => {});
        } finally {
            await server.close().finally(cable.close);
        }
    });

    it('gets 503s once its database has been dropped', async () => {
        const database = await createDatabase(postgres.url);
        const server = await startTestServer({ databaseUrl: database.url, logLevel: 'silent' });
        try {
            await database.drop();
            expect((await server.request('/health')).status).toBe(503);
            expect((await server.post('/feed/games', { games: [scorebook().record()] })).status).toBe(503);
        } finally {
            await server.close();
        }
    });

    it('stops the start, with the cause, when the database is not there', async () => {
        await expect(startTestServer({ databaseUrl: `${databaseUrl}_gone` })).rejects.toThrow(/DATABASE_URL.*does not exist/);
    });

    it('takes a copy of everything in SQLite, once', async () => {
        const folder = temporaryFolder();
        placeReleasedSqlite(folder.path);
        const { tokens, replies } = releasedAnswers();
        const headers = { authorization: `Bearer ${tokens.sqlite}` };
        const readAll = async (url: string) => {
            const bodies = Object.keys(replies).map(async (path) => (await fetch(url + path, { headers })).text());
            return (await Promise.all(bodies)).map((text) => JSON.parse(text.replace(/"epoch":"\w+"/, '"epoch":""')));
        };
        const sqlite = await startTestServer({ dataDir: folder.path });
        const code = await sqlite.addScorer('Sato');
        const before = await readAll(sqlite.url);
        await expect(copyToPostgres(folder.path, databaseUrl, () => {})).rejects.toThrow('Another server is using');
        await sqlite.close();

        await copyToPostgres(folder.path, databaseUrl, () => {});
        await expect(copyToPostgres(folder.path, databaseUrl, () => {})).rejects.toThrow('Copy into an empty one');
        const server = await startTestServer({ databaseUrl });
        try {
            expect(await readAll(server.url)).toEqual(before);
            expect((await server.request('/scorer', { headers: { authorization: `Bearer ${code}` } })).status).toBe(200);
            expect(await readFeedback({ dataDir: '', databaseUrl }, 10)).toHaveLength(1);
        } finally {
            await server.close().finally(folder.remove);
        }
    });
});
