import { alertsFeature } from './alerts/alerts.routes';
import { authRoutes } from './auth/auth.routes';
import type { Feature, ServerContext } from './context';
import { feedbackFeature } from './feedback/feedback.routes';
import { gameDocuments } from './games/games.routes';
import { healthRoutes } from './health/health.routes';
import { previewsFeature } from './previews/previews.routes';
import { finalsVersionFeature } from './standings/finalsVersion.routes';
import { standingsFeature } from './standings/standings.routes';
import { playersFeature } from './stats/players.routes';
import { historyFeature } from './stats/stats.routes';
import { videosFeature } from './videos/videos.routes';
import { votesFeature } from './votes/votes.routes';

/** Everything beside the feed. Routes under `/feed` are behind the feed key, with the body read. */
export function createFeatures(context: ServerContext): Feature[] {
    return [
        { router: healthRoutes(context) },
        { documents: gameDocuments(context) },
        historyFeature(context),
        playersFeature(context),
        standingsFeature(context),
        finalsVersionFeature(context),
        previewsFeature(context),
        videosFeature(context),
        feedbackFeature(context),
        alertsFeature(context),
        { router: authRoutes(context) },
        votesFeature(context),
    ];
}
