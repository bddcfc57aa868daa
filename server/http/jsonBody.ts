import { hash } from 'node:crypto';
import type { IncomingMessage, OutgoingHttpHeaders, ServerResponse } from 'node:http';
import { gzipSync } from 'node:zlib';

const GZIP_FROM_BYTES = 1024;
const ACCEPTS_GZIP = /\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))/i;

/** RFC 9110's weak comparison, in which `W/` counts for nothing. Some proxies add or strip it. */
function isAmong(etag: string, ifNoneMatch = ''): boolean {
    const tags: string[] = ifNoneMatch.match(/"[^"]*"/g) ?? [];
    return ifNoneMatch.trim() === '*' || tags.includes(etag.replace(/^W\//, ''));
}

/** A reply that is serialised once and compressed at most once, however many receive it. */
export class JsonBody {
    readonly plain: Buffer;
    private readonly etag: string;
    private gzipped?: Buffer;

    /** The tag is weak, since the plain and the compressed reply share it. By default it comes from the content. */
    constructor(value: unknown, etag?: string) {
        this.plain = Buffer.from(JSON.stringify(value));
        this.etag = etag ?? `W/"${hash('sha1', this.plain, 'base64url')}"`;
    }

    /** Answers 200, or 304 to a client that has it already. */
    send(request: IncomingMessage, response: ServerResponse, otherHeaders?: OutgoingHttpHeaders): void {
        const headers: OutgoingHttpHeaders = {
            ...otherHeaders,
            etag: this.etag,
            'cache-control': 'no-cache',
            // Without this, going back to a screen that shares its address with a call would show the cached JSON.
            vary: 'Accept, Accept-Encoding',
        };
        // Express's own check gives up on `Cache-Control: no-cache`, which `fetch` adds to every conditional request.
        if (isAmong(this.etag, request.headers['if-none-match'])) {
            response.writeHead(304, headers).end();
            return;
        }
        let bytes = this.plain;
        if (bytes.length >= GZIP_FROM_BYTES && ACCEPTS_GZIP.test(request.headers['accept-encoding'] ?? '')) {
            bytes = this.gzipped ??= gzipSync(bytes);
            headers['content-encoding'] = 'gzip';
        }
        headers['content-type'] = 'application/json; charset=utf-8';
        headers['content-length'] = bytes.length;
        response.writeHead(200, headers).end(bytes);
    }
}

/** Sends JSON with an ETag and gzip. To send the same thing many times, keep a `JsonBody`. */
export function sendJson(request: IncomingMessage, response: ServerResponse, value: unknown): void {
    new JsonBody(value).send(request, response);
}
