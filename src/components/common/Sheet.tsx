import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Easing, KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '@/hooks';
import { t } from '@/locales';
import { radius, space, useAppTheme } from '@/styles';
import IconButton from './IconButton';
import { useBackToClose } from './useBackToClose';
import { useCloseOnBlur } from './useCloseOnBlur';

interface SheetProps {
    /** Names the dialog to a screen reader. */
    label: string;
    header: ReactNode;
    children: ReactNode;
    onClose: () => void;
    testID?: string;
    /** For a short page that never grows. */
    fitsContent?: boolean;
}

const RISE = 48;
const RISE_MS = 180;
const BACKDROP_SHOWN = 56;

/** A modal page over the screen, open for as long as it is mounted. Its height is fixed, so live figures never move it. */
export default function Sheet({ label, header, children, onClose, testID, fitsContent }: SheetProps): ReactElement {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    const isStill = useReducedMotion();
    const [rise] = useState(() => new Animated.Value(RISE));
    useBackToClose(onClose);
    useCloseOnBlur(onClose);
    useEffect(() => {
        const timing = { toValue: 0, duration: isStill ? 0 : RISE_MS, easing: Easing.out(Easing.cubic) };
        const animation = Animated.timing(rise, { ...timing, useNativeDriver: Platform.OS !== 'web' });
        animation.start();
        return animation.stop;
    }, [rise, isStill]);

    const margins = { paddingTop: insets.top + BACKDROP_SHOWN, paddingLeft: insets.left, paddingRight: insets.right };
    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={['portrait', 'landscape']}
            aria-label={label}
            onRequestClose={onClose}
        >
            <KeyboardAvoidingView behavior="padding" style={[styles.frame, margins, { backgroundColor: colors.backdrop }]}>
                <Animated.View
                    testID={testID}
                    accessibilityViewIsModal
                    onAccessibilityEscape={onClose}
                    style={[
                        styles.sheet,
                        !fitsContent && styles.tall,
                        { backgroundColor: colors.background, transform: [{ translateY: rise }] },
                    ]}
                >
                    <View style={[styles.head, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}>
                        <View style={styles.title}>{header}</View>
                        <IconButton icon="close" label={t('common.close')} onPress={onClose} />
                    </View>
                    <ScrollView
                        tabIndex={0}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + space.xl }]}
                    >
                        {children}
                    </ScrollView>
                </Animated.View>
                <Pressable testID="sheet-backdrop" aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
            </KeyboardAvoidingView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
    sheet: {
        flexShrink: 1,
        zIndex: 1,
        width: '100%',
        maxWidth: 840,
        maxHeight: 900,
        overflow: 'hidden',
        borderTopLeftRadius: radius.sheet,
        borderTopRightRadius: radius.sheet,
    },
    tall: { flex: 1 },
    head: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, paddingLeft: space.xl, paddingRight: space.xs },
    title: { flex: 1, paddingVertical: space.lg },
    body: { padding: space.tight, gap: space.md },
});
