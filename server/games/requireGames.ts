import { selectIn, type Db } from '../db';
import { invalid } from '../http';

export async function unknownGames(db: Db, ids: string[]): Promise<string[]> {
    const stored = db.selectFrom('games').select('id').where('is_removed', '=', 0);
    const known = new Set((await selectIn(ids, (some) => stored.where('id', 'in', some).execute())).map(({ id }) => id));
    return ids.filter((id) => !known.has(id));
}

/** Refuses a batch in which an item names a game that is not stored. `field` is the batch's name in the body. */
export async function requireGames(db: Db, items: { gameId?: string }[], field: string): Promise<void> {
    const [unknown] = await unknownGames(
        db,
        items.flatMap(({ gameId }) => gameId ?? [])
    );
    if (unknown) throw invalid(`${field}[${items.findIndex(({ gameId }) => gameId === unknown)}].gameId`, 'names no game');
}
