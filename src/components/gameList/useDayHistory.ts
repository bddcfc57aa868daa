import { skipToken } from '@reduxjs/toolkit/query';
import { isTopTeamGame, outcomeFor, type DayDocument, type DayHistory, type TeamSummary } from '@/domain';
import { useDelay, type LiveDocument, useSavedCopy } from '@/hooks';
import { KEPT_FRESH, useDayHistoryQuery, useTeamSummaryQuery } from '@/state';

/** Changes whenever something happens in the day that the standings or a club's summary would show. */
const editionOf = ({ epoch, games }: DayDocument): string =>
    JSON.stringify([epoch, games.filter(isTopTeamGame).map((game) => [game.id, outcomeFor(game, 'home'), game.probableStarters])]);

/** The standings and a club's summary as of a day. The saved copies stand in until the backend has answered for the day. */
export function useDayHistory(
    date: string,
    day: LiveDocument<DayDocument>,
    teamId: string | null,
    isCovered: boolean
): { history?: DayHistory; summary?: TeamSummary } {
    const delay = useDelay();
    const query = day.document && !day.isStale && { date, delay, edition: editionOf(day.document) };
    // The edition knows nothing of other days, whose games may be imported or corrected meanwhile.
    const options = isCovered ? { ...KEPT_FRESH, pollingInterval: 0 } : KEPT_FRESH;
    const history = useDayHistoryQuery(query || skipToken, options);
    const summary = useTeamSummaryQuery(query && teamId ? { ...query, teamId } : skipToken, options);
    return {
        history: useSavedCopy(`/standings?date=${date}`, history.currentData),
        summary: useSavedCopy(teamId && `/teams/${teamId}/summary?date=${date}`, summary.currentData),
    };
}
