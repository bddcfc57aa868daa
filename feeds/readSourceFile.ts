import { readFile, stat } from 'node:fs/promises';
import { gunzipSync } from 'node:zlib';
import Encoding from 'encoding-japanese';
import { UnreadableFile } from './source';
import type { SourceFile } from './source';

const MAX_MEGABYTES = 128;
export const MAX_FILE_BYTES = MAX_MEGABYTES * 2 ** 20;
export const TOO_LARGE = `it is larger than ${MAX_MEGABYTES} MB`;
const GZIP_MARK = Buffer.from([0x1f, 0x8b]);
/** What Excel saves. Given no list, the library takes any bytes for something, and names come out garbled. */
const ENCODINGS: Encoding.Encoding[] = ['UTF8', 'UTF16', 'SJIS'];

const CAUSES: Record<string, string> = {
    ENOENT: 'there is no such file',
    EACCES: 'permission is denied',
    ERR_BUFFER_TOO_LARGE: `${TOO_LARGE} once unzipped`,
    Z_BUF_ERROR: 'the gzip data is cut short',
    Z_DATA_ERROR: 'the gzip data is damaged',
};

function unreadable(error: unknown): UnreadableFile {
    const { code = '', message } = error as NodeJS.ErrnoException;
    return new UnreadableFile(CAUSES[code] ?? message, { cause: error });
}

/** Unzips and decodes. Throws an `UnreadableFile` that names the cause. */
export function textOf(stored: Buffer): string {
    try {
        const bytes = stored.subarray(0, 2).equals(GZIP_MARK) ? gunzipSync(stored, { maxOutputLength: MAX_FILE_BYTES }) : stored;
        if (bytes.length === 0) return '';
        const from = Encoding.detect(bytes, ENCODINGS);
        if (!from) throw new Error('it is not UTF-8, UTF-16 or Shift_JIS text; save it as UTF-8');
        return Encoding.convert(bytes, { from, to: 'UNICODE', type: 'string' }).replace(/^\uFEFF/, '');
    } catch (error) {
        throw unreadable(error);
    }
}

/** Throws an `UnreadableFile` that names the cause. */
export async function readSourceFile(path: string): Promise<SourceFile> {
    try {
        const stats = await stat(path);
        if (!stats.isFile()) throw new Error('it is not a regular file');
        if (stats.size > MAX_FILE_BYTES) throw new Error(TOO_LARGE);
        return { path, text: textOf(await readFile(path)), writtenAt: Math.floor(stats.mtimeMs) };
    } catch (error) {
        throw unreadable(error);
    }
}
