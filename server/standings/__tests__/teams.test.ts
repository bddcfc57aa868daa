import type { DayHistory, TeamCalendar, TeamSummary } from '@/domain';
import { BAYSTARS, DRAGONS, onDay, scoreOnly, serverPerTest, SWALLOWS, won } from '../../stats/__tests__/games';

const server = serverPerTest();
const feed: typeof server.current.feed = (...games) => server.current.feed(...games);
const standings = (query: string) => server.current.get<DayHistory>(`/standings?date=${query}`);
const summary = (query: string) => server.current.get<TeamSummary>(`/teams/npb-5/summary?date=${query}`);
const calendar = (query: string) => server.current.get<TeamCalendar>(`/teams/npb-5/calendar?month=${query}`);
const UNOFFICIAL = [{ isFarm: true }, { phase: 'exhibition' }, { isReplay: true }] as const;
const unofficialWins = () => UNOFFICIAL.map((options, index) => scoreOnly('07-04', 9, 0, { id: `other-${index}`, ...options }));

describe('standings', () => {
    it('places clubs by winning percentage without ties, and then by wins, as of the day', async () => {
        await feed(
            scoreOnly('07-01', 2, 1),
            scoreOnly('07-02', 3, 3),
            scoreOnly('07-03', 2, 1, { phase: 'interleague' }),
            scoreOnly('07-04', 1, 0, { away: SWALLOWS, home: BAYSTARS }),
            scoreOnly('07-05', 1, 0, { away: BAYSTARS, home: DRAGONS }),
            scoreOnly('07-05', 0, 1, { id: 'series', phase: 'postseason' }),
            scoreOnly('07-06', 0, 1),
            ...unofficialWins()
        );
        const rows = (await standings('2027-07-05')).standings.slice(0, 6);
        expect(rows.map((row) => [row.teamId, row.wins, row.losses, row.ties, row.place, row.gamesBehind])).toEqual([
            ['npb-5', 2, 0, 1, 1, 0],
            ['npb-2', 1, 0, 0, 2, 0.5],
            ['npb-3', 1, 1, 0, 3, 1],
            ['npb-6', 0, 0, 0, 4, 1],
            ['npb-4', 0, 1, 0, 4, 1.5],
            ['npb-1', 0, 2, 1, 4, 2],
        ]);
    });

    it("gives the last season's table until a new one has a result, and none before the first", async () => {
        await feed(scoreOnly('07-01', 2, 1), scoreOnly('04-01', 2, 1, { date: '2028-04-01' }));
        const seasons = await Promise.all(['2027-06-30', '2028-03-31', '2028-04-01'].map(standings));
        expect(seasons.map(({ season }) => season)).toEqual([null, 2027, 2028]);
    });

    it("gives probable starters' seasons, from the feed or from earlier games", async () => {
        const details = { probableStarters: { away: 'npb-5-p1', home: 'npb-1-p1' } };
        const before = [{ playerId: 'npb-1-p1', pitching: { outs: 300, er: 30 } }];
        await feed(won('07-01'), { ...onDay('07-10', { lineups: false }).record(), details, before });
        expect((await standings('2027-07-10')).starters).toMatchObject([
            { gameId: '07-10', playerId: 'npb-5-p1', values: { outs: 27, er: 0 } },
            { gameId: '07-10', playerId: 'npb-1-p1', values: { outs: 300, er: 30 } },
        ]);
    });
});

describe("a team's summary", () => {
    it('has the last five results, the season series, the last final and the next game to be played', async () => {
        const scores = [1, 9, 9, 5, 1, 9].map((runs, index) => scoreOnly(`07-0${index + 1}`, runs, 5));
        const rainedOff = onDay('07-07', { lineups: false }).status('postponed').record();
        await feed(...scores, ...unofficialWins(), rainedOff, onDay('07-08').record());
        expect(await summary('2027-07-06')).toMatchObject({
            lastFive: ['win', 'win', 'tie', 'loss', 'win'],
            series: [{ opponentId: 'npb-1', wins: 3, losses: 2, ties: 1 }],
            previous: { id: '07-05' },
            next: { id: '07-08' },
        });
    });

    it('keeps last season through the winter, and starts afresh on opening day', async () => {
        await feed(scoreOnly('10-01', 2, 1), onDay('opener', { date: '2028-03-31' }).record());
        expect(await summary('2028-01-10')).toMatchObject({ lastFive: ['win'], previous: { id: '10-01' }, next: { id: 'opener' } });
        expect(await summary('2028-03-31')).toMatchObject({ lastFive: [], series: [], next: null });
    });
});

describe("a team's calendar", () => {
    it("has the month's official games, with both of a doubleheader", async () => {
        const doubleheader = [2, 1].map((gameNumber) => scoreOnly('07-31', 2, 1, { id: `game-${gameNumber}`, gameNumber }));
        await feed(...doubleheader, ...unofficialWins(), scoreOnly('08-01', 2, 1), scoreOnly('07-02', 2, 1, { away: DRAGONS }));
        const { games, teams } = await calendar('2027-07');
        expect([games, teams].map((list) => list.map(({ id }) => id))).toEqual([
            ['game-1', 'game-2'],
            ['npb-5', 'npb-1'],
        ]);
    });

    it.each([
        ['/teams/npb-5/calendar?month=2027-13', 400],
        ['/teams/npb-5/calendar', 400],
        ['/teams/nobody/calendar?month=2027-07', 404],
        ['/standings?date=2027-02-30', 400],
    ])('answers %s with %i', async (path, status) => {
        expect((await server.current.request(path)).status).toBe(status);
    });
});

it('keeps a result out of the table, the summary and the calendar until the delay has passed', async () => {
    const seen = async () => [
        (await standings('2027-07-10&delay=30')).standings[0]?.wins,
        (await summary('2027-07-10&delay=30')).lastFive.length,
        (await calendar('2027-07&delay=30')).games[1]?.status,
    ];
    await feed(scoreOnly('07-01', 2, 1), onDay('07-10').homeRuns(1).record());
    server.current.clock.now += 60_000;
    await feed(won('07-10'));
    server.current.clock.now += 10_000;
    expect(await seen()).toEqual([1, 1, 'live']);
    server.current.clock.now += 20_000;
    expect(await seen()).toEqual([2, 2, 'final']);
});
