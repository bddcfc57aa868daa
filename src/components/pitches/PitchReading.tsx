import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import type { Pitch } from '@/domain';
import { pitchTrackingTexts, t } from '@/locales';
import { space } from '@/styles';

interface PitchReadingProps {
    pitch: Pitch;
    /** Set where the pitch list, which gives the result, is not beside it. */
    result?: string;
}

/** What was measured of one pitch. */
export default function PitchReading({ pitch, result }: PitchReadingProps): ReactElement {
    const tracking = pitchTrackingTexts(pitch.tracking);
    return (
        <View testID="pitch-reading" accessible>
            {result !== undefined && (
                <Label size={13} weight="semibold">
                    {result}
                </Label>
            )}
            <View style={styles.line}>
                {pitch.speedKmh !== null && (
                    <Label size={15} weight="bold">
                        {t('pitches.speed', { speed: pitch.speedKmh })}
                    </Label>
                )}
                <Label size={12} weight="semibold" muted>
                    {t(`pitches.type.${pitch.pitchType ?? 'other'}`)}
                </Label>
            </View>
            <View style={styles.line}>
                {tracking.map((text) => (
                    <Label key={text} size={11} muted>
                        {text}
                    </Label>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
