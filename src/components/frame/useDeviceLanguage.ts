import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { Platform } from 'react-native';
import { language, wantedLanguage } from '@/locales';
import { useAppSelector } from '@/state';

/** Reloads the app on its return from settings in which the language was changed. Android would keep the old one for days. */
export function useDeviceLanguage(): void {
    const isInForeground = useAppSelector(({ device }) => device.isInForeground);
    useEffect(() => {
        if (isInForeground && wantedLanguage() !== language) void reloadAppAsync();
    }, [isInForeground]);

    // A browser picks the Japanese forms of kanji, and a screen reader its voice, by the page's language.
    useEffect(() => {
        if (Platform.OS === 'web') document.documentElement.lang = language;
    }, []);
}
