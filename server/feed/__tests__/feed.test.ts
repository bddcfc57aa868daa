import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import type { DayDocument, GameDocument, GameEvent, GameUpdate } from '@/domain';
import { gameDocumentSchema } from '@/domain/schemas';
import { scorebook } from '@/domain/testing';
import { startTestServer, TEST_FEED_KEY, type TestServer } from '../../testing';

let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const game = (id = 'test-1') => server.get<GameDocument>(`/games/${id}`);
const outcomeOf = async (update: GameUpdate) => (await server.feed(update))[0]?.outcome;
const refusalOf = async (...games: unknown[]) => {
    const { status, body } = await server.post<{ error: object }>('/feed/games', { games });
    return { status, ...body.error };
};

describe('taking games', () => {
    it('serves what the engine makes of a whole log', async () => {
        const book = scorebook().homeRuns(1).halves(3).pitches('BC');
        expect(await server.feed(book.record())).toEqual([{ id: 'test-1', outcome: 'created', revision: 1 }]);
        const document = await game();
        expect(document).toEqual({ ...book.scored(), epoch: expect.any(String), revision: 1 });
        expect(gameDocumentSchema.safeParse(document).error).toBeUndefined();
    });

    it('changes nothing when the same thing comes again', async () => {
        const book = scorebook().pitches('BC');
        await server.feed(book.record());
        expect(await server.feed(book.record(), { id: book.id, put: book.take(), withdraw: ['never-sent'] })).toEqual([
            { id: 'test-1', outcome: 'unchanged', revision: 1 },
            { id: 'test-1', outcome: 'unchanged', revision: 1 },
        ]);
    });

    it('adds, replaces and withdraws events, so a score can go down', async () => {
        const book = scorebook().pitches('B');
        await server.feed({ ...book.record(), events: book.take() });
        const homeRun = book.homeRuns(1).take();
        await server.feed({ id: book.id, put: homeRun });
        expect((await game()).game.awayScore).toBe(1);

        const corrected = { ...book.events[2], result: 'called_strike' } as GameEvent;
        await server.feed({ id: book.id, put: [corrected], withdraw: homeRun.map(({ id }) => id) });
        expect(await game()).toMatchObject({ revision: 3, game: { awayScore: 0, balls: 0, strikes: 1 } });
    });

    it('makes one revision of several updates to a game in one batch', async () => {
        const { events, ...parts } = scorebook().pitches('BB').record();
        const receipt = await server.feed(parts, { id: parts.id, put: events });
        expect(receipt.map(({ outcome, revision }) => `${outcome} ${revision}`)).toEqual(['created 1', 'updated 1']);
        expect((await game()).game.balls).toBe(2);
    });

    it('keeps a box that comes before any header, and lists the game once it has one', async () => {
        const { id, header, players } = scorebook();
        const lines = [{ playerId: `${header.home.id}-b4`, batting: { ab: 4, h: 3 } }];
        expect(await outcomeOf({ id, box: { players, lines } })).toBe('created');
        expect((await server.request(`/games/${id}`)).status).toBe(404);
        expect((await server.get<DayDocument>('/games')).games).toEqual([]);

        await server.feed({ id, header, report: { status: 'final', score: { away: 1, home: 2 } } });
        expect(await game()).toMatchObject({ game: { coverage: 'box' }, batting: [{ values: { ab: 4, h: 3 } }] });
    });

    it('reads a gzipped body', async () => {
        const headers = { authorization: `Bearer ${TEST_FEED_KEY}`, 'content-encoding': 'gzip' };
        const body = gzipSync(JSON.stringify({ games: [scorebook().pitches('S').record()] }));
        expect((await server.request('/feed/games', { method: 'POST', headers, body })).status).toBe(200);
        expect((await game()).game.strikes).toBe(1);
    });

    it('takes every one of many writes that come at once', async () => {
        await server.feed(scorebook().record());
        const fouls = Array.from({ length: 20 }, (_, n): GameEvent => ({
            id: `f${n}`,
            order: 10 + n,
            kind: 'pitch',
            result: 'foul',
        }));
        await Promise.all(fouls.map((foul) => server.feed({ id: 'test-1', put: [foul] })));
        expect(await game()).toMatchObject({ revision: 21, pitches: fouls.map(({ id }) => ({ id })) });
    });
});

