import { createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import { DERIVED_VERSION } from '@/domain';
import type { Storage } from './storage';
import type { Db } from './tables';

interface Identity {
    /** New for each new or restored database, and for each release that works out its documents differently. */
    epoch: string;
    /** Signs session tokens. It survives a restore, so fans stay signed in. */
    secret: KeyObject;
}

export const EPOCH_PREFIX = 'epoch:';

async function settingOf(db: Db, name: string): Promise<string | undefined> {
    return (await db.selectFrom('settings').select('value').where('name', '=', name).executeTakeFirst())?.value;
}

/** The stored value, or a random one. Of servers that start together, only the first writes it and runs `onMade`. */
async function keepRandom(db: Db, name: string, bytes: number, onMade?: (db: Db) => Promise<void>): Promise<string> {
    const stored = await settingOf(db, name);
    if (stored) return stored;
    await db.transaction().execute(async (transaction) => {
        const made = await transaction
            .insertInto('settings')
            .values({ name, value: randomBytes(bytes).toString('hex') })
            .onConflict((conflict) => conflict.doNothing())
            .returning('name')
            .executeTakeFirst();
        if (made) await onMade?.(transaction);
    });
    return keepRandom(db, name, bytes);
}

/** It writes only for a new or restored database, so that a server can start on a full disk. */
export async function loadIdentity({ db, fingerprint }: Storage): Promise<Identity> {
    const name = EPOCH_PREFIX + (await fingerprint());
    const epoch = await keepRandom(db, name, 6, async (transaction) => {
        await transaction.deleteFrom('settings').where('name', 'like', `${EPOCH_PREFIX}%`).where('name', '!=', name).execute();
        // A restored log may lack events that its feed believes are stored.
        await transaction.updateTable('games').set({ needs_whole_log: 1 }).execute();
    });
    return { epoch: `${epoch}v${DERIVED_VERSION}`, secret: createSecretKey(await keepRandom(db, 'secret', 32), 'hex') };
}
