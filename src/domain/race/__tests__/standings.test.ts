import fc from 'fast-check';
import { findClub, type Standing } from '@/domain';
import {
    afterRounds,
    ORDER,
    playedInOrder,
    BAYSTARS,
    beats,
    CARP,
    DRAGONS,
    FIGHTERS,
    GIANTS,
    LIONS,
    MARINES,
    pairingsOf,
    seasonOf,
    SWALLOWS,
    TIGERS,
} from '@/domain/testing/seasons';
import type { Pairing } from '@/domain/testing/seasons';
import { streakOf, type Result } from '../clubSeason';
import type { Contender } from '../contender';
import { prospectsIn } from '../prospects';
import type { Season } from '../season';
import { standingsOf, trendOf } from '../standings';

const rowOf = (season: Season, teamId: string) => standingsOf(season).find((row) => row.teamId === teamId) as Standing;
const placesOf = (season: Season, ...teamIds: string[]) => teamIds.map((id) => rowOf(season, id).place);

describe('equal percentages', () => {
    const level = (one: string, other: string, outsider: string) =>
        seasonOf([...beats(one, other), ...beats(outsider, one), ...beats(other, outsider, 2), ...beats(outsider, other)]);

    it('go to the club with more wins in the Central', () =>
        expect(placesOf(level(GIANTS, TIGERS, LIONS), GIANTS, TIGERS)).toEqual([2, 1]));

    it('go by head to head in the Pacific', () => expect(placesOf(level(LIONS, MARINES, GIANTS), LIONS, MARINES)).toEqual([1, 2]));

    it('go by the games among all three where three are level', () => {
        const circle = [...beats(LIONS, FIGHTERS), ...beats(FIGHTERS, MARINES, 3), ...beats(MARINES, LIONS)];
        const evenedOut = [...beats(GIANTS, FIGHTERS, 2), ...beats(MARINES, GIANTS, 2)];
        expect(placesOf(seasonOf([...circle, ...evenedOut]), FIGHTERS, LIONS, MARINES)).toEqual([1, 2, 3]);
    });

    it("go next by the record within the league, then by last year's place, and are shared where that is unknown", () => {
        const season = seasonOf([...beats(GIANTS, LIONS), ...beats(TIGERS, CARP), ...beats(SWALLOWS, DRAGONS)]);
        expect(placesOf(season, TIGERS, SWALLOWS, GIANTS)).toEqual([1, 1, 3]);
        const lastPlaces = { [GIANTS]: 1, [TIGERS]: 2, [SWALLOWS]: 3 };
        expect(placesOf({ ...season, lastPlaces }, TIGERS, SWALLOWS, GIANTS)).toEqual([1, 2, 3]);
    });
});

it('counts a streak across ties', () => {
    const streaks = [streakOf(['loss', 'win', 'tie', 'win', 'tie']), streakOf(['win', 'loss']), streakOf(['tie'])];
    expect(streaks).toEqual([2, -1, 0]);
});

describe('the magic number', () => {
    it('lights once the nearest rival cannot catch up by its own wins, and falls to 0', () => {
        // Each round puts the Tigers a game further ahead of the Giants, and from the 13th they hold the tie-break too.
        const tigers = [12, 13, 20, 21].map((rounds) => rowOf(afterRounds(rounds), TIGERS));
        expect(tigers.map(({ gamesLeft, magic, pennant }) => [gamesLeft, magic, pennant])).toEqual([
            [65, null, 'open'],
            [60, 47, 'open'],
            [25, 5, 'open'],
            [20, 0, 'won'],
        ]);
    });

    it("follows 2020's 120 games, in which the Central held no Climax Series", () => {
        expect(rowOf(afterRounds(20, 2020), TIGERS)).toMatchObject({ gamesLeft: 20, magic: 0, climaxSeries: null });
    });

    const whole = afterRounds(20);
    const [first, ...rest] = whole.schedule as [Season['schedule'][number]];
    it.each([
        ['a game is not stored', { results: whole.results.slice(1), schedule: rest }],
        [
            'an earlier game has no result',
            { results: whole.results.slice(1), schedule: [{ ...first, status: 'scheduled' as const }, ...rest] },
        ],
        ['a game is stored twice', { results: [whole.results[0] as Result, ...whole.results], schedule: [first, first, ...rest] }],
    ])('is not claimed in a league where %s', (_, change) => {
        const season = { ...whole, ...change };
        expect(rowOf(season, TIGERS)).toMatchObject({ gamesLeft: null, magic: null, pennant: null, climaxSeries: null });
        expect(rowOf(season, LIONS).gamesLeft).toBe(25);
    });

    it('is not claimed once the feed has fallen silent for a day of games', () => {
        expect(['2027-06-21', '2027-06-22'].map((date) => rowOf({ ...whole, date }, TIGERS).magic)).toEqual([5, null]);
    });

    it('passes over a game that was moved with no word, and played under another id', () => {
        expect(rowOf({ ...whole, schedule: [{ ...first, status: 'scheduled' }, first, ...rest] }, TIGERS).magic).toBe(5);
    });

    it('belongs to the club in second while the leader has too few games left to hold it off', () => {
        const pairings = pairingsOf(2027);
        const between = (...ids: string[]) => pairings.filter(({ awayId, homeId }) => ids.includes(awayId) && ids.includes(homeId));
        const [level, lost, toPlay] = [between(TIGERS, GIANTS), between(GIANTS, CARP).slice(0, 1), between(TIGERS, CARP).slice(-3)];
        const [tied, alsoLost] = [between(GIANTS, DRAGONS).slice(0, 1), between(TIGERS, CARP).slice(0, 1)];
        const results = pairings
            .filter((game) => !toPlay.includes(game))
            .flatMap((game) => {
                if ([...level, ...tied].includes(game)) return playedInOrder([game]);
                return [...lost, ...alsoLost].includes(game) ? playedInOrder([game], CARP) : playedInOrder([game], ...ORDER);
            });
        // The Giants have ended at 116–1, and the Tigers are 114–1.
        const season = seasonOf(
            results,
            toPlay.map((game) => ({ ...game, date: '2027-06-30' }))
        );
        expect(rowOf(season, GIANTS)).toMatchObject({ place: 1, magic: null, pennant: 'open' });
        expect(rowOf(season, TIGERS)).toMatchObject({ place: 2, magic: 3 });
    });

    it("stays at 0 when the season's last game is rained off", () => {
        const { results, schedule, ...season } = afterRounds(25);
        const index = results.findLastIndex(({ homeId }) => homeId === CARP);
        const rained = schedule.with(index, { ...schedule[index]!, status: 'postponed' });
        expect(rowOf({ ...season, results: results.toSpliced(index, 1), schedule: rained }, TIGERS)).toMatchObject({
            magic: 0,
            gamesLeft: 1,
        });
    });

    it('counts a rained-off game as left to play before it has a new date', () => {
        const season = {
            ...whole,
            results: whole.results.slice(1),
            schedule: [{ ...first, status: 'postponed' as const }, ...rest],
        };
        expect(rowOf(season, GIANTS).gamesLeft).toBe(26);
    });
});

