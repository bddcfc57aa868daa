import type { Kysely } from 'kysely';
import { required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
    await db.schema.alterTable('mvp_votes').addColumn('address', 'text').execute();
    await db.schema
        .createTable('mvp_addresses')
        .addColumn('game_id', 'text', required)
        .addColumn('address', 'text', required)
        .addColumn('votes', 'integer', required)
        .addPrimaryKeyConstraint('mvp_addresses_key', ['game_id', 'address'])
        .execute();
    await db.schema.createIndex('mvp_addresses_by_votes').on('mvp_addresses').columns(['game_id', 'votes']).execute();
    await db.schema
        .createTable('mvp_address_tallies')
        .addColumn('game_id', 'text', required)
        .addColumn('address', 'text', required)
        .addColumn('player_id', 'text', required)
        .addColumn('votes', 'integer', required)
        .addPrimaryKeyConstraint('mvp_address_tallies_key', ['game_id', 'address', 'player_id'])
        .execute();
}
