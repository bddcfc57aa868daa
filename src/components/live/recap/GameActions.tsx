import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScoredGame } from '@/domain';
import { t } from '@/locales';
import { space } from '@/styles';
import ActionButton from '../ActionButton';
import ReplayButton from '../ReplayButton';

export default function GameActions({ scored: { game, pitches } }: { scored: ScoredGame }): ReactElement | null {
    if (game.status !== 'final' && game.coverage === 'score') return null;
    return (
        <View style={styles.actions}>
            {pitches.length > 0 && <ReplayButton gameId={game.id} />}
            {game.coverage === 'box' && (
                <ActionButton icon="chevronRight" label={t('game.tabs.box')} onPress={() => router.setParams({ tab: 'box' })} />
            )}
            {game.status === 'final' && (
                <ActionButton icon="star" label={t('mvp.title')} onPress={() => router.navigate(`/game/${game.id}/mvp`)} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
});
