import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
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
import { FIRST_STEP, gameAt, replaySteps } from './replaySteps';

interface ReplayPlayerProps {
    record: HeadedRecord;
    source: LiveDocument<unknown>;
}

export default function ReplayPlayer({ record, source }: ReplayPlayerProps): ReactElement {
    const { colors } = useAppTheme();
    const steps = useMemo(() => replaySteps(record), [record]);
    const [place, setPlace] = useState({ id: FIRST_STEP.id, index: 0 });
    const held = (index: number): number => Math.max(0, Math.min(steps.length - 1, index));
    const found = steps.findIndex(({ id }) => id === place.id);
    // The feed may have withdrawn the very pitch on show.
    const index = found === -1 ? held(place.index) : found;
    // The thumb follows the finger at once, and the game as fast as it can be drawn.
    const drawn = useDeferredValue(index);
    const scored = useMemo(() => gameAt(record, steps[drawn] ?? FIRST_STEP, drawn >= steps.length - 1), [record, steps, drawn]);
    const handleSeek = (to: number): void => setPlace({ id: steps[held(to)]?.id ?? FIRST_STEP.id, index: held(to) });
    const page = useMemo(() => <LiveTab scored={scored} isReplay />, [scored]);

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
