import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import isEqual from 'fast-deep-equal';
import { ImpossiblePlay, type Decisions, type GameRecord, type GameUpdate } from '@/domain';
import type { GameChange, Listing } from '../context';
import { selectIn, type Db, type Tables } from '../db';
import { withRosters, scoredOf, unknownGame, type StoredGame, type GameStore } from '../games/gameStore';
import { ApiError } from '../http';
import { storeRevisions } from './revisionRows';

/** A transaction that holds the feed's write lock. */
export interface Batch {
    db: Db;
    sequence: number;
    now: number;
}

/** A game as it is stored, and as the batch would have it. */
export interface Draft {
    row: Tables['games'] | undefined;
    stored: StoredGame;
    fed: GameRecord;
    change: GameUpdate | null;
    versions: string;
    derivedDecisions: Decisions | null;
}

export interface Revision {
    draft: Draft;
    storedGame: StoredGame;
    /** Null for a game with no header. */
    listed: GameChange | null;
}

export async function openDrafts(db: Db, gameStore: GameStore, ids: string[]): Promise<Draft[]> {
    const rows = await selectIn(ids, (some) => db.selectFrom('games').selectAll().where('id', 'in', some).execute());
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    const known = await gameStore.load(db, rows);
    return ids.map((id) => {
        const row = rowsById.get(id);
        const stored = known.get(id) ?? { ...unknownGame(id), record: null };
        return {
            row,
            stored,
            fed: stored.fed,
            change: null,
            versions: row?.versions ?? '{}',
            derivedDecisions: stored.derivedDecisions,
        };
    });
}

function describeChange(draft: Draft, storedGame: StoredGame): GameChange | null {
    const { record, revision, fed } = storedGame;
    if (!record) return null;
    try {
        const previousGame = draft.row?.listing ? (JSON.parse(draft.row.listing) as Listing).game : null;
        const events = draft.change?.put ?? draft.change?.events ?? [];
        return { revision, record, scored: scoredOf(storedGame, record), fed, previousGame, events };
    } catch (error) {
        if (!(error instanceof ImpossiblePlay)) throw error;
        throw new ApiError(422, 'impossible_play', `Game ${record.id}, event ${error.eventId}: ${error.message}`);
    }
}

const readsAlike = (a: StoredGame, b: StoredGame): boolean =>
    isEqual([a.record, a.derivedDecisions], [b.record, b.derivedDecisions]);

/** Scores and stores a new revision of each draft that differs from what is stored, by its feed, its roster or its decisions. */
export async function revise(batch: Batch, drafts: Draft[]): Promise<Revision[]> {
    const next = drafts.map(({ stored: { id, revision }, fed, derivedDecisions }) => {
        return { id, revision: revision + 1, sequence: batch.sequence, fed, derivedDecisions };
    });
    const revisions: Revision[] = [];
    for (const [index, storedGame] of (await withRosters(batch.db, next)).entries()) {
        const draft = drafts[index];
        if (!draft || (!draft.change && readsAlike(storedGame, draft.stored))) continue;
        // Fans are answered from the cache between the games of a long batch.
        if (index > 0) await yieldToEventLoop();
        revisions.push({ draft, storedGame, listed: describeChange(draft, storedGame) });
    }
    await storeRevisions(batch, revisions);
    return revisions;
}
