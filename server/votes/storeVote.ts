import type { Db, Tables } from '../db';
import { insertRows } from '../db/chunks';

type Move = Tables['mvp_tallies'];

async function tallyByAddress(db: Db, gameId: string, address: string, moves: Move[], isNewVoter: boolean): Promise<void> {
    if (isNewVoter) {
        await insertRows(db, 'mvp_addresses', [{ game_id: gameId, address, votes: 1 }], (conflict) =>
            conflict.columns(['game_id', 'address']).doUpdateSet((row) => ({ votes: row('mvp_addresses.votes', '+', 1) }))
        );
    }
    const rows = moves.map((move) => ({ ...move, address }));
    await insertRows(db, 'mvp_address_tallies', rows, (conflict) =>
        conflict
            .columns(['game_id', 'address', 'player_id'])
            .doUpdateSet((row) => ({ votes: row('mvp_address_tallies.votes', '+', row.ref('excluded.votes')) }))
    );
}

/** Stores a vote and keeps the tallies in step. It stays with the address of the user's first vote. Needs a transaction. */
export async function storeVote(db: Db, vote: Omit<Tables['mvp_votes'], 'replaced_id'>): Promise<void> {
    const { game_id: gameId, player_id: playerId } = vote;
    // One statement reads and replaces the earlier choice, so two votes at once cannot both take it back.
    const { replaced_id: replacedId, address } = await db
        .insertInto('mvp_votes')
        .values(vote)
        .onConflict((conflict) =>
            conflict.columns(['game_id', 'user_id']).doUpdateSet(({ ref }) => ({
                player_id: playerId,
                created_at: vote.created_at,
                replaced_id: ref('mvp_votes.player_id'),
            }))
        )
        .returning(['replaced_id', 'address'])
        .executeTakeFirstOrThrow();
    if (replacedId === playerId) return;

    const moves: Move[] = [{ game_id: gameId, player_id: playerId, votes: 1 }];
    if (replacedId) moves.push({ game_id: gameId, player_id: replacedId, votes: -1 });
    // In one order for everyone, or two opposite changes of mind could deadlock.
    moves.sort((a, b) => (a.player_id < b.player_id ? -1 : 1));
    if (address) await tallyByAddress(db, gameId, address, moves, replacedId === null);
    await insertRows(db, 'mvp_tallies', moves, (conflict) =>
        conflict
            .columns(['game_id', 'player_id'])
            .doUpdateSet((row) => ({ votes: row('mvp_tallies.votes', '+', row.ref('excluded.votes')) }))
    );
}
