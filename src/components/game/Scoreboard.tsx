import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bases, CountLamps, Icon, Label, Tappable } from '@/components/common';
import { battingSide, outcomeFor, scoreOf, teamOn, type ScoredGame, type Side } from '@/domain';
import { names, t } from '@/locales';
import { centredUpTo, radius, space, useAppTheme } from '@/styles';
import { progressText } from './progressText';
import ScoreboardTeam, { LARGEST_TEXT } from './ScoreboardTeam';

interface ScoreboardProps {
    scored: ScoredGame;
    /** Makes it the handle of the drawer under it. */
    drawer?: { isOpen: boolean; onToggle: () => void };
}

export default function Scoreboard({ scored, drawer }: ScoreboardProps): ReactElement {
    const { scoreboard } = useAppTheme().palette;
    const { game } = scored;
    const standing = progressText(game);
    const mark = (game.isDemo && t('common.demoData')) || (game.isFarm && t('common.farm'));

    const renderTeam = (side: Side, isFirst: boolean): ReactElement => (
        <ScoreboardTeam
            side={side}
            team={teamOn(scored, side)}
            runs={scoreOf(game, side)}
            isBatting={Boolean(game.matchup && game.half && battingSide(game.half) === side)}
            hasLost={outcomeFor(game, side) === 'loss'}
            isMirrored={!isFirst}
        />
    );

    const board = (
        <View style={styles.board}>
            {renderTeam(names.sides[0], true)}
            <View style={styles.middle}>
                <Label
                    testID="inning"
                    size={13}
                    weight="bold"
                    color={scoreboard.text}
                    align="center"
                    maxFontSizeMultiplier={LARGEST_TEXT}
                    style={[styles.pill, { backgroundColor: scoreboard.pill }]}
                >
                    {standing}
                </Label>
                {mark && (
                    <Label size={11} color={scoreboard.dim} maxFontSizeMultiplier={1}>
                        {mark}
                    </Label>
                )}
                {drawer && <Icon name={drawer.isOpen ? 'chevronUp' : 'chevronDown'} size={12} color={scoreboard.dim} />}
            </View>
            {renderTeam(names.sides[1], false)}
            {game.matchup && (
                <View style={styles.situation}>
                    <CountLamps balls={game.balls} strikes={game.strikes} outs={game.outs} onScoreboard />
                    <Bases runners={game.runners} size={44} onScoreboard />
                </View>
            )}
        </View>
    );

    return (
        <View testID="scoreboard" style={{ backgroundColor: scoreboard.fill }}>
            {drawer ? (
                <Tappable aria-expanded={drawer.isOpen} accessibilityHint={t('game.scoreboardHint')} onPress={drawer.onToggle}>
                    {board}
                </Tappable>
            ) : (
                board
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    board: {
        ...centredUpTo(520),
        minHeight: 60,
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: space.md,
        paddingVertical: 2,
    },
    middle: { alignItems: 'center', paddingTop: space.xs },
    pill: {
        minWidth: 58,
        borderRadius: radius.smallPill,
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        overflow: 'hidden',
    },
    situation: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.xs },
});
