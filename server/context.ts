import type { KeyObject } from 'node:crypto';
import type { ParsedUrlQuery } from 'node:querystring';
import type { Router } from 'express';
import type { Logger } from 'pino';
import type { Decisions, Delay, Game, GameEvent, GameRecord, HeadedRecord, Player, Revisioned, ScoredGame, Team } from '@/domain';
import type { Limits } from './config/limits';
import type { Db } from './db';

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

/** Cached reads of stored games. Not for use inside a transaction. */
export interface GameReader {
    /** Throws a 404 for a game that is unknown or has no header. */
    state(id: string, delay: Delay): Promise<Timed<ScoredRevision>>;
    /** In the order asked for, without the games that are unknown or have no header. */
    listings(ids: string[], delay: Delay): Promise<Timed<Listing[]>>;
}

export interface ServerContext {
    db: Db;
    clock: Clock;
    logger: Logger;
    limits: Limits;
    epoch: string;
    secret: KeyObject;
    isDemo: boolean;
    games: GameReader;
    /** A transaction outside the feed's batches. Once it commits, every server looks for what has changed. */
    publish(work: (db: Db) => Promise<void>): Promise<void>;
}

/** A game with a header that a batch has changed. */
export interface GameChange extends ScoredRevision {
    /** Without the roster and the derived decisions, which `record` has merged in. */
    fed: GameRecord;
    /** Null if it had no header before. */
    previousGame: Game | null;
    /** Those that are new or replaced. */
    events: GameEvent[];
}

export interface ChangedBatch {
    /** The batch's transaction, in which the games are already written. No other batch runs meanwhile, on any server. */
    db: Db;
    changes: GameChange[];
    now: number;
}

/** Pitchers of record for a stored game, shown where its own log names none. Null takes them back. */
export interface DerivedDecisions {
    gameId: string;
    decisions: Decisions | null;
}

/** One live document: it is cached, served with an ETag, and patched over a socket on the same URL. */
export interface DocumentSource {
    /** The same for all requests that get the same document. */
    key: string;
    /** It is read again when this game, a game of this day, or the alerts change. */
    topic: `game:${string}` | `day:${string}` | 'alerts';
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
}
