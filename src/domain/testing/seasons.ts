import { CLUBS, findClub } from '../clubs';
import { addDays } from '../japanTime';
import type { Result } from '../race/clubSeason';
import type { Season } from '../race/season';
import { meetingsIn } from '../race/seasonRules';
import type { Team } from '../schemas/basics.schema';
import type { GameRecord } from '../schemas/feed.schema';
import { scorebook } from './scorebook';

export const [GIANTS, SWALLOWS, BAYSTARS, DRAGONS, TIGERS, CARP, LIONS, FIGHTERS, MARINES] = CLUBS.map(({ id }) => id) as [
    string,
    string,
    string,
    string,
    string,
    string,
    string,
    string,
    string,
];

export type Pairing = Omit<Result, 'winner'>;

/** A whole season, in which every pair of clubs meets once a round and each round has a day. */
export function pairingsOf(year: number): Pairing[] {
    const { inLeague, interleague } = meetingsIn(year);
    return Array.from({ length: inLeague }, (_, round) =>
        CLUBS.flatMap((away, index) =>
            CLUBS.slice(index + 1)
                .filter((home) => home.league === away.league || round < interleague)
                .map((home) => ({ date: addDays(`${year}-06-01`, round), awayId: away.id, homeId: home.id }))
        )
    ).flat();
}

/** The season with these results in, and the rest of `toPlay` still to come. */
export const seasonOf = (results: Result[], toPlay: Pairing[] = [], year = 2027): Season => ({
    year,
    date: results.at(-1)?.date ?? `${year}-01-01`,
    results,
    schedule: [
        ...results.map((game) => ({ ...game, status: 'final' as const })),
        ...toPlay.map((game) => ({ ...game, status: 'scheduled' as const })),
    ],
    lastPlaces: {},
});

export const beats = (winnerId: string, loserId: string, times = 1): Result[] =>
    Array(times).fill({ date: '2027-06-01', awayId: winnerId, homeId: loserId, winner: 'away' });

/** The club that comes first in `order` wins each game; two that it does not name tie. */
export function playedInOrder(pairings: Pairing[], ...order: string[]): Result[] {
    const rank = (id: string) => (order.includes(id) ? order.indexOf(id) : order.length);
    return pairings.map((game) => {
        const lead = rank(game.homeId) - rank(game.awayId);
        return { ...game, winner: lead === 0 ? 'tie' : lead > 0 ? 'away' : 'home' };
    });
}

export const ORDER = [TIGERS, GIANTS, CARP, BAYSTARS, SWALLOWS, DRAGONS];

/** A season in which the Central's clubs always finish a round in that order, and the Pacific's tie one another. */
export function afterRounds(rounds: number, year = 2027): Season {
    const pairings = pairingsOf(year);
    const isPlayed = ({ date }: Pairing) => Number(date.slice(-2)) <= rounds;
    return seasonOf(
        playedInOrder(pairings.filter(isPlayed), ...ORDER),
        pairings.filter((game) => !isPlayed(game)),
        year
    );
}

const SCORES = { away: { away: 2, home: 1 }, home: { away: 1, home: 2 }, tie: { away: 1, home: 1 } };

/** `afterRounds` as a feed would send it. A game's id is its round and its clubs, as in `21-npb-1-npb-5`. */
export function seasonRecords(rounds: number): GameRecord[] {
    const { results, schedule } = afterRounds(rounds);
    const { header } = scorebook({ lineups: false });
    return schedule.map(({ date, awayId, homeId }, index) => {
        const [away, home] = [awayId, homeId].map(findClub) as [Team, Team];
        const winner = results[index]?.winner;
        return {
            id: `${Number(date.slice(-2))}-${awayId}-${homeId}`,
            header: { ...header, date, startTime: null, away, home },
            ...(winner && { report: { status: 'final', score: SCORES[winner] } }),
        };
    });
}
