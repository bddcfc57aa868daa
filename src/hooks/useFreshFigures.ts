import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { finalsResource } from '@/state';
import { useWatch } from './useLiveDocument';

/** Has a screen's figures across games read again when the backend says that they changed: one game's, or else everyone's. */
export function useFreshFigures(gameId?: string): void {
    const resource = useMemo(() => finalsResource(gameId), [gameId]);
    useWatch(resource, !useIsFocused());
}
