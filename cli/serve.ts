import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { runDemo } from '../feeds/demo';
import { createFeedClient } from '../feeds/feedClient';
import { startServer } from '../server';
import type { Settings } from '../server';
import { terminal } from './terminal';

// Beside the bundled command, or in the checkout's build.
const WEB_FOLDERS = [join(__dirname, 'web'), join(__dirname, '..', 'dist', 'web')];

export async function serve(settings: Settings, isDemo: boolean, stop: AbortSignal): Promise<void> {
    const webDir = WEB_FOLDERS.find((folder) => existsSync(join(folder, 'index.html')));
    const server = await startServer({ ...settings, isDemo, webDir });
    const client = createFeedClient({ url: server.url, key: server.feedKey });
    const demo = isDemo ? runDemo({ client, hasVideos: webDir !== undefined }) : undefined;
    const stopped = stop.aborted ? Promise.resolve() : once(stop, 'abort');
    try {
        await Promise.race([demo?.ready, stopped]);
        const name = isDemo ? 'Live Baseball Score, with the demo league,' : 'Live Baseball Score';
        terminal.say(`${name} is running. ${webDir ? 'Open' : 'The API is at'} ${server.url}`);
        if (!webDir) terminal.warn('The web app is not built: run "npm run build".');
        await stopped;
    } finally {
        await demo?.stop();
        await server.close();
    }
}
