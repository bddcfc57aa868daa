import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { HomeRuns } from '@/components/boxScore';
import { Label, LineScore, Panel } from '@/components/common';
import { PlayerName } from '@/components/players';
import { DecisionTag } from '@/components/statLines';
import { outcomeFor, playerIn, type ScoredGame } from '@/domain';
import { t } from '@/locales';
import { space } from '@/styles';
import ActionButton from './ActionButton';
import BareScore from './BareScore';
import ReplayButton from './ReplayButton';
import SeasonText from './SeasonText';

const DECISIONS = [
    ['win', { w: 1 }],
    ['loss', { l: 1 }],
    ['save', { sv: 1 }],
] as const;

/** How a game went, as far as its source tells: the line score, the pitchers of record and the home runs. */
export default function GameSummary({ scored }: { scored: ScoredGame }): ReactElement {
    const { game, teams, pitches } = scored;
    const score = game.lineScore.away.innings.length > 0 ? <LineScore game={game} teams={teams} /> : <BareScore scored={scored} />;
    return (
        <Panel testID="game-summary" style={styles.panel}>
            {score}
            {outcomeFor(game, 'home') === 'tie' && <Label weight="semibold">{t('live.tie')}</Label>}
            {DECISIONS.map(([decision, counts]) => {
                const playerId = game.decisions?.[decision];
                if (!playerId) return null;
                return (
                    <View key={decision} style={styles.decision}>
                        <View style={styles.tag}>
                            <DecisionTag counts={counts} />
                        </View>
                        <PlayerName player={playerIn(scored, playerId)} role="pitching" standalone />
                        <View style={styles.season}>
                            <SeasonText scored={scored} playerId={playerId} statRole="pitching" />
                        </View>
                    </View>
                );
            })}
            <HomeRuns scored={scored} />
            {game.coverage !== 'pitches' && (
                <Label size={13} muted>
                    {t(game.coverage === 'box' ? 'live.boxOnly' : 'live.scoreOnly')}
                </Label>
            )}
            <View style={styles.actions}>
                {pitches.length > 0 && <ReplayButton gameId={game.id} />}
                {game.coverage === 'box' && (
                    <ActionButton icon="chevronRight" label={t('game.tabs.box')} onPress={() => router.setParams({ tab: 'box' })} />
                )}
                {game.status === 'final' && (
                    <ActionButton icon="star" label={t('mvp.title')} onPress={() => router.navigate(`/game/${game.id}/mvp`)} />
                )}
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { padding: space.tight, gap: space.md },
    decision: { minHeight: 28, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
    tag: { minWidth: 24, alignItems: 'flex-start' },
    season: { flexGrow: 1, alignItems: 'flex-end' },
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
