import cors from 'cors';
import helmet from 'helmet';

/** For the web app's pages and files. */
export const securePages = helmet({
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

/** On every reply. Any origin may call: scores are public, and nothing rests on a cookie. */
export const API_HEADERS = {
    'access-control-allow-origin': '*',
    'access-control-expose-headers': 'ETag,Date',
    'x-content-type-options': 'nosniff',
};

export const answerPreflights = cors({ maxAge: 7200 });
