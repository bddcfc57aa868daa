import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Bases, CountLamps, Icon, Label, Tappable, TeamBadge } from '@/components/common';
import { battingSide, outcomeFor, scoreOf, teamOn, type ScoredGame, type Side } from '@/domain';
import { useNames } from '@/hooks';
import { radius, space, useAppTheme } from '@/styles';
import { useStanding } from './useStanding';

/** The strip can't grow as far as other text, and the Live tab says the same in words that can. */
const LARGEST_TEXT = 1.3;

interface ScoreboardProps {
    scored: ScoredGame;
    /** Makes it the handle of the drawer under it. */
    drawer?: { isOpen: boolean; onToggle: () => void };
}

export default function Scoreboard({ scored, drawer }: ScoreboardProps): ReactElement {
    const { t } = useTranslation();
    const { scoreboard, emphasis } = useAppTheme().palette;
    const names = useNames();
    const { game } = scored;
    const standing = useStanding()(game);
    const mark = (game.isDemo && t('common.demoData')) || (game.isFarm && t('common.farm'));

    const renderTeam = (side: Side, isFirst: boolean): ReactElement => {
        const team = teamOn(scored, side);
        const isBatting = game.matchup && game.half && battingSide(game.half) === side;
        return (
            <View style={styles.team}>
                <View style={[styles.score, !isFirst && styles.mirrored]}>
                    <TeamBadge team={team} />
                    {scoreOf(game, side) !== null && (
                        <Label
                            testID={`score-${side}`}
                            size={28}
                            weight={outcomeFor(game, side) === 'loss' ? 'regular' : 'bold'}
                            color={scoreboard.text}
                            align="center"
                            maxFontSizeMultiplier={1}
                            style={styles.runs}
                        >
                            {scoreOf(game, side)}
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
    };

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
        width: '100%',
        maxWidth: 520,
        minHeight: 60,
        alignSelf: 'center',
        flexDirection: 'row',
        alignItems: 'center',
        paddingHorizontal: space.md,
        paddingVertical: 2,
    },
    team: { flex: 1, alignItems: 'center' },
    score: { minHeight: 34, flexDirection: 'row', alignItems: 'center', gap: space.xs },
    mirrored: { flexDirection: 'row-reverse' },
    runs: { minWidth: 32, lineHeight: 34 },
    name: { maxWidth: '100%', borderBottomWidth: 2 },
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
