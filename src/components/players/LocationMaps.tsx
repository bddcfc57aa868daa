import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Label } from '@/components/common';
import { CANVAS, ChartBackdrop, chartPoint, shapeOf, toneOf, type MarkerTone } from '@/components/pitches';
import type { Hand, ThrownPitch } from '@/domain';
import { t } from '@/locales';
import { radius, space, useAppTheme } from '@/styles';
import Footnote from '../common/Footnote';
import SmallMarker from './SmallMarker';
import ToneLegend from './ToneLegend';

/** Where these pitches went, on one chart for each side of the plate. */
export default function LocationMaps({ pitches }: { pitches: ThrownPitch[] }): ReactElement {
    const { palette } = useAppTheme();
    const located = pitches.flatMap((thrown) => {
        const point = chartPoint(thrown.pitch);
        return point ? { ...thrown, ...point } : [];
    });
    if (located.length === 0) return <Footnote>{t('players.locations.none')}</Footnote>;

    const colorsOf = (tone: MarkerTone): { fill: string; stroke: string } => ({
        fill: palette.pitch[tone].fill,
        stroke: palette.pitch[tone].border,
    });
    const against = (batSide: Hand | null): typeof located =>
        located.filter(({ plateAppearance }) => plateAppearance.batSide === batSide);
    const unknownSide = against(null).length;
    const sides = unknownSide === located.length ? [null] : unknownSide > 0 ? (['L', 'R', null] as const) : (['L', 'R'] as const);

    const renderMap = (batSide: Hand | null): ReactElement => {
        const caption = `${t(`players.locations.batSide.${batSide ?? 'unknown'}`)} · ${t('players.pitchCount', { count: against(batSide).length })}`;
        return (
            <View
                key={batSide}
                accessible
                role="img"
                aria-label={caption}
                style={[styles.map, { backgroundColor: palette.chart.ground }]}
            >
                <Label size={12} weight="semibold" align="center" style={styles.caption}>
                    {caption}
                </Label>
                <View style={styles.drawing}>
                    <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS.width} ${CANVAS.height}`}>
                        <ChartBackdrop batSide={batSide} />
                        {against(batSide).map(({ pitch, plateAppearance, hand, x, y }) => (
                            <SmallMarker
                                key={pitch.id}
                                shape={shapeOf(pitch.pitchType, hand)}
                                x={x}
                                y={y}
                                scale={0.5}
                                {...colorsOf(toneOf(pitch, plateAppearance))}
                            />
                        ))}
                    </Svg>
                </View>
            </View>
        );
    };

    return (
        <>
            <View style={styles.maps}>{sides.map(renderMap)}</View>
            <ToneLegend />
            {located.length < pitches.length && (
                <Footnote>{t('players.locations.missing', { count: pitches.length - located.length })}</Footnote>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    maps: { flexDirection: 'row', justifyContent: 'center', gap: space.md },
    map: { flex: 1, maxWidth: 240, justifyContent: 'space-between', borderRadius: radius.row, overflow: 'hidden' },
    caption: { paddingTop: space.sm },
    drawing: { width: '100%', aspectRatio: CANVAS.width / CANVAS.height },
});
