import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import { isHit, type PlateAppearance } from '@/domain';
import { t } from '@/locales';
import { inkOn, radius, useAppTheme, type Tone } from '@/styles';
import { cellName, cellText } from './outcomeCells';

interface OutcomeCellProps {
    plateAppearance: PlateAppearance;
    showsInning?: boolean;
}

function toneOf({ result }: PlateAppearance): Tone {
    if (result === null) return 'warning';
    return isHit(result) ? 'hit' : 'neutral';
}

/** A plate appearance's result. Hits are blue, a home run solid, and runs batted in an amber figure at the end. */
function OutcomeCell({ plateAppearance, showsInning }: OutcomeCellProps): ReactElement {
    const { palette } = useAppTheme();
    const { inning, rbi } = plateAppearance;
    const tint = palette[toneOf(plateAppearance)];
    const { fill, text } = plateAppearance.result === 'home_run' ? palette.pitch.reached : tint;
    const spoken = [showsInning && t('players.inning', { inning }), cellName(t, plateAppearance), rbi && t('players.rbi', { rbi })];
    return (
        <View accessible role="img" aria-label={spoken.filter(Boolean).join(', ')} style={[styles.cell, { backgroundColor: fill }]}>
            {showsInning && (
                <Label size={11} color={tint.text} style={[styles.part, { backgroundColor: tint.border }]}>
                    {inning}
                </Label>
            )}
            <Label size={11} weight="bold" color={text} style={styles.part}>
                {cellText(t, plateAppearance)}
            </Label>
            {Boolean(rbi) && (
                <Label
                    size={11}
                    weight="bold"
                    color={inkOn(palette.emphasis)}
                    style={[styles.part, { backgroundColor: palette.emphasis }]}
                >
                    +{rbi}
                </Label>
            )}
        </View>
    );
}

export default memo(OutcomeCell);

const styles = StyleSheet.create({
    cell: { flexDirection: 'row', borderRadius: radius.tag, overflow: 'hidden' },
    part: { paddingHorizontal: 4, paddingVertical: 2, lineHeight: 14 },
});
