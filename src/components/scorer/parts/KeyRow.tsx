import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { space } from '@/styles';

export const KEY_GAP = space.xs;

interface KeyRowProps {
    children: ReactNode;
    style?: StyleProp<ViewStyle>;
}

/** Keys side by side, all as wide, and as high as the row. */
export default function KeyRow({ children, style }: KeyRowProps): ReactElement {
    return (
        <View style={[styles.row, style]}>
            {Children.toArray(children).map((child) => (
                <View key={isValidElement(child) ? child.key : null} style={styles.cell}>
                    {child}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: KEY_GAP },
    cell: { flex: 1, minWidth: 0 },
});
