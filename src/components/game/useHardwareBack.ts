import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's back button to an overlay that is no `Modal`, while its screen is on top. */
export function useHardwareBack(onBack: () => void): void {
    const isFocused = useIsFocused();
    const handleBack = useEffectEvent(onBack);
    useEffect(() => {
        if (Platform.OS !== 'android' || !isFocused) return undefined;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handleBack();
            return true;
        });
        return () => subscription.remove();
    }, [isFocused]);
}
