import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Label, Panel } from '@/components/common';
import { toneOf } from '@/components/pitches';
import { BASE_NAMES, FIELD_POSITIONS, type Player, type Weather } from '@/domain';
import { usePlayText } from '@/hooks';
import { names, t, weatherText } from '@/locales';
import { centredUpTo, space, useAppTheme } from '@/styles';
import Ballpark from './Ballpark';
import { ballSpot, BASE_SPOTS, FIELD, FIELDER_SPOTS, flightPath, RUNNER_SPOTS } from './fieldGeometry';
import FieldName from './FieldName';
import type { FieldScene } from './shownAtBat';

interface PositionMapProps extends FieldScene {
    players: Player[];
    weather?: Weather;
}

function PositionMap({ fielders, runners, lastBall, players, weather }: PositionMapProps): ReactElement {
    const { palette } = useAppTheme();
    const { describeOutcome } = usePlayText(players);
    const nameOf = (playerId: string): string => names.player(players.find(({ id }) => id === playerId));
    const onBase = BASE_NAMES.flatMap((base) => (runners[base] ? { base, playerId: runners[base] } : []));
    const ball = lastBall?.ball && ballSpot(lastBall.ball, lastBall.result === 'home_run');
    const ballColor = lastBall && (toneOf({ result: 'in_play' }, lastBall) === 'reached' ? palette.accent : palette.live);
    const caption =
        lastBall && ball ? t('live.map.lastBall', { batter: nameOf(lastBall.batterId), outcome: describeOutcome(lastBall) }) : '';
    const summary = [
        t('live.map.title'),
        ...onBase.map(({ base, playerId }) => t('live.map.runner', { name: nameOf(playerId), base: t(`common.bases.${base}`) })),
        ...FIELD_POSITIONS.flatMap((position) =>
            fielders[position]
                ? t('live.map.fielder', { name: nameOf(fielders[position]), position: t(`plays.fielder.${position}`) })
                : []
        ),
        caption,
    ];

    return (
        <Panel testID="position-map" style={styles.panel}>
            <View style={styles.frame}>
                <View style={styles.field}>
                    <View accessible role="img" aria-label={summary.join(' ')} style={StyleSheet.absoluteFill}>
                        <Svg width="100%" height="100%" viewBox={`0 0 ${FIELD.width} ${FIELD.height}`}>
                            <Ballpark />
                            {BASE_NAMES.map((base) => (
                                <Path
                                    key={base}
                                    d={`M${BASE_SPOTS[base].x - 8} ${BASE_SPOTS[base].y}l8-7 8 7-8 7Z`}
                                    fill={runners[base] ? palette.occupiedBase : palette.field.line}
                                    stroke={palette.field.line}
                                    strokeWidth={runners[base] ? 1.5 : 0}
                                />
                            ))}
                            {ball && (
                                <Path
                                    d={flightPath(ball, lastBall.ball?.path)}
                                    fill="none"
                                    stroke={ballColor}
                                    strokeWidth={2}
                                    strokeLinecap="round"
                                    strokeDasharray={lastBall.ball?.path === 'ground' ? '1 5' : undefined}
                                />
                            )}
                            {ball?.isExact && (
                                <Circle
                                    testID="batted-ball"
                                    cx={ball.x}
                                    cy={ball.y}
                                    r={4}
                                    fill={ballColor}
                                    stroke={palette.field.line}
                                    strokeWidth={1.5}
                                />
                            )}
                        </Svg>
                    </View>
                    {FIELD_POSITIONS.map((position) => (
                        <FieldName
                            key={position}
                            {...FIELDER_SPOTS[position]}
                            text={fielders[position] ? nameOf(fielders[position]) : t(`players.position.${position}`)}
                            playerId={fielders[position]}
                            statRole={position === 'P' ? 'pitching' : 'batting'}
                            ringColor={
                                position === lastBall?.ball?.position && lastBall.result !== 'home_run' ? ballColor : undefined
                            }
                        />
                    ))}
                    {onBase.map(({ base, playerId }) => (
                        <FieldName key={base} {...RUNNER_SPOTS[base]} text={nameOf(playerId)} playerId={playerId} isRunner />
                    ))}
                </View>
            </View>
            <Label size={11} muted align="center" style={styles.caption}>
                {[caption, weatherText(weather)].filter(Boolean).join('\n') || ' '}
            </Label>
        </Panel>
    );
}

const styles = StyleSheet.create({
    panel: { paddingHorizontal: space.tight, paddingVertical: space.xs },
    // Yoga applies an aspect ratio before a largest width, so the two are on different views.
    frame: centredUpTo(480),
    field: { width: '100%', aspectRatio: FIELD.width / FIELD.height },
    caption: { paddingBottom: 2 },
});

export default memo(PositionMap);
