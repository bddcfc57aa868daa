import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { useIsTablet, useReducedMotion } from '@/hooks';
import { MIN_TARGET, space, useAppTheme } from '@/styles';
import Label from './Label';
import Tappable from './Tappable';

interface SwipeTabsProps<Key extends string> {
    tabs: readonly { key: Key; label: string }[];
    value: Key;
    onChange: (key: Key) => void;
    /** Called for the chosen tab, and for those that a swipe could bring in once they have been seen. */
    renderTab: (key: Key) => ReactNode;
    /** Pages out of sight are dropped, scroll position and all, and so cost nothing. */
    dropsHidden?: boolean;
}

const GLIDE_MS = 700;

// A browser lets the keyboard into a page that is off screen.
const OFF_SCREEN = Platform.OS === 'web' ? { inert: true } : {};

export default function SwipeTabs<Key extends string>({
    tabs,
    value,
    onChange,
    renderTab,
    dropsHidden,
}: SwipeTabsProps<Key>): ReactElement {
    const { colors, palette } = useAppTheme();
    const { width } = useWindowDimensions();
    const isTablet = useIsTablet();
    const isStill = useReducedMotion();
    const routes = useMemo(() => [...tabs], [tabs]);
    const index = Math.max(
        0,
        routes.findIndex(({ key }) => key === value)
    );

    const [swipe, setSwipe] = useState<'dragging' | 'gliding' | null>(null);
    useEffect(() => {
        const timer = swipe === 'gliding' ? setTimeout(() => setSwipe(null), GLIDE_MS) : undefined;
        return () => clearTimeout(timer);
    }, [swipe]);

    const renderStrip = (): ReactElement => (
        <View style={[styles.strip, { backgroundColor: colors.surface, borderBottomColor: colors.outlineVariant }]}>
            <ScrollView horizontal role="tablist" showsHorizontalScrollIndicator={false} contentContainerStyle={styles.tabs}>
                {tabs.map(({ key, label }) => (
                    <Tappable
                        key={key}
                        role="tab"
                        aria-selected={key === value}
                        onPress={() => onChange(key)}
                        style={[styles.tab, isTablet && styles.roomyTab, key === value && { borderBottomColor: palette.accent }]}
                    >
                        <Label weight="semibold" color={key === value ? palette.accent : colors.onSurfaceVariant}>
                            {label}
                        </Label>
                    </Tappable>
                ))}
            </ScrollView>
        </View>
    );

    return (
        <TabView
            lazy
            animationEnabled={!isStill && !dropsHidden}
            onSwipeStart={() => dropsHidden && setSwipe('dragging')}
            onSwipeEnd={() => dropsHidden && setSwipe('gliding')}
            initialLayout={{ width }}
            navigationState={{ index, routes }}
            onIndexChange={(next) => onChange(routes[next]?.key ?? value)}
            renderTabBar={renderStrip}
            renderScene={({ route }) => (
                <View style={styles.page} {...(route.key !== value && OFF_SCREEN)}>
                    {(route.key === value || !dropsHidden || swipe) && renderTab(route.key)}
                </View>
            )}
        />
    );
}

const styles = StyleSheet.create({
    strip: { borderBottomWidth: 1 },
    tabs: { flexGrow: 1 },
    tab: {
        flexGrow: 1,
        minHeight: MIN_TARGET,
        minWidth: MIN_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: space.md,
        borderBottomWidth: 2,
        borderBottomColor: 'transparent',
    },
    roomyTab: { flexGrow: 0, paddingHorizontal: space.xxl },
    page: { flex: 1 },
});
