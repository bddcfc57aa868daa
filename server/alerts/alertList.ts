import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { ALERT_LIFE_MS, topicOf, type AlertList, type Delay } from '@/domain';
import type { ServerContext, Timed } from '../context';
import { unknownGames } from '../games/requireGames';

/** Larger than the number of alerts that a list can hold. */
const REVISIONS_PER_ALERT = 1_000_000;

interface RecentAlerts {
    /** The position of the latest alert that has waited out the delay. */
    cursor: number;
    /** The same for each topic. */
    cursors: Map<string | null, number>;
    /** Oldest first. */
    alerts: AlertList['alerts'];
    expiresAt: number;
}

export interface AlertQuery {
    after: number;
    /** Left out, every topic. */
    topics?: string[];
    delay: Delay;
}

async function readRecent({ db, clock }: ServerContext, delay: Delay): Promise<RecentAlerts> {
    const delayMs = delay * 1000;
    const shownUntil = Math.floor(clock()) - delayMs;
    const head = await db.selectFrom('alerts_head').select('position').executeTakeFirstOrThrow();
    const rows = await db
        .selectFrom('alerts')
        .selectAll()
        .where('created_at', '>', shownUntil - ALERT_LIFE_MS)
        .execute();
    rows.sort((a, b) => a.position - b.position);

    // The cursor stops at the first one held back, since times need not rise with positions.
    const heldBack = delay > 0 ? rows.find((row) => row.created_at > shownUntil) : undefined;
    const cursor = Math.min(head.position, (heldBack?.position ?? Infinity) - 1);
    const recent = rows.filter(({ position }) => position <= cursor);
    const alerts: AlertList['alerts'] = recent.map(({ position, alert }) => ({ ...JSON.parse(alert), position }));
    const gameIds = new Set(alerts.flatMap(({ gameId }) => gameId ?? []));
    const removed = new Set<string | null>(await unknownGames(db, [...gameIds]));
    const latest = await db
        .selectFrom('alerts')
        .select(({ fn }) => ['topic', fn.max('position').as('position')])
        .where('position', '<=', cursor)
        .groupBy('topic')
        .execute();
    return {
        cursor,
        cursors: new Map(latest.map(({ topic, position }) => [topic, position])),
        alerts: alerts.filter(({ gameId }) => !removed.has(gameId)),
        expiresAt: Math.min(heldBack?.created_at ?? Infinity, (recent[0]?.created_at ?? Infinity) + ALERT_LIFE_MS) + delayMs,
    };
}

/** Filters the recent alerts for each fan. */
export class AlertLists {
    private readonly nextReads = new Map<Delay, Promise<RecentAlerts>>();

    constructor(private readonly context: ServerContext) {}

    /**
     * The revision rises a little as an alert grows old, and a lot with a new one. So a new alert is still the newest revision
     * after a clock that ran ahead has been put right.
     */
    async read({ after, topics, delay }: AlertQuery): Promise<Timed<AlertList>> {
        const recent = await this.nextRead(delay);
        const cursor = topics ? Math.max(0, ...topics.map((topic) => recent.cursors.get(topic) ?? 0)) : recent.cursor;
        const alerts = recent.alerts.filter(
            ({ position, key, teamId }) =>
                position > after && position <= cursor && (topics?.includes(topicOf(key, teamId)) ?? true)
        );
        const revision = cursor * REVISIONS_PER_ALERT - alerts.length;
        return { value: { epoch: this.context.epoch, revision, cursor, alerts }, expiresAt: recent.expiresAt };
    }

    /** Callers in one pass of the event loop share a query. It starts after the last of them, so none gets stale rows. */
    private nextRead(delay: Delay): Promise<RecentAlerts> {
        const read =
            this.nextReads.get(delay) ??
            yieldToEventLoop().then(() => {
                this.nextReads.delete(delay);
                return readRecent(this.context, delay);
            });
        this.nextReads.set(delay, read);
        return read;
    }
}
