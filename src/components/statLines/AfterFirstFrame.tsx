import { useDeferredValue, type ReactNode } from 'react';

interface AfterFirstFrameProps {
    children: ReactNode;
    /** Holds it back while what is above still waits for its figures. */
    isHeld?: boolean;
}

/** For what lies below the fold: it is drawn in slices, once the figures above it are on screen. */
export default function AfterFirstFrame({ children, isHeld }: AfterFirstFrameProps): ReactNode {
    return useDeferredValue(!isHeld, false) && children;
}
