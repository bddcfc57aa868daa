import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/** For what is out of sight at first. It is drawn, and redrawn, after the rest, in a render that a touch can interrupt. */
export default function Deferred({ children }: PropsWithChildren): ReactNode {
    return useDeferredValue(children, null);
}
