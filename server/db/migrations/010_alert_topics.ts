import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
    await db.schema.alterTable('alerts').addColumn('topic', 'text').execute();
    await db.schema.createIndex('alerts_by_topic').on('alerts').columns(['topic', 'position']).execute();
}
