import { renderHook } from '@testing-library/react-native';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useLandscape } from '../useLandscape';

jest.mock('expo-screen-orientation', () => ({
    OrientationLock: { LANDSCAPE: 'landscape' },
    lockAsync: jest.fn(async () => undefined),
    unlockAsync: jest.fn(async () => undefined),
}));

beforeEach(() => jest.clearAllMocks());

it('holds the phone in landscape until the player closes', () => {
    const { unmount } = renderHook(() => useLandscape(true));
    expect(lockAsync).toHaveBeenCalledWith(OrientationLock.LANDSCAPE);
    expect(unlockAsync).not.toHaveBeenCalled();
    unmount();
    expect(unlockAsync).toHaveBeenCalledTimes(1);
});

it('lets go while another screen covers the player', () => {
    const { rerender } = renderHook(useLandscape, { initialProps: true });
    rerender(false);
    expect(unlockAsync).toHaveBeenCalledTimes(1);
});
