import type { KeyObject } from 'node:crypto';
import type { ParsedUrlQuery } from 'node:querystring';
import type { Router } from 'express';
import type { Logger } from 'pino';
import type { Decisions, Game, GameEvent, GameRecord, HeadedRecord, Player, Revisioned, ScoredGame, Team } from '@/domain';
import type { Limits } from './config/limits';
import type { Db, TableName, TimeColumn } from './db';
import type { GamesService } from './games/games.service';

/** Gives the time in epoch milliseconds. */
export type Clock = () => number;

/** A game at one revision. It is shared between readers, so nobody may change it. */
export interface ScoredRevision {
    revision: number;
    /** With the roster merged in. */
    record: HeadedRecord;
    scored: ScoredGame;
}

/** What a list needs of a game. */
export interface Listing {
    game: Game;
    teams: Team[];
    /** Only those whom `game` names. */
    players: Player[];
}

/** What a reader with a delay may see now. */
export interface Timed<Value> {
    value: Value;
    /** When it will change by the clock alone; `Infinity` with nothing held back. */
    expiresAt: number;
}

export interface ServerContext {
    db: Db;
    clock: Clock;
    logger: Logger;
    limits: Limits;
    epoch: string;
    secret: KeyObject;
    isDemo: boolean;
    games: GamesService;
    /** Throws unless the database is there and sound. */
    checkStorage(): Promise<void>;
    /** A transaction outside the feed's batches. Once it commits, every server looks for what has changed. */
    publish(work: (db: Db) => Promise<void>): Promise<void>;
}

/** A game with a header that a batch has changed. */
export interface GameChange extends ScoredRevision {
    /** Without the roster and the derived decisions, which `record` has merged in. */
    fed: GameRecord;
    /** Null if it had no header before. */
    previousGame: Game | null;
    /** In a rebuild, when its latest change arrived. Otherwise that is the batch's `now`. */
    arrivedAt?: number;
    /** Those that are new or replaced. */
    events: GameEvent[];
}

export interface ChangedBatch {
    /** The batch's transaction, in which the games are already written. No other batch runs meanwhile, on any server. */
    db: Db;
    /** A removed game comes with nothing but its header. */
    changes: GameChange[];
    now: number;
}

/** Pitchers of record for a stored game, shown where its own log names none. Null takes them back. */
export interface DerivedDecisions {
    gameId: string;
    decisions: Decisions | null;
}

/** A game, any game of a day, or what one of a feature's `counters` stands for. */
export type Topic = `game:${string}` | `day:${string}` | 'alerts' | 'season';

/** One live document: it is cached, served with an ETag, and patched over a socket on the same URL. */
export interface DocumentSource {
    /** The same for all requests that get the same document. */
    key: string;
    /** It is read again when this changes. */
    topic: Topic;
    read(): Promise<Timed<Revisioned>>;
}

/** Gives the document at an address, or null if the address is not its own. It may throw an `ApiError`. */
export type DocumentRoute = (path: string, query: ParsedUrlQuery) => DocumentSource | null;

/** A part of the server. `features.ts` lists them. */
export interface Feature {
    router?: Router;
    documents?: DocumentRoute;
    /** Runs inside each batch's transaction, so what it writes lands with the games or not at all. */
    onGamesChanged?(batch: ChangedBatch): Promise<DerivedDecisions[] | void>;
    /**
     * What `onGamesChanged` fills from the games alone. A rebuild empties these, and passes it every game again. It gets the
     * games of a long batch a few at a time, in the batches that follow.
     */
    derivedTables?: TableName[];
    /** Work that the clock brings. It runs at the start, and then every minute. A failure is logged. */
    everyMinute?(): Promise<void>;
    /** Tables with a `game_id`, whose rows go when their game is removed. */
    gameTables?: TableName[];
    /** The columns that a delay compares with the clock. Times in them that lie ahead of it are pulled back. */
    arrivalTimes?: TimeColumn[];
    /** For each topic of its own, a number that moves whenever the topic's documents may have. */
    counters?: [Topic, (db: Db) => Promise<number>][];
}
