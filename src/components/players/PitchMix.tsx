import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label } from '@/components/common';
import { shapeOf } from '@/components/pitches';
import { StatTable, type StatRow } from '@/components/statLines';
import { formatMean, formatPercent, NO_FIGURE, pitchMixOf, type PitchTypeUsage, type ThrownPitch } from '@/domain';
import { t } from '@/locales';
import { useAppTheme } from '@/styles';
import Swatch from './Swatch';

const COLUMNS = ['thrown', 'share', 'meanSpeed', 'topSpeed', 'whiffs'] as const;

export default function PitchMix({ outing }: { outing: ThrownPitch[] }): ReactElement {
    const { colors } = useAppTheme();
    const hand = outing[0]?.hand ?? null;

    const rowOf = ({ pitchType, count, speeds, whiffs }: PitchTypeUsage): StatRow => ({
        key: pitchType ?? 'other',
        heading: (
            <>
                <Swatch shape={shapeOf(pitchType, hand)} fill={colors.primary} />
                <Label size={13} style={styles.name}>
                    {t(`pitches.type.${pitchType ?? 'other'}`)}
                </Label>
            </>
        ),
        cells: [
            count,
            formatPercent(count, outing.length),
            formatMean(speeds),
            speeds.length > 0 ? Math.max(...speeds) : NO_FIGURE,
            whiffs,
        ].map(String),
    });

    return (
        <StatTable
            label={t('players.pitchMix')}
            role="pitching"
            columns={COLUMNS}
            keyColumn="share"
            lastEssential="whiffs"
            rows={pitchMixOf(outing).map(rowOf)}
            minHeadingWidth={92}
        />
    );
}

const styles = StyleSheet.create({
    name: { flexShrink: 1 },
});
