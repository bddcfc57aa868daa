import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import { say } from '@/locales/scorerText';
import { MIN_TARGET } from '@/styles';
import { Chip } from '../parts';

interface StepperProps {
    name: string;
    value: number;
    range: [least: number, most: number];
    onChange: (value: number) => void;
}

export default function Stepper({ name, value, range: [least, most], onChange }: StepperProps): ReactElement {
    return (
        <View style={styles.row}>
            <Label weight="semibold" style={styles.name}>
                {name}
            </Label>
            <Chip
                size={18}
                label="−"
                aria-label={say('situation.less', { name })}
                disabled={value <= least}
                onPress={() => onChange(value - 1)}
            />
            <Label size={18} weight="bold" align="center" accessibilityLiveRegion="polite" style={styles.value}>
                {value}
            </Label>
            <Chip
                size={18}
                label="+"
                aria-label={say('situation.more', { name })}
                disabled={value >= most}
                onPress={() => onChange(value + 1)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    name: { flex: 1 },
    value: { minWidth: MIN_TARGET },
});
