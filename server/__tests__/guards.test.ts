import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { scoreGame, type GameEvent, type HeadedRecord } from '@/domain';
import { FEED_LIMITS } from '@/domain/schemas';
import { scorebook } from '@/domain/testing';
import { createLogger } from '../config/logger';
import type { ServerOptions } from '../server';
import { startTestServer, TEST_FEED_KEY, type TestServer } from '../testing';

let server: TestServer;
const start = async (options?: ServerOptions) => (server = await startTestServer(options));
afterEach(() => server.close());

const postRaw = (body: BodyInit, headers = {}) =>
    server.request('/feed/games', { method: 'POST', body, headers: { authorization: `Bearer ${TEST_FEED_KEY}`, ...headers } });
const refusal = (status: number, message = /./) => ({
    status,
    body: { error: { code: expect.any(String), message: expect.stringMatching(message) } },
});

describe('limits', () => {
    it('refuses a body over the limit, also one that only inflates past it', async () => {
        await start({ limits: { feedBodyBytes: 100_000 } });
        expect(await postRaw(' '.repeat(100_001))).toMatchObject(refusal(413, /100000 bytes/));
        expect(await postRaw(gzipSync(' '.repeat(5_000_000)), { 'content-encoding': 'gzip' })).toMatchObject(refusal(413));
    });

    it('refuses too many games in a batch, and too many values in a game', async () => {
        await start();
        const games = Array.from({ length: FEED_LIMITS.gamesPerBatch + 1 }, (_, n) => ({ id: `g${n}` }));
        expect(await server.post('/feed/games', { games })).toMatchObject(refusal(400, /^games: .*200/));
        const junk = [{ id: 'g', put: Array(300_000).fill(0) }];
        expect(await server.post('/feed/games', { games: junk })).toMatchObject(refusal(413, /^games\[0\]/));
    });

    it('refuses the event that takes a game past its limit', async () => {
        await start();
        const note = (order: number): GameEvent => ({ id: `n${order}`, order, kind: 'note', topic: 'other' });
        const events = Array.from({ length: FEED_LIMITS.eventsPerGame }, (_, order) => note(order));
        await server.feed({ ...scorebook().record(), events });
        expect(await server.post('/feed/games', { games: [{ id: 'test-1', put: [note(9999)] }] })).toMatchObject(
            refusal(422, /5000/)
        );
    });

    it('slows the guessing of keys without locking out the feed or the fans at that address', async () => {
        await start({ limits: { wrongKeysPerMinute: 1 } });
        expect(await postRaw('{}', { authorization: 'Bearer a' })).toMatchObject(refusal(401));
        expect(await postRaw('{}', { authorization: 'Bearer b' })).toMatchObject(refusal(429));
        await server.feed(scorebook().record());
        const polls = await Promise.all(Array.from({ length: 50 }, () => server.request('/games/test-1')));
        expect(new Set(polls.map(({ status }) => status))).toEqual(new Set([200]));
    });

    it('refuses a body that cannot be read', async () => {
        await start();
        for (const body of ['', '{"games":', 'null', '[]']) expect(await postRaw(body)).toMatchObject(refusal(400));
        expect(await postRaw('not gzip', { 'content-encoding': 'gzip' })).toMatchObject(refusal(400));
        expect(await postRaw('{}', { 'content-encoding': 'rot13' })).toMatchObject(refusal(415));
    });
});

describe('logs', () => {
    it('are JSON lines that hold no key and nothing of a body', async () => {
        const lines: string[] = [];
        const failure = Object.assign(new Error('broken'), { detail: 'Failing row contains (hush-row)' });
        await start({
            logger: createLogger('debug', { write: (line) => lines.push(line) }),
            extend: () => ({ onGamesChanged: () => Promise.reject(failure) }),
        });
        await postRaw('{}', { authorization: 'Bearer hush-key' });
        await postRaw('{"games": hush-body');
        await server.request('/nowhere?token=hush-query');
        const reply = await server.post('/feed/games', { games: [scorebook().record()] });

        expect(reply).toMatchObject({ status: 500, body: { error: { code: 'internal_error' } } });
        expect(lines.flatMap((line) => JSON.parse(line).status ?? [])).toEqual([401, 400, 404, 500]);
        expect(lines.join('')).toContain('broken');
        expect(lines.join('')).not.toMatch(new RegExp(`hush|${TEST_FEED_KEY}`));
    });
});

describe('a fuzzed feed', () => {
    const RUNS = Number(process.env.FUZZ_RUNS ?? 200);
    const book = scorebook().play('single').run('steal', '1-2').substitute('away', 'pinch_hitter', 's1').homeRuns(1).halves(1);
    const sound = { ...book.status('suspended', { resumesAt: '2027-07-11T04:00:00Z' }).record(), report: { status: 'live' } };

    type Tree = Record<string, unknown>;
    const placesIn = (tree: Tree): [Tree, string][] =>
        Object.entries(tree).flatMap(([key, value]) => [
            [tree, key],
            ...(value && typeof value === 'object' ? placesIn(value as Tree) : []),
        ]);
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

    it('never gets a 500, and leaves the game whole', async () => {
        await start();
        // Most changes take another value of the same field, which passes the schema and so reaches the engine.
        const change = fc.tuple(fc.nat(), fc.nat(), fc.option(fc.oneof(fc.constantFrom(...AWKWARD), fc.jsonValue()), { freq: 2 }));
        const statuses = new Set<number>();
        for (const changes of fc.sample(fc.array(change, { minLength: 1, maxLength: 3 }), { seed: 2027, numRuns: RUNS })) {
            const { id, players, ...parts } = JSON.parse(JSON.stringify(sound));
            const places = placesIn(parts);
            for (const [where, from, junk] of changes) {
                const [parent, key] = places[where % places.length]!;
                const alike = places.filter(([, other]) => other === key).map(([owner]) => owner[key]);
                parent[key] = junk === null ? JSON.parse(JSON.stringify(alike[from % alike.length] ?? null)) : junk;
            }
            const reply = await server.post('/feed/games', { games: [{ id, players, ...parts }] });
            statuses.add(reply.status);
            if (reply.status !== 200) expect(reply).toMatchObject(refusal(reply.status === 422 ? 422 : 400));
        }
        expect([...statuses].sort()).toEqual([200, 400, 422]);
        const { record } = await server.get<{ record: HeadedRecord }>('/games/test-1/record');
        expect(await server.get('/games/test-1')).toMatchObject(scoreGame(record));
    });
});
