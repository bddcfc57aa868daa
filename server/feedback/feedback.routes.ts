import { hash, randomUUID } from 'node:crypto';
import { Router } from 'express';
import { feedbackSchema } from '@/domain/schemas';
import type { Feature, ServerContext } from '../context';
import { parseInput } from '../http';
import { readJson } from '../http/body.middleware';
import { limitPerMinute } from '../http/rateLimit.middleware';

/** Takes fans' messages. No route gives them back: the `feedback` command reads them from the database. */
export function feedbackFeature({ db, clock, limits }: ServerContext): Feature {
    const guards = [limitPerMinute(limits.feedbackPerMinute), readJson(limits.feedbackBodyBytes)];
    const router = Router().post('/feedback', ...guards, async (request, response) => {
        const { id = randomUUID(), ...fields } = parseInput(feedbackSchema, request.body);
        const message = JSON.stringify({ id, ...fields });
        await db
            .insertInto('feedback')
            .values({ digest: hash('sha256', message), sent_at: clock(), message })
            .onConflict((conflict) => conflict.doNothing())
            .execute();
        response.status(201).json({ id });
    });
    return { router };
}
