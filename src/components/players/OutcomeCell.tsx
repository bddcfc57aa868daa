import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import { isHit, type PlateAppearance } from '@/domain';
import { inkOn, radius, useAppTheme, type Palette, type Tint } from '@/styles';
import { cellName, cellText } from './outcomeCells';

interface OutcomeCellProps {
    plateAppearance: PlateAppearance;
    showsInning?: boolean;
}

function tintOf({ result }: PlateAppearance, palette: Palette): Tint {
    if (result === null) return palette.warning;
    if (result === 'home_run') return palette.pitch.reached;
    return isHit(result) ? palette.hit : palette.neutral;
}

/** A plate appearance's result. Hits are blue, a home run solid, and runs batted in an amber figure at the end. */
export default function OutcomeCell({ plateAppearance, showsInning }: OutcomeCellProps): ReactElement {
    const { t } = useTranslation();
    const { colors, palette } = useAppTheme();
    const { inning, rbi } = plateAppearance;
    const { fill, text } = tintOf(plateAppearance, palette);
    const spoken = [showsInning && t('players.inning', { inning }), cellName(t, plateAppearance), rbi && t('players.rbi', { rbi })];
    return (
        <View accessible role="img" aria-label={spoken.filter(Boolean).join(', ')} style={[styles.cell, { backgroundColor: fill }]}>
            {showsInning && (
                <Label size={11} color={text} style={[styles.part, styles.inning, { borderColor: colors.surface }]}>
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

const styles = StyleSheet.create({
    cell: { flexDirection: 'row', borderRadius: radius.tag, overflow: 'hidden' },
    part: { paddingHorizontal: 4, paddingVertical: 2 },
    inning: { borderRightWidth: 1 },
});
