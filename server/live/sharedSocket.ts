import { z } from 'zod';
import type { WatchRequest } from '@/domain';
import type { Limits } from '../config/limits';
import { ApiError } from '../http';
import { encode, type Watcher } from './watcher';

const PULSE = encode({});
const POLICY_VIOLATION = 1008;

const requestSchema: z.ZodType<WatchRequest> = z.union([z.object({ watch: z.string() }), z.object({ unwatch: z.string() })]);

/** Starts a watch and gives what ends it, or nothing if it was refused. */
type Watch = (url: string) => Promise<(() => void) | undefined>;

function requestIn(text: string): WatchRequest | undefined {
    try {
        return requestSchema.parse(JSON.parse(text));
    } catch {
        return undefined;
    }
}

/** Does what a client asks on the shared socket, in the order asked. */
export function serveSharedSocket(watcher: Watcher, watch: Watch, limits: Limits): void {
    const { socket } = watcher;
    const watches = new Map<string, () => void>();
    let handled = Promise.resolve();
    let waiting = 0;

    async function handle(request: WatchRequest): Promise<void> {
        const url = 'watch' in request ? request.watch : request.unwatch;
        watches.get(url)?.();
        watches.delete(url);
        if ('unwatch' in request || !watcher.isOpen) return;
        if (watches.size >= limits.watchesPerSocket) {
            const message = `A socket watches at most ${limits.watchesPerSocket} documents.`;
            return watcher.refuse(url, new ApiError(429, 'too_many_watches', message));
        }
        const leave = await watch(url);
        if (leave) watches.set(url, leave);
    }

    watcher.every(limits.pulseMs, () => watcher.send(PULSE));
    socket.on('message', (data) => {
        const request = requestIn(String(data));
        if (!request) return socket.close(POLICY_VIOLATION, 'Send {"watch": url} or {"unwatch": url}.');
        if (++waiting > 4 * limits.watchesPerSocket) return socket.close(POLICY_VIOLATION, 'Too many requests at once.');
        handled = handled.then(() => handle(request)).finally(() => waiting--);
    });
    socket.on('close', () => void handled.then(() => watches.forEach((leave) => leave())));
}
