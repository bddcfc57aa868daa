import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { WebSocket } from 'ws';
import type { LiveMessage } from '@/domain';
import type { DocumentSource } from '../context';
import type { DocumentCache, Edition } from '../services/documentCache';
import { diffDocuments } from './diff';

const SENDS_PER_TURN = 500;
const RETRY_MS = 1000;
// Past this, a reload is less to download, since that is compressed.
const LARGEST_PATCH_BYTES = 32 * 1024;

interface ChannelParts {
    epoch: string;
    cache: DocumentCache;
    logger: Logger;
    backlogBytes: number;
}

const encode = (message: LiveMessage): Buffer => Buffer.from(JSON.stringify(message));

function contentOf({ body }: Edition): object {
    const { revision: _revision, ...content } = JSON.parse(body.plain.toString());
    return content;
}

/** The sockets that watch one document. Each message is encoded once, and reaches each socket in order. */
export class Channel {
    readonly sockets = new Set<WebSocket>();
    /** When the document will next change by the clock alone. */
    dueAt = Infinity;
    private revision: number;
    private content: object;
    private isUpdating = false;
    private isBehind = false;
    private sending: Promise<void> = Promise.resolve();

    constructor(
        readonly source: DocumentSource,
        edition: Edition,
        private readonly parts: ChannelParts
    ) {
        this.revision = edition.revision;
        this.content = contentOf(edition);
    }

    join(socket: WebSocket): void {
        this.sockets.add(socket);
        this.send(socket, this.standing());
    }

    heartbeat(): Promise<void> {
        return this.broadcast(this.standing(), (socket) => socket.ping());
    }

    /** Changes that come while a patch is going out are sent together in the next. */
    async update(): Promise<void> {
        this.isBehind = true;
        if (this.isUpdating) return;
        this.isUpdating = true;
        try {
            while (this.isBehind && this.sockets.size > 0) {
                this.isBehind = false;
                this.dueAt = Infinity;
                await this.publish(await this.parts.cache.current(this.source));
            }
        } catch (error) {
            this.parts.logger.warn({ err: error, document: this.source.key }, 'could not update a watched document');
            setTimeout(() => void this.update(), RETRY_MS).unref();
        } finally {
            this.isUpdating = false;
        }
    }

    private async publish(edition: Edition): Promise<void> {
        this.dueAt = edition.expiresAt;
        if (edition.revision === this.revision) return;
        const content = contentOf(edition);
        const patch = encode({ from: this.revision, revision: edition.revision, patch: diffDocuments(this.content, content) });
        this.revision = edition.revision;
        this.content = content;
        await this.broadcast(patch.length <= LARGEST_PATCH_BYTES ? patch : this.standing());
    }

    private standing(): Buffer {
        return encode({ epoch: this.parts.epoch, revision: this.revision });
    }

    private broadcast(message: Buffer, afterEach?: (socket: WebSocket) => void): Promise<void> {
        // Whoever joins from here on is told of this revision on joining.
        const recipients = [...this.sockets];
        return (this.sending = this.sending.then(async () => {
            for (const [index, socket] of recipients.entries()) {
                if (index > 0 && index % SENDS_PER_TURN === 0) await nextTurn();
                this.send(socket, message);
                afterEach?.(socket);
            }
        }));
    }

    private send(socket: WebSocket, message: Buffer): void {
        if (socket.bufferedAmount > this.parts.backlogBytes) socket.terminate();
        else socket.send(message, { binary: false });
    }
}
