import { sql, type Kysely } from 'kysely';
import { required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
    const { schema } = db;
    await schema
        .createTable('settings')
        .addColumn('name', 'text', (column) => column.primaryKey())
        .addColumn('value', 'text', required)
        .execute();

    await schema.createTable('feed_head').addColumn('sequence', 'bigint', required).execute();
    await sql`insert into feed_head (sequence) values (0)`.execute(db);

    await schema
        .createTable('games')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('revision', 'integer', required)
        .addColumn('sequence', 'bigint', required)
        .addColumn('arrived_at', 'bigint', required)
        .addColumn('first_listed_revision', 'integer')
        .addColumn('date', 'text')
        .addColumn('season', 'integer')
        .addColumn('away_id', 'text')
        .addColumn('home_id', 'text')
        .addColumn('status', 'text')
        .addColumn('versions', 'text', required)
        .addColumn('listing', 'text')
        .execute();
    await schema.createIndex('games_by_sequence').on('games').column('sequence').execute();
    await schema.createIndex('games_by_arrival').on('games').column('arrived_at').execute();

    await schema
        .createTable('game_changes')
        .addColumn('game_id', 'text', required)
        .addColumn('revision', 'integer', required)
        .addColumn('sequence', 'bigint', required)
        .addColumn('arrived_at', 'bigint', required)
        .addColumn('derived_decisions', 'text')
        .addColumn('change', 'text')
        .addPrimaryKeyConstraint('game_changes_key', ['game_id', 'revision'])
        .execute();
    await schema.createIndex('game_changes_by_arrival').on('game_changes').columns(['game_id', 'arrived_at', 'revision']).execute();

    await schema
        .createTable('game_days')
        .addColumn('date', 'text', required)
        .addColumn('game_id', 'text', required)
        .addColumn('is_overnight', 'integer', required)
        .addPrimaryKeyConstraint('game_days_key', ['date', 'game_id'])
        .execute();
    await schema.createIndex('game_days_by_game').on('game_days').column('game_id').execute();

    await schema
        .createTable('game_players')
        .addColumn('player_id', 'text', required)
        .addColumn('game_id', 'text', required)
        .addPrimaryKeyConstraint('game_players_key', ['player_id', 'game_id'])
        .execute();

    await schema
        .createTable('roster')
        .addColumn('player_id', 'text', required)
        .addColumn('season', 'integer', required)
        .addColumn('sequence', 'bigint', required)
        .addColumn('entry', 'text', required)
        .addPrimaryKeyConstraint('roster_key', ['player_id', 'season', 'sequence'])
        .execute();
}
