import { ALERT_LIFE_MS, type Alert, type AlertList, type Delay } from '@/domain';
import type { ServerContext, Timed } from '../context';
import { rowChunks, selectIn, type Db } from '../db';

/** Far longer than an alert is shown, since its row is what keeps it from being told twice. */
const KEPT_MS = 7 * 24 * 3_600_000;

/** Leaves out those that are already there, and drops the old. Needs a transaction. */
export async function storeAlerts(db: Db, alerts: Alert[], now: number): Promise<void> {
    const unseen = new Map(alerts.map((alert) => [alert.id, alert]));
    const seen = await selectIn([...unseen.keys()], (ids) => db.selectFrom('alerts').select('id').where('id', 'in', ids).execute());
    for (const { id } of seen) unseen.delete(id);
    if (unseen.size === 0) return;

    const head = await db
        .updateTable('alerts_head')
        .set((row) => ({ position: row('position', '+', unseen.size) }))
        .returning('position')
        .executeTakeFirstOrThrow();
    const first = head.position - unseen.size + 1;
    const rows = [...unseen.values()].map((alert, index) => ({
        id: alert.id,
        position: first + index,
        created_at: now,
        alert: JSON.stringify(alert),
    }));
    for (const chunk of rowChunks(rows)) {
        await db
            .insertInto('alerts')
            .values(chunk)
            .onConflict((conflict) => conflict.column('id').doNothing())
            .execute();
    }
    await db
        .deleteFrom('alerts')
        .where('created_at', '<', now - KEPT_MS)
        .execute();
}

/** The revision is the sum of where the recent alerts begin and end, so it rises as one comes and as one goes. */
export async function readAlerts({ db, clock, epoch }: ServerContext, after: number, delay: Delay): Promise<Timed<AlertList>> {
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
    const alerts = recent
        .filter(({ position }) => position > after)
        .map(({ position, alert }) => ({ ...JSON.parse(alert), position }));
    const [oldest] = recent;
    return {
        value: { epoch, revision: cursor + (oldest ? oldest.position - 1 : cursor), cursor, alerts },
        expiresAt: Math.min(heldBack?.created_at ?? Infinity, (oldest?.created_at ?? Infinity) + ALERT_LIFE_MS) + delayMs,
    };
}
