import { randomBytes } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Settings } from './settings';

const keyFile = (dataDir: string): string => join(dataDir, 'feed-key');
const storedKey = (dataDir: string): string => (existsSync(keyFile(dataDir)) ? readFileSync(keyFile(dataDir), 'utf8').trim() : '');

/** For the commands that write: `FEED_KEY`, else the key that the server keeps in its data folder. */
export function readFeedKey({ feedKey, dataDir }: Pick<Settings, 'feedKey' | 'dataDir'>): string {
    const key = feedKey ?? storedKey(dataDir);
    if (key) return key;
    throw new Error(`There is no feed key in ${dataDir}. Start a server with "serve", or set FEED_KEY or DATA_DIR to match yours.`);
}

/** For a server with no `FEED_KEY`: the key in its data folder, made at first start. With no folder it lasts for one run. */
export function ensureFeedKey(dataDir: string | undefined): string {
    const key = randomBytes(32).toString('base64url');
    if (!dataDir) return key;
    if (!storedKey(dataDir)) writeFileSync(keyFile(dataDir), `${key}\n`, { mode: 0o600, flush: true });
    return storedKey(dataDir);
}
