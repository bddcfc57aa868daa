import fc from 'fast-check';
import { DELAYS, scoreGame, STAT_SCOPES, type AlertPage, type HeadedRecord } from '@/domain';
import { scorebook } from '@/domain/testing';
import { startTestServer, type TestServer } from '../testing';

// The importers are fuzzed beside their own tests, as far as the schema and the engine that this server would apply.

const RUNS = { seed: 2027, numRuns: Number(process.env.FUZZ_RUNS ?? 100) };
const AWKWARD = [
    undefined,
    null,
    0,
    -1,
    4,
    99,
    1e308,
    '',
    'constructor',
    '\ud800',
    '\0',
    '0000-01-01',
    '9999-12-31T23:59:59-23:59',
];

type Tree = Record<string, unknown>;

const copyOf = (value: unknown) => JSON.parse(JSON.stringify(value ?? null));
const placesIn = (tree: Tree): [Tree, string][] =>
    Object.entries(tree).flatMap(([key, value]) => [
        [tree, key],
        ...(value && typeof value === 'object' ? placesIn(value as Tree) : []),
    ]);

/** Copies with a few values changed. Half take another value of the same field, which passes the schema and so goes deeper. */
function damagedCopiesOf(sound: object): Tree[] {
    const change = fc.tuple(fc.nat(), fc.nat(), fc.option(fc.oneof(fc.constantFrom(...AWKWARD), fc.jsonValue()), { freq: 2 }));
    return fc.sample(fc.array(change, { minLength: 1, maxLength: 3 }), RUNS).map((changes) => {
        const copy = copyOf(sound);
        const places = placesIn(copy);
        for (const [where, from, junk] of changes) {
            const [parent, key] = places[where % places.length]!;
            const alike = places.filter(([, other]) => other === key).map(([owner]) => owner[key]);
            parent[key] = junk ?? copyOf(alike[from % alike.length]);
        }
        return copy;
    });
}

const book = scorebook().play('single').run('steal', '1-2').substitute('away', 'pinch_hitter', 's1').homeRuns(1).halves(1);
const { id, players, ...parts } = book.status('suspended', { resumesAt: '2027-07-11T04:00:00Z' }).record();
const club = book.header.home.id;

let server: TestServer;
beforeEach(async () => {
    server = await startTestServer();
    await server.feed(book.record());
});
afterEach(() => server.close());

/** Gives the statuses that were met. What `watched` shows must not change with a refusal. */
async function sendAll(path: string, bodies: unknown[], watched: string): Promise<number[]> {
    const statuses = new Set<number>();
    let before = await server.get(watched);
    for (const body of bodies) {
        const reply = await server.post(path, body);
        const after = await server.get(watched);
        expect(reply.status).toBeLessThan(500);
        if (reply.status !== 200) expect([reply.body, after]).toEqual([{ error: expect.anything() }, before]);
        statuses.add(reply.status);
        before = after;
    }
    return [...statuses].sort();
}

async function expectGameToBeWhole() {
    const { record } = await server.get<{ record: HeadedRecord }>(`/games/${id}/record`);
    expect(await server.get(`/games/${id}`)).toMatchObject(scoreGame(record));
}

