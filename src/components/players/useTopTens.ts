import { skipToken } from '@reduxjs/toolkit/query';
import { rankedLeagueOf, type Team, type TopTens } from '@/domain';
import { useTopTensQuery } from '@/state';
import type { Setting } from '../../domain/history/competitions';

/** The top of a team's league through a day, or so far. */
export function useTopTens({ season, phase }: Setting, team: Team | undefined, date?: string): TopTens | undefined {
    const league = rankedLeagueOf({ phase }, team);
    return useTopTensQuery(league ? { league, season, date } : skipToken, { refetchOnMountOrArgChange: 60 }).currentData;
}
