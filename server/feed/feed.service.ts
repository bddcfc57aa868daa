import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import isEqual from 'fast-deep-equal';
import { scoreStoredGame, type GameReceipt, type GameUpdate, type RosterEntry } from '@/domain';
import type { Feature, GameChange, ServerContext } from '../context';
import { chunksOf, type Db } from '../db';
import { scoredOf, type GameStore, type StoredGame } from '../games/gameStore';
import { gamesTouchedBy, rosterVersion, storeRoster } from '../games/roster.service';
import { ApiError, notFound } from '../http';
import { addToBacklog, derivesTables, GAMES_PER_SHORT_BATCH, workOnBacklog } from './backlog';
import type { Batch, Batches } from './batches';
import { applyUpdate, gameRowsOf, NOTHING_SENT, openDrafts, sendingOf, type Draft, type Outcome } from './drafts';
import { land, storeDecisions, tellFeatures } from './landing';
import { storeRevisions } from './revisionRows';
import { scoreDrafts, type Revision } from './revisions';
import type { Writer } from './writers';

// Many games are taken this many at a time, and fans are answered in between.
const GAMES_IN_HAND = 25;

interface FeedParts {
    context: ServerContext;
    batches: Batches;
    gameStore: GameStore;
    features: Feature[];
}

/** What a batch would do to one game. It holds for as long as the game's row and the roster stay as they were. */
interface Plan {
    draft: Draft;
    outcomes: Map<GameUpdate, Outcome>;
    revision: Revision | undefined;
}

const demoOnly = (): ApiError =>
    new ApiError(
        409,
        'demo_only',
        'The demo takes only its own games and replays. Run "serve" without --demo, and import into that.'
    );

/** Takes what feeds and scorers send. Each call lands whole or not at all. */
export class FeedService {
    constructor(private readonly parts: FeedParts) {}

    /** Several games are merged and scored before the write lock is taken, so that a live pitch waits only for their storing. */
    async takeGames(updates: GameUpdate[], writer: Writer): Promise<GameReceipt[]> {
        const { context, batches } = this.parts;
        if (updates.length === 1) return batches.run((batch) => this.takeGamesIn(batch, updates, writer));

        const plannedRoster = await rosterVersion(context.db);
        const plans = await this.plan(context.db, updates, writer);
        await batches.run(async (batch) => {
            const rows = await gameRowsOf(batch.db, [...plans.keys()]);
            const isRosterSame = (await rosterVersion(batch.db)) === plannedRoster;
            const overtaken = updates.filter(({ id }) => !isRosterSame || !isEqual(rows.get(id), plans.get(id)?.draft.row));
            for (const [id, plan] of await this.plan(batch.db, overtaken, writer)) plans.set(id, plan);
            await this.carryOut(batch, [...plans.values()]);
        });
        await this.clearBacklog([...plans.values()].flatMap(({ revision }) => revision?.storedGame ?? []));
        return receiptsOf(context.db, updates, plans);
    }

    /** For a few games, in a batch that is open already. */
    async takeGamesIn(batch: Batch, updates: GameUpdate[], writer: Writer): Promise<GameReceipt[]> {
        const plans = await this.plan(batch.db, updates, writer);
        await this.carryOut(batch, [...plans.values()]);
        return receiptsOf(batch.db, updates, plans);
    }

    /** With no backlog, it writes nothing. */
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
            for (const ids of chunksOf(gameIds, GAMES_IN_HAND)) {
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
            // The features must have heard of the game as it stands, or they would not know what to take back.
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

    private async plan(db: Db, updates: GameUpdate[], writer: Writer): Promise<Map<string, Plan>> {
        const { context, gameStore } = this.parts;
        const plans = new Map<string, Plan>();
        for (const ids of chunksOf([...new Set(updates.map(({ id }) => id))], GAMES_IN_HAND)) {
            const drafts = await openDrafts(db, gameStore, ids);
            for (const draft of drafts) {
                if (plans.size > 0) await yieldToEventLoop();
                const own = updates.filter(({ id }) => id === draft.fed.id);
                const now = Math.floor(context.clock());
                const outcomes = new Map(own.map((update) => [update, applyUpdate(draft, update, writer, now)]));
                this.checkHeader(draft);
                plans.set(draft.fed.id, { draft, outcomes, revision: undefined });
            }
            const changed = drafts.filter(({ change }) => change);
            // The batch has no number yet, and reads the latest roster.
            for (const revision of await scoreDrafts(db, changed, Number.MAX_SAFE_INTEGER)) {
                Object.assign(plans.get(revision.storedGame.id) ?? {}, { revision });
            }
        }
        return plans;
    }

    private checkHeader({ fed: { id, header, events = [] } }: Draft): void {
        if (this.parts.context.isDemo && !header?.isDemo && !header?.isReplay) throw demoOnly();
        if (!header && events.length > 0) {
            throw new ApiError(422, 'header_missing', `Game ${id} needs a header before its log.`, { gameId: id });
        }
    }

    private async carryOut(batch: Batch, plans: Plan[]): Promise<void> {
        const { gameStore, features } = this.parts;
        for (const { draft, revision } of plans) {
            if (revision) revision.storedGame.sequence = batch.sequence;
            // A takeover, or a newer version of the same content, makes no revision but must still hold others off.
            else if (draft.row && !isEqual(draft.sending, sendingOf(draft.row))) {
                await batch.db.updateTable('games').set(draft.sending).where('id', '=', draft.row.id).execute();
            }
        }
        const revisions = plans.flatMap(({ revision }) => revision ?? []);
        const isLong = revisions.length > GAMES_PER_SHORT_BATCH;
        await land(batch, gameStore, isLong ? features.filter((feature) => !derivesTables(feature)) : features, revisions);
        if (isLong)
            await addToBacklog(
                batch,
                revisions.flatMap(({ listed }) => listed ?? [])
            );
    }
}

async function receiptsOf(db: Db, updates: GameUpdate[], plans: Map<string, Plan>): Promise<GameReceipt[]> {
    const rows = await db
        .selectFrom('games')
        .select(['id', 'revision'])
        .where('id', 'in', [...plans.keys()])
        .execute();
    return updates.map((update) => ({
        id: update.id,
        outcome: 'unchanged',
        ...plans.get(update.id)?.outcomes.get(update),
        revision: rows.find(({ id }) => id === update.id)?.revision ?? 0,
    }));
}

/** How a removed game is told to the features: as one that was never played, which counts toward nothing. */
function strippedOfPlay({ stored }: Draft): GameChange[] {
    if (!stored.record) return [];
    const record = { id: stored.id, header: stored.record.header };
    const previousGame = scoredOf(stored, stored.record).game;
    return [{ revision: stored.revision + 1, record, fed: record, scored: scoreStoredGame(record), previousGame, events: [] }];
}
