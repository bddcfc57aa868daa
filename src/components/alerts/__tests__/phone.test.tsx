import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { router } from 'expo-router';
import { AppState, Linking, Platform } from 'react-native';
import { scorebook } from '@/domain/testing';
import '@/locales';
import { notifier } from '@/services';
import { callBackend } from '@/services/http';
import { backendTransport } from '@/services/live/transport';
import { createAppStore, deviceChanged, favoriteChosen, notifChosen } from '@/state';
import { renderInApp } from '../../__tests__/renderInApp';
import PermissionNotice from '../../menu/PermissionNotice';
import AlertHost from '../AlertHost';

jest.mock('@/services/http');
jest.mock('@/services/live/transport');
jest.mock('expo-notifications', () => ({
    AndroidImportance: {},
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(async () => null),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    cancelAllScheduledNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const system = jest.mocked(Notifications);
const permit = (granted: boolean) =>
    system.getPermissionsAsync.mockResolvedValue({ granted, status: granted ? 'granted' : 'denied' } as never);

const transport = jest.mocked(backendTransport);
const hangUp = jest.fn();
const { game, teams } = scorebook({ lineups: false }).scored();

async function startAsTigersFan() {
    const store = createAppStore();
    store.dispatch(favoriteChosen('npb-5'));
    renderInApp(<AlertHost />, store);
    await act(async () => undefined);
    return store;
}

function sendRun(position: number, teamId: string) {
    const scene = { teams: { away: teams[0], home: teams[1] }, score: { away: position, home: 0 }, players: [] };
    const value = { id: `run${position}`, position, key: 'fav_runs_scored', teamId, gameId: game.id, scene };
    transport.listen.mock.lastCall?.[1].onMessage({ epoch: 'a', revision: position - 1 });
    transport.listen.mock.lastCall?.[1].onMessage({
        from: position - 1,
        revision: position,
        patch: [
            { op: 'replace', path: '/cursor', value: position },
            { op: 'add', path: '/alerts/-', value },
        ],
    });
}

beforeEach(() => {
    jest.useFakeTimers({ now: Date.parse('2027-07-02T00:00:00Z') });
    jest.clearAllMocks();
    transport.load.mockResolvedValue({ data: { epoch: 'a', revision: 0, cursor: 0, alerts: [] } });
    transport.listen.mockReturnValue(hangUp);
});
afterEach(() => jest.useRealTimers());

test("denied permission links to the system's settings", async () => {
    permit(false);
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
    renderInApp(<PermissionNotice />);
    fireEvent.press(await screen.findByText('Open settings'));
    expect(openSettings).toHaveBeenCalled();
});

test("the banner appears as soon as the system's prompt is refused", async () => {
    system.getPermissionsAsync.mockResolvedValue({ granted: false, status: 'undetermined' } as never);
    const listen = jest.spyOn(AppState, 'addEventListener');
    renderInApp(<PermissionNotice />);
    await act(async () => undefined);
    expect(screen.queryByText('Open settings')).toBeNull();

    permit(false);
    await act(async () => listen.mock.calls.forEach(([, onChange]) => onChange('active')));
    expect(screen.getByText('Open settings')).toBeTruthy();
});

test("the favorite's game is set on the device an hour ahead, or two on Android, opens on a tap, and goes with the favorite", async () => {
    permit(true);
    jest.mocked(callBackend).mockResolvedValue({ data: { games: [game], teams } });
    const navigate = jest.spyOn(router, 'navigate').mockReturnValue();
    const store = await startAsTigersFan();
    await act(async () => store.dispatch(notifChosen({ key: 'fav_schedule', isOn: true })));

    await waitFor(() => expect(system.scheduleNotificationAsync).toHaveBeenCalled());
    const request = system.scheduleNotificationAsync.mock.lastCall?.[0];
    expect(request).toMatchObject({
        content: { title: 'Game schedule', body: expect.stringMatching(/starts at \d+:00/) },
        trigger: { date: Date.parse(Platform.OS === 'android' ? '2027-07-10T07:00:00Z' : '2027-07-10T08:00:00Z') },
    });
    expect(system.scheduleNotificationAsync).toHaveBeenCalledTimes(1);

    system.addNotificationResponseReceivedListener.mock.lastCall?.[0]({ notification: { request } } as never);
    expect(navigate).toHaveBeenCalledWith(`/game/${game.id}`);

    system.cancelAllScheduledNotificationsAsync.mockClear();
    await act(async () => store.dispatch(favoriteChosen(null)));
    expect(system.cancelAllScheduledNotificationsAsync).toHaveBeenCalled();
});

test("the favorite's run is a system notification, once, and the next favorite's takes its place", async () => {
    permit(true);
    const store = await startAsTigersFan();
    sendRun(1, 'npb-5');
    sendRun(2, 'npb-1');
    transport.load.mockResolvedValue({ data: { epoch: 'a', revision: 2, cursor: 2, alerts: [] } });
    await act(async () => store.dispatch(favoriteChosen('npb-1')));
    sendRun(3, 'npb-5');
    sendRun(4, 'npb-1');
    expect(system.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content)).toEqual(
        ['Tigers 1–0 Giants', 'Tigers 4–0 Giants'].map((body) => ({
            title: 'Runs scored',
            body,
            data: { gameId: game.id, key: 'fav_runs_scored' },
        }))
    );
    expect(transport.listen.mock.lastCall?.[0]).toBe(
        '/alerts?topics=fav_game_result.npb-1,fav_game_start.npb-1,fav_runs_scored.npb-1&delay=0'
    );
});

test('the socket is open only in the foreground, with a topic and a token', async () => {
    permit(false);
    const store = await startAsTigersFan();
    expect([transport.listen.mock.calls, transport.load.mock.calls]).toEqual([[], []]);

    permit(true);
    const openAfter = async (action: Parameters<typeof store.dispatch>[0]) => {
        await act(async () => store.dispatch(action));
        return transport.listen.mock.calls.length - hangUp.mock.calls.length;
    };
    const [leave, comeBack] = [deviceChanged({ isInForeground: false }), deviceChanged({ isInForeground: true })];
    const open = [];
    for (const action of [leave, comeBack, leave, comeBack, favoriteChosen(null)]) open.push(await openAfter(action));
    expect(open).toEqual([0, 1, 0, 1, 0]);
});

test('the tap that started the app opens its game', async () => {
    const navigate = jest.spyOn(router, 'navigate').mockReturnValue();
    const request = { content: { data: { gameId: game.id, key: 'fav_schedule' } } };
    system.getLastNotificationResponse.mockReturnValueOnce({ notification: { request } } as never);
    await startAsTigersFan();
    expect(navigate.mock.calls).toEqual([[`/game/${game.id}`]]);
});

test('alerts arrive where no channel can be made, as in Expo Go on Android', async () => {
    permit(true);
    system.setNotificationChannelAsync.mockRejectedValueOnce(new Error('No channel provider'));
    await startAsTigersFan();
    sendRun(1, 'npb-5');
    expect(system.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
});

test('permission is asked for once, with the first topic, and counts as denied only after that', async () => {
    const status = Platform.OS === 'android' ? 'denied' : 'undetermined';
    system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true, status } as never);
    system.requestPermissionsAsync.mockResolvedValue({ granted: false } as never);
    expect(await notifier.isDenied()).toBe(false);

    const store = await startAsTigersFan();
    for (const isInForeground of [false, true]) await act(async () => store.dispatch(deviceChanged({ isInForeground })));
    expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    system.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true, status: 'denied' } as never);
    expect(await notifier.isDenied()).toBe(true);
});
