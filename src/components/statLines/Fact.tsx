import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Label } from '@/components/common';
import { space, useAppTheme } from '@/styles';

/** One line of a game's information, left out when there is nothing to say. With large text, the name goes above. */
export default function Fact({ name, children }: { name: string; children: ReactNode }): ReactElement | null {
    const { colors } = useAppTheme();
    const { fontScale } = useWindowDimensions();
    if (!children) return null;
    return (
        <View style={[styles.fact, { borderColor: colors.outlineVariant }]}>
            <Label size={13} muted style={{ width: 84 * fontScale }}>
                {name}
            </Label>
            <View style={[styles.value, { flexBasis: 150 * fontScale }]}>
                {typeof children === 'string' ? <Label size={13}>{children}</Label> : children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    fact: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        columnGap: space.md,
        borderTopWidth: StyleSheet.hairlineWidth,
        paddingTop: space.md,
    },
    value: { flexGrow: 1, maxWidth: '100%', gap: space.md },
});
