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

type Reading = { contents: FileContents | null } | { error: unknown };

async function read(found: FoundFile, stop: AbortSignal): Promise<Reading> {
    try {
        const opened = await openFile(found, stop);
        return { contents: opened && opened.source.read(opened.file) };
    } catch (error) {
        return { error };
    }
}

async function send(client: FeedClient, path: string, reading: Reading, output: Output): Promise<FileOutcome> {
    if ('error' in reading) {
        output.warn(describeFailure(path, reading.error));
        return 'failed';
    }
    if (reading.contents) return sendFile(client, path, reading.contents, output);
    output.say(describeSkipped(path));
    return 'skipped';
}

/** Holds two files at most: the next is read while the server stores this one. Throws when the server takes nothing. */
export async function* importEach(
    client: FeedClient,
    files: FoundFile[],
    output: Output,
    stop: AbortSignal
): AsyncGenerator<[FoundFile, FileOutcome]> {
    let ahead: Promise<Reading> | undefined;
    for (const [index, found] of files.entries()) {
        const reading = await (ahead ?? read(found, stop));
        stop.throwIfAborted();
        const next = files[index + 1];
        ahead = next && read(next, stop);
        yield [found, await retry(() => send(client, found.path, reading, output), { ...RETRIES, signal: stop })];
    }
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
        for await (const [, outcome] of importEach(client, files, progress, stop)) {
            tally[outcome] += 1;
            progress.advance();
        }
    } finally {
        progress.stop();
    }
    terminal.say(`${counted(tally.imported, 'file')} imported, ${tally.skipped} skipped, ${tally.failed} failed`);
    if (tally.imported + tally.failed === 0) terminal.warn('No games or players were found to import.');
    return tally.imported > 0 && tally.failed === 0;
}
