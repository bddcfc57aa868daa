import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Eyebrow, Label, Tag } from '@/components/common';
import { PlayerName } from '@/components/players';
import type { Player, StatRole } from '@/domain';
import { useHasLargeText } from '@/hooks';
import { space } from '@/styles';

interface MatchupSideProps {
    player: Player | undefined;
    statRole: StatRole;
    heading: string;
    /** The one figure to see at a glance. */
    tally?: string;
    children: ReactNode;
}

export default function MatchupSide({ player, statRole, heading, tally, children }: MatchupSideProps): ReactElement {
    return (
        <View style={[styles.side, !useHasLargeText() && styles.column]}>
            <View style={styles.heading}>
                <Eyebrow>{heading}</Eyebrow>
                {tally && <Tag tone={statRole === 'pitching' ? 'info' : 'neutral'}>{tally}</Tag>}
            </View>
            <View style={styles.name}>
                <PlayerName player={player} role={statRole} size={16} standalone />
                {player?.number && <Label size={12} muted>{`#${player.number}`}</Label>}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    side: { flexGrow: 1, gap: 2 },
    column: { flexBasis: 0 },
    heading: { minHeight: 18, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
    name: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
