import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Eyebrow, Label, OutcomeMark, Panel, Tappable, TeamBadge } from '@/components/common';
import { progressText } from '@/components/game';
import { isUpcoming, otherSide, outcomeFor, playerIn, scoreOf, type JapanesePlayer } from '@/domain';
import { names, t } from '@/locales';
import { space, TAP_ROW, useAppTheme } from '@/styles';
import { isSameCard, openGame, teamListed, type CardData } from './cardData';
import { CARD_PADDING } from './cardLayout';
import CardLine, { Mention } from './CardLine';
import PlayerDay from './PlayerDay';

interface PlayerRowProps {
    card: CardData;
    player: JapanesePlayer;
}

const keyOf = ({ card, player }: PlayerRowProps): string => `${card.game.id} ${player.playerId} ${player.side}`;

/** His team's side of the game: "○ 4–3 vs D-backs". */
function HisGame({ card, player: { side } }: PlayerRowProps): ReactElement {
    const { palette } = useAppTheme();
    const { game } = card;
    const [outcome, opponent] = [outcomeFor(game, side), teamListed(card, otherSide(side))];
    const score = { ours: scoreOf(game, side), theirs: scoreOf(game, otherSide(side)), team: opponent && names.team(opponent) };
    return (
        <View style={styles.game}>
            {outcome ? (
                <View accessible role="img" aria-label={t(`common.outcome.${outcome}`)}>
                    <OutcomeMark outcome={outcome} />
                </View>
            ) : (
                <Label size={11} weight="bold" muted color={game.status === 'live' ? palette.live : undefined}>
                    {progressText(game)}
                </Label>
            )}
            <Label size={11} muted>
                {t(score.ours === null ? 'gameList.day.against' : 'gameList.day.scoreAgainst', score)}
            </Label>
        </View>
    );
}

const PlayerRow = memo(
    function PlayerRow({ card, player }: PlayerRowProps): ReactElement {
        const { colors } = useAppTheme();
        const team = teamListed(card, player.side);
        return (
            <Tappable
                testID="japanese-player"
                onPress={() => openGame(card.game)}
                style={[styles.row, { borderTopColor: colors.outlineVariant }]}
            >
                {team && <TeamBadge team={team} />}
                <View style={styles.day}>
                    <CardLine style={styles.head}>
                        <Label weight="semibold">{names.fullPlayer(playerIn(card, player.playerId))}</Label>
                        <HisGame card={card} player={player} />
                    </CardLine>
                    <PlayerDay card={card} player={player} />
                </View>
            </Tappable>
        );
    },
    (before, now) => isSameCard(before.card, now.card)
);

/** How each Japanese player in the majors is doing today. Those whose games are to come share a line, to keep the games in sight. */
export default function JapanesePlayers({ cards }: { cards: CardData[] }): ReactElement {
    const rows = cards.flatMap((card) => card.game.japanesePlayers?.map((player) => ({ card, player })) ?? []);
    const later = rows.filter(({ card }) => isUpcoming(card.game));
    return (
        <Panel testID="japanese-players" style={styles.panel}>
            <Eyebrow role="heading" style={styles.title}>
                {t('gameList.japanesePlayers')}
            </Eyebrow>
            {rows.map((row) => !later.includes(row) && <PlayerRow key={keyOf(row)} {...row} />)}
            {later.length > 0 && (
                <CardLine isRuled style={styles.later}>
                    {later.map(({ card, player }, index) => (
                        <Mention
                            key={keyOf({ card, player })}
                            lead={index === 0 ? t('gameList.day.later') : undefined}
                            name={names.player(playerIn(card, player.playerId))}
                            tail={progressText(card.game)}
                        />
                    ))}
                </CardLine>
            )}
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { paddingHorizontal: CARD_PADDING, paddingVertical: 0 },
    title: { paddingVertical: space.md },
    row: { ...TAP_ROW, gap: space.md, paddingVertical: space.sm, borderTopWidth: 1 },
    day: { flex: 1, gap: 1 },
    later: { justifyContent: 'flex-start', columnGap: space.lg, rowGap: space.xs, marginTop: 0, paddingBottom: space.tight },
    head: { marginTop: 0 },
    game: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
