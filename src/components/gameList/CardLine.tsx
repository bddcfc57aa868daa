import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Label } from '@/components/common';
import { space, SPREAD_ROW, useAppTheme } from '@/styles';

interface CardLineProps {
    children: ReactNode;
    /** Set off from the line above, as on the pinned card. */
    isRuled?: boolean;
    style?: StyleProp<ViewStyle>;
}

/** A line of a card. Its parts spread out, and each wraps whole when they don't fit. */
export default function CardLine({ children, isRuled, style }: CardLineProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.line, isRuled && [styles.ruled, { borderTopColor: colors.outlineVariant }], style]}>{children}</View>
    );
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
        <Label size={12} muted style={styles.mention}>
            {lead && `${lead} `}
            <Label size={13} weight="semibold" color={color}>
                {name}
            </Label>
            {tail && ` ${tail}`}
        </Label>
    );
}

/** A group of items at one end of a card's line. */
export function MentionGroup({ children }: { children: ReactNode }): ReactElement {
    return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
    line: { ...SPREAD_ROW, rowGap: 2, marginTop: space.xs },
    ruled: { marginTop: space.md, paddingTop: space.md, borderTopWidth: 1 },
    mention: { flexShrink: 1 },
    group: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md, rowGap: 2 },
});
