import {
    historyKeyOf,
    isTopTeamGame,
    isUpcoming,
    outcomeFor,
    type DayDocument,
    type DayHistory,
    type FinalsVersion,
    type GameDocument,
    type Genre,
    type HeadedRecord,
    type NearestDays,
    type Revisioned,
    type StandingsTrend,
    type TeamSummary,
} from '@/domain';
import type { Pace } from '@/services';
import type { CacheTag } from '../api';

/** A document that the backend keeps live. */
export interface Resource<Document> {
    path: string;
    /** Left out, it is `open`. */
    paceOf?: (document: Document) => Pace;
    /** The queries with this tag are read again whenever the document's key changes. */
    invalidates?: { tag: CacheTag; keyOf: (document: Document) => string };
}

/** What a calendar takes from a day. */
const resultsOf = ({ epoch, games }: DayDocument): string =>
    JSON.stringify([epoch, games.filter(isTopTeamGame).map((game) => [game.id, outcomeFor(game, 'home'), game.probableStarters])]);

export const dayResource = (date: string): Resource<DayDocument> => ({
    path: `/games?date=${date}`,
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
    invalidates: { tag: gameId ? { type: 'Game', id: gameId } : 'Results', keyOf: ({ version }) => version },
});

export const recordResource = (id: string): Resource<Revisioned & { record: HeadedRecord }> => ({ path: `${gamePath(id)}/record` });

export const standingsResource = (date: string): Resource<DayHistory> => ({ path: `/standings?date=${date}` });

export const trendResource = (date: string): Resource<StandingsTrend> => ({ path: `/standings/trend?date=${date}` });

export const summaryResource = (teamId: string, date: string): Resource<TeamSummary> => ({
    path: `/teams/${teamId}/summary?date=${date}`,
});

export const nearestDaysResource = (genre: Genre, date: string): Resource<NearestDays> => ({
    path: `/days/nearest?date=${date}&genre=${genre}`,
});
