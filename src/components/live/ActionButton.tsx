import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Label, Tappable, type IconName } from '@/components/common';
import { radius, space, TAP_ROW, useAppTheme } from '@/styles';

interface ActionButtonProps {
    icon: IconName;
    label: string;
    onPress: () => void;
}

export default function ActionButton({ icon, label, onPress }: ActionButtonProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Tappable onPress={onPress} style={[styles.button, { backgroundColor: colors.primaryContainer }]}>
            <Icon name={icon} size={16} color={colors.onPrimaryContainer} filled={icon !== 'chevronRight'} />
            <Label weight="semibold" color={colors.onPrimaryContainer}>
                {label}
            </Label>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        ...TAP_ROW,
        flexGrow: 1,
        justifyContent: 'center',
        gap: space.sm,
        paddingHorizontal: space.xl,
        borderRadius: radius.card,
    },
});
