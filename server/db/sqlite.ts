import { existsSync } from 'node:fs';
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
import type { Logger } from 'pino';
import { checkIntegrity, claimFile, failure, isDamage } from './sqliteFile';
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

function connect(file: string, lockingMode: 'normal' | 'exclusive'): Sqlite.Database {
    const database = new Sqlite(file);
    try {
        database.pragma(`locking_mode = ${lockingMode}`);
        database.pragma('journal_mode = WAL');
        // better-sqlite3 drops to NORMAL under WAL, which can lose the last commits when the power goes.
        database.pragma('synchronous = FULL');
        checkIntegrity(database);
        return database;
    } catch (error) {
        database.close();
        throw error;
    }
}

/** Sharing the file with other processes takes an index on the disk, which a full one has no room for. */
function connectEvenIfFull(file: string, logger: Logger): Sqlite.Database {
    try {
        return connect(file, 'normal');
    } catch (error) {
        if (isDamage(error)) throw failure(file, `is damaged (${(error as Error).message})`);
        const database = connect(file, 'exclusive');
        logger.warn({ err: error }, 'the disk seems full; "backup" and "feedback" cannot read the database until a restart');
        return database;
    }
}

/** Takes no lock, so it works beside a running server. */
export function readSqlite(file: string): Kysely<Tables> {
    if (!existsSync(file)) throw new Error(`There is no database at ${file}.`);
    return new Kysely<Tables>({ dialect: new SqliteDialect({ database: new Sqlite(file, { readonly: true }) }) });
}

export function openSqlite(file: string, logger: Logger): Storage {
    const onDisk = file === IN_MEMORY ? null : claimFile(file);
    try {
        const db = new Kysely<Tables>({
            dialect: new DurableDialect(reusingStatements(connectEvenIfFull(file, logger))),
            log(event) {
                if (event.level === 'error' && isDamage(event.error)) onDisk?.noteDamage();
            },
        });
        return {
            db,
            fingerprint: async () => onDisk?.fingerprint ?? IN_MEMORY,
            check: async () => onDisk?.check(),
            // There is no other server to tell. But a write to a file that is gone would be acknowledged, and lost.
            announce: async () => onDisk?.check(),
            listen: async () => {},
            async close() {
                // Queues behind a transaction that is still running.
                await db.connection().execute(async () => {});
                await db.destroy();
                onDisk?.release();
            },
        };
    } catch (error) {
        onDisk?.release();
        throw error;
    }
}
