import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { applyPatch, type Operation } from 'rfc6902';
import { WebSocket } from 'ws';
import type { LiveMessage, Revisioned } from '@/domain';
import { clientOf } from './testServer';

const PATIENCE_MS = 15_000;

export async function eventually(what: string, isMet: () => unknown, patienceMs = PATIENCE_MS): Promise<void> {
    const deadline = performance.now() + patienceMs;
    while (!(await isMet())) {
        if (performance.now() > deadline) throw new Error(`Gave up waiting for ${what}`);
        await sleep(10);
    }
}

export async function openSocket(url: string, onMessage: (text: string) => void = () => {}): Promise<WebSocket> {
    const socket = new WebSocket(url.replace(/^http/, 'ws'));
    socket.on('message', (data) => onMessage(String(data)));
    await once(socket, 'open');
    return socket.on('error', () => {});
}

interface Follower<Document> {
    /** Loaded once, and changed only by patches since. */
    document: Document;
    messages: LiveMessage[];
    socket: WebSocket;
    /** Waits until patches have made it the revision that a fresh load gives, and gives that load. */
    catchUp(): Promise<Document>;
}

/** Watches a live document as a screen does, but never reloads, so that a missing or wrong patch shows. */
export async function follow<Document extends Revisioned>(serverUrl: string, path: string): Promise<Follower<Document>> {
    const load = (): Promise<Document> => clientOf(serverUrl).get<Document>(path);
    const document = await load();
    const messages: LiveMessage[] = [];
    const socket = await openSocket(serverUrl + path, (text) => {
        messages.push(JSON.parse(text));
        const message: LiveMessage = JSON.parse(text);
        if (!('patch' in message) || message.from !== document.revision) return;
        if (applyPatch(document, message.patch as Operation[]).every((failure) => !failure)) document.revision = message.revision;
    });
    await eventually('the first message', () => messages.length > 0);

    async function catchUp(): Promise<Document> {
        const fresh = await load();
        await eventually(`revision ${fresh.revision} of ${path}`, () => document.revision === fresh.revision);
        return fresh;
    }
    return { document, messages, socket, catchUp };
}
