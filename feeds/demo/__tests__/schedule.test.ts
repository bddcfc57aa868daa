import { addDays, GENRES, japanMidnight, scoreGame, SIDES } from '@/domain';
import { gameRecordSchema } from '@/domain/schemas';
import { simulateSeason } from '..';
import { fixturesOn } from '../schedule';
import { HOUR_MS, MINUTE_MS, seasonOf, venueOf } from '../schedule/fixture';
import type { Fixture } from '../schedule/fixture';
import { topTeamFixtures } from '../schedule/leagues';
import { Timeline } from '../timeline';

const days = (first: string, count: number) => Array.from({ length: count }, (_, index) => addDays(first, index));
const year = days('2026-04-01', 365).flatMap(topTeamFixtures);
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
    ['New Year', '2026-12-31'],
    ['a top-team postponement', year.find(({ isRainedOff }) => isRainedOff)!.date],
    ['a top-team rain delay', year.find(({ rainDelay }) => rainDelay)!.date],
])('the days around %s', (_name, date) => {
    const timelines = days(addDays(date, -1), 3)
        .flatMap(fixturesOn)
        .map((fixture) => new Timeline(fixture));
    const spans = new Map(timelines.map((timeline) => [timeline, liveSpans(timeline)]));
    const liveAt = (time: number) => timelines.filter((game) => spans.get(game)!.some(([from, to]) => from <= time && time < to));
    const minutes = Array.from({ length: 48 * 60 }, (_, minute) => japanMidnight(date) + minute * MINUTE_MS);

    it.each(GENRES)('have a live %s game, and not just a farm one, at every minute', (genre) => {
        const shownAt = (time: number) =>
            liveAt(time).find(({ fixture: { billing } }) => billing.genre === genre && !billing.isFarm);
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

describe("the clubs' schedule", () => {
    it('gives each club one game a day, in three-game series, a sixth of them interleague', () => {
        const teamsOf = ({ away, home }: Fixture) => [away.team.id, home.team.id];
        expect(new Set(year.flatMap((game) => teamsOf(game).map((id) => `${game.date} ${id}`))).size).toBe(365 * 12);
        const opponents = year.filter((game) => teamsOf(game).includes('npb-1')).map((game) => teamsOf(game).join());
        const changes = opponents.flatMap((pair, day) => (day > 0 && pair !== opponents[day - 1] ? [day % 3] : []));
        expect(new Set(changes).size).toBe(1);
        expect(year.filter(({ billing }) => billing.phase === 'interleague').length / year.length).toBeCloseTo(1 / 6, 1);
    });

    it('lets rain fall only on open-air parks', () => {
        expect(year.filter((game) => (game.isRainedOff || game.rainDelay) && venueOf(game).hasRoof)).toEqual([]);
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
        const fixture = year.find(({ rainDelay }) => rainDelay)!;
        const { startsAt, rainDelay } = fixture;
        const at = (time: number) => gameAt(new Timeline(fixture), time);
        expect(at(startsAt - 48 * HOUR_MS).probableStarters.home).toBeNull();
        expect(at(startsAt - 24 * HOUR_MS)).toMatchObject({ status: 'scheduled', probableStarters: { home: expect.any(String) } });
        expect(at(startsAt - HOUR_MS).status).toBe('lineup_set');
        expect(at(rainDelay!.from)).toMatchObject({ status: 'suspended', stoppageNote: 'Rain delay' });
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

    it('gives top-team games lengths of their own, however long they are kept live', () => {
        const minutes = records.filter(({ id }) => id.startsWith('demo-pro')).flatMap(({ details }) => details?.durationMin ?? []);
        expect(new Set(minutes).size).toBeGreaterThan(3);
        expect(Math.min(...minutes)).toBeLessThan(200);
    });

    it('has a Japanese player in every MLB team', () => {
        const players = records.filter(({ header }) => header.genre === 'mlb').flatMap((record) => record.players!);
        expect(new Set(players.filter(({ isJapanese }) => isJapanese).map(({ teamId }) => teamId)).size).toBe(16);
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
