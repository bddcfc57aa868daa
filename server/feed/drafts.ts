import { changeBetween, mergeUpdate, type Decisions, type GameReceipt, type GameRecord, type GameUpdate } from '@/domain';
import { FEED_LIMITS } from '@/domain/schemas';
import { selectIn, type Db, type Tables } from '../db';
import { unknownGame, type GameStore, type StoredGame } from '../games/gameStore';
import { ApiError } from '../http';
import { siftByVersion } from './partVersions';
import { hasPlay, isScorer, refuseSecondWriter, sharesVersions, touchesPlay, type Writer } from './writers';

/** What is known of a game's senders. It can move with no new revision. */
export type Sending = Pick<Tables['games'], 'versions' | 'writer' | 'written_at' | 'needs_whole_log'>;

export const NOTHING_SENT: Sending = { versions: '{}', writer: null, written_at: 0, needs_whole_log: 0 };

/** A game as it is stored, and as the batch would have it. */
export interface Draft {
    row: Tables['games'] | undefined;
    stored: StoredGame;
    fed: GameRecord;
    change: GameUpdate | null;
    sending: Sending;
    derivedDecisions: Decisions | null;
    isRemoval?: boolean;
}

export function sendingOf(row: Tables['games'] | undefined): Sending {
    const { versions, writer, written_at, needs_whole_log } = row ?? NOTHING_SENT;
    return { versions, writer, written_at, needs_whole_log };
}

export async function gameRowsOf(db: Db, ids: string[]): Promise<Map<string, Tables['games']>> {
    const rows = await selectIn(ids, (some) => db.selectFrom('games').selectAll().where('id', 'in', some).execute());
    return new Map(rows.map((row) => [row.id, row]));
}

export async function openDrafts(db: Db, gameStore: GameStore, ids: string[]): Promise<Draft[]> {
    const rows = await gameRowsOf(db, ids);
    const known = await gameStore.load(db, [...rows.values()]);
    return ids.map((id) => {
        const row = rows.get(id);
        const stored = known.get(id) ?? { ...unknownGame(id), record: null };
        return { row, stored, fed: stored.fed, change: null, sending: sendingOf(row), derivedDecisions: stored.derivedDecisions };
    });
}

function checkLog({ id: gameId, events = [] }: GameRecord, { events: whole, put, withdraw }: GameUpdate, sending: Sending): void {
    if (sending.needs_whole_log && !whole && (put ?? withdraw)) {
        const message = `The database was restored, and may lack some of game ${gameId}. Send its whole log, as "events".`;
        throw new ApiError(409, 'whole_log_needed', message, { gameId });
    }
    if (events.length > FEED_LIMITS.eventsPerGame) {
        const message = `Game ${gameId} would have more than ${FEED_LIMITS.eventsPerGame} events.`;
        throw new ApiError(422, 'too_many_events', message, { gameId });
    }
}

export type Outcome = Omit<GameReceipt, 'id' | 'revision'>;

/** Merges one update into the draft, or throws its refusal. */
export function applyUpdate(draft: Draft, sent: GameUpdate, writer: Writer, now: number): Outcome {
    const { sending } = draft;
    const isComparable = sharesVersions(writer, sending.writer);
    const known = isComparable ? JSON.parse(sending.versions) : {};
    const { update, versions, isAnyPartStale, isTie, boxLines } = siftByVersion(sent, known, draft.fed.box);
    const merged = mergeUpdate(draft.fed, update);
    const change = changeBetween(draft.fed, merged);

    // Listing a game, or adding its details, is open to all and holds nobody off.
    const changesPlay = change !== null && touchesPlay(change) && (hasPlay(merged) || sending.writer !== null);
    const isClaim = changesPlay || writer.takeOver || isScorer(writer.key);
    if (isClaim) refuseSecondWriter(draft.row, writer, now);
    checkLog(merged, sent, sending);
    const isLogWhole = sent.events && (sent.version ?? Infinity) >= (versions.log?.version ?? 0);
    draft.sending = {
        ...sending,
        ...((isClaim || isComparable) && { versions: JSON.stringify(versions) }),
        ...(isClaim && { writer: writer.key, written_at: now }),
        ...(isLogWhole && { needs_whole_log: 0 }),
    };
    if (!change) return { outcome: isAnyPartStale ? 'stale' : 'unchanged', boxLines };

    const isFirstOfBatch = draft.fed === draft.stored.fed;
    draft.change = isFirstOfBatch ? change : changeBetween(draft.stored.fed, merged);
    // Built as a reader will build it from the stored change, so that the two cannot differ.
    draft.fed = draft.change ? mergeUpdate(draft.stored.fed, draft.change) : draft.stored.fed;
    const outcome = isFirstOfBatch && (!draft.row || draft.row.is_removed) ? 'created' : 'updated';
    return { outcome, boxLines, ...(isTie && { isTie }) };
}
