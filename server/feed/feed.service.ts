import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import isEqual from 'fast-deep-equal';
import { chunksOf, scoreStoredGame, type GameReceipt, type GameUpdate, type RosterEntry } from '@/domain';
import type { Feature, GameChange, ServerContext } from '../context';
import { scoredOf, type GameStore, type StoredGame } from '../games/gameStore';
import { gamesTouchedBy, rosterVersion, storeRoster } from '../games/roster.service';
import { notFound } from '../http';
import { addToBacklog, derivesTables, GAMES_PER_SHORT_BATCH, workOnBacklog } from './backlog';
import type { Batch, Batches } from './batches';
import { gameRowsOf, NOTHING_SENT, openDrafts, sendingOf, type Draft } from './drafts';
import { land, storeDecisions, tellFeatures } from './landing';
import { demoOnly, GAMES_PER_READ, planGames, receiptsOf, type Plans } from './plans';
import { storeRevisions } from './revisionRows';
import { scoreDrafts } from './revisions';
import type { Writer } from './writers';

interface FeedParts {
    context: ServerContext;
    batches: Batches;
    gameStore: GameStore;
    features: Feature[];
}

/** Takes what feeds and scorers send. Each call lands whole or not at all. */
export class FeedService {
    constructor(private readonly parts: FeedParts) {}

    /** Several games are merged and scored before the write lock is taken, so that a live pitch waits only for their storing. */
    async takeGames(updates: GameUpdate[], writer: Writer): Promise<GameReceipt[]> {
        const { context, batches } = this.parts;
        if (updates.length === 1) return batches.run((batch) => this.takeGamesIn(batch, updates, writer));

        const plannedRoster = await rosterVersion(context.db);
        const plans = await planGames(this.parts, context.db, updates, writer);
        await batches.run(async (batch) => {
            const rows = await gameRowsOf(batch.db, [...plans.keys()]);
            const isRosterSame = (await rosterVersion(batch.db)) === plannedRoster;
            const overtaken = updates.filter(({ id }) => !isRosterSame || !isEqual(rows.get(id), plans.get(id)?.draft.row));
            for (const [id, plan] of await planGames(this.parts, batch.db, overtaken, writer)) plans.set(id, plan);
            await this.carryOut(batch, plans);
        });
        await this.clearBacklog([...plans.values()].flatMap(({ revision }) => revision?.storedGame ?? []));
        return receiptsOf(context.db, updates, plans);
    }

    /** For a few games, in a batch that is open already. */
    async takeGamesIn(batch: Batch, updates: GameUpdate[], writer: Writer): Promise<GameReceipt[]> {
        const plans = await planGames(this.parts, batch.db, updates, writer);
        await this.carryOut(batch, plans);
        return receiptsOf(batch.db, updates, plans);
    }

    /** Works off what long batches have left for the derived tables. With nothing left, it writes nothing. */
    async clearBacklog(atHand?: StoredGame[]): Promise<void> {
        const { context, batches, gameStore, features } = this.parts;
        while (await context.db.selectFrom('feed_backlog').select('game_id').limit(1).executeTakeFirst()) {
            await yieldToEventLoop();
            await batches.run((batch) => workOnBacklog(batch, gameStore, features, atHand));
        }
    }

    /** Gives the number of games that now read differently. */
    async takeRoster(entries: RosterEntry[]): Promise<number> {
        const { context, batches, gameStore, features } = this.parts;
        if (context.isDemo) throw demoOnly();
        return batches.run(async (batch) => {
            const gameIds = await gamesTouchedBy(batch.db, await storeRoster(batch.db, entries, batch.sequence));
            const revised = new Set<string>();
            for (const ids of chunksOf(gameIds, GAMES_PER_READ)) {
                await yieldToEventLoop();
                const revisions = await scoreDrafts(batch.db, await openDrafts(batch.db, gameStore, ids), batch.sequence);
                for (const { storedGame } of await land(batch, gameStore, features, revisions)) revised.add(storedGame.id);
            }
            return revised.size;
        });
    }

    /** The removal is one more revision, with an empty record, so that revisions go on rising if the game is sent again. */
    removeGame(id: string): Promise<void> {
        const { context, batches, gameStore, features } = this.parts;
        return batches.run(async (batch) => {
            // The backlog is cleared first, so that the features undo the game's latest state.
            while (await workOnBacklog(batch, gameStore, features));
            const [open] = await openDrafts(batch.db, gameStore, [id]);
            if (!open?.row || open.row.is_removed) throw notFound(`game ${id}`);
            const draft = { ...open, fed: { id }, change: { id }, sending: NOTHING_SENT, derivedDecisions: null, isRemoval: true };
            // The demo removes its old games to make room.
            if (context.isDemo) await batch.db.deleteFrom('game_changes').where('game_id', '=', id).execute();
            await storeRevisions(batch, await scoreDrafts(batch.db, [draft], batch.sequence));
            await storeDecisions(batch, gameStore, await tellFeatures(features, batch, strippedOfPlay(open)));

            for (const table of ['game_players' as const, ...features.flatMap(({ gameTables = [] }) => gameTables)]) {
                await batch.db.deleteFrom(table).where(batch.db.dynamic.ref('game_id'), '=', id).execute();
            }
        });
    }

    private async carryOut(batch: Batch, plans: Plans): Promise<void> {
        const { gameStore, features } = this.parts;
        for (const { draft, revision } of plans.values()) {
            if (revision) revision.storedGame.sequence = batch.sequence;
            // A takeover, or a newer version of the same content, makes no revision, but its writer and versions must be stored.
            else if (draft.row && !isEqual(draft.sending, sendingOf(draft.row))) {
                await batch.db.updateTable('games').set(draft.sending).where('id', '=', draft.row.id).execute();
            }
        }
        const revisions = [...plans.values()].flatMap(({ revision }) => revision ?? []);
        const isLong = revisions.length > GAMES_PER_SHORT_BATCH;
        await land(batch, gameStore, isLong ? features.filter((feature) => !derivesTables(feature)) : features, revisions);
        if (isLong) await addToBacklog(batch, revisions);
    }
}

/** The features get a removed game as an unplayed one, which counts toward nothing. */
function strippedOfPlay({ stored }: Draft): GameChange[] {
    if (!stored.record) return [];
    const record = { id: stored.id, header: stored.record.header };
    const previousGame = scoredOf(stored, stored.record).game;
    return [{ revision: stored.revision + 1, record, fed: record, scored: scoreStoredGame(record), previousGame, events: [] }];
}
