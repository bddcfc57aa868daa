import type { BatchReceipt } from '@/domain';
import { deliver, isFaultOfContent } from '../feeds/delivery';
import type { FeedClient } from '../feeds/feedClient';
import type { FileContents } from '../feeds/source';
import { describeFailure, describeSkipped, findFiles, openFile } from './files';
import type { FoundFile } from './files';
import { counted, startProgress, terminal } from './terminal';
import type { Output } from './terminal';

export type FileOutcome = 'imported' | 'skipped' | 'failed';
type Reading = { contents: FileContents | null } | { error: unknown };

/** In order of precedence, for a game that a file updates several times. */
const OUTCOME_WORDS = { created: 'added', updated: 'updated', unchanged: 'unchanged', stale: 'stale (a newer version is stored)' };

function describeGames(accepted: BatchReceipt['games']): string[] {
    const told = new Set<string>();
    return Object.entries(OUTCOME_WORDS).flatMap(([outcome, words]) => {
        const ids = new Set(accepted.filter((game) => game.outcome === outcome && !told.has(game.id)).map(({ id }) => id));
        for (const id of ids) told.add(id);
        if (ids.size === 0) return [];
        return [`${ids.size === 1 ? [...ids].join() : counted(ids.size, 'game')} ${words}`];
    });
}

async function read(found: FoundFile): Promise<Reading> {
    try {
        const opened = await openFile(found);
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
    if (!reading.contents) {
        output.say(describeSkipped(path));
        return 'skipped';
    }
    const { games, roster, remarks } = reading.contents;
    for (const remark of remarks) output.say(`${path}: ${remark}`);

    const { accepted, refused } = await deliver(client, games);
    const done = describeGames(accepted);
    try {
        await client.sendRoster(roster);
        if (roster.length > 0) done.push(`${counted(roster.length, 'player')} sent`);
    } catch (error) {
        if (!isFaultOfContent(error)) throw error;
        refused.push({ id: 'the roster', reason: error.message });
    }
    if (done.length > 0 || refused.length === 0) output.say(`${path}: ${done.join(', ') || 'nothing to send'}`);
    for (const { id, reason } of refused) output.warn(`${path}: ${id} was refused: ${reason}`);
    return refused.length > 0 ? 'failed' : 'imported';
}

/** Holds two files at most: the next is read while the server stores this one. Throws when the server takes nothing. */
export async function* importEach(
    client: FeedClient,
    files: FoundFile[],
    output: Output
): AsyncGenerator<[FoundFile, FileOutcome]> {
    let ahead: Promise<Reading> | undefined;
    for (const [index, found] of files.entries()) {
        const reading = await (ahead ?? read(found));
        const next = files[index + 1];
        ahead = next && read(next);
        yield [found, await send(client, found.path, reading, output)];
    }
}

/** Gives the server's epoch, once it is known to be one that takes imports. */
export async function checkServer(client: FeedClient): Promise<string> {
    const { epoch, isDemo } = await client.get<{ epoch: string; isDemo: boolean }>('/health');
    if (isDemo)
        throw new Error('This server runs the demo league, which takes no imports. Stop it and run "serve" without --demo.');
    return epoch;
}

/** Any order gives the same result, but a roster that comes late has the server score all its players' games again. */
function rostersFirst(files: FoundFile[]): FoundFile[] {
    const isRoster = ({ path }: FoundFile): number => Number(/roster|directory\.json/i.test(path));
    return [...files].sort((a, b) => isRoster(b) - isRoster(a));
}

/** Whether every file went in. */
export async function importFiles(client: FeedClient, paths: string[], stop: AbortSignal): Promise<boolean> {
    await checkServer(client);
    const files = rostersFirst(await findFiles(paths));
    const progress = startProgress(files.length, 'files');
    const tally = { imported: 0, skipped: 0, failed: 0 };
    try {
        for await (const [, outcome] of importEach(client, files, progress)) {
            tally[outcome] += 1;
            progress.advance();
            stop.throwIfAborted();
        }
    } finally {
        progress.stop();
    }
    terminal.say(`${counted(tally.imported, 'file')} imported, ${tally.skipped} skipped, ${tally.failed} failed`);
    return tally.failed === 0;
}
