import { Router } from 'express';
import { z } from 'zod';
import { ALERT_LIFE_MS, gameAlertsOf, type Alert, type AlertPage, type Delay } from '@/domain';
import { noticeBatchSchema } from '@/domain/schemas';
import type { Feature, ServerContext } from '../context';
import { rowChunks, type Db } from '../db';
import { delaySchema, parseInput, sendJson } from '../http';

const PAGE_SIZE = 500;

const querySchema = z.object({ after: z.coerce.number().int().min(0).optional(), delay: delaySchema });

/** Leaves out those that are already there. Needs a transaction. */
async function storeAlerts(db: Db, alerts: Alert[], now: number): Promise<void> {
    if (alerts.length === 0) return;
    const head = await db
        .updateTable('alerts_head')
        .set((row) => ({ position: row('position', '+', alerts.length) }))
        .returning('position')
        .executeTakeFirstOrThrow();
    const first = head.position - alerts.length + 1;
    const rows = alerts.map((alert, index) => ({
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
}

/** With no cursor, gives only the place to start from. */
async function readPage({ db, clock, epoch }: ServerContext, after: number | undefined, delay: Delay): Promise<AlertPage> {
    const shownUntil = clock() - delay * 1000;
    const due = db.selectFrom('alerts').where('created_at', '<=', shownUntil);
    if (after === undefined) {
        const latest = await due.select('position').orderBy('position', 'desc').limit(1).executeTakeFirst();
        return { epoch, cursor: latest?.position ?? 0, alerts: [] };
    }
    const rows = await due.selectAll().where('position', '>', after).orderBy('position').limit(PAGE_SIZE).execute();
    const alerts = rows.filter((row) => shownUntil - row.created_at <= ALERT_LIFE_MS).map((row) => JSON.parse(row.alert) as Alert);
    return { epoch, cursor: rows.at(-1)?.position ?? after, alerts };
}

/** Alerts from the games and notices from editors, in one list that the app reads after a cursor. */
export function alertsFeature(context: ServerContext): Feature {
    const router = Router()
        .get('/alerts', async (request, response) => {
            const { after, delay } = parseInput(querySchema, request.query);
            sendJson(request, response, await readPage(context, after, delay));
        })
        .post('/feed/notices', async (request, response) => {
            const alerts = parseInput(noticeBatchSchema, request.body).notices.map(
                ({ id, key, text, teamId = null, gameId = null }): Alert => ({
                    id: ['', key, teamId, id].join(':'),
                    key,
                    teamId,
                    gameId,
                    text,
                })
            );
            await context.db.transaction().execute((db) => storeAlerts(db, alerts, context.clock()));
            response.json({ notices: alerts.length });
        });
    return {
        router,
        onGamesChanged: ({ db, changes, now }) =>
            storeAlerts(
                db,
                changes.flatMap((change) => gameAlertsOf({ ...change, now })),
                now
            ),
    };
}
