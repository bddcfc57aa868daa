import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { FilterPills, Icon, Label, Tappable, useCloseOnBlur } from '@/components/common';
import { DELAYS, type Delay } from '@/domain';
import { useDelay } from '@/hooks';
import { t } from '@/locales';
import { delayChosen, useAppDispatch } from '@/state';
import { MIN_TARGET, radius, space, useAppTheme } from '@/styles';

/** "Match my TV": a button that shows the delay while one is set, and the dialog that sets it. */
export default function DelayControl(): ReactElement {
    const { colors, palette } = useAppTheme();
    const dispatch = useAppDispatch();
    const delay = useDelay();
    const [isOpen, setIsOpen] = useState(false);
    useCloseOnBlur(() => setIsOpen(false));
    const { fill, text, border } = palette.warning;
    const options = DELAYS.map((value) => ({
        value,
        label: value ? t('game.delay.seconds', { delay: value }) : t('game.delay.none'),
    }));
    const handleChoose = (chosen: Delay): void => {
        dispatch(delayChosen(chosen));
        setIsOpen(false);
    };

    return (
        <>
            <Tappable
                aria-label={[t('game.delay.title'), delay && t('game.delay.on', { delay })].filter(Boolean).join(', ')}
                onPress={() => setIsOpen(true)}
                style={styles.target}
            >
                {delay ? (
                    <View style={[styles.on, { backgroundColor: fill, borderColor: border }]}>
                        <Icon name="tv" size={16} color={text} />
                        <Label size={12} weight="bold" color={text} numberOfLines={1} maxFontSizeMultiplier={1.4}>
                            {t('game.delay.on', { delay })}
                        </Label>
                    </View>
                ) : (
                    <Icon name="tv" color={colors.onSurface} />
                )}
            </Tappable>
            {isOpen && (
                <Portal>
                    <Dialog visible onDismiss={() => setIsOpen(false)} style={styles.dialog}>
                        <ScrollView contentContainerStyle={styles.content}>
                            <Label role="heading" size={18} weight="bold">
                                {t('game.delay.title')}
                            </Label>
                            <Label muted>{t('game.delay.explanation')}</Label>
                            <FilterPills label={t('game.delay.title')} options={options} value={delay} onChange={handleChoose} />
                        </ScrollView>
                    </Dialog>
                </Portal>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    target: { minWidth: MIN_TARGET, minHeight: MIN_TARGET, alignItems: 'center', justifyContent: 'center' },
    on: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.xs,
        borderWidth: 1,
        borderRadius: radius.pill,
        paddingHorizontal: space.md,
        paddingVertical: space.xs,
    },
    dialog: { width: '92%', maxWidth: 420, maxHeight: '85%', alignSelf: 'center', borderRadius: radius.sheet },
    content: { gap: space.md, paddingHorizontal: space.xl, paddingBottom: space.xl },
});
