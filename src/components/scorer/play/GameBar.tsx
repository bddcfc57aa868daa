import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Label, Tappable } from '@/components/common';
import { isRunsOnly } from '@/domain/scoring';
import { t } from '@/locales';
import { say } from '@/locales/scorerText';
import { MIN_TARGET, space, TAP_ROW, useAppTheme } from '@/styles';
import { bareEntryText } from '../entryText';
import SendingTag from './SendingTag';
import { useBook } from './useBook';
import { usePages } from './usePages';

/** What is unsent, the log and the menu. While he changes an earlier entry, it says which. */
export default function GameBar(): ReactElement {
    const { colors, palette } = useAppTheme();
    const { top } = useSafeAreaInsets();
    const { sheet, record, state, target, aim } = useBook();
    const openPage = usePages();
    const warning = { color: palette.warning.text, numberOfLines: 1, maxFontSizeMultiplier: 1.2 };
    return (
        <View style={[styles.bar, { paddingTop: top, backgroundColor: target ? palette.warning.fill : colors.surface }]}>
            {target ? (
                <>
                    <IconButton icon="close" label={say('cancel')} color={palette.warning.text} onPress={() => aim(null)} />
                    <View style={styles.middle}>
                        <Label weight="bold" {...warning}>
                            {say(target.isInsertion ? 'edit.inserting' : 'edit.changing', {
                                entry: bareEntryText(state, target.entry),
                            })}
                        </Label>
                        <Label size={11} {...warning}>
                            {say('edit.hint')}
                        </Label>
                    </View>
                </>
            ) : (
                <>
                    <IconButton icon="back" label={t('common.back')} onPress={() => router.dismissTo('/score')} />
                    <Tappable onPress={() => openPage({ name: 'sending' })} style={[styles.middle, styles.target]}>
                        <SendingTag sheet={sheet} />
                    </Tappable>
                    {!isRunsOnly(record) && (
                        <Tappable onPress={() => openPage({ name: 'log' })} style={styles.target}>
                            <Label weight="bold" color={palette.accent} maxFontSizeMultiplier={1.2}>
                                {say('log.title')}
                            </Label>
                        </Tappable>
                    )}
                </>
            )}
            <IconButton icon="menu" label={say('menu.title')} onPress={() => openPage({ name: 'menu' })} />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
    middle: { flex: 1 },
    target: { ...TAP_ROW, minWidth: MIN_TARGET, paddingHorizontal: space.md },
});
