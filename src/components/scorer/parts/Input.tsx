import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { MIN_TARGET, radius, space, useAppTheme } from '@/styles';

/** The feed's limit for a name. */
const LONGEST = 100;

export default function Input({ style, ...input }: TextInputProps): ReactElement {
    const { colors } = useAppTheme();
    const look = { color: colors.onSurface, backgroundColor: colors.surface, borderColor: colors.outline };
    return (
        <TextInput
            autoCorrect={false}
            maxLength={LONGEST}
            placeholderTextColor={colors.onSurfaceVariant}
            style={[styles.input, look, style]}
            {...input}
        />
    );
}

const styles = StyleSheet.create({
    input: {
        minHeight: MIN_TARGET,
        minWidth: 0,
        fontSize: 16,
        borderWidth: 1,
        borderRadius: radius.row,
        paddingHorizontal: space.md,
    },
});
