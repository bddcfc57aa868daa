import { hash } from 'node:crypto';
import { z } from 'zod';
import type { FinalsVersion, Game } from '@/domain';
import { gameInSeason, gameOrderOf, gameOrdersOfDay } from '@/domain/history';
import { idSchema } from '@/domain/schemas';
import type { Feature, ScoredRevision, ServerContext, Timed } from '../context';
import { delaySchema, parseInput } from '../http';
import { createViews, type View } from '../stats/view';
import { newsRevision } from './seasonNews';

const querySchema = z.object({ game: idSchema.optional(), delay: delaySchema });

/** Those of earlier days, and the two teams' own before this game. The evening's other finals leave its figures as they are. */
function finalsBehind({ finals }: View, game: Game): View['finals'] {
    const teamIds = [game.awayTeamId, game.homeTeamId];
    return finals
        .where('competition', 'like', `${game.genre}:%`)
        .where('game_order', '<', gameOrderOf(game))
        .where(({ or, eb }) =>
            or([
                eb('game_order', '<', gameOrdersOfDay(game.date).first),
                eb('away_id', 'in', teamIds),
                eb('home_id', 'in', teamIds),
            ])
        );
}

const digestOf = (value: unknown): string => hash('sha1', JSON.stringify(value), 'base64url');

async function versionOf(view: View, stored?: ScoredRevision): Promise<string> {
    const game = stored && gameInSeason(stored);
    const finals = await view.remember(game ? [gameOrderOf(game), game.genre, game.awayTeamId, game.homeTeamId] : [], async () => ({
        digest: digestOf(await (game ? finalsBehind(view, game) : view.finals).select('digest').orderBy('digest').execute()),
    }));
    // The season lines and running totals that its own feed states count too.
    const { before, box } = stored?.record ?? {};
    return digestOf([finals, before, box, box && game?.decisions]);
}

/** A small live document that tells a client when figures across games are worth asking for again. */
export function finalsVersionFeature(context: ServerContext): Feature {
    const viewAt = createViews(context);

    async function read({ game: id, delay }: z.infer<typeof querySchema>): Promise<Timed<FinalsVersion>> {
        const { value: revision, expiresAt } = await newsRevision(context, delay);
        const stored = id === undefined ? undefined : (await context.games.state(id, delay)).value;
        return { value: { epoch: context.epoch, revision, version: await versionOf(await viewAt(delay), stored) }, expiresAt };
    }

    return {
        documents(path, query) {
            if (path !== '/finals/version') return null;
            const wanted = parseInput(querySchema, query);
            return { key: `finals ${wanted.delay} ${wanted.game ?? ''}`, topic: 'season', read: () => read(wanted) };
        },
    };
}
