import { japanMidnight, type DayDocument, type Delay, type Game } from '@/domain';
import type { ServerContext, Timed } from '../context';
import { HEAD_COLUMNS, type GamesService } from './games.service';
import { listedDaysOf } from './listedDays';

// With no fixed start, a game comes after those that have one.
const startOf = ({ startTime }: Game): number => (startTime ? Date.parse(startTime) : Number.MAX_SAFE_INTEGER);

const byStart = (a: Game, b: Game): number =>
    startOf(a) - startOf(b) || (a.gameNumber ?? 0) - (b.gameNumber ?? 0) || (a.id < b.id ? -1 : 1);

const onceEach = <Item extends { id: string }>(items: Item[]): Item[] => [
    ...new Map(items.map((item) => [item.id, item])).values(),
];

/**
 * A day's revision is the sum of the revisions of every game that it has ever held, plus one for each. That rises with each change at any delay,
 * and is the same on every server, with no counter to keep.
 */
export async function readDay(
    context: ServerContext,
    games: GamesService,
    date: string,
    delay: Delay
): Promise<Timed<DayDocument>> {
    const midnight = japanMidnight(date);
    const hasBegun = context.clock() >= midnight;
    const heads = await context.db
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
            epoch: context.epoch,
            revision: visible.value.reduce((sum, { revision }) => sum + revision + 1, 0),
            date,
            games: listings.map(({ game }) => game),
            teams: onceEach(listings.flatMap(({ teams }) => teams)),
            players: onceEach(listings.flatMap(({ players }) => players)),
        },
        expiresAt: Math.min(visible.expiresAt, hasBegun ? Infinity : midnight),
    };
}
