import { HOUR_MS, MINUTE_MS, addDays, GENRES, groupBy, japanDate, japanMidnight, scoreGame, SIDES } from '@/domain';
import type { HeadedRecord } from '@/domain';
import { gameRecordSchema } from '@/domain/schemas';
import { simulateSeason } from '..';
import { Schedule } from '../schedule';
import { seasonOf, venueOf } from '../schedule/fixture';
import type { Fixture } from '../schedule/fixture';
import { farmFixtures } from '../schedule/leagues';
import { Timeline } from '../timeline';

const days = (first: string, count: number) => Array.from({ length: count }, (_, index) => addDays(first, index));
const schedule = new Schedule(Date.parse('2026-12-20T02:13+09:00'));
const fixturesOn = (date: string) => schedule.fixturesOn(date);
const clubFixturesOn = (date: string, from = schedule) => from.fixturesOn(date, { clubs: new Set([date]) });
const season = days('2026-08-19', 143).flatMap((date) => clubFixturesOn(date));
const farm = days('2027-01-01', 60).flatMap(farmFixtures);
const gameAt = (timeline: Timeline, time: number) => scoreGame(timeline.recordAt(time)).game;

/** The stretches in which a game is live, from the times of its events. */
function liveSpans(timeline: Timeline): [number, number][] {
    const events = timeline.recordAt(Number.MAX_SAFE_INTEGER).events!;
    if (timeline.fixture.isRainedOff) return [];
    const [stop, resume] = events.filter(({ kind }) => kind === 'status').map(({ at }) => Date.parse(at!));
    const [start, end] = [events.find(({ kind }) => kind === 'pitch')!, events.at(-1)!].map(({ at }) => Date.parse(at!));
    // prettier-ignore
    return stop ? [[start, stop], [resume, end]] : [[start, end]];
}

describe.each([
    ['New Year', '2026-12-31', fixturesOn, GENRES],
    ['a farm postponement', farm.find(({ isRainedOff }) => isRainedOff)!.date, farmFixtures, ['pro']],
    ['a farm rain delay', farm.find(({ rainDelay }) => rainDelay)!.date, farmFixtures, ['pro']],
])('the days around %s', (_name, date, fixturesOf, genres) => {
    const timelines = days(addDays(date, -1), 3)
        .flatMap(fixturesOf)
        .map((fixture) => new Timeline(fixture));
    const spans = new Map(timelines.map((timeline) => [timeline, liveSpans(timeline)]));
    const liveAt = (time: number) => timelines.filter((game) => spans.get(game)!.some(([from, to]) => from <= time && time < to));
    const minutes = Array.from({ length: 48 * 60 }, (_, minute) => japanMidnight(date) + minute * MINUTE_MS);

    it.each(genres)('have a live %s game at every minute', (genre) => {
        const shownAt = (time: number) => liveAt(time).find(({ fixture: { billing } }) => billing.genre === genre);
        expect(minutes.filter((time) => !shownAt(time))).toEqual([]);
        for (const time of minutes.filter((_, minute) => minute % 180 === 1))
            expect(gameAt(shownAt(time)!, time).status).toBe('live');
    });

    it('never have a team in two games at once, nor a player in two teams', () => {
        const hasClash = (time: number) => {
            const teams = liveAt(time).flatMap(({ fixture }) => SIDES.map((side) => fixture[side].team.id));
            return new Set(teams).size < teams.length;
        };
        expect(minutes.filter(hasClash)).toEqual([]);
        const players = timelines.flatMap((timeline) => timeline.recordAt(Number.MAX_SAFE_INTEGER).players ?? []);
        expect(new Set(players.map(({ id, teamId }) => `${id} ${teamId}`)).size).toBe(new Set(players.map(({ id }) => id)).size);
    });
});

describe.each(['00:00:20', '02:13:59', '18:30:00', '23:59:30'])('a first start at %s', (time) => {
    const now = Date.parse(`2027-01-06T${time}+09:00`);
    const timelines = clubFixturesOn(japanDate(now), new Schedule(now - (now % MINUTE_MS))).map((fixture) => new Timeline(fixture));

    it("has all six club games under way on today's list, each at an inning of its own", () => {
        const games = timelines.map((timeline) => gameAt(timeline, now));
        expect(games.map(({ status, date }) => `${status} ${date}`)).toEqual(Array(6).fill('live 2027-01-06'));
        expect(new Set(games.map(({ inning }) => inning)).size).toBe(6);
    });

    it('has a pitch about every 15 s in each', () => {
        for (const timeline of timelines) {
            const [before, after] = [now, now + 10 * MINUTE_MS].map((at) => scoreGame(timeline.recordAt(at)).pitches.length);
            expect(Math.abs(600 / (after! - before!) - 15)).toBeLessThan(4);
        }
    });
});

