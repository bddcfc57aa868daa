import type { Insertable } from 'kysely';
import type { Db, Tables } from './tables';

// SQLite binds at most 32,766 values to a statement.
const VALUES_PER_STATEMENT = 10_000;

export function chunksOf<Item>(items: readonly Item[], size: number = VALUES_PER_STATEMENT): Item[][] {
    return Array.from({ length: Math.ceil(items.length / size) }, (_, index) => items.slice(index * size, (index + 1) * size));
}

/** Runs a query with an `in (…)` list of any length, none included. */
export async function selectIn<Key, Row>(keys: readonly Key[], select: (keys: Key[]) => Promise<Row[]>): Promise<Row[]> {
    const parts: Row[][] = [];
    for (const chunk of chunksOf(keys)) parts.push(await select(chunk));
    return parts.flat();
}

/** Splits rows into as few statements as their width allows. */
export function rowChunks<Row extends object>(rows: readonly Row[]): Row[][] {
    const width = rows[0] ? Object.keys(rows[0]).length : 1;
    return chunksOf(rows, Math.floor(VALUES_PER_STATEMENT / width));
}

export async function insertRows<Name extends keyof Tables>(db: Db, table: Name, rows: Insertable<Tables[Name]>[]): Promise<void> {
    for (const chunk of rowChunks(rows)) await db.insertInto(table).values(chunk).execute();
}
