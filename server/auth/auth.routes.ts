import { hash, randomUUID, type KeyObject } from 'node:crypto';
import { Router, type Request } from 'express';
import jwt from 'jsonwebtoken';
import { signInSchema } from '@/domain/schemas';
import type { ServerContext } from '../context';
import { bearerTokenOf, parseInput } from '../http';
import { readJson } from '../http/body.middleware';
import { limitPerMinute } from '../http/rateLimit.middleware';

/** Null with no token, or with one that this database's secret did not sign. */
export function userOf(request: Request, secret: KeyObject): string | null {
    try {
        const claims = jwt.verify(bearerTokenOf(request), secret, { algorithms: ['HS256'] });
        return typeof claims.sub === 'string' ? claims.sub : null;
    } catch {
        return null;
    }
}

/** A user is only the subject of a token, so signing in stores nothing. */
export function authRoutes({ secret, limits }: ServerContext): Router {
    const guards = [limitPerMinute(limits.signInsPerMinute), readJson(limits.signInBodyBytes)];
    return Router().post('/auth/anonymous', ...guards, (request, response) => {
        const { installId = randomUUID() } = parseInput(signInSchema, request.body ?? {});
        const subject = hash('sha256', installId, 'base64url');
        response.set('Cache-Control', 'no-store').json({ token: jwt.sign({}, secret, { subject }) });
    });
}
