import { CLUBS } from '@/domain';
import { scorebook } from '@/domain/testing';
import { startTestServer, type TestServer } from '../../testing';

const [GIANTS, TIGERS, CARP] = [CLUBS[0], CLUBS[4], CLUBS[5]];
const on = (day, options = {}) => scorebook({ id: `g${day}`, date: `2027-07-0${day}`, ...options });
const today = on(9, { lineups: false });

/** The visitor's first batter homers each time that he is up, and nobody else reaches base. */
function leadOffHomers(book) {
    while (book.state.status !== 'final') {
        if (book.state.half === 'top' && book.state.teams.away.slot === 1) book.homeRuns(1);
        else book.outs(1);
    }
    return book;
}

let server: TestServer;
beforeEach(async () => {
    server = await startTestServer();
    const games = [
        leadOffHomers(on(1)),
        leadOffHomers(on(2)),
        on(3, { away: GIANTS, home: TIGERS }).homeRuns(1).finish(),
        on(4).finish(),
        on(5, { home: CARP }).homeRuns(1).finish(),
    ];
    await server.feed(...[...games, today].map((book) => book.record()));
});
afterEach(() => server.close());

it("counts the two clubs' games at either park, from the sides that they have today", async () => {
    const { series } = await server.get('/games/g9/preview');
    expect(series).toMatchObject({ wins: { away: 2, home: 1 }, ties: 1, isPartial: false });
    expect(series.latest.slice(0, 2)).toEqual([
        { gameId: 'g4', date: '2027-07-04', score: { away: 0, home: 0 } },
        { gameId: 'g3', date: '2027-07-03', score: { away: 0, home: 1 } },
    ]);
});

it('names a hot batter before the lineups are in, and nobody for a side that is not hitting', async () => {
    const { hot } = await server.get('/games/g9/preview');
    expect(hot).toMatchObject([{ side: 'away', player: { id: today.player('away', 'b1') }, games: 5, values: { hr: 9 } }]);
});

it('leaves out later games, and those that a delay holds back', async () => {
    expect((await server.get('/games/g2/preview')).series.wins).toEqual({ away: 1, home: 0 });
    const yesterday = on(8).homeRuns(1);
    await server.feed(yesterday.record());
    server.clock.now += 60_000;
    await server.feed(yesterday.finish().record());
    expect((await server.get('/games/g9/preview')).series.wins.away).toBe(3);
    expect((await server.get('/games/g9/preview?delay=30')).series.wins.away).toBe(2);
});

it('says so where the feed speaks of more games than are stored', async () => {
    const record = { wins: 40, losses: 38 };
    await server.feed({ id: today.id, details: { recordsBefore: { away: record, home: record } } });
    expect((await server.get('/games/g9/preview')).series.isPartial).toBe(true);
});
