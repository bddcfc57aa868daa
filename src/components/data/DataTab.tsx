import { useDeferredValue, type ReactElement } from 'react';
import type { ScoredGame } from '@/domain';
import DataPage from './DataPage';

export default function DataTab({ scored }: { scored: ScoredGame }): ReactElement {
    return <DataPage scored={useDeferredValue(scored)} />;
}
