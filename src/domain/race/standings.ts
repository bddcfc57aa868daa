import { groupBy } from '../lists';
import type { DayHistory, Standing, StandingsTrend, Tally } from '../schemas/standings.schema';
import type { League } from '../vocabulary';
import { clubsOfLeague, gamesBehind, gamesIn, NO_GAMES, outcomesOf, recordOf, recordsByOpponent, streakOf } from './clubSeason';
import { sumTallies, tallyOf, winningShare, type ClubSeason, type Result } from './clubSeason';
import { contenderOf, gamesLeftOf, rivalsOf, type Contender } from './contender';
import { magicNumberOf } from './magicNumber';
import { prospectsIn } from './prospects';
import { isWhole, type Season } from './season';
import { climaxPlaces, meetingsIn } from './seasonRules';
import { placeOf } from './tieBreaks';

export const CLUB_LEAGUES = ['pro_central', 'pro_pacific'] as const;

type Race = Pick<Standing, 'gamesLeft' | 'magic' | 'pennant' | 'climaxSeries'>;

const UNKNOWN_RACE: Race = { gamesLeft: null, magic: null, pennant: null, climaxSeries: null };

function raceIn(table: Contender[], year: number): (contender: Contender) => Race {
    const prospectOf = prospectsIn(table);
    return (contender) => {
        const places = climaxPlaces(year, contender.club.league);
        const pennant = prospectOf(contender, 1);
        return {
            gamesLeft: gamesLeftOf(contender),
            magic: pennant === 'won' ? 0 : pennant === 'out' ? null : magicNumberOf(contender, rivalsOf(contender, table)),
            pennant,
            climaxSeries: places === 0 ? null : prospectOf(contender, places),
        };
    };
}

function tableOf(season: Season, league: League): Standing[] {
    const { year, results, lastPlaces } = season;
    const table = clubsOfLeague(league).map((club) => {
        const soFar: ClubSeason = { club, against: recordsByOpponent(results, club.id), lastPlace: lastPlaces[club.id] };
        return contenderOf(soFar, meetingsIn(year));
    });
    const placed = table
        .map((contender) => ({ contender, place: placeOf(contender, table), record: recordOf(contender) }))
        .sort((a, b) => a.place - b.place || gamesBehind(a.record, b.record));
    const raceOf = isWhole(season, league) ? raceIn(table, year) : (): Race => UNKNOWN_RACE;
    return placed.map(({ contender, place, record }) => ({
        teamId: contender.club.id,
        league,
        ...record,
        place,
        gamesBehind: gamesBehind(record, placed[0]?.record ?? record),
        streak: streakOf(outcomesOf(results, contender.club.id).map(({ outcome }) => outcome)),
        ...raceOf(contender),
    }));
}

/** Each league's clubs in order, with the race where the season's games are all known. */
export const standingsOf = (season: Season): Standing[] => CLUB_LEAGUES.flatMap((league) => tableOf(season, league));

/** A club's row, once it has a result. */
export const standingOf = (history: DayHistory | undefined, teamId: string): Standing | undefined =>
    history?.standings.find((row) => row.teamId === teamId && gamesIn(row) > 0);

/** The places that break the next year's ties. A league whose season is not whole gives none. */
export function finalPlacesOf(standings: Standing[]): Season['lastPlaces'] {
    const finished = standings.filter(({ gamesLeft }) => gamesLeft === 0);
    return Object.fromEntries(finished.map(({ teamId, place }) => [teamId, place]));
}

/** Each club's games behind its league's leader, at the end of each day of play. */
export function trendOf(results: Result[]): Pick<StandingsTrend, 'dates' | 'clubs'> {
    const days = groupBy(results, ({ date }) => date);
    const clubs = CLUB_LEAGUES.flatMap((league) => {
        const lines = clubsOfLeague(league).map(({ id }) => ({ teamId: id, record: NO_GAMES, behind: [] as number[] }));
        for (const games of days.values()) {
            for (const line of lines)
                line.record = sumTallies([line.record, tallyOf(outcomesOf(games, line.teamId).map(({ outcome }) => outcome))]);
            const isBetter = (a: Tally, b: Tally): number => winningShare(b) - winningShare(a) || gamesBehind(a, b);
            const [leader = NO_GAMES] = lines.map(({ record }) => record).sort(isBetter);
            for (const line of lines) line.behind.push(gamesBehind(line.record, leader));
        }
        return lines.map(({ teamId, behind }) => ({ teamId, gamesBehind: behind }));
    });
    return { dates: [...days.keys()], clubs };
}
