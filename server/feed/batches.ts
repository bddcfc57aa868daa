import { DERIVED_VERSION } from '@/domain';
import type { Clock } from '../context';
import type { Db } from '../db';
import { isStorageFailure, type Storage } from '../db/storage';
import type { GameStore, StoredGame } from '../games/gameStore';
import { ApiError } from '../http';
import type { ChangeFeed } from '../live/changeFeed';

/** A transaction that holds the feed's write lock. */
export interface Batch {
    db: Db;
    sequence: number;
    now: number;
    /** The games whose next pitch is expected soon. They are cached once the batch has committed. */
    worthKeeping: StoredGame[];
}

/** Takes the write lock for the rest of a transaction, so that batches commit one at a time and in the order of their numbers. */
export async function beginBatch(db: Db, clock: Clock): Promise<Batch & { derivedVersion: number }> {
    const head = await db
        .updateTable('feed_head')
        .set((row) => ({ sequence: row('sequence', '+', 1) }))
        .returningAll()
        .executeTakeFirstOrThrow();
    return { db, sequence: head.sequence, derivedVersion: head.derived_version, now: Math.floor(clock()), worthKeeping: [] };
}

/** Batches queue here, so that those waiting for the write lock hold none of the connections that readers need. */
export class Batches {
    private last: Promise<unknown> = Promise.resolve();
    private lastOutage: unknown;

    constructor(private readonly parts: { storage: Storage; clock: Clock; gameStore: GameStore; changeFeed: ChangeFeed }) {}

    /** Resolves once the batch is on disk and this server's readers can see it. */
    run<Result>(work: (batch: Batch) => Promise<Result>): Promise<Result> {
        const earlierOutage = this.lastOutage;
        // Those that queued behind a batch that lost the database fail with it, rather than each waiting out its own time.
        const batch = this.last.then(() =>
            this.lastOutage === earlierOutage ? this.commit(work) : Promise.reject(this.lastOutage)
        );
        this.last = batch.catch((error: unknown) => isStorageFailure(error) && (this.lastOutage = error));
        return batch;
    }

    async settled(): Promise<void> {
        await this.last;
    }

    private async commit<Result>(work: (batch: Batch) => Promise<Result>): Promise<Result> {
        const { storage, clock, gameStore, changeFeed } = this.parts;
        const { result, worthKeeping } = await storage.db.transaction().execute(async (db) => {
            const batch = await beginBatch(db, clock);
            if (batch.derivedVersion !== DERIVED_VERSION) {
                throw new ApiError(503, 'server_outdated', 'A newer release has upgraded the database. Upgrade this server too.');
            }
            await storage.announce(db);
            return { result: await work(batch), worthKeeping: batch.worthKeeping };
        });
        for (const storedGame of worthKeeping) gameStore.keep(storedGame);
        await changeFeed.catchUp();
        return result;
    }
}
