import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen } from '@/components/common';
import { Scoreboard } from '@/components/game';
import { useAwake } from '@/hooks';
import { isShutOut, type OutboxState } from '@/state/scoring';
import { centredUpTo, space } from '@/styles';
import PageSheet from '../pages/PageSheet';
import SendingPage from '../pages/SendingPage';
import { KEY_GAP } from '../parts';
import GameBar from './GameBar';
import PadBody from './PadBody';
import { BookContext, useOpenBook } from './useBook';
import { PageContext, type Page } from './usePages';

interface GameFrameProps {
    sheet: OutboxState;
    children: ReactNode;
}

/** What both ways of scoring share: the bar, the scoreboard that fans see, and the pages. */
export default function GameFrame({ sheet, children }: GameFrameProps): ReactElement {
    const book = useOpenBook(sheet);
    const [page, setPage] = useState<Page | null>(null);
    const { bottom } = useSafeAreaInsets();
    useAwake(book.scored.game.status !== 'final');
    return (
        <BookContext value={book}>
            <PageContext value={setPage}>
                <Screen>
                    <GameBar />
                    <Scoreboard scored={book.scored} />
                    <View style={[styles.board, { paddingBottom: bottom + space.sm }]}>
                        {isShutOut(sheet) ? (
                            <PadBody isText>
                                <SendingPage />
                            </PadBody>
                        ) : (
                            children
                        )}
                    </View>
                    {page && <PageSheet page={page} />}
                </Screen>
            </PageContext>
        </BookContext>
    );
}

const styles = StyleSheet.create({
    board: { ...centredUpTo(640), flex: 1, padding: space.sm, gap: KEY_GAP },
});
