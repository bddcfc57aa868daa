import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppTheme } from '@/styles';

/** A screen's background, padded for a notch at either side. The top bar adds the top inset, and the scroll view the bottom one. */
export default function Screen({ children }: PropsWithChildren): ReactElement {
    const { colors } = useAppTheme();
    const { left, right } = useSafeAreaInsets();
    return (
        <View role="main" style={[styles.screen, { backgroundColor: colors.background, paddingLeft: left, paddingRight: right }]}>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1 },
});
