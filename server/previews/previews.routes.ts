import { Router } from 'express';
import { z } from 'zod';
import type { Feature, ServerContext } from '../context';
import { delaySchema, idParamsSchema, parseInput, sendJson } from '../http';
import { createViews } from '../stats/view';
import { previewOf } from './previews.service';

const querySchema = z.object({ delay: delaySchema });

/** The clubs' series and who is hot, for a game that has not begun. */
export function previewsFeature(context: ServerContext): Feature {
    const viewAt = createViews(context);
    const router = Router();

    router.get('/games/:id/preview', async (request, response) => {
        const { id } = parseInput(idParamsSchema, request.params);
        const { delay } = parseInput(querySchema, request.query);
        const { value } = await context.games.state(id, delay);
        const view = await viewAt(delay);
        // A replay uses its original's place in the season.
        const game = { ...value.scored.game, ...value.record.header.replayOf };
        sendJson(request, response, await view.remember([id, value.revision], () => previewOf(view, game)));
    });

    return { router };
}
