import { setImmediate as nextTurn } from 'node:timers/promises';
import isEqual from 'fast-deep-equal';
import { ImpossiblePlay, type Decisions, type Game, type GameRecord, type GameUpdate } from '@/domain';
import type { GameChange, Listing } from '../context';
import { insertRows, rowChunks, selectIn, type Db, type Tables } from '../db';
import { ApiError } from '../http';
import { listedDaysOf } from './listedDays';
import { playerIdsOf } from './roster.service';
import { completeSnapshots, listingOf, scoredOf, unknownGame, type Snapshot, type Snapshots } from './snapshots';

/** A transaction that holds the feed's write lock. */
export interface Batch {
    db: Db;
    sequence: number;
    now: number;
}

/** A game as it is stored, and as the batch would have it. */
export interface Draft {
    row: Tables['games'] | undefined;
    stored: Snapshot;
    fed: GameRecord;
    change: GameUpdate | null;
    versions: string;
    derivedDecisions: Decisions | null;
}

export interface Revision {
    draft: Draft;
    snapshot: Snapshot;
    /** Null for a game with no header. */
    listed: GameChange | null;
}

export async function openDrafts(db: Db, snapshots: Snapshots, ids: string[]): Promise<Draft[]> {
    const rows = await selectIn(ids, (some) => db.selectFrom('games').selectAll().where('id', 'in', some).execute());
    const rowsById = new Map(rows.map((row) => [row.id, row]));
    const known = await snapshots.load(db, rows);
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

function describeChange(draft: Draft, snapshot: Snapshot): GameChange | null {
    const { record, revision } = snapshot;
    if (!record) return null;
    try {
        const previousGame = draft.row?.listing ? (JSON.parse(draft.row.listing) as Listing).game : null;
        const events = draft.change?.put ?? draft.change?.events ?? [];
        return { revision, record, scored: scoredOf(snapshot, record), previousRecord: draft.stored.record, previousGame, events };
    } catch (error) {
        if (!(error instanceof ImpossiblePlay)) throw error;
        throw new ApiError(422, 'impossible_play', `Game ${record.id}, event ${error.eventId}: ${error.message}`);
    }
}

const readsAlike = (a: Snapshot, b: Snapshot): boolean => isEqual([a.record, a.derivedDecisions], [b.record, b.derivedDecisions]);

/** Scores and stores a new revision of each draft that differs from what is stored, by its feed, its roster or its decisions. */
export async function revise(batch: Batch, drafts: Draft[]): Promise<Revision[]> {
    const next = drafts.map(({ stored: { id, revision }, fed, derivedDecisions }) => {
        return { id, revision: revision + 1, sequence: batch.sequence, fed, derivedDecisions };
    });
    const revisions: Revision[] = [];
    for (const [index, snapshot] of (await completeSnapshots(batch.db, next)).entries()) {
        const draft = drafts[index];
        if (!draft || (!draft.change && readsAlike(snapshot, draft.stored))) continue;
        // Fans are answered from the cache between the games of a long batch.
        if (index > 0) await nextTurn();
        revisions.push({ draft, snapshot, listed: describeChange(draft, snapshot) });
    }
    await store(batch, revisions);
    return revisions;
}

function gameRow({ draft, snapshot, listed }: Revision, { sequence, now }: Batch): Tables['games'] {
    const game = listed?.scored.game;
    return {
        id: snapshot.id,
        revision: snapshot.revision,
        sequence,
        // Servers' clocks differ a little, and a delay relies on revisions arriving in order.
        arrived_at: Math.max(now, draft.row?.arrived_at ?? now),
        versions: draft.versions,
        first_listed_revision: draft.row?.first_listed_revision ?? (listed && snapshot.revision),
        date: game?.date ?? null,
        season: game?.season ?? null,
        away_id: game?.awayTeamId ?? null,
        home_id: game?.homeTeamId ?? null,
        status: game?.status ?? null,
        listing: listed && JSON.stringify(listingOf(listed.scored)),
    };
}

const dayRows = (game: Game | null | undefined): Tables['game_days'][] =>
    game ? listedDaysOf(game).map(({ date, isOvernight }) => ({ date, game_id: game.id, is_overnight: Number(isOvernight) })) : [];

function newDayRows({ listed }: Revision): Tables['game_days'][] {
    const rows = dayRows(listed?.scored.game);
    return isEqual(rows, dayRows(listed?.previousGame)) ? [] : rows;
}

function newPlayerRows({ draft, snapshot }: Revision): Tables['game_players'][] {
    const known = new Set(playerIdsOf(draft.stored.fed));
    return playerIdsOf(draft.fed).flatMap((id) => (known.has(id) ? [] : [{ player_id: id, game_id: snapshot.id }]));
}

async function store(batch: Batch, revisions: Revision[]): Promise<void> {
    const { db, sequence } = batch;
    const written = revisions.map((revision) => ({ ...revision.draft, row: gameRow(revision, batch) }));

    for (const rows of rowChunks(written.map(({ row }) => row))) {
        const columns = Object.keys(rows[0] ?? {}).filter((column) => column !== 'id') as (keyof Tables['games'])[];
        await db
            .insertInto('games')
            .values(rows)
            .onConflict((conflict) =>
                conflict
                    .column('id')
                    .doUpdateSet(({ ref }) => Object.fromEntries(columns.map((name) => [name, ref(`excluded.${name}`)])))
            )
            .execute();
    }
    const changes = written.map(({ row, change, derivedDecisions }) => ({
        game_id: row.id,
        revision: row.revision,
        sequence,
        arrived_at: row.arrived_at,
        derived_decisions: derivedDecisions && JSON.stringify(derivedDecisions),
        change: change && JSON.stringify(change),
    }));
    await insertRows(db, 'game_changes', changes);

    for (const rows of rowChunks(revisions.flatMap(newDayRows))) {
        await db
            .insertInto('game_days')
            .values(rows)
            .onConflict((conflict) =>
                conflict.columns(['date', 'game_id']).doUpdateSet({ is_overnight: 0 }).where('excluded.is_overnight', '=', 0)
            )
            .execute();
    }
    for (const rows of rowChunks(revisions.flatMap(newPlayerRows))) {
        await db
            .insertInto('game_players')
            .values(rows)
            .onConflict((conflict) => conflict.doNothing())
            .execute();
    }
}
