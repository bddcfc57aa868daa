import { LRUCache } from 'lru-cache';
import { entityTagOf } from '@/domain';
import type { Clock, DocumentSource, Topic } from '../context';
import { JsonBody } from '../http';

const CACHE_BYTES = 32 * 1024 * 1024;
const CACHE_ENTRIES = 2000;

/** One revision of a document, ready to send. */
export interface Edition {
    topic: Topic;
    revision: number;
    body: JsonBody;
    expiresAt: number;
}

interface Reading {
    topic: Topic;
    edition: Promise<Edition>;
}

/** Holds the latest edition of each document. However many ask for one at once, it is read once. */
export class DocumentCache {
    private readonly editions = new LRUCache<string, Edition>({
        max: CACHE_ENTRIES,
        maxSize: CACHE_BYTES,
        sizeCalculation: ({ body }) => body.plain.length,
    });
    private readonly readings = new Map<string, Reading>();

    constructor(private readonly clock: Clock) {}

    async current(source: DocumentSource): Promise<Edition> {
        const held = this.editions.get(source.key);
        if (held && this.clock() < held.expiresAt) return held;
        return (this.readings.get(source.key) ?? this.beginReading(source)).edition;
    }

    topics(): Set<Topic> {
        return new Set([...this.editions.values(), ...this.readings.values()].map(({ topic }) => topic));
    }

    invalidate(topics: ReadonlySet<Topic>): void {
        for (const edition of this.editions.values()) if (topics.has(edition.topic)) edition.expiresAt = -Infinity;
        for (const [key, { topic }] of this.readings) if (topics.has(topic)) this.readings.delete(key);
    }

    private beginReading({ key, topic, read }: DocumentSource): Reading {
        // A reading that a change overtook still answers those who were waiting, but is not kept.
        const isLatest = (): boolean => this.readings.get(key) === reading;
        const edition = read()
            .then(({ value, expiresAt }) => {
                const held = this.editions.peek(key);
                const body = held?.revision === value.revision ? held.body : new JsonBody(value, entityTagOf(value));
                const fresh = { topic, revision: value.revision, body, expiresAt };
                if (isLatest()) this.editions.set(key, fresh);
                return fresh;
            })
            .finally(() => isLatest() && this.readings.delete(key));
        const reading: Reading = { topic, edition };
        this.readings.set(key, reading);
        return reading;
    }
}
