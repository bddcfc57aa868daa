import type { AlertList, DayDocument, GameDocument, MvpPoll } from '@/domain';
import { scorebook } from '@/domain/testing';
import { sqliteFile } from '../../db/openStorage';
import { readSqlite } from '../../db/sqlite';
import { follow, startTestServer, type TestServer } from '../../testing';
import { temporaryFolder } from '../../testing/serverProcess';

let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const final = (id: string, date = '2027-07-10') => scorebook({ id, date }).time(server.clock.now).homeRuns(1).finish().record();
const remove = (id: string, key = server.feedKey) =>
    server.request(`/feed/games/${id}`, { method: 'DELETE', headers: { authorization: `Bearer ${key}` } });

describe('removing a game', () => {
    it('leaves lists, standings and figures as if it had never been sent', async () => {
        const paths = ['/standings', '/teams/npb-5/summary', '/teams/npb-5/calendar?month=2027-07', '/games?date=2027-07-09'];
        const read = async () => {
            const replies = await Promise.all([...paths, '/games/kept/stats?scope=season'].map(server.get));
            return JSON.stringify(replies, (key, value) => (key === 'revision' ? undefined : value));
        };
        await server.feed(final('kept'));
        const before = await read();
        await server.feed(final('mistake', '2027-07-09'));
        expect(await read()).not.toBe(before);

        expect(await remove('mistake')).toMatchObject({ status: 200, body: { id: 'mistake' } });
        expect(await read()).toBe(before);
        for (const rest of ['', '?delay=120', '/record', '/stats', '/videos', '/mvp']) {
            expect((await server.request(`/games/mistake${rest}`)).status).toBe(404);
        }
    });

    it('keeps its alerts from a fan who is watching with a delay', async () => {
        await server.feed(final('kept'), final('mistake'));
        await remove('mistake');
        server.clock.now += 30_000;
        const { alerts } = await server.get<AlertList>('/alerts?delay=30');
        expect(new Set(alerts.map(({ gameId }) => gameId))).toEqual(new Set(['kept']));
    });

    it('takes it off an open list, at any delay', async () => {
        await server.feed(final('kept'), final('mistake'));
        const lists = await Promise.all(['/games', '/games?delay=60'].map((path) => follow<DayDocument>(server.url, path)));
        await remove('mistake');
        for (const list of lists) {
            expect(list.document).toEqual(await list.catchUp());
            expect(list.document.games.map(({ id }) => id)).toEqual(['kept']);
        }
    });

    it('lets its id start afresh, with a higher revision and none of its plays, votes or videos', async () => {
        await server.post('/feed/games', {
            games: [{ ...final('again'), version: 9, details: { attendance: 5 } }],
            writer: 'first',
        });
        const { token } = (await server.post<{ token: string }>('/auth/anonymous', {})).body;
        await server.post('/games/again/mvp', { playerId: 'npb-5-b1' }, { authorization: `Bearer ${token}` });
        const videos = [{ id: 'clip', gameId: 'again', kind: 'highlight', title: 'Lead-off', url: '/clip.mp4' }];
        await server.post('/feed/videos', { videos });
        expect(await server.get<MvpPoll>('/games/again/mvp')).toMatchObject({ totalVotes: 1 });

        await remove('again');
        expect((await server.post('/feed/videos', { videos })).status).toBe(400);
        const book = scorebook({ id: 'again' }).pitches('B');
        expect(await server.feed({ ...book.record(), version: 1 })).toEqual([{ id: 'again', outcome: 'created', revision: 3 }]);
        expect(await server.get<GameDocument>('/games/again?delay=30')).toMatchObject({ pitches: [] });
        server.clock.now += 30_000;
        expect(await server.get<GameDocument>('/games/again?delay=30')).toMatchObject(book.scored());
        await server.feed(final('again'));
        expect(await server.get('/games/again/mvp')).toMatchObject({ totalVotes: 0 });
        expect(await server.get('/games/again/videos')).toEqual([]);
    });

    it.each([
        ['keeps its record in the database', false, 2],
        ["frees its room in the demo's database", true, 1],
    ])('%s', async (_, isDemo, rows) => {
        const folder = temporaryFolder();
        await server.close();
        server = await startTestServer({ dataDir: folder.path, isDemo });
        for (const record of [final('old'), final('later')]) {
            await server.feed({ ...record, header: { ...record.header, isDemo } });
            await remove(record.id);
            server.clock.now += 121_000;
        }
        const db = readSqlite(sqliteFile(folder.path, isDemo));
        const rowsIn = (table: 'game_changes' | 'history_lines') =>
            db.selectFrom(table).selectAll().where('game_id', '=', 'old').execute();
        expect(await rowsIn('game_changes')).toHaveLength(rows);
        expect(await rowsIn('history_lines')).toEqual([]);
        await Promise.all([db.destroy(), server.close()]);
        folder.remove();
    });

    it('needs the feed key and a game', async () => {
        await server.feed(final('kept'));
        const statuses = [await remove('kept', 'wrong'), await remove('none'), await remove('kept'), await remove('kept')];
        expect(statuses.map(({ status }) => status)).toEqual([401, 404, 200, 404]);
    });
});
