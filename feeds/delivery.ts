import type { BatchReceipt, GameUpdate } from '@/domain';
import { FEED_LIMITS } from '@/domain/schemas';
import { FeedRefusal } from './feedClient';
import type { FeedClient } from './feedClient';

// Small enough that a batch does not hold up the server's live games for long.
const BATCH_CHARACTERS = 1_000_000;
const FAULTS_OF_CONTENT = [400, 413, 422];
const CONFLICTS_OF_ONE_GAME = ['other_writer', 'whole_log_needed'];

export interface Delivered {
    accepted: BatchReceipt['games'];
    refused: { id: string; refusal: FeedRefusal }[];
}

/** Any other refusal, such as a wrong key, would apply to every batch. */
export const isFaultOfContent = (error: unknown): error is FeedRefusal =>
    error instanceof FeedRefusal && (FAULTS_OF_CONTENT.includes(error.status) || CONFLICTS_OF_ONE_GAME.includes(error.code ?? ''));

function* batchesOf(updates: GameUpdate[]): Generator<GameUpdate[]> {
    let batch: GameUpdate[] = [];
    let characters = 0;
    for (const update of updates) {
        batch.push(update);
        characters += JSON.stringify(update).length;
        if (batch.length < FEED_LIMITS.gamesPerBatch && characters < BATCH_CHARACTERS) continue;
        yield batch;
        batch = [];
        characters = 0;
    }
    if (batch.length > 0) yield batch;
}

/** Sends any number of updates in batches. A game that is refused keeps out no other. */
export async function deliver(client: FeedClient, updates: GameUpdate[]): Promise<Delivered> {
    const delivered: Delivered = { accepted: [], refused: [] };

    // A batch lands whole or not at all, so a refused one is halved until the game at fault stands alone.
    async function send(batch: GameUpdate[]): Promise<void> {
        try {
            delivered.accepted.push(...(await client.sendGames(batch)).games);
        } catch (error) {
            if (!isFaultOfContent(error)) throw error;
            if (batch.length === 1) {
                delivered.refused.push(...batch.map(({ id }) => ({ id, refusal: error })));
                return;
            }
            const middle = Math.ceil(batch.length / 2);
            await send(batch.slice(0, middle));
            await send(batch.slice(middle));
        }
    }

    for (const batch of batchesOf(updates)) await send(batch);
    return delivered;
}
