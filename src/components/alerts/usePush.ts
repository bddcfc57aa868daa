import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { topicsOf } from '@/domain';
import { t } from '@/locales';
import { LocalPush, notifier, type PushMessage, type PushTarget } from '@/services';
import { pushTokenChanged, useAppDispatch, useAppSelector } from '@/state';
import { alertMessage } from './alertMessage';

export type { PushMessage };

export function openAlert({ gameId }: PushTarget): void {
    if (gameId) router.navigate(`/game/${gameId}`);
}

/**
 * Keeps the push service in step with the fan's choices. `showBanner` is for where the system shows nothing. An alert about the
 * game on screen is dropped, since it would only cover what it tells of.
 */
export function usePush(showBanner: (message: PushMessage) => void, openGameId: string | undefined): void {
    const [push] = useState(() => new LocalPush());
    const dispatch = useAppDispatch();
    const { delay, notif, favoriteTeamId } = useAppSelector((state) => state.preferences);
    const { isOnline, isInForeground } = useAppSelector((state) => state.device);
    const isActive = isOnline && isInForeground;
    const hasTopics = topicsOf(notif, favoriteTeamId).length > 0;

    useEffect(() => {
        push.configure({
            channelName: t('menu.notifications'),
            delay,
            isActive,
            deliver(alert) {
                if (alert.gameId !== openGameId) void (notifier.show ?? showBanner)(alertMessage(alert));
            },
        });
    }, [push, delay, isActive, showBanner, openGameId]);

    useEffect(() => push.syncTopics(topicsOf(notif, favoriteTeamId)), [push, notif, favoriteTeamId]);
    useEffect(() => () => push.syncTopics([]), [push]);

    // Permission is asked for with the first topic, and read again on each return, which may be from the system's settings.
    useEffect(() => {
        if (hasTopics && isInForeground) void push.register().then((token) => dispatch(pushTokenChanged(token)));
    }, [push, dispatch, hasTopics, isInForeground]);

    useEffect(() => push.onOpen(openAlert), [push]);
}
