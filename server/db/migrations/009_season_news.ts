import type { Kysely } from 'kysely';
import { required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
    const { schema } = db;
    await schema
        .createTable('season_news')
        .addColumn('position', 'bigint', (column) => column.primaryKey())
        .addColumn('arrived_at', 'bigint', required)
        .execute();

    // The rebuild that follows an upgrade fills these.
    for (const column of ['genre', 'competition']) await schema.alterTable('games').addColumn(column, 'text').execute();
    await schema.createIndex('games_by_genre').on('games').columns(['genre', 'date']).execute();
    await schema.createIndex('games_by_competition').on('games').column('competition').execute();
}
