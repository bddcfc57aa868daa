import { useDeferredValue, type ReactNode } from 'react';

/** For what lies below the fold: it is drawn in slices, once the figures above it are on screen. */
export default function AfterFirstFrame({ children }: { children: ReactNode }): ReactNode {
    return useDeferredValue(true, false) && children;
}
