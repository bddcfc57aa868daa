import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label, Panel } from '@/components/common';
import { gameLineOf, OutcomeCell, appearancesOf } from '@/components/players';
import { figureOf, playerIn } from '@/domain';
import { useHasLargeText } from '@/hooks';
import { t } from '@/locales';
import { space } from '@/styles';
import MatchupNotes from './MatchupNotes';
import MatchupSide from './MatchupSide';
import SeasonText from './SeasonText';
import { pitchCountAt, type ShownAtBatProps } from './shownAtBat';
import StatText from './StatText';

/** Who pitches to whom. An earlier play shows no running figures, since those would be of now and not of then. */
export default function Matchup({ scored, shownAtBat }: ShownAtBatProps): ReactElement {
    const hasLargeText = useHasLargeText();
    const { plateAppearance, stage } = shownAtBat;
    const { batterId, pitcherId, slot, isPinch } = plateAppearance;
    const hasFigures = stage !== 'earlier';
    const outing = gameLineOf(scored, pitcherId, 'pitching');
    const day = gameLineOf(scored, batterId, 'batting');
    const appearances = appearancesOf(scored, batterId).filter(
        ({ seq, result }) => seq <= plateAppearance.seq && result && result !== 'cut_short'
    );

    return (
        <Panel testID="matchup" style={styles.panel}>
            <View style={[styles.sides, !hasLargeText && styles.sideBySide]}>
                <MatchupSide
                    player={playerIn(scored, pitcherId)}
                    statRole="pitching"
                    heading={t('live.pitching')}
                    tally={t('players.pitchCount', { count: pitchCountAt(scored, shownAtBat) })}
                >
                    {hasFigures && (
                        <>
                            <View style={styles.today}>{outing && <StatText line="outing" values={outing} />}</View>
                            <SeasonText scored={scored} playerId={pitcherId} statRole="pitching" />
                        </>
                    )}
                </MatchupSide>
                <MatchupSide
                    player={playerIn(scored, batterId)}
                    statRole="batting"
                    heading={t(isPinch ? 'live.pinchHitting' : 'live.batting', { slot })}
                    tally={hasFigures && day?.ab ? t('live.hitsInAtBats', { h: figureOf('h', day), ab: day.ab }) : undefined}
                >
                    <View style={styles.today}>
                        {appearances.map((appearance) => (
                            <OutcomeCell key={appearance.id} plateAppearance={appearance} />
                        ))}
                        {appearances.length === 0 && <Label size={12}>{t('live.firstTimeUp')}</Label>}
                    </View>
                    {hasFigures && <SeasonText scored={scored} playerId={batterId} statRole="batting" />}
                </MatchupSide>
            </View>
            {hasFigures && <MatchupNotes scored={scored} shownAtBat={shownAtBat} />}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { padding: space.tight, gap: space.sm },
    sides: { gap: space.lg },
    sideBySide: { flexDirection: 'row' },
    today: { minHeight: 19, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 3 },
});
