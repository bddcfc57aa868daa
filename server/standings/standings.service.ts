import { hash } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import {
    finalPlacesOf,
    standingsOf,
    trendOf,
    type DayHistory,
    type Fixture,
    type Result,
    type Season,
    type Standing,
    type StandingsTrend,
} from '@/domain';
import { competitionOf, dateOfGameOrder, gameOrdersOfDay } from '@/domain/history';
import type { View } from '../stats/view';

export const LAST_DATE = '9999-12-31';
const REMEMBERED_TABLES = 200;

const pennantRace = (season: number): string => competitionOf({ season, genre: 'pro', isFarm: false, phase: 'regular' });

export const finalsThrough = (view: View, date: string): View['finals'] =>
    view.finals.where('game_order', '<=', gameOrdersOfDay(date).last);

/** In order of play, and without a final whose score is unknown. */
export async function resultsOf(finals: View['finals']): Promise<Result[]> {
    const rows = await finals
        .select(['game_order', 'away_id', 'home_id', 'winner'])
        .orderBy('game_order')
        .orderBy('game_id')
        .execute();
    return rows.flatMap(({ game_order, away_id, home_id, winner }) =>
        winner ? { date: dateOfGameOrder(game_order), awayId: away_id, homeId: home_id, winner } : []
    );
}

/** The latest regular season that had a result by the end of a day. */
async function latestYear(view: View, date: string): Promise<number | null> {
    const latest = await finalsThrough(view, date)
        .where((row) => row.between('competition', pennantRace(1000), pennantRace(9999)))
        .select('season')
        .orderBy('competition', 'desc')
        .limit(1)
        .executeTakeFirst();
    return latest?.season ?? null;
}

const regularResults = (view: View, year: number, date: string): Promise<Result[]> =>
    resultsOf(finalsThrough(view, date).where('competition', '=', pennantRace(year)));

async function seasonOf(view: View, year: number, date: string): Promise<Season> {
    const schedule = await view.db
        .selectFrom('games')
        .select(['date', 'away_id as awayId', 'home_id as homeId', 'status'])
        .where('competition', '=', pennantRace(year))
        .$castTo<Fixture>()
        .execute();
    return { year, date, results: await regularResults(view, year, date), schedule, lastPlaces: {} };
}

// Trying the season's endings takes some 20 ms, and most news leaves the results as they were, at every delay.
const tables = new LRUCache<string, Standing[], Season>({
    max: REMEMBERED_TABLES,
    memoMethod: (_key, _old, { context }) => standingsOf(context),
});
const rememberedStandings = (season: Season): Standing[] => tables.memo(hash('sha1', JSON.stringify(season)), { context: season });

/** The table at the end of a day. From `today` on, a game with no result is still to come, and not missing. */
export async function tableOf(view: View, date: string, today = date): Promise<Pick<DayHistory, 'season' | 'standings'>> {
    const year = await latestYear(view, date);
    if (year === null) return { season: null, standings: [] };
    const lastPlaces = finalPlacesOf(rememberedStandings(await seasonOf(view, year - 1, LAST_DATE)));
    const season = { ...(await seasonOf(view, year, date)), date: date < today ? date : today, lastPlaces };
    return { season: year, standings: rememberedStandings(season) };
}

export async function seasonTrendOf(view: View, date: string): Promise<Pick<StandingsTrend, 'season' | 'dates' | 'clubs'>> {
    const season = await latestYear(view, date);
    return { season, ...trendOf(season === null ? [] : await regularResults(view, season, date)) };
}
