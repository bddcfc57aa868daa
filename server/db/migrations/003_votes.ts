import type { Kysely } from 'kysely';
import { required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
    await db.schema
        .createTable('mvp_votes')
        .addColumn('game_id', 'text', required)
        .addColumn('user_id', 'text', required)
        .addColumn('player_id', 'text', required)
        .addColumn('replaced_id', 'text')
        .addColumn('created_at', 'bigint', required)
        .addPrimaryKeyConstraint('mvp_votes_key', ['game_id', 'user_id'])
        .execute();
    await db.schema
        .createTable('mvp_tallies')
        .addColumn('game_id', 'text', required)
        .addColumn('player_id', 'text', required)
        .addColumn('votes', 'integer', required)
        .addPrimaryKeyConstraint('mvp_tallies_key', ['game_id', 'player_id'])
        .execute();
    await db.schema
        .createTable('seen_ends')
        .addColumn('game_id', 'text', (column) => column.primaryKey())
        .addColumn('ended_at', 'bigint', required)
        .execute();
}
