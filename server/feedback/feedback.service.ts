import { pino } from 'pino';
import type { Feedback } from '@/domain';
import { postgresUrlOf, sqliteFile, type StorageOptions } from '../db/openStorage';
import { openPostgres } from '../db/postgres';
import { readSqlite } from '../db/sqlite';

export interface StoredFeedback extends Feedback {
    sentAt: string;
}

/** The latest messages, oldest first. It only reads, so a server may be running. */
export async function readFeedback(options: StorageOptions & { dataDir: string }, limit: number): Promise<StoredFeedback[]> {
    const url = postgresUrlOf(options);
    const db = url ? openPostgres(url, pino({ enabled: false })).db : readSqlite(sqliteFile(options.dataDir, options.isDemo));
    try {
        const rows = await db.selectFrom('feedback').selectAll().orderBy('sent_at', 'desc').limit(limit).execute();
        return rows
            .reverse()
            .map((row) => ({ ...(JSON.parse(row.message) as Feedback), sentAt: new Date(row.sent_at).toISOString() }));
    } finally {
        await db.destroy();
    }
}
