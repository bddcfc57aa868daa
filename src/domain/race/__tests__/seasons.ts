import { addDays, CLUBS } from '@/domain';
import type { Result } from '../clubSeason';
import { meetingsIn } from '../seasonRules';
import type { Season } from '../standings';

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
    results,
    schedule: [
        ...results.map((game) => ({ ...game, status: 'final' as const })),
        ...toPlay.map((game) => ({ ...game, status: 'scheduled' as const })),
    ],
    lastPlaces: {},
});

export const beats = (winnerId: string, loserId: string, times = 1): Result[] =>
    Array(times).fill({ date: '2027-06-01', awayId: winnerId, homeId: loserId, winner: 'away' });
