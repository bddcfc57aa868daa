import { deliver, isFaultOfContent } from '../feeds/delivery';
import { isOtherWriter } from '../feeds/feedClient';
import type { FeedClient } from '../feeds/feedClient';
import type { FileContents } from '../feeds/source';
import { describeDisputes, describeGames } from './receipts';
import { counted } from './terminal';
import type { Output } from './terminal';

export type FileOutcome = 'imported' | 'skipped' | 'failed';

/** Gives the server's epoch, once it is known to be one that takes imports. */
export async function checkServer(client: FeedClient): Promise<string> {
    const { epoch, isDemo } = await client.get<{ epoch: string; isDemo: boolean }>('/health');
    if (isDemo) {
        throw new Error('This server runs the demo league, which takes no imports. Stop it and run "serve" without --demo.');
    }
    return epoch;
}

/** Sends what one file holds, and says what came of it. Throws when the server takes nothing at all. */
export async function sendFile(client: FeedClient, path: string, contents: FileContents, output: Output): Promise<FileOutcome> {
    const { games, roster, remarks } = contents;
    const { accepted, refused } = await deliver(client, games);
    const done = describeGames(accepted);
    try {
        await client.sendRoster(roster);
        if (roster.length > 0) done.push(`${counted(new Set(roster.map(({ id }) => id)).size, 'player')} sent`);
    } catch (error) {
        if (!isFaultOfContent(error)) throw error;
        refused.push({ id: 'the roster', refusal: error });
    }

    for (const remark of [...remarks, ...describeDisputes(accepted, games)]) output.say(`${path}: ${remark}`);
    if (done.length > 0 || refused.length === 0) output.say(`${path}: ${done.join(', ') || 'nothing to send'}`);
    for (const [id, refusal] of new Map(refused.map((each) => [each.id, each.refusal]))) {
        output.warn(
            `${path}: ${id} was refused: ${refusal.message}${isOtherWriter(refusal) ? ' Add --take-over to take it.' : ''}`
        );
    }
    if (refused.length > 0) return 'failed';
    return done.length > 0 ? 'imported' : 'skipped';
}
