import { useCallback, useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Placeholder } from '@/components/common';
import { GameNotices, Scoreboard } from '@/components/game';
import { LiveTab } from '@/components/live';
import { PlayerSheetHost } from '@/components/players';
import type { HeadedRecord } from '@/domain';
import type { LiveDocument } from '@/hooks';
import { t } from '@/locales';
import { useAppTheme } from '@/styles';
import InningPicker from './InningPicker';
import ReplayControls from './ReplayControls';
import { FIRST_STEP, gameAt, replaySteps, stepShowing, type ReplayStep } from './replaySteps';

const heldTo = (steps: ReplayStep[], index: number): number => Math.max(0, Math.min(steps.length - 1, index));

interface ReplayPlayerProps {
    record: HeadedRecord;
    source: LiveDocument<unknown>;
}

export default function ReplayPlayer({ record, source }: ReplayPlayerProps): ReactElement {
    const { colors } = useAppTheme();
    const steps = useMemo(() => replaySteps(record), [record]);
    const [place, setPlace] = useState({ id: FIRST_STEP.id, index: 0 });
    const found = steps.findIndex(({ id }) => id === place.id);
    // The feed may have withdrawn the very pitch on show.
    const index = found === -1 ? heldTo(steps, place.index) : found;
    // The thumb follows the finger at once, and the game as fast as it can be drawn.
    const drawn = useDeferredValue(index);
    const scored = useMemo(() => gameAt(record, steps[drawn] ?? FIRST_STEP, drawn >= steps.length - 1), [record, steps, drawn]);
    const handleSeek = useCallback(
        (to: number): void => setPlace({ id: steps[heldTo(steps, to)]?.id ?? FIRST_STEP.id, index: heldTo(steps, to) }),
        [steps]
    );
    const handlePick = useCallback(
        (entryId: string) => handleSeek(stepShowing(record, steps, entryId)),
        [record, steps, handleSeek]
    );
    const page = useMemo(() => <LiveTab scored={scored} onSeek={handlePick} />, [scored, handlePick]);

    if (steps.length === 1) return <Placeholder title={t('game.replay.nothing')} />;
    return (
        <PlayerSheetHost scored={scored}>
            <Scoreboard scored={scored} />
            <GameNotices game={scored.game} source={source} />
            <View style={{ backgroundColor: colors.surface, borderBottomColor: colors.outlineVariant, borderBottomWidth: 1 }}>
                <InningPicker steps={steps} index={index} onSeek={handleSeek} />
            </View>
            {page}
            <ReplayControls steps={steps} index={index} onSeek={handleSeek} />
        </PlayerSheetHost>
    );
}
