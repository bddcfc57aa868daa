import { startTransition, useEffect, useState } from 'react';

/** `value` as it was a frame ago, and `first` until then, so that what is drawn from it gets a frame of its own. */
export function useNextFrame<Value>(value: Value, first: Value = value): Value {
    const [shown, setShown] = useState(first);
    useEffect(() => {
        const frame = requestAnimationFrame(() => startTransition(() => setShown(value)));
        return () => cancelAnimationFrame(frame);
    }, [value]);
    return shown;
}
