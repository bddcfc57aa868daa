import { chunksOf } from '@/domain';
import { FEED_LIMITS } from '@/domain/schemas';
import type { BatchReceipt, GameUpdate, RosterEntry } from '@/domain/schemas';
import { PassingFault } from './retry';

const TIMEOUT_MS = 120_000;

/** Each call throws a `PassingFault` where the same call may work later, and a `FeedRefusal` where it will not. */
export interface FeedClient {
    /** One batch of at most `FEED_LIMITS.gamesPerBatch` updates, which lands whole or not at all. */
    sendGames(updates: GameUpdate[]): Promise<BatchReceipt>;
    /** Any number of entries; they go in as many batches as it takes. */
    sendRoster(entries: RosterEntry[]): Promise<void>;
    removeGame(id: string): Promise<void>;
    post<Reply = unknown>(path: string, body: unknown): Promise<Reply>;
    get<Reply = unknown>(path: string): Promise<Reply>;
}

export interface WriterOptions {
    /** The name under which it holds its games against other writers. */
    writer?: string;
    /** Takes a game that another writer holds, but never takes one back, so that two writers cannot fight over it for ever. */
    takeOver?: boolean;
}

interface ClientOptions extends WriterOptions {
    url: string;
    /** A function is asked at each write, so that a server with a new key can be fed too. */
    key: string | (() => string);
}

/** The server answered, and said no. */
export class FeedRefusal extends Error {
    constructor(
        readonly status: number,
        message: string,
        readonly code?: string
    ) {
        super(message);
    }
}

export const isOtherWriter = (error: unknown): error is FeedRefusal =>
    error instanceof FeedRefusal && error.code === 'other_writer';

function parseReply(text: string): { error?: { code?: string; message?: string } } | undefined {
    try {
        return JSON.parse(text || '{}');
    } catch {
        return undefined;
    }
}

export function createFeedClient({ url, key, writer, takeOver }: ClientOptions): FeedClient {
    const root = url.replace(/\/+$/, '');
    const ownGameIds = new Set<string>();

    async function exchange(path: string, request: RequestInit): Promise<{ status: number; ok: boolean; text: string }> {
        try {
            // A redirect is never followed, since it would carry the games elsewhere.
            const response = await fetch(root + path, { ...request, redirect: 'manual', signal: AbortSignal.timeout(TIMEOUT_MS) });
            return { status: response.status, ok: response.ok, text: await response.text() };
        } catch (cause) {
            throw new PassingFault(`No server answers at ${root}. Start one with "serve", or set API_URL.`, { cause });
        }
    }

    async function call<Reply>(path: string, request: RequestInit): Promise<Reply> {
        const { status, ok, text } = await exchange(path, request);
        const reply = parseReply(text);
        if (ok && reply) return reply as Reply;
        const message = reply?.error?.message ?? `${root + path} answered ${status}, but not as the feed API does`;
        throw status >= 500 || status === 429 ? new PassingFault(message) : new FeedRefusal(status, message, reply?.error?.code);
    }

    const callWithKey = async <Reply>(method: string, path: string, body?: unknown): Promise<Reply> =>
        call(path, {
            method,
            headers: { authorization: `Bearer ${typeof key === 'string' ? key : key()}`, 'content-type': 'application/json' },
            body: JSON.stringify(body),
        });
    const post = <Reply>(path: string, body: unknown): Promise<Reply> => callWithKey('POST', path, body);

    return {
        post,
        get: (path) => (path.startsWith('/feed/') ? callWithKey('GET', path) : call(path, {})),
        removeGame: (id) => callWithKey('DELETE', `/feed/games/${encodeURIComponent(id)}`),
        async sendGames(games) {
            const receipt = await post<BatchReceipt>('/feed/games', { games, writer }).catch((error: unknown) => {
                if (!takeOver || !isOtherWriter(error) || games.some(({ id }) => ownGameIds.has(id))) throw error;
                return post<BatchReceipt>('/feed/games', { games, writer, takeOver });
            });
            for (const { id, events } of games) if (takeOver && events) ownGameIds.add(id);
            return receipt;
        },
        async sendRoster(entries) {
            for (const players of chunksOf(entries, FEED_LIMITS.rosterEntriesPerBatch)) await post('/feed/players', { players });
        },
    };
}
