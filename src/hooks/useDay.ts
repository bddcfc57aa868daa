import { useMemo } from 'react';
import type { DayDocument } from '@/domain';
import { dayResource } from '@/state';
import { useLiveDocument, type LiveDocument } from './useLiveDocument';

export function useDay(date: string | null, isCovered?: boolean): LiveDocument<DayDocument> {
    const resource = useMemo(() => (date ? dayResource(date) : null), [date]);
    return useLiveDocument(resource, isCovered);
}
