import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { useAwake, useGame } from '@/hooks';
import GameFrame from './GameFrame';
import { GAME_TABS } from './GameTabs';

/** Game Detail. */
export default function GameView(): ReactElement {
    const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
    const isFocused = useIsFocused();
    const latest = useGame(id, !isFocused);
    useAwake(latest.document?.game.status === 'live' && isFocused);
    // The store's news is drawn in one go, which would hold up a touch. Deferred, a pitch is drawn in slices.
    const source = useDeferredValue(latest);
    return <GameFrame source={source.document ? source : latest} tab={GAME_TABS.find((key) => key === tab) ?? 'live'} />;
}
