import type { DayHistory, Delay, TeamCalendar, TeamSummary } from '@/domain';
import { api } from '../api';

interface DayQuery {
    date: string;
    delay: Delay;
    /** Never sent. It changes when a result does, which makes the query a new one. */
    edition: string;
}

export const { useDayHistoryQuery, useTeamCalendarQuery, useTeamSummaryQuery } = api.injectEndpoints({
    endpoints: (build) => ({
        dayHistory: build.query<DayHistory, DayQuery>({
            query: ({ date, delay }) => ({ url: '/standings', params: { date, delay } }),
            providesTags: ['Standings'],
        }),
        teamCalendar: build.query<TeamCalendar, { teamId: string; month: string; delay: Delay }>({
            query: ({ teamId, ...params }) => ({ url: `/teams/${teamId}/calendar`, params }),
        }),
        teamSummary: build.query<TeamSummary, DayQuery & { teamId: string }>({
            query: ({ teamId, date, delay }) => ({ url: `/teams/${teamId}/summary`, params: { date, delay } }),
            providesTags: ['Standings'],
        }),
    }),
});
