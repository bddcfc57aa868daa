import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, TeamBadge } from '@/components/common';
import type { Team } from '@/domain';
import { space } from '@/styles';

/** Running text beside a team's badge. */
export default function TeamLine({ team, children }: { team: Team; children: ReactNode }): ReactElement {
    return (
        <View style={styles.line}>
            <TeamBadge team={team} />
            <Label size={13} style={styles.text}>
                {children}
            </Label>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
    text: { flex: 1, lineHeight: 24, paddingTop: 2 },
});
