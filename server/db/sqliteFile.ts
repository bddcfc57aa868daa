import { closeSync, existsSync, openSync, renameSync, statSync, type BigIntStats } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { StorageFailure } from './storage';

/** A database file that this process alone may write. */
interface ClaimedFile {
    fingerprint: string;
    /** Throws if the file has gone, been cut short or shown damage since it was claimed. */
    check(): void;
    noteDamage(): void;
    release(): void;
}

const lockFileOf = (file: string): string => `${file}.lock`;

export const failure = (file: string, problem: string): StorageFailure =>
    new StorageFailure(`${file} ${problem}. Put a backup in its place with "restore", or delete ${file}* to start afresh.`);

export const isDamage = (error: unknown): boolean => /^SQLITE_(CORRUPT|NOTADB)/.test((error as { code?: string }).code ?? '');

export function checkIntegrity(database: Sqlite.Database): void {
    const verdict = String(database.pragma('quick_check(1)', { simple: true }));
    if (verdict !== 'ok') throw new Sqlite.SqliteError(verdict.replace(/\s+/g, ' '), 'SQLITE_CORRUPT');
}

/** The operating system holds the lock, so it goes with the process. It is on a side file to leave backups free to read. */
export function lockAgainstOtherServers(file: string): Sqlite.Database {
    const lock = new Sqlite(lockFileOf(file), { timeout: 0 });
    try {
        return lock.exec('pragma journal_mode = memory; begin exclusive');
    } catch (error) {
        lock.close();
        if ((error as { code?: string }).code !== 'SQLITE_BUSY') throw error;
        throw new Error(
            `Another server is using ${file}. Stop it, choose another DATA_DIR, or share PostgreSQL through DATABASE_URL.`
        );
    }
}

/** The database holds the signing secret and fans' feedback. SQLite gives its journals the same mode. */
export const createOwnerOnly = (file: string): void => closeSync(openSync(file, 'w', 0o600));

/** The file is created with its header already written, so that an empty file always means damage. */
function createDatabase(file: string): void {
    const unfinished = `${file}.part`;
    createOwnerOnly(unfinished);
    new Sqlite(unfinished).exec('pragma journal_mode = WAL').close();
    renameSync(unfinished, file);
}

/** SQLite answers from its cache and its journal, and would not notice any of this for a long time. */
function inspect(file: string, earlier?: BigIntStats): BigIntStats {
    const stats = statSync(file, { bigint: true, throwIfNoEntry: false });
    if (!stats) throw failure(file, 'is missing');
    if (earlier && stats.ino !== earlier.ino) throw failure(file, 'was replaced while it was being served');
    if (stats.size < (earlier?.size ?? 1n)) throw failure(file, `has been cut to ${stats.size} bytes`);
    return stats;
}

/** Locks the file, and makes it on a first start. Where a server has run before, a missing or empty one is refused. */
export function claimFile(file: string): ClaimedFile {
    const isFirstStart = !existsSync(lockFileOf(file));
    const lock = lockAgainstOtherServers(file);
    try {
        if (isFirstStart && !existsSync(file)) createDatabase(file);
        let stats = inspect(file);
        let isDamaged = false;
        return {
            // A new file may be given a deleted one's inode, hence the birth time too.
            fingerprint: `${stats.ino}:${stats.birthtimeNs}`,
            check() {
                stats = inspect(file, stats);
                if (isDamaged) throw failure(file, 'is damaged');
            },
            noteDamage: () => (isDamaged = true),
            release: () => lock.close(),
        };
    } catch (error) {
        lock.close();
        throw error;
    }
}
