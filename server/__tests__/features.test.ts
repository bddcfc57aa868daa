import { Router } from 'express';
import type { DayDocument, GameDocument } from '@/domain';
import { scorebook } from '@/domain/testing';
import type { ChangedBatch, DerivedDecisions, Feature, ServerContext } from '../context';
import { ApiError } from '../http';
import { follow, startTestServer, type TestServer } from '../testing';

let server: TestServer;
const startWith = async (extend: (context: ServerContext) => Feature) => (server = await startTestServer({ extend }));
afterEach(() => server.close());

describe('a feature', () => {
    it('is told what each batch changed', async () => {
        const batches: ChangedBatch[] = [];
        await startWith(() => ({ onGamesChanged: async (batch) => void batches.push(batch) }));
        const book = scorebook().pitches('B');
        const first = { ...book.record(), events: book.take() };
        await server.feed(first, { id: 'no-header', details: { attendance: 1 } });
        await server.feed(first);
        await server.feed(book.homeRuns(1).record());

        expect(batches).toMatchObject([
            { now: server.clock.now, changes: [{ previousGame: null, events: first.events }] },
            { changes: [{ previousGame: { awayScore: 0 }, scored: book.scored(), events: book.take() }] },
        ]);
    });

    it('takes the batch down with it when it fails, and leaves no trace in a cache', async () => {
        await startWith(() => ({
            async onGamesChanged({ changes }) {
                if (changes[0]?.scored.game.balls === 2) throw new ApiError(409, 'no', 'Not that.');
            },
        }));
        await server.feed(scorebook().pitches('B').record());
        await expect(server.feed(scorebook().pitches('BB').record())).rejects.toThrow('409');
        await server.feed(scorebook().pitches('BC').record());
        expect(await server.get('/games/test-1')).toMatchObject({ revision: 2, game: { balls: 1, strikes: 1 } });
    });

    it('can name the pitchers of record of any stored game, and take them back', async () => {
        let derived: DerivedDecisions[] = [];
        await startWith(() => ({ onGamesChanged: async () => derived }));
        const book = scorebook().homeRuns(1).finish();
        const decisions = { win: book.player('away', 'p1'), loss: book.player('home', 'p1'), save: null, holds: null };
        const feedAnother = (id: string) => server.feed(scorebook({ id }).record());
        await server.feed(book.record());

        derived = [
            { gameId: book.id, decisions },
            { gameId: 'unknown', decisions },
        ];
        await feedAnother('test-2');
        await feedAnother('test-3');
        expect(await server.get('/games/test-1')).toMatchObject({ revision: 2, game: { status: 'final', decisions } });
        expect((await server.get<DayDocument>('/games')).games[0]?.decisions).toEqual(decisions);
        expect(await server.feed(book.record())).toMatchObject([{ outcome: 'unchanged' }]);

        derived = [{ gameId: book.id, decisions: null }];
        await feedAnother('test-4');
        expect(await server.get('/games/test-1')).toMatchObject({ revision: 3, game: { decisions: null } });
    });

    it('can publish a live document, and mount a route behind the feed key', async () => {
        let revision = 0;
        await startWith(({ epoch }) => ({
            onGamesChanged: async () => void revision++,
            router: Router().post('/feed/echo', (request, response) => void response.json(request.body)),
            documents: (path) => {
                const read = async () => ({ value: { epoch, revision }, expiresAt: Infinity });
                return path === '/batches' ? { key: 'batches', topic: 'game:test-1', read } : null;
            },
        }));
        const screen = await follow<GameDocument>(server.url, '/batches');
        await server.feed(scorebook().record());
        expect(await screen.catchUp()).toMatchObject({ revision: 1 });
        expect(await server.post('/feed/echo', { a: 1 })).toMatchObject({ status: 200, body: { a: 1 } });
        expect(await server.post('/feed/echo', { a: 1 }, { authorization: '' })).toMatchObject({ status: 401 });
    });
});
