import { CLUBS, type GameDocument, type SavedTeam, type ScorerDesk, type ScorerList, type ScorerWrite, type Team } from '@/domain';
import { scorebook, type ScorebookOptions } from '@/domain/testing';
import type { ServerContext } from '../../context';
import { startTestServer, type TestServer } from '../../testing';

let server: TestServer;
let context: ServerContext;
let code: string;

beforeEach(async () => {
    server = await startTestServer({ extend: (given) => ((context = given), {}) });
    code = await server.addScorer('Sato');
});
afterEach(() => server.close());

const school = (id: string): Team => ({ id, league: 'highschool', name: id, shortName: id, letter: 'S', colorHex: '#112233' });
const handGame = (options?: ScorebookOptions) =>
    scorebook({ id: 'hand-1', genre: 'highschool', away: school('north'), home: school('south'), ...options });

const as = (key: string) => ({ authorization: `Bearer ${key}` });
const write = (game: object, more?: Partial<ScorerWrite>, key = code) =>
    server.post('/scorer/games', { device: 'phone-a', game, ...more }, as(key));
const read = async <Body>(path: string) => (await server.request<Body>(path, { headers: as(code) })).body;
const refusal = (status: number, errorCode: string) => ({ status, body: { error: { code: errorCode } } });

describe("a scorer's code", () => {
    it('begins a game that fans see, however it is typed, and is stored only as a hash', async () => {
        const typed = code.toLowerCase().replaceAll('-', '').replaceAll('0', 'o');
        const reply = await write(handGame().homeRuns(1).record(), {}, typed);
        expect(reply.body).toEqual({ id: 'hand-1', outcome: 'created', revision: 1 });
        expect(await server.get('/games')).toMatchObject({ games: [{ id: 'hand-1', awayScore: 1 }] });
        const rows = JSON.stringify(await context.db.selectFrom('scorers').selectAll().execute());
        expect(rows.replaceAll('-', '')).not.toContain(code.replaceAll('-', ''));
    });

    it("cannot write a feed's game, another code's, or an id that a feed may use, until it is given the game", async () => {
        await server.feed(scorebook({ lineups: false }).record());
        await write(handGame().record(), {}, await server.addScorer('Suzuki'));
        for (const id of ['test-1', 'hand-1', 'npb-2027071001']) {
            expect(await write(scorebook({ id }).record(), { takeOver: true })).toMatchObject(refusal(403, 'not_your_game'));
        }
        await server.post('/feed/scorers/games', { name: 'Sato', gameIds: ['test-1'] });
        expect((await write(scorebook().pitches('B').record())).status).toBe(200);
    });

    it('opens nothing under /feed, and sends no official lines', async () => {
        for (const path of ['games', 'players', 'notices', 'videos', 'scorers', 'scorers/games']) {
            expect((await server.post(`/feed/${path}`, {}, as(code))).status).toBe(401);
        }
        const box = { players: [], lines: [] };
        for (const part of [{ box }, { putBox: box }]) expect((await write({ ...handGame().record(), ...part })).status).toBe(400);
        expect(await write(handGame().record(), {}, server.feedKey)).toMatchObject(refusal(401, 'wrong_scorer_code'));
    });

    it("cannot rename another game's teams or players, but can name its own later", async () => {
        const real = scorebook();
        await server.feed(real.record());
        const book = handGame({ away: { ...(CLUBS[4] as Team), name: 'Kittens' }, credit: { text: { en: 'Official' } } });
        const renamed = (name: string) => ({ ...book.record(), players: book.players.map((player) => ({ ...player, name })) });
        await write(renamed('Nobody'));
        await write(renamed('Somebody'));

        const { teams, players, game } = await server.get<GameDocument>('/games/hand-1');
        const nameOf = (id: string) => players.find((player) => player.id === id)?.name;
        expect([teams[0], nameOf('npb-5-b1'), nameOf('south-b1')]).toEqual([CLUBS[4], real.players[0]?.name, 'Somebody']);
        expect(JSON.stringify(game)).not.toContain('Official');
    });

    it('changes nothing once it is revoked, and its name can have a new one', async () => {
        await write(handGame().record());
        expect(await server.post('/feed/scorers', { name: ' Sato ' })).toMatchObject(refusal(409, 'name_taken'));
        await server.post('/feed/scorers/revoke', { name: 'Sato' });
        expect(await write(handGame().pitches('B').record())).toMatchObject(refusal(401, 'revoked_scorer_code'));
        expect(await read('/scorer')).toMatchObject({ error: { code: 'revoked_scorer_code' } });

        server.clock.now++;
        await server.addScorer('Sato');
        expect((await server.request<ScorerList>('/feed/scorers', { headers: as(server.feedKey) })).body.scorers).toMatchObject([
            { name: 'Sato', revokedAt: expect.any(String), gameIds: ['hand-1'] },
            { name: 'Sato', revokedAt: null, gameIds: [] },
        ]);
    });

    it('is told which event is impossible, and keeps no claim on a game that was refused', async () => {
        const put = [{ id: 'ghost', order: 9, kind: 'running', play: 'steal', moves: [{ from: 1, to: 2 }] }];
        const { body } = await write({ ...handGame().record(), put });
        expect(body).toMatchObject({ error: { code: 'impossible_play', gameId: 'hand-1', eventId: 'ghost' } });
        expect(await context.db.selectFrom('scorer_games').selectAll().execute()).toEqual([]);
    });

    it('cannot bring back a game that was removed', async () => {
        await write(handGame().record());
        await server.request('/feed/games/hand-1', { method: 'DELETE', headers: as(server.feedKey) });
        expect(await write(handGame().record())).toMatchObject(refusal(410, 'game_removed'));
        expect(await read('/scorer')).toEqual({ name: 'Sato', games: [], teams: [] });
    });
});

