import { Kysely, PostgresDialect, sql } from 'kysely';
import { Client, Pool, TypeOverrides, types, type ClientConfig } from 'pg';
import type { Logger } from 'pino';
import type { Storage } from './storage';
import type { Tables } from './tables';

const CHANNEL = 'feed_batches';
const RECONNECT_MS = 250;
// A connection can die without a word, so a server also looks for news by itself.
const SAFETY_POLL_MS = 5000;

function connectionSettings(connectionString: string): ClientConfig {
    // Times, counts and sums all fit a double; `pg` would give them as strings.
    const numbers = new TypeOverrides();
    numbers.setTypeParser(types.builtins.INT8, Number);
    numbers.setTypeParser(types.builtins.NUMERIC, Number);
    return {
        connectionString,
        types: numbers,
        keepAlive: true,
        keepAliveInitialDelayMillis: 10_000,
        connectionTimeoutMillis: 5000,
        // A server that froze in the middle of a batch would otherwise hold up every other writer.
        idle_in_transaction_session_timeout: 60_000,
    };
}

/** Keeps a connection listening, and gives the way to stop. Notifications are not replayed, so each connection counts as news. */
async function keepListening(settings: ClientConfig, logger: Logger, onNews: () => void): Promise<() => Promise<void>> {
    let client: Client;
    let retry: NodeJS.Timeout | undefined;
    let isStopped = false;

    async function connect(): Promise<void> {
        const attempt = (client = new Client(settings));
        attempt.on('notification', onNews);
        attempt.on('error', (error) => logger.warn({ err: error }, 'lost the connection that listens for other servers'));
        attempt.once('end', () => {
            if (!isStopped) retry = setTimeout(() => void connect(), RECONNECT_MS);
        });
        try {
            await attempt.connect();
            await attempt.query(`listen ${CHANNEL}`);
            onNews();
        } catch {
            await attempt.end();
        }
    }

    await connect();
    const poll = setInterval(onNews, SAFETY_POLL_MS);
    return async () => {
        isStopped = true;
        clearTimeout(retry);
        clearInterval(poll);
        await client.end();
    };
}

export function openPostgres(url: string, logger: Logger): Storage {
    const settings = connectionSettings(url);
    const pool = new Pool(settings);
    pool.on('error', (error) => logger.warn({ err: error }, 'lost an idle database connection'));
    // A connection lost in use fails its next query. Unheard, the event would end the process.
    pool.on('connect', (client) => client.on('error', () => {}));
    const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
    let stopListening: (() => Promise<void>) | undefined;

    return {
        db,
        async fingerprint() {
            // Loading a dump makes the tables anew, and recovering to a point in time starts a new timeline.
            const { rows } = await sql<{ fingerprint: string }>`
                select concat_ws(':', 'settings'::regclass::oid, left(pg_walfile_name(pg_current_wal_lsn()), 8)) as fingerprint
            `.execute(db);
            return rows[0]?.fingerprint ?? '';
        },
        async announce(transaction) {
            await sql`notify ${sql.id(CHANNEL)}`.execute(transaction);
        },
        async listen(onNews) {
            stopListening = await keepListening(settings, logger, onNews);
        },
        async close() {
            await stopListening?.();
            await db.destroy();
        },
    };
}
