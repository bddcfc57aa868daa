import { Router } from 'express';
import type { ServerContext } from '../context';

export function healthRoutes({ epoch, isDemo }: ServerContext): Router {
    return Router().get('/health', (_request, response) => {
        response.set('Cache-Control', 'no-store').json({ status: 'ok', epoch, isDemo });
    });
}
