import { Router } from 'express';
import { z } from 'zod';
import { LEADER_STATS, LONGEST_SEARCH, RANKED_LEAGUES, STAT_ROLES, TITLES } from '@/domain';
import { dateSchema } from '@/domain/schemas';
import type { Feature, ServerContext } from '../context';
import { delaySchema, idParamsSchema, invalid, parseInput, sendJson } from '../http';
import { leadersOf, topTensOf } from './leaders.service';
import { playerPageOf } from './playerPage.service';
import { indexPlayers, searchPlayers } from './players.service';
import { createViews } from './view';

const seasonSchema = z
    .string()
    .regex(/^\d{4}$/, 'must be a year')
    .transform(Number);
const leagueFields = { league: z.enum(RANKED_LEAGUES).default('pro_central'), delay: delaySchema };

const searchQuerySchema = z.object({ q: z.string().max(LONGEST_SEARCH), delay: delaySchema });
const pageQuerySchema = z.object({ competition: z.string().max(64).optional(), delay: delaySchema });
const leadersQuerySchema = z.object({
    ...leagueFields,
    season: seasonSchema.optional(),
    role: z.enum(STAT_ROLES).default('batting'),
    stat: z.string().optional(),
});
const topTensQuerySchema = z.object({ ...leagueFields, season: seasonSchema, date: dateSchema.optional() });

/** Players with no game in hand: search, a player's page and the leaders. */
export function playersFeature(context: ServerContext): Feature {
    const viewAt = createViews(context);
    const router = Router();

    router.get('/players', async (request, response) => {
        const { q, delay } = parseInput(searchQuerySchema, request.query);
        sendJson(request, response, await searchPlayers(await viewAt(delay), q));
    });

    router.get('/players/:id', async (request, response) => {
        const { id } = parseInput(idParamsSchema, request.params);
        const { competition, delay } = parseInput(pageQuerySchema, request.query);
        sendJson(request, response, await playerPageOf(await viewAt(delay), id, competition));
    });

    router.get('/leaders', async (request, response) => {
        const { delay, stat: asked, ...query } = parseInput(leadersQuerySchema, request.query);
        const stats = LEADER_STATS[query.role];
        const stat = stats.find((name) => name === (asked ?? TITLES[query.role][0]));
        if (!stat) throw invalid('stat', `must be one of ${stats.join(', ')}`);
        sendJson(request, response, await leadersOf(await viewAt(delay), { ...query, stat }));
    });

    router.get('/leaders/top', async (request, response) => {
        const { delay, ...query } = parseInput(topTensQuerySchema, request.query);
        sendJson(request, response, await topTensOf(await viewAt(delay), query));
    });

    return {
        router,
        onGamesChanged: indexPlayers,
        derivedTables: ['history_players'],
        arrivalTimes: [['history_players', 'arrived_at']],
    };
}
