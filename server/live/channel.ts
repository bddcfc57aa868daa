import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { LiveMessage } from '@/domain';
import type { DocumentSource } from '../context';
import { diffDocuments } from './diff';
import type { DocumentCache, Edition } from './documentCache';
import { frameOf } from './frames';
import type { Watcher } from './watcher';

const SENDS_AT_A_TIME = 500;
const RETRY_MS = 1000;
// Past this, a reload is less to download, since that is compressed.
const LARGEST_PATCH_BYTES = 32 * 1024;

interface ChannelParts {
    epoch: string;
    cache: DocumentCache;
    logger: Logger;
}

const encode = (message: LiveMessage): string => JSON.stringify(message);

function contentOf({ body }: Edition): object {
    const { revision: _revision, ...content } = JSON.parse(body.plain.toString());
    return content;
}

/** The sockets that watch one document. Each message is framed once, and reaches each socket in order. */
export class Channel {
    readonly watchers = new Set<Watcher>();
    /** When the document will next change by the clock alone. */
    dueAt = Infinity;
    private revision: number;
    private content: object;
    /** The message that says where the document stands. */
    private standing: Buffer;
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
        this.standing = frameOf(encode({ epoch: parts.epoch, revision: this.revision }));
    }

    join(watcher: Watcher): void {
        this.watchers.add(watcher);
        watcher.send(this.standing);
    }

    /** Waits for a patch that is going out, or the fan would hear of its revision first, and reload. */
    heartbeat(watcher: Watcher): void {
        const { standing } = this;
        void this.sending.then(() => watcher.beat(standing));
    }

    /** Changes that come while a patch is going out are sent together in the next. */
    async update(): Promise<void> {
        this.isBehind = true;
        if (this.isUpdating) return;
        this.isUpdating = true;
        try {
            while (this.isBehind && this.watchers.size > 0) {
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
        this.standing = frameOf(encode({ epoch: this.parts.epoch, revision: this.revision }));
        this.sending = this.broadcast(Buffer.byteLength(patch) <= LARGEST_PATCH_BYTES ? frameOf(patch) : this.standing);
        await this.sending;
    }

    private async broadcast(frame: Buffer): Promise<void> {
        // A copy, since whoever joins from here on is told of this revision on joining.
        for (const [index, watcher] of [...this.watchers].entries()) {
            // Polls are answered in between.
            if (index > 0 && index % SENDS_AT_A_TIME === 0) await yieldToEventLoop();
            watcher.send(frame);
        }
    }
}
