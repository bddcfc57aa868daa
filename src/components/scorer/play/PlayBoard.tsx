import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/common';
import { openPositions, proposeTieBreak } from '@/domain/scoring';
import { t } from '@/locales';
import { space } from '@/styles';
import { Key, KeyRow } from '../parts';
import DecisionsPad from './DecisionsPad';
import { PositionPrompt, ResumePrompt, TieBreakPrompt } from './DuePrompts';
import EditKeys from './EditKeys';
import InPlayPad from './InPlayPad';
import LastEntry from './LastEntry';
import MatchupKeys from './MatchupKeys';
import OtherPad from './OtherPad';
import PadBody from './PadBody';
import { PitchTypePad, SpeedPad } from './PitchDetailPads';
import PitchPad from './PitchPad';
import ReviewPad from './ReviewPad';
import RunnerCheck from './RunnerCheck';
import RunnerPad from './RunnerPad';
import { useBook } from './useBook';
import { usePad } from './usePad';

/** The pad for scoring pitch by pitch. Each step swaps its keys in place, so nothing scrolls and no dialog covers the game. */
export default function PlayBoard(): ReactElement {
    const { state, reading, target, isUnderReview, refusal, dismissRefusal } = useBook();
    const pad = usePad();
    const { step } = pad;
    const [putOff, setPutOff] = useState<string[]>([]);
    if (isUnderReview) return <ReviewPad />;

    const isOver = state.status === 'final' || state.status === 'cancelled';
    const renderKeys = (): ReactElement | null => {
        if (isOver) return <DecisionsPad key={reading.entries.length} />;
        if (step.name === 'types') return <PitchTypePad pad={pad} />;
        if (step.name === 'speed') return <SpeedPad pad={pad} />;
        if (step.name === 'inPlay') return <InPlayPad pad={pad} />;
        if (step.name === 'other') return <OtherPad pad={pad} />;
        if (step.name === 'runner') return <RunnerPad pad={pad} base={step.base} />;
        if (!target && (state.status === 'suspended' || state.status === 'postponed')) return <ResumePrompt />;
        const open = openPositions(state).find(({ playerId }) => !putOff.includes(playerId));
        if (open && (!target || target.entry.events[0]?.kind === 'substitution')) {
            return <PositionPrompt open={open} onLater={() => setPutOff([...putOff, open.playerId])} />;
        }
        const placed = proposeTieBreak(state);
        return placed.length > 0 ? <TieBreakPrompt proposed={placed} /> : <PitchPad pad={pad} />;
    };
    const renderBottom = (): ReactElement => {
        if (step.name === 'pitch') return target ? <EditKeys pad={pad} target={target} /> : <LastEntry />;
        return (
            <KeyRow>
                <Key tone="quiet" label={t('common.back')} onPress={() => pad.go({ name: 'pitch' })} />
            </KeyRow>
        );
    };

    return (
        <>
            {!isOver && step.name !== 'check' && <MatchupKeys />}
            {step.name === 'check' ? (
                <RunnerCheck pad={pad} lead={step.lead} play={step.play} />
            ) : (
                <>
                    <PadBody isText={isOver}>{renderKeys()}</PadBody>
                    {renderBottom()}
                </>
            )}
            {refusal && (
                <Notice tone="danger" action={{ label: t('common.close'), onPress: dismissRefusal }} style={styles.refusal}>
                    {refusal}
                </Notice>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    // Over the names, so that no key moves.
    refusal: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm },
});
