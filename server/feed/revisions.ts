import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import isEqual from 'fast-deep-equal';
import { scoreGame, type HeadedRecord, type ImpossiblePlay, type ScoredGame } from '@/domain';
import type { GameChange, Listing } from '../context';
import type { Db } from '../db';
import { withRosters, type StoredGame } from '../games/gameStore';
import { ApiError } from '../http';
import type { Draft } from './drafts';

export interface Revision {
    draft: Draft;
    storedGame: StoredGame;
    /** Null for a game with no header. */
    listed: GameChange | null;
}

function faultyEventsOf(record: HeadedRecord | null): Set<string> {
    const ids = new Set<string>();
    if (record) scoreGame(record, ({ eventId }) => ids.add(eventId));
    return ids;
}

/** A stored event that only a later engine objects to stays, so that the game can still be carried on and corrected. */
function scoreChange({ change, stored }: Draft, record: HeadedRecord): ScoredGame {
    let storedFaults: Set<string> | undefined;
    return scoreGame(record, ({ eventId, message, code, playerIds }: ImpossiblePlay) => {
        storedFaults ??= faultyEventsOf(stored.record);
        if (!change || (storedFaults.has(eventId) && !change.put?.some(({ id }) => id === eventId))) return;
        throw new ApiError(422, 'impossible_play', `Game ${record.id}, event ${eventId}: ${message}`, {
            gameId: record.id,
            eventId,
            reason: code,
            playerIds,
        });
    });
}

function describeChange(draft: Draft, storedGame: StoredGame): GameChange | null {
    const { record, revision, fed } = storedGame;
    if (!record) return null;
    const scored = (storedGame.scored = scoreChange(draft, record));
    const previousGame = draft.row?.listing ? (JSON.parse(draft.row.listing) as Listing).game : null;
    return { revision, record, scored, fed, previousGame, events: draft.change?.put ?? [] };
}

const readsAlike = (a: StoredGame, b: StoredGame): boolean =>
    isEqual([a.record, a.derivedDecisions], [b.record, b.derivedDecisions]);

/** Scores a new revision of each draft that differs from what is stored, by its feed, its roster or its decisions. */
export async function scoreDrafts(db: Db, drafts: Draft[], sequence: number): Promise<Revision[]> {
    const next = drafts.map(({ stored: { id, revision }, fed, derivedDecisions }) => {
        return { id, revision: revision + 1, sequence, fed, derivedDecisions };
    });
    const revisions: Revision[] = [];
    for (const [index, storedGame] of (await withRosters(db, next)).entries()) {
        const draft = drafts[index];
        if (!draft || (!draft.change && readsAlike(storedGame, draft.stored))) continue;
        // Fans are answered between the games of a long batch.
        if (index > 0) await yieldToEventLoop();
        revisions.push({ draft, storedGame, listed: describeChange(draft, storedGame) });
    }
    return revisions;
}
