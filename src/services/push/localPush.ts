import { topicOf, type Alert, type AlertList, type Delay } from '@/domain';
import { DocumentWatcher } from '../live/documentWatcher';
import { backendTransport } from '../live/transport';
import { notifier } from './notifier';
import type { PushService } from './types';

export interface LocalPushOptions {
    channelName: string;
    delay: Delay;
    /** False in the background and offline. What is missed meanwhile arrives afterwards, if it is still recent. */
    isActive: boolean;
    deliver(alert: Alert): void;
}

/** Watches the backend's alerts while the app is open, and only while there is a token and a topic. */
export class LocalPush implements PushService {
    readonly onOpen = notifier.onOpen;
    private options?: LocalPushOptions;
    private token: string | null = null;
    private topics = new Set<string>();
    private epoch?: string;
    /** For each topic that has been read, the position up to which its alerts are known. */
    private readonly cursors = new Map<string, number>();
    private watch?: { url: string; watcher: DocumentWatcher<AlertList> };

    configure(options: LocalPushOptions): void {
        this.options = options;
        this.follow();
    }

    async register(): Promise<string | null> {
        const isAllowed = await notifier.requestPermission(this.options?.channelName ?? '');
        this.token = isAllowed ? (this.token ?? `local-${Math.random().toString(36).slice(2)}`) : null;
        this.follow();
        return this.token;
    }

    syncTopics(keys: string[]): void {
        this.topics = new Set(keys);
        for (const topic of this.cursors.keys()) if (!this.topics.has(topic)) this.cursors.delete(topic);
        this.follow();
    }

    private follow(): void {
        const isWanted = this.token !== null && this.topics.size > 0;
        if (!isWanted) this.cursors.clear();
        // Sorted, so that fans with the same choices share one address.
        const topics = [...this.topics].sort().join();
        const url = isWanted && this.options?.isActive ? `/alerts?topics=${topics}&delay=${this.options.delay}` : undefined;
        if (url === this.watch?.url) return;

        this.watch?.watcher.stop();
        this.watch = undefined;
        if (!url) return;
        const watcher = new DocumentWatcher<AlertList>({
            url,
            transport: backendTransport,
            onChange: ({ document }) => document && this.take(document),
        });
        this.watch = { url, watcher };
        watcher.start();
    }

    /** Delivers the alerts that are new. A topic's first list, also after a change of epoch, only sets its cursor. */
    private take({ epoch, cursor, alerts }: AlertList): void {
        if (epoch !== this.epoch) this.cursors.clear();
        this.epoch = epoch;
        const fresh = alerts.filter(({ position, key, teamId }) => position > (this.cursors.get(topicOf(key, teamId)) ?? Infinity));
        // A longer delay lowers the cursor, which must not deliver the same alerts again.
        for (const topic of this.topics) this.cursors.set(topic, Math.max(this.cursors.get(topic) ?? 0, cursor));
        for (const alert of fresh) this.options?.deliver(alert);
    }
}
