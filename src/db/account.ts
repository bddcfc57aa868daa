import { nanoid } from '@reduxjs/toolkit';
import { readJson, writeJson } from './storage';

const KEY = 'token';
const INSTALL_KEY = 'installId';

export async function readToken(): Promise<string | null> {
    const stored = await readJson(KEY);
    return typeof stored === 'string' ? stored : null;
}

/** Resolves to whether the token was stored. */
export const writeToken = (token: string | null): Promise<boolean> => writeJson(KEY, token);

/** Outlives signing out, so that signing in again gives the same user, and not a second vote. */
export async function readInstallId(): Promise<string> {
    const stored = await readJson(INSTALL_KEY);
    if (typeof stored === 'string') return stored;
    const made = nanoid();
    await writeJson(INSTALL_KEY, made);
    return made;
}
