import { hash, randomUUID } from 'node:crypto';
import express, { Router } from 'express';
import { feedbackSchema } from '@/domain/schemas';
import type { Feature, ServerContext } from '../context';
import { parseInput } from '../http';
import { limitPerMinute } from '../middleware/rateLimit.middleware';

// High, since a whole ballpark shares an address.
const MESSAGES_PER_MINUTE = 300;
// Room for the longest text in the longest emoji.
const BODY_LIMIT = '100kb';

/** Takes fans' messages. No route gives them back: the `feedback` command reads them from the database. */
export function feedbackFeature({ db, clock }: ServerContext): Feature {
    const readBody = express.json({ limit: BODY_LIMIT });
    const router = Router().post('/feedback', limitPerMinute(MESSAGES_PER_MINUTE), readBody, async (request, response) => {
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
