import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import { japanDate, type Delay } from '@/domain';
import type { Listing, ServerContext } from '../context';
import type { Db, Tables } from '../db';
import { FOR_EVER } from './stats.tables';

const REMEMBERED_READS = 400;

type Rows<Table extends keyof Tables> = SelectQueryBuilder<Tables, Table, object>;

/** Queries on the finals' rows, to be narrowed further. */
export interface History {
    finals: Rows<'history_games'>;
    lines: Rows<'history_lines'>;
    appearances: Rows<'history_appearances'>;
    pitchTypes: Rows<'history_pitch_types'>;
}

/** The games of some competitions; if it is given, those before a place in `gameOrderOf`'s order, and without one game. */
interface Span {
    competitions: string[];
    before?: number;
    without?: string;
}

/** The stored games as a reader with a delay may see them. */
export interface View extends History {
    db: Db;
    games: ServerContext['games'];
    delay: Delay;
    /** What arrived after this is held back. */
    moment: number;
    /** In Japan. */
    today: string;
    narrowed(span: Span): History;
    /** Keeps what `read` gives until a final changes. Whatever else it depends on must be in the key. */
    remember<Value extends object>(key: unknown[], read: () => Promise<Value>): Promise<Value>;
}

function historyWhere(db: Db, condition: RawBuilder<boolean>): History {
    return {
        finals: db.selectFrom('history_games').where(condition),
        lines: db.selectFrom('history_lines').where(condition),
        appearances: db.selectFrom('history_appearances').where(condition),
        pitchTypes: db.selectFrom('history_pitch_types').where(condition),
    };
}

export async function listingsById(view: View, gameIds: string[]): Promise<Map<string, Listing>> {
    const { value } = await view.games.listings([...new Set(gameIds)], view.delay);
    return new Map(value.map((listing) => [listing.game.id, listing]));
}

async function nextChangeAfter(db: Db, moment: number): Promise<number> {
    const { next } = await db
        .selectFrom('history_games')
        .select(sql<number>`min(case when valid_from > ${moment} then valid_from else valid_to end)`.as('next'))
        .where('valid_to', '>', moment)
        .executeTakeFirstOrThrow();
    return next;
}

export function createViews({ db, games, clock }: ServerContext): (delay: Delay) => Promise<View> {
    // Promises, so that readers who ask at the same time share one read.
    const reads = new LRUCache<string, Promise<object>>({ max: REMEMBERED_READS });

    return async (delay) => {
        const moment = delay === 0 ? FOR_EVER - 1 : clock() - delay * 1000;
        const head = await db.selectFrom('history_head').selectAll().executeTakeFirstOrThrow();
        // While a change is held back, the clock alone can alter an answer. Otherwise every delay has the same.
        const heldBack = head.changed_at > moment && [delay, await nextChangeAfter(db, moment)];
        const today = japanDate(clock());
        const isVisible = sql<boolean>`valid_from <= ${moment} and valid_to > ${moment}`;
        return {
            db,
            games,
            delay,
            moment,
            today,
            ...historyWhere(db, isVisible),
            narrowed: ({ competitions, before = FOR_EVER, without = '' }) =>
                historyWhere(
                    db,
                    sql`${isVisible} and competition in (${sql.join(competitions)}) and game_order < ${before} and game_id <> ${without}`
                ),
            remember<Value extends object>(key: unknown[], read: () => Promise<Value>) {
                const name = JSON.stringify([head.version, heldBack, today, ...key]);
                const known = reads.get(name) as Promise<Value> | undefined;
                if (known) return known;
                const reading = read();
                reads.set(name, reading);
                reading.catch(() => reads.delete(name));
                return reading;
            },
        };
    };
}
