import type { RequestListener } from 'node:http';
import express from 'express';
import type { Logger } from 'pino';
import type { Limits } from './config/limits';
import type { Clock, Feature, ServerContext } from './context';
import { loadIdentity } from './db/identity';
import { migrate } from './db/migrations';
import type { Storage } from './db/storage';
import { createFeatures } from './features';
import { feedRoutes } from './feed/feed.routes';
import { FeedService } from './feed/feed.service';
import { admitFeeds } from './feed/feedKey.middleware';
import { gameDocuments } from './games/games.routes';
import { GamesService } from './games/games.service';
import { GameStore } from './games/gameStore';
import { notFound } from './http';
import { answerErrors } from './http/errors.middleware';
import { allowAnyOrigin, commonHeaders } from './http/headers.middleware';
import { webAppRoutes } from './http/webApp.routes';
import { ChangeFeed } from './live/changeFeed';
import { DocumentCache } from './live/documentCache';
import { documentFinder, serveDocuments } from './live/documents.routes';
import { Hub } from './live/hub';

export interface AppOptions {
    storage: Storage;
    clock: Clock;
    logger: Logger;
    feedKey: string;
    limits: Limits;
    isDemo?: boolean;
    trustProxy?: number;
    /** The built web app, to serve beside the API. */
    webDir?: string;
    /** One more feature, for a test to add. */
    extend?: (context: ServerContext) => Feature;
}

export interface App {
    handleRequest: RequestListener;
    hub: Hub;
    close(): Promise<void>;
}

/** Assembles the server on an open database, without listening. */
export async function createApp(options: AppOptions): Promise<App> {
    const { storage, clock, logger, limits, isDemo = false } = options;
    const { db } = storage;
    await migrate(db);
    const identity = await loadIdentity(storage);

    const gameStore = new GameStore();
    const games = new GamesService(db, clock, gameStore);
    const changeFeed = new ChangeFeed(db, logger);
    const publish: ServerContext['publish'] = async (work) => {
        await db.transaction().execute((transaction) => work(transaction).then(() => storage.announce(transaction)));
        await changeFeed.catchUp();
    };
    const context: ServerContext = { ...identity, db, clock, logger, limits, isDemo, games, publish };
    const features = [...createFeatures(context), ...(options.extend ? [options.extend(context)] : [])];
    await changeFeed.start();
    await storage.listen(() => void changeFeed.catchUp());

    const headers = commonHeaders();
    const api = express()
        .disable('x-powered-by')
        .set('etag', false)
        .set('trust proxy', options.trustProxy ?? 0)
        .use((_request, response, next) => {
            response.set(headers);
            next();
        })
        .use(allowAnyOrigin)
        .use('/feed', admitFeeds(options.feedKey, limits))
        .use(feedRoutes(new FeedService({ context, storage, gameStore, changeFeed, features }), limits));
    for (const { router } of features) if (router) api.use(router);
    if (options.webDir) api.use(webAppRoutes(options.webDir));
    api.use((_request, _response, next) => next(notFound('such address'))).use(answerErrors(logger));

    const cache = new DocumentCache(clock);
    const findDocument = documentFinder([gameDocuments(context, games), ...features.flatMap(({ documents }) => documents ?? [])]);
    const documents = serveDocuments(findDocument, cache, headers, logger);
    const hub = new Hub({ context, cache, findDocument });
    changeFeed.subscribe((topics) => {
        cache.invalidate(topics);
        hub.update(topics);
    });

    return {
        handleRequest: (request, response) => documents(request, response, () => api(request, response)),
        hub,
        async close() {
            hub.close();
            await changeFeed.stop();
        },
    };
}
