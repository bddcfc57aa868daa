import { Router } from 'express';
import { z } from 'zod';
import { japanDate, type DayHistory } from '@/domain';
import { dateSchema } from '@/domain/schemas';
import type { Feature, ServerContext } from '../context';
import { delaySchema, idParamsSchema, parseInput, sendJson } from '../http';
import { createViews } from '../stats/view';
import { dayPlayersOf } from './dayPlayers.service';
import { tableOf } from './standings.service';
import { calendarOf, summaryOf } from './teams.service';

const dateQuerySchema = z.object({ date: dateSchema.optional(), delay: delaySchema });
const monthQuerySchema = z.object({
    month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'must look like 2025-04'),
    delay: delaySchema,
});

/** The standings, and a team's form and calendar. */
export function standingsFeature(context: ServerContext): Feature {
    const viewAt = createViews(context);
    const today = (): string => japanDate(context.clock());
    const dayFields = (date: string) => ({ epoch: context.epoch, revision: 0, date });
    const router = Router();

    router.get('/standings', async (request, response) => {
        const { date = today(), delay } = parseInput(dateQuerySchema, request.query);
        const view = await viewAt(delay);
        sendJson(request, response, {
            ...dayFields(date),
            ...(await tableOf(view, date)),
            ...(await dayPlayersOf(view, date)),
        } satisfies DayHistory);
    });

    router.get('/teams/:id/summary', async (request, response) => {
        const { id } = parseInput(idParamsSchema, request.params);
        const { date = today(), delay } = parseInput(dateQuerySchema, request.query);
        sendJson(request, response, { ...dayFields(date), ...(await summaryOf(await viewAt(delay), id, date)) });
    });

    router.get('/teams/:id/calendar', async (request, response) => {
        const { id } = parseInput(idParamsSchema, request.params);
        const { month, delay } = parseInput(monthQuerySchema, request.query);
        sendJson(request, response, await calendarOf(await viewAt(delay), id, month));
    });

    return { router };
}
