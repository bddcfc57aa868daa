import type { Feature, GameChange } from '../context';
import { insertRows } from '../db';
import { keyOf, scoredOf, type GameStore, type StoredGame } from '../games/gameStore';
import type { Batch } from './batches';
import { storeDecisions, tellFeatures } from './landing';
import type { Revision } from './revisions';

/*
 * Filling the derived tables is most of a long batch's work. So such a batch stores only its games, and leaves them in a
 * backlog that is worked off in short batches, between which live pitches land. The backlog is stored, so a kill loses none.
 */

export const GAMES_PER_SHORT_BATCH = 20;

export const derivesTables = ({ derivedTables }: Feature): boolean => derivedTables !== undefined;

/** A game already in the backlog keeps its entry, which is still the last state that the features saw. */
export async function addToBacklog({ db }: Batch, revisions: Revision[]): Promise<void> {
    const changes = revisions.flatMap(({ listed }) => listed ?? []);
    const entries = changes.map(({ record, previousGame }) => ({
        game_id: record.id,
        previous_game: JSON.stringify(previousGame),
    }));
    await insertRows(db, 'feed_backlog', entries, (conflict) => conflict.doNothing());
}

/** Passes on the earliest few games, as they stand now, and says whether there were any. `atHand` saves folding them again. */
export async function workOnBacklog(
    batch: Batch,
    gameStore: GameStore,
    features: Feature[],
    atHand: StoredGame[] = []
): Promise<boolean> {
    const { db } = batch;
    const rows = await db
        .selectFrom('feed_backlog')
        .innerJoin('games', 'games.id', 'feed_backlog.game_id')
        .select(['id', 'revision', 'previous_game'])
        .orderBy('date')
        .orderBy('id')
        .limit(GAMES_PER_SHORT_BATCH)
        .execute();
    if (rows.length === 0) return false;

    const known = new Map(atHand.map((game) => [keyOf(game), game]));
    const loaded = await gameStore.load(
        db,
        rows.filter((row) => !known.has(keyOf(row)))
    );
    const changes = rows.flatMap((row): GameChange[] => {
        const game = known.get(keyOf(row)) ?? loaded.get(row.id);
        if (!game?.record) return [];
        const { revision, record, fed } = game;
        return [{ revision, record, fed, scored: scoredOf(game, record), previousGame: JSON.parse(row.previous_game), events: [] }];
    });
    await storeDecisions(batch, gameStore, await tellFeatures(features.filter(derivesTables), batch, changes));
    const ids = rows.map(({ id }) => id);
    await db.deleteFrom('feed_backlog').where('game_id', 'in', ids).execute();
    return true;
}
