import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, SELF_CONTAINED, space, useAppTheme } from '@/styles';

export default function Panel({ style, ...view }: ViewProps): ReactElement {
    const { colors, palette } = useAppTheme();
    return (
        <View
            style={[styles.panel, { backgroundColor: colors.surface, boxShadow: `0 1px 4px ${palette.shadow}` }, style]}
            {...view}
        />
    );
}

const styles = StyleSheet.create({
    panel: { borderRadius: radius.card, padding: space.lg, ...SELF_CONTAINED },
});
