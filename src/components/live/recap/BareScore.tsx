import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, TeamBadge } from '@/components/common';
import { outcomeFor, scoreOf, SIDES, teamOn, type ScoredGame } from '@/domain';
import { names } from '@/locales';
import { space } from '@/styles';

/** Stands in for the line score where the source gives no innings, and like it has the visitor on top. */
export default function BareScore({ scored }: { scored: ScoredGame }): ReactElement[] {
    return SIDES.map((side) => {
        const team = teamOn(scored, side);
        const hasLost = outcomeFor(scored.game, side) === 'loss';
        return (
            <View key={side} style={styles.team}>
                <TeamBadge team={team} size={32} />
                <Label size={16} weight={hasLost ? 'regular' : 'semibold'} style={styles.name}>
                    {names.fullTeam(team)}
                </Label>
                <Label size={24} weight="bold" muted={hasLost}>
                    {scoreOf(scored.game, side)}
                </Label>
            </View>
        );
    });
}

const styles = StyleSheet.create({
    team: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingRight: space.xs },
    name: { flex: 1 },
});
