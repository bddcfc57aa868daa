import { createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import type { Storage } from './storage';
import type { Db } from './tables';

interface Identity {
    /** New for each new or restored database. */
    epoch: string;
    /** Signs session tokens. It survives a restore, so fans stay signed in. */
    secret: KeyObject;
}

export const EPOCH_PREFIX = 'epoch:';

/** The stored value, or a random one. Of servers that start together, the first to write wins. */
async function keepRandom(db: Db, name: string, bytes: number): Promise<string> {
    const { value } = await db
        .insertInto('settings')
        .values({ name, value: randomBytes(bytes).toString('hex') })
        .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
        .returning('value')
        .executeTakeFirstOrThrow();
    return value;
}

export async function loadIdentity({ db, fingerprint }: Storage): Promise<Identity> {
    const name = EPOCH_PREFIX + (await fingerprint());
    await db.deleteFrom('settings').where('name', 'like', `${EPOCH_PREFIX}%`).where('name', '!=', name).execute();
    return { epoch: await keepRandom(db, name, 6), secret: createSecretKey(await keepRandom(db, 'secret', 32), 'hex') };
}
