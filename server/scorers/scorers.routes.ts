import { Router, type RequestHandler } from 'express';
import { HAND_SCORED_PREFIX, type GameReceipt, type ScorerWrite } from '@/domain';
import { scorerGiftSchema, scorerNameSchema, scorerWriteSchema } from '@/domain/schemas';
import type { ServerContext } from '../context';
import type { Db } from '../db';
import type { Batches } from '../feed/batches';
import { openDrafts, type Draft } from '../feed/drafts';
import { refuseRepeatedIds } from '../feed/feed.routes';
import type { FeedService } from '../feed/feed.service';
import { scorerWriter } from '../feed/writers';
import type { GameStore } from '../games/gameStore';
import { ApiError, bearerTokenOf, idParamsSchema, parseInput, sendJson } from '../http';
import { readJson } from '../http/body.middleware';
import { limitPerMinute } from '../http/rateLimit.middleware';
import { addScorer, allowGames, giveGames, listScorers, requireScorer, revokeScorer } from './codes.service';
import { Confinement } from './confine';
import { deskOf, savedTeamOf, savedTeamsOf } from './savedTeams.service';
import type { ScorersTable } from './scorers.tables';

interface ScorerParts {
    context: ServerContext;
    batches: Batches;
    gameStore: GameStore;
    feed: FeedService;
}

/** A scorer owns a game that he creates, and may write no game that he does not own. */
async function claimGame(db: Db, scorer: ScorersTable, { row, fed: { id: gameId } }: Draft): Promise<void> {
    if (!row && gameId.startsWith(HAND_SCORED_PREFIX)) return allowGames(db, scorer, [gameId]);
    const own = db.selectFrom('scorer_games').selectAll().where('code_hash', '=', scorer.code_hash).where('game_id', '=', gameId);
    if (!(await own.executeTakeFirst())) {
        const message = `This code may write only games that it was given, or began with an id that starts "${HAND_SCORED_PREFIX}".`;
        throw new ApiError(403, 'not_your_game', message, { gameId });
    }
    if (row?.is_removed) throw new ApiError(410, 'game_removed', `Game ${gameId} has been removed.`, { gameId });
}

function writeGame({ context, batches, gameStore, feed }: ScorerParts, code: string, write: ScorerWrite): Promise<GameReceipt[]> {
    return batches.run(async (batch) => {
        // Checked again under the write lock, so that nothing lands after a revocation.
        const scorer = await requireScorer(batch.db, code);
        const [draft] = (await openDrafts(batch.db, gameStore, [write.game.id])) as [Draft];
        await claimGame(batch.db, scorer, draft);
        if (!draft.fed.header && !write.game.header) {
            const gameId = write.game.id;
            throw new ApiError(422, 'header_missing', `Game ${gameId} needs a header first.`, { gameId });
        }
        const update = await new Confinement(batch.db, gameStore, scorer, draft.fed).apply(write.game, context.isDemo);
        return feed.takeGamesIn(batch, [update], scorerWriter(scorer.code_hash, write.device, write.takeOver));
    });
}

/** `/scorer` takes a scorer's code. `/feed/scorers` is the operator's, behind the feed key. */
export function scorerRoutes(parts: ScorerParts): Router {
    const { context, batches } = parts;
    const { limits } = context;
    const limitWrongCodes = limitPerMinute(limits.wrongKeysPerMinute);
    const limitByCode = limitPerMinute(limits.scorerCallsPerMinute, (_request, response) => response.locals.scorer.code_hash);
    const admitScorer: RequestHandler = (request, response, next) =>
        requireScorer(context.db, bearerTokenOf(request)).then(
            (scorer) => {
                response.locals.scorer = scorer;
                return limitByCode(request, response, next);
            },
            (refusal: unknown) => {
                if (!(refusal instanceof ApiError)) return next(refusal);
                response.setHeader('WWW-Authenticate', 'Bearer');
                return limitWrongCodes(request, response, (tooMany?: unknown) => next(tooMany ?? refusal));
            }
        );

    return Router()
        .use('/scorer', admitScorer)
        .get('/scorer', async (request, response) => sendJson(request, response, await deskOf(context, response.locals.scorer)))
        .get('/scorer/teams', async (request, response) => {
            sendJson(request, response, { teams: await savedTeamsOf(context, response.locals.scorer) });
        })
        .get('/scorer/teams/:id', async (request, response) => {
            sendJson(request, response, await savedTeamOf(context, parseInput(idParamsSchema, request.params).id));
        })
        .post('/scorer/games', readJson(limits.scorerBodyBytes, limits.valuesPerUpdate), async (request, response) => {
            const write = parseInput(scorerWriteSchema, request.body);
            refuseRepeatedIds(write.game, 'game');
            const [receipt] = await writeGame(parts, bearerTokenOf(request), write);
            response.json(receipt);
        })
        .get('/feed/scorers', async (_request, response) => {
            response.set('Cache-Control', 'no-store').json(await listScorers(context.db));
        })
        .post('/feed/scorers', async (request, response) => {
            const { name } = parseInput(scorerNameSchema, request.body);
            response.set('Cache-Control', 'no-store').json(await batches.run(({ db, now }) => addScorer(db, name, now)));
        })
        .post('/feed/scorers/games', async (request, response) => {
            const { name, gameIds } = parseInput(scorerGiftSchema, request.body);
            await batches.run(({ db }) => giveGames(db, name, gameIds));
            response.json({ name });
        })
        .post('/feed/scorers/revoke', async (request, response) => {
            const { name } = parseInput(scorerNameSchema, request.body);
            await batches.run(({ db, now }) => revokeScorer(db, name, now));
            response.json({ name });
        });
}
