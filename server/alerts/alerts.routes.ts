import { Router } from 'express';
import { z } from 'zod';
import { gameAlertsOf, isCalledOff, isTeamItem, TOPICS, type Alert, type Notice } from '@/domain';
import { noticeBatchSchema } from '@/domain/schemas';
import type { Feature, ServerContext } from '../context';
import { requireGames } from '../games/requireGames';
import { delaySchema, parseInput } from '../http';
import { AlertLists } from './alertList';
import { forgetAlerts, storeAlerts } from './alerts.service';
import { schoolDayAlerts, timedRoundUps } from './schoolDay.service';

const topicsSchema = z
    .string()
    .transform((list) => [...new Set(list.split(','))].sort())
    .refine((topics) => topics.every((topic) => TOPICS.has(topic)), 'must be items, such as general_news,fav_runs_scored.npb-5');
const querySchema = z.object({
    after: z.coerce.number().int().min(0).default(0),
    topics: topicsSchema.optional(),
    delay: delaySchema,
});

function alertOf({ id, key, text, teamId: club, gameId }: Notice): Alert {
    const teamId = (isTeamItem(key) && club) || null;
    // A game's alerts begin with its id, so the empty first part keeps a notice's id apart from them.
    return { id: ['', key, teamId, id].join(':'), key, teamId, gameId: gameId ?? null, text };
}

/** Alerts from the games and notices from editors. Fans with the same topics and delay share one live document. */
export function alertsFeature(context: ServerContext): Feature {
    const lists = new AlertLists(context);
    return {
        router: Router().post('/feed/notices', async (request, response) => {
            const { notices } = parseInput(noticeBatchSchema, request.body);
            await requireGames(context.db, notices, 'notices');
            await context.publish((db) => storeAlerts(db, notices.map(alertOf), Math.floor(context.clock())));
            response.json({ notices: notices.length });
        }),
        documents(path, query) {
            if (path !== '/alerts') return null;
            const wanted = parseInput(querySchema, query);
            return {
                key: `alerts ${wanted.after} ${wanted.delay} ${wanted.topics}`,
                topic: 'alerts',
                read: () => lists.read(wanted),
            };
        },
        arrivalTimes: [['alerts', 'created_at']],
        counters: [['alerts', async (db) => (await db.selectFrom('alerts_head').selectAll().executeTakeFirstOrThrow()).position]],
        everyMinute: timedRoundUps(context),
        async onGamesChanged(batch) {
            const { db, changes, now } = batch;
            // A game that is called off may be played under the same id, even on the same day.
            for (const { scored, previousGame } of changes) {
                if (previousGame && !isCalledOff(previousGame) && isCalledOff(scored.game)) await forgetAlerts(db, scored.game.id);
            }
            const alerts = changes.flatMap((change) => gameAlertsOf({ ...change, now }));
            await storeAlerts(db, [...alerts, ...(await schoolDayAlerts(batch))], now);
        },
    };
}
