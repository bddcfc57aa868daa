import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TeamBadge } from '@/components/common';
import { PlayerName } from '@/components/players';
import { DecisionTag, Section } from '@/components/statLines';
import { playerIn, teamOn, type Performance, type ScoredGame } from '@/domain';
import { space } from '@/styles';
import StatText from '../StatText';

interface PerformancesProps {
    scored: ScoredGame;
    title: string;
    testID: string;
    lines: Performance[];
}

/** A few players, each with a line in words. */
export default function Performances({ scored, title, testID, lines }: PerformancesProps): ReactElement | null {
    if (lines.length === 0) return null;
    return (
        <Section title={title} testID={testID}>
            {lines.map(({ playerId, side, role, values }) => (
                <View key={`${role} ${side} ${playerId}`} style={styles.row}>
                    <TeamBadge team={teamOn(scored, side)} />
                    <View style={styles.words}>
                        <View style={styles.name}>
                            <PlayerName player={playerIn(scored, playerId)} role={role} standalone />
                            {role === 'pitching' && <DecisionTag counts={values} />}
                        </View>
                        <StatText line={role === 'pitching' ? 'wholeOuting' : 'day'} values={values} muted />
                    </View>
                </View>
            ))}
        </Section>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
    words: { flex: 1 },
    name: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
