import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Makes a browser's back button close an overlay, and not the screen under it. On Android, `Modal` does that itself. */
export function useBackToClose(onClose: () => void): void {
    const close = useEffectEvent(onClose);
    useEffect(() => {
        if (Platform.OS !== 'web') return undefined;
        // A second entry for the same page, to which the router is indifferent.
        const address = location.href;
        history.pushState(history.state, '');
        let isOnTop = true;
        const handleBack = (): void => {
            isOnTop = false;
            close();
        };
        addEventListener('popstate', handleBack);
        return () => {
            removeEventListener('popstate', handleBack);
            if (isOnTop && location.href === address) history.back();
        };
    }, []);
}
