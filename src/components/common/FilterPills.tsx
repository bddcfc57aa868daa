import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET, radius, space, useAppTheme } from '@/styles';
import Label from './Label';
import Tappable from './Tappable';

interface FilterPillsProps<Value> {
    options: readonly { value: Value; label: string }[];
    value: Value;
    onChange: (value: Value) => void;
    /** Names the group to a screen reader. */
    label?: string;
}

export default function FilterPills<Value extends string | number>({
    options,
    value,
    onChange,
    label,
}: FilterPillsProps<Value>): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map((option) => {
                const isChosen = option.value === value;
                const look = isChosen
                    ? { backgroundColor: colors.primary, borderColor: colors.primary }
                    : { borderColor: colors.outline };
                return (
                    <Tappable
                        key={option.value}
                        role="radio"
                        aria-checked={isChosen}
                        onPress={() => onChange(option.value)}
                        style={styles.target}
                    >
                        <View style={[styles.pill, look]}>
                            <Label size={13} weight="semibold" color={isChosen ? colors.onPrimary : colors.onSurfaceVariant}>
                                {option.label}
                            </Label>
                        </View>
                    </Tappable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm, flexShrink: 1 },
    target: { minHeight: MIN_TARGET, minWidth: MIN_TARGET, justifyContent: 'center' },
    pill: { alignItems: 'center', borderRadius: radius.pill, borderWidth: 1, paddingHorizontal: 14, paddingVertical: space.sm },
});
