import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Panel, Tappable } from '@/components/common';
import { isSameListing, openGame, type Listing } from './listing';
import Matchup from './Matchup';
import PeopleLine from './PeopleLine';

interface ListedGameProps {
    listing: Listing;
}

function ListedGame({ listing }: ListedGameProps): ReactElement {
    return (
        <Tappable testID={`game-${listing.game.id}`} onPress={() => openGame(listing.game)} style={styles.fill}>
            <Panel style={styles.fill}>
                <Matchup listing={listing} />
                <PeopleLine listing={listing} />
            </Panel>
        </Tappable>
    );
}

export default memo(ListedGame, (before, now) => isSameListing(before.listing, now.listing));

const styles = StyleSheet.create({
    fill: { flexGrow: 1 },
});
