import type { DayHistory, Delay, TeamSummary } from '@/domain';
import { api } from '../api';

interface DayQuery {
    date: string;
    delay: Delay;
    /** Never sent. It changes when a result does, which makes the query a new one. */
    edition: string;
}

export const { useDayHistoryQuery, useTeamSummaryQuery } = api.injectEndpoints({
    endpoints: (build) => ({
        dayHistory: build.query<DayHistory, DayQuery>({
            query: ({ date, delay }) => ({ url: '/standings', params: { date, delay } }),
        }),
        teamSummary: build.query<TeamSummary, DayQuery & { teamId: string }>({
            query: ({ teamId, date, delay }) => ({ url: `/teams/${teamId}/summary`, params: { date, delay } }),
        }),
    }),
});
