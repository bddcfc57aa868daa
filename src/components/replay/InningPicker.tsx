import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { Label, Tappable } from '@/components/common';
import { t } from '@/locales';
import { MIN_TARGET, radius, space, useAppTheme } from '@/styles';
import { halfStarts } from './replaySteps';
import type { SeekProps } from './Scrubber';

const CHIP_WIDTH = 62;

export default function InningPicker({ steps, index, onSeek }: SeekProps): ReactElement {
    const { colors } = useAppTheme();
    const { width, fontScale } = useWindowDimensions();
    const strip = useRef<ScrollView>(null);
    const halves = halfStarts(steps);
    const current = Math.max(
        0,
        halves.findLastIndex(([start]) => start <= index)
    );
    const chipWidth = CHIP_WIDTH * Math.min(fontScale, 2);
    useEffect(
        () => strip.current?.scrollTo({ x: (current + 0.5) * chipWidth - width / 2, animated: false }),
        [current, chipWidth, width]
    );

    return (
        <ScrollView
            ref={strip}
            horizontal
            role="radiogroup"
            accessibilityLabel={t('game.replay.innings')}
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.strip}
        >
            {halves.map(([start, { inning, half }], place) => (
                <Tappable
                    key={start}
                    role="radio"
                    aria-checked={place === current}
                    aria-label={t(`common.inning.${half}`, { inning })}
                    onPress={() => onSeek(start)}
                    style={[styles.target, { width: chipWidth }]}
                >
                    <Label
                        size={13}
                        weight="semibold"
                        align="center"
                        color={place === current ? colors.onPrimary : colors.onSurfaceVariant}
                        style={[styles.chip, place === current && { backgroundColor: colors.primary }]}
                    >
                        {t(`common.inningShort.${half}`, { inning })}
                    </Label>
                </Tappable>
            ))}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    strip: { paddingHorizontal: space.md },
    target: { minHeight: MIN_TARGET, justifyContent: 'center' },
    chip: { borderRadius: radius.card, paddingVertical: space.sm, overflow: 'hidden' },
});
