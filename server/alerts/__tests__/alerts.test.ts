import { CLUBS, NOTICE_KEYS, NOTIF_KEYS, topicOf, topicsOf, type AlertPage, type Team } from '@/domain';
import { scorebook, type ScorebookOptions } from '@/domain/testing';
import { startTestServer, type TestServer } from '../../testing';

const TIGERS = CLUBS[4] as Team;
let server: TestServer;

const read = (query = 'after=0') => server.get<AlertPage>(`/alerts?${query}`);
const fresh = async (send: () => Promise<unknown>) => {
    const { cursor } = await read('');
    await send();
    return (await read(`after=${cursor}`)).alerts;
};

async function playOut(options: ScorebookOptions) {
    const book = scorebook({ startTime: '2027-07-10T10:05:00Z', lineups: false, ...options }).time(server.clock.now);
    const players = book.players.map((player) => ({ ...player, isJapanese: true }));
    const probableStarters = { away: book.player('away', 'p1'), home: book.player('home', 'p1') };
    await server.feed({ ...book.record(), players, details: { probableStarters } });
    const steps = [
        () => book.lineups(),
        () => book.play('double'),
        () => book.homeRuns(1).halves(1).homeRuns(1).substitute('away', 'pitcher', 'p2'),
        () => book.halves(5),
        () => book.finish(),
    ];
    for (const step of steps) await server.feed({ id: book.id, put: step().take() });
    return book;
}

beforeAll(async () => {
    server = await startTestServer();
    await playOut({ id: 'pro' });
    await playOut({ id: 'farm', isFarm: true, away: { ...TIGERS, id: 'farm-5', clubId: TIGERS.id } });
    await playOut({ id: 'mlb', genre: 'mlb' });
    await playOut({ id: 'national', genre: 'national', away: { ...TIGERS, id: 'japan', name: 'Japan' } });
    await server.post('/feed/notices', {
        notices: NOTICE_KEYS.map((key) => ({ id: 'n1', key, teamId: TIGERS.id, text: { en: 'News' } })),
    });
});
afterAll(() => server.close());

test.each(NOTIF_KEYS)('%s reaches a fan who has it on, and not one who has it off', async (key) => {
    const { alerts } = await read();
    const heard = (isOn: boolean) =>
        alerts.some((alert) => alert.key === key && topicsOf({ [key]: isOn }, TIGERS.id).includes(topicOf(key, alert.teamId)));
    expect([heard(true), heard(false)]).toEqual([true, false]);
});

test('a farm game gives only its start and result', async () => {
    const keys = (await read()).alerts
        .filter(({ gameId, teamId }) => gameId === 'farm' && teamId === TIGERS.id)
        .map(({ key }) => key);
    expect(keys).toEqual(['fav_game_start_farm', 'fav_game_result_farm']);
});

test('a run is told once, even when it is taken back and sent again under another id', async () => {
    const book = scorebook({ id: 'again' }).time(server.clock.now).homeRuns(1);
    const alerts = await fresh(async () => {
        await server.feed(book.record());
        await server.feed({ id: book.id, events: book.events.map((event) => ({ ...event, id: `x${event.id}` })) });
    });
    expect(alerts.filter(({ key }) => key === 'fav_runs_scored')).toMatchObject([
        { teamId: TIGERS.id, scene: { score: { away: 1 } } },
    ]);
});

test('importing old games tells nothing', async () => {
    const timed = scorebook({ id: 'old', date: '2027-07-01' }).time('2027-07-01T09:00:00Z').homeRuns(1).finish();
    const untimed = scorebook({ id: 'older', date: '2027-06-01' }).homeRuns(1).finish();
    expect(await fresh(() => server.feed(timed.record(), untimed.record()))).toEqual([]);
});

test("a club's notice needs its club, and every notice the feed key", async () => {
    const body = { notices: [{ id: 'n2', key: 'fav_contract', text: { en: 'Signed' } }] };
    expect((await server.post('/feed/notices', body)).status).toBe(400);
    expect((await server.post('/feed/notices', body, { authorization: 'Bearer wrong' })).status).toBe(401);
});

test("an alert waits out the fan's delay", async () => {
    expect(await read('after=0&delay=30')).toMatchObject({ cursor: 0, alerts: [] });
    server.clock.now += 30_000;
    expect(await read('after=0&delay=30')).toEqual(await read());
});