describe('a second phone', () => {
    it('is refused until it takes over, and then the first is shut out for good', async () => {
        await write({ ...handGame().pitches('B').record(), version: 40 });
        const second = { device: 'phone-b' };
        expect(await write({ ...handGame().record(), version: 1 }, second)).toMatchObject(refusal(409, 'other_writer'));
        await write({ id: 'hand-1' }, { ...second, takeOver: true });
        expect((await write({ ...handGame().finish().record(), version: 1 }, second)).body).toMatchObject({ outcome: 'updated' });

        server.clock.now += 86_400_000;
        expect(await write({ ...handGame().pitches('BB').record(), version: 41 })).toMatchObject(refusal(409, 'other_writer'));
    });

    it("holds a feed off while it scores, whatever the feed's versions, and yields to the next day's import", async () => {
        await server.feed({ ...scorebook({ lineups: false }).record(), version: 500 });
        await server.post('/feed/scorers/games', { name: 'Sato', gameIds: ['test-1'] });
        await write({ ...scorebook().pitches('B').record(), version: 900 });
        await server.feed({ id: 'test-1', version: 9000, header: { ...scorebook().header, gameNumber: 1 } });
        const header = { ...scorebook().header, gameNumber: 2 };
        expect((await write({ id: 'test-1', version: 901, header })).body).toMatchObject({ outcome: 'updated' });

        const official = { ...scorebook().homeRuns(1).finish().record(), version: 501 };
        expect(await server.post('/feed/games', { games: [official] })).toMatchObject(refusal(409, 'other_writer'));
        server.clock.now += 86_400_000;
        expect(await server.feed(official)).toMatchObject([{ outcome: 'updated' }]);
        expect(await server.get('/games/test-1')).toMatchObject({ game: { status: 'final' } });
    });
});

describe('what a scorer has saved', () => {
    it('gives his games, and each team with its players and its last lineup', async () => {
        await write(handGame({ date: '2027-07-01' }).finish().record());
        const later = handGame({ id: 'hand-2', home: school('west'), lineups: false });
        await write(later.lineup('away', { pitcherId: 'north-p2', bench: [] }).lineup('home').pitches('B').record());
        await server.feed(scorebook().record());

        expect((await read<ScorerDesk>('/scorer')).games.map(({ id }) => id)).toEqual(['hand-2', 'hand-1']);
        const { teams } = await read<{ teams: SavedTeam[] }>('/scorer/teams');
        expect(teams.map(({ team, players, lineup }) => [team.id, players.length, lineup?.pitcherId])).toEqual([
            ['north', 16, 'north-p2'],
            ['west', 16, 'west-p1'],
            ['south', 16, 'south-p1'],
        ]);
        expect(await read('/scorer/teams/npb-5')).toMatchObject({ team: CLUBS[4], lineup: { pitcherId: 'npb-5-p1' } });
    });
});

describe('the demo', () => {
    it('has a code of its own, whose games it takes', async () => {
        await server.close();
        server = await startTestServer({ isDemo: true });
        expect((await write(handGame().record(), {}, server.demoCode!)).status).toBe(200);
        expect(await server.get('/games/hand-1/record')).toMatchObject({ record: { header: { isDemo: true } } });
    });
});
