import type { Request, RequestHandler, Response } from 'express';
import { rateLimit } from 'express-rate-limit';
import { ApiError } from '.';

/** Counts by address unless given a key. A whole ballpark shares an address, so limit by user wherever there is one. */
export function limitPerMinute(limit: number, keyOf?: (request: Request, response: Response) => string): RequestHandler {
    return rateLimit({
        windowMs: 60_000,
        limit,
        ...(keyOf && { keyGenerator: keyOf }),
        legacyHeaders: false,
        standardHeaders: true,
        // Its checks print to the console when a client sends forwarding headers.
        validate: false,
        handler: (_request, _response, next) =>
            next(new ApiError(429, 'too_many_requests', 'Too many requests. Try again in a minute.')),
    });
}
