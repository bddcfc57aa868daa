import type { Db } from './tables';

/** An open database, with the little that differs between SQLite and PostgreSQL. */
export interface Storage {
    db: Db;
    /** Differs for a copy of this database, which is how a restore is noticed. */
    fingerprint(): Promise<string>;
    /** Tells the other servers, when this transaction commits, that there is something new. */
    announce(transaction: Db): Promise<void>;
    /** Calls back whenever another server may have written. */
    listen(onNews: () => void): Promise<void>;
    close(): Promise<void>;
}
