import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { LineScore } from '@/components/common';
import type { Half, ScoredGame } from '@/domain';
import { centredUpTo, radius, space, useAppTheme } from '@/styles';
import OtherGames from './OtherGames';
import { useHardwareBack } from './useHardwareBack';

interface ScoreDrawerProps {
    scored: ScoredGame;
    onPressHalf: (inning: number, half: Half) => void;
    onClose: () => void;
}

/** Hangs from the scoreboard over the tabs, so that opening it moves nothing. */
export default function ScoreDrawer({ scored: { game, teams }, onPressHalf, onClose }: ScoreDrawerProps): ReactElement {
    const { colors } = useAppTheme();
    useHardwareBack(onClose);
    return (
        <View testID="score-drawer" style={StyleSheet.absoluteFill}>
            <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={onClose}
                style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
            />
            <ScrollView
                tabIndex={0}
                style={[styles.drawer, { backgroundColor: colors.surface }]}
                contentContainerStyle={styles.content}
            >
                <LineScore game={game} teams={teams} onPressHalf={onPressHalf} />
                <OtherGames game={game} />
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    drawer: {
        ...centredUpTo(620),
        flexGrow: 0,
        maxHeight: '88%',
        borderBottomLeftRadius: radius.sheet,
        borderBottomRightRadius: radius.sheet,
    },
    content: { padding: space.tight, gap: space.md },
});
