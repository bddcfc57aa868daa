import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Label, Tappable } from '@/components/common';
import { t } from '@/locales';
import { pinChosen, pinHintDismissed, useAppDispatch } from '@/state';
import { MIN_TARGET, space, TAP_ROW, useAppTheme } from '@/styles';

interface PinHintProps {
    /** Hiding moves the cards up under the finger. */
    onDismiss: () => void;
}

/** Tells a fan with no favorite that there is a card to pin. */
export default function PinHint({ onDismiss }: PinHintProps): ReactElement {
    const { palette } = useAppTheme();
    const dispatch = useAppDispatch();
    const handleChoose = (): void => {
        dispatch(pinChosen(true));
        router.navigate('/menu/favorite');
    };
    const handleDismiss = (): void => {
        dispatch(pinHintDismissed());
        onDismiss();
    };
    return (
        <View testID="pin-hint" style={styles.line}>
            <Tappable onPress={handleChoose} style={styles.offer}>
                <Icon name="star" size={14} color={palette.emphasis} filled />
                <Label size={13} weight="medium" color={palette.accent} style={styles.text}>
                    {t('gameList.hint.offer')}
                </Label>
                <Icon name="chevronRight" size={14} color={palette.accent} />
            </Tappable>
            <Tappable aria-label={t('gameList.hint.dismiss')} onPress={handleDismiss} style={styles.dismiss}>
                <Icon name="close" size={16} />
            </Tappable>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', marginTop: -space.sm, marginBottom: -space.xs },
    offer: { ...TAP_ROW, flex: 1, gap: space.xs, paddingLeft: space.lg },
    text: { flexShrink: 1 },
    dismiss: { width: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
});
