import { WebSocket } from 'ws';
import type { WatchRefusal } from '@/domain';
import type { Limits } from '../config/limits';

export const encode = (message: object): Buffer => Buffer.from(JSON.stringify(message));

/** One client's socket. It is dropped if it stops reading, or leaves a ping unanswered until the next. */
export class Watcher {
    constructor(
        readonly socket: WebSocket,
        private readonly limits: Limits
    ) {
        let owesPong = false;
        socket.on('pong', () => (owesPong = false)).on('error', () => {});
        this.every(limits.heartbeatMs, () => {
            if (owesPong) socket.terminate();
            else socket.ping();
            owesPong = true;
        });
    }

    get isOpen(): boolean {
        return this.socket.readyState === WebSocket.OPEN;
    }

    /** Each socket has timers of its own. One for all would send to everyone at once, and delay a pitch that came just then. */
    every(intervalMs: number, act: () => void): void {
        const timer = setInterval(act, intervalMs);
        this.socket.once('close', () => clearInterval(timer));
    }

    send(message: Buffer): void {
        if (this.socket.bufferedAmount > this.limits.socketBacklogBytes) this.socket.terminate();
        else if (this.isOpen) this.socket.send(message, { binary: false });
    }

    /** A socket on the document's own URL has no `url` and nothing else to carry, so it is closed. */
    refuse(url: string | undefined, { code, message }: WatchRefusal['error']): void {
        if (url === undefined) this.socket.close();
        else this.send(encode({ url, error: { code, message } }));
    }
}
