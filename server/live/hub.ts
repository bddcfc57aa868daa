import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import type { DocumentSource, ServerContext } from '../context';
import { ApiError, invalid, notFound } from '../http';
import { toApiError } from '../http/errors.middleware';
import type { Topic } from './changeFeed';
import { Channel } from './channel';
import type { DocumentCache, Edition } from './documentCache';
import { Watcher } from './watcher';

// The clock is looked at, not slept on, since it may be set from outside.
const TICK_MS = 100;
const GOING_AWAY = 1001;

interface HubParts {
    context: ServerContext;
    cache: DocumentCache;
    findDocument(url: string): DocumentSource | null;
}

function refuse(connection: Duplex, error: ApiError): void {
    const body = JSON.stringify(error);
    const head = [
        `HTTP/1.1 ${error.status} ${STATUS_CODES[error.status]}`,
        'Connection: close',
        'Content-Type: application/json; charset=utf-8',
        `Content-Length: ${Buffer.byteLength(body)}`,
    ];
    connection.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => connection.destroy());
}

const ignore = (): void => {};

/** Turns a request for a document's URL into a socket, and keeps a channel for each document that is watched. */
export class Hub {
    private readonly channels = new Map<string, Channel>();
    private readonly server: WebSocketServer;
    private readonly ticker: NodeJS.Timeout;

    constructor(private readonly parts: HubParts) {
        this.server = new WebSocketServer({ noServer: true, maxPayload: parts.context.limits.socketMessageBytes });
        this.server.on('wsClientError', (error, connection) =>
            refuse(connection, new ApiError(400, 'invalid_request', error.message))
        );
        this.ticker = setInterval(() => this.releaseDue(), TICK_MS);
    }

    async upgrade(request: IncomingMessage, connection: Duplex, head: Buffer): Promise<void> {
        connection.on('error', ignore);
        try {
            // Some HTTP clients offer HTTP/2 this way, and Node leaves no means to answer them plainly.
            if (request.headers.upgrade?.toLowerCase() !== 'websocket') throw invalid('Upgrade', 'must be websocket, or left out');
            const source = this.parts.findDocument(request.url ?? '');
            if (!source) throw notFound('live document at this address');
            const edition = await this.parts.cache.current(source);
            this.checkRoom(source);
            this.server.handleUpgrade(request, connection, head, (socket) =>
                this.admit(new Watcher(socket, connection, this.parts.context.limits.socketBacklogBytes), source, edition)
            );
        } catch (error) {
            refuse(connection, toApiError(error, this.parts.context.logger));
        }
    }

    update(topics: ReadonlySet<Topic>): void {
        for (const channel of this.channels.values()) if (topics.has(channel.source.topic)) void channel.update();
    }

    close(): void {
        clearInterval(this.ticker);
        this.server.close();
        for (const socket of this.server.clients) {
            socket.close(GOING_AWAY);
            // No waiting for an answer: a phone in a tunnel would hold up the stop.
            socket.terminate();
        }
    }

    private checkRoom({ key }: DocumentSource): void {
        const { sockets, watchedDocuments } = this.parts.context.limits;
        if (this.server.clients.size >= sockets || (this.channels.size >= watchedDocuments && !this.channels.has(key))) {
            throw new ApiError(503, 'too_many_sockets', 'This server has no room for another socket. Poll, and try again later.');
        }
    }

    private admit(watcher: Watcher, source: DocumentSource, edition: Edition): void {
        const { cache } = this.parts;
        const { epoch, logger, limits } = this.parts.context;
        const watched = this.channels.get(source.key);
        const channel = watched ?? new Channel(source, edition, { epoch, logger, cache });
        this.channels.set(source.key, channel);
        // Each has its own beat: one for all would take as long as a pitch does, and hold up the pitch that met it.
        const heartbeat = setInterval(() => channel.heartbeat(watcher), limits.heartbeatMs);
        watcher.socket.on('error', ignore).on('close', () => {
            clearInterval(heartbeat);
            channel.watchers.delete(watcher);
            if (channel.watchers.size === 0) this.channels.delete(source.key);
        });
        channel.join(watcher);
        // The edition may have been overtaken while it was read.
        if (!watched) void channel.update();
    }

    private releaseDue(): void {
        const now = this.parts.context.clock();
        for (const channel of this.channels.values()) if (channel.dueAt <= now) void channel.update();
    }
}
