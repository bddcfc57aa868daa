import type { TeamCalendar } from '@/domain';
import { api } from '../api';

export const { useTeamCalendarQuery } = api.injectEndpoints({
    endpoints: (build) => ({
        teamCalendar: build.query<TeamCalendar, { teamId: string; month: string }>({
            query: ({ teamId, ...params }) => ({ url: `/teams/${teamId}/calendar`, params }),
            providesTags: ['Results'],
        }),
    }),
});
