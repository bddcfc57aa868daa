import type { NotifKey } from '@/domain';

/** What a tapped alert hands to the app. */
export interface PushTarget {
    gameId: string | null;
    key: NotifKey;
}

export interface PushMessage extends PushTarget {
    id: string;
    title: string;
    body: string;
}

export interface Reminder extends PushMessage {
    at: number;
}

/** What a push gateway would implement. */
export interface PushService {
    /** Gives the token, or null where permission is refused. */
    register(): Promise<string | null>;
    syncTopics(keys: string[]): void;
    /** Gives a function that stops listening. */
    onOpen(handler: (target: PushTarget) => void): () => void;
}

/** The system's side of notifications. */
export interface Notifier extends Pick<PushService, 'onOpen'> {
    isDenied(): Promise<boolean>;
    /** Asks if need be, and names Android's channel. */
    requestPermission(channelName: string): Promise<boolean>;
    /** Null where the app has to draw the alert itself. */
    show: ((message: PushMessage) => Promise<unknown>) | null;
    /** Replaces all that were set. Null where none can be set. */
    setReminders: ((reminders: Reminder[]) => void) | null;
}
