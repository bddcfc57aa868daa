import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import { space } from '@/styles';
import Swatch, { type SwatchProps } from './Swatch';

export default function Legend({ items }: { items: (SwatchProps & { label: string })[] }): ReactElement {
    return (
        <View style={styles.legend}>
            {items.map(({ label, ...swatch }) => (
                <View key={label} style={styles.item}>
                    <Swatch {...swatch} />
                    <Label size={11} muted>
                        {label}
                    </Label>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.tight, rowGap: space.xs },
    item: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
