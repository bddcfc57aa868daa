import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { AlertHost } from '@/components/alerts';
import { useReducedMotion, useStartedStore } from '@/hooks';
import { useAppTheme } from '@/styles';
import AppProviders from './AppProviders';
import GestureRoot from './GestureRoot';
import ScreenBoundary from './ScreenBoundary';

function Screens(): ReactElement {
    const { language } = useTranslation().i18n;
    const { colors } = useAppTheme();
    const animation = useReducedMotion() ? 'none' : 'default';
    // A browser picks the Japanese forms of kanji, and a screen reader its voice, by the page's language.
    useEffect(() => {
        if (Platform.OS === 'web') document.documentElement.lang = language;
    }, [language]);
    return (
        <>
            <StatusBar style="auto" />
            <Stack
                screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
                screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor: colors.background } }}
            />
        </>
    );
}

export default function AppFrame(): ReactElement | null {
    const store = useStartedStore();
    if (!store) return null;
    return (
        <GestureRoot>
            <AppProviders store={store}>
                <Screens />
                <AlertHost />
            </AppProviders>
        </GestureRoot>
    );
}
