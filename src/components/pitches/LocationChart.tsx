import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G } from 'react-native-svg';
import { Label } from '@/components/common';
import type { Hand } from '@/domain';
import { t } from '@/locales';
import { radius, space, useAppTheme } from '@/styles';
import ChartBackdrop from './ChartBackdrop';
import { CANVAS, placeMarkers, regionOf } from './chartGeometry';
import MarkerFace from './MarkerFace';
import type { MarkedPitch } from './pitchSteps';

/** Wide enough for a thumb on the narrowest phone. */
const REACH = 32;
const HALO = 19;
const CROWD = 8;

interface LocationChartProps {
    pitches: MarkedPitch[];
    /** With his side unknown, no batter is drawn. */
    batSide: Hand | null;
    helmetColor?: string;
    selected?: MarkedPitch;
    /** Above the drawing; false leaves it no room. */
    reading: ReactNode;
    /** The tracking of the ball that was hit, or empty. It takes the viewpoint's place, so that the zone stays put. */
    offTheBat: string;
    onSelect: (pitchId: string) => void;
}

export default function LocationChart({
    pitches,
    batSide,
    helmetColor,
    selected,
    reading,
    offTheBat,
    onSelect,
}: LocationChartProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const places = placeMarkers(pitches);
    const plotted = pitches.flatMap((pitch) => {
        const place = places.get(pitch.id);
        return place ? { pitch, ...place } : [];
    });
    const selectedLast = [...plotted].sort((a, b) => Number(a.pitch === selected) - Number(b.pitch === selected));
    const halo = selected && places.get(selected.id);
    const summary = [
        t('pitches.chart.title'),
        batSide && t(`pitches.chart.batter.${batSide}`),
        ...pitches.map((pitch) => t('pitches.chart.pitch', { seq: pitch.seq, place: t(`pitches.chart.${regionOf(pitch)}`) })),
    ];

    return (
        <View style={[styles.chart, { backgroundColor: palette.chart.ground }]}>
            {reading !== false && <View style={styles.reading}>{reading}</View>}
            <View accessible role="img" aria-label={summary.filter(Boolean).join(' ')} style={styles.drawing}>
                <Label
                    size={11}
                    muted={!offTheBat}
                    weight={offTheBat ? 'bold' : 'regular'}
                    allowFontScaling={false}
                    style={[styles.viewpoint, batSide === 'L' ? styles.right : styles.left]}
                >
                    {offTheBat
                        ? t('tracking.offTheBat', { figures: offTheBat })
                        : t(pitches.length > 0 && plotted.length === 0 ? 'pitches.chart.unlocated' : 'pitches.chart.viewpoint')}
                </Label>
                <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`} style={StyleSheet.absoluteFill}>
                    <ChartBackdrop batSide={batSide} helmetColor={helmetColor} />
                    {plotted.map(({ pitch, x, y }) => (
                        <Circle
                            key={pitch.id}
                            cx={x}
                            cy={y}
                            r={REACH}
                            fill={palette.chart.ground}
                            fillOpacity={0}
                            onPress={() => onSelect(pitch.id)}
                        />
                    ))}
                    {halo && (
                        <Circle
                            cx={halo.x}
                            cy={halo.y}
                            r={HALO}
                            fill={palette.chart.zone}
                            stroke={colors.onSurface}
                            strokeWidth={1.5}
                        />
                    )}
                    {selectedLast.map(({ pitch: { id, seq, shape, tone }, x, y }) => (
                        <G key={id} testID="pitch-marker" transform={`translate(${x} ${y})`} onPress={() => onSelect(id)}>
                            <MarkerFace {...{ seq, shape, tone }} isTight={plotted.length >= CROWD && id !== selected?.id} />
                        </G>
                    ))}
                </Svg>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    chart: { flexGrow: 1, justifyContent: 'space-between', borderRadius: radius.row, overflow: 'hidden' },
    reading: { minHeight: 26, paddingHorizontal: space.md, paddingTop: space.sm },
    drawing: { width: '100%', aspectRatio: CANVAS.width / CANVAS.height },
    viewpoint: { position: 'absolute', top: 2 },
    left: { left: space.md },
    right: { right: space.md },
});
