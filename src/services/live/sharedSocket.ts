import { PULSE_MS, type LiveMessage, type SharedMessage, type WatchRequest } from '@/domain';

const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 30_000;
const REWATCH_MS = 30_000;
// A socket that dies in a tunnel never closes; it only goes quiet.
const LONGEST_SILENCE_MS = 2 * PULSE_MS + 2000;

/** `silent`: nothing has come for so long that what is on screen is old. `refused`: the server will not watch this document. */
export type DropCause = 'closed' | 'silent' | 'refused';

export interface SocketListener {
    onMessage: (message: LiveMessage) => void;
    /** The socket is alive, so there has been no news since the last message. */
    onPulse: () => void;
    /** Also for each failed attempt. The watch is tried again by itself. */
    onDrop: (cause: DropCause) => void;
}

/** One socket for all the documents that the app watches. It is open while anything listens. */
export class SharedSocket {
    private readonly listeners = new Map<SocketListener, string>();
    private socket?: WebSocket;
    private failures = 0;
    /** Runs out at the next attempt to connect, or when the socket has been quiet for too long. */
    private timer?: ReturnType<typeof setTimeout>;

    constructor(private readonly address: string) {}

    /** Listens to a document until the returned function is called. */
    listen(url: string, listener: SocketListener): () => void {
        this.listeners.set(listener, url);
        // A new screen, or a network that has come back, is reason to try at once.
        if (this.socket) this.send({ watch: url });
        else this.open();
        return () => {
            this.listeners.delete(listener);
            if (this.listenersOf(url).length === 0) this.send({ unwatch: url });
            // Put off, so that a screen which takes another's place keeps the socket.
            setTimeout(() => this.listeners.size === 0 && this.close());
        };
    }

    private open(): void {
        const socket = (this.socket = new WebSocket(this.address));
        this.expectNews();
        socket.onopen = () => new Set(this.listeners.values()).forEach((url) => this.send({ watch: url }));
        socket.onmessage = ({ data }) => this.receive(JSON.parse(data as string) as SharedMessage);
        socket.onclose = () => this.drop('closed');
    }

    private close(): void {
        const { socket } = this;
        clearTimeout(this.timer);
        this.timer = this.socket = undefined;
        if (!socket) return;
        socket.onmessage = socket.onclose = null;
        // Android ignores `close` on a socket that is still connecting, and would keep it for good.
        socket.onopen = () => socket.close();
        if (socket.readyState === WebSocket.OPEN) socket.close();
    }

    private drop(cause: DropCause): void {
        this.close();
        // The jitter keeps a restarted server from meeting every fan in the same instant.
        const ceiling = Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** this.failures++);
        this.timer = setTimeout(() => this.open(), (ceiling * (1 + Math.random())) / 2);
        for (const listener of [...this.listeners.keys()]) listener.onDrop(cause);
    }

    private receive(received: SharedMessage): void {
        this.failures = 0;
        this.expectNews();
        if (received.url === undefined) return [...this.listeners.keys()].forEach((listener) => listener.onPulse());
        const { url, ...message } = received;
        if (!('error' in message)) return this.listenersOf(url).forEach((listener) => listener.onMessage(message));
        for (const listener of this.listenersOf(url)) listener.onDrop('refused');
        const { socket } = this;
        setTimeout(() => socket === this.socket && this.listenersOf(url).length > 0 && this.send({ watch: url }), REWATCH_MS);
        return undefined;
    }

    private expectNews(): void {
        clearTimeout(this.timer);
        this.timer = setTimeout(() => this.drop('silent'), LONGEST_SILENCE_MS);
    }

    private send(request: WatchRequest): void {
        if (this.socket?.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(request));
    }

    private listenersOf(url: string): SocketListener[] {
        return [...this.listeners].flatMap(([listener, watched]) => (watched === url ? [listener] : []));
    }
}
