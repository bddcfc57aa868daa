import { CLUBS } from '../clubs';
import { isCalledOff, isUpcoming } from '../games';
import { groupBy } from '../lists';
import type { Game } from '../schemas/document.schema';
import type { League } from '../vocabulary';
import { clubsOfLeague, type Result } from './clubSeason';
import { meetingsIn } from './seasonRules';

export type Fixture = Pick<Result, 'date' | 'awayId' | 'homeId'> & Pick<Game, 'status'>;

/** What is known of a regular season, on one of its days. */
export interface Season {
    year: number;
    /** That day, or today if it is still to come. Any game before it should have been played. */
    date: string;
    /** Up to that day, in order of play. */
    results: Result[];
    /** Every game that is stored, of any day and status. */
    schedule: Fixture[];
    /** The final places of the year before, by club. */
    lastPlaces: Record<string, number>;
}

const meetingOf = ({ awayId, homeId }: Pick<Result, 'awayId' | 'homeId'>): string => [awayId, homeId].sort().join(' ');

/** Whether the schedule has all of a league's games, and each one that was played has its result. */
export function isWhole({ year, date, results, schedule }: Season, league: League): boolean {
    const { inLeague, interleague } = meetingsIn(year);
    const [scheduled, played] = [groupBy(schedule, meetingOf), groupBy(results, meetingOf)];
    const isEarlier = (game: Pick<Result, 'date'>): boolean => game.date < (results.at(-1)?.date ?? '');
    const isOverdue = (game: Fixture): boolean => isUpcoming(game) && game.date < date;
    const lastDay = schedule.reduce((last, game) => (game.date > last ? game.date : last), '');
    const isUnfinished = schedule.some((game) => game.date === lastDay && game.status !== 'final');

    const hasAllGames = (meeting: string, due: number): boolean => {
        const all = scheduled.get(meeting) ?? [];
        // A game that nothing was heard of is missing, unless the two clubs have all their games without it.
        const standing = all.filter((game) => !isCalledOff(game) && !isOverdue(game));
        const hasResults = standing.filter(isEarlier).length === (played.get(meeting) ?? []).filter(isEarlier).length;
        const awaitsNewDates = isUnfinished && standing.length < due && all.length >= due && !all.some(isOverdue);
        return hasResults && (standing.length === due || awaitsNewDates);
    };
    return clubsOfLeague(league).every((club) =>
        CLUBS.filter((other) => other !== club).every((other) =>
            hasAllGames(meetingOf({ awayId: club.id, homeId: other.id }), other.league === league ? inLeague : interleague)
        )
    );
}
