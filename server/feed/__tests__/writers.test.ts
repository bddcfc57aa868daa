import fc from 'fast-check';
import type { GameBatch, GameDocument, GameEvent, GameUpdate } from '@/domain';
import { scorebook } from '@/domain/testing';
import { startTestServer, type TestServer } from '../../testing';
import { temporaryFolder } from '../../testing/serverProcess';

let server: TestServer;
beforeEach(async () => void (server = await startTestServer()));
afterEach(() => server.close());

const HOUR_MS = 3_600_000;
const REFUSED = { status: 409, body: { error: { code: 'other_writer', gameId: 'test-1' } } };
const TAKEN = { status: 200 };

const after = (pitches: string) => scorebook().pitches(pitches).record();
const foul = (id: string, order: number, speedKmh = 120): GameEvent => ({ id, order, kind: 'pitch', result: 'foul', speedKmh });
const send = (sender: Omit<GameBatch, 'games'>, ...games: GameUpdate[]) => server.post('/feed/games', { games, ...sender });
const pitches = async (id = 'test-1') => (await server.get<GameDocument>(`/games/${id}`)).pitches;

describe('two writers on one game', () => {
    it('refuses a second that is a pitch behind, or has its own event ids', async () => {
        await send({ writer: 'east' }, after('BC'));
        expect(await send({ writer: 'west' }, after('B'))).toMatchObject(REFUSED);
        expect(await send({}, { id: 'test-1', put: [foul('mine', 9)] })).toMatchObject(REFUSED);
        expect(await send({ writer: 'west' }, scorebook({ id: 'other' }).record(), after('B'))).toMatchObject(REFUSED);
        expect(await pitches()).toHaveLength(2);
        expect((await server.request('/games/other')).status).toBe(404);
    });

    it('lets the second take over, with versions of its own, and then shuts out the first', async () => {
        await send({ writer: 'east' }, { ...after('BC'), version: 900 });
        expect(await send({ writer: 'west', takeOver: true }, { ...after('B'), version: 1 })).toMatchObject(TAKEN);
        expect(await send({ writer: 'west' }, { ...after('BFF'), version: 2 })).toMatchObject(TAKEN);
        expect(await send({ writer: 'east' }, { ...after('BCC'), version: 901 })).toMatchObject(REFUSED);
        expect(await pitches()).toHaveLength(3);
    });

    it('lets anyone list the game first, add details, or send what is stored already', async () => {
        await send({ writer: 'schedule' }, { ...scorebook({ lineups: false }).record(), report: { status: 'scheduled' } });
        expect(await send({ writer: 'east' }, after('B'))).toMatchObject(TAKEN);
        expect(await send({ writer: 'schedule' }, { id: 'test-1', details: { attendance: 9 } }, after('B'))).toMatchObject(TAKEN);
        expect(await send({ writer: 'east' }, after('BB'))).toMatchObject(TAKEN);
    });

    it('holds a game through a long silence and its end, and frees it for corrections later', async () => {
        const final = scorebook().homeRuns(1).finish().record();
        await send({ writer: 'east' }, after('B'));
        server.clock.now += 2 * HOUR_MS;
        expect(await send({ writer: 'west' }, final)).toMatchObject(REFUSED);
        await send({ writer: 'east' }, final);
        expect(await send({ writer: 'west' }, after('B'))).toMatchObject(REFUSED);
        server.clock.now += HOUR_MS;
        expect(await send({ writer: 'west' }, scorebook().homeRuns(2).finish().record())).toMatchObject(TAKEN);
    });
});

describe('versioned edits that arrive late', () => {
    it('end as they would have in order, however they are shuffled and repeated', async () => {
        const edits: Partial<GameUpdate>[] = [
            { put: [foul('a', 10), foul('b', 11)] },
            { put: [foul('c', 12)] },
            { put: [foul('a', 10, 150)] },
            { withdraw: ['b'] },
            { put: [foul('d', 13)] },
        ];
        const orders = fc.sample(fc.shuffledSubarray([0, 1, 2, 3, 4, 0, 2], { minLength: 7 }), { seed: 3, numRuns: 15 });
        for (const [run, order] of orders.entries()) {
            const id = `run-${run}`;
            await server.feed({ ...scorebook({ id }).record(), version: 1 });
            for (const index of order) await server.feed({ id, version: index + 2, ...edits[index] });
            expect((await pitches(id)).map((pitch) => `${pitch.id} ${pitch.speedKmh}`)).toEqual(['a 150', 'c 120', 'd 120']);
        }
    });

    it('are stale once a newer whole log has come', async () => {
        await server.feed({ ...after('B'), version: 5 });
        expect(await server.feed({ id: 'test-1', version: 4, put: [foul('a', 10)] })).toMatchObject([{ outcome: 'stale' }]);
    });
});

describe('a long batch', () => {
    it('lets a live pitch go first, and still builds on it', async () => {
        await server.feed(after('B'));
        const games = Array.from({ length: 100 }, (_, n) =>
            scorebook({ id: `old-${n}` })
                .homeRuns(1)
                .finish()
                .record()
        );
        let isLanded = false;
        const long = server.feed({ id: 'test-1', put: [foul('batched', 9)] }, ...games).then(() => (isLanded = true));
        let sent = 0;
        while (!isLanded) await server.feed({ id: 'test-1', put: [foul(`live-${sent}`, 10 + sent++)] });
        await long;
        expect(sent).toBeGreaterThan(10);
        expect(await pitches()).toHaveLength(sent + 2);
    });

    it('has all its games in the standings when it is answered, or at the next start if that was cut off', async () => {
        const games = Array.from({ length: 45 }, (_, n) =>
            scorebook({ id: `old-${n}`, date: '2027-07-01' })
                .homeRuns(1)
                .finish()
                .record()
        );
        const standings = async () => JSON.stringify(await server.get('/standings')).match(/"wins":45\b/);
        await server.feed(...games);
        expect(await standings()).not.toBeNull();

        const folder = temporaryFolder();
        const onGamesChanged = jest.fn().mockResolvedValueOnce([]).mockRejectedValue(new Error('cut off'));
        await server.close();
        server = await startTestServer({
            dataDir: folder.path,
            logLevel: 'silent',
            extend: () => ({ derivedTables: [], onGamesChanged }),
        });
        await expect(server.feed(...games)).rejects.toThrow('500');
        await server.close();
        server = await startTestServer({ dataDir: folder.path });
        expect(await standings().finally(folder.remove)).not.toBeNull();
    });
});
