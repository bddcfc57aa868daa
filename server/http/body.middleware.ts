import express, { type NextFunction, type RequestHandler } from 'express';
import { isTooDense } from './jsonSize';
import { ApiError, bodyTooLarge } from '.';

/** Reads a JSON body, whatever type it claims. Express alone would take in the whole of an oversized one before refusing it. */
export function readJson(limit: number, valueLimit?: number): RequestHandler {
    const parse = express.json({
        limit,
        type: () => true,
        verify(_request, _response, body, encoding) {
            if (valueLimit === undefined) return;
            if (encoding !== 'utf-8') throw new ApiError(415, 'invalid_request', 'body: must be UTF-8');
            if (isTooDense(body, valueLimit)) throw new ApiError(413, 'too_large', 'body: holds too many values');
        },
    });

    return (request, response, next) => {
        if (Number(request.headers['content-length']) > limit) return next(bodyTooLarge(limit));
        let received = 0;
        let isSettled = false;
        const settle: NextFunction = (error) => {
            if (isSettled) return;
            isSettled = true;
            next(error);
        };
        parse(request, response, settle);
        request.on('data', (chunk: Buffer) => (received += chunk.length) > limit && settle(bodyTooLarge(limit)));
    };
}
