import type { CreateTableBuilder, Kysely } from 'kysely';
import { required } from './columns';

type Table = CreateTableBuilder<string, string>;

const APPEARANCE_COUNTS = ['pa', 'ab', 'h', 'doubles', 'triples', 'hr', 'rbi', 'bb', 'so', 'hbp', 'sf', 'sh'];
// prettier-ignore
const LINE_COUNTS = [
    ...APPEARANCE_COUNTS, 'g', 'r', 'sb', 'cs', 'e', 'outs', 'bf', 'pitches', 'strikes', 'bk', 'er', 'w', 'l', 'sv', 'hld',
    'provisional_rbi', 'provisional_er', 'running_w', 'running_l', 'running_sv', 'running_era',
];

const INDEXES: [table: string, purpose: string, columns: string[]][] = [
    ['history_games', 'game', ['game_id']],
    ['history_games', 'competition', ['competition', 'game_order']],
    ['history_games', 'visitor', ['away_id', 'game_order']],
    ['history_games', 'host', ['home_id', 'game_order']],
    ['history_lines', 'game', ['game_id']],
    ['history_lines', 'player', ['player_id', 'competition', 'role', 'game_order']],
    ['history_lines', 'team', ['competition', 'role', 'team_id']],
    ['history_appearances', 'game', ['game_id']],
    ['history_appearances', 'batter', ['batter_id', 'competition', 'pitch_hand', 'runners']],
    ['history_appearances', 'pitcher', ['pitcher_id', 'competition', 'bat_side', 'runners']],
    ['history_pitch_types', 'game', ['game_id']],
    ['history_pitch_types', 'pitcher', ['pitcher_id', 'competition']],
];

const nullableIntegers = (names: string[]) => (table: Table) =>
    names.reduce((wider, name) => wider.addColumn(name, 'integer'), table);

function gameTable(db: Kysely<unknown>, name: string): Table {
    return db.schema
        .createTable(name)
        .addColumn('game_id', 'text', required)
        .addColumn('valid_from', 'bigint', required)
        .addColumn('valid_to', 'bigint', required)
        .addColumn('competition', 'text', required)
        .addColumn('game_order', 'bigint', required);
}

/** Nothing is copied: the server fills these from the record of changes. */
export async function up(db: Kysely<unknown>): Promise<void> {
    for (const table of ['history_spells', 'history_lines', 'history_games']) await db.schema.dropTable(table).execute();

    await gameTable(db, 'history_games')
        .addColumn('season', 'integer', required)
        .addColumn('phase', 'text', required)
        .addColumn('away_id', 'text', required)
        .addColumn('home_id', 'text', required)
        .addColumn('away_league', 'text', required)
        .addColumn('home_league', 'text', required)
        .$call(nullableIntegers(['away_played', 'home_played', 'series_game']))
        .addColumn('winner', 'text')
        .addColumn('coverage', 'text', required)
        .addColumn('digest', 'text', required)
        .addColumn('pitchers', 'text')
        .execute();

    await gameTable(db, 'history_lines')
        .addColumn('player_id', 'text', required)
        .addColumn('role', 'text', required)
        .addColumn('team_id', 'text', required)
        .addColumn('opponent_id', 'text', required)
        .addColumn('phase', 'text', required)
        .addColumn('is_starter', 'integer', required)
        .$call(nullableIntegers(['plays', ...LINE_COUNTS]))
        .addColumn('season_line', 'text')
        .execute();

    await gameTable(db, 'history_appearances')
        .addColumn('batter_id', 'text', required)
        .addColumn('pitcher_id', 'text', required)
        .addColumn('bat_side', 'text')
        .addColumn('pitch_hand', 'text')
        .addColumn('runners', 'text', required)
        .addColumn('cell', 'text')
        .addColumn('is_pinch', 'integer', required)
        .$call(nullableIntegers(APPEARANCE_COUNTS))
        .execute();

    await gameTable(db, 'history_pitch_types')
        .addColumn('pitcher_id', 'text', required)
        .addColumn('pitch_type', 'text')
        .addColumn('thrown', 'integer', required)
        .addColumn('whiffs', 'integer', required)
        .addColumn('timed', 'integer', required)
        .addColumn('speed_sum', 'integer', required)
        .addColumn('top_speed', 'integer')
        .execute();

    await db.schema
        .createTable('history_players')
        .addColumn('player_id', 'text', (column) => column.primaryKey())
        .addColumn('search_text', 'text', required)
        .addColumn('number', 'text')
        .addColumn('season', 'integer', required)
        .addColumn('is_club_game', 'integer', required)
        .addColumn('game_order', 'bigint', required)
        .addColumn('player', 'text', required)
        .addColumn('team', 'text', required)
        .execute();

    for (const [table, purpose, columns] of INDEXES) {
        await db.schema.createIndex(`${table}_by_${purpose}`).on(table).columns(columns).execute();
    }
}
