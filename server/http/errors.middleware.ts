import type { OutgoingHttpHeaders, ServerResponse } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isStorageFailure } from '../db/storage';
import { ApiError, bodyTooLarge } from '.';

interface Thrown {
    status?: number;
    type?: string;
    limit?: number;
    message?: string;
}

/** The causes are logged, and never sent. A parser's own message is neither, since it quotes the body. */
export function toApiError(error: unknown, logger: Logger): ApiError {
    if (error instanceof ApiError) return error;
    const { status = 500, type, limit = 0, message = '' } = (error ?? {}) as Thrown;
    if (status === 413) return bodyTooLarge(limit);
    if (type === 'entity.parse.failed') return new ApiError(400, 'invalid_request', 'body: is not a JSON object');
    if (status < 500) return new ApiError(status, 'invalid_request', `The request could not be read: ${message}`);

    logger.error({ err: error }, 'a request failed');
    return isStorageFailure(error)
        ? new ApiError(503, 'storage_unavailable', 'The database is not taking requests. Send this again later.')
        : new ApiError(500, 'internal_error', 'Something went wrong on the server.');
}

export function sendError(response: ServerResponse, error: ApiError, otherHeaders?: OutgoingHttpHeaders): void {
    const headers = { ...otherHeaders, 'content-type': 'application/json; charset=utf-8', 'cache-control': 'no-store' };
    // The web app's files set this before they can fail.
    response.removeHeader('content-encoding');
    response.writeHead(error.status, headers).end(JSON.stringify(error));
}

export function answerErrors(logger: Logger): ErrorRequestHandler {
    return (error, request, response, _next) => {
        const refusal = toApiError(error, logger);
        const level = request.method === 'GET' ? 'debug' : 'info';
        logger[level](
            { method: request.method, path: request.path, status: refusal.status, code: refusal.code },
            'refused a request'
        );
        if (response.headersSent) response.destroy();
        else sendError(response, refusal);
    };
}
