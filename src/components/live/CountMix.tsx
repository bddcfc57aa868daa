import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import type { CountMix as Mix } from '@/domain';
import { t } from '@/locales';
import { useAppTheme } from '@/styles';

const TYPES_SHOWN = 3;

/** The pitch types that the pitcher has thrown today in counts like this one. */
export default function CountMix({ kind, mix }: Mix): ReactElement {
    const { colors } = useAppTheme();
    const total = mix.reduce((sum, { count }) => sum + count, 0);
    return (
        <View testID="count-mix" style={styles.mix}>
            <View accessible style={styles.title}>
                {(['today', kind] as const).map((words) => (
                    <Label key={words} size={11} muted>
                        {t(`live.mix.${words}`)}
                    </Label>
                ))}
            </View>
            {mix.slice(0, TYPES_SHOWN).map(({ pitchType, count }) => (
                <View key={pitchType} accessible style={styles.type}>
                    <View style={[styles.bar, { width: `${(100 * count) / total}%`, backgroundColor: colors.primaryContainer }]} />
                    <Label size={11} weight="semibold" numberOfLines={1} style={styles.name}>
                        {t(`pitches.type.${pitchType ?? 'other'}`)}
                    </Label>
                    <Label size={11} weight="bold">
                        {count}
                    </Label>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    mix: { gap: 2 },
    title: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3 },
    type: { minHeight: 17, flexDirection: 'row', alignItems: 'center', paddingRight: 3 },
    bar: { position: 'absolute', top: 0, bottom: 0, borderRadius: 3 },
    name: { flex: 1, paddingLeft: 3 },
});
