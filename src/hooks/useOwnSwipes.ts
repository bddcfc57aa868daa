import { useEffect, type RefObject } from 'react';
import { Platform, type ScrollView } from 'react-native';

/**
 * Keeps a swipe on a view that scrolls sideways from also turning the tabs around it. A phone's pager yields by itself;
 * in a browser it follows every touch that reaches the document.
 */
export function useOwnSwipes(scroller: RefObject<ScrollView | null>): void {
    useEffect(() => {
        if (Platform.OS !== 'web') return undefined;
        const node: HTMLElement | undefined = scroller.current?.getScrollableNode();
        const keep = (event: Event): void => {
            if (node && node.scrollWidth > node.clientWidth + 1) event.stopPropagation();
        };
        node?.addEventListener('touchmove', keep, { passive: true });
        return () => node?.removeEventListener('touchmove', keep);
    }, [scroller]);
}
