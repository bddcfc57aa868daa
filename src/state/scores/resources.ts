import {
    historyKeyOf,
    isTopTeamGame,
    isUpcoming,
    outcomeFor,
    type DayDocument,
    type FinalsVersion,
    type GameDocument,
    type HeadedRecord,
    type Revisioned,
} from '@/domain';
import type { Pace } from '@/services';
import type { CacheTag } from '../api';

/** A document that the backend keeps live. */
export interface Resource<Document> {
    path: string;
    paceOf: (document: Document) => Pace;
    /** The queries with this tag are read again whenever the document's key changes. */
    invalidates?: { tag: CacheTag; keyOf: (document: Document) => string };
}

/** What a calendar takes from a day. */
const resultsOf = ({ epoch, games }: DayDocument): string =>
    JSON.stringify([epoch, games.filter(isTopTeamGame).map((game) => [game.id, outcomeFor(game, 'home'), game.probableStarters])]);

export const dayResource = (date: string): Resource<DayDocument> => ({
    path: `/games?date=${date}`,
    paceOf: () => 'open',
    invalidates: { tag: 'Results', keyOf: resultsOf },
});

export const gamePath = (id: string): string => `/games/${encodeURIComponent(id)}`;

export const gameResource = (id: string): Resource<GameDocument> => ({
    path: gamePath(id),
    paceOf({ game }) {
        if (game.status === 'live') return 'live';
        return isUpcoming(game) || game.status === 'suspended' ? 'open' : 'settled';
    },
    invalidates: { tag: { type: 'Game', id }, keyOf: historyKeyOf },
});

export const finalsResource = (gameId?: string): Resource<FinalsVersion> => ({
    path: gameId ? `/finals/version?game=${encodeURIComponent(gameId)}` : '/finals/version',
    paceOf: () => 'open',
    invalidates: { tag: gameId ? { type: 'Game', id: gameId } : 'Results', keyOf: ({ version }) => version },
});

export type RecordDocument = Revisioned & { record: HeadedRecord };

export const recordResource = (id: string): Resource<RecordDocument> => ({
    path: `${gamePath(id)}/record`,
    paceOf: () => 'open',
});
