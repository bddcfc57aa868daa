import { useEffect, useState } from 'react';
import { readCopy, saveCopy } from '@/db';
import type { Delay } from '@/domain';
import { useDelay } from './useDelay';

/** Saves `fresh` under a path, and gives the saved copy while there is no fresh one. */
export function useSavedCopy<Data>(path: string | null, fresh: Data | undefined): Data | undefined {
    const delay = useDelay();
    const [last, setLast] = useState<{ path: string | null; delay: Delay; data: Data }>();
    const isCurrent = last?.path === path && last.delay >= delay;
    if (fresh !== undefined && !(isCurrent && last.data === fresh)) setLast({ path, delay, data: fresh });

    useEffect(() => {
        if (path && fresh !== undefined) saveCopy(path, { data: fresh, delay, updatedAt: Date.now() });
    }, [path, delay, fresh]);

    useEffect(() => {
        if (!path || isCurrent) return undefined;
        let isWanted = true;
        void readCopy<Data>(path, delay).then((copy) => copy && isWanted && setLast({ path, delay, data: copy.data }));
        return () => void (isWanted = false);
    }, [path, delay, isCurrent]);

    return fresh ?? (isCurrent ? last.data : undefined);
}
