import { closeSync, existsSync, openSync, statSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import {
    CompiledQuery,
    Kysely,
    SqliteAdapter,
    SqliteDialect,
    SqliteDriver,
    type DatabaseConnection,
    type Driver,
    type SqliteDatabase,
} from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Storage } from './storage';
import type { Tables } from './tables';

export const IN_MEMORY = ':memory:';
/** The total length of the statements that are kept prepared. */
const PREPARED_SQL_LENGTH = 100_000;

class ImmediateDriver extends SqliteDriver {
    override async beginTransaction(connection: DatabaseConnection): Promise<void> {
        await connection.executeQuery(CompiledQuery.raw('begin immediate'));
    }
}

/** Without this, a migration that fails stays half applied. */
class TransactionalAdapter extends SqliteAdapter {
    override get supportsTransactionalDdl(): boolean {
        return true;
    }
}

/** Preparing a small query costs more than running it. Kysely would prepare each one anew. */
function reusingStatements(database: Sqlite.Database): SqliteDatabase {
    const statements = new LRUCache<string, Sqlite.Statement>({
        maxSize: PREPARED_SQL_LENGTH,
        sizeCalculation: (_, text) => text.length,
        memoMethod: (text) => database.prepare(text),
    });
    return {
        prepare: (text) => statements.memo(text),
        close: () => database.close(),
        get inTransaction() {
            return database.inTransaction;
        },
    };
}

class DurableDialect extends SqliteDialect {
    constructor(private readonly database: SqliteDatabase) {
        super({ database });
    }

    override createDriver(): Driver {
        return new ImmediateDriver({ database: this.database });
    }

    override createAdapter(): SqliteAdapter {
        return new TransactionalAdapter();
    }
}

/** The operating system holds the lock, so it goes with the process. It is on a side file to leave backups free to read. */
function lockAgainstOtherServers(file: string): Sqlite.Database {
    const lock = new Sqlite(`${file}.lock`, { timeout: 0 });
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
export function createOwnerOnly(file: string): void {
    try {
        closeSync(openSync(file, 'wx', 0o600));
    } catch (error) {
        if ((error as { code?: string }).code !== 'EEXIST') throw error;
    }
}

/** A new file may be given a deleted one's inode, hence the birth time too. */
function fingerprintOf(file: string): string {
    const { ino, birthtimeNs } = statSync(file, { bigint: true });
    return `${ino}:${birthtimeNs}`;
}

function connect(file: string): Sqlite.Database {
    if (file !== IN_MEMORY) createOwnerOnly(file);
    const database = new Sqlite(file);
    database.pragma('journal_mode = WAL');
    // better-sqlite3 drops to NORMAL under WAL, which can lose the last commits when the power goes.
    database.pragma('synchronous = FULL');
    return database;
}

/** Takes no lock, so it works beside a running server. */
export function readSqlite(file: string): Kysely<Tables> {
    if (!existsSync(file)) throw new Error(`There is no database at ${file}.`);
    return new Kysely<Tables>({ dialect: new SqliteDialect({ database: new Sqlite(file, { readonly: true }) }) });
}

export function openSqlite(file: string): Storage {
    const lock = file === IN_MEMORY ? null : lockAgainstOtherServers(file);
    try {
        const db = new Kysely<Tables>({ dialect: new DurableDialect(reusingStatements(connect(file))) });
        return {
            db,
            fingerprint: async () => (lock ? fingerprintOf(file) : IN_MEMORY),
            // There is no other server to tell or to hear.
            announce: async () => {},
            listen: async () => {},
            async close() {
                // Queues behind a transaction that is still running.
                await db.connection().execute(async () => {});
                await db.destroy();
                lock?.close();
            },
        };
    } catch (error) {
        lock?.close();
        throw error;
    }
}
