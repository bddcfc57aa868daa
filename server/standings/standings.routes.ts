import { Router } from 'express';
import { z } from 'zod';
import { GENRES, japanDate } from '@/domain';
import { dateSchema } from '@/domain/schemas';
import type { DocumentRoute, DocumentSource, Feature, ServerContext } from '../context';
import { delaySchema, idParamsSchema, parseInput, sendJson } from '../http';
import { createViews, type View } from '../stats/view';
import { dayPlayersOf } from './dayPlayers.service';
import { nearestDaysOf } from './nearestDays.service';
import { latestNews, newsRevision, noteNews } from './seasonNews';
import { seasonTrendOf, tableOf } from './standings.service';
import { calendarOf, summaryOf } from './teams.service';

const SUMMARY_PATH = /^\/teams\/([^/]+)\/summary$/;

const dateQuerySchema = z.object({ date: dateSchema.optional(), delay: delaySchema });
const genreQuerySchema = z.object({ genre: z.enum(GENRES).default('pro') });
const monthQuerySchema = z.object({
    month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/, 'must look like 2025-04'),
    delay: delaySchema,
});

/** What a day's list needs from other days: the standings, a team's form, and the nearest games. Also a team's calendar. */
export function standingsFeature(context: ServerContext): Feature {
    const viewAt = createViews(context);

    const documents: DocumentRoute = (address, query) => {
        const sourceOf = (name: string, contentOf: (view: View, date: string) => Promise<object>): DocumentSource => {
            const { date = japanDate(context.clock()), delay } = parseInput(dateQuerySchema, query);
            return {
                key: `${name} ${date} ${delay}`,
                topic: 'season',
                async read() {
                    const { value: revision, expiresAt } = await newsRevision(context, delay);
                    const content = await contentOf(await viewAt(delay), date);
                    return { value: { epoch: context.epoch, revision, date, ...content }, expiresAt };
                },
            };
        };

        const path = address.replace(/\/$/, '');
        if (path === '/standings')
            return sourceOf('standings', async (view, date) => ({
                ...(await tableOf(view, date, japanDate(context.clock()))),
                ...(await dayPlayersOf(view, date)),
            }));
        if (path === '/standings/trend') return sourceOf('trend', seasonTrendOf);
        if (path === '/days/nearest') {
            const { genre } = parseInput(genreQuerySchema, query);
            return sourceOf(`nearest ${genre}`, ({ db }, date) => nearestDaysOf(db, genre, date));
        }
        const teamId = SUMMARY_PATH.exec(path)?.[1];
        if (teamId === undefined) return null;
        const { id } = parseInput(idParamsSchema, { id: teamId });
        return sourceOf(`summary ${id}`, (view, date) => summaryOf(view, id, date));
    };

    const router = Router().get('/teams/:id/calendar', async (request, response) => {
        const { id } = parseInput(idParamsSchema, request.params);
        const { month, delay } = parseInput(monthQuerySchema, request.query);
        sendJson(request, response, await calendarOf(await viewAt(delay), id, month));
    });

    return {
        router,
        documents,
        onGamesChanged: noteNews,
        // Listed as derived, so that it gets a long batch's games at the same time as the history tables.
        derivedTables: [],
        arrivalTimes: [['season_news', 'arrived_at']],
        counters: [['season', latestNews]],
    };
}
