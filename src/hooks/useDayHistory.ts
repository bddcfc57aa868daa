import { skipToken } from '@reduxjs/toolkit/query';
import { isTopTeamGame, outcomeFor, type DayDocument, type DayHistory, type TeamSummary } from '@/domain';
import { useDayHistoryQuery, useTeamSummaryQuery } from '@/state';
import { useDelay } from './useDelay';
import type { LiveDocument } from './useLiveDocument';
import { useSavedCopy } from './useSavedCopy';

const ALWAYS_FRESH = { refetchOnMountOrArgChange: true };

/** Changes whenever something happens in the day that the standings or a club's summary would show. */
const editionOf = ({ epoch, games }: DayDocument): string =>
    JSON.stringify([epoch, games.filter(isTopTeamGame).map((game) => [game.id, outcomeFor(game, 'home'), game.probableStarters])]);

/** The standings and a club's summary as of a day. The saved copies stand in until the backend has answered for the day. */
export function useDayHistory(
    date: string,
    day: LiveDocument<DayDocument>,
    teamId: string | null
): { history?: DayHistory; summary?: TeamSummary } {
    const delay = useDelay();
    const query = day.document && !day.isStale && { date, delay, edition: editionOf(day.document) };
    const history = useDayHistoryQuery(query || skipToken, ALWAYS_FRESH);
    const summary = useTeamSummaryQuery(query && teamId ? { ...query, teamId } : skipToken, ALWAYS_FRESH);
    return {
        history: useSavedCopy(`/standings?date=${date}`, history.currentData),
        summary: useSavedCopy(teamId && `/teams/${teamId}/summary?date=${date}`, summary.currentData),
    };
}
