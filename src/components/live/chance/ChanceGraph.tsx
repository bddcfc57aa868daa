import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Label } from '@/components/common';
import type { Play, Team, WinChance } from '@/domain';
import { names, t } from '@/locales';
import { space, useAppTheme } from '@/styles';
import { areaPath, EVEN, graphPoints, inningsOf, linePath, playNearest, type GraphedGame, type GraphPoint } from './graphGeometry';
import RankMark from './RankMark';

/** A longer game numbers every other inning. */
const MOST_NUMBERED_INNINGS = 13;
const MARK_ROOM = 20;

interface ChanceGraphProps extends GraphedGame {
    teams: Team[];
    opening: WinChance;
    plays: Play[];
    height: number;
    /** Gets a dot. */
    current?: Play;
    /** These plays are numbered on the graph, which then also labels its innings. */
    ranked?: Play[];
    onPick: (play: Play) => void;
}

/** The chance to win through the game: the visitor's side is above and the home team's below. A tap opens the nearest play. */
export default function ChanceGraph({
    teams,
    opening,
    plays,
    height,
    current,
    ranked,
    onPick,
    ...game
}: ChanceGraphProps): ReactElement {
    const { colors, palette, dark } = useAppTheme();
    const touch = useRef({ x: 0, width: 1 });
    const points = graphPoints(game, opening, plays);
    const innings = Array.from({ length: inningsOf(game) }, (_, index) => index + 1);
    const grid = innings.slice(0, -1).map((inning) => `M${(100 * inning) / innings.length} 0V100`);
    const stroke = { fill: 'none', vectorEffect: 'non-scaling-stroke' } as const;

    const handlePress = (): void => {
        const play = playNearest(points, (100 * touch.current.x) / touch.current.width);
        if (play) onPick(play);
    };
    const renderAt = (point: GraphPoint | undefined, mark: ReactNode): ReactNode =>
        point && (
            <View key={point.play?.entry.id} style={[styles.mark, { left: `${point.x}%`, top: `${point.y}%` }]}>
                {mark}
            </View>
        );
    const pointOf = (wanted: Play | undefined): GraphPoint | undefined => points.find(({ play }) => play === wanted);

    return (
        <View style={styles.graph}>
            <View aria-hidden style={[styles.sides, { height }]}>
                {teams.map((team) => (
                    <Label key={team.id} size={11} weight="bold" muted allowFontScaling={false}>
                        {names.initial(team)}
                    </Label>
                ))}
            </View>
            <View style={styles.plot}>
                <Pressable
                    testID="chance-graph"
                    role="button"
                    aria-label={t('live.chance.graph')}
                    onLayout={({ nativeEvent }) => (touch.current.width = nativeEvent.layout.width)}
                    // A press by keyboard or screen reader has no position, so it opens the latest play.
                    onPressIn={({ nativeEvent }) => (touch.current.x = nativeEvent.locationX ?? touch.current.width)}
                    onPress={handlePress}
                    style={{ height }}
                >
                    <View style={[styles.drawing, { backgroundColor: palette.graph.ground }]}>
                        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
                            <Path d={grid.join('')} stroke={colors.outlineVariant} {...stroke} />
                            <Path d={areaPath(points, Math.min)} fill={teams[0]?.colorHex} fillOpacity={dark ? 0.6 : 0.35} />
                            <Path d={areaPath(points, Math.max)} fill={teams[1]?.colorHex} fillOpacity={dark ? 0.6 : 0.35} />
                            <Path d={`M0 ${EVEN}H100`} stroke={colors.outline} strokeDasharray="3 3" {...stroke} />
                            <Path
                                d={linePath(points)}
                                stroke={palette.graph.line}
                                strokeWidth={1.8}
                                strokeLinejoin="round"
                                {...stroke}
                            />
                        </Svg>
                        {ranked
                            ? ranked.map((play, index) => renderAt(pointOf(play), <RankMark rank={index + 1} />)).reverse()
                            : renderAt(
                                  pointOf(current),
                                  <View style={[styles.dot, { backgroundColor: palette.emphasis, borderColor: colors.surface }]} />
                              )}
                    </View>
                </Pressable>
                {ranked && (
                    <View aria-hidden style={styles.innings}>
                        {innings.map((inning) => (
                            <Label key={inning} size={11} muted align="center" allowFontScaling={false} style={styles.plot}>
                                {innings.length <= MOST_NUMBERED_INNINGS || inning % 2 === 1 ? inning : ''}
                            </Label>
                        ))}
                    </View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    graph: { flexDirection: 'row', gap: space.xs },
    sides: { justifyContent: 'space-between', alignItems: 'flex-end' },
    plot: { flex: 1 },
    drawing: { flex: 1, pointerEvents: 'none' },
    mark: {
        position: 'absolute',
        width: MARK_ROOM,
        height: MARK_ROOM,
        margin: -MARK_ROOM / 2,
        alignItems: 'center',
        justifyContent: 'center',
    },
    dot: { width: 11, height: 11, borderRadius: 6, borderWidth: 1.5 },
    innings: { flexDirection: 'row', paddingTop: space.md },
});
