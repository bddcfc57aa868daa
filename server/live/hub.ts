import { STATUS_CODES, type IncomingMessage } from 'node:http';
import type { Duplex } from 'node:stream';
import { WebSocketServer } from 'ws';
import { SHARED_SOCKET_PATH } from '@/domain';
import type { DocumentSource, ServerContext, Topic } from '../context';
import { ApiError, invalid, notFound } from '../http';
import { RETRY_AFTER_SECONDS, sparseWarning } from '../http/crowding';
import { toApiError } from '../http/errors.middleware';
import { Channels } from './channels';
import type { DocumentCache, Edition } from './documentCache';
import { serveSharedSocket } from './sharedSocket';
import { Watcher } from './watcher';

// The clock is polled, rather than a timer set, since it may jump.
const TICK_MS = 50;
const GOING_AWAY = 1001;

interface HubParts {
    context: ServerContext;
    cache: DocumentCache;
    findDocument(url: string): DocumentSource | null;
}

interface Found {
    source: DocumentSource;
    edition: Edition;
}

function refuse(connection: Duplex, error: ApiError): void {
    const body = JSON.stringify(error);
    const head = [
        `HTTP/1.1 ${error.status} ${STATUS_CODES[error.status]}`,
        'Connection: close',
        ...(error.status === 503 ? [`Retry-After: ${RETRY_AFTER_SECONDS}`] : []),
        'Content-Type: application/json; charset=utf-8',
        `Content-Length: ${Buffer.byteLength(body)}`,
    ];
    connection.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => connection.destroy());
}

/** Opens sockets: the shared one, on which a client names what it watches, and one on any live document's own URL. */
export class Hub {
    private readonly channels: Channels;
    private readonly server: WebSocketServer;
    private readonly ticker: NodeJS.Timeout;
    private readonly warnFull: () => void;

    constructor(private readonly parts: HubParts) {
        const { epoch, logger, limits, clock } = parts.context;
        this.warnFull = sparseWarning(logger, `refusing sockets: ${limits.sockets} are open`);
        this.channels = new Channels({ epoch, logger, cache: parts.cache });
        this.server = new WebSocketServer({ noServer: true, maxPayload: limits.socketMessageBytes });
        this.server.on('wsClientError', (error, connection) =>
            refuse(connection, new ApiError(400, 'invalid_request', error.message))
        );
        this.ticker = setInterval(() => this.channels.releaseDue(clock()), TICK_MS);
    }

    async upgrade(request: IncomingMessage, connection: Duplex, head: Buffer): Promise<void> {
        const { limits, logger } = this.parts.context;
        connection.on('error', () => {});
        try {
            // Some HTTP clients offer HTTP/2 this way, and Node leaves no means to answer them plainly.
            if (request.headers.upgrade?.toLowerCase() !== 'websocket') throw invalid('Upgrade', 'must be websocket, or left out');
            const found = request.url === SHARED_SOCKET_PATH ? undefined : await this.find(request.url ?? '');
            if (this.server.clients.size >= limits.sockets) {
                this.warnFull();
                throw new ApiError(
                    503,
                    'too_many_sockets',
                    'This server has no room for another socket. Poll, and try again later.'
                );
            }
            this.server.handleUpgrade(request, connection, head, (socket) => {
                const watcher = new Watcher(socket, limits);
                if (found) this.serveOneDocument(watcher, found);
                else serveSharedSocket(watcher, (url) => this.watch(watcher, url), limits);
            });
        } catch (error) {
            refuse(connection, toApiError(error, logger));
        }
    }

    update(topics: ReadonlySet<Topic>): void {
        this.channels.update(topics);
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

    private async find(url: string): Promise<Found> {
        const source = this.parts.findDocument(url);
        if (!source) throw notFound('live document at this address');
        return { source, edition: await this.parts.cache.current(source) };
    }

    private serveOneDocument(watcher: Watcher, { source, edition }: Found): void {
        const { channel, leave } = this.channels.join(watcher, source, edition);
        watcher.every(this.parts.context.limits.heartbeatMs, () => channel.sendPosition(watcher));
        watcher.socket.on('close', leave);
    }

    private async watch(watcher: Watcher, url: string): Promise<(() => void) | undefined> {
        try {
            const { source, edition } = await this.find(url);
            return this.channels.join(watcher, source, edition, url).leave;
        } catch (error) {
            watcher.refuse(url, toApiError(error, this.parts.context.logger));
            return undefined;
        }
    }
}
