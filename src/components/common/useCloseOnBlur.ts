import { NavigationContext } from 'expo-router/react-navigation';
import { use, useEffect, useEffectEvent } from 'react';

/** Closes an overlay when another screen opens, as from a tapped alert. It is drawn above the stack, and would stay on top. */
export function useCloseOnBlur(onClose: () => void): void {
    const navigation = use(NavigationContext);
    const close = useEffectEvent(onClose);
    useEffect(() => navigation?.addListener('blur', () => close()), [navigation]);
}
