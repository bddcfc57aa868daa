import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { gameLinesOf, PitcherDay, PlayerName, SeasonBrief } from '@/components/players';
import { Section } from '@/components/statLines';
import { outingOf, playerIn, sumFigures, type ScoredGame } from '@/domain';
import { t } from '@/locales';
import { space } from '@/styles';

export default function OnTheMound({ scored, pitcherId }: { scored: ScoredGame; pitcherId: string }): ReactElement {
    const who = (
        <View style={styles.who}>
            <PlayerName player={playerIn(scored, pitcherId)} role="pitching" size={16} standalone />
            <SeasonBrief scored={scored} playerId={pitcherId} role="pitching" />
        </View>
    );
    return (
        <Section title={t('boxScore.onTheMound')} aside={who} testID="on-the-mound">
            <PitcherDay line={sumFigures(gameLinesOf(scored, pitcherId, 'pitching'))} outing={outingOf(scored, pitcherId)} />
        </Section>
    );
}

const styles = StyleSheet.create({
    who: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
});
