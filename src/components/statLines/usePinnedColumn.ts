import { useMemo, useState } from 'react';
import { Animated, Platform, type NativeScrollEvent, type NativeSyntheticEvent, type ViewStyle } from 'react-native';
import { onWeb } from '@/styles';

type ScrollEvent = NativeSyntheticEvent<NativeScrollEvent>;
export type PinnedStyle = Animated.WithAnimatedValue<ViewStyle>;

interface PinnedColumn {
    pinned: PinnedStyle;
    scrollHandlers: Record<'onScroll' | 'onMomentumScrollEnd', (event: ScrollEvent) => void>;
    currentOffset: () => number;
}

const STICKY = onWeb({ position: 'sticky', left: 0 });

// A browser ignores `snapToOffsets`.
export const WEB_SNAP_POINT = onWeb({ scrollSnapAlign: 'start' });
export const webSnapping = (pinnedWidth: number): ViewStyle | undefined =>
    onWeb({ scrollSnapType: 'x mandatory', scrollPaddingLeft: pinnedWidth });

/** Holds part of each row still while the row scrolls sideways. A row stays one view, so its parts align at any text size. */
export function usePinnedColumn(): PinnedColumn {
    const [offset] = useState(() => new Animated.Value(0));
    const [, setRestingAt] = useState(0);
    const scrolling = useMemo(() => {
        const latest = { x: 0 };
        const listener = ({ nativeEvent }: ScrollEvent): void => void Object.assign(latest, nativeEvent.contentOffset);
        const onScroll = Animated.event([{ nativeEvent: { contentOffset: { x: offset } } }], {
            useNativeDriver: Platform.OS !== 'web',
            listener,
        });
        // Taps are matched to where React last drew a view. After a scroll from code, as by "More", iOS does not ask for a redraw.
        const onMomentumScrollEnd = ({ nativeEvent: { contentOffset } }: ScrollEvent): void => {
            offset.setValue(contentOffset.x);
            setRestingAt(contentOffset.x);
        };
        return { scrollHandlers: { onScroll, onMomentumScrollEnd }, currentOffset: () => latest.x };
    }, [offset]);
    return { ...scrolling, pinned: STICKY ?? { transform: [{ translateX: offset }] } };
}
