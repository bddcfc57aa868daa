import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { AlertHost } from '@/components/alerts';
import { useReducedMotion } from '@/hooks';
import { language } from '@/locales';
import { useAppSelector } from '@/state';
import { useAppTheme } from '@/styles';
import ScreenBoundary from './ScreenBoundary';

const layOutScreen = ({ children }: { children: ReactElement }): ReactElement => <ScreenBoundary>{children}</ScreenBoundary>;

/** Alerts start a frame after the first screen, which would otherwise wait for their code. */
function LateAlerts(): ReactElement | null {
    const [isDue, setIsDue] = useState(false);
    useEffect(() => {
        const frame = requestAnimationFrame(() => setIsDue(true));
        return () => cancelAnimationFrame(frame);
    }, []);
    return isDue ? <AlertHost /> : null;
}

export default function Screens(): ReactElement | null {
    const { colors } = useAppTheme();
    const animation = useReducedMotion() ? 'none' : 'default';
    const isRestored = useAppSelector(({ device }) => device.isRestored);
    // A browser picks the Japanese forms of kanji, and a screen reader its voice, by the page's language.
    useEffect(() => {
        if (Platform.OS === 'web') document.documentElement.lang = language;
    }, []);

    // A stack that mounts along with the router is recorded in the browser's history without its keys, and Back then remounts it.
    const [isRouterUp, setIsRouterUp] = useState(false);
    useEffect(() => {
        const timer = setTimeout(() => setIsRouterUp(true));
        return () => clearTimeout(timer);
    }, []);

    // A list drawn before the settings are in would show the pinned game unpinned.
    if (!isRestored || !isRouterUp) return null;
    return (
        <>
            <StatusBar style="auto" />
            <Stack
                screenLayout={layOutScreen}
                screenOptions={{
                    headerShown: false,
                    animation,
                    // From iOS 26 a swipe anywhere goes back, which would take it from the tabs and Replay's scrubber.
                    fullScreenGestureEnabled: false,
                    contentStyle: { backgroundColor: colors.background },
                }}
            />
            <LateAlerts />
        </>
    );
}
