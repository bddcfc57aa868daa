import { alertsFeature } from './alerts';
import type { Feature, ServerContext } from './context';
import { feedbackFeature } from './feedback';
import { historyFeature } from './history';
import { authRoutes } from './routes/auth.routes';
import { healthRoutes } from './routes/health.routes';
import { videosFeature } from './videos';
import { votesFeature } from './votes';

/** Everything beside the feed and the games' own documents. Routes under `/feed` are behind the feed key, with the body read. */
export function createFeatures(context: ServerContext): Feature[] {
    return [
        { router: healthRoutes(context) },
        historyFeature(context),
        videosFeature(context),
        feedbackFeature(context),
        alertsFeature(context),
        { router: authRoutes(context) },
        votesFeature(context),
    ];
}
