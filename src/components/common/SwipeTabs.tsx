import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { useReducedMotion } from '@/hooks';
import TabStrip, { type TabStripProps } from './TabStrip';

interface SwipeTabsProps<Key extends string> extends TabStripProps<Key> {
    /** Called for the chosen tab, and for those that a swipe could bring in once they have been seen. */
    renderTab: (key: Key) => ReactNode;
    /** Pages out of sight are dropped, scroll position and all, and so cost nothing. */
    dropsHidden?: boolean;
}

const GLIDE_MS = 700;

// Keeps a browser's Tab key out of the pages that are off screen.
const OFF_SCREEN = Platform.OS === 'web' ? { inert: true } : {};

export default function SwipeTabs<Key extends string>({
    tabs,
    value,
    onChange,
    renderTab,
    dropsHidden,
}: SwipeTabsProps<Key>): ReactElement {
    const { width } = useWindowDimensions();
    const isStill = useReducedMotion();
    const index = tabs.findIndex(({ key }) => key === value);

    const [swipe, setSwipe] = useState<'dragging' | 'gliding' | null>(null);
    useEffect(() => {
        const timer = swipe === 'gliding' ? setTimeout(() => setSwipe(null), GLIDE_MS) : undefined;
        return () => clearTimeout(timer);
    }, [swipe]);

    const strip = useMemo(() => <TabStrip tabs={tabs} value={value} onChange={onChange} />, [tabs, value, onChange]);

    return (
        <TabView
            lazy
            animationEnabled={!isStill && !dropsHidden}
            onSwipeStart={() => dropsHidden && setSwipe('dragging')}
            onSwipeEnd={() => dropsHidden && setSwipe('gliding')}
            initialLayout={{ width }}
            navigationState={{ index, routes: tabs }}
            onIndexChange={(next) => onChange(tabs[next]?.key ?? value)}
            renderTabBar={() => strip}
            renderScene={({ route }) => (
                <View style={styles.page} {...(route.key !== value && OFF_SCREEN)}>
                    {(route.key === value || !dropsHidden || swipe) && renderTab(route.key)}
                </View>
            )}
        />
    );
}

const styles = StyleSheet.create({
    page: { flex: 1 },
});
