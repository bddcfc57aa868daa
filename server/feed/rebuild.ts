import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import isEqual from 'fast-deep-equal';
import { chunksOf, DERIVED_VERSION, type Decisions } from '@/domain';
import type { Feature, GameChange, ServerContext } from '../context';
import { newerRelease } from '../db/migrations';
import { GameStore, scoredOf } from '../games/gameStore';
import { derivesTables } from './backlog';
import { beginBatch, type Batch } from './batches';
import { openDrafts, type Draft } from './drafts';
import { storeDecisions, tellFeatures } from './landing';
import { dayRowsOf, listedColumns, playerRowsOf, storeGameRows } from './revisionRows';

const GAMES_IN_HAND = 100;

/** Called before the first game, and after each chunk of games. */
export type RebuildProgress = (done: number, total: number) => void;

function asChange({ stored, row }: Draft): GameChange[] {
    const { record, revision, fed } = stored;
    if (!record || !row) return [];
    const scored = scoredOf(stored, record);
    return [{ revision, record, scored, fed, previousGame: null, arrivedAt: row.arrived_at, events: [] }];
}

async function rebuildGames(batch: Batch, features: Feature[], onProgress?: RebuildProgress): Promise<void> {
    const { db } = batch;
    const gameStore = new GameStore();
    for (const table of features.flatMap(({ derivedTables = [] }) => derivedTables)) await db.deleteFrom(table).execute();
    await db.deleteFrom('feed_backlog').execute();
    const games = await db.selectFrom('games').select('id').where('date', 'is not', null).orderBy('date').orderBy('id').execute();
    const stored = new Map<string, Decisions | null>();
    const derived = new Map<string, Decisions | null>();

    if (games.length > 0) onProgress?.(0, games.length);
    for (const some of chunksOf(games, GAMES_IN_HAND)) {
        await yieldToEventLoop();
        const drafts = await openDrafts(
            db,
            gameStore,
            some.map(({ id }) => id)
        );
        const changes = drafts.flatMap(asChange);
        await storeGameRows(db, {
            games: drafts.flatMap(({ row, stored: { scored } }) => (row ? { ...row, ...listedColumns(scored) } : [])),
            days: changes.flatMap(({ scored }) => dayRowsOf(scored.game)),
            players: changes.flatMap(({ fed }) => playerRowsOf(fed)),
        });
        for (const { fed, derivedDecisions } of drafts) stored.set(fed.id, derivedDecisions);
        for (const { gameId, decisions } of await tellFeatures(features, batch, changes)) derived.set(gameId, decisions);
        onProgress?.(stored.size, games.length);
    }

    // Decisions shift while a season is only half in, so only those that differ at the end make a new revision.
    const differing = [...stored.keys()]
        .map((gameId) => ({ gameId, decisions: derived.get(gameId) ?? null }))
        .filter(({ gameId, decisions }) => !isEqual(decisions, stored.get(gameId)));
    for (const some of chunksOf(differing, GAMES_IN_HAND)) await storeDecisions(batch, gameStore, some);
}

/**
 * Works out everything derived afresh from the record of changes, if an older release made it. It is one transaction under
 * the write lock: a kill undoes it, and of servers that start together one does it while the others wait.
 */
export async function rebuildIfOutdated(
    { db, clock }: ServerContext,
    features: Feature[],
    onProgress?: RebuildProgress
): Promise<void> {
    const isCurrent = (version: number): boolean => {
        if (version > DERIVED_VERSION) throw newerRelease();
        return version === DERIVED_VERSION;
    };
    if (isCurrent((await db.selectFrom('feed_head').selectAll().executeTakeFirstOrThrow()).derived_version)) return;

    await db.transaction().execute(async (transaction) => {
        const batch = await beginBatch(transaction, clock);
        if (isCurrent(batch.derivedVersion)) return;
        // The other features, such as alerts, must not be passed old games again.
        const deriving = features.filter(derivesTables);
        await rebuildGames(batch, deriving, onProgress);
        await transaction.updateTable('feed_head').set({ derived_version: DERIVED_VERSION }).execute();
    });
}
