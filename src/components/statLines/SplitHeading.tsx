import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import { space, useAppTheme } from '@/styles';

/** A split's name. One that applies to the matchup also says so in a word, beside its row's colour. */
export default function SplitHeading({ name, mark }: { name: string; mark: string | undefined }): ReactElement {
    const { warning } = useAppTheme().palette;
    return (
        <View style={styles.heading}>
            <Label size={13} weight={mark ? 'bold' : 'regular'} style={styles.name}>
                {name}
            </Label>
            {mark && (
                <Label size={11} weight="bold" color={warning.text}>
                    {mark}
                </Label>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    heading: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
    name: { flexShrink: 1 },
});
