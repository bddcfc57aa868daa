import { sql, type CreateTableBuilder, type Kysely } from 'kysely';
import { required } from './columns';

function versionedTable(db: Kysely<unknown>, name: string): CreateTableBuilder<string, string> {
    return db.schema
        .createTable(name)
        .addColumn('valid_from', 'bigint', required)
        .addColumn('valid_to', 'bigint', required)
        .addColumn('competition', 'text', required);
}

function playerTable(db: Kysely<unknown>, name: string): CreateTableBuilder<string, string> {
    return versionedTable(db, name)
        .addColumn('player_id', 'text', required)
        .addColumn('role', 'text', required)
        .addColumn('setting', 'text', required)
        .addColumn('opponent_id', 'text', required)
        .addColumn('turns', 'text', required)
        .addColumn('batter_ids', 'text', required);
}

const SPELL_KEY = ['competition', 'player_id', 'role', 'setting', 'opponent_id'];
const INDEXES: [table: string, purpose: string, columns: string[]][] = [
    ['history_games', 'game', ['game_id']],
    ['history_games', 'competition', ['competition', 'coverage', 'sequence']],
    ['history_games', 'visitor', ['away_id', 'sequence']],
    ['history_games', 'host', ['home_id', 'sequence']],
    ['history_lines', 'game', ['game_id']],
    ['history_lines', 'player', SPELL_KEY],
    ['history_spells', 'player', SPELL_KEY],
    ['history_decisions', 'competition', ['competition']],
    ['games', 'visitor', ['away_id', 'date']],
    ['games', 'host', ['home_id', 'date']],
];

export async function up(db: Kysely<unknown>): Promise<void> {
    await versionedTable(db, 'history_games')
        .addColumn('game_id', 'text', required)
        .addColumn('sequence', 'bigint', required)
        .addColumn('season', 'integer', required)
        .addColumn('phase', 'text', required)
        .addColumn('away_id', 'text', required)
        .addColumn('home_id', 'text', required)
        .addColumn('winner', 'text')
        .addColumn('coverage', 'text', required)
        .addColumn('digest', 'text', required)
        .addColumn('pitchers', 'text')
        .execute();

    await playerTable(db, 'history_lines')
        .addColumn('game_id', 'text', required)
        .addColumn('sequence', 'bigint', required)
        .addColumn('line', 'text', required)
        .execute();

    await playerTable(db, 'history_spells')
        .addColumn('game_ids', 'text', required)
        .addColumn('last_sequence', 'bigint', required)
        .addColumn('lines', 'text', required)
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

    for (const [table, purpose, columns] of INDEXES) {
        await db.schema.createIndex(`${table}_by_${purpose}`).on(table).columns(columns).execute();
    }
}
