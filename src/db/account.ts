import { readJson, writeJson } from './storage';

const KEY = 'token';

export async function readToken(): Promise<string | null> {
    const stored = await readJson(KEY);
    return typeof stored === 'string' ? stored : null;
}

/** Resolves to whether the token was stored. */
export const writeToken = (token: string | null): Promise<boolean> => writeJson(KEY, token);
