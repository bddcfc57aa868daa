import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import type { BatchReceipt, GameUpdate, NewScorer } from '@/domain';
import { startServer, type RunningServer, type ServerOptions } from '../server';

export const TEST_FEED_KEY = 'test-feed-key';

export interface Reply<Body> {
    status: number;
    headers: Headers;
    body: Body;
}

/** Calls to a running server. */
export interface TestClient {
    request<Body = unknown>(path: string, init?: RequestInit): Promise<Reply<Body>>;
    /** With the feed key, unless the headers say otherwise. */
    post<Body = unknown>(path: string, body: unknown, headers?: Record<string, string>): Promise<Reply<Body>>;
    /** These two throw unless the answer is 200. */
    get<Body = unknown>(path: string): Promise<Body>;
    feed(...games: GameUpdate[]): Promise<BatchReceipt['games']>;
    /** Gives the new code. */
    addScorer(name: string): Promise<string>;
}

export interface TestServer extends RunningServer, TestClient {
    /** It stands still until a test moves it. */
    clock: { now: number };
}

function bodyOf<Body>({ status, body }: Reply<Body>): Body {
    if (status !== 200) throw new Error(`The server answered ${status}: ${JSON.stringify(body)}`);
    return body;
}

export function clientOf(url: string, feedKey: string = TEST_FEED_KEY): TestClient {
    async function request<Body>(path: string, init?: RequestInit): Promise<Reply<Body>> {
        const response = await fetch(url + path, init);
        const text = await response.text();
        const isJson = text && response.headers.get('content-type')?.includes('json');
        return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
    }
    const post = <Body>(path: string, body: unknown, headers?: Record<string, string>): Promise<Reply<Body>> =>
        request(path, {
            method: 'POST',
            headers: { authorization: `Bearer ${feedKey}`, 'content-type': 'application/json', ...headers },
            body: JSON.stringify(body),
        });
    return {
        request,
        post,
        get: async <Body>(path: string) => bodyOf(await request<Body>(path)),
        feed: async (...games) => bodyOf(await post<BatchReceipt>('/feed/games', { games })).games,
        addScorer: async (name) => bodyOf(await post<NewScorer>('/feed/scorers', { name })).code,
    };
}

async function administer(url: string, statement: string): Promise<void> {
    const client = new Client(url);
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

/** An empty database beside the one at `adminUrl`. */
export async function createDatabase(adminUrl: string): Promise<{ url: string; drop(): Promise<void> }> {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    await administer(adminUrl, `create database ${name}`);
    const url = Object.assign(new URL(adminUrl), { pathname: `/${name}` }).href;
    return { url, drop: () => administer(adminUrl, `drop database ${name} with (force)`) };
}

/**
 * A real server on an empty database: SQLite in memory, or PostgreSQL when `TEST_DATABASE_URL` is set. Its clock stands at
 * 19:00 in Japan on the day of `scorebook()`'s games. Close it after the test.
 */
export async function startTestServer(options: ServerOptions = {}): Promise<TestServer> {
    const adminUrl = options.dataDir || options.databaseUrl ? undefined : process.env.TEST_DATABASE_URL;
    const database = adminUrl ? await createDatabase(adminUrl) : undefined;
    const clock = { now: Date.parse('2027-07-10T10:00:00Z') };
    const defaults = { databaseUrl: database?.url, feedKey: TEST_FEED_KEY, logLevel: 'error' as const, clock: () => clock.now };
    const server = await startServer({ ...defaults, ...options });
    let closing: Promise<void> | undefined;
    const close = (): Promise<void> => (closing ??= server.close().then(database?.drop));
    return { ...server, ...clientOf(server.url, server.feedKey), clock, close };
}
