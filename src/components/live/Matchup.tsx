import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, Panel } from '@/components/common';
import { appearancesOf, gameLineOf, Milestones, OutcomeCell } from '@/components/players';
import { followsRegularSeason, isComplete, type StatRole } from '@/domain';
import { t } from '@/locales';
import { space, useAppTheme } from '@/styles';
import MatchupNotes from './MatchupNotes';
import Opponent from './Opponent';
import SeasonText from './SeasonText';
import type { ShownAtBatProps } from './shownAtBat';
import StatText from './StatText';

/** Who pitches to whom, under the children. An earlier play shows no running figures, since they would be the current ones. */
export default function Matchup({ children, ...props }: PropsWithChildren<ShownAtBatProps>): ReactElement {
    const { colors } = useAppTheme();
    const { scored, shownAtBat } = props;
    const { batterId, pitcherId, seq } = shownAtBat.plateAppearance;
    const hasFigures = shownAtBat.stage !== 'earlier';
    const day = appearancesOf(scored, batterId).filter((appearance) => appearance.seq <= seq && isComplete(appearance.result));

    // Each has the card's whole width, so that a long day seldom wraps and moves the chart.
    const renderPlayer = (role: StatRole, playerId: string, today: ReactNode): ReactElement => (
        <View style={role === 'batting' && [styles.below, { borderTopColor: colors.outlineVariant }]}>
            <View style={styles.line}>
                <Opponent {...props} statRole={role} />
                {hasFigures && <SeasonText scored={scored} playerId={playerId} line={role} />}
            </View>
            {today && (
                <View style={styles.line}>
                    {today}
                    {hasFigures && followsRegularSeason(scored.game) && (
                        <SeasonText scored={scored} playerId={playerId} line={role} scope="regular" />
                    )}
                    {hasFigures && <Milestones scored={scored} playerId={playerId} role={role} />}
                </View>
            )}
        </View>
    );
    const outing = hasFigures && <StatText line="outing" figures={{ values: gameLineOf(scored, pitcherId, 'pitching') ?? {} }} />;
    const results = (
        <View style={styles.results}>
            {day.map((appearance) => (
                <OutcomeCell key={appearance.id} plateAppearance={appearance} />
            ))}
            {day.length === 0 && <Label size={12}>{t('live.firstTimeUp')}</Label>}
        </View>
    );

    return (
        <Panel testID="matchup" style={styles.panel}>
            {children}
            {renderPlayer('pitching', pitcherId, outing)}
            {renderPlayer('batting', batterId, results)}
            {hasFigures && <MatchupNotes {...props} />}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { paddingHorizontal: space.tight, paddingVertical: space.sm, gap: space.xs },
    below: { borderTopWidth: 1, paddingTop: space.xs },
    line: {
        minHeight: 20,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        alignContent: 'center',
        justifyContent: 'space-between',
        columnGap: space.md,
    },
    results: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 3 },
});
