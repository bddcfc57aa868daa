import { chunksOf } from '@/domain';
import type { DayHistory, NearestDays, StandingsTrend, TeamSummary } from '@/domain';
import { seasonRecords } from '@/domain/testing/seasons';
import { LEAD_OFF, onDay, scoreOnly, serverPerTest, TIGERS, won } from '../../stats/__tests__/games';
import { eventually, follow } from '../../testing';

const server = serverPerTest();
const feed: typeof server.current.feed = (...games) => server.current.feed(...games);
const tigersOf = ({ standings }: DayHistory) => standings.find(({ teamId }) => teamId === TIGERS?.id);

async function feedSeason(games: ReturnType<typeof seasonRecords>) {
    for (const some of chunksOf(games, 200)) await feed(...some);
    server.current.clock.now += 600_000;
}

it("patches a watched table as a rival loses, and a delayed fan's once his delay has passed", async () => {
    await feedSeason(seasonRecords(20));
    const [live, delayed] = await Promise.all(
        [0, 30].map((delay) => follow<DayHistory>(server.current.url, `/standings?date=2027-06-21&delay=${delay}`))
    );
    expect(tigersOf(live!.document)).toMatchObject({ magic: 5, gamesLeft: 25, streak: 118, climaxSeries: 'won' });

    await feed({ id: '21-npb-1-npb-2', report: { status: 'final', score: { away: 0, home: 1 } } });
    await Promise.all([live!.catchUp(), delayed!.catchUp()]);
    expect([live, delayed].map((fan) => tigersOf(fan!.document)?.magic)).toEqual([4, 5]);

    server.current.clock.now += 30_000;
    expect(await delayed!.catchUp()).toEqual(delayed!.document);
    expect(tigersOf(delayed!.document)?.magic).toBe(4);
});

it("keeps a final that arrives whole out of a delayed fan's table", async () => {
    await feed(scoreOnly('07-10', 2, 1));
    const seasonSeen = async () => (await server.current.get<DayHistory>('/standings?delay=30')).season;
    expect(await seasonSeen()).toBeNull();
    server.current.clock.now += 30_000;
    expect(await seasonSeen()).toBe(2027);
});

it('keeps a watched table right through an import', async () => {
    const fan = await follow<DayHistory>(server.current.url, '/standings?date=2027-06-21');
    await feed(...seasonRecords(20).slice(0, 66));
    await eventually("the first round's eleven wins", () => tigersOf(fan.document)?.wins === 11);
    expect(await fan.catchUp()).toEqual(fan.document);
});

it('claims no magic number with a game missing from the season, and still traces the games behind', async () => {
    await feedSeason(seasonRecords(20).slice(1));
    expect(tigersOf(await server.current.get<DayHistory>('/standings'))).toMatchObject({ place: 1, magic: null, gamesLeft: null });
    const { dates, clubs } = await server.current.get<StandingsTrend>('/standings/trend?date=2027-06-03');
    expect([dates.length, clubs.length]).toEqual([3, 12]);
});

it("follows a club through the Climax Series' final stage, with the champion's advantage", async () => {
    await feedSeason(seasonRecords(25));
    await feed(scoreOnly('10-13', 3, 1, { phase: 'postseason' }), scoreOnly('10-14', 0, 1, { phase: 'postseason' }));
    const seriesOn = async (date: string) =>
        (await server.current.get<TeamSummary>(`/teams/npb-5/summary?date=${date}`)).postseason;
    expect(await seriesOn('2027-10-12')).toBeNull();
    // The Giants are 25 games behind.
    expect(await seriesOn('2027-10-13')).toMatchObject({ stage: 'final', wins: 3, losses: 0, headStart: 2, winsNeeded: 2 });
});

it('moves the table and a summary for a home run, which it numbers, and for no ordinary pitch', async () => {
    const book = onDay('07-10').pitches('B');
    await feed(won('07-01'), book.record());
    const revisions = () =>
        Promise.all(
            ['/standings', '/teams/npb-5/summary'].map(async (path) => (await server.current.get<DayHistory>(path)).revision)
        );
    const before = await revisions();
    await feed(book.pitches('C').record());
    expect(await revisions()).toEqual(before);

    await feed(book.homeRuns(1).record());
    expect((await server.current.get<DayHistory>('/standings')).homeRunHitters).toEqual([
        { gameId: '07-10', playerId: LEAD_OFF, before: 1 },
    ]);
});

it("finds a genre's nearest days with games, past a rainout and past other genres", async () => {
    const rainedOff = onDay('07-08', { lineups: false }).status('postponed').record();
    await feed(won('07-01'), won('07-03'), rainedOff, won('07-09', { genre: 'mlb' }), onDay('07-20').record());
    const nearest = (genre: string) => server.current.get<NearestDays>(`/days/nearest?date=2027-07-10&genre=${genre}`);
    expect(await nearest('pro')).toMatchObject({ previous: '2027-07-03', next: '2027-07-20' });
    expect(await nearest('mlb')).toMatchObject({ previous: '2027-07-09', next: null });
    expect((await server.current.request('/days/nearest?genre=cricket')).status).toBe(400);
});
