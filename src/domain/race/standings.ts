import { CLUBS } from '../clubs';
import { isCalledOff } from '../games';
import { groupBy } from '../history/groupBy';
import type { Game } from '../schemas/document.schema';
import type { DayHistory, Standing, StandingsTrend, Tally } from '../schemas/standings.schema';
import type { League } from '../vocabulary';
import { clubsOfLeague, gamesBehind, gamesIn, NO_GAMES, outcomesOf, recordOf, recordsByOpponent, streakOf } from './clubSeason';
import { sumTallies, tallyOf, winningShare, type ClubSeason, type Result } from './clubSeason';
import { contenderOf, gamesLeftOf, magicNumberOf, prospectOf, type Contender } from './prospects';
import { climaxPlaces, meetingsIn } from './seasonRules';
import { placeOf } from './tieBreaks';

export const CLUB_LEAGUES = ['pro_central', 'pro_pacific'] as const;

export type Fixture = Pick<Result, 'date' | 'awayId' | 'homeId'> & Pick<Game, 'status'>;

/** What is known of a regular season, on one of its days. */
export interface Season {
    year: number;
    /** Up to that day, in order of play. */
    results: Result[];
    /** Every game that is stored, of any day and status. */
    schedule: Fixture[];
    /** The final places of the year before, by club. */
    lastPlaces: Record<string, number>;
}

const meetingOf = ({ awayId, homeId }: Pick<Result, 'awayId' | 'homeId'>): string => [awayId, homeId].sort().join(' ');

/** Whether the schedule has all of a league's games, and each one before the latest day of play has its result. */
function isWhole({ year, results, schedule }: Season, league: League): boolean {
    const { inLeague, interleague } = meetingsIn(year);
    const latestDate = results.at(-1)?.date ?? '';
    const [scheduled, played] = [groupBy(schedule, meetingOf), groupBy(results, meetingOf)];
    // A game that was called off may wait for its new date for as long as others are left to play.
    const isUnfinished = schedule.some((game) => game.status !== 'final' && !isCalledOff(game));

    const hasAllGames = (meeting: string, due: number): boolean => {
        const all = scheduled.get(meeting) ?? [];
        const standing = all.filter((game) => !isCalledOff(game));
        const earlier = ({ date }: { date: string }): boolean => date < latestDate;
        const hasResults = standing.filter(earlier).length === (played.get(meeting) ?? []).filter(earlier).length;
        return hasResults && standing.length <= due && (isUnfinished ? all : standing).length >= due;
    };
    return clubsOfLeague(league).every((club) =>
        CLUBS.filter((other) => other !== club).every((other) =>
            hasAllGames(meetingOf({ awayId: club.id, homeId: other.id }), other.league === league ? inLeague : interleague)
        )
    );
}

type Race = Pick<Standing, 'gamesLeft' | 'magic' | 'pennant' | 'climaxSeries'>;

const UNKNOWN_RACE: Race = { gamesLeft: null, magic: null, pennant: null, climaxSeries: null };

function raceOf(contender: Contender, table: Contender[], year: number): Race {
    const rivals = table.filter((other) => other !== contender);
    const isOver = table.every((each) => gamesLeftOf(each) === 0);
    const places = climaxPlaces(year, contender.club.league);
    // The final table is asked directly, since only it knows which clubs a tie-break is among.
    const prospect = (among: number): Standing['pennant'] =>
        isOver ? (placeOf(contender, table) <= among ? 'won' : 'out') : prospectOf(contender, rivals, among);
    const pennant = prospect(1);
    return {
        gamesLeft: gamesLeftOf(contender),
        magic: pennant === 'won' ? 0 : pennant === 'out' ? null : magicNumberOf(contender, rivals),
        pennant,
        climaxSeries: places === 0 ? null : prospect(places),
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
    const isKnown = isWhole(season, league);
    return placed.map(({ contender, place, record }) => ({
        teamId: contender.club.id,
        league,
        ...record,
        place,
        gamesBehind: gamesBehind(record, placed[0]?.record ?? record),
        streak: streakOf(outcomesOf(results, contender.club.id).map(({ outcome }) => outcome)),
        ...(isKnown ? raceOf(contender, table, year) : UNKNOWN_RACE),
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
