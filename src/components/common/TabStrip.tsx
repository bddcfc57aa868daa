import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useHasLargeText, useIsTablet } from '@/hooks';
import { MIN_TARGET, space, useAppTheme } from '@/styles';
import Label from './Label';
import Tappable from './Tappable';

export interface TabStripProps<Key extends string> {
    tabs: { key: Key; label: string }[];
    value: Key;
    onChange: (key: Key) => void;
}

export default function TabStrip<Key extends string>({ tabs, value, onChange }: TabStripProps<Key>): ReactElement {
    const { colors, palette } = useAppTheme();
    const isTablet = useIsTablet();
    const hasLargeText = useHasLargeText();
    const scroller = useRef<ScrollView>(null);
    const isInLastHalf = tabs.findIndex(({ key }) => key === value) >= tabs.length / 2;
    // With large text the strip is wider than the screen, so it scrolls to the chosen tab.
    useEffect(() => {
        if (!hasLargeText) return;
        if (isInLastHalf) scroller.current?.scrollToEnd({ animated: false });
        else scroller.current?.scrollTo({ x: 0, animated: false });
    }, [hasLargeText, isInLastHalf]);

    return (
        <View style={[styles.strip, { backgroundColor: colors.surface, borderBottomColor: colors.outlineVariant }]}>
            <ScrollView
                ref={scroller}
                horizontal
                role="tablist"
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.tabs}
            >
                {tabs.map(({ key, label }) => (
                    <Tappable
                        key={key}
                        role="tab"
                        aria-selected={key === value}
                        onPress={() => onChange(key)}
                        style={[styles.tab, isTablet && styles.roomyTab, key === value && { borderBottomColor: palette.accent }]}
                    >
                        <Label
                            weight="semibold"
                            align="center"
                            style={styles.label}
                            color={key === value ? palette.accent : colors.onSurfaceVariant}
                        >
                            {label}
                        </Label>
                    </Tappable>
                ))}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    strip: { borderBottomWidth: 1 },
    tabs: { flexGrow: 1 },
    tab: {
        flexGrow: 1,
        minHeight: MIN_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: space.sm,
        borderBottomWidth: 2,
        borderBottomColor: 'transparent',
    },
    label: { minWidth: MIN_TARGET - 2 * space.sm },
    roomyTab: { flexGrow: 0, paddingHorizontal: space.xxl },
});
