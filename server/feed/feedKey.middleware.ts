import { hash, timingSafeEqual } from 'node:crypto';
import type { RequestHandler } from 'express';
import type { Limits } from '../config/limits';
import { ApiError, bearerTokenOf } from '../http';
import { readJson } from '../http/body.middleware';
import { limitPerMinute } from '../http/rateLimit.middleware';

const digestOf = (text: string): Buffer => hash('sha256', text, 'buffer');

/** Guards everything under `/feed`, and reads a body only for a caller who has the key. */
export function admitFeeds(feedKey: string, limits: Limits): RequestHandler {
    const expected = digestOf(feedKey);
    const limitWrongKeys = limitPerMinute(limits.wrongKeysPerMinute);
    const readBody = readJson(limits.feedBodyBytes, limits.valuesPerFeedBody);

    return (request, response, next) => {
        if (timingSafeEqual(digestOf(bearerTokenOf(request)), expected)) return readBody(request, response, next);
        response.setHeader('WWW-Authenticate', 'Bearer');
        return limitWrongKeys(request, response, (tooMany?: unknown) =>
            next(tooMany ?? new ApiError(401, 'wrong_feed_key', 'The feed key is missing or wrong.'))
        );
    };
}
