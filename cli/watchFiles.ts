import { setMaxListeners } from 'node:events';
import { isAddress } from '../feeds/address';
import type { FeedClient } from '../feeds/feedClient';
import { repeat } from '../feeds/retry';
import { findFiles } from './files';
import { importEach } from './importFiles';
import { checkServer } from './sendFile';
import { terminal } from './terminal';
import { AddressWatch } from './watchAddress';

const LOOK_EVERY_MS = 250;
const ASK_EVERY_MS = 5000;

/**
 * Looks at the files again and again, since file-system events miss network drives, new folders and files replaced by a rename.
 * A file caught half written fails like any damaged one, and is read again when it changes.
 */
function watchFolders(client: FeedClient, paths: string[], signal: AbortSignal): Promise<void> {
    let stamps = new Map<string, string>();
    let epoch: string | undefined;

    async function sendChanges(): Promise<void> {
        const currentEpoch = await checkServer(client);
        // A new or restored database lacks what the old one was sent.
        if (currentEpoch !== epoch) stamps.clear();
        epoch = currentEpoch;

        const files = await findFiles(paths);
        const changed = files.filter(({ path, stamp }) => stamps.get(path) !== stamp);
        for await (const [{ path, stamp }] of importEach(client, changed, terminal, signal)) stamps.set(path, stamp);
        stamps = new Map(files.map(({ path, stamp }) => [path, stamp]));
    }

    terminal.say(`Watching ${paths.join(', ')}. Press Ctrl-C to stop.`);
    return repeat(sendChanges, {
        waitMs: LOOK_EVERY_MS,
        signal,
        onFault: ({ message }) => terminal.warn(`${message} Waiting for it…`),
        onRecovery: () => terminal.say('The server answers again.'),
    });
}

/** Runs until it is stopped, or until the server refuses everything, as it does for a wrong key. */
export async function watchFiles(client: FeedClient, paths: string[], stop: AbortSignal, everyMs = ASK_EVERY_MS): Promise<void> {
    const failing = new AbortController();
    const signal = AbortSignal.any([stop, failing.signal]);
    // Each game that is followed listens for the stop.
    setMaxListeners(0, signal);
    const onDisk = paths.filter((path) => !isAddress(path));
    const watches = paths.filter(isAddress).map((address) => new AddressWatch(client, address, everyMs, signal));
    try {
        await Promise.all([onDisk.length > 0 && watchFolders(client, onDisk, signal), ...watches.map((watch) => watch.run())]);
    } finally {
        failing.abort();
    }
}
