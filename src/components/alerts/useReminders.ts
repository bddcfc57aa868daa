import { useEffect, useRef } from 'react';
import { isNotifOn, type TeamCalendar } from '@/domain';
import { dates, t } from '@/locales';
import { notifier, readUpcomingGames, type Reminder } from '@/services';
import { useAppSelector } from '@/state';
import { alertMessage } from './alertMessage';

const LEAD_MS = 3_600_000;

/** Sets the favorite's game reminders on the device, so that they arrive with the app closed. */
export function useReminders(): void {
    const isActive = useAppSelector(({ device }) => device.isInForeground && device.isOnline);
    const teamId = useAppSelector(({ preferences: { notif, pushToken, favoriteTeamId } }) =>
        pushToken && isNotifOn(notif, 'fav_schedule') ? favoriteTeamId : null
    );
    const remindedTeamId = useRef(teamId);

    useEffect(() => {
        const { setReminders } = notifier;
        if (!setReminders) return;
        // Another team's go at once, even offline. This team's stay until newer ones are read.
        if (!teamId || teamId !== remindedTeamId.current) setReminders([]);
        remindedTeamId.current = teamId;
        if (!teamId || !isActive) return;
        const remindersOf = ({ games, teams }: TeamCalendar): Reminder[] =>
            games.flatMap(({ id, startTime, awayTeamId, homeTeamId }) => {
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
        let isCurrent = true;
        void readUpcomingGames(teamId).then((calendar) => {
            if (calendar && isCurrent) setReminders(remindersOf(calendar));
        });
        return () => {
            isCurrent = false;
        };
    }, [teamId, isActive]);
}
