import Constants from 'expo-constants';
import { Platform } from 'react-native';

const DEFAULT_PORT = 4000;

function findBackend(): string {
    if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, '');
    if (Platform.OS === 'web') return window.location.origin;
    // In development the backend runs on the computer that serves the bundle.
    const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
    return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT || DEFAULT_PORT}`;
}

export const BACKEND_URL = findBackend();
