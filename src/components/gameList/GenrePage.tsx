import { memo, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gameToPin, inListOrder, type Game, type Genre, type Team } from '@/domain';
import { useIsTablet } from '@/hooks';
import { useAppSelector } from '@/state';
import { PLAIN_STACK, space } from '@/styles';
import { cardDataOf, teamsOf, type ListedDay } from './cardData';
import { canFace, CARD_PADDING } from './cardLayout';
import EmptyDay from './EmptyDay';
import Footnotes from './Footnotes';
import JapanesePlayers from './JapanesePlayers';
import ListedGame from './ListedGame';
import PinHint from './PinHint';
import PinnedTeam from './pinned/PinnedTeam';
import { useSteady } from './useSteady';

const NARROWEST_CARD = 370;
const PAGE_PADDING = space.sm;
const CELL_PADDING = space.xs;
// Rough heights, so that the first frame draws only the cards in sight.
const BARS_HEIGHT = 140;
const PINNED_HEIGHT = 280;
const CARD_HEIGHT = 88;

interface GenrePageProps {
    genre: Genre;
    latest: ListedDay;
    /** The club to pin. */
    club?: Team;
    onRefresh: () => Promise<unknown>;
    onShowDate: (date: string) => void;
    /** Called when a tap has moved the cards, so that a second tap can be ignored. */
    onCardsMoved: () => void;
}

function GenrePage({ genre, latest, club, onRefresh, onShowDate, onCardsMoved }: GenrePageProps): ReactElement {
    const { width: screenWidth, height, fontScale } = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const pageWidth = screenWidth - insets.left - insets.right - 2 * PAGE_PADDING;
    const columns = useIsTablet() ? Math.max(2, Math.floor(pageWidth / NARROWEST_CARD)) : 1;
    const width = (pageWidth / columns - 2 * (CELL_PADDING + CARD_PADDING)) / fontScale;
    const hasHint = useAppSelector(
        ({ preferences }) => genre === 'pro' && !preferences.favoriteTeamId && !preferences.isPinHintDismissed
    );
    const [isRefreshing, setIsRefreshing] = useState(false);

    const { shown, touchHandlers, onScroll } = useSteady(latest);
    const { day, history } = shown;
    const games = useMemo(() => inListOrder(day.games.filter((game) => game.genre === genre)), [day.games, genre]);
    const pinned = club && gameToPin(games, club.id);
    const listed = useMemo(() => games.filter((game) => game !== pinned), [games, pinned]);
    const isFacing = canFace(teamsOf(listed, day), width);
    const withJapanese = games
        .filter(({ japanesePlayers }) => japanesePlayers?.length)
        .map((game) => cardDataOf(game, day, history));

    const renderGame = ({ item }: { item: Game }): ReactElement => (
        <View style={[styles.cell, { width: `${100 / columns}%` }]}>
            <ListedGame card={cardDataOf(item, day, history)} width={width} isFacing={isFacing} />
        </View>
    );
    const handleRefresh = (): void => {
        setIsRefreshing(true);
        void onRefresh().then(() => setIsRefreshing(false));
    };
    const handleShowDate = (date: string): void => {
        onShowDate(date);
        onCardsMoved();
    };

    return (
        <View style={styles.page} {...touchHandlers}>
            <FlatList
                key={columns}
                data={listed}
                numColumns={columns}
                renderItem={renderGame}
                initialNumToRender={Math.max(1, Math.ceil((height - BARS_HEIGHT - (pinned ? PINNED_HEIGHT : 0)) / CARD_HEIGHT))}
                maxToRenderPerBatch={2}
                updateCellsBatchingPeriod={8}
                windowSize={5}
                onScroll={onScroll}
                refreshing={isRefreshing}
                onRefresh={handleRefresh}
                contentContainerStyle={[
                    styles.content,
                    listed.length > 0 && PLAIN_STACK,
                    { paddingBottom: PAGE_PADDING + insets.bottom },
                ]}
                ListHeaderComponent={
                    <>
                        {hasHint && <PinHint onDismiss={onCardsMoved} />}
                        {club && (
                            <View style={styles.cell}>
                                <PinnedTeam club={club} listed={shown} game={pinned} width={width} onHide={onCardsMoved} />
                            </View>
                        )}
                        {withJapanese.length > 0 && (
                            <View style={styles.cell}>
                                <JapanesePlayers cards={withJapanese} />
                            </View>
                        )}
                    </>
                }
                ListEmptyComponent={pinned ? null : <EmptyDay genre={genre} date={day.date} onShowDate={handleShowDate} />}
                ListFooterComponent={<Footnotes games={games} history={history} />}
            />
        </View>
    );
}

export default memo(GenrePage);

const styles = StyleSheet.create({
    page: { flex: 1 },
    content: { flexGrow: 1, padding: PAGE_PADDING },
    cell: { padding: CELL_PADDING },
});
