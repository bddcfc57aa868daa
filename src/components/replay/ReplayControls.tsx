import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Label, Tappable } from '@/components/common';
import { t } from '@/locales';
import { centredUpTo, MIN_TARGET, radius, space, useAppTheme } from '@/styles';
import { nextBatter, previousBatter } from './replaySteps';
import Scrubber, { type SeekProps } from './Scrubber';

export default function ReplayControls({ steps, index, onSeek }: SeekProps): ReactElement {
    const { colors } = useAppTheme();
    const { bottom } = useSafeAreaInsets();
    const progress = t('game.replay.progress', { pitch: steps[index]?.pitches, pitches: steps.at(-1)?.pitches });
    const buttons = [
        { name: 'previousBatter', icon: 'skipBack', to: previousBatter(steps, index) },
        { name: 'previous', icon: 'chevronLeft', to: Math.max(0, index - 1) },
        { name: 'next', icon: 'chevronRight', to: Math.min(steps.length - 1, index + 1) },
        { name: 'nextBatter', icon: 'skipOn', to: nextBatter(steps, index) },
    ] as const;

    return (
        <View
            style={[
                styles.dock,
                { paddingBottom: bottom + space.md, backgroundColor: colors.surface, borderTopColor: colors.outlineVariant },
            ]}
        >
            <View style={styles.row}>
                <Scrubber steps={steps} index={index} valueText={progress} onSeek={onSeek} />
                <Label size={12} muted align="right" maxFontSizeMultiplier={1.3} style={styles.progress}>
                    {progress}
                </Label>
            </View>
            <View style={styles.row}>
                {buttons.map(({ name, icon, to }) => {
                    const isMain = name === 'next';
                    const ink = isMain ? colors.onPrimary : colors.onPrimaryContainer;
                    return (
                        <Tappable
                            key={name}
                            disabled={to === index}
                            onPress={() => onSeek(to)}
                            style={[styles.button, { backgroundColor: isMain ? colors.primary : colors.primaryContainer }]}
                        >
                            <Icon name={icon} size={20} color={ink} />
                            <Label size={11} weight="semibold" color={ink} align="center">
                                {t(`game.replay.${name}`)}
                            </Label>
                        </Tappable>
                    );
                })}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    dock: { borderTopWidth: 1, paddingHorizontal: space.tight },
    row: { ...centredUpTo(720), flexDirection: 'row', gap: space.sm },
    progress: { minWidth: 96, alignSelf: 'center' },
    button: {
        flex: 1,
        minHeight: MIN_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.row,
        paddingVertical: 2,
    },
});
