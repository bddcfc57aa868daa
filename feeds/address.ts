import { hash } from 'node:crypto';
import { unescape } from 'node:querystring';
import { setTimeout as sleep } from 'node:timers/promises';
import { addDays, japanDate } from '@/domain';
import { MAX_FILE_BYTES, textOf, TOO_LARGE } from './readSourceFile';
import { PassingFault } from './retry';
import { UnreadableFile } from './source';
import type { SourceFile } from './source';

const SILENCE_MS = 10_000;
const WHOLE_REPLY_MS = 5 * 60_000;
const LONGEST_RETRY_AFTER_MS = 3_600_000;
const MOST_REDIRECTS = 5;

/** What lets a later request ask only for a change. */
export interface Edition {
    etag: string | null;
    lastModified: string | null;
    /** For a server that sends neither an ETag nor a date. */
    digest: string;
}

export const isAddress = (path: string): boolean => /^[a-z]{2,}:\/\//i.test(path);

function parseAddress(text: string): URL {
    // The text is not repeated, since it may hold a password.
    if (!/^https?:/i.test(text) || !URL.canParse(text)) {
        throw new Error('An address is malformed. Write it like https://example.com/games.json');
    }
    return new URL(text);
}

/**
 * What an address stands for at a time. `{date}` is both yesterday and today in Japan, since America's games of one date are played
 * on Japan's next, and Japan's own can pass midnight.
 */
export function addressesAt(template: string, now: number): URL[] {
    const dates = template.includes('{date}') ? [addDays(japanDate(now), -1), japanDate(now)] : [''];
    return dates.map((date) => parseAddress(template.replaceAll('{date}', date)));
}

/** Fit to print: no user name or password, and no value in the query but a date. */
export function labelOf({ origin, pathname, searchParams }: URL): string {
    const query = [...searchParams].map(([name, value]) =>
        value ? `${name}=${/^\d{4}-\d\d-\d\d$/.test(value) ? value : '…'}` : '…'
    );
    return origin + pathname + (query.length > 0 ? `?${query.join('&')}` : '');
}

/** Seconds, or a date. */
function retryAfterMs(header: string | null): number {
    const ms = /^\d+$/.test(header ?? '') ? Number(header) * 1000 : Date.parse(header ?? '') - Date.now();
    return Math.min(ms || 0, LONGEST_RETRY_AFTER_MS);
}

/** The server at an operator's address. Nothing that it says can lead a request, or its password, to another origin. */
export class Site {
    private quietUntil = 0;

    constructor(
        private readonly home: URL,
        private readonly silenceMs = SILENCE_MS
    ) {}

    /** Undefined for a link that leads elsewhere. */
    resolve(href: string, base: URL): URL | undefined {
        const url = URL.canParse(href, base.href) ? new URL(href, base) : undefined;
        return url?.origin === this.home.origin ? url : undefined;
    }

    /** Null if it is still the known edition. Throws a `PassingFault` or an `UnreadableFile`. */
    async get(url: URL, known: Edition | undefined, stop: AbortSignal): Promise<{ file: SourceFile; edition: Edition } | null> {
        if (this.quietUntil > Date.now()) await sleep(this.quietUntil - Date.now(), undefined, { signal: stop });
        const { headers, body } = await this.download(url, known, stop);
        if (!body) return null;
        const edition = { etag: headers.get('etag'), lastModified: headers.get('last-modified'), digest: hash('sha1', body) };
        if (edition.digest === known?.digest) return null;
        const writtenAt = Math.min(Date.parse(edition.lastModified ?? '') || Infinity, Date.now());
        return { file: { path: labelOf(url), text: textOf(body), writtenAt }, edition };
    }

    private async download(url: URL, known: Edition | undefined, stop: AbortSignal): Promise<{ headers: Headers; body?: Buffer }> {
        const ending = new AbortController();
        const end = (): void => ending.abort();
        const [silence, deadline] = [setTimeout(end, this.silenceMs), setTimeout(end, WHOLE_REPLY_MS)];
        stop.addEventListener('abort', end);
        try {
            stop.throwIfAborted();
            const response = await this.request(url, known, ending.signal);
            if (response.status === 304) return { headers: response.headers };
            this.checkStatus(response);
            return { headers: response.headers, body: await readBody(response, () => silence.refresh()) };
        } catch (error) {
            if (error instanceof UnreadableFile || error instanceof PassingFault) throw error;
            const { code = 'no answer' } = ((error as Error).cause ?? {}) as NodeJS.ErrnoException;
            throw new PassingFault(ending.signal.aborted ? 'it did not answer in time' : `the connection failed (${code})`);
        } finally {
            for (const timer of [silence, deadline]) clearTimeout(timer);
            stop.removeEventListener('abort', end);
            // Lets go of a reply that was not read to its end.
            end();
        }
    }

    private async request(first: URL, known: Edition | undefined, signal: AbortSignal): Promise<Response> {
        const { username, password } = this.home;
        const headers = {
            ...((username || password) && {
                authorization: `Basic ${Buffer.from(unescape(`${username}:${password}`)).toString('base64')}`,
            }),
            // A date is only exact to the second, so it is the second choice.
            ...(known?.etag ? { 'if-none-match': known.etag } : known?.lastModified && { 'if-modified-since': known.lastModified }),
        };
        let url = first;
        for (let redirects = 0; redirects <= MOST_REDIRECTS; redirects++) {
            const response = await fetch(url.origin + url.pathname + url.search, { headers, signal, redirect: 'manual' });
            const location = response.headers.get('location');
            if (response.ok || response.status >= 400 || !location) return response;
            const next = this.resolve(location, url);
            if (!next) throw new UnreadableFile('it redirects to another site; give the address that it leads to');
            url = next;
        }
        throw new UnreadableFile('it redirects too often');
    }

    private checkStatus({ ok, status, headers }: Response): void {
        if (ok) return;
        this.quietUntil = Math.max(this.quietUntil, Date.now() + retryAfterMs(headers.get('retry-after')));
        const mayPass = status >= 500 || status === 408 || status === 429;
        throw new (mayPass ? PassingFault : UnreadableFile)(`it answered ${status}`);
    }
}

async function readBody({ headers, body }: Response, onData: () => void): Promise<Buffer> {
    if (Number(headers.get('content-length')) > MAX_FILE_BYTES) throw new UnreadableFile(TOO_LARGE);
    const chunks: Uint8Array[] = [];
    let size = 0;
    for await (const chunk of body ?? []) {
        onData();
        size += chunk.length;
        if (size > MAX_FILE_BYTES) throw new UnreadableFile(TOO_LARGE);
        chunks.push(chunk);
    }
    return Buffer.concat(chunks);
}
