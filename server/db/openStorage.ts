import { existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Logger } from 'pino';
import { openPostgres } from './postgres';
import { IN_MEMORY, openSqlite } from './sqlite';
import type { Storage } from './storage';

export interface StorageOptions {
    /** With neither this nor `databaseUrl`, everything is kept in memory. */
    dataDir?: string;
    databaseUrl?: string;
    /** The demo keeps its made-up games in a SQLite file of its own, whatever `databaseUrl` says. */
    isDemo?: boolean;
}

export const sqliteFile = (dataDir: string, isDemo?: boolean): string => join(dataDir, isDemo ? 'demo.db' : 'scores.db');
export const postgresUrlOf = ({ databaseUrl, isDemo }: StorageOptions): string | undefined => (isDemo ? undefined : databaseUrl);

export function openStorage(options: StorageOptions, logger: Logger): Storage {
    const url = postgresUrlOf(options);
    if (url) return openPostgres(url, logger);
    if (!options.dataDir) return openSqlite(IN_MEMORY, logger);
    mkdirSync(options.dataDir, { recursive: true, mode: 0o700 });
    const file = sqliteFile(options.dataDir, options.isDemo);
    const isNew = !existsSync(file);
    const storage = openSqlite(file, logger);
    // A mistyped DATA_DIR, or a disk that is not mounted, looks just like a first start.
    if (isNew && !options.isDemo) logger.info({ file }, 'made a new, empty database');
    return storage;
}
