import { Router } from 'express';
import { z } from 'zod';
import { japanDate, STAT_SCOPES, statLinesOf, type DayHistory } from '@/domain';
import { dateSchema } from '@/domain/schemas';
import type { Feature, ServerContext } from '../context';
import { delaySchema, idParamsSchema, JsonBody, parseInput, sendJson } from '../http';
import { indexGames } from './indexer';
import { startersOf, tableOf } from './standings.service';
import { historyOf } from './stats.service';
import { calendarOf, summaryOf } from './teams.service';
import { createViews } from './view';

// The usual level takes an eighth of the time of a season's splits.
const QUICK_GZIP_LEVEL = 1;

const scopeQuerySchema = z.object({ scope: z.enum(STAT_SCOPES).default('game'), delay: delaySchema });
const dateQuerySchema = z.object({ date: dateSchema.optional(), delay: delaySchema });
const monthQuerySchema = z.object({
    month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'must look like 2025-04'),
    delay: delaySchema,
});

/** Figures across games: stat lines, standings, and a team's form and calendar. */
export function historyFeature(context: ServerContext): Feature {
    const viewAt = createViews(context);
    const today = (): string => japanDate(context.clock());
    const router = Router();

    for (const part of ['history', 'stats']) {
        router.get(`/games/:id/${part}`, async (request, response) => {
            const { id } = parseInput(idParamsSchema, request.params);
            const { scope, delay } = parseInput(scopeQuerySchema, request.query);
            const { value: state } = await context.games.state(id, delay);
            const view = await viewAt(delay);
            const body = await view.remember([part, id, state.revision, scope], async () => {
                const before = await historyOf(view, state, scope);
                const reply = new JsonBody(part === 'history' ? before : statLinesOf(scope, before, state.scored));
                reply.gzipLevel = QUICK_GZIP_LEVEL;
                return reply;
            });
            body.send(request, response);
        });
    }

    router.get('/standings', async (request, response) => {
        const { date = today(), delay } = parseInput(dateQuerySchema, request.query);
        const view = await viewAt(delay);
        const table = await view.remember(['table', date], () => tableOf(view, date));
        sendJson(request, response, { ...table, starters: await startersOf(view, date) } satisfies DayHistory);
    });

    router.get('/teams/:id/summary', async (request, response) => {
        const { id } = parseInput(idParamsSchema, request.params);
        const { date = today(), delay } = parseInput(dateQuerySchema, request.query);
        sendJson(request, response, await summaryOf(await viewAt(delay), id, date));
    });

    router.get('/teams/:id/calendar', async (request, response) => {
        const { id } = parseInput(idParamsSchema, request.params);
        const { month, delay } = parseInput(monthQuerySchema, request.query);
        sendJson(request, response, await calendarOf(await viewAt(delay), id, month));
    });

    return { router, onGamesChanged: indexGames };
}
