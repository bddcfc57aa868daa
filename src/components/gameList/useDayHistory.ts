import { skipToken } from '@reduxjs/toolkit/query';
import type { DayDocument, DayHistory, TeamSummary } from '@/domain';
import { type LiveDocument, useSavedCopy } from '@/hooks';
import { KEPT_FRESH, useDayHistoryQuery, useTeamSummaryQuery } from '@/state';

/** The standings and a club's summary as of a day. The saved copies stand in until the backend has answered for the day. */
export function useDayHistory(
    date: string,
    day: LiveDocument<DayDocument>,
    teamId: string | null,
    isCovered: boolean
): { history?: DayHistory; summary?: TeamSummary } {
    const query = day.document && !day.isStale && { date };
    // Polled too, since the games of other days may be imported or corrected meanwhile.
    const options = isCovered ? { ...KEPT_FRESH, pollingInterval: 0 } : KEPT_FRESH;
    const history = useDayHistoryQuery(query || skipToken, options);
    const summary = useTeamSummaryQuery(query && teamId ? { ...query, teamId } : skipToken, options);
    return {
        history: useSavedCopy(`/standings?date=${date}`, history.currentData),
        summary: useSavedCopy(teamId && `/teams/${teamId}/summary?date=${date}`, summary.currentData),
    };
}
