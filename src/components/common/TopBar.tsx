import { router, type Href } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '@/locales';
import { MIN_TARGET, space, useAppTheme } from '@/styles';
import IconButton from './IconButton';
import Label from './Label';

interface TopBarProps {
    title: string;
    titleSize?: number;
    right?: ReactNode;
    /** Where the arrow leads on a screen that was opened from a link. */
    parent?: Href;
}

/** The flat bar of every screen but the list. It keeps clear of the status bar. */
export default function TopBar({ title, titleSize = 17, right, parent = '/' }: TopBarProps): ReactElement {
    const { colors } = useAppTheme();
    const { top } = useSafeAreaInsets();
    const handleBack = (): void => (router.canGoBack() ? router.back() : router.replace(parent));
    return (
        <View
            style={{
                paddingTop: top,
                backgroundColor: colors.surface,
                borderBottomColor: colors.outlineVariant,
                borderBottomWidth: 1,
            }}
        >
            <View style={styles.bar}>
                <View style={styles.side}>
                    <IconButton icon="back" label={t('common.back')} color={colors.onSurface} onPress={handleBack} />
                </View>
                <Label
                    role="heading"
                    size={titleSize}
                    weight="semibold"
                    numberOfLines={1}
                    maxFontSizeMultiplier={1.4}
                    style={styles.title}
                >
                    {title}
                </Label>
                <View style={[styles.side, styles.right]}>
                    <View style={styles.actions}>{right}</View>
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', minHeight: 48, paddingHorizontal: space.xs },
    side: { flexGrow: 1, flexDirection: 'row', alignItems: 'center' },
    right: { justifyContent: 'flex-end' },
    // At least as wide as the arrow, so that the title is centred.
    actions: { flexDirection: 'row', alignItems: 'center', minWidth: MIN_TARGET, gap: space.xs, paddingHorizontal: space.sm },
    title: { flexShrink: 1 },
});
