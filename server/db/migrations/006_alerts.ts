import { sql, type Kysely } from 'kysely';
import { required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
    await db.schema
        .createTable('alerts')
        .addColumn('id', 'text', (column) => column.primaryKey())
        .addColumn('position', 'bigint', (column) => column.notNull().unique())
        .addColumn('created_at', 'bigint', required)
        .addColumn('alert', 'text', required)
        .execute();
    await db.schema.createIndex('alerts_by_age').on('alerts').column('created_at').execute();
    await db.schema.createTable('alerts_head').addColumn('position', 'bigint', required).execute();
    await sql`insert into alerts_head (position) values (0)`.execute(db);
}
