import { useEffect, useRef, useState } from 'react';
import { moveBookmark } from '@/db';
import { bookmarkOf, type Absence, type ScoredGame } from '@/domain';

/** Keeps a bookmark at the latest play while the fan watches, and gives the last stretch of the game that he missed. */
export function useAbsence(scored: ScoredGame | undefined, isWatching: boolean): Absence | undefined {
    const [found, setFound] = useState<Absence & { gameId: string }>();
    const watchedId = useRef<string>(undefined);
    const gameId = isWatching ? scored?.game.id : undefined;
    const { playId, plays } = bookmarkOf(scored?.log ?? []);

    useEffect(() => {
        const isBack = watchedId.current !== gameId;
        watchedId.current = gameId;
        if (!gameId) return;
        const backAt = { playId, plays };
        void moveBookmark(gameId, backAt).then((leftAt) => {
            if (isBack && plays > (leftAt?.plays ?? 0)) setFound({ gameId, leftAt, backAt });
        });
    }, [gameId, playId, plays]);

    return found?.gameId === scored?.game.id ? found : undefined;
}
