import { useDeferredValue, type ReactElement } from 'react';
import type { ScoredGame } from '@/domain';
import BoxScorePage from './BoxScorePage';

/** A pitch reaches the scoreboard first, and the tables in slices after it. */
export default function BoxScoreTab({ scored }: { scored: ScoredGame }): ReactElement {
    return <BoxScorePage scored={useDeferredValue(scored)} />;
}
