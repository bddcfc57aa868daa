import type { Decisions } from '@/domain';
import { decisionsFromTotals, type FinishedGame } from '@/domain/history';
import type { DerivedDecisions } from '../context';
import { insertRows, keyChunks, selectIn, type Db, type Tables } from '../db';
import { FOR_EVER } from './stats.tables';

async function finishedGames(db: Db, competition: string): Promise<FinishedGame[]> {
    const rows = await db
        .selectFrom('history_games')
        .select(['game_id', 'phase', 'away_id', 'home_id', 'winner', 'pitchers'])
        .where('competition', '=', competition)
        .where('valid_to', '=', FOR_EVER)
        .orderBy('game_order')
        .orderBy('game_id')
        .execute();
    return rows.map((row) => ({
        id: row.game_id,
        phase: row.phase,
        teamIds: { away: row.away_id, home: row.home_id },
        winner: row.winner,
        pitchers: row.pitchers === null ? null : (JSON.parse(row.pitchers) as FinishedGame['pitchers']),
    }));
}

/** Works out whole competitions afresh, which makes the order of arrival irrelevant, and gives the decisions that differ. */
export async function deriveDecisions(db: Db, competitions: string[]): Promise<DerivedDecisions[]> {
    const rows: Tables['history_decisions'][] = [];
    for (const competition of competitions) {
        for (const [gameId, decisions] of decisionsFromTotals(await finishedGames(db, competition))) {
            if (decisions) rows.push({ game_id: gameId, competition, decisions: JSON.stringify(decisions) });
        }
    }
    const stored = await selectIn(competitions, (names) =>
        db.selectFrom('history_decisions').selectAll().where('competition', 'in', names).execute()
    );

    const textOf = (row: (typeof rows)[number]): string => `${row.game_id} ${row.competition} ${row.decisions}`;
    const [before, after] = [new Set(stored.map(textOf)), new Set(rows.map(textOf))];
    const goneIds = stored.filter((row) => !after.has(textOf(row))).map(({ game_id }) => game_id);
    const added = rows.filter((row) => !before.has(textOf(row)));
    for (const ids of keyChunks(goneIds)) await db.deleteFrom('history_decisions').where('game_id', 'in', ids).execute();
    await insertRows(db, 'history_decisions', added);

    const decisionsById = new Map(added.map((row): [string, Decisions] => [row.game_id, JSON.parse(row.decisions)]));
    const changedIds = new Set([...goneIds, ...decisionsById.keys()]);
    return [...changedIds].map((gameId) => ({ gameId, decisions: decisionsById.get(gameId) ?? null }));
}
