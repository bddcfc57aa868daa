import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TeamBadge } from '@/components/common';
import { PlayerName } from '@/components/players';
import type { Player, StatRole, Team } from '@/domain';
import { space } from '@/styles';

interface PlayerLineProps {
    team: Team;
    player: Player | undefined;
    statRole: StatRole;
    /** Beside his name. */
    tag?: ReactNode;
    /** His figures, under it. */
    children: ReactNode;
}

export default function PlayerLine({ team, player, statRole, tag, children }: PlayerLineProps): ReactElement {
    return (
        <View style={styles.row}>
            <TeamBadge team={team} />
            <View style={styles.words}>
                <View style={styles.name}>
                    <PlayerName player={player} role={statRole} standalone />
                    {tag}
                </View>
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
    words: { flex: 1 },
    name: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
