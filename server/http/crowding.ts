import type { IncomingMessage, Server, ServerResponse } from 'node:http';
import type { Duplex } from 'node:stream';
import type { Logger } from 'pino';
import type { Limits } from '../config/limits';
import { ApiError } from './errors';
import { sendError } from './errors.middleware';
import { API_HEADERS } from './headers.middleware';

const WARNING_INTERVAL_MS = 60_000;
const KEPT_OPEN_SHARE = 0.8;
const ALWAYS_ADMITTED = /^\/(feed\/|health\b)/;

export const RETRY_AFTER_SECONDS = 10;

/** Gives a function that logs the warning, at most once a minute. */
export function sparseWarning(logger: Logger, message: string): () => void {
    let nextAt = 0;
    return () => {
        if (performance.now() < nextAt) return;
        nextAt = performance.now() + WARNING_INTERVAL_MS;
        logger.warn(message);
    };
}

/**
 * Keeps HTTP connections within their limit. Near it, each is closed after its reply, which costs a fan only a new connection
 * for his next poll. Past it, fans get 503. The function that it gives says whether a request is still to be answered.
 */
export function watchCrowding(
    server: Server,
    limits: Limits,
    logger: Logger
): (request: IncomingMessage, response: ServerResponse) => boolean {
    const warn = sparseWarning(logger, `refusing requests: over ${limits.connections} HTTP connections are open`);
    const connections = new Set<Duplex>();
    server.on('connection', (connection) => connections.add(connection.once('close', () => connections.delete(connection))));
    server.on('upgrade', (_request, connection) => connections.delete(connection));

    return (request, response) => {
        if (connections.size > KEPT_OPEN_SHARE * limits.connections) response.setHeader('connection', 'close');
        if (connections.size <= limits.connections || ALWAYS_ADMITTED.test(request.url ?? '')) return true;
        warn();
        const refusal = new ApiError(503, 'too_busy', 'This server is full. Try again shortly.');
        sendError(response, refusal, { ...API_HEADERS, 'retry-after': String(RETRY_AFTER_SECONDS) });
        return false;
    };
}
