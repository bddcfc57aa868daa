import { existsSync } from 'node:fs';
import { sql } from 'kysely';
import { pino } from 'pino';
import { insertRows } from './chunks';
import { EPOCH_PREFIX, loadIdentity } from './identity';
import { migrate } from './migrations';
import { sqliteFile } from './openStorage';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';
import type { Db, TableName } from './tables';

const ROWS_IN_HAND = 500;
// A database that a server has only started on has rows in none of these.
const SIGNS_OF_USE = ['games', 'roster', 'scorers', 'feedback'] as TableName[];

async function copyTable(source: Db, target: Db, table: TableName): Promise<number> {
    let [count, after] = [0, 0];
    for (;;) {
        const { rows } = await sql<{ rowid: number }>`
            select rowid as rowid, * from ${sql.table(table)} where rowid > ${after} order by rowid limit ${ROWS_IN_HAND}
        `.execute(source);
        const last = rows.at(-1);
        if (!last) return count;
        await insertRows(target, table, rows.map(({ rowid: _rowid, ...row }) => row) as never[]);
        [count, after] = [count + rows.length, last.rowid];
    }
}

async function copyTables(source: Db, target: Db, onCopied: (table: string, rows: number) => void): Promise<void> {
    for (const table of SIGNS_OF_USE) {
        if (!(await target.selectFrom(table).selectAll().limit(1).executeTakeFirst())) continue;
        throw new Error(`The PostgreSQL database has ${table} already. Copy into an empty one.`);
    }
    // Its own epoch stays, so that its first server does not take the copy for a restore that lacks the latest plays.
    const epochs = await target.selectFrom('settings').selectAll().where('name', 'like', `${EPOCH_PREFIX}%`).execute();
    for (const { name } of await source.introspection.getTables()) {
        const table = name as TableName;
        await target.deleteFrom(table).execute();
        onCopied(table, await copyTable(source, target, table));
    }
    await target.deleteFrom('settings').where('name', 'like', `${EPOCH_PREFIX}%`).execute();
    await insertRows(target, 'settings', epochs);
}

/** Copies every table, all or nothing. It takes the server's lock on the file, so no write is left behind. */
export async function copyToPostgres(dataDir: string, url: string, onCopied: (table: string, rows: number) => void): Promise<void> {
    const file = sqliteFile(dataDir);
    if (!existsSync(file)) throw new Error(`There is no database at ${file}.`);
    const logger = pino({ enabled: false });
    const source = openSqlite(file, logger);
    const target = openPostgres(url, logger);
    try {
        for (const storage of [target, source]) {
            await storage.check();
            await migrate(storage.db);
            await loadIdentity(storage);
        }
        await target.db.transaction().execute((transaction) => copyTables(source.db, transaction, onCopied));
    } finally {
        await Promise.all([source.close(), target.close()]);
    }
}
