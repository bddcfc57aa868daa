import { useCallback, useDeferredValue, useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SourceCredit } from '@/components/common';
import { missedDuring, playsOf, type Absence, type Half, type Play, type ScoredGame } from '@/domain';
import AtBat from './AtBat';
import CatchUpLine from './CatchUpLine';
import { isWorthTelling } from './catchUpText';
import ChancePanel from './chance/ChancePanel';
import DueUp from './DueUp';
import EarlierPlayBar from './EarlierPlayBar';
import LivePage, { useLiveLayout } from './LivePage';
import { halfKey, type LogFilter } from './logSections';
import PlayLog from './PlayLog';
import PositionMap from './PositionMap';
import GameActions from './recap/GameActions';
import GameSummary from './recap/GameSummary';
import HowItWasWon from './recap/HowItWasWon';
import ScoringPlays from './recap/ScoringPlays';
import Standouts from './recap/Standouts';
import ReplayButton from './ReplayButton';
import { fieldSceneOf, shownAtBatOf } from './shownAtBat';
import { useLogScroll } from './useLogScroll';
import { useNarrator } from './useNarrator';

/** Each new object is a request to show that half-inning in the play log. */
export interface LogJump {
    inning: number;
    half: Half;
}

export interface PitchByPitchProps {
    scored: ScoredGame;
    jump?: LogJump;
    absence?: Absence;
    /** Given in Replay, where picking a play takes the whole game back to it. */
    onSeek?: (entryId: string) => void;
}

export default function PitchByPitch({ scored, jump: wantedJump, absence, onSeek }: PitchByPitchProps): ReactElement {
    const { game, players, teams, log, plateAppearances, lineup, openingWinChance } = scored;
    const { status, inning, half, scheduledInnings, winChance } = game;
    const layout = useLiveLayout();
    const { scroller, above, landmarks, scrollTo } = useLogScroll();
    const narrator = useNarrator(scored);
    const plays = useMemo(
        () => playsOf({ log, plateAppearances, lineup, openingWinChance }),
        [log, plateAppearances, lineup, openingWinChance]
    );
    const missed = useMemo(() => absence && missedDuring(plays, absence), [plays, absence]);

    const [pickedId, setPickedId] = useState<string>();
    const [filter, setFilter] = useState<LogFilter>('all');
    const [toldAbsence, setToldAbsence] = useState<Absence>();
    // A jump waits for the log, which is deferred too.
    const jump = useDeferredValue(wantedJump ?? null, null);
    const [lastJump, setLastJump] = useState(jump);
    if (jump !== lastJump) {
        setLastJump(jump);
        setFilter('all');
    }
    useEffect(() => {
        if (jump) scrollTo(halfKey(jump.inning, jump.half));
    }, [jump, scrollTo]);

    const handlePick = useCallback(
        ({ entry, appearance }: Play) => {
            // A play in the plate appearance that is going on is on show already.
            if (onSeek) onSeek(entry.id);
            else setPickedId(appearance?.result ? entry.id : undefined);
            if (layout === 'single') scrollTo();
        },
        [onSeek, layout, scrollTo]
    );
    const handleCatchUp = (): void => {
        setFilter(missed?.lastSeen ? 'missed' : 'scoring');
        scrollTo('log');
    };
    const handleLeave = (): void => {
        setPickedId(undefined);
        scrollTo();
    };

    // By the play's id and not its plate appearance's, which a correction renumbers.
    const picked = plays.find(({ entry, appearance }) => entry.id === pickedId && appearance?.result);
    const isReplay = onSeek !== undefined;
    const isOver = status === 'final';
    const [wasOverAtFirst] = useState(isOver);
    // One who watched it end keeps the last pitch, above the recap.
    const sawTheEnd = !wasOverAtFirst && missed?.playsSince !== 0;
    const hasRecap = isOver && !isReplay && !picked;
    const shownAtBat = hasRecap && !sawTheEnd ? null : shownAtBatOf(scored, picked?.appearance);
    const hasNews = missed && absence !== toldAbsence && !picked && isWorthTelling(missed) && (missed.lastSeen || !isOver);
    const story = { plays, narrator, onPick: handlePick };

    const outcome = shownAtBat && (
        <>
            <ChancePanel {...{ status, inning, half, scheduledInnings, winChance, picked, ...story }} opening={openingWinChance} />
            {shownAtBat.stage === 'ended' && game.isBetweenHalves && half && <DueUp scored={scored} half={half} />}
        </>
    );
    const first = (
        <>
            {hasNews && (
                <CatchUpLine missed={missed} teams={teams} onOpen={handleCatchUp} onClose={() => setToldAbsence(absence)} />
            )}
            {shownAtBat && (
                <AtBat scored={scored} shownAtBat={shownAtBat}>
                    {layout !== 'sideways' && outcome}
                </AtBat>
            )}
            {hasRecap && (
                <>
                    <GameSummary scored={scored} />
                    <HowItWasWon scored={scored} {...story} />
                    <GameActions scored={scored} />
                </>
            )}
        </>
    );
    const middle = (
        <>
            {layout === 'sideways' && outcome}
            {hasRecap && <Standouts scored={scored} plays={plays} />}
            {!hasRecap && shownAtBat && (
                <PositionMap {...fieldSceneOf(scored, shownAtBat)} players={players} weather={scored.weather} />
            )}
        </>
    );
    const last = hasRecap ? (
        <ScoringPlays {...story} />
    ) : (
        !isReplay && scored.pitches.length > 0 && <ReplayButton gameId={game.id} />
    );

    return (
        <View testID="live-tab" style={styles.tab}>
            {picked && (
                <EarlierPlayBar
                    plays={plays}
                    picked={picked}
                    onPick={handlePick}
                    isOver={isOver}
                    onLeave={handleLeave}
                    onBackToLog={layout === 'single' ? () => scrollTo('picked') : undefined}
                />
            )}
            <LivePage {...{ first, middle, last, scroller, above }} pickedId={picked?.entry.id} hasDock={isReplay}>
                <PlayLog
                    {...story}
                    log={log}
                    missed={missed?.lastSeen && missed}
                    filter={filter}
                    onFilter={setFilter}
                    pickedId={picked?.entry.id}
                    landmarks={landmarks}
                />
                <SourceCredit credit={game.credit} />
            </LivePage>
        </View>
    );
}

const styles = StyleSheet.create({
    tab: { flex: 1 },
});
