import { IncomingMessage, ServerResponse, type OutgoingHttpHeaders } from 'node:http';
import { Socket } from 'node:net';
import cors from 'cors';
import helmet from 'helmet';

const secure = helmet({
    contentSecurityPolicy: {
        useDefaults: false,
        directives: {
            defaultSrc: ["'self'"],
            baseUri: ["'none'"],
            objectSrc: ["'none'"],
            formAction: ["'self'"],
            frameAncestors: ["'self'"],
            // React Native for Web writes its styles into the page.
            styleSrc: ["'self'", "'unsafe-inline'"],
            imgSrc: ["'self'", 'data:'],
            // Older Safari does not count a socket as 'self'.
            connectSrc: ["'self'", 'ws:', 'wss:'],
            mediaSrc: ['http:', 'https:', 'blob:'],
        },
    },
    // These need HTTPS, which is the proxy's business; on a home network the app runs on plain http.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
});

/** Any origin may call: scores are public, and nothing rests on a cookie. */
export const allowAnyOrigin = cors({ exposedHeaders: ['ETag', 'Date'], maxAge: 7200 });

/** The headers are the same on every reply, so the middleware runs once, here. */
export function commonHeaders(): OutgoingHttpHeaders {
    const request = new IncomingMessage(new Socket());
    const response = new ServerResponse(request);
    secure(request, response, () => allowAnyOrigin(request, response, () => {}));
    return { ...response.getHeaders() };
}
