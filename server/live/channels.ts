import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type { DocumentSource, Topic } from '../context';
import { Channel, type ChannelParts } from './channel';
import type { Edition } from './documentCache';
import type { Watcher } from './watcher';

const PUBLISHED_BYTES = 64 * 1024 * 1024;
const HEAD_START_MS = 200;

const carriesPitches = ({ source }: Channel): boolean => /^(game|day):/.test(source.topic);

const byUrgency = (a: Channel, b: Channel): number =>
    Number(carriesPitches(b)) - Number(carriesPitches(a)) || b.watchers.size - a.watchers.size;

/**
 * A pitch goes out to its crowds before any waiting request is answered. All else takes turns with other work, so however many
 * documents one client watches, the next pitch does not wait for them.
 */
async function updateInOrder(channels: Channel[]): Promise<void> {
    const startedAt = performance.now();
    for (const channel of channels.sort(byUrgency)) {
        if (!carriesPitches(channel) || performance.now() - startedAt > HEAD_START_MS) await yieldToEventLoop();
        await channel.update();
    }
}

/** A channel for each document that is watched. */
export class Channels {
    private readonly byName = new Map<string, Channel>();
    private readonly parts: ChannelParts;

    constructor(parts: Omit<ChannelParts, 'published'>) {
        const published = new LRUCache<Channel, Buffer>({ maxSize: PUBLISHED_BYTES, sizeCalculation: (json) => json.length });
        this.parts = { ...parts, published };
    }

    /** The watcher gets the document's messages until `leave` is called. */
    join(watcher: Watcher, source: DocumentSource, edition: Edition, url?: string): { channel: Channel; leave(): void } {
        const name = `${source.key} ${url ?? ''}`;
        const existing = this.byName.get(name);
        const channel = existing ?? new Channel(source, url, edition, this.parts);
        this.byName.set(name, channel);
        channel.join(watcher);
        // The edition may have been overtaken while it was read.
        if (!existing) void channel.update();
        const leave = (): void => {
            channel.watchers.delete(watcher);
            if (channel.watchers.size > 0) return;
            this.byName.delete(name);
            this.parts.published.delete(channel);
        };
        return { channel, leave };
    }

    update(topics: ReadonlySet<Topic>): void {
        void updateInOrder([...this.byName.values()].filter(({ source }) => topics.has(source.topic)));
    }

    /** Updates the documents in which a delay has run out. */
    releaseDue(now: number): void {
        const due = [...this.byName.values()].filter(({ dueAt }) => dueAt <= now);
        for (const channel of due) channel.dueAt = Infinity;
        void updateInOrder(due);
    }
}
