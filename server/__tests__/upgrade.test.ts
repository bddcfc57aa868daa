import { sql } from 'kysely';
import { pino } from 'pino';
import { DERIVED_VERSION, type AlertList, type DayDocument, type GameDocument, type GameEvent } from '@/domain';
import { scorebook } from '@/domain/testing';
import type { Db } from '../db';
import { openStorage } from '../db/openStorage';
import { readFeedback } from '../feedback/feedback.service';
import type { ServerOptions } from '../server';
import { createDatabase, startTestServer, type TestServer } from '../testing';
import { hasPostgres, startPostgres, type TemporaryPostgres } from '../testing/postgres';
import { loadReleasedPostgres, placeReleasedSqlite, releasedAnswers } from '../testing/releasedDatabase';
import { temporaryFolder } from '../testing/serverProcess';

const { tokens, replies } = releasedAnswers();

let postgres: TemporaryPostgres | undefined;
beforeAll(async () => void (postgres = hasPostgres ? await startPostgres() : undefined));
afterAll(() => postgres?.remove());

describe.each(hasPostgres ? (['sqlite', 'postgres'] as const) : (['sqlite'] as const))('a released database on %s', (kind) => {
    let folder: ReturnType<typeof temporaryFolder>;
    let place: { dataDir: string; databaseUrl?: string };
    let servers: TestServer[];

    async function start(options?: ServerOptions) {
        const server = await startTestServer({ ...place, ...options });
        servers.push(server);
        return server;
    }

    async function tamper(work: (db: Db) => Promise<unknown>) {
        for (const server of servers) await server.close();
        const storage = openStorage(place, pino({ enabled: false }));
        await work(storage.db).finally(storage.close);
    }

    /** Later releases may add fields, but every one of the release's must keep its value. A revision may only rise. */
    async function expectReleasedReplies(server: TestServer) {
        for (const [path, reply] of Object.entries(replies)) {
            const { body } = await server.request(path, { headers: { authorization: `Bearer ${tokens[kind]}` } });
            const { revision = 0 } = reply as Partial<DayDocument>;
            const { revision: revisionNow = 0 } = body as Partial<DayDocument>;
            expect(revisionNow).toBeGreaterThanOrEqual(revision);
            expect({ path, body }).toMatchObject({
                path,
                body: revision ? { ...(reply as object), revision: revisionNow } : reply,
            });
        }
    }

    beforeEach(async () => {
        folder = temporaryFolder();
        servers = [];
        place = { dataDir: folder.path, databaseUrl: kind === 'postgres' ? (await createDatabase(postgres!.url)).url : undefined };
        if (place.databaseUrl) await loadReleasedPostgres(place.databaseUrl);
        else placeReleasedSqlite(place.dataDir);
    });
    afterEach(async () => {
        await Promise.all(servers.map((server) => server.close()));
        folder.remove();
    });

    it('opens with the same replies, votes, videos, tokens and feedback, and sends no alert again', async () => {
        const server = await start();
        await expectReleasedReplies(server);
        expect(replies['/games/final/mvp']).toMatchObject({ totalVotes: 2, myVote: 'npb-5-b1' });
        expect(await readFeedback(place, 10)).toMatchObject([{ text: 'カウントが違います。The count is wrong.' }]);
        const { alerts } = await server.get<AlertList>('/alerts');
        expect(new Set(alerts.map(({ gameId }) => gameId))).toEqual(new Set([null, 'live']));
    });

    it('is rebuilt once, with progress, whatever its derived rows held', async () => {
        await tamper((db) => sql`update games set listing = '{}' where listing is not null`.execute(db));
        const onRebuild = jest.fn();
        await (await start({ onRebuild })).close();
        await expectReleasedReplies(await start({ onRebuild }));
        expect(onRebuild.mock.calls).toEqual([
            [0, 14],
            [14, 14],
        ]);
    });

    it('is rebuilt in full after a rebuild that was cut off', async () => {
        const onRebuild = (done: number) => {
            if (done > 0) throw new Error('cut off');
        };
        await expect(start({ onRebuild })).rejects.toThrow('cut off');
        await expectReleasedReplies(await start());
    });

    it("no longer answers 304 to the earlier version's ETag", async () => {
        const server = await start();
        const { epoch, revision } = await server.get<DayDocument>('/games/live');
        const statusFor = async (tag: string) =>
            (await server.request('/games/live', { headers: { 'if-none-match': `W/"${tag}-${revision}"` } })).status;
        expect([await statusFor(epoch), await statusFor(epoch.replace(`v${DERIVED_VERSION}`, ''))]).toEqual([304, 200]);
    });

    it('carries on with a stored game whose log has an event that this engine refuses', async () => {
        await (await start()).close();
        const ghost: GameEvent = { id: 'ghost', order: 2.5, kind: 'running', play: 'steal', moves: [{ from: 1, to: 2 }] };
        const change = JSON.stringify({ id: 'tomorrow', ...scorebook({ id: 'tomorrow' }).record(), put: [ghost] });
        await tamper(async (db) => {
            await db.updateTable('game_changes').set({ change }).where('game_id', '=', 'tomorrow').execute();
            await db.updateTable('games').set({ needs_whole_log: 0 }).execute();
            await db.updateTable('feed_head').set({ derived_version: 1 }).execute();
        });
        const server = await start();
        await server.feed({ id: 'tomorrow', put: [{ id: 'next', order: 3, kind: 'pitch', result: 'ball' }] });
        expect((await server.get<GameDocument>('/games/tomorrow')).game).toMatchObject({ status: 'live', balls: 1 });
        const another = await server.post('/feed/games', { games: [{ id: 'tomorrow', put: [{ ...ghost, id: 'other' }] }] });
        expect(another.body).toMatchObject({ error: { code: 'impossible_play', eventId: 'other' } });
    });

    it.each<[string, (db: Db) => Promise<unknown>]>([
        [
            'derived version',
            (db) =>
                db
                    .updateTable('feed_head')
                    .set({ derived_version: DERIVED_VERSION + 1 })
                    .execute(),
        ],
        ['migration', (db) => sql`insert into kysely_migration values ('999_later', '2030-01-01')`.execute(db)],
    ])('is refused once it has the %s of a newer release', async (_, upgrade) => {
        await (await start()).close();
        await tamper(upgrade);
        await expect(start()).rejects.toThrow('written by a newer release');
    });

    if (kind === 'postgres') {
        it('is rebuilt by one of several servers that start together', async () => {
            const rebuilders = new Set<number>();
            const started = await Promise.all([0, 1, 2].map((n) => start({ onRebuild: () => void rebuilders.add(n) })));
            for (const server of started) await expectReleasedReplies(server);
            expect(rebuilders.size).toBe(1);
        });
    }
});
