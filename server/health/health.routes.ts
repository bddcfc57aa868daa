import { Router } from 'express';
import type { ServerContext } from '../context';

export function healthRoutes({ epoch, isDemo, checkStorage }: ServerContext): Router {
    return Router().get('/health', async (_request, response) => {
        await checkStorage();
        response.set('Cache-Control', 'no-store').json({ status: 'ok', epoch, isDemo });
    });
}
