import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useEffect } from 'react';

// Browsers and some tablets refuse to turn, and the video plays just as well upright.
const stayAsIs = (): void => undefined;

export function useLandscape(isWanted: boolean): void {
    useEffect(() => {
        if (!isWanted) return undefined;
        lockAsync(OrientationLock.LANDSCAPE).catch(stayAsIs);
        return () => void unlockAsync().catch(stayAsIs);
    }, [isWanted]);
}
