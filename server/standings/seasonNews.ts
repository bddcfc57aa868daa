import isEqual from 'fast-deep-equal';
import { addDays, dayNumber, isUnderWay, japanDate, japanMidnight, type Delay, type Game } from '@/domain';
import type { ChangedBatch, GameChange, ServerContext, Timed } from '../context';
import type { Db } from '../db';
import { LONGEST_DELAY_MS } from '../games/games.service';

/** A row for each recent batch that may have changed a standing, a schedule or a player's season. */
interface SeasonNewsTable {
    position: number;
    arrived_at: number;
}

declare module '../db/tables' {
    interface Tables {
        season_news: SeasonNewsTable;
    }
}

const outlineOf = (game: Game): unknown[] => [game.status, game.date, game.awayTeamId, game.homeTeamId, game.homeRuns];

/** Anything but an ordinary play of a game that is under way. */
const isNews = ({ scored: { game }, previousGame }: GameChange): boolean =>
    !isUnderWay(game) || !previousGame || !isEqual(outlineOf(game), outlineOf(previousGame));

export async function latestNews(db: Db): Promise<number> {
    const latest = await db.selectFrom('season_news').select('position').orderBy('position', 'desc').limit(1).executeTakeFirst();
    return latest?.position ?? 0;
}

export async function noteNews({ db, changes, now }: ChangedBatch): Promise<void> {
    if (!changes.some(isNews)) return;
    const position = (await latestNews(db)) + 1;
    await db.insertInto('season_news').values({ position, arrived_at: now }).execute();
    await db
        .deleteFrom('season_news')
        .where('arrived_at', '<', now - LONGEST_DELAY_MS)
        .execute();
}

/**
 * The revision of a document that rests on many games. It rises once as news arrives, since a game's teams and start are
 * shown at once, and again as the reader's delay lets it through. It also rises at midnight, when a game may become overdue.
 */
export async function newsRevision({ db, clock }: ServerContext, delay: Delay): Promise<Timed<number>> {
    const delayMs = delay * 1000;
    const cutoff = clock() - delayMs;
    const recent = await db.selectFrom('season_news').selectAll().orderBy('position').execute();
    const heldBack = recent.filter(({ arrived_at }) => delay > 0 && arrived_at > cutoff);
    const today = japanDate(clock());
    return {
        value: dayNumber(today) + 2 * (recent.at(-1)?.position ?? 0) - heldBack.length,
        expiresAt: Math.min(japanMidnight(addDays(today, 1)), ...heldBack.map(({ arrived_at }) => arrived_at + delayMs)),
    };
}
