import { otherSide } from '../games';
import { addDays } from '../japanTime';
import { groupBy } from '../lists';
import { meetingsIn } from '../race/seasonRules';
import type { HeadedRecord } from '../records';
import type { Game } from '../schemas/document.schema';
import { SIDES, type BySide, type Phase, type Side } from '../vocabulary';
import { gameOrdersOfDay, settingOf } from './competitions';

/** The fewest games that take a club through the Climax Series. */
const GAMES_BEFORE_JAPAN_SERIES = 3;
/** MLB drops a late rainout that decides nothing. */
const MOST_UNPLAYED_GAMES = 2;
/** A season can run past New Year, and is not over until it has had no game for this long. */
const LONGEST_BREAK_DAYS = 30;

/** A game, with what it shows of the games before it. */
export interface ScheduledGame {
    competition: string;
    gameOrder: number;
    phase: Phase;
    teamIds: BySide<string>;
    /** False where only the score is known. */
    hasLines: boolean;
    /** See `gamesPlayedBefore` and `seriesGameOf`. */
    played: BySide<number | null>;
    seriesGame: number | null;
}

/** Games of a team whose lines are unknown: a final with only a score, or games that were never stored. */
export interface Gap {
    teamId: string;
    competition: string;
    phase: Phase;
    /** The latest that they can have been. */
    gameOrder: number;
    games: number;
}

/** How many games a team had played before this one, at the least, by its record or else by its players' season lines. */
export function gamesPlayedBefore({ header, details, players = [], before = [] }: HeadedRecord, side: Side): number | null {
    const record = details?.recordsBefore?.[side];
    if (record) return record.wins + record.losses;
    if (header.phase === 'postseason' && !header.isFarm && header.away.league !== header.home.league)
        return GAMES_BEFORE_JAPAN_SERIES;
    const ids = new Set(players.filter(({ teamId }) => teamId === header[side].id).map(({ id }) => id));
    const games = before.flatMap(({ playerId, batting }) => (ids.has(playerId) ? (batting?.g ?? []) : []));
    // The second highest, since a traded man can have played more games than his new team.
    return games.sort((a, b) => b - a)[1] ?? null;
}

/** 6 for the sixth game of a postseason or all-star series. */
export function seriesGameOf({ phase, round }: Pick<Game, 'phase' | 'round'>): number | null {
    const number = /\bGame (\d{1,2})\b/i.exec(round?.en ?? '') ?? /第(\d{1,2})戦/.exec(round?.ja?.normalize('NFKC') ?? '');
    return number && (phase === 'postseason' || phase === 'allstar') ? Number(number[1]) : null;
}

/** The gaps that these games reveal. They come in order of play, and must hold all that is stored of the teams asked about. */
export function gapsIn(games: ScheduledGame[]): Gap[] {
    const gaps: Gap[] = [];
    const counted = new Map<string, number>();
    for (const { competition, gameOrder, phase, teamIds, hasLines, played, seriesGame } of games) {
        for (const side of SIDES) {
            const teamId = teamIds[side];
            const season = `${competition} ${teamId}`;
            const series = `${season} ${teamIds[otherSide(side)]}`;
            const [inSeason = 0, inSeries = 0] = [counted.get(season), counted.get(series)];
            const unseenInSeries = Math.max(0, (seriesGame ?? 1) - 1 - inSeries);
            const unseen = Math.max(unseenInSeries, (played[side] ?? 0) - inSeason);
            counted.set(season, inSeason + unseen + 1).set(series, inSeries + unseenInSeries + 1);
            if (unseen > 0) gaps.push({ teamId, competition, phase, gameOrder: gameOrder - 1, games: unseen });
            if (!hasLines) gaps.push({ teamId, competition, phase, gameOrder, games: 1 });
        }
    }
    return gaps;
}

export interface Coverage {
    /** Those with players' lines. */
    games: number;
    played: number;
}

/** A team's games in one competition, from its finals and their gaps. */
export function coverageOf(teamId: string, finals: ScheduledGame[], gaps: Gap[]): Coverage {
    const games = finals.filter(({ teamIds, hasLines }) => hasLines && (teamIds.away === teamId || teamIds.home === teamId)).length;
    return { games, played: gaps.reduce((sum, gap) => sum + (gap.teamId === teamId ? gap.games : 0), games) };
}

export const isMostlyStored = ({ games, played }: Coverage): boolean => games >= 0.9 * played;

/** How many games each club plays, or 0 where that is not fixed. */
function scheduledGames({ genre, isFarm, phase, season }: ReturnType<typeof settingOf>): number {
    if (isFarm || phase !== 'regular') return 0;
    if (genre === 'mlb') return season === 2020 ? 60 : 162;
    const { inLeague, interleague } = meetingsIn(season);
    return genre === 'pro' ? 5 * inLeague + 6 * interleague : 0;
}

/** The games that a team played after its last stored one, in each season of an earlier year. No later game can reveal those. */
export function closingGaps(teamId: string, finals: ScheduledGame[], gaps: Gap[], today: string): Gap[] {
    const lately = gameOrdersOfDay(addDays(today, -LONGEST_BREAK_DAYS)).first;
    return [...groupBy(finals, ({ competition }) => competition)].flatMap(([competition, its]) => {
        const setting = settingOf(competition);
        const itsGaps = gaps.filter((gap) => gap.competition === competition);
        const games = scheduledGames(setting) - coverageOf(teamId, its, itsGaps).played;
        const isOver = setting.season < Number(today.slice(0, 4)) && its.every(({ gameOrder }) => gameOrder < lately);
        return isOver && games > MOST_UNPLAYED_GAMES
            ? { teamId, competition, phase: setting.phase, gameOrder: Infinity, games }
            : [];
    });
}
