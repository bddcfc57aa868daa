import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Eyebrow, Label, Panel } from '@/components/common';
import { gameLineOf, PlayerName } from '@/components/players';
import { figureOf, playerIn, type Half, type ScoredGame } from '@/domain';
import { useStatLines } from '@/hooks';
import { t } from '@/locales';
import { space, useAppTheme } from '@/styles';

interface DueUpProps {
    scored: ScoredGame;
    half: Half;
}

export default function DueUp({ scored, half }: DueUpProps): ReactElement {
    const { palette } = useAppTheme();
    const season = useStatLines(scored, 'season');
    const { game, dueUp } = scored;
    return (
        <Panel testID="due-up" style={[styles.panel, { borderColor: palette.emphasis }]}>
            <Eyebrow role="heading" aria-level={2}>
                {t('live.dueUp', { half: t(`common.inning.${half}`, { inning: game.inning }) })}
            </Eyebrow>
            <View style={styles.batters}>
                {dueUp.map((playerId) => {
                    const day = gameLineOf(scored, playerId, 'batting');
                    const average = figureOf('avg', season.lineOf(playerId, 'batting')?.values);
                    return (
                        <View key={playerId} style={styles.batter}>
                            <PlayerName player={playerIn(scored, playerId)} standalone />
                            <Label size={12} muted>
                                {[average, day?.ab && t('live.hitsInAtBats', { h: day.h, ab: day.ab })]
                                    .filter(Boolean)
                                    .join(t('live.betweenFigures'))}
                            </Label>
                        </View>
                    );
                })}
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { padding: space.md, paddingHorizontal: space.tight, gap: space.xs, borderWidth: 1.5 },
    batters: { flexDirection: 'row', gap: space.md },
    batter: { flex: 1 },
});
