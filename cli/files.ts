import { readdir, realpath, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { addressesAt, isAddress, labelOf, Site } from '../feeds/address';
import { mlbSource } from '../feeds/mlb';
import { npbSource } from '../feeds/npb';
import { readSourceFile } from '../feeds/readSourceFile';
import { retry } from '../feeds/retry';
import { parseJson, UnreadableFile } from '../feeds/source';
import type { Source, SourceFile } from '../feeds/source';

const SOURCES: Source[] = [mlbSource, npbSource];
const DATA_FILE = /\.(json|csv|tsv)(\.gz)?$/i;
const JSON_FILE = /\.json(\.gz)?$/i;
const DOWNLOAD_RETRIES = { tries: 3, waitMs: 1000 };

export interface FoundFile {
    /** For an address, the part that may be printed. */
    path: string;
    address?: URL;
    /** Named on the command line, not merely found in a folder. */
    isNamed: boolean;
    /** Changes whenever the file is written or replaced. */
    stamp: string;
}

export interface OpenedFile {
    source: Source;
    file: SourceFile;
}

/** An address stands for one file, or for two days' if it holds `{date}`. */
export const filesAt = (template: string): FoundFile[] =>
    addressesAt(template, Date.now()).map((address) => ({ path: labelOf(address), address, isNamed: true, stamp: '' }));

/** Files in folders at any depth, by name, without the hidden ones. One that cannot be reached is listed, and fails when opened. */
export async function findFiles(paths: string[]): Promise<FoundFile[]> {
    const found = new Map<string, FoundFile>();
    const folders = new Set<string>();

    async function visit(path: string, isNamed: boolean): Promise<void> {
        try {
            const stats = await stat(path);
            if (!stats.isDirectory()) {
                found.set(path, { path, isNamed, stamp: [stats.ino, stats.size, stats.mtimeMs, stats.ctimeMs].join() });
                return;
            }
            // A link can lead back to a folder above it.
            const folder = await realpath(path);
            if (folders.has(folder)) return;
            folders.add(folder);
            const names = (await readdir(path)).filter((name) => !name.startsWith('.')).sort();
            for (const name of names) await visit(join(path, name), false);
        } catch {
            found.set(path, { path, isNamed: true, stamp: 'out of reach' });
        }
    }

    for (const path of paths) if (!isAddress(path)) await visit(path, true);
    return [...found.values(), ...paths.filter(isAddress).flatMap(filesAt)];
}

/** A truncated feed must be reported as damaged, not skipped as another kind of file. */
function refuseIfDamaged({ path, text }: SourceFile): void {
    if (DATA_FILE.test(path) && text.trim() === '') throw new UnreadableFile('it is empty');
    if (JSON_FILE.test(path)) parseJson(text);
}

/** Null for another kind of file that merely lies in a folder. Throws an `UnreadableFile`. */
export function recognise(file: SourceFile, isNamed: boolean): OpenedFile | null {
    const source = SOURCES.find((candidate) => candidate.claims(file));
    if (source) return { source, file };
    refuseIfDamaged(file);
    if (isNamed) throw new UnreadableFile(`it is no kind of ${SOURCES.map(({ name }) => name).join(' or ')} file that can be read`);
    return null;
}

async function download(address: URL, signal: AbortSignal): Promise<SourceFile | undefined> {
    const site = new Site(address);
    return (await retry(() => site.get(address, undefined, signal), { ...DOWNLOAD_RETRIES, signal }))?.file;
}

/** Reads a file from its path or address, and recognises it. */
export async function openFile(
    { path, address, isNamed }: Omit<FoundFile, 'stamp'>,
    stop = new AbortController().signal
): Promise<OpenedFile | null> {
    const file = await (address ? download(address, stop) : readSourceFile(path)).catch((error: unknown) => {
        if (isNamed || DATA_FILE.test(path)) throw error;
    });
    return file ? recognise(file, isNamed) : null;
}

export const describeSkipped = (path: string): string => `${path}: skipped, as it holds no games or players`;
export const describeFailure = (path: string, error: unknown): string => `${path}: cannot be read: ${(error as Error).message}`;
