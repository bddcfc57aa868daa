import { hash, randomUUID } from 'node:crypto';
import { Router } from 'express';
import { feedbackSchema } from '@/domain/schemas';
import type { Feature, ServerContext } from '../context';
import { insertRows } from '../db/chunks';
import { parseInput } from '../http';
import { readJson } from '../http/body.middleware';
import { limitPerMinute } from '../http/rateLimit.middleware';

/** Takes fans' messages. No route gives them back: the `feedback` command reads them from the database. */
export function feedbackFeature({ db, clock, limits }: ServerContext): Feature {
    const guards = [limitPerMinute(limits.feedbackPerMinute), readJson(limits.feedbackBodyBytes)];
    const router = Router().post('/feedback', ...guards, async (request, response) => {
        const { id = randomUUID(), ...fields } = parseInput(feedbackSchema, request.body);
        const message = JSON.stringify({ id, ...fields });
        const row = { digest: hash('sha256', message), sent_at: clock(), message };
        await insertRows(db, 'feedback', [row], (conflict) => conflict.doNothing());
        response.status(201).json({ id });
    });
    return { router };
}
