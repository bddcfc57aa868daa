import { useMemo } from 'react';
import { recordResource, type RecordDocument } from '@/state';
import { useLiveDocument, type LiveDocument } from './useLiveDocument';

/** A game's events as the feed sent them, kept up to date at the fan's delay. */
export function useGameRecord(id: string): LiveDocument<RecordDocument> {
    return useLiveDocument(useMemo(() => recordResource(id), [id]));
}
