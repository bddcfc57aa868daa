import type { Logger } from 'pino';
import type { Feature, Topic } from '../context';
import type { Db } from '../db';

const RETRY_MS = 500;

/** Finds what has changed since it last looked, whichever server wrote it, and reports it. */
export class ChangeFeed {
    onChange?: (topics: ReadonlySet<Topic>) => void;
    /** The latest batch seen that changed a game. */
    private sequence = 0;
    private counters: NonNullable<Feature['counters']> = [];
    private counts = new Map<Topic, number>();
    private running: Promise<void> = Promise.resolve();
    private waiting: Promise<void> | null = null;
    private retry?: NodeJS.Timeout;
    private isStopped = false;

    constructor(
        private readonly db: Db,
        private readonly logger: Logger
    ) {}

    async start(features: Feature[]): Promise<void> {
        this.counters = features.flatMap(({ counters = [] }) => counters);
        this.sequence = (await this.db.selectFrom('feed_head').select('sequence').executeTakeFirstOrThrow()).sequence;
    }

    /** Resolves after a look that began after this call. It never rejects: a failed look is made again. */
    catchUp(): Promise<void> {
        this.waiting ??= this.running = this.running.then(async () => {
            this.waiting = null;
            clearTimeout(this.retry);
            if (this.isStopped) return;
            await this.look().catch((error: unknown) => {
                if (this.isStopped) return;
                this.logger.warn({ err: error }, 'could not look for changes');
                this.retry = setTimeout(() => void this.catchUp(), RETRY_MS).unref();
            });
        });
        return this.waiting;
    }

    stop(): void {
        this.isStopped = true;
    }

    private async look(): Promise<void> {
        const counts = new Map<Topic, number>();
        for (const [topic, count] of this.counters) counts.set(topic, await count(this.db));
        const rows = await this.db
            .selectFrom('games')
            .leftJoin('game_days', 'game_days.game_id', 'games.id')
            .select(['games.id', 'games.sequence', 'game_days.date'])
            .where('games.sequence', '>', this.sequence)
            .execute();
        const topics = new Set([...counts.keys()].filter((topic) => counts.get(topic) !== this.counts.get(topic)));
        this.counts = counts;
        for (const { id, sequence, date } of rows) {
            topics.add(`game:${id}`);
            if (date) topics.add(`day:${date}`);
            this.sequence = Math.max(this.sequence, sequence);
        }
        if (topics.size > 0) this.onChange?.(topics);
    }
}
