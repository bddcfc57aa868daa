import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/common';
import { shapeOf } from '@/components/pitches';
import { StatTable, type StatRow } from '@/components/statLines';
import { formatMean, formatPercent, NO_FIGURE, type Hand, type PitchTypeUsage } from '@/domain';
import { language, t } from '@/locales';
import { useAppTheme } from '@/styles';
import Swatch from './Swatch';

const COLUMNS = ['thrown', 'share', 'meanSpeed', 'topSpeed', 'whiffs'] as const;

/** Japanese has the longer names, and the shorter headings. */
const NAME_WIDTH = language === 'ja' ? 116 : 92;

export default function PitchMix({ mix, hand }: { mix: PitchTypeUsage[]; hand: Hand | null }): ReactElement {
    const { colors } = useAppTheme();
    const total = mix.reduce((sum, { count }) => sum + count, 0);

    const rowOf = ({ pitchType, count, timed, speedSum, topSpeed, whiffs }: PitchTypeUsage): StatRow => ({
        key: pitchType ?? 'other',
        heading: (
            <>
                <Swatch shape={shapeOf(pitchType, hand)} fill={colors.primary} />
                <Label size={13} style={styles.name}>
                    {t(`pitches.type.${pitchType ?? 'other'}`)}
                </Label>
            </>
        ),
        cells: [count, formatPercent(count, total), formatMean(speedSum, timed), topSpeed ?? NO_FIGURE, whiffs].map(String),
    });

    return (
        <StatTable
            label={t('players.pitchMix')}
            role="pitching"
            columns={COLUMNS}
            keyColumn="share"
            lastEssential="whiffs"
            rows={mix.map(rowOf)}
            minHeadingWidth={NAME_WIDTH}
        />
    );
}

const styles = StyleSheet.create({
    name: { flexShrink: 1 },
});
