import { clubsOfLeague, recordAgainst, recordOf, winningShare, type ClubSeason } from './clubSeason';

/** More is better. `level` holds the clubs that are still tied, this one included. */
type Measure = (season: ClubSeason, level: ClubSeason[]) => number;

const clubOf = ({ club }: ClubSeason): ClubSeason['club'] => club;

const percentage: Measure = (season) => winningShare(recordOf(season));
const wins: Measure = (season) => recordOf(season).wins;
const withinLeague: Measure = (season) => winningShare(recordAgainst(season, clubsOfLeague(season.club.league)));
const lastYear: Measure = ({ lastPlace = 0 }) => -lastPlace;

const headToHead: Measure = (season, level) => {
    const record = recordAgainst(season, level.map(clubOf));
    // A club that has yet to meet the others is neither ahead of them nor behind.
    return record.wins + record.losses === 0 ? 0.5 : winningShare(record);
};

const CENTRAL_ORDER = [percentage, wins, headToHead, withinLeague, lastYear];
const PACIFIC_ORDER = [percentage, headToHead, withinLeague, lastYear];

/** Whether one club stands above another, by its league's rules. `table` holds every club that may be level with them. */
export function standsAbove(one: ClubSeason, other: ClubSeason, table: ClubSeason[] = [one, other]): boolean {
    let level = table;
    for (const measure of one.club.league === 'pro_central' ? CENTRAL_ORDER : PACIFIC_ORDER) {
        const [ours, theirs] = [measure(one, level), measure(other, level)];
        if (ours !== theirs) return ours > theirs;
        const before = level;
        level = before.filter((season) => measure(season, before) === ours);
    }
    return false;
}

/** Clubs share a place only where every tie-break leaves them level. */
export const placeOf = (season: ClubSeason, table: ClubSeason[]): number =>
    1 + table.filter((other) => standsAbove(other, season, table)).length;
