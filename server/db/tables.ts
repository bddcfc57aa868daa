import type { Kysely } from 'kysely';
import type { GameStatus, Genre } from '@/domain';

// One set of queries runs on SQLite and PostgreSQL: dates and JSON are text, times are epoch ms, booleans are 0 or 1.

interface SettingsTable {
    name: string;
    value: string;
}

/** One row. Each batch raises it first, so batches commit one at a time and in the order of their numbers. */
interface FeedHeadTable {
    sequence: number;
    /** The `DERIVED_VERSION` of the release that last rebuilt the database. */
    derived_version: number;
}

/** Where each game stands now. Its record is the fold of its `game_changes`. */
interface GamesTable {
    id: string;
    revision: number;
    /** The batch that made the latest revision, and when it arrived. */
    sequence: number;
    arrived_at: number;
    /** `PartVersions` as JSON. */
    versions: string;
    /** The key of the last `Writer` of its play, and when he wrote. */
    writer: string | null;
    written_at: number;
    /** 1 from a restore until the whole log is sent. */
    needs_whole_log: number;
    /** A removed game's row stays, so that neither its revision nor its days' ever falls. */
    is_removed: number;
    /** This and the rest are null until the game has a header. */
    first_listed_revision: number | null;
    date: string | null;
    season: number | null;
    genre: Genre | null;
    /** See `competitionOf`. Null for a replay, which counts toward none. */
    competition: string | null;
    away_id: string | null;
    home_id: string | null;
    status: GameStatus | null;
    /** `Listing` as JSON. */
    listing: string | null;
}

/** Append-only: a row for each revision. */
interface GameChangesTable {
    game_id: string;
    revision: number;
    sequence: number;
    arrived_at: number;
    /** 1 where the game was removed. Its record starts afresh from there. */
    is_removal: number;
    /** The `Decisions` worked out from other games as of this revision, as JSON. */
    derived_decisions: string | null;
    /** A `GameUpdate` as JSON; null where only the roster or the derived decisions moved. */
    change: string | null;
}

/** The games of a long batch that the derived tables have yet to take in. */
interface FeedBacklogTable {
    game_id: string;
    /** `GameChange['previousGame']` as JSON. */
    previous_game: string;
}

/** Every day whose list has ever held a game. Rows stay, so that the day's revision never falls. */
interface GameDaysTable {
    date: string;
    game_id: string;
    /** 1 if it was there only for being under way the night before. */
    is_overnight: number;
}

/** Everyone whom a game has ever named, to find the games that a roster entry touches. */
interface GamePlayersTable {
    player_id: string;
    game_id: string;
}

/** Append-only, so that a game's revision always reads the roster of its own moment. */
interface RosterTable {
    player_id: string;
    /** 0 stands for every season. */
    season: number;
    sequence: number;
    /** A `RosterEntry` as JSON. */
    entry: string;
}

/** Each feature adds its own tables to this interface, in its `.tables.ts`. */
export interface Tables {
    settings: SettingsTable;
    feed_head: FeedHeadTable;
    feed_backlog: FeedBacklogTable;
    games: GamesTable;
    game_changes: GameChangesTable;
    game_days: GameDaysTable;
    game_players: GamePlayersTable;
    roster: RosterTable;
}

export type TableName = keyof Tables;
export type TimeColumn = { [Name in TableName]: [table: Name, column: keyof Tables[Name] & string] }[TableName];

/** The database or a transaction on it. Inside a transaction use only its own handle: on SQLite the outer one waits for ever. */
export type Db = Kysely<Tables>;
