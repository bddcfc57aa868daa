import { useCallback, useMemo, useRef, useState, type RefCallback, type RefObject } from 'react';
import type { ScrollView, ScrollViewProps, View, ViewProps } from 'react-native';
import { NO_ANCHOR } from '@/styles';

/** Gives the ref by which a line of the log can be scrolled to. */
export type Landmarks = (key: string) => RefCallback<View>;

/** The fan is reading the log once it has risen past this share of the window. */
const READING_LINE = 0.7;
/** What lies above the log, its title, and the newest half-inning's heading: new plays arrive just under these. */
const VIEWS_ABOVE_PLAYS = 3;

export interface LogScroll {
    scroller: ScrollViewProps & { ref: RefObject<ScrollView | null> };
    /** For the one view that holds everything above the log. */
    above: ViewProps & { ref: RefObject<View | null> };
    landmarks: Landmarks;
    /** With no key, to the top. */
    scrollTo: (key?: string) => void;
}

/** Keeps still whatever the fan is looking at, the chart or a play in the log, while the page grows and shrinks around it. */
export function useLogScroll(): LogScroll {
    const scroller = useRef<ScrollView>(null);
    const above = useRef<View>(null);
    const aboveHeight = useRef(0);
    const [marks] = useState(() => new Map<string, View>());
    const [isReading, setIsReading] = useState(false);

    const landmarks = useCallback<Landmarks>((key) => (view) => void (view ? marks.set(key, view) : marks.delete(key)), [marks]);
    const scrollTo = useCallback(
        (key?: string) => {
            const mark = key ? marks.get(key) : undefined;
            if (!mark) return scroller.current?.scrollTo({ y: 0, animated: false });
            return above.current?.measureInWindow((_left, top) =>
                mark.measureInWindow((_x, y) => scroller.current?.scrollTo({ y: y - top, animated: false }))
            );
        },
        [marks]
    );

    return useMemo(
        () => ({
            landmarks,
            scrollTo,
            above: {
                ref: above,
                collapsable: false,
                style: isReading ? NO_ANCHOR : undefined,
                onLayout: ({ nativeEvent }) => void (aboveHeight.current = nativeEvent.layout.height),
            },
            scroller: {
                ref: scroller,
                scrollEventThrottle: 50,
                maintainVisibleContentPosition: { minIndexForVisible: isReading ? VIEWS_ABOVE_PLAYS : 0 },
                onScroll: ({ nativeEvent: { contentOffset, layoutMeasurement } }) =>
                    setIsReading(
                        contentOffset.y > 0 && aboveHeight.current - contentOffset.y < READING_LINE * layoutMeasurement.height
                    ),
            },
        }),
        [landmarks, scrollTo, isReading]
    );
}
