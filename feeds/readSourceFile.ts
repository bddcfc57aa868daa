import { readFile, stat } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import { UnreadableFile } from './source';
import type { SourceFile } from './source';

const MAX_MEGABYTES = 128;
const MAX_BYTES = MAX_MEGABYTES * 2 ** 20;
const TOO_LARGE = `it is larger than ${MAX_MEGABYTES} MB`;

const CAUSES: Record<string, string> = {
    ENOENT: 'there is no such file',
    EACCES: 'permission is denied',
    ERR_BUFFER_TOO_LARGE: `${TOO_LARGE} once unzipped`,
    ERR_ENCODING_INVALID_ENCODED_DATA: 'it is not UTF-8 text; save it as UTF-8',
    Z_BUF_ERROR: 'the gzip data is cut short',
    Z_DATA_ERROR: 'it is named .gz, but is damaged or not gzip data',
};

/** Throws an `UnreadableFile` that names the cause. */
export async function readSourceFile(path: string): Promise<SourceFile> {
    try {
        const stats = await stat(path);
        if (!stats.isFile()) throw new Error('it is not a regular file');
        if (stats.size > MAX_BYTES) throw new Error(TOO_LARGE);
        const stored = await readFile(path);
        const bytes = /\.gz$/i.test(path) ? gunzipSync(stored, { maxOutputLength: MAX_BYTES }) : stored;
        return { path, text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
    } catch (error) {
        const { code = '', message } = error as NodeJS.ErrnoException;
        throw new UnreadableFile(CAUSES[code] ?? message, { cause: error });
    }
}
