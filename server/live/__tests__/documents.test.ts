import { japanMidnight, entityTagOf, scoreGame, type DayDocument, type GameDocument, type HeadedRecord } from '@/domain';
import { dayDocumentSchema } from '@/domain/schemas';
import { scorebook } from '@/domain/testing';
import { follow, startTestServer, type TestServer } from '../../testing';

let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const day = (date: string) => server.get<DayDocument>(`/games?date=${date}`);
const idsOn = async (date: string) => (await day(date)).games.map(({ id }) => id);

describe('a game', () => {
    it('answers 304 until it changes', async () => {
        const book = scorebook();
        await server.feed(book.record());
        const first = await server.request<GameDocument>('/games/test-1');
        expect(first.headers.get('etag')).toBe(entityTagOf(first.body));
        const poll = () => server.request('/games/test-1', { headers: { 'if-none-match': entityTagOf(first.body) } });

        expect(await poll()).toMatchObject({ status: 304, body: '' });
        await server.feed(book.pitches('B').record());
        expect(await poll()).toMatchObject({ status: 200, body: { revision: 2 } });
    });

    it('is compressed only for a client that asks', async () => {
        await server.feed(scorebook().record());
        const encodingFor = async (accepted: string) =>
            (await server.request('/games/test-1', { headers: { 'accept-encoding': accepted } })).headers.get('content-encoding');
        expect(await Promise.all(['br, gzip', 'identity', 'gzip;q=0'].map(encodingFor))).toEqual(['gzip', null, null]);
    });

    it('carries the headers of any other JSON reply, and none that only a page needs', async () => {
        await server.feed(scorebook().record());
        for (const path of ['/games/test-1', '/games/missing', '/health', '/nowhere']) {
            const headers = Object.fromEntries((await server.request(path)).headers);
            expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'access-control-allow-origin': '*' });
            expect(headers).not.toHaveProperty('content-security-policy');
        }
        const preflight = await server.request('/games/test-1', {
            method: 'OPTIONS',
            headers: { 'access-control-request-headers': 'authorization' },
        });
        expect(preflight.headers.get('access-control-allow-headers')).toBe('authorization');
    });

    it('gives a record that folds into the same game', async () => {
        await server.feed(scorebook().homeRuns(2).record());
        const { record, ...standing } = await server.get<{ record: HeadedRecord }>('/games/test-1/record');
        expect({ ...standing, ...scoreGame(record) }).toEqual(await server.get('/games/test-1'));
    });

    it.each([
        ['/games/missing', 404, /missing/],
        ['/games/%00', 404, /no game/],
        ['/games/missing/record', 404, /missing/],
        ['/nowhere', 404, /address/],
        ['/games?date=2027-02-30', 400, /^date: /],
        ['/games/test-1?delay=7', 400, /^delay: /],
        ['/games?delay=15&delay=30', 400, /^delay: /],
    ])('refuses %s', async (path, status, message) => {
        const error = { code: expect.any(String), message: expect.stringMatching(message) };
        expect(await server.request(path)).toMatchObject({ status, body: { error } });
    });
});

describe("a day's list", () => {
    it('is today in Japan unless a date is given', async () => {
        server.clock.now = Date.parse('2027-07-10T15:00:00Z');
        expect(await server.get('/games')).toMatchObject({ date: '2027-07-11', revision: 0, games: [] });
    });

    it("does not pass yesterday's list off as today's", async () => {
        const headers = { 'if-none-match': (await server.request('/games')).headers.get('etag')! };
        server.clock.now += 86_400_000;
        expect(await server.request('/games', { headers })).toMatchObject({ status: 200, body: { date: '2027-07-11' } });
    });

    it('carries each team once, and only the players whom its games name', async () => {
        const book = scorebook().pitches('B');
        await server.feed(book.record(), scorebook({ id: 'test-2', lineups: false }).record());
        const list = await day('2027-07-10');
        expect(dayDocumentSchema.safeParse(list).error).toBeUndefined();
        expect(list.teams).toEqual([book.header.away, book.header.home]);
        const named = [book.player('away', 'b1'), book.player('away', 'p1'), book.player('home', 'p1')];
        expect(list.players.map(({ id }) => id).sort()).toEqual(named.sort());
    });

    it('goes by start, then game number, then id, with no fixed start last', async () => {
        const games = [
            { id: 'a-third', startTime: null, gameNumber: 3 },
            { id: 'b-second', startTime: null, gameNumber: 2 },
            { id: 'd-evening', startTime: '2027-07-10T09:00:00Z' },
            { id: 'c-evening', startTime: '2027-07-10T09:00:00Z' },
            { id: 'e-noon', startTime: '2027-07-10T12:00:00+09:00' },
        ];
        await server.feed(...games.map((game) => scorebook({ ...game, lineups: false }).record()));
        expect(await idsOn('2027-07-10')).toEqual(['e-noon', 'c-evening', 'd-evening', 'b-second', 'a-third']);
    });

    it('holds a game that is still live after midnight, until it ends', async () => {
        const book = scorebook().halves(17);
        await server.feed(book.record());
        const tomorrow = await follow<DayDocument>(server.url, '/games?date=2027-07-11');
        await server.feed(book.pitches('B').record());
        expect(await day('2027-07-11')).toMatchObject({ revision: 0, games: [] });

        server.clock.now = japanMidnight('2027-07-11');
        const overnight = await tomorrow.catchUp();
        expect(tomorrow.document.games).toMatchObject([{ id: 'test-1', date: '2027-07-10', balls: 1 }]);

        await server.feed(book.finish().record());
        expect((await tomorrow.catchUp()).revision).toBeGreaterThan(overnight.revision);
        expect(tomorrow.document.games).toEqual([]);
        expect(await idsOn('2027-07-10')).toEqual(['test-1']);
    });

    it('holds a suspended game on the day that it resumes, beside the new game', async () => {
        const stopped = scorebook().halves(10).pitches('BB').status('suspended', { resumesAt: '2027-07-12T04:00:00Z' });
        await server.feed(stopped.record(), scorebook({ id: 'test-2', date: '2027-07-12' }).record());
        server.clock.now = japanMidnight('2027-07-12');
        expect((await day('2027-07-12')).games).toMatchObject([{ id: 'test-1', inning: 6, balls: 2 }, { id: 'test-2' }]);
        expect(await idsOn('2027-07-11')).toEqual([]);
        expect(await idsOn('2027-07-10')).toEqual(['test-1']);
    });

    it('lets go of a game that moves to another date', async () => {
        await server.feed(scorebook().record());
        const before = await day('2027-07-10');
        await server.feed(scorebook({ date: '2027-07-20' }).record());
        expect(await day('2027-07-10')).toMatchObject({ games: [], teams: [] });
        expect((await day('2027-07-10')).revision).toBeGreaterThan(before.revision);
        expect(await idsOn('2027-07-20')).toEqual(['test-1']);
    });
});
