import type { League } from '../vocabulary';

/** How many times a club meets each other club. */
export interface Meetings {
    inLeague: number;
    interleague: number;
}

/** The pandemic cut 2020 to 120 games, with no interleague play. From 2007 to 2014 a season had 144. */
export function meetingsIn(season: number): Meetings {
    if (season === 2020) return { inLeague: 24, interleague: 0 };
    return season < 2015 ? { inLeague: 24, interleague: 4 } : { inLeague: 25, interleague: 3 };
}

/** How many of a league's clubs reach the Climax Series. In 2020 the Central held none, and the Pacific only a final stage. */
export function climaxPlaces(season: number, league: League): number {
    if (season === 2020) return league === 'pro_central' ? 0 : 2;
    return 3;
}
