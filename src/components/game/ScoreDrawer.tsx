import type { ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { LineScore } from '@/components/common';
import type { Half, ScoredGame } from '@/domain';
import { radius, space, useAppTheme } from '@/styles';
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
        flexGrow: 0,
        width: '100%',
        maxWidth: 620,
        maxHeight: '88%',
        alignSelf: 'center',
        borderBottomLeftRadius: radius.sheet,
        borderBottomRightRadius: radius.sheet,
    },
    content: { padding: space.tight, gap: space.md },
});
