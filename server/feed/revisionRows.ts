import isEqual from 'fast-deep-equal';
import type { Game } from '@/domain';
import { insertRows, rowChunks, type Tables } from '../db';
import { listingOf } from '../games/gameStore';
import { listedDaysOf } from '../games/listedDays';
import { playerIdsOf } from '../games/roster.service';
import type { Batch, Revision } from './revisions';

function gameRow({ draft, storedGame, listed }: Revision, { sequence, now }: Batch): Tables['games'] {
    const game = listed?.scored.game;
    return {
        id: storedGame.id,
        revision: storedGame.revision,
        sequence,
        // Servers' clocks differ a little, and a delay relies on revisions arriving in order.
        arrived_at: Math.max(now, draft.row?.arrived_at ?? now),
        versions: draft.versions,
        first_listed_revision: draft.row?.first_listed_revision ?? (listed && storedGame.revision),
        date: game?.date ?? null,
        season: game?.season ?? null,
        away_id: game?.awayTeamId ?? null,
        home_id: game?.homeTeamId ?? null,
        status: game?.status ?? null,
        listing: listed && JSON.stringify(listingOf(listed.scored)),
    };
}

const dayRows = (game: Game | null | undefined): Tables['game_days'][] =>
    game ? listedDaysOf(game).map(({ date, isOvernight }) => ({ date, game_id: game.id, is_overnight: Number(isOvernight) })) : [];

function newDayRows({ listed }: Revision): Tables['game_days'][] {
    const rows = dayRows(listed?.scored.game);
    return isEqual(rows, dayRows(listed?.previousGame)) ? [] : rows;
}

function newPlayerRows({ draft, storedGame }: Revision): Tables['game_players'][] {
    const known = new Set(playerIdsOf(draft.stored.fed));
    return playerIdsOf(draft.fed).flatMap((id) => (known.has(id) ? [] : [{ player_id: id, game_id: storedGame.id }]));
}

/** Writes where each game now stands, the change that took it there, and the days and players that it is found by. */
export async function storeRevisions(batch: Batch, revisions: Revision[]): Promise<void> {
    const { db, sequence } = batch;
    const written = revisions.map((revision) => ({ ...revision.draft, row: gameRow(revision, batch) }));

    for (const rows of rowChunks(written.map(({ row }) => row))) {
        const columns = Object.keys(rows[0] ?? {}).filter((column) => column !== 'id') as (keyof Tables['games'])[];
        await db
            .insertInto('games')
            .values(rows)
            .onConflict((conflict) =>
                conflict
                    .column('id')
                    .doUpdateSet(({ ref }) => Object.fromEntries(columns.map((name) => [name, ref(`excluded.${name}`)])))
            )
            .execute();
    }
    const changes = written.map(({ row, change, derivedDecisions }) => ({
        game_id: row.id,
        revision: row.revision,
        sequence,
        arrived_at: row.arrived_at,
        derived_decisions: derivedDecisions && JSON.stringify(derivedDecisions),
        change: change && JSON.stringify(change),
    }));
    await insertRows(db, 'game_changes', changes);

    for (const rows of rowChunks(revisions.flatMap(newDayRows))) {
        await db
            .insertInto('game_days')
            .values(rows)
            .onConflict((conflict) =>
                conflict.columns(['date', 'game_id']).doUpdateSet({ is_overnight: 0 }).where('excluded.is_overnight', '=', 0)
            )
            .execute();
    }
    for (const rows of rowChunks(revisions.flatMap(newPlayerRows))) {
        await db
            .insertInto('game_players')
            .values(rows)
            .onConflict((conflict) => conflict.doNothing())
            .execute();
    }
}
