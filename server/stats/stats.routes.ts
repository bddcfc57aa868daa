import { Router } from 'express';
import { z } from 'zod';
import { STAT_SCOPES, statLinesOf } from '@/domain';
import type { Feature, ServerContext } from '../context';
import type { TimeColumn } from '../db';
import { delaySchema, idParamsSchema, JsonBody, parseInput } from '../http';
import { indexGames } from './indexer';
import { historyOf } from './stats.service';
import { FINALS_TABLES } from './stats.tables';
import { createViews } from './view';

const scopeQuerySchema = z.object({ scope: z.enum(STAT_SCOPES).default('game'), delay: delaySchema });

/** Players' figures across games. */
export function historyFeature(context: ServerContext): Feature {
    const viewAt = createViews(context);
    const router = Router();

    for (const part of ['history', 'stats']) {
        router.get(`/games/:id/${part}`, async (request, response) => {
            const { id } = parseInput(idParamsSchema, request.params);
            const { scope, delay } = parseInput(scopeQuerySchema, request.query);
            const { value: state } = await context.games.state(id, delay);
            const view = await viewAt(delay);
            const body = await view.remember([part, id, state.revision, scope], async () => {
                const before = await historyOf(view, state, scope);
                return new JsonBody(part === 'history' ? before : statLinesOf(scope, before, state.scored));
            });
            body.send(request, response);
        });
    }

    return {
        router,
        onGamesChanged: indexGames,
        derivedTables: [...FINALS_TABLES, 'history_decisions'],
        arrivalTimes: [
            ...FINALS_TABLES.flatMap((table): TimeColumn[] => [
                [table, 'valid_from'],
                [table, 'valid_to'],
            ]),
            ['history_head', 'changed_at'],
        ],
    };
}
