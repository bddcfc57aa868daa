import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import { Section } from '@/components/statLines';
import { workloadByInning, type ThrownPitch } from '@/domain';
import { t } from '@/locales';
import { radius, space, useAppTheme } from '@/styles';
import Legend from './Legend';

const TALLEST_BAR = 64;
/** The scale reaches at least this many pitches, so that a short inning gets a short bar. */
const LONG_INNING = 25;

export default function InningBars({ outing }: { outing: ThrownPitch[] }): ReactElement {
    const { colors } = useAppTheme();
    const innings = workloadByInning(outing);
    const unit = TALLEST_BAR / Math.max(LONG_INNING, ...innings.map(({ pitches }) => pitches));
    const legend = [
        { label: t('players.byInning.strikes'), fill: colors.primary },
        { label: t('players.byInning.balls'), fill: colors.primaryContainer },
    ];
    return (
        <Section title={t('players.byInning.title')} aside={<Legend items={legend} />}>
            <View style={styles.bars}>
                {innings.map((workload) => (
                    <View
                        key={workload.inning}
                        accessible
                        role="img"
                        aria-label={t('players.byInning.spoken', { ...workload })}
                        style={styles.inning}
                    >
                        <Label size={13} weight="bold">
                            {workload.pitches}
                        </Label>
                        <View style={[styles.bar, { height: workload.pitches * unit, backgroundColor: colors.primaryContainer }]}>
                            <View style={{ height: workload.strikes * unit, backgroundColor: colors.primary }} />
                        </View>
                        <Label size={11} weight="semibold" muted>
                            {workload.inning}
                        </Label>
                    </View>
                ))}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
    inning: { flex: 1, maxWidth: 52, alignItems: 'center', gap: space.xs },
    bar: { width: '70%', justifyContent: 'flex-end', borderRadius: radius.tag, overflow: 'hidden' },
});
