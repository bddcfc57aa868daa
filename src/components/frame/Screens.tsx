import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { AlertHost } from '@/components/alerts';
import { Deferred } from '@/components/common';
import { useReducedMotion } from '@/hooks';
import { useAppSelector } from '@/state';
import { useAppTheme } from '@/styles';
import ScreenBoundary from './ScreenBoundary';
import { useDeviceLanguage } from './useDeviceLanguage';

const layOutScreen = ({ children }: { children: ReactElement }): ReactElement => <ScreenBoundary>{children}</ScreenBoundary>;

export default function Screens(): ReactElement | null {
    const { colors } = useAppTheme();
    const animation = useReducedMotion() ? 'none' : 'default';
    const isRestored = useAppSelector(({ device }) => device.isRestored);
    useDeviceLanguage();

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
                    // From iOS 26 a swipe anywhere goes back, which would stop swipes on the tabs and Replay's scrubber.
                    fullScreenGestureEnabled: false,
                    contentStyle: { backgroundColor: colors.background },
                }}
            />
            <Deferred>
                <AlertHost />
            </Deferred>
        </>
    );
}
