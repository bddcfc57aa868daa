import { FEED_LIMITS } from '@/domain/schemas';
import type { BatchReceipt, GameUpdate, RosterEntry } from '@/domain/schemas';

const TIMEOUT_MS = 120_000;

export interface FeedClient {
    /** One batch of at most `FEED_LIMITS.gamesPerBatch` updates, which lands whole or not at all. */
    sendGames(updates: GameUpdate[]): Promise<BatchReceipt>;
    /** Any number of entries; they go in as many batches as it takes. */
    sendRoster(entries: RosterEntry[]): Promise<void>;
    post<Reply = unknown>(path: string, body: unknown): Promise<Reply>;
    get<Reply = unknown>(path: string): Promise<Reply>;
}

/** The server answered, and said no. */
export class FeedRefusal extends Error {
    constructor(
        readonly status: number,
        message: string
    ) {
        super(message);
    }
}

export class ServerUnreachable extends Error {
    constructor(url: string, cause: unknown) {
        super(`No server answers at ${url}. Start one with "serve", or set API_URL.`, { cause });
    }
}

function parseReply(text: string): { error?: { message?: string } } | undefined {
    try {
        return JSON.parse(text || '{}');
    } catch {
        return undefined;
    }
}

/** A key given as a function is asked for at each write, so that a server with a new one can be fed too. */
export function createFeedClient({ url, key }: { url: string; key: string | (() => string) }): FeedClient {
    const root = url.replace(/\/+$/, '');

    async function exchange(path: string, request: RequestInit): Promise<{ status: number; ok: boolean; text: string }> {
        try {
            // A redirect is never followed, since it would carry the games elsewhere.
            const response = await fetch(root + path, { ...request, redirect: 'manual', signal: AbortSignal.timeout(TIMEOUT_MS) });
            return { status: response.status, ok: response.ok, text: await response.text() };
        } catch (cause) {
            throw new ServerUnreachable(root, cause);
        }
    }

    async function call<Reply>(path: string, request: RequestInit): Promise<Reply> {
        const { status, ok, text } = await exchange(path, request);
        const reply = parseReply(text);
        if (ok && reply) return reply as Reply;
        throw new FeedRefusal(status, reply?.error?.message ?? `${root + path} answered ${status}, but not as the feed API does`);
    }

    const post = async <Reply>(path: string, body: unknown): Promise<Reply> =>
        call(path, {
            method: 'POST',
            headers: { authorization: `Bearer ${typeof key === 'string' ? key : key()}`, 'content-type': 'application/json' },
            body: JSON.stringify(body),
        });

    return {
        post,
        get: (path) => call(path, {}),
        sendGames: (games) => post('/feed/games', { games }),
        async sendRoster(entries) {
            for (let start = 0; start < entries.length; start += FEED_LIMITS.rosterEntriesPerBatch) {
                await post('/feed/players', { players: entries.slice(start, start + FEED_LIMITS.rosterEntriesPerBatch) });
            }
        },
    };
}
