import type * as Notifications from 'expo-notifications';
import { reportNonFatal } from '../crashReports';
import type { Notifier, PushMessage, PushTarget, Reminder } from './types';

const channelId = 'alerts';

// eslint-disable-next-line @typescript-eslint/no-require-imports -- It starts native work on import, so it waits for its first use.
const system = (): typeof Notifications => require('expo-notifications');

const requestOf = ({ id, title, body, gameId, key }: PushMessage): Omit<Notifications.NotificationRequestInput, 'trigger'> => ({
    identifier: id,
    content: { title, body, data: { gameId, key } },
});

/** The system's prompt, once it has been shown. That is once a run at most, since the prompt itself leaves the app and returns. */
let prompt: Promise<Notifications.NotificationPermissionsStatus> | undefined;
let settingReminders: Promise<unknown> = Promise.resolve();

async function replaceReminders(reminders: Reminder[]): Promise<void> {
    await system().cancelAllScheduledNotificationsAsync();
    const type = system().SchedulableTriggerInputTypes.DATE;
    await Promise.all(
        reminders.map((reminder) =>
            system().scheduleNotificationAsync({ ...requestOf(reminder), trigger: { type, date: reminder.at, channelId } })
        )
    );
}

export const notifier: Notifier = {
    async isDenied() {
        await prompt;
        const { status, canAskAgain } = await system().getPermissionsAsync();
        // From Android 13 the status is `denied` before anyone has been asked.
        return status === 'denied' && (!canAskAgain || prompt !== undefined);
    },

    async requestPermission(name) {
        system().setNotificationHandler({
            handleNotification: async () => ({
                shouldShowBanner: true,
                shouldShowList: true,
                shouldPlaySound: true,
                shouldSetBadge: false,
            }),
        });
        // Android shows its prompt only once a channel exists. Expo Go refuses to make one, and delivers on a channel of its own.
        await system()
            .setNotificationChannelAsync(channelId, { name, importance: system().AndroidImportance.HIGH })
            .catch(reportNonFatal);
        const { granted, canAskAgain } = await system().getPermissionsAsync();
        if (granted || !canAskAgain || prompt) return granted;
        prompt = system().requestPermissionsAsync();
        return (await prompt).granted;
    },

    show: (message) => system().scheduleNotificationAsync({ ...requestOf(message), trigger: { channelId } }),

    // One at a time, or a former favorite's could be set after they were cancelled.
    setReminders(reminders) {
        settingReminders = settingReminders.then(() => replaceReminders(reminders)).catch(reportNonFatal);
    },

    onOpen(handler) {
        const open = (response: Notifications.NotificationResponse | null): void => {
            if (!response) return;
            system().clearLastNotificationResponse();
            handler(response.notification.request.content.data as unknown as PushTarget);
        };
        // The tap that started the app came before any listener.
        open(system().getLastNotificationResponse());
        const subscription = system().addNotificationResponseReceivedListener(open);
        return () => subscription.remove();
    },
};
