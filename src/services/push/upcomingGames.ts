import { addDays, isUpcoming, japanDate, type TeamCalendar } from '@/domain';
import { callBackend } from '../http';

const DAYS_AHEAD = 27;

/** A club's games still to be played this month and, if it is near, the next. Null if they could not be read. */
export async function readUpcomingGames(teamId: string): Promise<TeamCalendar | null> {
    const today = japanDate(Date.now());
    const calendar: TeamCalendar = { games: [], teams: [] };
    for (const month of new Set([today, addDays(today, DAYS_AHEAD)].map((date) => date.slice(0, 7)))) {
        const { data } = await callBackend<TeamCalendar>({ url: `/teams/${teamId}/calendar`, params: { month } });
        if (!data) return null;
        calendar.games.push(...data.games.filter(isUpcoming));
        calendar.teams.push(...data.teams);
    }
    return calendar;
}
