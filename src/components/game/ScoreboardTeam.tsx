import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, TeamBadge } from '@/components/common';
import type { Side, Team } from '@/domain';
import { names } from '@/locales';
import { space, useAppTheme } from '@/styles';

/** The strip limits text scaling. The Live tab gives the same facts in text that scales fully. */
export const LARGEST_TEXT = 1.3;

interface ScoreboardTeamProps {
    side: Side;
    team: Team;
    runs: number | null;
    isBatting: boolean;
    hasLost: boolean;
    /** On the right, where the score comes before the badge. */
    isMirrored: boolean;
}

function ScoreboardTeam({ side, team, runs, isBatting, hasLost, isMirrored }: ScoreboardTeamProps): ReactElement {
    const { scoreboard, emphasis } = useAppTheme().palette;
    return (
        <View style={styles.team}>
            <View style={[styles.score, isMirrored && styles.mirrored]}>
                <TeamBadge team={team} />
                {runs !== null && (
                    <Label
                        testID={`score-${side}`}
                        size={28}
                        weight={hasLost ? 'regular' : 'bold'}
                        color={scoreboard.text}
                        align="center"
                        allowFontScaling={false}
                        style={styles.runs}
                    >
                        {runs}
                    </Label>
                )}
            </View>
            <Label
                size={11}
                weight="semibold"
                color={scoreboard.text}
                numberOfLines={1}
                maxFontSizeMultiplier={LARGEST_TEXT}
                style={[styles.name, { borderBottomColor: isBatting ? emphasis : scoreboard.fill }]}
            >
                {names.team(team)}
            </Label>
        </View>
    );
}

const styles = StyleSheet.create({
    team: { flex: 1, alignItems: 'center' },
    score: { minHeight: 34, flexDirection: 'row', alignItems: 'center', gap: space.xs },
    mirrored: { flexDirection: 'row-reverse' },
    runs: { minWidth: 32, lineHeight: 34 },
    name: { maxWidth: '100%', borderBottomWidth: 2 },
});

export default memo(ScoreboardTeam);
