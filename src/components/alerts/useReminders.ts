import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { addDays, isNotifOn, isUpcoming, type TeamCalendar } from '@/domain';
import { useToday } from '@/hooks';
import { dates, t } from '@/locales';
import { notifier, type Reminder } from '@/services';
import { useAppSelector, useTeamCalendarQuery } from '@/state';
import { alertMessage } from './alertMessage';

// Android's alarm is inexact, and may come an hour late.
const LEAD_MS = (Platform.OS === 'android' ? 2 : 1) * 3_600_000;
const DAYS_AHEAD = 27;

const remindersOf = (teamId: string, { games, teams }: TeamCalendar): Reminder[] =>
    games.filter(isUpcoming).flatMap(({ id, startTime, awayTeamId, homeTeamId }) => {
        const [away, home] = [awayTeamId, homeTeamId].map((each) => teams.find((team) => team.id === each));
        const at = startTime ? Date.parse(startTime) - LEAD_MS : 0;
        if (!away || !home || at <= Date.now()) return [];
        const message = alertMessage({
            id,
            key: 'fav_schedule',
            teamId,
            gameId: id,
            scene: { teams: { away, home }, players: [] },
        });
        return { ...message, at, body: t('alerts.reminder', { game: message.body, time: dates.time(startTime) }) };
    });

const useMonthOf = (date: string, teamId: string | null): TeamCalendar | undefined =>
    useTeamCalendarQuery(teamId && notifier.setReminders ? { teamId, month: date.slice(0, 7) } : skipToken).currentData;

/** Sets reminders of the favorite's games on the device, for this month and a near next one, so that they arrive with the app closed. */
export function useReminders(): void {
    const teamId = useAppSelector(({ preferences: { notif, pushToken, favoriteTeamId } }) =>
        pushToken && isNotifOn(notif, 'fav_schedule') ? favoriteTeamId : null
    );
    const today = useToday();
    const thisMonth = useMonthOf(today, teamId);
    const laterMonth = useMonthOf(addDays(today, DAYS_AHEAD), teamId);
    const remindedTeamId = useRef(teamId);

    useEffect(() => {
        if (teamId && thisMonth && laterMonth) {
            notifier.setReminders?.([...new Set([thisMonth, laterMonth])].flatMap((month) => remindersOf(teamId, month)));
        } else if (!teamId || teamId !== remindedTeamId.current) {
            // Another team's are cancelled at once, even offline. This team's stay until newer ones are read.
            notifier.setReminders?.([]);
        }
        remindedTeamId.current = teamId;
    }, [teamId, thisMonth, laterMonth]);
}
