import { renderHook } from '@testing-library/react-native';
import { lockAsync, OrientationLock, unlockAsync } from 'expo-screen-orientation';
import { useLandscape } from '../useLandscape';

jest.mock('expo-screen-orientation', () => ({
    OrientationLock: { LANDSCAPE: 'landscape' },
    lockAsync: jest.fn(async () => undefined),
    unlockAsync: jest.fn(async () => undefined),
}));

it('holds the phone in landscape until the player closes', () => {
    const { unmount } = renderHook(useLandscape);
    expect(lockAsync).toHaveBeenCalledWith(OrientationLock.LANDSCAPE);
    expect(unlockAsync).not.toHaveBeenCalled();
    unmount();
    expect(unlockAsync).toHaveBeenCalledTimes(1);
});
