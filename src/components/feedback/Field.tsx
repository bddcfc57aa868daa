import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { Eyebrow, Label } from '@/components/common';
import { space, useAppTheme } from '@/styles';

interface FieldProps extends TextInputProps {
    title: string;
    hint: string;
    /** Takes the hint's place. */
    fault: string | false;
}

export default function Field({ title, hint, fault, ...input }: FieldProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={styles.field}>
            <Eyebrow>{title}</Eyebrow>
            <TextInput mode="outlined" aria-label={title} error={!!fault} {...input} />
            <Label size={13} muted color={fault ? colors.error : undefined} role={fault ? 'alert' : undefined}>
                {fault || hint}
            </Label>
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.md },
});
