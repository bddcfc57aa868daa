import { nativeApplicationVersion } from 'expo-application';
import Constants from 'expo-constants';
import { modelName, osName, osVersion } from 'expo-device';
import { Platform } from 'react-native';
import { LONGEST_DEVICE_TEXT } from '@/domain';

/** What is attached to each message. A browser has no native version, and seldom tells its model. */
export const APP_DETAILS = {
    appVersion: nativeApplicationVersion ?? Constants.expoConfig?.version ?? 'unknown',
    device: [modelName, osName, osVersion].filter(Boolean).join(' ').slice(0, LONGEST_DEVICE_TEXT) || Platform.OS,
};
