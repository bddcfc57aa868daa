import { once } from 'node:events';
import type { AlertList, DayDocument, GameDocument, GameEvent } from '@/domain';
import { scorebook } from '@/domain/testing';
import { createDatabase, eventually, fireAlert, follow, openSocket, startTestServer, type TestServer } from '../testing';
import { hasPostgres, NO_POSTGRES, startPostgres, type TemporaryPostgres } from '../testing/postgres';
import { closeScreens, openScreen } from './appScreen';

const foul = (n: number): GameEvent => ({ id: `f${n}`, order: 10 + n, kind: 'pitch', result: 'foul' });

(hasPostgres ? describe : describe.skip)(`two servers on PostgreSQL${hasPostgres ? '' : ` (${NO_POSTGRES})`}`, () => {
    let postgres: TemporaryPostgres;
    let databaseUrl: string;
    let east: TestServer;
    let west: TestServer;
    const start = () => startTestServer({ databaseUrl, logLevel: 'silent' });

    beforeAll(async () => void (postgres = await startPostgres()));
    afterAll(() => postgres.remove());
    beforeEach(async () => {
        databaseUrl = (await createDatabase(postgres.url)).url;
        [east, west] = await Promise.all([start(), start()]);
        await east.feed(scorebook().record());
    });
    afterEach(closeScreens);
    afterEach(() => Promise.all([east.close(), west.close()]));

    async function expectBothToShow(screen: { document: GameDocument | DayDocument }, path: string) {
        await eventually('both to agree', async () => {
            const loads = await Promise.all([east, west].map((server) => server.get<GameDocument>(path)));
            return loads.every(({ revision }) => revision === screen.document.revision);
        });
        for (const server of [east, west]) expect(await server.get(path)).toEqual(screen.document);
    }

    it('take writes at the same time, and show every one to the fans on both', async () => {
        const game = await follow<GameDocument>(west.url, '/games/test-1');
        const day = await follow<DayDocument>(east.url, '/games');
        await Promise.all(Array.from({ length: 20 }, (_, n) => (n % 2 ? east : west).feed({ id: 'test-1', put: [foul(n)] })));

        await eventually('every pitch', () => game.document.pitches.length === 20);
        await expectBothToShow(game, '/games/test-1');
        await expectBothToShow(day, '/games');
        expect(game.document.revision).toBe(21);
    });

    it('pass a notice to the fans on the other', async () => {
        const list = await follow<AlertList>(west.url, '/alerts');
        await fireAlert(east, 'general_news');
        await eventually('the notice', () => list.document.alerts.some(({ key }) => key === 'general_news'));
        expect(list.document).toEqual(await east.get('/alerts'));
    });

    it('outlast a restart of PostgreSQL, and lose nothing that they acknowledged', async () => {
        const screen = await follow<GameDocument>(west.url, '/games/test-1');
        const lists = await Promise.all([east, west].map(({ url }) => openScreen(url, '/games?date=2027-07-10')));
        const acknowledged: string[] = [];
        let sent = 0;
        const write = async () => {
            const pitch = foul(sent++);
            const { status } = await east.post('/feed/games', { games: [{ id: 'test-1', put: [pitch] }] });
            if (status === 200) acknowledged.push(pitch.id);
            else expect(status).toBe(503);
            return status === 200;
        };
        await write();
        await eventually('the first pitch', () => screen.document.revision === 2);
        await Promise.all([postgres.halt(), eventually('a refusal', async () => !(await write()))]);

        await postgres.start();
        await eventually('a write to land', write);
        await eventually('the last pitch', () => screen.document.pitches.at(-1)?.id === acknowledged.at(-1));
        await expectBothToShow(screen, '/games/test-1');
        expect(screen.document.pitches.map(({ id }) => id)).toEqual(expect.arrayContaining(acknowledged));
        for (const list of lists) await list.expectFresh();
    });

    it('stop cleanly while PostgreSQL is away', async () => {
        const closed = once(await openSocket(`${west.url}/games/test-1`), 'close');
        await postgres.halt();
        await Promise.all([east.close(), west.close()]).finally(postgres.start);
        expect((await closed)[0]).toBe(1001);
    });

    it('catch up on what was written while they were not listening', async () => {
        const screen = await follow<GameDocument>(west.url, '/games/test-1');
        const listeners = "from pg_stat_activity where query like 'listen %'";
        await postgres.run('psql', [databaseUrl, '-c', `select pg_terminate_backend(pid) ${listeners}`]);
        await east.feed({ id: 'test-1', put: [foul(1)] });
        await eventually('the pitch', () => screen.document.pitches.length === 1);
        await eventually('both to listen again', async () => {
            return Number(await postgres.run('psql', [databaseUrl, '-tc', `select count(*) ${listeners}`])) === 2;
        });
    });

    it('keep their epoch across a restart, and get a new one from a restored dump', async () => {
        const before = await east.get<GameDocument>('/games/test-1');
        await Promise.all([east.close(), west.close()]);
        east = await start();
        expect(await east.get('/games/test-1')).toEqual(before);
        await east.close();

        const dump = await postgres.run('pg_dump', ['--clean', '--inserts', databaseUrl]);
        await postgres.run('psql', [databaseUrl, '-c', dump.replace(/^\\.*$/gm, '')]);
        east = await start();
        expect(await east.get('/games/test-1')).toEqual({ ...before, epoch: expect.not.stringContaining(before.epoch) });
    });
});