it('calls a place won, or out of reach, exactly when every ending of the season agrees', () => {
    const pairings = pairingsOf(2027);
    const CLOSE = [GIANTS, SWALLOWS, BAYSTARS, DRAGONS];
    const lastRound = pairings.filter(
        ({ date, awayId, homeId }) => date.endsWith('25') && CLOSE.includes(awayId) && CLOSE.includes(homeId)
    );
    const winners = fc.constantFrom('away', 'home', 'tie');
    const endingsOf = (games: Pairing[]): Result[][] =>
        games.reduce<Result[][]>(
            (endings, game) =>
                endings.flatMap((ending) => (['away', 'home', 'tie'] as const).map((winner) => [...ending, { ...game, winner }])),
            [[]]
        );
    const races = fc.tuple(
        fc.shuffledSubarray(lastRound, { minLength: 3, maxLength: 3 }),
        fc.array(winners, { minLength: 6, maxLength: 6 })
    );

    const property = fc.property(races, ([toPlay, upsets]) => {
        // Four clubs beat everyone else and split their own games, but for a few.
        const results = playedInOrder(
            pairings.filter((game) => !toPlay.some((other) => other === game)),
            ...CLOSE
        ).map((game): Result => {
            if (!CLOSE.includes(game.awayId) || !CLOSE.includes(game.homeId)) return game;
            const round = Number(game.date.slice(-2));
            return {
                ...game,
                winner:
                    round === 25
                        ? (upsets[lastRound.findIndex((other) => other.awayId === game.awayId && other.homeId === game.homeId)] ??
                          'tie')
                        : round % 2
                          ? 'away'
                          : 'home',
            };
        });
        const lastPlaces = Object.fromEntries(ORDER.map((id, index) => [id, index + 1]));
        const finals = endingsOf(toPlay).map((ending) => standingsOf({ ...seasonOf([...results, ...ending]), lastPlaces }));
        for (const row of standingsOf({ ...seasonOf(results, toPlay), lastPlaces }).slice(0, 6)) {
            const places = finals.map((table) => table.find(({ teamId }) => teamId === row.teamId)?.place ?? 0);
            const among = (first: number) => (Math.max(...places) <= first ? 'won' : Math.min(...places) > first ? 'out' : 'open');
            expect([row.pennant, row.climaxSeries]).toEqual([among(1), among(3)]);
        }
    });
    fc.assert(property, { seed: 17, numRuns: 12 });
});

it('gives a place to a club that each of two rivals could pass, where their game against each other stops one', () => {
    const contender = (id: string, wins: number, losses: number, rivalId?: string, games = 1): Contender => ({
        club: findClub(id)!,
        against: { [LIONS]: { wins, losses, ties: 0 } },
        left: { [LIONS]: 0, ...(rivalId && { [rivalId]: games }) },
    });
    const rivals = [
        contender(TIGERS, 90, 53),
        contender(CARP, 50, 83, DRAGONS, 10),
        contender(DRAGONS, 50, 83, CARP, 10),
        contender(GIANTS, 71, 70, SWALLOWS),
        contender(SWALLOWS, 71, 70, GIANTS),
    ];
    const bayStars = contender(BAYSTARS, 70, 69);
    const prospectOf = prospectsIn([bayStars, ...rivals]);
    expect([prospectOf(bayStars, 3), prospectOf(bayStars, 1)]).toEqual(['won', 'out']);
});

it("traces each club's games behind, day by day", () => {
    const { dates, clubs } = trendOf(afterRounds(2).results);
    expect(dates).toEqual(['2027-06-01', '2027-06-02']);
    expect(clubs.filter(({ teamId }) => [GIANTS, TIGERS].includes(teamId)).map(({ gamesBehind }) => gamesBehind)).toEqual([
        [1, 2],
        [0, 0],
    ]);
});
