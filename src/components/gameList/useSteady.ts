import { useEffect, useMemo, useRef, useState } from 'react';

const SETTLE_MS = 600;
// In case the end of a touch is never reported.
const LONGEST_HOLD_MS = 15_000;

export interface Steady<Value> {
    shown: Value;
    /** For a view around the list. */
    touchHandlers: Record<'onTouchStart' | 'onTouchEnd' | 'onTouchCancel' | 'onPointerDown' | 'onPointerUp', () => void>;
    onScroll: () => void;
}

/** Holds back updates while a list is touched or scrolling, since they may reorder or resize the cards. */
export function useSteady<Value>(latest: Value): Steady<Value> {
    const [isHeld, setIsHeld] = useState(false);
    const [shown, setShown] = useState(latest);
    if (!isHeld && shown !== latest) setShown(latest);

    const hold = useRef<{ isPressed: boolean; timer?: ReturnType<typeof setTimeout> }>({ isPressed: false });
    useEffect(() => () => clearTimeout(hold.current.timer), []);
    const handlers = useMemo(() => {
        const release = (): void => {
            hold.current.isPressed = false;
            setIsHeld(false);
        };
        const holdWhile = (isPressed: boolean): void => {
            clearTimeout(hold.current.timer);
            hold.current = { isPressed, timer: setTimeout(release, isPressed ? LONGEST_HOLD_MS : SETTLE_MS) };
            setIsHeld(true);
        };
        const press = (): void => holdWhile(true);
        const lift = (): void => holdWhile(false);
        return {
            touchHandlers: { onTouchStart: press, onTouchEnd: lift, onTouchCancel: lift, onPointerDown: press, onPointerUp: lift },
            onScroll: () => holdWhile(hold.current.isPressed),
        };
    }, []);

    return { shown, ...handlers };
}
