import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { chunksOf, type GameReceipt, type GameUpdate } from '@/domain';
import type { ServerContext } from '../context';
import { type Db } from '../db';
import type { GameStore } from '../games/gameStore';
import { ApiError } from '../http';
import { applyUpdate, openDrafts, type Draft, type Outcome } from './drafts';
import { scoreDrafts, type Revision } from './revisions';
import type { Writer } from './writers';

/** Many games are read this many at a time, and fans are answered in between. */
export const GAMES_PER_READ = 25;

/** A plan has no batch's number yet, and reads the latest roster. */
const LATEST = Number.MAX_SAFE_INTEGER;

/** What a batch would do to one game. It holds for as long as the game's row and the roster stay as they were. */
export interface Plan {
    draft: Draft;
    outcomes: Map<GameUpdate, Outcome>;
    /** Absent if the game would not change. */
    revision?: Revision;
}

/** By game id. */
export type Plans = Map<string, Plan>;

export const demoOnly = (): ApiError =>
    new ApiError(
        409,
        'demo_only',
        'The demo takes only its own games and replays. Run "serve" without --demo, and import into that.'
    );

function checkHeader({ fed: { id, header, events = [] } }: Draft, isDemo: boolean): void {
    if (isDemo && !header?.isDemo && !header?.isReplay) throw demoOnly();
    if (!header && events.length > 0) {
        throw new ApiError(422, 'header_missing', `Game ${id} needs a header before its log.`, { gameId: id });
    }
}

/** Merges and scores the updates, or throws the first refusal. It writes nothing, so it needs no lock. */
export async function planGames(
    { context, gameStore }: { context: ServerContext; gameStore: GameStore },
    db: Db,
    updates: GameUpdate[],
    writer: Writer
): Promise<Plans> {
    const now = Math.floor(context.clock());
    const plans: Plans = new Map();
    for (const ids of chunksOf([...new Set(updates.map(({ id }) => id))], GAMES_PER_READ)) {
        const merged: Plan[] = [];
        for (const draft of await openDrafts(db, gameStore, ids)) {
            if (merged.length > 0) await yieldToEventLoop();
            const own = updates.filter(({ id }) => id === draft.fed.id);
            merged.push({ draft, outcomes: new Map(own.map((update) => [update, applyUpdate(draft, update, writer, now)])) });
            checkHeader(draft, context.isDemo);
        }
        const changed = merged.map(({ draft }) => draft).filter(({ change }) => change);
        const revisions = await scoreDrafts(db, changed, LATEST);
        for (const plan of merged) {
            plans.set(plan.draft.fed.id, { ...plan, revision: revisions.find(({ draft }) => draft === plan.draft) });
        }
    }
    return plans;
}

/** For plans that have been carried out. */
export async function receiptsOf(db: Db, updates: GameUpdate[], plans: Plans): Promise<GameReceipt[]> {
    const ids = [...plans.keys()];
    const rows = await db.selectFrom('games').select(['id', 'revision']).where('id', 'in', ids).execute();
    return updates.map((update) => ({
        id: update.id,
        outcome: 'unchanged',
        ...plans.get(update.id)?.outcomes.get(update),
        revision: rows.find(({ id }) => id === update.id)?.revision ?? 0,
    }));
}
