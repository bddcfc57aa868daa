import { resolve } from 'node:path';
import { isAddress } from '../feeds/address';

/** `npm run cli` moves to the project's folder, but a path is meant from the folder that it was typed in. */
export function asTyped(path: string): string {
    const typedIn = process.env.npm_lifecycle_event === 'cli' && process.env.INIT_CWD;
    return typedIn && typedIn !== process.cwd() && !isAddress(path) ? resolve(typedIn, path) : path;
}
