import { existsSync, renameSync, rmSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { EPOCH_PREFIX } from './identity';
import { sqliteFile } from './openStorage';
import { createOwnerOnly } from './sqlite';

function using(database: Sqlite.Database, work: (database: Sqlite.Database) => void): void {
    try {
        work(database);
    } finally {
        database.close();
    }
}

/** Copies the SQLite database as of one moment, also while a server runs. The copy has no epoch, so a restore gets a new one. */
export async function backUp(dataDir: string, file: string): Promise<void> {
    const source = sqliteFile(dataDir);
    if (!existsSync(source)) throw new Error(`There is no database at ${source}.`);
    if (existsSync(file)) throw new Error(`${file} exists already.`);
    const unfinished = `${file}.${process.pid}.part`;
    createOwnerOnly(unfinished);
    try {
        using(new Sqlite(source), (original) => original.prepare('vacuum into ?').run(unfinished));
        using(new Sqlite(unfinished), (copy) => copy.prepare('delete from settings where name like ?').run(`${EPOCH_PREFIX}%`));
        renameSync(unfinished, file);
    } finally {
        rmSync(unfinished, { force: true });
    }
}
