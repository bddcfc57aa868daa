import type { ReactElement } from 'react';
import { StyleSheet, View, type TextInputProps } from 'react-native';
import { Eyebrow, Label } from '@/components/common';
import { space, useAppTheme } from '@/styles';
import Input from './Input';

interface TextFieldProps extends TextInputProps {
    title: string;
    fault?: string | false;
}

export default function TextField({ title, fault, ...input }: TextFieldProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={styles.field}>
            <Eyebrow>{title}</Eyebrow>
            <Input accessibilityLabel={title} {...input} />
            {!!fault && (
                <Label role="alert" size={13} color={colors.error}>
                    {fault}
                </Label>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: space.xs },
});
