import { memo, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { Label, Tappable } from '@/components/common';
import { NO_FIGURE } from '@/domain';
import { language, t } from '@/locales';
import { MIN_TARGET, radius, space, useAppTheme } from '@/styles';
import PitchMarker from './PitchMarker';
import type { MarkedPitch } from './pitchSteps';
import { resultText } from './resultText';

interface PitchRowProps extends MarkedPitch {
    /** On the pitch that ends the plate appearance: what came of it, or empty until that is known. */
    outcome?: string;
    /** Leaves the speed's unit to the chart, and puts the count in place of the pitcher's running number. */
    isCompact: boolean;
    isSelected: boolean;
    onSelect: (pitchId: string) => void;
}

function PitchRow({ outcome, isCompact, isSelected, onSelect, ...pitch }: PitchRowProps): ReactElement {
    const { colors } = useAppTheme();
    const { seq, number, balls, strikes } = pitch;
    const result = resultText(pitch, outcome);
    const type = t(`pitches.type.${pitch.pitchType ?? 'other'}`);
    const speed = pitch.speedKmh === null ? NO_FIGURE : t('pitches.speed', { speed: pitch.speedKmh });
    const count = outcome === undefined && `${balls}-${strikes}`;
    return (
        <Tappable
            testID="pitch-row"
            aria-label={t(outcome === undefined ? 'pitches.spoken' : 'pitches.spokenLast', {
                seq,
                number,
                balls,
                strikes,
                result,
                type,
                speed,
            })}
            {...pressedState(isSelected)}
            onPress={() => onSelect(pitch.id)}
            style={[styles.row, isSelected && { backgroundColor: colors.primaryContainer }]}
        >
            <View style={styles.marker}>
                <PitchMarker shape={pitch.shape} tone={pitch.tone} seq={seq} />
                <Label size={11} muted style={styles.number}>
                    {isCompact ? count : t('pitches.runningNumber', { number })}
                </Label>
            </View>
            <View style={styles.words}>
                <View style={styles.line}>
                    <Label size={13} weight="semibold" style={styles.result}>
                        {result}
                    </Label>
                    {count && !isCompact && (
                        <Label size={12} muted>
                            {count}
                        </Label>
                    )}
                </View>
                <View style={styles.details}>
                    <Label size={12} muted style={[styles.detail, language === 'ja' && styles.kana]}>
                        {type}
                    </Label>
                    <Label size={12} weight="semibold" style={styles.detail}>
                        {pitch.speedKmh ?? NO_FIGURE}
                        {pitch.speedKmh !== null && !isCompact && (
                            <Label size={11} muted>
                                {t('pitches.unit')}
                            </Label>
                        )}
                    </Label>
                </View>
            </View>
        </Tappable>
    );
}

// The web has no selected button, only a pressed one.
const pressedState = (isOn: boolean): object => (Platform.OS === 'web' ? { 'aria-pressed': isOn } : { 'aria-selected': isOn });

const styles = StyleSheet.create({
    row: {
        minHeight: MIN_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 3,
        paddingVertical: 2,
        paddingLeft: 2,
        paddingRight: 3,
        borderRadius: radius.row,
    },
    marker: { minWidth: 28, alignItems: 'center' },
    number: { lineHeight: 12, letterSpacing: -0.5 },
    words: { flex: 1 },
    line: { flexDirection: 'row', alignItems: 'baseline', gap: 2 },
    result: { flex: 1, lineHeight: 16 },
    details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
    detail: { lineHeight: 14 },
    // Kana are wide: this keeps チェンジアップ and its speed on one line.
    kana: { fontSize: 11, letterSpacing: -1 },
});

export default memo(PitchRow);
