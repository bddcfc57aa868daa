import { Fragment, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect, Text } from 'react-native-svg';
import { shapeOf, SVG_FONT } from '@/components/pitches';
import type { ThrownPitch } from '@/domain';
import { t } from '@/locales';
import { useAppTheme } from '@/styles';
import Footnote from '../common/Footnote';
import SmallMarker from './SmallMarker';
import { PLOT, speedPlotOf } from './speedPlotGeometry';

interface SpeedPlotProps {
    outing: ThrownPitch[];
    /** The others stay in the picture, faded. */
    isChosen: (thrown: ThrownPitch) => boolean;
}

export default function SpeedPlot({ outing, isChosen }: SpeedPlotProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const plot = speedPlotOf(outing);
    if (!plot) return <Footnote>{t('players.speed.none')}</Footnote>;

    const { points, gridLines, innings, slowest, fastest } = plot;
    const axisText = { fill: colors.onSurfaceVariant, fontFamily: SVG_FONT, fontSize: 12 };
    const chosenLast = [...points].sort((a, b) => Number(isChosen(a)) - Number(isChosen(b)));
    return (
        <View
            accessible
            role="img"
            aria-label={t('players.speed.spoken', { pitches: points.length, slowest, fastest })}
            style={styles.plot}
        >
            <Svg width="100%" height="100%" viewBox={`0 0 ${PLOT.width} ${PLOT.height}`}>
                {innings.map(({ inning, from, to }, index) => (
                    <Fragment key={inning}>
                        {index % 2 === 0 && (
                            <Rect
                                x={from}
                                y={PLOT.top}
                                width={to - from}
                                height={PLOT.bottom - PLOT.top}
                                fill={palette.chart.ground}
                            />
                        )}
                        <Text x={(from + to) / 2} y={PLOT.height - 3} textAnchor="middle" {...axisText}>
                            {inning}
                        </Text>
                    </Fragment>
                ))}
                {gridLines.map(({ kmh, y }) => (
                    <Fragment key={kmh}>
                        <Path d={`M${PLOT.left} ${y}H${PLOT.right}`} stroke={colors.outlineVariant} />
                        <Text x={PLOT.left - 5} y={y + 4} textAnchor="end" {...axisText}>
                            {kmh}
                        </Text>
                    </Fragment>
                ))}
                {chosenLast.map((point) => (
                    <SmallMarker
                        key={point.pitch.id}
                        shape={shapeOf(point.pitch.pitchType, point.hand)}
                        x={point.x}
                        y={point.y}
                        scale={0.25}
                        fill={isChosen(point) ? colors.primary : palette.chart.figure}
                    />
                ))}
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    plot: { width: '100%', aspectRatio: PLOT.width / PLOT.height },
});
