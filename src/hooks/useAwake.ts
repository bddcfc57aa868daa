import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect, useId } from 'react';
import { useAppSelector } from '@/state';

/** Keeps the screen lit. A device may refuse, as on low battery, and a browser lets go whenever its tab is hidden. */
export function useAwake(isWanted: boolean): void {
    const tag = useId();
    const isOn = useAppSelector(({ device }) => device.isInForeground) && isWanted;
    useEffect(() => {
        if (!isOn) return undefined;
        const held = activateKeepAwakeAsync(tag);
        held.catch(() => undefined);
        return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => undefined);
    }, [isOn, tag]);
}
