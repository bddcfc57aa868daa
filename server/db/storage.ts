import type { Db } from './tables';

/** The database is away or damaged. The message is for the operator. */
export class StorageFailure extends Error {}

const FAILURE_CODES = [
    /^SQLITE_(FULL|IOERR|READONLY|CANTOPEN|BUSY|CORRUPT|NOTADB)/,
    /^(ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|EHOSTUNREACH|ENETUNREACH)/,
    // PostgreSQL's classes: connection, sign-in, no such database, resources, shutdown, system and damage.
    /^(08|28|3D|53|57|58|XX)\w{3}$/,
    // It has become a read-only replica, or has ended a transaction that stalled.
    /^(25006|25P03)$/,
];
// `pg` gives these no code.
const FAILURE_MESSAGES =
    /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

export function isStorageFailure(error: unknown): boolean {
    const { code = '', message = '' } = (error ?? {}) as NodeJS.ErrnoException;
    return error instanceof StorageFailure || FAILURE_CODES.some((codes) => codes.test(code)) || FAILURE_MESSAGES.test(message);
}

/** An open database, with the little that differs between SQLite and PostgreSQL. */
export interface Storage {
    db: Db;
    /** Differs for a copy of this database, which is how a restore is noticed. */
    fingerprint(): Promise<string>;
    /** Throws a `StorageFailure` within a few seconds unless the database is there and sound. */
    check(): Promise<void>;
    /** Tells the other servers, when this transaction commits, that there is something new. */
    announce(transaction: Db): Promise<void>;
    /** Calls back whenever another server may have written. It is called once the start is over. */
    listen(onNews: () => void): Promise<void>;
    close(): Promise<void>;
}
