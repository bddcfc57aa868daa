import { memo, useMemo, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Placeholder, SourceCredit } from '@/components/common';
import { gameToPin, inListOrder, type Game, type Genre, type Team } from '@/domain';
import { useIsTablet } from '@/hooks';
import { t } from '@/locales';
import { PLAIN_STACK, space } from '@/styles';
import { cardDataOf, type ListedDay } from './cardData';
import ListedGame from './ListedGame';
import PinnedTeam from './pinned/PinnedTeam';
import { useSteady } from './useSteady';

const NARROWEST_CARD = 340;
// Rough heights, so that the first frame draws only the cards in sight.
const BARS_HEIGHT = 140;
const PINNED_HEIGHT = 240;
const CARD_HEIGHT = 135;

interface GenrePageProps {
    genre: Genre;
    latest: ListedDay;
    /** The club to pin. */
    club?: Team;
    onRefresh: () => Promise<void>;
}

const idOf = (game: Game): string => game.id;

interface CellProps extends Pick<ListedDay, 'day' | 'history'> {
    game: Game;
    columns: number;
}

// The list asks for every mounted cell again at each step of a scroll.
const Cell = memo(function Cell({ game, day, history, columns }: CellProps): ReactElement {
    return (
        <View style={[styles.cell, { width: `${100 / columns}%` }]}>
            <ListedGame card={cardDataOf(game, day, history)} />
        </View>
    );
});

function GenrePage({ genre, latest, club, onRefresh }: GenrePageProps): ReactElement {
    const { width, height } = useWindowDimensions();
    const { bottom } = useSafeAreaInsets();
    const columns = useIsTablet() ? Math.max(2, Math.floor(width / NARROWEST_CARD)) : 1;
    const [isRefreshing, setIsRefreshing] = useState(false);

    const { shown, touchHandlers, onScroll } = useSteady(latest);
    const { day, history, summary } = shown;
    const games = useMemo(() => inListOrder(day.games.filter((game) => game.genre === genre)), [day.games, genre]);
    const pinned = club && gameToPin(games, club.id);
    const listed = useMemo(() => games.filter((game) => game !== pinned), [games, pinned]);
    const credits = new Map(games.flatMap(({ credit }) => (credit ? [[JSON.stringify(credit), credit] as const] : [])));

    const renderGame = ({ item }: { item: Game }): ReactElement => (
        <Cell game={item} day={day} history={history} columns={columns} />
    );
    const handleRefresh = (): void => {
        setIsRefreshing(true);
        void onRefresh().then(() => setIsRefreshing(false));
    };

    return (
        <View style={styles.page} {...touchHandlers}>
            <FlatList
                key={columns}
                data={listed}
                numColumns={columns}
                keyExtractor={idOf}
                renderItem={renderGame}
                initialNumToRender={Math.max(1, Math.ceil((height - BARS_HEIGHT - (pinned ? PINNED_HEIGHT : 0)) / CARD_HEIGHT))}
                maxToRenderPerBatch={1}
                updateCellsBatchingPeriod={8}
                windowSize={5}
                onScroll={onScroll}
                refreshing={isRefreshing}
                onRefresh={handleRefresh}
                contentContainerStyle={[styles.content, listed.length > 0 && PLAIN_STACK, { paddingBottom: space.tight + bottom }]}
                ListHeaderComponent={
                    club && (
                        <View style={styles.cell}>
                            <PinnedTeam
                                club={club}
                                date={day.date}
                                card={pinned && cardDataOf(pinned, day, history)}
                                history={history}
                                summary={summary}
                            />
                        </View>
                    )
                }
                ListEmptyComponent={pinned ? null : <Placeholder title={t('gameList.empty')} />}
                ListFooterComponent={
                    <>
                        {[...credits].map(([key, credit]) => (
                            <SourceCredit key={key} credit={credit} />
                        ))}
                    </>
                }
            />
        </View>
    );
}

export default memo(GenrePage);

const styles = StyleSheet.create({
    page: { flex: 1 },
    content: { flexGrow: 1, padding: space.tight },
    cell: { padding: space.sm },
});
