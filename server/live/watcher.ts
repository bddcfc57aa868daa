import type { Duplex } from 'node:stream';
import { WebSocket } from 'ws';
import { PING } from './frames';

/** One fan's socket. `ws` reads it and closes it, and with compression off it holds back nothing that a write could overtake. */
export class Watcher {
    private owesPong = false;

    constructor(
        readonly socket: WebSocket,
        private readonly connection: Duplex,
        private readonly backlogBytes: number
    ) {
        socket.on('pong', () => (this.owesPong = false));
    }

    send(frames: Buffer): void {
        if (this.connection.writableLength > this.backlogBytes) this.socket.terminate();
        else if (this.socket.readyState === WebSocket.OPEN) this.connection.write(frames);
    }

    /** Sends the message with a ping, or drops the socket if the last ping is still unanswered. */
    beat(message: Buffer): void {
        if (this.owesPong) this.socket.terminate();
        else this.send(Buffer.concat([message, PING]));
        this.owesPong = true;
    }
}
