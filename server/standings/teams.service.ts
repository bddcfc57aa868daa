import { sql, type RawBuilder } from 'kysely';
import {
    addDays,
    findClub,
    isCalledOff,
    outcomesOf,
    postseasonSeriesOf,
    recordsByOpponent,
    sideOfTeam,
    uniqueById,
} from '@/domain';
import type { Revisioned, Team, TeamCalendar, TeamSummary } from '@/domain';
import { gameOrderOf, gameOrdersOfDay, isOfficial, RECENT_GAMES } from '@/domain/history';
import type { Listing } from '../context';
import { notFound } from '../http';
import type { View } from '../stats/view';
import { finalsThrough, LAST_DATE, resultsOf, tableOf } from './standings.service';

// From the first day of a postseason to the end of the winter.
const POSTSEASON_LOOK_BACK_DAYS = 180;
// Enough games to skip a run of rainouts and a day of replays.
const GAMES_AHEAD = 40;

const playedBy = (teamId: string): RawBuilder<boolean> => sql`(away_id = ${teamId} or home_id = ${teamId})`;

async function checkKnown({ db }: View, teamId: string): Promise<void> {
    if (findClub(teamId)) return;
    if (!(await db.selectFrom('games').select('id').where(playedBy(teamId)).limit(1).executeTakeFirst()))
        throw notFound('such team');
}

/** A top team's games between two dates, in order of play. */
async function gamesOf(view: View, teamId: string, [from, to]: [string, string], limit?: number): Promise<Listing[]> {
    const ids = view.db.selectFrom('games').select('id');
    const dated = ids.where(playedBy(teamId)).where('date', '>=', from).where('date', '<=', to).orderBy('date');
    const rows = await (limit ? dated.limit(limit) : dated).execute();
    // A game that changed within the delay may have stood on another day.
    if (view.delay > 0) rows.push(...(await ids.where('arrived_at', '>', view.moment).where(playedBy(teamId)).execute()));

    const { value } = await view.games.listings([...new Set(rows.map(({ id }) => id))].sort(), view.delay);
    return value
        .filter(({ game }) => game.date >= from && game.date <= to && sideOfTeam(game, teamId) && !game.isFarm && !game.isReplay)
        .sort((a, b) => gameOrderOf(a.game) - gameOrderOf(b.game));
}

const teamsOf = (listings: (Listing | undefined)[]): Team[] => uniqueById(listings.flatMap((listing) => listing?.teams ?? []));

export async function calendarOf(view: View, teamId: string, month: string): Promise<TeamCalendar> {
    await checkKnown(view, teamId);
    const listings = (await gamesOf(view, teamId, [`${month}-01`, `${month}-31`])).filter(({ game }) => isOfficial(game));
    return { games: listings.map(({ game }) => game), teams: teamsOf(listings) };
}

async function postseasonOf(view: View, teamId: string, season: number, date: string): Promise<TeamSummary['postseason']> {
    const recent = await gamesOf(view, teamId, [addDays(date, -POSTSEASON_LOOK_BACK_DAYS), date]);
    const games = recent.map(({ game }) => game).filter((game) => game.phase === 'postseason' && game.season === season);
    if (games.length === 0 || !findClub(teamId)) return null;
    const table = await tableOf(view, date);
    return postseasonSeriesOf(teamId, games, table.season === season ? table.standings : []);
}

export async function summaryOf(view: View, teamId: string, date: string): Promise<Omit<TeamSummary, keyof Revisioned | 'date'>> {
    await checkKnown(view, teamId);
    const finals = finalsThrough(view, date).where(playedBy(teamId)).where('competition', 'not like', '%:farm:%');
    const latestFirst = finals.orderBy('game_order', 'desc').orderBy('game_id', 'desc');

    const ahead = await gamesOf(view, teamId, [date, LAST_DATE], GAMES_AHEAD);
    const next = ahead.find(({ game }) => game.date > date && !isCalledOff(game));
    const lastFinal = await latestFirst
        .where('game_order', '<', gameOrdersOfDay(date).first)
        .select('game_id')
        .limit(1)
        .executeTakeFirst();
    const [previous] = (await view.games.listings(lastFinal ? [lastFinal.game_id] : [], view.delay)).value;

    // On opening day the season is the new one, though it has no result yet.
    const today = ahead.find(({ game }) => game.date === date && isOfficial(game));
    const latest =
        today?.game ?? (await latestFirst.where('phase', '!=', 'exhibition').select('season').limit(1).executeTakeFirst());
    const season = latest?.season ?? 0;
    const official = finals.where('phase', '!=', 'exhibition').where('season', '=', season);
    const series = recordsByOpponent(await resultsOf(official.where('phase', '!=', 'postseason')), teamId);

    return {
        lastFive: outcomesOf(await resultsOf(official), teamId)
            .slice(-RECENT_GAMES)
            .map(({ outcome }) => outcome),
        previous: previous?.game ?? null,
        next: next?.game ?? null,
        series: Object.entries(series).map(([opponentId, record]) => ({ opponentId, ...record })),
        postseason: await postseasonOf(view, teamId, season, date),
        teams: teamsOf([previous, next]),
    };
}
