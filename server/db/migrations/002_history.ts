import { sql, SqliteAdapter, type CreateTableBuilder, type Kysely } from 'kysely';
import { required } from './columns';

function versionedTable(db: Kysely<unknown>, name: string): CreateTableBuilder<string, string> {
    return db.schema
        .createTable(name)
        .addColumn('game_id', 'text', required)
        .addColumn('valid_from', 'bigint', required)
        .addColumn('valid_to', 'bigint', required)
        .addColumn('competition', 'text', required)
        .addColumn('sequence', 'bigint', required);
}

const INDEXES: [table: string, purpose: string, columns: string[]][] = [
    ['history_games', 'game', ['game_id']],
    ['history_games', 'competition', ['competition', 'coverage', 'sequence']],
    ['history_games', 'visitor', ['away_id', 'sequence']],
    ['history_games', 'host', ['home_id', 'sequence']],
    ['history_lines', 'game', ['game_id']],
    ['history_decisions', 'competition', ['competition']],
    ['games', 'visitor', ['away_id', 'date']],
    ['games', 'host', ['home_id', 'date']],
];

export async function up(db: Kysely<unknown>): Promise<void> {
    await versionedTable(db, 'history_games')
        .addColumn('season', 'integer', required)
        .addColumn('phase', 'text', required)
        .addColumn('away_id', 'text', required)
        .addColumn('home_id', 'text', required)
        .addColumn('winner', 'text')
        .addColumn('coverage', 'text', required)
        .addColumn('digest', 'text', required)
        .addColumn('pitchers', 'text')
        .execute();

    await versionedTable(db, 'history_lines')
        .addColumn('player_id', 'text', required)
        .addColumn('role', 'text', required)
        .addColumn('setting', 'text', required)
        .addColumn('opponent_id', 'text', required)
        .addColumn('line', 'text', required)
        .addColumn('turns', 'text', required)
        .addColumn('batter_ids', 'text', required)
        .execute();

    await db.schema
        .createTable('history_decisions')
        .addColumn('game_id', 'text', (column) => column.primaryKey())
        .addColumn('competition', 'text', required)
        .addColumn('decisions', 'text', required)
        .execute();

    await db.schema
        .createTable('history_head')
        .addColumn('version', 'bigint', required)
        .addColumn('changed_at', 'bigint', required)
        .execute();
    await sql`insert into history_head (version, changed_at) values (0, 0)`.execute(db);

    // Holding whole rows, it keeps each player's together and halves a read. PostgreSQL limits the size of an index entry.
    const isSqlite = db.getExecutor().adapter instanceof SqliteAdapter;
    const covered = isSqlite ? ['valid_from', 'valid_to', 'game_id', 'line', 'turns', 'batter_ids'] : [];
    await db.schema
        .createIndex('history_lines_by_player')
        .on('history_lines')
        .columns(['competition', 'player_id', 'role', 'setting', 'opponent_id', 'sequence', ...covered])
        .execute();
    for (const [table, purpose, columns] of INDEXES) {
        await db.schema.createIndex(`${table}_by_${purpose}`).on(table).columns(columns).execute();
    }
}
