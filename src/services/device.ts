import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { BACKEND_URL } from './backendAddress';

// Left alone, NetInfo probes a Google address. It needs no probe at all: our own calls tell whether the backend answers.
NetInfo.configure({ reachabilityUrl: `${BACKEND_URL}/health`, useNativeReachability: false, reachabilityShouldRun: () => false });

export interface DeviceState {
    isOnline: boolean;
    isInForeground: boolean;
}

/** Reports whether the device is online and the app in the foreground, now and on each change. */
export function observeDevice(report: (change: Partial<DeviceState>) => void): void {
    const reportPlace = (state: string): void => report({ isInForeground: state !== 'background' });
    reportPlace(AppState.currentState);
    AppState.addEventListener('change', reportPlace);
    NetInfo.addEventListener(({ isConnected }) => report({ isOnline: isConnected !== false }));
}
