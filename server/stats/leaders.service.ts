import {
    byMerit,
    CLUBS_BY_LEAGUE,
    countsShown,
    isProvisional,
    isRate,
    pennantRaceOf,
    rankAmong,
    rankedValue,
    SIDES,
    sumCounts,
    sumOf,
    TITLES,
    TOP_RANKS,
    unroundedValue,
    valueOf,
    type Leader,
    type Leaders,
    type LeaderStat,
    type RankedLeague,
    type StatRole,
    type TopTens,
} from '@/domain';
import {
    closingGaps,
    coverageOf,
    dateOfGameOrder,
    gameOrdersOfDay,
    gapsIn,
    isMostlyStored,
    STAT_ROLES,
    type Coverage,
    type Gap,
} from '@/domain/history';
import { finalsIn, teamsOf, type StoredFinal } from './finals';
import { playersById } from './players.service';
import { seasonsIn, type Season } from './seasons';
import type { History, View } from './view';

const LISTED_RANKS = 30;
/** A figure is ranked once it is known for this share of the players. */
const KNOWN_SHARE = 0.9;
/** For each club, on average. With games missing it takes more, to be sure of having seen all its regulars and starters. */
const FEWEST_GAMES = { whole: 5, partial: 10 };

export interface LeagueQuery {
    league: RankedLeague;
    season: number;
    /** Games after this day are left out. */
    date?: string;
}

interface Schedule {
    history: History;
    finals: StoredFinal[];
    gaps: Gap[];
    clubs: (Coverage & { teamId: string })[];
}

/** A league's season in one role. */
interface Table {
    coverage: Pick<Leaders, 'games' | 'gamesPlayed' | 'through' | 'isPartial' | 'isRanked'>;
    role: StatRole;
    finals: StoredFinal[];
    clubGames: Record<string, number>;
    seasons: Season[];
}

async function scheduleOf(view: View, { league, season, date }: LeagueQuery): Promise<Schedule> {
    const before = date === undefined ? undefined : gameOrdersOfDay(date).last + 1;
    const history = view.narrowed({ competitions: [pennantRaceOf(league, season)], before });
    const finals = await finalsIn(history.finals);
    const gaps = gapsIn(finals);
    const teamIds = finals.flatMap((final) => SIDES.flatMap((side) => (final.leagues[side] === league ? final.teamIds[side] : [])));
    const clubs = [...new Set(teamIds)].map((teamId) => ({ teamId, ...coverageOf(teamId, finals, gaps) }));
    return { history, finals, gaps, clubs };
}

function tableOf(view: View, query: LeagueQuery, role: StatRole): Promise<Table> {
    return view.remember(['league', query.league, query.season, query.date, role], async () => {
        const { history, finals, gaps, clubs } = await scheduleOf(view, query);
        const teamIds = clubs.map(({ teamId }) => teamId);
        const seasons = clubs.length > 0 ? await seasonsIn(history.lines.where('team_id', 'in', teamIds), role, gaps) : [];
        const hasAllClubs = clubs.length >= CLUBS_BY_LEAGUE[query.league];
        // Where the feed gives season lines, a club's latest games stand for the earlier ones.
        const isCovered = (club: Schedule['clubs'][number]): boolean =>
            isMostlyStored(club) ||
            (club.games >= FEWEST_GAMES.partial && seasons.some(({ teamId, total }) => teamId === club.teamId && total.statedOn));
        const later = query.date ? [] : teamIds.flatMap((teamId) => closingGaps(teamId, finals, gaps, view.today));
        const games = sumOf(clubs.map((club) => club.games));
        const gamesPlayed = sumOf([...clubs.map((club) => club.played), ...later.map((gap) => gap.games)]);
        const isPartial = !hasAllClubs || games < gamesPlayed;
        const hasEnough = games >= FEWEST_GAMES[isPartial ? 'partial' : 'whole'] * clubs.length;
        const latest = finals.findLast(({ hasLines, leagues }) => hasLines && Object.values(leagues).includes(query.league));
        return {
            role,
            finals,
            seasons,
            clubGames: Object.fromEntries(clubs.map(({ teamId, played }) => [teamId, played])),
            coverage: {
                games,
                gamesPlayed,
                through: latest ? dateOfGameOrder(latest.gameOrder) : null,
                isPartial,
                isRanked: hasAllClubs && hasEnough && clubs.every(isCovered),
            },
        };
    });
}

