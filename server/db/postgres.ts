import { Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { Kysely, PostgresDialect, sql } from 'kysely';
import { Client, Pool, TypeOverrides, types, type ClientConfig } from 'pg';
import type { Logger } from 'pino';
import { StorageFailure, type Storage } from './storage';
import type { Tables } from './tables';

const CHANNEL = 'feed_batches';
const RECONNECT_MS = 250;
// A notification can be lost, so a server also looks for news by itself.
const SAFETY_POLL_MS = 5000;
/** A connection in use that carries nothing for this long is taken for dead. */
const SILENCE_MS = 8000;
const CHECK_MS = 3000;
const CLOSE_MS = 1000;

const after = (ms: number): Promise<void> => sleep(ms, undefined, { ref: false });

function connectionSettings(connectionString: string, sockets: Set<Socket>): ClientConfig {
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
        // A server that was cut off in the middle of a batch would otherwise hold up every other writer.
        idle_in_transaction_session_timeout: 15_000,
        stream() {
            const socket = new Socket().once('close', () => sockets.delete(socket));
            sockets.add(socket);
            return socket;
        },
    };
}

/** `pg`'s own query timeout would leave the dead connection in the pool. Zero lifts the limit. */
function cutOffWhenSilent(client: Client, ms: number): void {
    const socket = client.connection.stream as Socket;
    socket.removeAllListeners('timeout').setTimeout(ms, () => socket.destroy());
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
            cutOffWhenSilent(attempt, SILENCE_MS);
            await attempt.query(`listen ${CHANNEL}`);
            onNews();
        } catch {
            await attempt.end();
        }
    }

    await connect();
    const poll = setInterval(() => {
        // Repeated as a keep-alive, so that a healthy connection never times out. A failure shows as the connection's end.
        client.query(`listen ${CHANNEL}`).catch(() => {});
        onNews();
    }, SAFETY_POLL_MS);
    return async () => {
        isStopped = true;
        clearInterval(poll);
        clearTimeout(retry);
        await client.end();
    };
}

export function openPostgres(url: string, logger: Logger): Storage {
    const sockets = new Set<Socket>();
    const settings = connectionSettings(url, sockets);
    const pool = new Pool(settings);
    pool.on('error', (error) => logger.warn({ err: error }, 'lost an idle database connection'));
    // A connection lost in use fails its next query. With no listener, the error event would end the process.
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
        async check() {
            // Before the start there may be no tables yet.
            const probe = stopListening ? sql`select from feed_head` : sql`select`;
            const silence = after(CHECK_MS).then(() => Promise.reject(new Error('it does not answer')));
            await Promise.race([probe.execute(db), silence]).catch(({ message, code }: NodeJS.ErrnoException) => {
                throw new StorageFailure(`The PostgreSQL database in DATABASE_URL cannot be used: ${message || code}`);
            });
        },
        async announce(transaction) {
            await sql`notify ${sql.id(CHANNEL)}`.execute(transaction);
        },
        async listen(onNews) {
            // Only after start-up, which may wait for minutes while another server upgrades the database.
            pool.on('acquire', (client) => cutOffWhenSilent(client as unknown as Client, SILENCE_MS));
            pool.on('release', (_error, client) => cutOffWhenSilent(client as unknown as Client, 0));
            stopListening = await keepListening(settings, logger, onNews);
        },
        async close() {
            await Promise.race([Promise.all([stopListening?.(), db.destroy()]), after(CLOSE_MS)]);
            for (const socket of sockets) socket.destroy();
        },
    };
}
