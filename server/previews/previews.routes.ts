import { Router } from 'express';
import { gameInSeason } from '@/domain/history';
import type { Feature, ServerContext } from '../context';
import { delayQuerySchema, idParamsSchema, parseInput, sendJson } from '../http';
import { createViews } from '../stats/view';
import { previewOf } from './previews.service';

/** The clubs' series and who is hot, for a game that has not begun. */
export function previewsFeature(context: ServerContext): Feature {
    const viewAt = createViews(context);
    const router = Router();

    router.get('/games/:id/preview', async (request, response) => {
        const { id } = parseInput(idParamsSchema, request.params);
        const { delay } = parseInput(delayQuerySchema, request.query);
        const { value } = await context.games.state(id, delay);
        const view = await viewAt(delay);
        sendJson(request, response, await view.remember([id, value.revision], () => previewOf(view, gameInSeason(value))));
    });

    return { router };
}
