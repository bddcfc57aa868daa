import { skipToken } from '@reduxjs/toolkit/query';
import { RANKED_LEAGUES, type Game, type Team, type TopTens } from '@/domain';
import { useTopTensQuery } from '@/state';

export type Setting = Pick<Game, 'season' | 'phase' | 'isFarm' | 'genre'>;

/** The top of a team's league through a day, or so far. Only a top team's regular season has one. */
export function useTopTens({ season, phase }: Setting, team: Team | undefined, date?: string): TopTens | undefined {
    const league = RANKED_LEAGUES.find((each) => each === team?.league);
    const isRanked = league && (phase === 'regular' || phase === 'interleague');
    return useTopTensQuery(isRanked ? { league, season, date } : skipToken, { refetchOnMountOrArgChange: 60 }).currentData;
}
