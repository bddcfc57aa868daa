import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Label, Tappable } from '@/components/common';
import { space, TAP_ROW, useAppTheme } from '@/styles';

interface PageLinkProps {
    onPress: () => void;
    children: string;
    testID?: string;
}

/** Leads to another screen, from the right of its row. */
export default function PageLink({ children, ...link }: PageLinkProps): ReactElement {
    const { accent } = useAppTheme().palette;
    return (
        <Tappable role="link" style={styles.link} {...link}>
            <Label size={13} weight="semibold" color={accent} style={styles.text}>
                {children}
            </Label>
            <Icon name="chevronRight" size={16} color={accent} />
        </Tappable>
    );
}

const styles = StyleSheet.create({
    link: { ...TAP_ROW, flexShrink: 1, marginLeft: 'auto', paddingLeft: space.md },
    text: { flexShrink: 1 },
});
