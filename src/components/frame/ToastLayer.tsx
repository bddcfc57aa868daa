import { OverlayProvider } from '@gluestack-ui/overlay';
import { createToastHook, ToastProvider } from '@gluestack-ui/toast';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Label, Tappable } from '@/components/common';
import type { Toast } from '@/hooks';
import { MIN_TARGET, radius, space, useAppTheme } from '@/styles';

const PLAIN_MS = 3000;
const WITH_ACTION_MS = 8000;
const WIDEST = 520;

const useToastQueue = createToastHook(View, View);

interface ToastLayerProps {
    toast: Toast;
}

function ToastBar({ message, action, onDone }: Toast & { onDone: () => void }): ReactElement {
    const { colors } = useAppTheme();
    const width = Math.min(WIDEST, useWindowDimensions().width - 2 * space.xl);
    const { bottom } = useSafeAreaInsets();
    // The library keeps clear of the system's bar everywhere but on Android.
    const marginBottom = space.xl + (Platform.OS === 'android' ? bottom : 0);
    const handleAction = (): void => {
        action?.onPress();
        onDone();
    };
    return (
        <View role="alert" style={[styles.bar, { width, marginBottom, backgroundColor: colors.inverseSurface }]}>
            <Label color={colors.inverseOnSurface} style={styles.message}>
                {message}
            </Label>
            {action && (
                <Tappable onPress={handleAction} style={styles.action}>
                    <Label weight="bold" color={colors.inversePrimary}>
                        {action.label}
                    </Label>
                </Tappable>
            )}
        </View>
    );
}

function ToastQueue({ toast }: ToastLayerProps): null {
    const { show, close, closeAll } = useToastQueue();
    useEffect(() => {
        closeAll();
        show({
            duration: toast.action ? WITH_ACTION_MS : PLAIN_MS,
            render: ({ id }) => <ToastBar {...toast} onDone={() => close(id)} />,
        });
        AccessibilityInfo.announceForAccessibility(toast.message);
    }, [toast, show, close, closeAll]);
    return null;
}

/** Shows each new toast over the screen, in place of the one before. */
export default function ToastLayer({ toast }: ToastLayerProps): ReactElement {
    return (
        <OverlayProvider>
            <ToastProvider>
                <ToastQueue toast={toast} />
            </ToastProvider>
        </OverlayProvider>
    );
}

const styles = StyleSheet.create({
    bar: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        paddingHorizontal: space.xl,
        borderRadius: radius.row,
    },
    message: { flex: 1, paddingVertical: space.lg },
    action: { minHeight: MIN_TARGET, minWidth: MIN_TARGET, alignItems: 'flex-end', justifyContent: 'center' },
});
