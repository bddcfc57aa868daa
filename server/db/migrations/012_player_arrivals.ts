import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
    await db.schema
        .alterTable('history_players')
        .addColumn('arrived_at', 'bigint', (column) => column.notNull().defaultTo(0))
        .execute();
}
