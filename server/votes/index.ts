import express, { Router, type Request, type RequestHandler } from 'express';
import { z } from 'zod';
import type { Delay, ScoredGame } from '@/domain';
import { mvpVoteSchema } from '@/domain/schemas';
import type { Feature, ServerContext } from '../context';
import { ApiError, delaySchema, idParamsSchema, parseInput } from '../http';
import { limitPerMinute } from '../middleware/rateLimit.middleware';
import { userOf } from '../routes/auth.routes';
import { castVote, readPoll } from './poll';

const VOTES_PER_USER_PER_MINUTE = 60;

const querySchema = z.object({ delay: delaySchema });

export function votesFeature(context: ServerContext): Feature {
    async function gameOf(request: Request, delay: Delay): Promise<ScoredGame> {
        const { value } = await context.games.state(parseInput(idParamsSchema, request.params).id, delay);
        return value.scored;
    }

    const requireUser: RequestHandler = (request, response, next) => {
        response.locals.userId = userOf(request, context.secret);
        if (response.locals.userId) return next();
        response.setHeader('WWW-Authenticate', 'Bearer');
        return next(new ApiError(401, 'sign_in_required', 'The token is missing or not valid.'));
    };
    const limitByUser = limitPerMinute(VOTES_PER_USER_PER_MINUTE, (_request, response) => response.locals.userId);

    const router = Router();
    router
        .route('/games/:id/mvp')
        .get(async (request, response) => {
            const scored = await gameOf(request, parseInput(querySchema, request.query).delay);
            response.set('Cache-Control', 'no-store').json(await readPoll(context, scored, userOf(request, context.secret)));
        })
        .post(requireUser, limitByUser, express.json({ limit: '1kb', type: () => true }), async (request, response) => {
            const { playerId } = parseInput(mvpVoteSchema, request.body);
            const scored = await gameOf(request, 0);
            await castVote(context, scored, response.locals.userId, playerId);
            response.json(await readPoll(context, scored, response.locals.userId));
        });
    return { router };
}
