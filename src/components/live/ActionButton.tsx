import { router, type Href } from 'expo-router';
import { memo, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Label, Tappable } from '@/components/common';
import { MIN_TARGET, radius, space, useAppTheme } from '@/styles';

interface ActionButtonProps {
    href: Href;
    icon: ComponentProps<typeof Icon>['name'];
    label: string;
}

function ActionButton({ href, icon, label }: ActionButtonProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Tappable onPress={() => router.push(href)} style={[styles.button, { backgroundColor: colors.primaryContainer }]}>
            <Icon name={icon} size={16} color={colors.onPrimaryContainer} filled />
            <Label weight="semibold" color={colors.onPrimaryContainer}>
                {label}
            </Label>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexGrow: 1,
        minHeight: MIN_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: space.sm,
        paddingHorizontal: space.xl,
        borderRadius: radius.card,
    },
});

export default memo(ActionButton);
