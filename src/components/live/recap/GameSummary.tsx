import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HomeRuns } from '@/components/boxScore';
import { Eyebrow, Label, LineScore, Panel } from '@/components/common';
import { PlayerName } from '@/components/players';
import { DecisionTag } from '@/components/statLines';
import { outcomeFor, playerIn, type ScoredGame } from '@/domain';
import { t } from '@/locales';
import { space } from '@/styles';
import Moments from '../Moments';
import SeasonText from '../SeasonText';
import { dayAndParkText, eventText } from '../whenAndWhere';
import BareScore from './BareScore';

const DECISIONS = [
    ['win', { w: 1 }],
    ['loss', { l: 1 }],
    ['save', { sv: 1 }],
] as const;

/** The line score and the pitchers of record. With no plays to tell of them, also the home runs. */
export default function GameSummary({ scored }: { scored: ScoredGame }): ReactElement {
    const { game, teams } = scored;
    const decisions = DECISIONS.flatMap(([decision, counts]) => {
        const playerId = game.decisions?.[decision];
        return playerId ? { decision, counts, playerId } : [];
    });
    return (
        <Panel testID="game-summary" style={styles.panel}>
            <View style={styles.heading}>
                {eventText(game) !== '' && <Eyebrow>{eventText(game)}</Eyebrow>}
                <Label size={11} muted>
                    {dayAndParkText(game)}
                </Label>
            </View>
            {game.lineScore.away.innings.length > 0 ? <LineScore game={game} teams={teams} /> : <BareScore scored={scored} />}
            <Moments scored={scored} />
            {outcomeFor(game, 'home') === 'tie' && <Label weight="semibold">{t('live.tie')}</Label>}
            {decisions.length > 0 && (
                <View style={styles.decisions}>
                    {decisions.map(({ decision, counts, playerId }) => (
                        <View key={decision} style={styles.decision}>
                            <DecisionTag counts={counts} />
                            <PlayerName player={playerIn(scored, playerId)} role="pitching" size={13} standalone />
                            <SeasonText scored={scored} playerId={playerId} line={decision === 'save' ? 'saves' : 'record'} />
                        </View>
                    ))}
                </View>
            )}
            {game.coverage !== 'pitches' && (
                <>
                    <HomeRuns scored={scored} />
                    <Label size={13} muted>
                        {t(game.coverage === 'box' ? 'live.boxOnly' : 'live.scoreOnly')}
                    </Label>
                </>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { padding: space.tight, gap: space.md },
    heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
    decisions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl, rowGap: space.md },
    decision: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
});
