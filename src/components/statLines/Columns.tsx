import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsTablet } from '@/hooks';
import { space } from '@/styles';

/** Side by side on a tablet, and one after the other on a phone. */
export default function Columns({ left, right }: { left: ReactNode; right: ReactNode }): ReactElement {
    const isTablet = useIsTablet();
    return (
        <View style={[styles.stack, isTablet && styles.pair]}>
            <View style={[styles.stack, isTablet && styles.half]}>{left}</View>
            <View style={[styles.stack, isTablet && styles.half]}>{right}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: space.md },
    pair: { flexDirection: 'row', alignItems: 'flex-start' },
    half: { flex: 1 },
});
