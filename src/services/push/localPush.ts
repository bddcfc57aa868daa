import { topicOf, type Alert, type AlertPage, type Delay } from '@/domain';
import { callBackend } from '../http';
import { notifier } from './notifier';
import type { PushService } from './types';

const POLL_MS = 3000;

export interface LocalPushOptions {
    channelName: string;
    delay: Delay;
    deliver(alert: Alert): void;
}

/** Reads the backend's alerts while the app is open, and only while there is a token and a topic. */
export class LocalPush implements PushService {
    readonly onOpen = notifier.onOpen;
    private options?: LocalPushOptions;
    private token: string | null = null;
    private topics = new Set<string>();
    private place?: Pick<AlertPage, 'epoch' | 'cursor'>;
    private isPolling = false;

    configure(options: LocalPushOptions): void {
        this.options = options;
    }

    async register(): Promise<string | null> {
        const isAllowed = await notifier.requestPermission(this.options?.channelName ?? '');
        this.token = isAllowed ? (this.token ?? `local-${Math.random().toString(36).slice(2)}`) : null;
        void this.poll();
        return this.token;
    }

    syncTopics(keys: string[]): void {
        this.topics = new Set(keys);
        void this.poll();
    }

    private async poll(): Promise<void> {
        if (this.isPolling) return;
        this.isPolling = true;
        while (this.token && this.topics.size > 0) {
            const params = { after: this.place?.cursor, delay: this.options?.delay };
            const { data } = await callBackend<AlertPage>({ url: '/alerts', params });
            if (data) this.take(data);
            await new Promise((resolve) => setTimeout(resolve, POLL_MS));
        }
        this.place = undefined;
        this.isPolling = false;
    }

    private take({ epoch, cursor, alerts }: AlertPage): void {
        // A cursor means nothing in another database.
        this.place = this.place && this.place.epoch !== epoch ? undefined : { epoch, cursor };
        if (!this.place || !this.token) return;
        for (const alert of alerts) if (this.topics.has(topicOf(alert.key, alert.teamId))) this.options?.deliver(alert);
    }
}
