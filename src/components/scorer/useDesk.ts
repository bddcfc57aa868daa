import { createContext, useContext, useEffect, useSyncExternalStore } from 'react';
import { useIsOnline } from '@/hooks';
import { keepForOffline } from '@/services/offlineCopy';
import { desk, type DeskState } from '@/state/scoring';

export const DeskContext = createContext<DeskState | null>(null);

export const useDesk = (): DeskState => useContext(DeskContext) as DeskState;

/** Reads the scorer's games from the phone, and sends what is unsent whenever the network comes back. */
export function useOpenDesk(): DeskState | null {
    const isOnline = useIsOnline();
    useEffect(() => {
        void desk.open().then(() => isOnline && desk.sendAll());
    }, [isOnline]);
    useEffect(keepForOffline, []);
    return useSyncExternalStore(desk.subscribe, desk.getState);
}
