import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Eyebrow, Label, Panel, Tappable, TeamBadge } from '@/components/common';
import { isUpcoming, type Game, type JapanesePlayer } from '@/domain';
import { dates, names, t } from '@/locales';
import { MIN_TARGET, space, useAppTheme } from '@/styles';
import { isSameCard, openGame, playerListed, teamListed, type CardData } from './cardData';
import { CARD_PADDING } from './cardLayout';
import { playerLines } from './cardText';

function progressText(game: Game): string {
    if (isUpcoming(game)) return dates.time(game.startTime);
    const { status, inning, half } = game;
    return status === 'live' && inning && half ? t(`common.inningShort.${half}`, { inning }) : t(`common.status.${status}`);
}

interface PlayerRowProps {
    card: CardData;
    player: JapanesePlayer;
}

const PlayerRow = memo(
    function PlayerRow({ card, player }: PlayerRowProps): ReactElement {
        const { colors, palette } = useAppTheme();
        const { game } = card;
        const team = teamListed(card, player.side);
        return (
            <Tappable
                testID="japanese-player"
                onPress={() => openGame(game)}
                style={[styles.row, { borderTopColor: colors.outlineVariant }]}
            >
                {team && <TeamBadge team={team} />}
                <View style={styles.day}>
                    <Label weight="semibold">{names.fullPlayer(playerListed(card, player.playerId))}</Label>
                    {playerLines(player, game).map((line) => (
                        <Label key={line} size={12}>
                            {line}
                        </Label>
                    ))}
                </View>
                <Label size={11} weight="bold" muted color={game.status === 'live' ? palette.live : undefined}>
                    {progressText(game)}
                </Label>
            </Tappable>
        );
    },
    (before, now) => isSameCard(before.card, now.card)
);

/** How each Japanese player in the majors is doing today, in the order of the games below. */
export default function JapanesePlayers({ cards }: { cards: CardData[] }): ReactElement {
    return (
        <Panel testID="japanese-players" style={styles.panel}>
            <Eyebrow role="heading" style={styles.title}>
                {t('gameList.japanesePlayers')}
            </Eyebrow>
            {cards.flatMap((card) =>
                card.game.japanesePlayers?.map((player) => (
                    <PlayerRow key={`${card.game.id} ${player.playerId} ${player.side}`} card={card} player={player} />
                ))
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { paddingHorizontal: CARD_PADDING, paddingVertical: 0 },
    title: { paddingVertical: space.md },
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.md,
        minHeight: MIN_TARGET,
        paddingVertical: space.xs,
        borderTopWidth: 1,
    },
    day: { flex: 1 },
});
