import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { useDeferredValue, type ReactElement } from 'react';
import { useAwake, useFreshFigures, useLiveDocument } from '@/hooks';
import { gameResource, useAppSelector } from '@/state';
import GameFrame from './GameFrame';
import { GAME_TABS } from './GameTabs';
import { useAbsence } from './useAbsence';

/** Game Detail. */
export default function GameView(): ReactElement {
    const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
    const isFocused = useIsFocused();
    const latest = useLiveDocument(gameResource(id), !isFocused);
    useFreshFigures(id);
    useAwake(latest.document?.game.status === 'live' && isFocused);
    const isInForeground = useAppSelector(({ device }) => device.isInForeground);
    const absence = useAbsence(latest.document, isFocused && isInForeground && !latest.isStale);
    // A store update renders synchronously, which would delay a touch. A deferred render can be interrupted.
    const source = useDeferredValue(latest);
    return (
        <GameFrame
            absence={absence}
            source={source.document ? source : latest}
            tab={GAME_TABS.find((key) => key === tab) ?? 'live'}
        />
    );
}
