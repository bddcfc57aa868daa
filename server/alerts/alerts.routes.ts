import { Router } from 'express';
import { z } from 'zod';
import { gameAlertsOf, isTeamItem, type Alert, type Notice } from '@/domain';
import { noticeBatchSchema } from '@/domain/schemas';
import type { Feature, ServerContext } from '../context';
import { requireGames } from '../games/requireGames';
import { delaySchema, parseInput } from '../http';
import { readAlerts, storeAlerts } from './alerts.service';

const querySchema = z.object({ after: z.coerce.number().int().min(0).default(0), delay: delaySchema });

function alertOf({ id, key, text, teamId: club, gameId }: Notice): Alert {
    const teamId = (isTeamItem(key) && club) || null;
    // No game's id is empty, so no game's alert begins like this.
    return { id: ['', key, teamId, id].join(':'), key, teamId, gameId: gameId ?? null, text };
}

/** Alerts from the games and notices from editors, in one live document. */
export function alertsFeature(context: ServerContext): Feature {
    return {
        router: Router().post('/feed/notices', async (request, response) => {
            const { notices } = parseInput(noticeBatchSchema, request.body);
            await requireGames(context.db, notices, 'notices');
            await context.publish((db) => storeAlerts(db, notices.map(alertOf), Math.floor(context.clock())));
            response.json({ notices: notices.length });
        }),
        documents(path, query) {
            if (path !== '/alerts') return null;
            const { after, delay } = parseInput(querySchema, query);
            return { key: `alerts ${after} ${delay}`, topic: 'alerts', read: () => readAlerts(context, after, delay) };
        },
        arrivalTimes: [['alerts', 'created_at']],
        counters: [['alerts', async (db) => (await db.selectFrom('alerts_head').selectAll().executeTakeFirstOrThrow()).position]],
        onGamesChanged({ db, changes, now }) {
            const alerts = changes.flatMap((change) => gameAlertsOf({ ...change, now }));
            return storeAlerts(db, alerts, now);
        },
    };
}
