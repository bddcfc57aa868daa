import type { Db } from './tables';

/** The database is away or damaged. The message is for the operator. */
export class StorageFailure extends Error {}

// A full, failing or damaged disk, and a PostgreSQL that is unreachable, out of resources or shutting down.
const FAILURE_CODES =
    /^(SQLITE_(FULL|IOERR|READONLY|CANTOPEN|BUSY|CORRUPT|NOTADB)|ECONN|EPIPE|ETIMEDOUT|ENOTFOUND|EHOSTUNREACH|25P03|(08|53|57|58)\w{3}$)/;
// `pg` gives these no code.
const FAILURE_MESSAGES =
    /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

export function isStorageFailure(error: unknown): boolean {
    const { code = '', message = '' } = (error ?? {}) as NodeJS.ErrnoException;
    return error instanceof StorageFailure || FAILURE_CODES.test(code) || FAILURE_MESSAGES.test(message);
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
