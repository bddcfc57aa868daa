import { japanMidnight, listedStartOf, uniqueById, type DayDocument, type Delay, type Game } from '@/domain';
import type { ServerContext, Timed } from '../context';
import { HEAD_COLUMNS } from './games.service';
import { listedDaysOf } from './listedDays';

const byStart = (a: Game, b: Game): number =>
    listedStartOf(a) - listedStartOf(b) || (a.gameNumber ?? 0) - (b.gameNumber ?? 0) || (a.id < b.id ? -1 : 1);

/**
 * A day's revision is the sum of the revisions of every game that it has ever held, plus one for each. So it rises with each
 * change at any delay, and is the same on every server.
 */
export async function readDay({ db, clock, epoch, games }: ServerContext, date: string, delay: Delay): Promise<Timed<DayDocument>> {
    const midnight = japanMidnight(date);
    const hasBegun = clock() >= midnight;
    const heads = await db
        .selectFrom('game_days')
        .innerJoin('games', 'games.id', 'game_days.game_id')
        .select(HEAD_COLUMNS)
        .where('game_days.date', '=', date)
        .$if(!hasBegun, (query) => query.where('is_overnight', '=', 0))
        .execute();
    const visible = await games.visibleRevisions(heads, delay);
    const listings = [...(await games.listingsAt(visible.value)).values()]
        .filter(({ game }) => listedDaysOf(game).some((day) => day.date === date && (hasBegun || !day.isOvernight)))
        .sort((a, b) => byStart(a.game, b.game));

    return {
        value: {
            epoch,
            revision: visible.value.reduce((sum, { revision }) => sum + revision + 1, 0),
            date,
            games: listings.map(({ game }) => game),
            teams: uniqueById(listings.flatMap(({ teams }) => teams)),
            players: uniqueById(listings.flatMap(({ players }) => players)),
        },
        expiresAt: Math.min(visible.expiresAt, hasBegun ? Infinity : midnight),
    };
}
