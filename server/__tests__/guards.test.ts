import { once } from 'node:events';
import { request } from 'node:http';
import { gzipSync } from 'node:zlib';
import type { GameEvent } from '@/domain';
import { FEED_LIMITS } from '@/domain/schemas';
import { scorebook } from '@/domain/testing';
import { createLogger } from '../config/logger';
import type { ServerOptions } from '../server';
import { openSocket, startTestServer, TEST_FEED_KEY, type TestServer } from '../testing';

let server: TestServer;
const start = async (options?: ServerOptions) => (server = await startTestServer(options));
afterEach(() => server.close());

const postRaw = (body: BodyInit, headers = {}) =>
    server.request('/feed/games', { method: 'POST', body, headers: { authorization: `Bearer ${TEST_FEED_KEY}`, ...headers } });
const refusal = (status: number, message = /./) => ({
    status,
    body: { error: { code: expect.any(String), message: expect.stringMatching(message) } },
});
const signIn = async () => ({
    authorization: `Bearer ${(await server.post<{ token: string }>('/auth/anonymous', {})).body.token}`,
});
const message = (text: string) => ({ category: 'bug', text, appVersion: '1', device: 'test' });

/** Feeds a game that has just ended, and gives the way to vote in it. */
async function openVoting() {
    const book = scorebook().time(server.clock.now).homeRuns(1).finish();
    await server.feed(book.record());
    return (voter: Record<string, string>) => server.post('/games/test-1/mvp', { playerId: book.player('away', 'b1') }, voter);
}

describe('limits', () => {
    it('refuses a body over the limit, also one that only inflates past it', async () => {
        await start({ limits: { feedBodyBytes: 100_000 } });
        expect(await postRaw(' '.repeat(100_001))).toMatchObject(refusal(413, /100000 bytes/));
        expect(await postRaw(gzipSync(' '.repeat(5_000_000)), { 'content-encoding': 'gzip' })).toMatchObject(refusal(413));
    });

    it.each([
        ['says its length', { 'content-length': 1e9 }],
        ['comes in chunks', {}],
    ])('refuses an oversized body that %s without waiting for its end', async (_kind, length) => {
        await start({ limits: { feedBodyBytes: 100_000 } });
        const feedKey = { authorization: `Bearer ${TEST_FEED_KEY}` };
        const senders = { '/feed/games': feedKey, '/games/test-1/mvp': await signIn(), '/feedback': {} };
        for (const [path, sender] of Object.entries(senders)) {
            const upload = request(server.url + path, { method: 'POST', headers: { ...sender, ...length } });
            upload.write(' '.repeat(200_000));
            expect((await once(upload, 'response'))[0].statusCode).toBe(413);
            upload.destroy();
        }
    });

    it.each([
        ['players', 5000, { id: 'p' }],
        ['videos', 500, { id: 'v', gameId: 'g', kind: 'highlight', title: 'A', url: 'https://example.com/a.mp4' }],
        ['notices', 100, { id: 'n', key: 'general_news', text: { en: 'A' } }],
    ])('refuses more %s in a batch than %d, and a huge list before looking into it', async (list, most, item) => {
        await start();
        const send = (items: unknown[]) => server.post(`/feed/${list}`, { [list]: items });
        expect(await send(Array(most + 1).fill(item))).toMatchObject(refusal(400, new RegExp(`^${list}: .*${most}`)));
        expect(await send(Array(300_000).fill(0))).toMatchObject(refusal(413));
    });

    it('refuses too many games in a batch, and too many values in a game', async () => {
        await start();
        const games = Array.from({ length: FEED_LIMITS.gamesPerBatch + 1 }, (_, n) => ({ id: `g${n}` }));
        expect(await server.post('/feed/games', { games })).toMatchObject(refusal(400, /^games: .*200/));
        const record = scorebook().record();
        const players = Array(FEED_LIMITS.playersPerGame + 1).fill(record.players?.[0]);
        expect(await server.post('/feed/games', { games: [{ ...record, players }] })).toMatchObject(refusal(400, /players: .*200/));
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

    it('refuses sign-ins and feedback past their rates, and says when to come back', async () => {
        await start({ limits: { signInsPerMinute: 1, feedbackPerMinute: 1 } });
        for (const path of ['/auth/anonymous', '/feedback']) {
            expect((await server.post(path, message('The first of two.'))).status).toBeLessThan(300);
            const second = await server.post(path, message('The second of two.'));
            expect(second).toMatchObject(refusal(429));
            expect(Number(second.headers.get('retry-after'))).toBeGreaterThan(0);
        }
    });

    it("refuses one user's votes past their rate, and not his neighbour's", async () => {
        await start({ limits: { votesPerUserPerMinute: 1 } });
        const [vote, eager] = [await openVoting(), await signIn()];
        expect([await vote(eager), await vote(eager), await vote(await signIn())]).toMatchObject([
            { status: 200 },
            refusal(429),
            { status: 200 },
        ]);
    });

    it('lets a crowd at one address sign in, watch, poll and vote', async () => {
        await start();
        const vote = await openVoting();
        const fan = async () => {
            const headers = await signIn();
            await openSocket(`${server.url}/games/test-1`);
            const polls = ['/games/test-1', '/games', '/alerts?after=0'].map((path) => server.request(path, { headers }));
            return (await Promise.all([...polls, vote(headers)])).map(({ status }) => status);
        };
        const statuses = await Promise.all(Array.from({ length: 150 }, fan));
        expect(new Set(statuses.flat())).toEqual(new Set([200]));
        // All are taken, but one address counts for no more than this.
        expect(await server.get('/games/test-1/mvp')).toMatchObject({ totalVotes: 100 });
    });

    it('refuses a body that cannot be read', async () => {
        await start();
        for (const body of ['', '{"games":', 'null', '[]']) expect(await postRaw(body)).toMatchObject(refusal(400));
        expect(await postRaw('not gzip', { 'content-encoding': 'gzip' })).toMatchObject(refusal(400));
        expect(await postRaw('{}', { 'content-encoding': 'rot13' })).toMatchObject(refusal(415));
    });
});

describe('logs', () => {
    it('are JSON lines that hold no key, no token and nothing of a body or a query', async () => {
        const lines: string[] = [];
        const failure = Object.assign(new Error('broken'), { detail: 'Failing row contains (hush-row)' });
        await start({
            logger: createLogger('debug', { write: (line) => lines.push(line) }),
            extend: () => ({ onGamesChanged: () => Promise.reject(failure) }),
        });
        await postRaw('{}', { authorization: 'Bearer hush-key' });
        await postRaw('{"games": hush-body');
        await server.request('/nowhere?token=hush-query');
        const user = await signIn();
        await server.post('/games/test-1/mvp', { playerId: 'hush-vote' }, user);
        await server.post('/feedback', message('hush: this one is taken'), user);
        await server.post('/feedback', { ...message('hush: this one is not'), replyTo: 'hush-address' }, user);
        const reply = await server.post('/feed/games', { games: [scorebook().record()] });

        expect(reply).toMatchObject({ status: 500, body: { error: { code: 'internal_error' } } });
        expect(lines.flatMap((line) => JSON.parse(line).status ?? [])).toEqual([401, 400, 404, 404, 400, 500]);
        expect(lines.join('')).toContain('broken');
        expect(lines.join('')).not.toMatch(new RegExp(`hush|${TEST_FEED_KEY}|${user.authorization.split('.').at(-1)}`));
    });
});
