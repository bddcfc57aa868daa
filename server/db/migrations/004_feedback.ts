import type { Kysely } from 'kysely';
import { required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
    await db.schema
        .createTable('feedback')
        .addColumn('digest', 'text', (column) => column.primaryKey())
        .addColumn('sent_at', 'bigint', required)
        .addColumn('message', 'text', required)
        .execute();
    await db.schema.createIndex('feedback_by_time').on('feedback').column('sent_at').execute();
}
