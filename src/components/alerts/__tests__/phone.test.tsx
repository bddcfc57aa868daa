import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { Linking } from 'react-native';
import { scorebook } from '@/domain/testing';
import '@/locales';
import { callBackend } from '@/services/http';
import { createAppStore, favoriteChosen, notifChosen } from '@/state';
import { renderInApp } from '../../__tests__/renderInApp';
import PermissionNotice from '../../menu/PermissionNotice';
import AlertHost from '../AlertHost';

jest.mock('@/services/http');
jest.mock('expo-notifications', () => ({
    AndroidImportance: {},
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const system = jest.mocked(Notifications);
const permit = (granted: boolean) =>
    system.getPermissionsAsync.mockResolvedValue({ granted, status: granted ? 'granted' : 'denied' } as never);

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-07-02T00:00:00Z') }));
afterEach(() => jest.useRealTimers());

test("denied permission links to the system's settings", async () => {
    permit(false);
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    renderInApp(<PermissionNotice />);
    fireEvent.press(await screen.findByText('Open settings'));
    expect(openSettings).toHaveBeenCalled();
});

test("the favorite's game is set on the device an hour ahead, opens on a tap, and goes with the favorite", async () => {
    permit(true);
    const { game, teams } = scorebook({ lineups: false }).scored();
    jest.mocked(callBackend).mockImplementation(async ({ url }) => ({
        data: url === '/alerts' ? { epoch: 'a', cursor: 0, alerts: [] } : { games: [game], teams },
    }));
    const navigate = jest.spyOn(router, 'navigate').mockReturnValue();
    const store = createAppStore();
    store.dispatch(favoriteChosen('npb-5'));
    store.dispatch(notifChosen({ key: 'fav_schedule', isOn: true }));
    renderInApp(<AlertHost />, store);

    await waitFor(() => expect(system.scheduleNotificationAsync).toHaveBeenCalled());
    const request = system.scheduleNotificationAsync.mock.lastCall?.[0];
    expect(request).toMatchObject({ content: { title: 'Game schedule' }, trigger: { date: Date.parse('2027-07-10T08:00:00Z') } });

    system.addNotificationResponseReceivedListener.mock.lastCall?.[0]({ notification: { request } } as never);
    expect(navigate).toHaveBeenCalledWith(`/game/${game.id}`);

    system.cancelAllScheduledNotificationsAsync.mockClear();
    await act(async () => store.dispatch(favoriteChosen(null)));
    expect(system.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});
