import type { SelectQueryBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Delay } from '@/domain';
import type { GameReader, ServerContext } from '../context';
import type { Db, Tables } from '../db';
import { FOR_EVER } from './stats.tables';

const REMEMBERED_READS = 400;

type Rows<Table extends keyof Tables> = SelectQueryBuilder<Tables, Table, object>;

/** The stored games as a reader with a delay may see them. */
export interface View {
    db: Db;
    games: GameReader;
    delay: Delay;
    /** What arrived after this is held back. */
    moment: number;
    finals: Rows<'history_games'>;
    spells: Rows<'history_spells'>;
    /** Keeps what `read` gives until a final changes. Whatever else it depends on must be in the key. */
    remember<Value extends object>(key: unknown[], read: () => Promise<Value>): Promise<Value>;
}

export function createViews({ db, games, clock }: ServerContext): (delay: Delay) => Promise<View> {
    // Promises, so that readers who ask at the same time share one read.
    const reads = new LRUCache<string, Promise<object>>({ max: REMEMBERED_READS });

    return async (delay) => {
        const moment = delay === 0 ? FOR_EVER - 1 : clock() - delay * 1000;
        const head = await db.selectFrom('history_head').selectAll().executeTakeFirstOrThrow();
        return {
            db,
            games,
            delay,
            moment,
            finals: db.selectFrom('history_games').where('valid_from', '<=', moment).where('valid_to', '>', moment),
            spells: db.selectFrom('history_spells').where('valid_from', '<=', moment).where('valid_to', '>', moment),
            remember<Value extends object>(key: unknown[], read: () => Promise<Value>) {
                // While a change is held back, the clock alone can alter the answer.
                if (head.changed_at > moment) return read();
                const name = JSON.stringify([head.version, delay, ...key]);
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
