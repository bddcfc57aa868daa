import { Router } from 'express';
import type { GameUpdate } from '@/domain';
import { gameBatchSchema, rosterBatchSchema } from '@/domain/schemas';
import { invalid, parseInput } from '../http';
import type { FeedService } from '../services/feed.service';

/** Merging would quietly keep only one of the two. */
function refuseRepeatedIds(updates: GameUpdate[]): void {
    for (const [gameIndex, update] of updates.entries()) {
        for (const field of ['events', 'put'] as const) {
            const seen = new Set<string>();
            for (const [index, { id }] of (update[field] ?? []).entries()) {
                if (seen.has(id)) throw invalid(`games[${gameIndex}].${field}[${index}].id`, `${id} is used twice`);
                seen.add(id);
            }
        }
    }
}

export function feedRoutes(feed: FeedService): Router {
    return Router()
        .post('/feed/games', async (request, response) => {
            const { games } = parseInput(gameBatchSchema, request.body);
            refuseRepeatedIds(games);
            response.json(await feed.takeGames(games));
        })
        .post('/feed/players', async (request, response) => {
            const { players } = parseInput(rosterBatchSchema, request.body);
            response.json({ revisedGames: await feed.takeRoster(players) });
        });
}
