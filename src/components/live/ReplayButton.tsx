import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon, Label, Tappable } from '@/components/common';
import { MIN_TARGET, radius, space, useAppTheme } from '@/styles';

function ReplayButton({ gameId }: { gameId: string }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    return (
        <Tappable
            onPress={() => router.push(`/game/${gameId}/replay`)}
            style={[styles.button, { backgroundColor: colors.primaryContainer }]}
        >
            <Icon name="play" size={16} color={colors.onPrimaryContainer} filled />
            <Label weight="semibold" color={colors.onPrimaryContainer}>
                {t('live.viewReplay')}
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

export default memo(ReplayButton);
