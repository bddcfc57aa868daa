import type { LRUCache } from 'lru-cache';
import type { Logger } from 'pino';
import type { LiveMessage } from '@/domain';
import type { DocumentSource } from '../context';
import { ApiError } from '../http';
import { diffDocuments } from './diff';
import type { DocumentCache, Edition } from './documentCache';
import { encode, type Watcher } from './watcher';

const RETRY_MS = 1000;
// Past this, a reload is less to download, since that is compressed.
const LARGEST_PATCH_BYTES = 32 * 1024;

export interface ChannelParts {
    epoch: string;
    cache: DocumentCache;
    /** Each channel's document as its watchers have it, to make the next patch from. Without it they are told to reload. */
    published: LRUCache<Channel, Buffer>;
    logger: Logger;
}

function contentOf(json: Buffer): object {
    const { revision: _revision, ...content } = JSON.parse(json.toString());
    return content;
}

/** The sockets that watch one document. Each message is encoded once, and reaches each socket in order. */
export class Channel {
    readonly watchers = new Set<Watcher>();
    /** When the document will next change by the clock alone. */
    dueAt = Infinity;
    private revision: number;
    private isUpdating = false;
    private isBehind = false;

    /** `url` goes into each message for the shared socket. It is undefined for sockets on the document's own URL. */
    constructor(
        readonly source: DocumentSource,
        private readonly url: string | undefined,
        edition: Edition,
        private readonly parts: ChannelParts
    ) {
        this.revision = edition.revision;
        parts.published.set(this, edition.body.plain);
    }

    join(watcher: Watcher): void {
        this.watchers.add(watcher);
        this.sendPosition(watcher);
    }

    sendPosition(watcher: Watcher): void {
        watcher.send(this.position());
    }

    /** Changes that come while the document is being read are sent together in the next patch. */
    async update(): Promise<void> {
        this.isBehind = true;
        if (this.isUpdating) return;
        this.isUpdating = true;
        try {
            while (this.isBehind && this.watchers.size > 0) {
                this.isBehind = false;
                this.dueAt = Infinity;
                this.publish(await this.parts.cache.current(this.source));
            }
        } catch (error) {
            this.handleFailure(error);
        } finally {
            this.isUpdating = false;
        }
    }

    private handleFailure(error: unknown): void {
        if (error instanceof ApiError && error.status === 404) {
            for (const watcher of this.watchers) watcher.refuse(this.url, error);
            return;
        }
        this.parts.logger.warn({ err: error, document: this.source.key }, 'could not update a watched document');
        setTimeout(() => void this.update(), RETRY_MS).unref();
    }

    private publish({ revision, body, expiresAt }: Edition): void {
        this.dueAt = expiresAt;
        if (revision === this.revision) return;
        const [from, before] = [this.revision, this.parts.published.get(this)];
        this.revision = revision;
        this.parts.published.set(this, body.plain);
        const patch = before && this.encode({ from, revision, patch: diffDocuments(contentOf(before), contentOf(body.plain)) });
        const message = patch && patch.length <= LARGEST_PATCH_BYTES ? patch : this.position();
        for (const watcher of this.watchers) watcher.send(message);
    }

    /** The message that says where the document stands. */
    private position(): Buffer {
        return this.encode({ epoch: this.parts.epoch, revision: this.revision });
    }

    private encode(message: LiveMessage): Buffer {
        return encode({ url: this.url, ...message });
    }
}
