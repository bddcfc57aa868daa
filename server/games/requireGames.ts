import { selectIn, type Db } from '../db';
import { invalid } from '../http';

/** Refuses a batch in which an item names a game that is not stored. `field` is the batch's name in the body. */
export async function requireGames(db: Db, items: { gameId?: string }[], field: string): Promise<void> {
    const named = items.flatMap(({ gameId }) => gameId ?? []);
    const known = await selectIn(named, (ids) => db.selectFrom('games').select('id').where('id', 'in', ids).execute());
    const index = items.findIndex(({ gameId }) => gameId && !known.some(({ id }) => id === gameId));
    if (index >= 0) throw invalid(`${field}[${index}].gameId`, 'names no game');
}
