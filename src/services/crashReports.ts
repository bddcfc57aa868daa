import type * as Crashlytics from '@react-native-firebase/crashlytics';
import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

function withCrashlytics(act: (sdk: typeof Crashlytics) => void): void {
    if (!Constants.expoConfig?.extra?.hasFirebase[Platform.OS] || isRunningInExpoGo()) return;
    try {
        // eslint-disable-next-line @typescript-eslint/no-require-imports -- Loading it throws in a build without its native code.
        act(require('@react-native-firebase/crashlytics'));
    } catch (error) {
        console.warn('Crash reports are unavailable.', error);
    }
}

/** From here on Crashlytics also catches uncaught errors and unhandled rejections. */
export const startCrashReports = (): void => withCrashlytics((sdk) => sdk.getCrashlytics());

/** For an error that does not crash the app. */
export const reportNonFatal = (error: Error): void => withCrashlytics((sdk) => sdk.recordError(sdk.getCrashlytics(), error));
