import { sql } from 'kysely';
import { alertIdPrefixOf, DAY_MS, topicOf, type Alert } from '@/domain';
import { selectIn, type Db } from '../db';
import { insertRows } from '../db/chunks';

/** Far longer than an alert is shown, since its row is what keeps it from being told twice. */
const KEPT_MS = 7 * DAY_MS;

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
        topic: topicOf(alert.key, alert.teamId),
        created_at: now,
        // The position keeps it apart from an earlier alert that was forgotten.
        alert: JSON.stringify({ ...alert, id: `${first + index}:${alert.id}` }),
    }));
    await insertRows(db, 'alerts', rows, (conflict) => conflict.column('id').doNothing());
    await db
        .deleteFrom('alerts')
        .where('created_at', '<', now - KEPT_MS)
        .execute();
}

/** Frees the ids of a game's alerts, so that each can be told again. The alerts themselves stay in the list. */
export async function forgetAlerts(db: Db, gameId: string): Promise<void> {
    const prefix = alertIdPrefixOf(gameId);
    await db
        .updateTable('alerts')
        .set((row) => ({ id: row.cast<string>('position', 'text') }))
        .where(sql`substr(id, 1, ${sql.lit(prefix.length)})`, '=', prefix)
        .execute();
}
