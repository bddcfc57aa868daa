import { type MvpPoll } from '@/domain';
import { scorebook, type Scorebook } from '@/domain/testing';
import { startTestServer, type TestServer } from '../../testing';

const PATH = '/games/test-1/mvp';
const HALF_AN_HOUR = 30 * 60_000;

let server: TestServer;
let book: Scorebook;
beforeEach(async () => {
    server = await startTestServer();
    book = scorebook().time(server.clock.now);
});
afterEach(() => server.close());

const signIn = async (at = server) => `Bearer ${(await at.post<{ token: string }>('/auth/anonymous', {})).body.token}`;
const vote = (authorization: string, role: string) =>
    server.post<MvpPoll>(PATH, { playerId: book.player('away', role) }, { authorization });
const endGame = () => server.feed(book.homeRuns(1).finish().record());

describe('the MVP vote', () => {
    it("replaces a user's first vote with the second", async () => {
        await endGame();
        const user = await signIn();
        await vote(user, 'b1');
        const playerId = book.player('away', 'p1');
        expect((await vote(user, 'p1')).body).toMatchObject({
            totalVotes: 1,
            results: [{ playerId, percent: 100 }],
            myVote: playerId,
        });
        expect(await server.get(PATH)).toMatchObject({ status: 'open', totalVotes: 1, myVote: null });
    });

    it('counts each user once when they all change their minds at once', async () => {
        await endGame();
        const users = await Promise.all(Array.from({ length: 6 }, () => signIn()));
        const replies = await Promise.all(users.flatMap((user) => ['b1', 'b2', 'b2', 'b1'].map((role) => vote(user, role))));
        expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200]));
        await Promise.all(users.map((user) => vote(user, 'b3')));
        expect(await server.get(PATH)).toMatchObject({ results: [{ playerId: book.player('away', 'b3'), votes: 6 }] });
    });

    it('gives equal votes equal percentages', async () => {
        await endGame();
        for (const role of ['b1', 'b2', 'b3']) await vote(await signIn(), role);
        expect((await server.get<MvpPoll>(PATH)).results.map(({ percent }) => percent)).toEqual([33, 33, 33]);
    });

    it("counts 100 of one address's votes, also when they change their minds from another", async () => {
        await server.close();
        server = await startTestServer({ trustProxy: 1 });
        await endGame();
        const voteFrom = (address: string, authorization: string, role: string) =>
            server.post(PATH, { playerId: book.player('away', role) }, { authorization, 'x-forwarded-for': address });
        const crowd = await Promise.all(Array.from({ length: 120 }, () => signIn()));
        await Promise.all(crowd.map((user, index) => voteFrom(`2001:db8::${index + 1}`, user, 'b1')));
        await Promise.all(crowd.slice(0, 30).map((user, index) => voteFrom(`192.0.2.${index}`, user, 'b2')));
        await voteFrom('192.0.2.200', await signIn(), 'b3');
        expect((await server.get<MvpPoll>(PATH)).results.map(({ votes }) => votes)).toEqual([75, 25, 1]);
    });

    it('is open for exactly 30 minutes', async () => {
        await endGame();
        const user = await signIn();
        server.clock.now += HALF_AN_HOUR;
        expect((await vote(user, 'b1')).status).toBe(200);
        server.clock.now += 1;
        expect((await vote(user, 'b2')).status).toBe(403);
        expect(await server.get(PATH)).toMatchObject({ status: 'closed', results: [{ playerId: book.player('away', 'b1') }] });
    });

    it("refuses a vote with no token, or with another database's", async () => {
        await endGame();
        const other = await startTestServer();
        const stranger = await signIn(other).finally(other.close);
        expect([(await vote('', 'b1')).status, (await vote(stranger, 'b1')).status]).toEqual([401, 401]);
    });

    it('refuses an unfinished game, and a player who stayed on the bench', async () => {
        const user = await signIn();
        await server.feed(book.record());
        expect(await vote(user, 'b1')).toMatchObject({ status: 403, body: { error: { code: 'game_not_final' } } });
        await endGame();
        expect((await vote(user, 's1')).status).toBe(400);
    });

    it('runs from the arrival of a final that has no time, unless the game is an old one', async () => {
        const [today, old] = [scorebook(), scorebook({ id: 'old', date: '2027-07-01' })];
        await server.feed(today.homeRuns(1).record(), old.homeRuns(1).record());
        await server.feed(today.finish().record(), old.finish().record());
        const closesAt = new Date(server.clock.now + HALF_AN_HOUR).toISOString();
        server.clock.now += HALF_AN_HOUR;
        await server.feed({ id: today.id, details: { attendance: 40_000 } });
        expect((await vote(await signIn(), 'b1')).body).toMatchObject({ status: 'open', closesAt, totalVotes: 1 });
        expect(await server.get('/games/old/mvp')).toMatchObject({ status: 'closed', closesAt: null });
    });

    it('hides the end of the game from a reader with a delay', async () => {
        await server.feed(book.record());
        server.clock.now += 60_000;
        await endGame();
        expect(await server.get(`${PATH}?delay=30`)).toMatchObject({ status: 'not_final', closesAt: null });
    });
});
