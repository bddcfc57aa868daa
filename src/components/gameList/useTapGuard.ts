import { useCallback, useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 400;

/** After a tap that moves the cards, the second half of a double tap would open whichever game has come under the finger. */
export function useTapGuard(): { isGuarding: boolean; guardTaps: () => void } {
    const [isGuarding, setIsGuarding] = useState(false);
    useEffect(() => {
        const timer = isGuarding ? setTimeout(() => setIsGuarding(false), DOUBLE_TAP_MS) : undefined;
        return () => clearTimeout(timer);
    }, [isGuarding]);
    return { isGuarding, guardTaps: useCallback(() => setIsGuarding(true), []) };
}
