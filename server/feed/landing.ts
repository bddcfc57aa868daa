import { isUnderWay } from '@/domain';
import type { DerivedDecisions, Feature, GameChange } from '../context';
import type { GameStore } from '../games/gameStore';
import type { Batch } from './batches';
import { openDrafts } from './drafts';
import { storeRevisions } from './revisionRows';
import { scoreDrafts, type Revision } from './revisions';

/** Lets the features act on games that are already written, and gives the decisions that they hand back. */
export async function tellFeatures(features: Feature[], { db, now }: Batch, changes: GameChange[]): Promise<DerivedDecisions[]> {
    const derived: DerivedDecisions[] = [];
    if (changes.length === 0) return derived;
    for (const feature of features) derived.push(...((await feature.onGamesChanged?.({ db, changes, now })) ?? []));
    return derived;
}

/** Gives a new revision to each game whose derived decisions differ. Of several for one game, the last counts. */
export async function storeDecisions(batch: Batch, gameStore: GameStore, derived: DerivedDecisions[]): Promise<Revision[]> {
    const byGame = new Map(derived.map(({ gameId, decisions }) => [gameId, decisions]));
    const drafts = (await openDrafts(batch.db, gameStore, [...byGame.keys()]))
        .filter(({ row }) => row && !row.is_removed)
        .map((draft) => ({ ...draft, derivedDecisions: byGame.get(draft.fed.id) ?? null }));
    const revisions = await scoreDrafts(batch.db, drafts, batch.sequence);
    await storeRevisions(batch, revisions);
    return revisions;
}

/** Stores the revisions and all that follows from them, and gives every revision that this made. */
export async function land(batch: Batch, gameStore: GameStore, features: Feature[], revisions: Revision[]): Promise<Revision[]> {
    await storeRevisions(batch, revisions);
    const changes = revisions.flatMap(({ listed }) => listed ?? []);
    const all = [...revisions, ...(await storeDecisions(batch, gameStore, await tellFeatures(features, batch, changes)))];
    for (const { storedGame, listed } of all) if (listed && isUnderWay(listed.scored.game)) batch.worthKeeping.push(storedGame);
    return all;
}
