import type { DayHistory, TeamCalendar, TeamSummary } from '@/domain';
import { api } from '../api';

export const historyApi = api.injectEndpoints({
    endpoints: (build) => ({
        dayHistory: build.query<DayHistory, { date: string }>({
            query: (params) => ({ url: '/standings', params }),
            providesTags: ['Results'],
        }),
        teamCalendar: build.query<TeamCalendar, { teamId: string; month: string }>({
            query: ({ teamId, ...params }) => ({ url: `/teams/${teamId}/calendar`, params }),
            providesTags: ['Results'],
        }),
        teamSummary: build.query<TeamSummary, { teamId: string; date: string }>({
            query: ({ teamId, ...params }) => ({ url: `/teams/${teamId}/summary`, params }),
            providesTags: ['Results'],
        }),
    }),
});

export const { useDayHistoryQuery, useTeamCalendarQuery, useTeamSummaryQuery } = historyApi;
