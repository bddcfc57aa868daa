import { countsForHistory } from '@/domain/history';
import type { ChangedBatch, DerivedDecisions } from '../context';
import { keyChunks, insertRows, selectIn, type Db } from '../db';
import { LONGEST_DELAY_MS } from '../games/games.service';
import { deriveDecisions } from './decisions';
import { finalRowsOf, type FinalRows } from './finalRows';
import { FINALS_TABLES, FOR_EVER } from './stats.tables';

async function dropRowsClosedBefore(db: Db, time: number): Promise<void> {
    const closed = await db.selectFrom('history_games').select('game_id').where('valid_to', '<', time).execute();
    for (const ids of keyChunks(closed.map(({ game_id }) => game_id))) {
        for (const table of FINALS_TABLES)
            await db.deleteFrom(table).where('game_id', 'in', ids).where('valid_to', '<', time).execute();
    }
}

/** Closes the games' current rows, and drops any game's that no delay reaches any more. */
async function retire(db: Db, gameIds: string[], now: number): Promise<void> {
    if (gameIds.length === 0) return;
    await dropRowsClosedBefore(db, now - LONGEST_DELAY_MS);
    for (const ids of keyChunks(gameIds)) {
        for (const table of FINALS_TABLES) {
            await db
                .updateTable(table)
                .set({ valid_to: now })
                .where('game_id', 'in', ids)
                .where('valid_to', '=', FOR_EVER)
                .execute();
        }
    }
}

async function insert(db: Db, finals: (FinalRows & { validFrom: number })[]): Promise<void> {
    for (const table of FINALS_TABLES) {
        const rows = finals.flatMap(({ shared, tables, validFrom }) =>
            tables[table].map((row) => ({ ...row, ...shared, valid_from: validFrom, valid_to: FOR_EVER }))
        );
        await insertRows(db, table, rows);
    }
}

/** Keeps the tables in step with the finals. A game that neither is nor was one costs no query. */
export async function indexGames({ db, changes, now }: ChangedBatch): Promise<DerivedDecisions[]> {
    const touched = changes.filter(({ scored, previousGame }) =>
        [scored.game, previousGame].some((game) => game && countsForHistory(game))
    );
    if (touched.length === 0) return [];
    await db
        .updateTable('history_head')
        .set((row) => ({ version: row('version', '+', 1), changed_at: now }))
        .execute();

    const stored = await selectIn(
        touched.map(({ record }) => record.id),
        (ids) =>
            db
                .selectFrom('history_games')
                .select(['game_id', 'competition', 'digest'])
                .where('game_id', 'in', ids)
                .where('valid_to', '=', FOR_EVER)
                .execute()
    );
    const finals = touched
        .filter(({ scored }) => countsForHistory(scored.game))
        .map((change) => ({ ...finalRowsOf(change), validFrom: change.arrivedAt ?? now }));
    const storedDigests = new Set(stored.map(({ digest }) => digest));
    const newDigests = new Set(finals.map(({ digest }) => digest));
    const outdated = stored.filter(({ digest }) => !newDigests.has(digest));
    const fresh = finals.filter(({ digest }) => !storedDigests.has(digest));

    await retire(
        db,
        outdated.map(({ game_id }) => game_id),
        now
    );
    await insert(db, fresh);
    const changed = [...outdated, ...fresh.map(({ shared }) => shared)];
    return deriveDecisions(db, [...new Set(changed.map(({ competition }) => competition))]);
}
