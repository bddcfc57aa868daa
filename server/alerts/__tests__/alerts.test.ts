import { ALERT_LIFE_MS, CLUBS, type AlertList, type NotifKey, type Team } from '@/domain';
import { scorebook } from '@/domain/testing';
import { fireAlert, startTestServer, type TestServer } from '../../testing';

const TIGERS = CLUBS[4] as Team;
const DAY_MS = 24 * 3_600_000;
const NEWS = { id: 'n1', key: 'general_news', text: { en: 'News' } };

let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const read = (query = '') => server.get<AlertList>(`/alerts?${query}`);
const told = async (key: NotifKey) => (await read()).alerts.filter((alert) => alert.key === key);
const post = (...notices: object[]) => server.post('/feed/notices', { notices });

describe('game alerts', () => {
    it('gives only the start and the result of a farm game', async () => {
        await fireAlert(server, 'fav_game_start_farm');
        const keys = (await read()).alerts.filter(({ teamId }) => teamId === TIGERS.id).map(({ key }) => key);
        expect(keys).toEqual(['fav_game_start_farm', 'fav_game_result_farm']);
    });

    it('tells a run once, when it is sent again with other words or under another id', async () => {
        const book = scorebook().time(server.clock.now).homeRuns(1);
        await server.feed(book.record());
        const { revision } = await read();
        const reworded = book
            .take()
            .flatMap((event) =>
                event.kind === 'result' ? { ...event, ball: { position: 'CF' as const, path: 'line' as const } } : []
            );
        expect(await server.feed({ id: book.id, put: reworded })).toMatchObject([{ outcome: 'updated' }]);
        await server.feed({ id: book.id, events: book.events.map((event) => ({ ...event, id: `x${event.id}` })) });
        expect(await told('fav_runs_scored')).toMatchObject([{ teamId: TIGERS.id, scene: { score: { away: 1 } } }]);
        expect(await read()).toMatchObject({ revision });
    });

    it('tells the real first run, after one that was taken back', async () => {
        await server.feed(scorebook().time(server.clock.now).homeRuns(1).record());
        await server.feed(scorebook().time(server.clock.now).halves(2).homeRuns(1).record());
        expect((await told('fav_runs_scored')).map(({ scene }) => scene?.when?.inning)).toEqual([1, 2]);
    });

    it('tells a walk-off run from a feed that gives no times', async () => {
        const book = scorebook().halves(17);
        await server.feed(book.record());
        await server.feed(book.homeRuns(1).record());
        expect([await told('fav_runs_allowed'), await told('fav_game_result')].map(({ length }) => length)).toEqual([1, 2]);
    });

    it('tells each showing of a replay afresh', async () => {
        for (const startTime of ['2027-07-10T09:58:00Z', '2027-07-10T09:59:00Z']) {
            await server.feed(scorebook({ isReplay: true, startTime }).time(startTime).homeRuns(1).record());
        }
        expect(await told('fav_runs_scored')).toHaveLength(2);
    });

    it('tells nothing of two other countries, whatever their names', async () => {
        const nation = (id: string): Team => ({ ...TIGERS, id, name: `${id} in Japan`, league: 'national', isJapan: false });
        const book = scorebook({ genre: 'national', away: nation('Cuba'), home: nation('Mexico') });
        await server.feed(book.time(server.clock.now).homeRuns(1).record());
        expect((await read()).alerts).toEqual([]);

        const header = { ...book.header, away: { ...nation('Cuba'), isJapan: undefined } };
        expect(await server.post('/feed/games', { games: [{ id: book.id, header }] })).toMatchObject({
            status: 400,
            body: { error: { message: expect.stringContaining('isJapan') } },
        });
    });

    it('tells nothing when old games are imported', async () => {
        const timed = scorebook({ id: 'old', date: '2027-07-01' }).time('2027-07-01T09:00:00Z').homeRuns(1).finish();
        const untimed = scorebook({ id: 'older', date: '2027-06-01' }).homeRuns(1).finish();
        await server.feed(timed.record(), untimed.record());
        expect((await read()).alerts).toEqual([]);
    });
});

describe('notices', () => {
    it('refuses the whole batch for a missing club, an unknown game or a wrong key', async () => {
        const replies = [
            await post(NEWS, { ...NEWS, key: 'fav_contract' }),
            await post(NEWS, { ...NEWS, id: 'n2', gameId: 'unknown' }),
            await server.post('/feed/notices', { notices: [NEWS] }, { authorization: 'Bearer wrong' }),
        ];
        expect(replies.map(({ status }) => status)).toEqual([400, 400, 401]);
        expect((await read()).alerts).toEqual([]);
    });

    it('is taken by the demo too', async () => {
        await server.close();
        server = await startTestServer({ isDemo: true });
        await post(NEWS);
        expect(await told('general_news')).toHaveLength(1);
    });

    it('is remembered for a week, and then dropped', async () => {
        const toldAfter = async (days: number) => {
            server.clock.now += days * DAY_MS;
            await fireAlert(server, 'hs_today_results');
            await post(NEWS, NEWS);
            return (await told('general_news')).length;
        };
        expect([await toldAfter(0), await toldAfter(6), await toldAfter(2)]).toEqual([1, 0, 1]);
    });
});

describe('the list', () => {
    it('gives what came after a cursor', async () => {
        await post(NEWS);
        const { cursor } = await read();
        await fireAlert(server, 'fav_contract');
        expect((await read(`after=${cursor}`)).alerts).toMatchObject([{ key: 'fav_contract', position: cursor + 1 }]);
    });

    it("holds an alert back for the fan's delay, then shows it for ten minutes, at a higher revision each time", async () => {
        await post(NEWS);
        const after = (ms: number) => {
            server.clock.now += ms;
            return read('delay=30');
        };
        const steps = [await after(29_999), await after(1), await after(ALERT_LIFE_MS - 1), await after(1)];
        expect(steps.map(({ alerts }) => alerts.length)).toEqual([0, 1, 1, 0]);
        expect(steps.slice(1).map(({ revision }, index) => Math.sign(revision - steps[index]!.revision))).toEqual([1, 0, 1]);
    });

    it('gives only the topics asked for, and stands still while others have news', async () => {
        const query = `topics=general_news,fav_contract.${TIGERS.id}`;
        await fireAlert(server, 'fav_contract');
        const before = await read(query);
        await post({ ...NEWS, key: 'fav_contract', teamId: 'npb-1' }, { ...NEWS, key: 'mlb_recommendation' });
        expect(await read(query)).toEqual(before);
        await post(NEWS);
        expect((await read(query)).alerts.map(({ key }) => key)).toEqual(['fav_contract', 'general_news']);
        expect((await server.request('/alerts?topics=fav_contract')).status).toBe(400);
    });

    it('gives a new alert a higher revision than any seen while the clock ran ahead', async () => {
        await post(NEWS, { ...NEWS, id: 'n2' }, { ...NEWS, id: 'n3' });
        server.clock.now += 3_600_000;
        const { revision } = await read('topics=general_news');
        server.clock.now -= 3_600_000;
        await post({ ...NEWS, id: 'n4' });
        expect((await read('topics=general_news')).revision).toBeGreaterThan(revision);
    });
});