/** A rate has no value for many who barely played, so it is known where its counts are. */
function isKnown({ role, seasons }: Table, stat: LeaderStat): boolean {
    const played = seasons.filter(({ total: { values } }) => !isRate(role, stat) || (values.ab ?? values.outs));
    return played.filter(({ total }) => valueOf(stat, total) !== null).length >= KNOWN_SHARE * played.length;
}

function leadersIn(table: Table, stat: LeaderStat, lastRank: number): Leader[] {
    const { role, seasons, clubGames } = table;
    if (!table.coverage.isRanked || !isKnown(table, stat)) return [];
    const entries = seasons.flatMap((season) => {
        const value = rankedValue(role, stat, season.total, clubGames[season.teamId] ?? 0);
        return value === null ? [] : { ...season, value, exact: unroundedValue(stat, season.total) ?? value };
    });
    const values = entries.map(({ value }) => value);
    const better = byMerit(role, stat);
    return entries
        .sort((a, b) => better(a.value, b.value) || better(a.exact, b.exact) || a.playerId.localeCompare(b.playerId))
        .map(({ playerId, teamId, value, total }) => ({
            rank: rankAmong(role, stat, value, values),
            playerId,
            teamId,
            value,
            isProvisional: isProvisional(stat, total) || undefined,
            values: total.values,
        }))
        .filter(({ rank }) => rank <= lastRank);
}

async function storedSeasons(view: View, league: RankedLeague): Promise<number[]> {
    const rows = await view.finals
        .where((row) => row.between('competition', pennantRaceOf(league, 1000), pennantRaceOf(league, 9999)))
        .where((row) => row.or([row('away_league', '=', league), row('home_league', '=', league)]))
        .select('season')
        .distinct()
        .orderBy('season', 'desc')
        .execute();
    return rows.map(({ season }) => season);
}

/** With no season given, the league's latest. */
export async function leadersOf(
    view: View,
    { league, role, stat, ...asked }: Pick<Leaders, 'league' | 'role' | 'stat'> & { season?: number }
): Promise<Leaders> {
    const seasons = await view.remember(['seasons', league], () => storedSeasons(view, league));
    const season = asked.season ?? seasons[0] ?? null;
    const table = await tableOf(view, { league, season: season ?? 0 }, role);
    const leaders = leadersIn(table, stat, LISTED_RANKS);
    const players = await playersById(
        view,
        leaders.map(({ playerId }) => playerId)
    );
    const teams = (await teamsOf(view, table.finals)).filter(({ id }) => leaders.some(({ teamId }) => teamId === id));
    return { season, seasons, league, role, stat, ...table.coverage, isKnown: isKnown(table, stat), leaders, players, teams };
}

export async function topTensOf(view: View, query: LeagueQuery): Promise<TopTens> {
    const reply: TopTens = { boards: [], clubGames: {}, totals: { batting: {}, pitching: {} } };
    for (const role of STAT_ROLES) {
        const table = await tableOf(view, query, role);
        if (!table.coverage.isRanked) continue;
        for (const stat of TITLES[role].filter((each) => isKnown(table, each))) {
            const leaders = leadersIn(table, stat, TOP_RANKS + 1).map(({ playerId, value }) => ({ playerId, value }));
            reply.boards.push({ role, stat, leaders });
        }
        reply.clubGames = table.clubGames;
        reply.totals[role] = sumCounts(table.seasons.map(({ total }) => countsShown(total)));
    }
    return reply;
}
