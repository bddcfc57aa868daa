import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

/** Makes a browser's back button close an overlay, and not the screen under it. On Android, `Modal` does that itself. */
export function useBackToClose(onClose: () => void): void {
    const navigation = use(NavigationContext);
    const close = useEffectEvent(onClose);
    useEffect(() => {
        if (Platform.OS !== 'web') return undefined;
        // A second entry for the same page, which the router ignores.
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
            // When the overlay closes because another screen has opened, going back would close that screen.
            if (isOnTop && location.href === address && navigation?.isFocused()) history.back();
        };
    }, [navigation]);
}
