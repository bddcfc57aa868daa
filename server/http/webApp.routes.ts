import { resolve } from 'node:path';
import { Router } from 'express';
import staticGzip from 'express-static-gzip';
import { securePages } from './headers.middleware';

const SCREENS = ['/', '/game/*rest', '/player/*rest', '/search', '/calendar', '/score', '/menu{/*rest}'];
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;

/** The built web app. Each of its screens opens cold from a link, so they all get `index.html`. */
export function webAppRoutes(webDir: string): Router {
    const files = staticGzip(resolve(webDir), {
        enableBrotli: true,
        orderPreference: ['br'],
        index: false,
        serveStatic: {
            redirect: false,
            setHeaders: (response, file) =>
                response.setHeader('Cache-Control', HASHED_NAME.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache'),
        },
    });
    return Router()
        .get(SCREENS, (request, _response, next) => {
            request.url = '/index.html';
            next();
        })
        .get('/*file', securePages, files);
}
