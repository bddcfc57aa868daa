import type { SerializedError } from '@reduxjs/toolkit';
import type { ReactElement } from 'react';
import type { ApiProblem } from '@/state';
import LoadFailure from './LoadFailure';
import Placeholder from './Placeholder';

interface NotLoadedProps {
    /** A live document's or a query's. */
    error: ApiProblem | SerializedError | null | undefined;
    onRetry: () => void;
}

/** Stands in for a page until its data comes: a spinner, or the error. */
export default function NotLoaded({ error, onRetry }: NotLoadedProps): ReactElement {
    if (!error) return <Placeholder kind="loading" />;
    return <LoadFailure error={'kind' in error ? error : { kind: 'unreachable' }} onRetry={onRetry} />;
}
