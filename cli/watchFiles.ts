import { setTimeout as sleep } from 'node:timers/promises';
import { FeedRefusal, ServerUnreachable } from '../feeds/feedClient';
import type { FeedClient } from '../feeds/feedClient';
import { findFiles } from './files';
import { checkServer, importEach } from './importFiles';
import { terminal } from './terminal';

const LOOK_EVERY_MS = 250;

const willPass = (error: unknown): error is Error =>
    error instanceof ServerUnreachable || (error instanceof FeedRefusal && (error.status >= 500 || error.status === 429));

/**
 * Looks at the files again and again, since file-system events miss network drives, new folders and files replaced by a rename.
 * A file caught half written fails like any damaged one, and is read again when it changes.
 */
export async function watchFiles(client: FeedClient, paths: string[], stop: AbortSignal): Promise<void> {
    let stamps = new Map<string, string>();
    let epoch: string | undefined;
    let isWaiting = false;

    async function sendChanges(): Promise<void> {
        const currentEpoch = await checkServer(client);
        if (isWaiting) terminal.say('The server answers again.');
        isWaiting = false;
        // A new or restored database lacks what the old one was sent.
        if (currentEpoch !== epoch) stamps.clear();
        epoch = currentEpoch;

        const files = await findFiles(paths);
        const changed = files.filter(({ path, stamp }) => stamps.get(path) !== stamp);
        for await (const [{ path, stamp }] of importEach(client, changed, terminal)) {
            stamps.set(path, stamp);
            if (stop.aborted) return;
        }
        stamps = new Map(files.map(({ path, stamp }) => [path, stamp]));
    }

    terminal.say(`Watching ${paths.join(', ')}. Press Ctrl-C to stop.`);
    while (!stop.aborted) {
        try {
            await sendChanges();
        } catch (error) {
            if (!willPass(error)) throw error;
            if (!isWaiting) terminal.warn(`${error.message} Waiting for it…`);
            isWaiting = true;
        }
        await sleep(LOOK_EVERY_MS);
    }
}
