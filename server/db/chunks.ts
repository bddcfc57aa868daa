import type { Insertable, InsertQueryBuilder } from 'kysely';
import { chunksOf } from '@/domain';
import type { Db, Tables } from './tables';

// SQLite binds at most 32,766 values to a statement.
const VALUES_PER_STATEMENT = 10_000;

/** Splits the values of an `in (…)` list over as many statements as it takes. */
export const keyChunks = <Key>(keys: readonly Key[]): Key[][] => chunksOf(keys, VALUES_PER_STATEMENT);

/** Runs a query with an `in (…)` list of any length, none included. */
export async function selectIn<Key, Row>(keys: readonly Key[], select: (keys: Key[]) => Promise<Row[]>): Promise<Row[]> {
    const parts: Row[][] = [];
    for (const chunk of keyChunks(keys)) parts.push(await select(chunk));
    return parts.flat();
}

type OnConflict<Name extends keyof Tables> = Parameters<InsertQueryBuilder<Tables, Name, unknown>['onConflict']>[0];

/** Inserts any number of rows, none included, in as few statements as their width allows. */
export async function insertRows<Name extends keyof Tables>(
    db: Db,
    table: Name,
    rows: Insertable<Tables[Name]>[],
    onConflict?: OnConflict<Name>
): Promise<void> {
    const width = rows[0] ? Object.keys(rows[0]).length : 1;
    for (const chunk of chunksOf(rows, Math.floor(VALUES_PER_STATEMENT / width))) {
        const insert = db.insertInto(table).values(chunk);
        await (onConflict ? insert.onConflict(onConflict) : insert).execute();
    }
}
