import type { Leaders, PlayerPage, PlayerSearch, RankedLeague, TopTens } from '@/domain';
import { api } from '../api';

export type LeadersQuery = Pick<Leaders, 'league' | 'role' | 'stat'> & { season?: number };

export const playerPath = (id: string, competition?: string): string =>
    `/players/${encodeURIComponent(id)}${competition ? `?competition=${encodeURIComponent(competition)}` : ''}`;

export const leadersPath = ({ league, role, stat, season }: LeadersQuery): string =>
    `/leaders?league=${league}&role=${role}&stat=${stat}${season ? `&season=${season}` : ''}`;

export const { useSearchPlayersQuery, usePlayerPageQuery, useLeadersQuery, useTopTensQuery } = api.injectEndpoints({
    endpoints: (build) => ({
        searchPlayers: build.query<PlayerSearch, string>({ query: (q) => ({ url: '/players', params: { q } }) }),
        playerPage: build.query<PlayerPage, { id: string; competition?: string }>({
            query: ({ id, competition }) => ({ url: playerPath(id, competition) }),
            providesTags: (page) => ['Results', ...(page?.todayGameId ? [{ type: 'Game' as const, id: page.todayGameId }] : [])],
        }),
        leaders: build.query<Leaders, LeadersQuery>({ query: (query) => ({ url: leadersPath(query) }), providesTags: ['Results'] }),
        topTens: build.query<TopTens, { league: RankedLeague; season: number; date?: string }>({
            query: (params) => ({ url: '/leaders/top', params }),
            providesTags: ['Results'],
            // Long enough for the next player's sheet to open with its ranks.
            keepUnusedDataFor: 120,
        }),
    }),
});
