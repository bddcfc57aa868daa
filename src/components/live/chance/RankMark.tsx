import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import { inkOn, useAppTheme } from '@/styles';

const SIZE = 20;

/** The number that ties one of the biggest plays to its place on the graph. */
export default function RankMark({ rank }: { rank: number }): ReactElement {
    const { colors, palette } = useAppTheme();
    return (
        <View style={[styles.mark, { backgroundColor: palette.emphasis, borderColor: colors.surface }]}>
            <Label size={11} weight="bold" color={inkOn(palette.emphasis)} allowFontScaling={false}>
                {rank}
            </Label>
        </View>
    );
}

const styles = StyleSheet.create({
    mark: { width: SIZE, height: SIZE, borderRadius: SIZE / 2, borderWidth: 1.5, alignItems: 'center', justifyContent: 'center' },
});
