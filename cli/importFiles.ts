import type { FeedClient } from '../feeds/feedClient';
import { retry } from '../feeds/retry';
import type { FileContents } from '../feeds/source';
import { describeFailure, describeSkipped, findFiles, openFile } from './files';
import type { FoundFile } from './files';
import { checkServer, sendFile } from './sendFile';
import type { FileOutcome } from './sendFile';
import { counted, startProgress, terminal } from './terminal';
import type { Output } from './terminal';

// Enough to outlast a 503 or a quick restart of the server.
const RETRIES = { tries: 4, waitMs: 1000 };

/** Says what came of one file. Throws when the server takes nothing, or the command is stopped. */
export async function importFile(client: FeedClient, found: FoundFile, output: Output, stop: AbortSignal): Promise<FileOutcome> {
    let contents: FileContents | undefined;
    try {
        const opened = await openFile(found, stop);
        contents = opened?.source.read(opened.file);
    } catch (error) {
        stop.throwIfAborted();
        output.warn(describeFailure(found.path, error));
        return 'failed';
    }
    stop.throwIfAborted();
    if (contents) return retry(() => sendFile(client, found.path, contents, output), { ...RETRIES, signal: stop });
    output.say(describeSkipped(found.path));
    return 'skipped';
}

/** Any order gives the same result, but a roster that comes late has the server score all its players' games again. */
function rostersFirst(files: FoundFile[]): FoundFile[] {
    const isRoster = ({ path }: FoundFile): number => Number(/roster|directory\.json/i.test(path));
    return [...files].sort((a, b) => isRoster(b) - isRoster(a));
}

/** Whether there was something to import, and all of it went in. */
export async function importFiles(client: FeedClient, paths: string[], stop: AbortSignal): Promise<boolean> {
    await checkServer(client);
    const files = rostersFirst(await findFiles(paths));
    const progress = startProgress(files.length, 'files');
    const tally = { imported: 0, skipped: 0, failed: 0 };
    try {
        for (const found of files) {
            tally[await importFile(client, found, progress, stop)] += 1;
            progress.advance();
        }
    } finally {
        progress.stop();
    }
    terminal.say(`${counted(tally.imported, 'file')} imported, ${tally.skipped} skipped, ${tally.failed} failed`);
    if (tally.imported + tally.failed === 0) terminal.warn('No games or players were found to import.');
    return tally.imported > 0 && tally.failed === 0;
}
