import { useMemo } from 'react';
import { useLiveDocument, type LiveDocument } from '@/hooks';
import { recordResource, type RecordDocument } from '@/state';

/** A game's events as the feed sent them, kept up to date at the fan's delay. */
export function useGameRecord(id: string): LiveDocument<RecordDocument> {
    return useLiveDocument(useMemo(() => recordResource(id), [id]));
}