describe('source versions', () => {
    const storedGame = (pitches: string, version: number, id = 'test-1') => ({
        ...scorebook({ id }).pitches(pitches).record(),
        version,
    });

    it('ignores an older version', async () => {
        await server.feed(storedGame('BB', 2));
        expect(await outcomeOf(storedGame('B', 1))).toBe('stale');
        expect(await outcomeOf(storedGame('BB', 2))).toBe('unchanged');
        expect(await game()).toMatchObject({ revision: 1, game: { balls: 2 } });
    });

    it('takes only content not seen before on a tie', async () => {
        await server.feed(storedGame('B', 1));
        expect(await outcomeOf(storedGame('C', 1))).toBe('updated');
        expect(await outcomeOf(storedGame('B', 1))).toBe('stale');
        expect((await game()).game).toMatchObject({ balls: 0, strikes: 1 });
    });

    it('remembers a newer version that changed nothing', async () => {
        await server.feed(storedGame('B', 1));
        expect(await outcomeOf(storedGame('B', 3))).toBe('unchanged');
        expect(await outcomeOf(storedGame('C', 2))).toBe('stale');
    });

    it('weighs each part by its own version', async () => {
        await server.feed(storedGame('BB', 9));
        expect(await outcomeOf({ ...storedGame('B', 1), details: { attendance: 41_000 } })).toBe('updated');
        expect((await game()).game).toMatchObject({ balls: 2, attendance: 41_000 });
    });

    it('ends at the newest snapshot in whatever order and however often they come', async () => {
        const logs = ['B', 'CB', 'BBF', 'BSFF'];
        const orders = fc.sample(fc.array(fc.nat(3), { minLength: 1, maxLength: 6 }), { seed: 7, numRuns: 12 });
        for (const [run, order] of orders.entries()) {
            for (const version of order) await server.feed(storedGame(logs[version]!, version, `run-${run}`));
            const newest = scorebook({ id: `run-${run}` }).pitches(logs[Math.max(...order)]!);
            expect(await game(`run-${run}`)).toMatchObject(newest.scored());
        }
    });
});

describe('refusals', () => {
    it('names the field of a malformed body', async () => {
        const record = scorebook().pitches('B').record();
        const put = [{ ...record.events![2], speedKmh: 'fast' }];
        expect(await refusalOf(record, { id: 'test-2', put })).toEqual({
            status: 400,
            code: 'invalid_request',
            message: expect.stringMatching(/^games\[1\]\.put\[0\]\.speedKmh: /),
        });
        expect((await server.request('/games/test-1')).status).toBe(404);
    });

    it('refuses two events with one id', async () => {
        const record = scorebook().pitches('B').record();
        const refusal = await refusalOf({ ...record, events: [...record.events!, { ...record.events![2], order: 9 }] });
        expect(refusal).toMatchObject({ status: 400, message: 'games[0].events[3].id: e3 is used twice' });
    });

    it('refuses a whole batch for one impossible play, versions and all', async () => {
        const book = scorebook();
        await server.feed({ ...book.record(), version: 1 });
        const steal = { id: 'ghost', order: 50, kind: 'running', play: 'steal', moves: [{ from: 1, to: 2 }] };
        expect(await refusalOf(scorebook({ id: 'test-2' }).record(), { id: book.id, version: 9, put: [steal] })).toEqual({
            status: 422,
            code: 'impossible_play',
            gameId: 'test-1',
            eventId: 'ghost',
            reason: 'base_empty',
            playerIds: [],
            message: expect.stringMatching(/^Game test-1, event ghost: \w/),
        });
        expect((await server.request('/games/test-2')).status).toBe(404);
        expect(await server.feed({ ...book.pitches('B').record(), version: 2 })).toMatchObject([
            { outcome: 'updated', revision: 2 },
        ]);
    });

    it('refuses a log with no header', async () => {
        expect(await refusalOf({ id: 'test-1', put: scorebook().take() })).toMatchObject({ status: 422, code: 'header_missing' });
    });

    it.each(['', 'Bearer wrong', TEST_FEED_KEY])('refuses the authorization "%s"', async (authorization) => {
        for (const path of ['/feed/games', '/FEED/games', '/feed/players']) {
            const reply = await server.post(path, { games: [scorebook().record()] }, { authorization });
            expect(reply).toMatchObject({ status: 401, body: { error: { code: 'wrong_feed_key' } } });
        }
        expect((await server.request('/games/test-1')).status).toBe(404);
    });
});
