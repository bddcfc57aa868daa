import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, Panel } from '@/components/common';
import { appearancesOf, gameLineOf, OutcomeCell } from '@/components/players';
import { isComplete } from '@/domain';
import { useHasLargeText } from '@/hooks';
import { t } from '@/locales';
import { space } from '@/styles';
import MatchupNotes from './MatchupNotes';
import Moments from './Moments';
import Opponent from './Opponent';
import SeasonText from './SeasonText';
import type { ShownAtBatProps } from './shownAtBat';
import StatText from './StatText';

/** Who pitches to whom. An earlier play shows no running figures, since those would be of now and not of then. */
export default function Matchup(props: ShownAtBatProps): ReactElement {
    const { scored, shownAtBat } = props;
    const hasLargeText = useHasLargeText();
    const { batterId, pitcherId, seq } = shownAtBat.plateAppearance;
    const hasFigures = shownAtBat.stage !== 'earlier';
    const day = appearancesOf(scored, batterId).filter((appearance) => appearance.seq <= seq && isComplete(appearance.result));
    const side = [styles.side, !hasLargeText && styles.column];

    return (
        <Panel testID="matchup" style={styles.panel}>
            {hasFigures && <Moments scored={scored} />}
            <View style={[styles.sides, !hasLargeText && styles.sideBySide]}>
                <View style={side}>
                    <Opponent {...props} statRole="pitching" />
                    {hasFigures && (
                        <>
                            <View style={styles.today}>
                                <StatText line="outing" values={gameLineOf(scored, pitcherId, 'pitching')} />
                            </View>
                            <SeasonText scored={scored} playerId={pitcherId} line="pitching" />
                        </>
                    )}
                </View>
                <View style={side}>
                    <Opponent {...props} statRole="batting" />
                    <View style={styles.today}>
                        {day.map((appearance) => (
                            <OutcomeCell key={appearance.id} plateAppearance={appearance} />
                        ))}
                        {day.length === 0 && <Label size={12}>{t('live.firstTimeUp')}</Label>}
                    </View>
                    {hasFigures && <SeasonText scored={scored} playerId={batterId} line="batting" />}
                </View>
            </View>
            {hasFigures && <MatchupNotes {...props} />}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { paddingHorizontal: space.tight, paddingVertical: space.md, gap: space.sm },
    sides: { gap: space.md },
    sideBySide: { flexDirection: 'row' },
    side: { flexGrow: 1, gap: 2 },
    column: { flexBasis: 0 },
    today: { minHeight: 19, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 3 },
});
