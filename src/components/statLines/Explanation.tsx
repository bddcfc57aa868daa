import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import type { Term } from '@/locales/term';
import { radius, space, useAppTheme } from '@/styles';

export default function Explanation({ term }: { term: Term }): ReactElement {
    const { fill, text } = useAppTheme().palette.info;
    return (
        <View testID="explanation" accessible role="alert" style={[styles.strip, { backgroundColor: fill }]}>
            <Label size={13} weight="bold" color={text}>
                {term.name}
            </Label>
            {term.meaning !== '' && (
                <Label size={13} color={text}>
                    {term.meaning}
                </Label>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    strip: {
        borderRadius: radius.row,
        paddingHorizontal: space.tight,
        paddingVertical: space.md,
        marginVertical: space.xs,
        gap: 2,
    },
});
