import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Label } from '@/components/common';
import { space, useAppTheme } from '@/styles';

interface CardLineProps {
    children: ReactNode;
    style?: StyleProp<ViewStyle>;
}

/** A ruled line of a card. Its parts spread out, and wrap when they don't fit. */
export default function CardLine({ children, style }: CardLineProps): ReactElement {
    const { colors } = useAppTheme();
    return <View style={[styles.line, { borderTopColor: colors.outlineVariant }, style]}>{children}</View>;
}

interface MentionProps {
    lead?: string;
    name: string;
    color?: string;
    tail?: string;
}

/** "P **Kitano** 98 pitches" */
export function Mention({ lead, name, color, tail }: MentionProps): ReactElement {
    return (
        <Label size={13} muted style={styles.mention}>
            {lead && `${lead} `}
            <Label size={13} weight="semibold" color={color}>
                {name}
            </Label>
            {tail && ` ${tail}`}
        </Label>
    );
}

const styles = StyleSheet.create({
    line: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: space.lg,
        rowGap: 2,
        marginTop: space.md,
        paddingTop: space.md,
        borderTopWidth: 1,
    },
    mention: { flexShrink: 1 },
});
