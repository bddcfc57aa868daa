import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { changeBetween, isUnderWay, mergeUpdate, type BatchReceipt, type GameUpdate, type RosterEntry } from '@/domain';
import { FEED_LIMITS } from '@/domain/schemas';
import type { DerivedDecisions, Feature, ServerContext } from '../context';
import { chunksOf } from '../db';
import type { Storage } from '../db/storage';
import type { StoredGame, GameStore } from '../games/gameStore';
import { gamesTouchedBy, storeRoster } from '../games/roster.service';
import { ApiError } from '../http';
import type { ChangeFeed } from '../live/changeFeed';
import { siftByVersion } from './partVersions';
import { openDrafts, revise, type Batch, type Draft } from './revisions';

// A roster can touch thousands of games. They are taken this many at a time, and fans are answered in between.
const GAMES_IN_HAND = 25;

type Outcome = BatchReceipt['games'][number]['outcome'];

interface FeedParts {
    context: ServerContext;
    storage: Storage;
    gameStore: GameStore;
    changeFeed: ChangeFeed;
    features: Feature[];
}

interface OpenBatch extends Batch {
    /** The games whose next pitch is expected soon. */
    worthKeeping: StoredGame[];
}

const demoOnly = (): ApiError =>
    new ApiError(
        409,
        'demo_only',
        'The demo takes only its own games and replays. Run "serve" without --demo, and import into that.'
    );

function applyUpdate(draft: Draft, sent: GameUpdate): Outcome {
    const { update, versions, isAnyPartStale } = siftByVersion(sent, JSON.parse(draft.versions));
    draft.versions = JSON.stringify(versions);
    const merged = mergeUpdate(draft.fed, update);
    if ((merged.events?.length ?? 0) > FEED_LIMITS.eventsPerGame) {
        throw new ApiError(422, 'too_many_events', `Game ${merged.id} would have more than ${FEED_LIMITS.eventsPerGame} events.`);
    }
    const change = changeBetween(draft.fed, merged);
    if (!change) return isAnyPartStale ? 'stale' : 'unchanged';

    const isFirstOfBatch = draft.fed === draft.stored.fed;
    draft.change = isFirstOfBatch ? change : changeBetween(draft.stored.fed, merged);
    // Built as a reader will build it from the stored change, so that the two cannot differ.
    draft.fed = draft.change ? mergeUpdate(draft.stored.fed, draft.change) : draft.stored.fed;
    return isFirstOfBatch && draft.stored.revision === 0 ? 'created' : 'updated';
}

function checkHeader({ fed: { id, header, events = [] } }: Draft): void {
    if (!header && events.length > 0) throw new ApiError(422, 'header_missing', `Game ${id} needs a header before its log.`);
}

/** Takes what feeds send. Each call is one transaction, and returns once it is on disk and this server's readers can see it. */
export class FeedService {
    private lastBatch: Promise<unknown> = Promise.resolve();

    constructor(private readonly parts: FeedParts) {}

    takeGames(updates: GameUpdate[]): Promise<BatchReceipt> {
        return this.inBatch(async (batch) => {
            const drafts = await openDrafts(batch.db, this.parts.gameStore, [...new Set(updates.map(({ id }) => id))]);
            const outcomes = new Map<GameUpdate, Outcome>();
            for (const draft of drafts) {
                for (const update of updates) if (update.id === draft.fed.id) outcomes.set(update, applyUpdate(draft, update));
                if (this.parts.context.isDemo && !draft.fed.header?.isDemo && !draft.fed.header?.isReplay) throw demoOnly();
                checkHeader(draft);
            }

            // A newer version of the same content makes no revision, but must still hold off older ones.
            for (const { row, versions } of drafts.filter(({ change }) => !change)) {
                if (!row || row.versions === versions) continue;
                await batch.db.updateTable('games').set({ versions }).where('id', '=', row.id).execute();
            }
            const revised = await this.land(
                batch,
                drafts.filter(({ change }) => change)
            );
            const revisions = new Map(
                [...drafts.map(({ stored }) => stored), ...revised].map(({ id, revision }) => [id, revision])
            );
            return {
                games: updates.map((update) => ({
                    id: update.id,
                    outcome: outcomes.get(update) ?? 'unchanged',
                    revision: revisions.get(update.id) ?? 0,
                })),
            };
        });
    }

    /** Gives the number of games that now read differently. */
    async takeRoster(entries: RosterEntry[]): Promise<number> {
        if (this.parts.context.isDemo) throw demoOnly();
        return this.inBatch(async (batch) => {
            const gameIds = await gamesTouchedBy(batch.db, await storeRoster(batch.db, entries, batch.sequence));
            const revised = new Set<string>();
            for (const ids of chunksOf(gameIds, GAMES_IN_HAND)) {
                await yieldToEventLoop();
                for (const { id } of await this.land(batch, await openDrafts(batch.db, this.parts.gameStore, ids))) revised.add(id);
            }
            return revised.size;
        });
    }

    /** Stores the drafts, lets the features act on them, then stores the decisions that they hand back. */
    private async land(batch: OpenBatch, drafts: Draft[]): Promise<StoredGame[]> {
        const revisions = await revise(batch, drafts);
        const changes = revisions.flatMap(({ listed }) => listed ?? []);
        if (changes.length > 0) {
            const derived: DerivedDecisions[] = [];
            for (const feature of this.parts.features) {
                derived.push(
                    ...((await feature.onGamesChanged?.({ db: batch.db, changes, sequence: batch.sequence, now: batch.now })) ?? [])
                );
            }
            revisions.push(...(await revise(batch, await this.draftDecisions(batch, derived))));
        }
        for (const { storedGame, listed } of revisions)
            if (listed && isUnderWay(listed.scored.game)) batch.worthKeeping.push(storedGame);
        return revisions.map(({ storedGame }) => storedGame);
    }

    private async draftDecisions({ db }: Batch, derived: DerivedDecisions[]): Promise<Draft[]> {
        const byGame = new Map(derived.map(({ gameId, decisions }) => [gameId, decisions]));
        const drafts = await openDrafts(db, this.parts.gameStore, [...byGame.keys()]);
        return drafts.filter(({ row }) => row).map((draft) => ({ ...draft, derivedDecisions: byGame.get(draft.fed.id) ?? null }));
    }

    /** Batches queue here, so that those waiting for the write lock hold none of the connections that readers need. */
    private inBatch<Result>(work: (batch: OpenBatch) => Promise<Result>): Promise<Result> {
        const batch = this.lastBatch.then(() => this.commit(work));
        this.lastBatch = batch.catch(() => {});
        return batch;
    }

    private async commit<Result>(work: (batch: OpenBatch) => Promise<Result>): Promise<Result> {
        const { context, storage, gameStore, changeFeed } = this.parts;
        const worthKeeping: StoredGame[] = [];
        const result = await storage.db.transaction().execute(async (db) => {
            const { sequence } = await db
                .updateTable('feed_head')
                .set((head) => ({ sequence: head('sequence', '+', 1) }))
                .returning('sequence')
                .executeTakeFirstOrThrow();
            await storage.announce(db);
            return work({ db, sequence, now: Math.floor(context.clock()), worthKeeping });
        });
        for (const storedGame of worthKeeping) gameStore.keep(storedGame);
        await changeFeed.catchUp();
        return result;
    }
}
