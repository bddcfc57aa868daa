import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Panel, Tappable } from '@/components/common';
import { isSameCard, openGame, type CardData } from './cardData';
import Matchup from './Matchup';
import PeopleLine from './PeopleLine';

interface ListedGameProps {
    card: CardData;
}

function ListedGame({ card }: ListedGameProps): ReactElement {
    return (
        <Tappable testID={`game-${card.game.id}`} onPress={() => openGame(card.game)} style={styles.fill}>
            <Panel style={styles.fill}>
                <Matchup card={card} />
                <PeopleLine card={card} />
            </Panel>
        </Tappable>
    );
}

export default memo(ListedGame, (before, now) => isSameCard(before.card, now.card));

const styles = StyleSheet.create({
    fill: { flexGrow: 1 },
});
