import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { EPOCH_PREFIX } from './identity';
import { refuseUnknownMigrations } from './migrations';
import { sqliteFile } from './openStorage';
import { checkIntegrity, createOwnerOnly, lockAgainstOtherServers } from './sqliteFile';

const OWNER_ONLY = { recursive: true, mode: 0o700 };

const timestamp = (): string => new Date().toISOString().replace(/[-:.]/g, '');

function using(database: Sqlite.Database, work: (database: Sqlite.Database) => void): void {
    try {
        work(database);
    } finally {
        database.close();
    }
}

/** Checks a database and copies it as of one moment. The copy has no epoch, so a server that opens it makes a new one. */
function copyDatabase(source: string, target: string, beforePlacing?: () => void): void {
    const unfinished = `${target}.${process.pid}.part`;
    createOwnerOnly(unfinished);
    try {
        try {
            using(new Sqlite(source, { readonly: true }), (original) => {
                checkIntegrity(original);
                refuseUnknownMigrations(original.prepare<[], string>('select name from kysely_migration').pluck().all());
                original.prepare('vacuum into ?').run(unfinished);
            });
        } catch (cause) {
            throw new Error(`${source} cannot be copied as a database of this program: ${(cause as Error).message}`, { cause });
        }
        using(new Sqlite(unfinished), (copy) => copy.prepare('delete from settings where name like ?').run(`${EPOCH_PREFIX}%`));
        beforePlacing?.();
        renameSync(unfinished, target);
    } finally {
        rmSync(unfinished, { force: true });
    }
}

/** Also works while a server runs. A backup holds the signing secret, so by default it stays in the data folder. */
export function backUp(dataDir: string, file?: string): string {
    const source = sqliteFile(dataDir);
    const target = file ?? join(dataDir, 'backups', `scores-${timestamp()}.db`);
    if (!existsSync(source)) throw new Error(`There is no database at ${source}.`);
    if (existsSync(target)) throw new Error(`${target} exists already.`);
    mkdirSync(dirname(target), OWNER_ONLY);
    copyDatabase(source, target);
    return target;
}

/** Puts a backup in the database's place. Gives the path at which the replaced database is kept, if there was one. */
export function restore(dataDir: string, backup: string): string | undefined {
    if (!existsSync(backup)) throw new Error(`There is no backup at ${backup}.`);
    const target = sqliteFile(dataDir);
    let kept: string | undefined;

    // The journal moves with the file: it holds the latest writes, and would corrupt a different database left beside it.
    function setAside(): void {
        const files = [target, `${target}-wal`, `${target}-shm`].filter(existsSync);
        if (files.length === 0) return;
        const folder = mkdtempSync(join(dataDir, `replaced-${timestamp()}-`));
        for (const file of files) renameSync(file, join(folder, basename(file)));
        kept = sqliteFile(folder);
    }

    mkdirSync(dataDir, OWNER_ONLY);
    using(lockAgainstOtherServers(target), () => copyDatabase(backup, target, setAside));
    return kept;
}
