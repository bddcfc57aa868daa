import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SourceCredit } from '@/components/common';
import type { Half, LogEntry, ScoredGame } from '@/domain';
import { useIsTablet } from '@/hooks';
import { PLAIN_STACK, space } from '@/styles';
import DueUp from './DueUp';
import EarlierPlayBar from './EarlierPlayBar';
import GameSummary from './GameSummary';
import { halfKey, type LogFilter } from './logSections';
import Matchup from './Matchup';
import PitchPanel from './PitchPanel';
import PlayLog from './PlayLog';
import PositionMap from './PositionMap';
import ReplayButton from './ReplayButton';
import { fieldSceneOf, shownAtBatOf } from './shownAtBat';
import { walkOffIdOf } from './turningPoint';
import { useLogScroll } from './useLogScroll';

/** Each new object is a request to show that half-inning in the play log. */
export interface LogJump {
    inning: number;
    half: Half;
}

export interface PitchByPitchProps {
    scored: ScoredGame;
    jump?: LogJump;
    /** Replay has its own way through the game, and offers no replay. */
    isReplay?: boolean;
}

export default function PitchByPitch({ scored, jump, isReplay }: PitchByPitchProps): ReactElement {
    const isTablet = useIsTablet();
    const { bottom } = useSafeAreaInsets();
    const { scroller, above, landmarks, scrollTo } = useLogScroll();
    const [picked, setPicked] = useState<LogEntry>();
    const [filter, setFilter] = useState<LogFilter>('all');
    const [lastJump, setLastJump] = useState(jump);
    if (jump !== lastJump) {
        setLastJump(jump);
        setFilter('all');
    }
    useEffect(() => {
        if (jump) scrollTo(halfKey(jump.inning, jump.half));
    }, [jump, scrollTo]);

    const handlePick = useCallback(
        (entry: LogEntry) => {
            setPicked(entry);
            if (!isTablet) scrollTo();
        },
        [isTablet, scrollTo]
    );

    const { game, players, teams } = scored;
    const shownAtBat = shownAtBatOf(scored, picked?.paId);
    const isEarlier = shownAtBat?.stage === 'earlier';
    const isOver = game.status === 'final';
    const hasReplay = !isReplay && !isOver && scored.pitches.length > 0;
    const page = [styles.page, { paddingBottom: isReplay ? space.tight : bottom + space.xl }];

    const atBat = (
        <>
            {isEarlier && (
                <EarlierPlayBar
                    plateAppearance={shownAtBat.plateAppearance}
                    isOver={isOver}
                    onLeave={() => setPicked(undefined)}
                    onBackToLog={isTablet ? undefined : () => scrollTo(picked?.id)}
                />
            )}

            {!isEarlier && isOver && !isReplay && <GameSummary scored={scored} />}
            {shownAtBat?.stage === 'ended' && game.isBetweenHalves && game.half && !isReplay && (
                <DueUp scored={scored} half={game.half} />
            )}

            {shownAtBat && <Matchup scored={scored} shownAtBat={shownAtBat} />}
            {shownAtBat && <PitchPanel scored={scored} shownAtBat={shownAtBat} />}
        </>
    );
    const field = (
        <>
            {shownAtBat && <PositionMap {...fieldSceneOf(scored, shownAtBat)} players={players} />}
            {hasReplay && <ReplayButton gameId={game.id} />}
        </>
    );

    return (
        <View testID="live-tab" style={styles.columns}>
            {isTablet && (
                <ScrollView tabIndex={0} style={styles.first} contentContainerStyle={[page, styles.stack, styles.firstPage]}>
                    {atBat}
                </ScrollView>
            )}
            <ScrollView
                testID="live-scroll"
                tabIndex={0}
                style={styles.second}
                contentContainerStyle={[page, PLAIN_STACK]}
                {...scroller}
            >
                <View {...above} style={[styles.stack, styles.above, above.style]}>
                    {!isTablet && atBat}
                    {field}
                </View>
                <PlayLog
                    log={scored.log}
                    walkOffId={walkOffIdOf(scored)}
                    isWantedNow={jump !== undefined}
                    players={players}
                    teams={teams}
                    filter={filter}
                    onFilter={setFilter}
                    pickedId={isEarlier ? picked?.id : undefined}
                    onPick={handlePick}
                    landmarks={landmarks}
                />
                <SourceCredit credit={game.credit} />
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    columns: { flex: 1, flexDirection: 'row' },
    first: { flex: 1, flexGrow: 1.1 },
    second: { flex: 1 },
    page: { padding: space.tight },
    firstPage: { paddingRight: 2 },
    stack: { gap: space.md },
    above: { paddingBottom: space.md },
});
