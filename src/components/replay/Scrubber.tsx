import { useRef, type ReactElement } from 'react';
import { Platform, StyleSheet, View, type DimensionValue, type GestureResponderEvent } from 'react-native';
import { t } from '@/locales';
import { MIN_TARGET, useAppTheme } from '@/styles';
import type { ReplayStep } from './replaySteps';

const THUMB = 20;
const MOVES: Record<string, number> = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1, End: Infinity, Home: -Infinity };

export interface SeekProps {
    steps: ReplayStep[];
    index: number;
    /** May be given an index past either end. */
    onSeek: (index: number) => void;
}

/** A track over the whole game, with a mark at each run. */
export default function Scrubber({ steps, index, valueText, onSeek }: SeekProps & { valueText: string }): ReactElement {
    const { colors, palette } = useAppTheme();
    const track = useRef({ left: 0, width: 0 });
    const last = steps.length - 1;
    const along = (step: number): DimensionValue => `${(100 * step) / last}%`;
    const handleMove = ({ nativeEvent }: GestureResponderEvent): void =>
        onSeek(Math.round((last * (nativeEvent.pageX - track.current.left - THUMB / 2)) / (track.current.width - THUMB)));
    const handleGrant = (event: GestureResponderEvent): void => {
        track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
        handleMove(event);
    };
    const handleCommand = (name: string): void => onSeek(index + (MOVES[name] ?? 0));
    const keyboard = Platform.select({ web: { onKeyDown: ({ key }: { key: string }) => handleCommand(key) } }) as
        object | undefined;

    return (
        <View
            accessible
            role="slider"
            tabIndex={0}
            aria-label={t('game.replay.scrubber')}
            aria-valuemin={0}
            aria-valuemax={last}
            aria-valuenow={index}
            aria-valuetext={valueText}
            accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
            onAccessibilityAction={({ nativeEvent }) => handleCommand(nativeEvent.actionName)}
            onLayout={({ nativeEvent }) => (track.current.width = nativeEvent.layout.width)}
            onStartShouldSetResponder={() => true}
            onResponderTerminationRequest={() => false}
            onResponderGrant={handleGrant}
            onResponderMove={handleMove}
            style={styles.target}
            {...keyboard}
        >
            <View style={[styles.track, { backgroundColor: palette.lamps.unlit }]}>
                <View style={[styles.played, { width: along(index), backgroundColor: colors.primary }]} />
                {steps.map(
                    ({ id, hasRun }, step) =>
                        hasRun && <View key={id} style={[styles.run, { left: along(step), backgroundColor: palette.emphasis }]} />
                )}
                <View
                    style={[styles.thumb, { left: along(index), backgroundColor: colors.primary, borderColor: colors.surface }]}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    target: { flex: 1, height: MIN_TARGET, justifyContent: 'center', paddingHorizontal: THUMB / 2, userSelect: 'none' },
    track: { height: 4, borderRadius: 2, justifyContent: 'center', pointerEvents: 'none' },
    played: { height: 4, borderRadius: 2 },
    run: { position: 'absolute', width: 4, height: 12, marginLeft: -2, borderRadius: 2 },
    thumb: { position: 'absolute', width: THUMB, height: THUMB, marginLeft: -THUMB / 2, borderRadius: THUMB / 2, borderWidth: 2 },
});
