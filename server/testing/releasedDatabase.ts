import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { Client } from 'pg';

/*
 * The same made-up games in SQLite and in PostgreSQL, as release 0.1.0 (commit 9b07c5e) wrote them at the time at which a
 * test server's clock stands: finals at each level of coverage, a live game, a roster, votes, feedback, a video and a notice.
 * These files are never made again. A later release adds its own beside them.
 */
const read = (name: string): Buffer => gunzipSync(readFileSync(join(__dirname, 'released', `${name}.gz`)));

interface ReleasedAnswers {
    /** Of a fan who voted. */
    tokens: { sqlite: string; postgres: string };
    /** What that release answered him, by path, without the epoch. */
    replies: Record<string, unknown>;
}

export const releasedAnswers = (): ReleasedAnswers => JSON.parse(read('answers.json').toString());

export const placeReleasedSqlite = (dataDir: string): void => writeFileSync(join(dataDir, 'scores.db'), read('scores.db'));

export async function loadReleasedPostgres(url: string): Promise<void> {
    const client = new Client(url);
    await client.connect();
    await client.query(read('postgres.sql').toString()).finally(() => client.end());
}
