import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { Router } from 'express';
import { z } from 'zod';
import type { GameUpdate } from '@/domain';
import { FEED_LIMITS, gameBatchSchema, gameUpdateSchema, rosterBatchSchema } from '@/domain/schemas';
import type { Limits } from '../config/limits';
import { ApiError, idParamsSchema, invalid, parseInput } from '../http';
import type { FeedService } from './feed.service';
import { feedWriter } from './writers';

const envelopeSchema = gameBatchSchema.extend({ games: z.array(z.unknown()).min(1).max(FEED_LIMITS.gamesPerBatch) });

/** zod lists every fault before it looks at a length, so a list of millions has to be stopped first. */
function refuseOversized(input: unknown, field: string, limit: number): void {
    const values = [input];
    for (const value of values) {
        if (typeof value !== 'object' || value === null) continue;
        const children: unknown[] = Array.isArray(value) ? value : Object.values(value);
        if (values.length + children.length > limit) throw new ApiError(413, 'too_large', `${field}: holds over ${limit} values`);
        for (const child of children) values.push(child);
    }
}

/** Merging would quietly keep only one of the two. */
export function refuseRepeatedIds(update: GameUpdate, field: string): void {
    for (const list of ['events', 'put'] as const) {
        const seen = new Set<string>();
        for (const [index, { id }] of (update[list] ?? []).entries()) {
            if (seen.has(id)) throw invalid(`${field}.${list}[${index}].id`, `${id} is used twice`);
            seen.add(id);
        }
    }
}

/** Game by game, so that fans are answered meanwhile. */
async function parseUpdates(games: unknown[], limits: Limits): Promise<GameUpdate[]> {
    const updates: GameUpdate[] = [];
    for (const [index, game] of games.entries()) {
        if (index > 0) await yieldToEventLoop();
        refuseOversized(game, `games[${index}]`, limits.valuesPerUpdate);
        const update = parseInput(gameUpdateSchema, game, ['games', index]);
        refuseRepeatedIds(update, `games[${index}]`);
        updates.push(update);
    }
    return updates;
}

/** Mounted ahead of the features, so that it bounds the bodies of their routes under `/feed` too. */
export function feedRoutes(feed: FeedService, limits: Limits): Router {
    return Router()
        .post('/feed/games', async (request, response) => {
            const { games, writer, takeOver } = parseInput(envelopeSchema, request.body);
            response.json({ games: await feed.takeGames(await parseUpdates(games, limits), feedWriter(writer, takeOver)) });
        })
        .delete('/feed/games/:id', async (request, response) => {
            const { id } = parseInput(idParamsSchema, request.params);
            await feed.removeGame(id);
            response.json({ id });
        })
        .use('/feed', (request, _response, next) => {
            refuseOversized(request.body, 'body', limits.valuesPerUpdate);
            next();
        })
        .post('/feed/players', async (request, response) => {
            response.json({ revisedGames: await feed.takeRoster(parseInput(rosterBatchSchema, request.body).players) });
        });
}
