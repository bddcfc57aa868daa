import { useEffect, useMemo, useRef, useState } from 'react';
import type { Game } from '@/domain';

const SETTLE_MS = 1000;
// In case the end of a touch is never reported.
const LONGEST_HOLD_MS = 15_000;

export interface SteadyGames {
    games: readonly Game[];
    /** For a view around the list. */
    touchHandlers: Record<'onTouchStart' | 'onTouchEnd' | 'onTouchCancel' | 'onPointerDown' | 'onPointerUp', () => void>;
    onScroll: () => void;
}

/** While a finger is on the list, scores go on changing, but what would move a card waits: a new status, or a new game. */
export function useSteadyGames(latest: readonly Game[]): SteadyGames {
    const [isHeld, setIsHeld] = useState(false);
    const [shown, setShown] = useState({ latest, isHeld, games: latest });
    if (shown.latest !== latest || shown.isHeld !== isHeld) {
        const inPlace = (old: Game): Game => latest.find(({ id, status }) => id === old.id && status === old.status) ?? old;
        const held = (): readonly Game[] => (shown.latest === latest ? shown.games : shown.games.map(inPlace));
        setShown({ latest, isHeld, games: isHeld ? held() : latest });
    }

    const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
    useEffect(() => () => clearTimeout(timer.current), []);
    const handlers = useMemo(() => {
        const holdFor = (duration: number): void => {
            clearTimeout(timer.current);
            timer.current = setTimeout(() => setIsHeld(false), duration);
            setIsHeld(true);
        };
        const press = (): void => holdFor(LONGEST_HOLD_MS);
        const lift = (): void => holdFor(SETTLE_MS);
        return {
            touchHandlers: { onTouchStart: press, onTouchEnd: lift, onTouchCancel: lift, onPointerDown: press, onPointerUp: lift },
            onScroll: lift,
        };
    }, []);

    return { games: shown.games, ...handlers };
}
