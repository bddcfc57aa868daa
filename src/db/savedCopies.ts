import AsyncStorage from '@react-native-async-storage/async-storage';
import { DERIVED_VERSION, type Delay } from '@/domain';
import { readJson, writeJson } from './storage';

const PREFIX = 'cache:';
const INDEX_KEY = 'cache-index';
const MOST_COPIES = 60;
// Browsers give a site 5 million bytes at two a character, and Android reads no row over 2 MB.
const MOST_CHARACTERS = 1_800_000;
const SETTLE_MS = 300;

/** The backend's last reply for a path, kept for the next start and for when the backend is unreachable. */
export interface SavedCopy<Data> {
    data: Data;
    delay: Delay;
    updatedAt: number;
}

type IndexEntry = [key: string, characters: number];

const unwritten = new Map<string, SavedCopy<unknown>>();
/** The keys that this run has already tried to write. */
const tried = new Set<string>();
let due: ReturnType<typeof setTimeout> | undefined;
let writing = Promise.resolve();

/** Whether a copy is old enough to show at this delay without spoiling anything. */
function spoilsNothing(copy: Omit<SavedCopy<unknown>, 'data'>, delay: Delay): boolean {
    return copy.delay >= delay || Date.now() - copy.updatedAt >= (delay - copy.delay) * 1000;
}

function checksum(text: string): string {
    let sum = 0;
    for (let index = 0; index < text.length; index++) sum = (Math.imul(sum, 31) + text.charCodeAt(index)) | 0;
    return (sum >>> 0).toString(16).padStart(8, '0');
}

async function readStored(key: string): Promise<SavedCopy<unknown> | undefined> {
    const stored = await AsyncStorage.getItem(key);
    if (stored === null) return undefined;
    const json = stored.slice(8);
    const copy = stored.startsWith(checksum(json)) && (JSON.parse(json) as SavedCopy<unknown> & { version: number });
    if (copy && copy.version === DERIVED_VERSION) return copy;
    await AsyncStorage.removeItem(key);
    return undefined;
}

/** Undefined where there is none, or where it would spoil the game. A copy that is damaged, or of another version, is dropped. */
export async function readCopy<Data>(path: string, delay: Delay): Promise<SavedCopy<Data> | undefined> {
    const copy = unwritten.get(PREFIX + path) ?? (await readStored(PREFIX + path).catch(() => undefined));
    return copy && spoilsNothing(copy, delay) ? (copy as SavedCopy<Data>) : undefined;
}

/** A path's first copy is written soon. Later ones wait for `flushCopies`, since a write on each pitch would stall the screen. */
export function saveCopy(path: string, copy: SavedCopy<unknown>): void {
    unwritten.set(PREFIX + path, copy);
    if (!tried.has(PREFIX + path)) due ??= setTimeout(flushCopies, SETTLE_MS);
}

export function dropCopy(path: string): void {
    unwritten.delete(PREFIX + path);
    writing = writing.then(() => AsyncStorage.removeItem(PREFIX + path)).catch(() => {});
}

/** For when a screen closes, or the app leaves the foreground. */
export function flushCopies(): Promise<void> {
    clearTimeout(due);
    due = undefined;
    // With the disk full the app works on, and has less to show offline.
    writing = writing.then(writeUnwritten).catch(() => unwritten.clear());
    return writing;
}

async function writeUnwritten(): Promise<void> {
    for (const [key, copy] of [...unwritten]) {
        tried.add(key);
        const json = JSON.stringify({ ...copy, version: DERIVED_VERSION });
        if (json.length <= MOST_CHARACTERS) {
            await makeRoom([key, json.length]);
            await AsyncStorage.setItem(key, checksum(json) + json);
        }
        if (unwritten.get(key) === copy) unwritten.delete(key);
    }
}

/** Puts an entry first in the index, and removes the oldest copies and any that the index does not list. */
async function makeRoom(newest: IndexEntry): Promise<void> {
    const stored = await readJson(INDEX_KEY);
    const older = Array.isArray(stored)
        ? (stored as IndexEntry[]).filter((entry) => Array.isArray(entry) && entry[0] !== newest[0])
        : [];
    let characters = 0;
    const kept = new Map([newest, ...older].slice(0, MOST_COPIES).filter(([, size]) => (characters += size) <= MOST_CHARACTERS));

    const dropped = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX) && !kept.has(key));
    if (dropped.length > 0) await AsyncStorage.multiRemove(dropped);
    await writeJson(INDEX_KEY, [...kept]);
}
