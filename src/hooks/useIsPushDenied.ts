import { useEffect, useState } from 'react';
import { notifier } from '@/services';
import { useAppSelector } from '@/state';

/** Read again whenever the fan returns to the app, from the system's prompt or its settings. */
export function useIsPushDenied(): boolean {
    const [isDenied, setIsDenied] = useState(false);
    const isInForeground = useAppSelector((state) => state.device.isInForeground);
    const pushToken = useAppSelector((state) => state.preferences.pushToken);
    useEffect(() => {
        void notifier.isDenied().then(setIsDenied);
    }, [isInForeground, pushToken]);
    return isDenied;
}
