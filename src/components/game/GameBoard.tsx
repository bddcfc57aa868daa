import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LogJump } from '@/components/live';
import { PlayerSheetHost } from '@/components/players';
import type { Absence, Half, ScoredGame } from '@/domain';
import type { LiveDocument } from '@/hooks';
import GameNotices from './GameNotices';
import GameTabs, { type GameTab } from './GameTabs';
import Scoreboard from './Scoreboard';
import ScoreDrawer from './ScoreDrawer';

interface GameBoardProps {
    scored: ScoredGame;
    source: LiveDocument<unknown>;
    tab: GameTab;
    absence?: Absence;
}

const showTab = (tab: GameTab): void => router.setParams({ tab });

/** The scoreboard, its drawer, and the five tabs under them. */
export default function GameBoard({ scored, source, tab, absence }: GameBoardProps): ReactElement {
    const [isOpen, setIsOpen] = useState(false);
    const [jump, setJump] = useState<LogJump>();
    const handlePressHalf = (inning: number, half: Half): void => {
        setIsOpen(false);
        setJump({ inning, half });
        showTab('live');
    };
    return (
        <PlayerSheetHost scored={scored}>
            <Scoreboard scored={scored} drawer={{ isOpen, onToggle: () => setIsOpen(!isOpen) }} />
            <GameNotices game={scored.game} source={source} />
            <View style={styles.body}>
                <GameTabs scored={scored} jump={jump} absence={absence} tab={tab} onTab={showTab} />
                {isOpen && <ScoreDrawer scored={scored} onPressHalf={handlePressHalf} onClose={() => setIsOpen(false)} />}
            </View>
        </PlayerSheetHost>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1 },
});
