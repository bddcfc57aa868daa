import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Label } from '@/components/common';
import { battingSide, teamIdOf, type PlateAppearance, type ScoredGame } from '@/domain';
import { useHasLargeText, usePlayText } from '@/hooks';
import { battedBallText, t } from '@/locales';
import { MIN_TARGET, space } from '@/styles';
import { CANVAS, LEAST_CHART_WIDTH } from './chartGeometry';
import LocationChart from './LocationChart';
import PitchList from './PitchList';
import PitchReading from './PitchReading';
import { markPitches, pitchSteps } from './pitchSteps';
import { resultText } from './resultText';

const ROWS_FOR_ASIDE = 2;
const READING_HEIGHT = 36;
/** With less width than `list`, the reading stands beside the chart and the list goes below. With less than `wholeRows`, rows say less. */
const ROOM_FOR = { list: 324, wholeRows: 354 };
/** What a page and a card take of a phone's width. It is only the first guess: a tablet's column is measured. */
const MARGINS = 2 * (space.tight + space.md);
const WIDEST_CHART = 300;
/** The most that the chart's width may be of each. The second keeps the zone in view on a phone that is held sideways. */
const CHART_SHARE = { ofWidth: 0.54, ofWindowHeight: 0.35 };

interface AtBatPitchesProps {
    scored: ScoredGame;
    plateAppearance: PlateAppearance;
    /** Fills the room that a short list leaves beside the chart. */
    aside?: ReactNode;
}

/** A plate appearance's chart with its list. A long one's older pitches run on below in two columns, so that all stay in view. */
export default function AtBatPitches({ scored, plateAppearance, aside }: AtBatPitchesProps): ReactElement {
    const isStacked = useHasLargeText();
    const window = useWindowDimensions();
    const [width, setWidth] = useState(window.width - MARGINS);
    const isNarrow = width < ROOM_FOR.list && !isStacked;
    const isCompact = width < ROOM_FOR.wholeRows;
    const roomForChart = Math.min(WIDEST_CHART, CHART_SHARE.ofWidth * width, CHART_SHARE.ofWindowHeight * window.height);
    const chartWidth = Math.max(LEAST_CHART_WIDTH, Math.round(roomForChart));
    const rowsBesideChart = Math.floor(((chartWidth * CANVAS.height) / CANVAS.width + READING_HEIGHT) / MIN_TARGET);
    const pitches = markPitches(scored, plateAppearance);
    const steps = pitchSteps(pitches, scored.log, plateAppearance.id);

    // A tapped pitch stays chosen only until the next one arrives.
    const latestId = pitches.at(-1)?.id;
    const [chosenId, setChosenId] = useState<string>();
    const [lastLatestId, setLastLatestId] = useState(latestId);
    if (latestId !== lastLatestId) {
        setLastLatestId(latestId);
        setChosenId(undefined);
    }
    const selected = pitches.find(({ id }) => id === chosenId) ?? pitches.at(-1);

    // There is no room for the ball's direction, which the play's sentence gives.
    const ending = usePlayText(scored.players).describeOutcome({ ...plateAppearance, ball: undefined });
    const battingTeamId = teamIdOf(scored.game, battingSide(plateAppearance.half));
    const list = { ending, players: scored.players, isCompact, selectedId: selected?.id, onSelect: setChosenId };
    const beside = isNarrow ? 0 : isStacked ? steps.length : rowsBesideChart;
    const reading = selected && <PitchReading pitch={selected} result={isNarrow ? resultText(selected, ending) : undefined} />;

    return (
        <View style={styles.parts} onLayout={({ nativeEvent }) => setWidth(Math.round(nativeEvent.layout.width) || width)}>
            <View style={[styles.parts, !isStacked && styles.sideBySide]}>
                <View style={isStacked ? styles.chartAbove : { width: chartWidth }}>
                    <LocationChart
                        pitches={pitches}
                        batSide={plateAppearance.batSide}
                        helmetColor={scored.teams.find(({ id }) => id === battingTeamId)?.colorHex}
                        selected={selected}
                        reading={!isNarrow && reading}
                        offTheBat={selected?.result === 'in_play' ? battedBallText(plateAppearance.ball) : ''}
                        onSelect={setChosenId}
                    />
                </View>
                <View style={[styles.side, !isStacked && styles.sideBesideChart]}>
                    {isNarrow ? (
                        <View style={styles.reading}>{reading}</View>
                    ) : (
                        <PitchList steps={steps.slice(0, beside)} {...list} />
                    )}
                    {steps.length === 0 && (
                        <Label size={13} muted align="center" style={styles.none}>
                            {t(plateAppearance.result ? 'pitches.noneThrown' : 'pitches.noneYet')}
                        </Label>
                    )}
                    {(isNarrow || steps.length <= rowsBesideChart - ROWS_FOR_ASIDE) && aside}
                </View>
            </View>
            {steps.length > beside && <PitchList steps={steps.slice(beside)} columns={2} {...list} />}
        </View>
    );
}

const styles = StyleSheet.create({
    parts: { gap: space.xs },
    sideBySide: { flexDirection: 'row' },
    chartAbove: { width: '100%', maxWidth: WIDEST_CHART, alignSelf: 'center' },
    side: { justifyContent: 'space-between' },
    sideBesideChart: { flex: 1 },
    reading: { paddingLeft: space.xs },
    none: { padding: space.md },
});
