import { createHmac } from 'node:crypto';
import { Router, type Request, type RequestHandler } from 'express';
import { ipKeyGenerator } from 'express-rate-limit';
import type { Delay, ScoredGame } from '@/domain';
import { mvpVoteSchema } from '@/domain/schemas';
import { userOf } from '../auth/auth.routes';
import type { Feature, ServerContext } from '../context';
import { ApiError, delayQuerySchema, idParamsSchema, parseInput } from '../http';
import { readJson } from '../http/body.middleware';
import { limitPerMinute } from '../http/rateLimit.middleware';
import { castVote, noteEnds, readPoll } from './votes.service';

export function votesFeature(context: ServerContext): Feature {
    async function gameOf(request: Request, delay: Delay): Promise<ScoredGame> {
        const { value } = await context.games.state(parseInput(idParamsSchema, request.params).id, delay);
        return value.scored;
    }

    /** A household's IPv6 addresses count as one. The hash differs from game to game, so it cannot track anyone. */
    function addressOf(request: Request, gameId: string): string {
        const hash = createHmac('sha256', context.secret).update(`${gameId} ${ipKeyGenerator(request.ip ?? '')}`);
        return hash.digest('base64url').slice(0, 16);
    }

    const requireUser: RequestHandler = (request, response, next) => {
        response.locals.userId = userOf(request, context.secret);
        if (response.locals.userId) return next();
        response.setHeader('WWW-Authenticate', 'Bearer');
        return next(new ApiError(401, 'sign_in_required', 'The token is missing or not valid.'));
    };
    const limitByUser = limitPerMinute(context.limits.votesPerUserPerMinute, (_request, response) => response.locals.userId);

    const router = Router();
    router
        .route('/games/:id/mvp')
        .get(async (request, response) => {
            const scored = await gameOf(request, parseInput(delayQuerySchema, request.query).delay);
            response.set('Cache-Control', 'no-store').json(await readPoll(context, scored, userOf(request, context.secret)));
        })
        .post(requireUser, limitByUser, readJson(context.limits.voteBodyBytes), async (request, response) => {
            const { playerId } = parseInput(mvpVoteSchema, request.body);
            const scored = await gameOf(request, 0);
            await castVote(context, scored, {
                userId: response.locals.userId,
                playerId,
                address: addressOf(request, scored.game.id),
            });
            response.json(await readPoll(context, scored, response.locals.userId));
        });
    return {
        router,
        onGamesChanged: noteEnds,
        gameTables: ['mvp_votes', 'mvp_tallies', 'mvp_addresses', 'mvp_address_tallies', 'seen_ends'],
    };
}
