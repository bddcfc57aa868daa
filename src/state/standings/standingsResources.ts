import type { DayHistory, Genre, NearestDays, StandingsTrend, TeamSummary } from '@/domain';
import type { Resource } from '../scores/resources';

const openAt = <Document>(path: string): Resource<Document> => ({ path, paceOf: () => 'open' });

export const standingsResource = (date: string): Resource<DayHistory> => openAt(`/standings?date=${date}`);

export const trendResource = (date: string): Resource<StandingsTrend> => openAt(`/standings/trend?date=${date}`);

export const summaryResource = (teamId: string, date: string): Resource<TeamSummary> =>
    openAt(`/teams/${teamId}/summary?date=${date}`);

export const nearestDaysResource = (genre: Genre, date: string): Resource<NearestDays> =>
    openAt(`/days/nearest?date=${date}&genre=${genre}`);