describe('a fuzzed request gets no 500, and lands whole or not at all:', () => {
    it('games', async () => {
        const games = damagedCopiesOf({ ...parts, report: { status: 'live' } });
        const batches = games.map((game) => ({ games: [{ id, players, ...game }] }));
        expect(await sendAll('/feed/games', batches, `/games/${id}/record`)).toEqual([200, 400, 422]);
        await expectGameToBeWhole();
    });

    it('a finished game with official lines, which also goes into the figures across games', async () => {
        const rules = { ...book.header.rules, innings: 1 };
        const { players: _players, ...short } = scorebook({ id: 'short', date: '2027-07-09', rules }).homeRuns(1).finish().record();
        const [win, loss] = [book.player('away', 'p1'), book.player('home', 'p1')];
        const lines = [
            { playerId: win, pitching: { outs: 3, er: 0 }, isStarter: true, runningTotals: { w: 1 } },
            { playerId: loss, pitching: { outs: 3, er: 1 }, isStarter: false, runningTotals: { l: 2 } },
            { playerId: book.player('away', 'b1'), batting: { pa: 1, ab: 1, h: 1 }, slot: 1, position: 'CF' },
        ];
        const games = damagedCopiesOf({
            header: short.header,
            details: { probableStarters: { away: win, home: loss }, attendance: 9 },
            report: { status: 'final', score: { away: 1, home: 0 }, decisions: { win, loss, save: null, holds: [] } },
            before: [{ playerId: win, pitching: { outs: 30, w: 2 } }],
            box: { players: [], lines },
        });
        const batches = games.map((game, n) => ({
            games: [{ id: short.id, players, events: n % 2 ? [] : short.events, ...game }],
        }));
        expect(await sendAll('/feed/games', batches, `/games/${id}/stats?scope=season`)).toEqual(
            expect.arrayContaining([200, 400])
        );
    });

    it('a roster', async () => {
        const entries = ['b1', 'b2', 'p1'].map((role, n) => ({
            id: book.player('away', role),
            season: 2026 + n,
            nameJa: `選手${n}`,
            number: `${n}`,
            bats: 'LRS'[n],
        }));
        expect(await sendAll('/feed/players', damagedCopiesOf({ players: entries }), `/games/${id}/record`)).toEqual([200, 400]);
        await expectGameToBeWhole();
    });

    it('videos', async () => {
        const videos = ['highlight', 'interview', 'stream'].map((kind, n) => {
            return { id: `v${n}`, gameId: id, kind, title: kind, url: `https://example.com/${n}.mp4`, durationSec: n };
        });
        expect(await sendAll('/feed/videos', damagedCopiesOf({ videos }), `/games/${id}/videos`)).toEqual([200, 400]);
    });

    it('notices', async () => {
        const notices = ['general_news', 'fav_contract', 'mlb_recommendation'].map((key, n) => {
            return { id: `n${n}`, key, teamId: club, gameId: id, text: { en: key, ja: `お知らせ${n}` } };
        });
        expect(await sendAll('/feed/notices', damagedCopiesOf({ notices }), '/alerts?after=0')).toEqual([200, 400]);
        expect((await server.get<AlertPage>('/alerts?after=0')).alerts.length).toBeGreaterThanOrEqual(notices.length);
    });

    it('a read', async () => {
        const junk = fc.constantFrom('', '%', '%00', '%ED%A0%80', '__proto__', '-1', '1e99', 'x'.repeat(100), '1&delay=0');
        const mostly = (...sound: unknown[]) => fc.oneof({ weight: 7, arbitrary: fc.constantFrom(...sound) }, junk);
        const routes = ['/games', '/standings', '/alerts', '/teams/*/summary', '/teams/*/calendar'].concat(
            ['', '/record', '/stats', '/history', '/videos', '/mvp'].map((part) => `/games/*${part}`)
        );
        const query = fc.record({
            date: mostly('2027-07-10', '0000-01-01', '0099-03-01', '9999-12-31'),
            month: mostly('2027-07', '0000-01', '9999-12'),
            scope: mostly(...STAT_SCOPES),
            delay: mostly(...DELAYS),
            after: mostly(0, 2 ** 31, Number.MAX_SAFE_INTEGER),
        });
        const statuses = new Set<number>();
        for (const [route, name, fields] of fc.sample(fc.tuple(fc.constantFrom(...routes), mostly(id, club), query), RUNS)) {
            const pairs = Object.entries(fields).map((pair) => pair.join('='));
            statuses.add((await server.request(`${route.replace('*', String(name))}?${pairs.join('&')}`)).status);
        }
        expect([...statuses].sort()).toEqual([200, 400, 404]);
    });
});
