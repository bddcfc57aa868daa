import type { Kysely } from 'kysely';
import { required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
    await db.schema
        .createTable('videos')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('game_id', 'text', required)
        .addColumn('arrived_at', 'bigint', required)
        .addColumn('position', 'integer', required)
        .addColumn('video', 'text', required)
        .execute();
    await db.schema.createIndex('videos_by_game').on('videos').column('game_id').execute();
}
