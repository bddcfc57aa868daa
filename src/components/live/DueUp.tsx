import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Eyebrow, Panel } from '@/components/common';
import { gameLineOf, PlayerName } from '@/components/players';
import { playerIn, type Half, type ScoredGame } from '@/domain';
import { battersDayText, t } from '@/locales';
import { space, useAppTheme } from '@/styles';
import Footnote from '../common/Footnote';

interface DueUpProps {
    scored: ScoredGame;
    half: Half;
}

/** The next three batters, with their day so far. */
export default function DueUp({ scored, half }: DueUpProps): ReactElement {
    const { palette } = useAppTheme();
    const { game, dueUp } = scored;
    return (
        <Panel testID="due-up" style={[styles.panel, { borderColor: palette.emphasis }]}>
            <Eyebrow role="heading" aria-level={2}>
                {t('live.dueUp', { half: t(`common.inning.${half}`, { inning: game.inning }) })}
            </Eyebrow>
            <View style={styles.batters}>
                {dueUp.map((playerId) => (
                    <View key={playerId} style={styles.batter}>
                        <PlayerName player={playerIn(scored, playerId)} standalone />
                        <Footnote>{battersDayText(gameLineOf(scored, playerId, 'batting'))}</Footnote>
                    </View>
                ))}
            </View>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { padding: space.md, paddingHorizontal: space.tight, gap: space.xs, borderWidth: 1.5 },
    batters: { flexDirection: 'row', gap: space.md },
    batter: { flex: 1 },
});
