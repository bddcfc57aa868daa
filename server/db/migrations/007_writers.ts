import type { ColumnDefinitionBuilder, Kysely } from 'kysely';
import { required } from './columns';

const startingAt = (value: number) => (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(value);

export async function up({ schema }: Kysely<unknown>): Promise<void> {
    await schema.alterTable('feed_head').addColumn('derived_version', 'integer', startingAt(1)).execute();
    await schema.alterTable('game_changes').addColumn('is_removal', 'integer', startingAt(0)).execute();
    await schema.alterTable('games').addColumn('is_removed', 'integer', startingAt(0)).execute();
    await schema.alterTable('games').addColumn('needs_whole_log', 'integer', startingAt(0)).execute();
    await schema.alterTable('games').addColumn('writer', 'text').execute();
    await schema.alterTable('games').addColumn('written_at', 'bigint', startingAt(0)).execute();

    await schema
        .createTable('feed_backlog')
        .addColumn('game_id', 'text', (column) => column.primaryKey())
        .addColumn('previous_game', 'text', required)
        .execute();

    await schema
        .createTable('scorers')
        .addColumn('code_hash', 'text', (column) => column.primaryKey())
        .addColumn('name', 'text', required)
        .addColumn('created_at', 'bigint', required)
        .addColumn('revoked_at', 'bigint')
        .execute();
    await schema
        .createTable('scorer_games')
        .addColumn('code_hash', 'text', required)
        .addColumn('game_id', 'text', required)
        .addPrimaryKeyConstraint('scorer_games_key', ['code_hash', 'game_id'])
        .execute();
}
