import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Panel, Tappable } from '@/components/common';
import { names } from '@/locales';
import { space } from '@/styles';
import { isSameCard, openGame, playerListed, type CardData } from './cardData';
import { CARD_PADDING, type CardLayout } from './cardLayout';
import CardLine, { Mention } from './CardLine';
import { playerLines } from './cardText';
import FacingTeams from './FacingTeams';
import OccasionLine from './OccasionLine';
import PeopleLine from './PeopleLine';
import StackedTeams from './StackedTeams';

interface ListedGameProps extends CardLayout {
    card: CardData;
}

function ListedGame({ card, width, isFacing }: ListedGameProps): ReactElement {
    const { game } = card;
    return (
        <Tappable testID={`game-${game.id}`} onPress={() => openGame(game)} style={styles.target}>
            <Panel style={styles.card}>
                <OccasionLine card={card} />
                {isFacing ? <FacingTeams card={card} width={width} /> : <StackedTeams card={card} width={width} />}
                <PeopleLine card={card} isFacing={isFacing} />
                {game.japanesePlayers?.map((player, index) => (
                    <CardLine key={player.playerId + player.side} isRuled={index === 0} style={index === 0 && styles.japanese}>
                        <Mention
                            name={names.player(playerListed(card, player.playerId))}
                            tail={playerLines(player, game).join(' / ')}
                        />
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
    japanese: { marginTop: space.sm, paddingTop: space.sm },
});
