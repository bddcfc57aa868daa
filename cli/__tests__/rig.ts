import { mkdirSync, mkdtempSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import type { GameDocument } from '@/domain';
import { createFeedClient, type WriterOptions } from '../../feeds/feedClient';
import { startServer, type RunningServer } from '../../server';

export const KEY = 'test-key';
export const never = new AbortController().signal;

/** New for each test: a server, a folder, and all that the commands print. */
export const rig = {} as { server: RunningServer; folder: string; printed: string[] };

export const client = (options: WriterOptions & { key?: string } = {}) =>
    createFeedClient({ url: rig.server.url, key: KEY, ...options });
export const gameOf = (id: string) => client().get<GameDocument>(`/games/${id}`);

export function write(name: string, contents: string | Buffer, writtenAt = new Date()): string {
    const path = join(rig.folder, name);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, contents);
    utimesSync(path, writtenAt, writtenAt);
    return path;
}

export async function until(condition: () => unknown): Promise<void> {
    while (!(await Promise.resolve(condition()).catch(() => false))) await sleep(20);
}

beforeEach(async () => {
    Object.assign(rig, { server: await startServer({ feedKey: KEY }), folder: mkdtempSync(join(tmpdir(), 'cli-')), printed: [] });
    for (const level of ['log', 'error'] as const) jest.spyOn(console, level).mockImplementation((line) => rig.printed.push(line));
});

afterEach(async () => {
    jest.restoreAllMocks();
    await rig.server.close();
    rmSync(rig.folder, { recursive: true });
});
