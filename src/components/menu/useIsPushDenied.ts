import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { notifier } from '@/services';

/** Read again whenever the fan returns from the system's settings or its prompt, which on iOS only makes the app inactive. */
export function useIsPushDenied(): boolean {
    const [isDenied, setIsDenied] = useState(false);
    useEffect(() => {
        const read = (): void => void notifier.isDenied().then(setIsDenied);
        read();
        const subscription = AppState.addEventListener('change', read);
        return () => subscription.remove();
    }, []);
    return isDenied;
}
