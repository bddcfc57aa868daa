import { sql, type RawBuilder } from 'kysely';
import { findClub, isCalledOff, sideOfTeam, type Team, type TeamCalendar, type TeamSummary } from '@/domain';
import { groupBy, isOfficial, RECENT_GAMES, gameOrderOf, gameOrdersOfDay, tallyOf } from '@/domain/history';
import type { Listing } from '../context';
import { notFound } from '../http';
import type { View } from '../stats/view';
import { outcomesOf } from './standings.service';

const LAST_DATE = '9999-12-31';
// Enough to look past a spell of rain and a day of replays.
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

function teamsOf(listings: (Listing | undefined)[]): Team[] {
    return [...new Map(listings.flatMap((listing) => listing?.teams ?? []).map((team) => [team.id, team])).values()];
}

export async function calendarOf(view: View, teamId: string, month: string): Promise<TeamCalendar> {
    await checkKnown(view, teamId);
    const listings = (await gamesOf(view, teamId, [`${month}-01`, `${month}-31`])).filter(({ game }) => isOfficial(game));
    return { games: listings.map(({ game }) => game), teams: teamsOf(listings) };
}

export async function summaryOf(view: View, teamId: string, date: string): Promise<TeamSummary> {
    await checkKnown(view, teamId);
    const day = gameOrdersOfDay(date);
    const finals = view.finals
        .where(playedBy(teamId))
        .where('competition', 'not like', '%:farm:%')
        .where('sequence', '<=', day.last);
    const latestFirst = finals.orderBy('sequence', 'desc').orderBy('game_id', 'desc');
    const official = latestFirst.where('phase', '!=', 'exhibition');

    const ahead = await gamesOf(view, teamId, [date, LAST_DATE], GAMES_AHEAD);
    const next = ahead.find(({ game }) => game.date > date && !isCalledOff(game));
    const lastFinal = await latestFirst.where('sequence', '<', day.first).select('game_id').limit(1).execute();
    const [previous] = (
        await view.games.listings(
            lastFinal.map(({ game_id }) => game_id),
            view.delay
        )
    ).value;

    // On opening day the season is the new one, though it has no result yet.
    const today = ahead.find(({ game }) => game.date === date && isOfficial(game));
    const { season = 0 } = today?.game ?? (await official.select('season').limit(1).executeTakeFirst()) ?? {};
    const results = await official.where('season', '=', season).select(['away_id', 'home_id', 'winner', 'phase']).execute();
    const outcomes = results.flatMap(outcomesOf).filter((outcome) => outcome.teamId === teamId);
    const series = groupBy(outcomes, ({ opponentId, phase }) => (phase === 'postseason' ? null : opponentId));

    return {
        lastFive: outcomes
            .slice(0, RECENT_GAMES)
            .map(({ outcome }) => outcome)
            .reverse(),
        previous: previous?.game ?? null,
        next: next?.game ?? null,
        series: [...series].map(([opponentId, games]) => ({ opponentId, ...tallyOf(games.map(({ outcome }) => outcome)) })),
        teams: teamsOf([previous, next]),
    };
}
