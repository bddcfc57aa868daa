import type { Game, GameRecord, ScoredGame } from '@/domain';
import { competitionOf } from '@/domain/history';
import { insertRows, type Db, type Tables } from '../db';
import { listingOf } from '../games/gameStore';
import { listedDaysOf } from '../games/listedDays';
import { playerIdsOf } from '../games/roster.service';
import type { Batch } from './batches';
import type { Revision } from './revisions';

type RevisedRow = Tables['games'];
type ListedColumns = Pick<RevisedRow, 'date' | 'season' | 'genre' | 'competition' | 'away_id' | 'home_id' | 'status' | 'listing'>;

/** The derived part of a game's row. */
export function listedColumns(scored: ScoredGame | undefined): ListedColumns {
    const game = scored?.game;
    return {
        date: game?.date ?? null,
        season: game?.season ?? null,
        genre: game?.genre ?? null,
        competition: game && !game.isReplay ? competitionOf(game) : null,
        away_id: game?.awayTeamId ?? null,
        home_id: game?.homeTeamId ?? null,
        status: game?.status ?? null,
        listing: scored ? JSON.stringify(listingOf(scored)) : null,
    };
}

function revisedRow({ draft, storedGame, listed }: Revision, { sequence, now }: Batch): RevisedRow {
    return {
        id: storedGame.id,
        revision: storedGame.revision,
        sequence,
        // Servers' clocks differ a little, and a delay relies on revisions arriving in order.
        arrived_at: Math.max(now, draft.row?.arrived_at ?? now),
        is_removed: Number(draft.isRemoval ?? false),
        first_listed_revision: listed && (draft.row?.first_listed_revision ?? storedGame.revision),
        ...draft.sending,
        ...listedColumns(listed?.scored),
    };
}

export const dayRowsOf = (game: Game): Tables['game_days'][] =>
    listedDaysOf(game).map(({ date, isOvernight }) => ({ date, game_id: game.id, is_overnight: Number(isOvernight) }));

export const playerRowsOf = (fed: GameRecord): Tables['game_players'][] =>
    playerIdsOf(fed).map((id) => ({ player_id: id, game_id: fed.id }));

/** Writes where games now stand, and adds the days and players that they are found by. */
export async function storeGameRows(
    db: Db,
    { games, days, players }: { games: RevisedRow[]; days: Tables['game_days'][]; players: Tables['game_players'][] }
): Promise<void> {
    const columns = Object.keys(games[0] ?? {}).filter((column) => column !== 'id') as (keyof RevisedRow)[];
    await insertRows(db, 'games', games, (conflict) =>
        conflict.column('id').doUpdateSet(({ ref }) => Object.fromEntries(columns.map((name) => [name, ref(`excluded.${name}`)])))
    );
    await insertRows(db, 'game_days', days, (conflict) =>
        conflict.columns(['date', 'game_id']).doUpdateSet({ is_overnight: 0 }).where('excluded.is_overnight', '=', 0)
    );
    await insertRows(db, 'game_players', players, (conflict) => conflict.doNothing());
}

/** Writes each revision, with the change that took its game there. */
export async function storeRevisions(batch: Batch, revisions: Revision[]): Promise<void> {
    const written = revisions.map((revision) => ({ ...revision.draft, row: revisedRow(revision, batch) }));
    await storeGameRows(batch.db, {
        games: written.map(({ row }) => row),
        days: revisions.flatMap(({ listed }) => (listed ? dayRowsOf(listed.scored.game) : [])),
        players: written.flatMap(({ fed }) => playerRowsOf(fed)),
    });
    const changes = written.map(({ row, change, derivedDecisions }) => ({
        game_id: row.id,
        revision: row.revision,
        sequence: row.sequence,
        arrived_at: row.arrived_at,
        is_removal: row.is_removed,
        derived_decisions: derivedDecisions && JSON.stringify(derivedDecisions),
        change: change && JSON.stringify(change),
    }));
    await insertRows(batch.db, 'game_changes', changes);
}
