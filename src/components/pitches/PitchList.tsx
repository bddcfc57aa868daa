import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from '@/components/common';
import { isDeciding, type Player } from '@/domain';
import { usePlayText } from '@/hooks';
import { MIN_TARGET, radius, space, useAppTheme } from '@/styles';
import PitchRow from './PitchRow';
import { isPitch, type PitchStep } from './pitchSteps';

interface PitchListProps {
    steps: PitchStep[];
    /** What came of the plate appearance, or empty until that is known. */
    ending: string;
    players: Player[];
    columns?: 1 | 2;
    isCompact: boolean;
    selectedId?: string;
    onSelect: (pitchId: string) => void;
}

export default function PitchList({
    steps,
    ending,
    players,
    columns = 1,
    isCompact,
    selectedId,
    onSelect,
}: PitchListProps): ReactElement {
    const { describeEntry } = usePlayText(players);
    const { neutral } = useAppTheme().palette;
    return (
        <View style={styles.list}>
            {steps.map((step) => (
                <View key={step.id} style={columns === 1 ? styles.whole : styles.half}>
                    {isPitch(step) ? (
                        <PitchRow
                            {...step}
                            outcome={isDeciding(step) ? ending : undefined}
                            isCompact={isCompact}
                            isSelected={step.id === selectedId}
                            onSelect={onSelect}
                        />
                    ) : (
                        <View style={styles.between}>
                            <Label
                                size={12}
                                weight="medium"
                                color={neutral.text}
                                style={[styles.note, { backgroundColor: neutral.fill }]}
                            >
                                {describeEntry(step)}
                            </Label>
                        </View>
                    )}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { flexDirection: 'row', flexWrap: 'wrap' },
    whole: { width: '100%' },
    half: { width: '50%' },
    between: { minHeight: MIN_TARGET - space.lg, flexGrow: 1, justifyContent: 'center', padding: 2 },
    note: { borderRadius: radius.smallPill, paddingHorizontal: space.md, paddingVertical: space.xs, overflow: 'hidden' },
});
