import { useEffect, useState } from 'react';
import { observeDevice } from '@/services';
import { createAppStore, deviceChanged, restoreAccount, restorePreferences, type AppStore } from '@/state';

/** The app's store, once the settings are in it: a list drawn before then would show the pinned game unpinned. */
export function useStartedStore(): AppStore | undefined {
    const [started, setStarted] = useState<AppStore>();
    useEffect(() => {
        const store = createAppStore();
        void Promise.all([store.dispatch(restorePreferences()), store.dispatch(restoreAccount())]).then(() => setStarted(store));
        return observeDevice((change) => store.dispatch(deviceChanged(change)));
    }, []);
    return started;
}
