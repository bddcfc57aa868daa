import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { japanDate, MINUTE_MS } from '@/domain';

// Checks each minute rather than once at midnight, since timers stop while a device sleeps.
function subscribe(notify: () => void): () => void {
    let timer: ReturnType<typeof setTimeout>;
    const awaitNextMinute = (): void => {
        timer = setTimeout(
            () => {
                awaitNextMinute();
                notify();
            },
            MINUTE_MS - (Date.now() % MINUTE_MS)
        );
    };
    awaitNextMinute();
    const appState = AppState.addEventListener('change', notify);
    return () => {
        clearTimeout(timer);
        appState.remove();
    };
}

/** Today's date in Japan. */
export const useToday = (): string => useSyncExternalStore(subscribe, () => japanDate(Date.now()));
