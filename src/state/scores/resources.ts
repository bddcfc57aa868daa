import { isUpcoming, type DayDocument, type GameDocument, type HeadedRecord, type Revisioned } from '@/domain';
import type { Pace } from '@/services';

/** A document that the backend keeps live. */
export interface Resource<Document> {
    path: string;
    paceOf: (document: Document) => Pace;
}

export const dayResource = (date: string): Resource<DayDocument> => ({ path: `/games?date=${date}`, paceOf: () => 'open' });

export const gamePath = (id: string): string => `/games/${encodeURIComponent(id)}`;

export const gameResource = (id: string): Resource<GameDocument> => ({
    path: gamePath(id),
    paceOf({ game }) {
        if (game.status === 'live') return 'live';
        return isUpcoming(game) || game.status === 'suspended' ? 'open' : 'settled';
    },
});

export type RecordDocument = Revisioned & { record: HeadedRecord };

export const recordResource = (id: string): Resource<RecordDocument> => ({
    path: `${gamePath(id)}/record`,
    paceOf: () => 'open',
});
