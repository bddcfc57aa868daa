import type { GameReceipt } from '@/domain';
import { deliver, isFaultOfContent } from '../feeds/delivery';
import { isOtherWriter } from '../feeds/feedClient';
import type { FeedClient } from '../feeds/feedClient';
import type { FileContents } from '../feeds/source';
import { counted } from './terminal';
import type { Output } from './terminal';

export type FileOutcome = 'imported' | 'skipped' | 'failed';

const OUTCOME_WORDS = { created: 'added', updated: 'updated', unchanged: 'unchanged', stale: 'stale (a newer version is stored)' };

/** A file may update a game several times. A change counts first, and then its last update, which holds its substance. */
function outcomesOf(accepted: GameReceipt[]): Map<string, GameReceipt['outcome']> {
    const outcomes = new Map<string, GameReceipt['outcome']>();
    for (const { id, outcome } of accepted) {
        const earlier = outcomes.get(id);
        if (earlier !== 'created' && earlier !== 'updated') outcomes.set(id, outcome);
    }
    return outcomes;
}

function describeGames(accepted: GameReceipt[]): string[] {
    const outcomes = [...outcomesOf(accepted)];
    return Object.entries(OUTCOME_WORDS).flatMap(([wanted, words]) => {
        const ids = outcomes.filter(([, outcome]) => outcome === wanted).map(([id]) => id);
        return ids.length === 0 ? [] : `${ids.length === 1 ? ids.join() : counted(ids.length, 'game')} ${words}`;
    });
}

/** Gives the server's epoch, once it is known to be one that takes imports. */
export async function checkServer(client: FeedClient): Promise<string> {
    const { epoch, isDemo } = await client.get<{ epoch: string; isDemo: boolean }>('/health');
    if (isDemo)
        throw new Error('This server runs the demo league, which takes no imports. Stop it and run "serve" without --demo.');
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

    for (const remark of remarks) output.say(`${path}: ${remark}`);
    if (done.length > 0 || refused.length === 0) output.say(`${path}: ${done.join(', ') || 'nothing to send'}`);
    for (const [id, refusal] of new Map(refused.map((each) => [each.id, each.refusal]))) {
        output.warn(
            `${path}: ${id} was refused: ${refusal.message}${isOtherWriter(refusal) ? ' Add --take-over to take it.' : ''}`
        );
    }
    if (refused.length > 0) return 'failed';
    return done.length > 0 ? 'imported' : 'skipped';
}
