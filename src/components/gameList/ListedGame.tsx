import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Label, Panel, Tappable } from '@/components/common';
import { playerIn } from '@/domain';
import { names } from '@/locales';
import { space } from '@/styles';
import { isSameCard, openGame, type CardData } from './cardData';
import { CARD_PADDING, type CardLayout } from './cardLayout';
import CardLine from './CardLine';
import FacingTeams from './FacingTeams';
import GameLabel from './GameLabel';
import PeopleLine from './PeopleLine';
import PlayerDay from './PlayerDay';
import StackedTeams from './StackedTeams';

interface ListedGameProps extends CardLayout {
    card: CardData;
}

function ListedGame({ card, width, isFacing }: ListedGameProps): ReactElement {
    const { game } = card;
    return (
        <Tappable testID={`game-${game.id}`} onPress={() => openGame(game)} style={styles.target}>
            <Panel style={styles.card}>
                <GameLabel card={card} />
                {isFacing ? <FacingTeams card={card} width={width} /> : <StackedTeams card={card} width={width} />}
                <PeopleLine card={card} isFacing={isFacing} />
                {game.japanesePlayers?.map((player, index) => (
                    <CardLine
                        key={player.playerId + player.side}
                        isRuled={index === 0}
                        style={[styles.player, index === 0 && styles.firstPlayer]}
                    >
                        <Label size={13} weight="semibold">
                            {names.player(playerIn(card, player.playerId))}
                        </Label>
                        <PlayerDay card={card} player={player} muted />
                    </CardLine>
                ))}
            </Panel>
        </Tappable>
    );
}

export default memo(
    ListedGame,
    (before, now) => isSameCard(before.card, now.card) && before.width === now.width && before.isFacing === now.isFacing
);

const styles = StyleSheet.create({
    target: { flexGrow: 1 },
    card: { flex: 1, paddingHorizontal: CARD_PADDING, paddingVertical: space.md },
    player: { flexWrap: 'nowrap', justifyContent: 'flex-start' },
    firstPlayer: { marginTop: space.sm, paddingTop: space.sm },
});
