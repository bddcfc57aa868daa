import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type LayoutChangeEvent } from 'react-native';
import { battingSide, HALVES, isUnderWay, SIDES, teamIdOf, type Game, type Half, type Team } from '@/domain';
import { useIsTablet, useOwnSwipes } from '@/hooks';
import { names, t } from '@/locales';
import { MIN_TARGET, PLAIN_STACK, radius, useAppTheme } from '@/styles';
import Label from './Label';
import { lineScoreCells } from './lineScoreCells';
import Tappable from './Tappable';

const TOTALS = ['runs', 'hits', 'errors'] as const;
const ROW_HEIGHT = 22;
const COLUMN_WIDTH = 18;
const TOTAL_WIDTH = 23;
const ROOMY_TOTAL_WIDTH = 36;

const markOf = (team: Team | undefined): string | undefined => team && names.initial(team);

interface LineScoreProps {
    game: Game;
    /** Any list that holds the game's two teams. */
    teams: readonly Team[];
    /** Makes each half that was played a button. */
    onPressHalf?: (inning: number, half: Half) => void;
}

/** The innings scroll when they don't fit, and the teams and totals stay in view. */
export default function LineScore({ game, teams, onPressHalf }: LineScoreProps): ReactElement {
    const { colors, palette } = useAppTheme();
    const totalWidth = useIsTablet() ? ROOMY_TOTAL_WIDTH : TOTAL_WIDTH;
    const scale = Math.min(useWindowDimensions().fontScale, 2);
    const scroller = useRef<ScrollView>(null);
    useOwnSwipes(scroller);
    const cells = { away: lineScoreCells(game, 'away'), home: lineScoreCells(game, 'home') };
    const head = [styles.cell, { height: ROW_HEIGHT * scale }];
    const cell = [styles.cell, { height: Math.max(ROW_HEIGHT * scale, onPressHalf ? MIN_TARGET : 0) }];
    const room = useRef(Infinity);
    // Extra innings or large text would leave the latest inning out of sight.
    const latestEdge = (game.inning ?? 0) * COLUMN_WIDTH * scale;
    const showLatest = useCallback(() => {
        if (latestEdge > room.current) scroller.current?.scrollTo({ x: latestEdge - room.current, animated: false });
    }, [latestEdge]);
    useEffect(showLatest, [showLatest]);
    const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
        room.current = nativeEvent.layout.width;
        showLatest();
    };

    const renderHalf = (inning: number, half: Half): ReactElement => {
        const runs = cells[battingSide(half)][inning - 1];
        const isNow = isUnderWay(game) && game.inning === inning && game.half === half;
        const look = [cell, isNow && { backgroundColor: palette.warning.fill }];
        const figure = (
            <Label size={13} weight={isNow ? 'bold' : 'regular'}>
                {runs}
            </Label>
        );
        if (!onPressHalf || !runs || runs === 'X') {
            return (
                <View key={half} style={look}>
                    {figure}
                </View>
            );
        }
        const label = t('common.lineScore.cell', { half: t(`common.inning.${half}`, { inning }), runs });
        return (
            <Tappable key={half} aria-label={label} onPress={() => onPressHalf(inning, half)} style={look}>
                {figure}
            </Tappable>
        );
    };

    const renderHeading = (text: string | number): ReactElement => (
        <View style={head}>
            <Label size={11} weight="semibold" muted>
                {text}
            </Label>
        </View>
    );

    return (
        <View role="group" aria-label={t('common.lineScore.title')} style={styles.table}>
            <View style={[styles.column, { minWidth: 28 * scale }]}>
                <View style={head} />
                {SIDES.map((side) => (
                    <View key={side} style={cell}>
                        <Label size={12} weight="bold" muted>
                            {markOf(teams.find(({ id }) => id === teamIdOf(game, side)))}
                        </Label>
                    </View>
                ))}
            </View>
            <ScrollView
                ref={scroller}
                horizontal
                tabIndex={0}
                onLayout={handleLayout}
                onContentSizeChange={showLatest}
                style={[styles.scroller, { borderRightColor: colors.outlineVariant }]}
                contentContainerStyle={styles.innings}
            >
                {cells.away.map((_, index) => (
                    <View key={index} style={[styles.inning, !onPressHalf && styles.column, { minWidth: COLUMN_WIDTH * scale }]}>
                        {renderHeading(index + 1)}
                        {HALVES.map((half) => renderHalf(index + 1, half))}
                    </View>
                ))}
            </ScrollView>
            {TOTALS.map((total) => (
                <View key={total} style={[styles.column, { minWidth: totalWidth * scale }]}>
                    {renderHeading(t(`common.lineScore.${total}`))}
                    {SIDES.map((side) => (
                        <View key={side} style={cell}>
                            <Label size={13} weight={total === 'runs' ? 'bold' : 'regular'}>
                                {game.lineScore[side][total] ?? '–'}
                            </Label>
                        </View>
                    ))}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    table: { flexDirection: 'row' },
    scroller: { borderRightWidth: 1 },
    innings: { flexGrow: 1 },
    // Not applied around buttons, which a browser would shrink to their text.
    column: { ...PLAIN_STACK },
    inning: { flex: 1 },
    cell: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tag },
});
