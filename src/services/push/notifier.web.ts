import type { Notifier } from './types';

const isDenied = async (): Promise<boolean> => (await navigator.permissions?.query({ name: 'notifications' }))?.state === 'denied';

/** The app draws its own banner, which needs no prompt. It shows none if the fan has blocked the site's notifications. */
export const notifier: Notifier = {
    isDenied,
    requestPermission: async () => !(await isDenied()),
    show: null,
    setReminders: null,
    onOpen: () => () => undefined,
};
