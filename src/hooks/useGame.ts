import { useMemo } from 'react';
import type { GameDocument } from '@/domain';
import { gameResource } from '@/state';
import { useLiveDocument, type LiveDocument } from './useLiveDocument';

export function useGame(id: string, isCovered?: boolean): LiveDocument<GameDocument> {
    return useLiveDocument(
        useMemo(() => gameResource(id), [id]),
        isCovered
    );
}
