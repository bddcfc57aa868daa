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
    private place?: Pick<AlertList, 'epoch' | 'cursor'>;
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
        this.follow();
    }

    private follow(): void {
        const isWanted = this.token !== null && this.topics.size > 0;
        if (!isWanted) this.place = undefined;
        const url = isWanted && this.options?.isActive ? `/alerts?delay=${this.options.delay}` : undefined;
        if (url === this.watch?.url) return;

        this.watch?.watcher.stop();
        this.watch = undefined;
        if (!url) return;
        const watcher = new DocumentWatcher<AlertList>({
            url,
            transport: backendTransport,
            paceOf: () => 'open',
            onChange: ({ document }) => document && this.take(document),
        });
        this.watch = { url, watcher };
        watcher.start();
    }

    /** Delivers the alerts that are new. The first list, also after a change of epoch, only sets the cursor. */
    private take({ epoch, cursor, alerts }: AlertList): void {
        const after = this.place?.epoch === epoch ? this.place.cursor : cursor;
        // A longer delay lowers the cursor, which must not deliver the same alerts again.
        this.place = { epoch, cursor: Math.max(after, cursor) };
        for (const alert of alerts) {
            if (alert.position > after && this.topics.has(topicOf(alert.key, alert.teamId))) this.options?.deliver(alert);
        }
    }
}
