import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { Label } from '@/components/common';
import { MarkerFace, shapeOf, toneOf } from '@/components/pitches';
import { ZONE_EDGES } from '@/domain';
import { say } from '@/locales/scorerText';
import { radius, space, useAppTheme } from '@/styles';
import { useDesk } from '../useDesk';
import { useBook } from './useBook';
import type { PitchDetails } from './usePad';

type Place = Pick<PitchDetails, 'zoneX' | 'zoneY'>;

/** How much of the chart's 0 to 1 fits in the shorter side. Less than all leaves the zone more room for a thumb. */
const SHOWN = 0.8;
const RING = 14;

interface TapChartProps {
    place: Place;
    onPlace: (place: Place) => void;
}

/** The strike zone with this batter's pitches. A tap places the coming one, and a tap on its ring takes it away. */
export default function TapChart({ place, onPlace }: TapChartProps): ReactElement {
    const { chart, accent } = useAppTheme().palette;
    const { isMirrored } = useDesk();
    const { state } = useBook();
    const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
    const scale = Math.min(width, height) / SHOWN;
    const across = isMirrored ? -scale : scale;
    const pointOf = ({ zoneX, zoneY }: Place): { x: number; y: number } | null =>
        zoneX == null || zoneY == null ? null : { x: width / 2 + (zoneX - 0.5) * across, y: height / 2 + (zoneY - 0.5) * scale };
    const ring = pointOf(place);

    const handleTap = ({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void => {
        const fraction = (offset: number): number => Math.round(Math.min(Math.max(0.5 + offset, 0), 1) * 100) / 100;
        if (ring && Math.hypot(locationX - ring.x, locationY - ring.y) < RING) onPlace({ zoneX: undefined, zoneY: undefined });
        else onPlace({ zoneX: fraction((locationX - width / 2) / across), zoneY: fraction((locationY - height / 2) / scale) });
    };

    const side = (ZONE_EDGES.far - ZONE_EDGES.near) * scale;
    const [left, top] = [(width - side) / 2, (height - side) / 2];
    const grid = [1, 2].map((line) => `M${left + (line * side) / 3} ${top}v${side}M${left} ${top + (line * side) / 3}h${side}`);
    const tip = isMirrored ? 1 : -1;
    const plate = `M${left} ${top + side * 1.38 - tip * 6}h${side}v${tip * 5}l${-side / 2} ${tip * 8}l${-side / 2} ${-tip * 8}Z`;
    const appearance = state.appearance?.record;
    return (
        <View
            testID="tap-chart"
            accessible
            role="img"
            aria-label={say('pitch.chart')}
            onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
            onStartShouldSetResponder={() => true}
            onResponderRelease={handleTap}
            style={[styles.chart, { backgroundColor: chart.ground }]}
        >
            <View style={[StyleSheet.absoluteFill, styles.drawing]}>
                <Svg width={width} height={height}>
                    <Path d={`M${left} ${top}h${side}v${side}h${-side}Z`} fill={chart.zone} stroke={chart.frame} strokeWidth={2} />
                    <Path d={grid.join('')} stroke={chart.grid} strokeWidth={0.7} />
                    <Path d={plate} fill={chart.chalk} stroke={chart.grid} />
                    {state.pitches.map((pitch) => {
                        const point = pitch.paId === appearance?.id && pointOf(pitch);
                        if (!point || !appearance) return null;
                        const shape = shapeOf(pitch.pitchType, appearance.pitchHand);
                        return (
                            <G key={pitch.id} transform={`translate(${point.x} ${point.y}) scale(0.85)`}>
                                <MarkerFace shape={shape} tone={toneOf(pitch, appearance)} seq={pitch.seq} />
                            </G>
                        );
                    })}
                    {ring && <Circle cx={ring.x} cy={ring.y} r={RING} fill="none" stroke={accent} strokeWidth={3} />}
                </Svg>
                <Label size={11} muted allowFontScaling={false} style={styles.viewpoint}>
                    {`${say('pitch.chart')} · ${say(isMirrored ? 'pitch.fromHome' : 'pitch.fromMound')}`}
                </Label>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { flex: 1, borderRadius: radius.row, overflow: 'hidden' },
    // A tap's place is given within the view that it lands on.
    drawing: { pointerEvents: 'none' },
    viewpoint: { position: 'absolute', top: space.xs, left: space.md, right: space.md },
});
