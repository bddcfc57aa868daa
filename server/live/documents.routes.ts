import type { IncomingMessage, ServerResponse } from 'node:http';
import { parse as parseQuery } from 'node:querystring';
import type { Logger } from 'pino';
import type { DocumentRoute, DocumentSource } from '../context';
import { sendError, toApiError } from '../http/errors.middleware';
import { API_HEADERS } from '../http/headers.middleware';
import { isLinkToScreen } from '../http/screenLinks';
import type { DocumentCache } from './documentCache';

type FindDocument = (url: string) => DocumentSource | null;

/** A step in front of Express, which either answers or calls `next`. */
export type Interceptor = (request: IncomingMessage, response: ServerResponse, next: () => void) => void;

export function documentFinder(routes: DocumentRoute[]): FindDocument {
    return (url) => {
        const mark = url.includes('?') ? url.indexOf('?') : url.length;
        const query = parseQuery(url.slice(mark + 1));
        for (const route of routes) {
            const source = route(url.slice(0, mark), query);
            if (source) return source;
        }
        return null;
    };
}

/** Polls are nearly all of the traffic, and passing through Express would cost several times what answering them does. */
export function serveDocuments(find: FindDocument, cache: DocumentCache, logger: Logger): Interceptor {
    return async (request, response, next) => {
        // The app is one page, and finds its screen from the browser's own address.
        if (isLinkToScreen(request)) request.url = '/';
        try {
            const source = request.method === 'GET' || request.method === 'HEAD' ? find(request.url ?? '') : null;
            if (!source) return next();
            (await cache.current(source)).body.send(request, response, API_HEADERS);
        } catch (error) {
            sendError(response, toApiError(error, logger), API_HEADERS);
        }
    };
}