describe("the clubs' schedule", () => {
    it('gives each club one game a day: 25 against each rival, and 3 against each club of the other league', () => {
        const teamsOf = ({ away, home }: Fixture) => [away.team.id, home.team.id].sort();
        expect(new Set(season.flatMap((game) => teamsOf(game).map((id) => `${game.date} ${id}`))).size).toBe(143 * 12);
        const meetings = [...groupBy(season, (game) => teamsOf(game).join()).values()];
        expect(meetings).toHaveLength(66);
        for (const games of meetings) expect(games).toHaveLength(games[0]!.billing.phase === 'interleague' ? 3 : 25);
        expect(new Set(season.map(({ billing }) => billing.season))).toEqual(new Set([2026]));
    });

    it('begins the next season on the day after the last, in the evening', () => {
        const [opener] = clubFixturesOn('2027-01-09');
        expect([opener?.billing.season, opener?.startsAt]).toEqual([2027, Date.parse('2027-01-09T18:00+09:00')]);
    });

    it('keeps no more games after years than after months', () => {
        const keptOn = (date: string) => Object.values(schedule.keptOn(date)).map(({ size }) => size);
        expect(keptOn(addDays('2027-05-01', 10 * 143))).toEqual(keptOn('2027-05-01'));
    });

    it('lets rain fall only on open-air parks', () => {
        expect(season.filter((game) => (game.isRainedOff || game.rainDelay) && venueOf(game).hasRoof)).toEqual([]);
    });

    it('carries a season over New Year, up to opening day', () => {
        expect(['2026-12-31', '2027-01-01', '2027-03-31', '2027-04-01'].map(seasonOf)).toEqual([2026, 2026, 2026, 2027]);
    });

    it('plays a sample season from opening day', () => {
        const [opener] = simulateSeason(2019);
        expect(scoreGame(opener).game).toMatchObject({ season: 2019, date: '2019-04-01', status: 'final' });
    });
});

describe('a game through time', () => {
    it('gains starters the day before and lineups an hour before, stops for rain, and ends with its attendance', () => {
        const fixture = season.find(({ rainDelay }) => rainDelay)!;
        const { startsAt, rainDelay } = fixture;
        const at = (time: number) => gameAt(new Timeline(fixture), time);
        expect(at(startsAt - 48 * HOUR_MS).probableStarters.home).toBeNull();
        expect(at(startsAt - 24 * HOUR_MS)).toMatchObject({ status: 'scheduled', probableStarters: { home: expect.any(String) } });
        expect(at(startsAt - HOUR_MS).status).toBe('lineup_set');
        expect(at(rainDelay!.from)).toMatchObject({ status: 'suspended', stoppageNote: 'Delayed by rain' });
        expect(at(rainDelay!.until)).toMatchObject({ status: 'live', attendance: null });
        expect(at(startsAt + 8 * HOUR_MS)).toMatchObject({ status: 'final', attendance: expect.any(Number), isDemo: true });
    });
});

describe('a day of the whole league', () => {
    const date = '2027-01-06';
    const finished = (day: string) => fixturesOn(day).map((fixture) => new Timeline(fixture).recordAt(Number.MAX_SAFE_INTEGER));
    const records = finished(date);

    it('fits the feed, and is dated as the engine dates it', () => {
        for (const record of records) expect(gameRecordSchema.safeParse(record).error).toBeUndefined();
        expect(new Set(records.map((record) => scoreGame(record).game.date))).toEqual(new Set([date]));
    });

    it("gives MLB's clubs records that follow from their results", () => {
        const today = records.filter(({ header }) => header.genre === 'mlb').map((record) => ({ ...record, ...scoreGame(record) }));
        const tomorrow = fixturesOn(addDays(date, 1)).flatMap((game) =>
            SIDES.map((side) => [game[side].team.id, game.recordsBefore?.[side].wins])
        );
        for (const { game, details } of today) {
            expect(tomorrow).toContainEqual([
                game.homeTeamId,
                details!.recordsBefore!.home.wins + Number(game.homeScore! > game.awayScore!),
            ]);
        }
    });

    it('tracks pitches and batted balls, but not on the farm or at school', () => {
        const isTracked = (record: HeadedRecord) => /spinRpm.*launchDegrees/.test(JSON.stringify(record.events));
        expect(records.filter(isTracked)).toEqual(records.filter(({ header }) => !header.isFarm && header.genre !== 'highschool'));
    });

    it('has about as many Japanese players in MLB as a real day', () => {
        const players = records.filter(({ header }) => header.genre === 'mlb').flatMap((record) => record.players!);
        expect(Math.abs(players.filter(({ isJapanese }) => isJapanese).length - 8)).toBeLessThanOrEqual(2);
    });

    it('sends only winners on to the next round of a knockout', () => {
        const losers = records
            .map((record) => scoreGame(record).game)
            .filter(({ genre }) => genre === 'highschool')
            .map((game) => (game.homeScore! > game.awayScore! ? game.awayTeamId : game.homeTeamId));
        const survivors = fixturesOn(addDays(date, 1)).filter(({ awaitsEarlierRound }) => awaitsEarlierRound);
        expect(survivors.length).toBeGreaterThan(0);
        expect(survivors.filter(({ away, home }) => losers.includes(away.team.id) || losers.includes(home.team.id))).toEqual([]);
    });
});
