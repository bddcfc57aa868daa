import { useState } from 'react';
import type { Base, EventBody, EventOf, PitchResult } from '@/domain';
import { proposeResult, resultOfPitch, type PlayBody } from '@/domain/scoring';
import { useBook } from './useBook';

type PitchBody = EventBody<EventOf<'pitch'>>;
export type PitchDetails = Omit<PitchBody, 'kind' | 'result' | 'bunt'>;

export type Step =
    | { name: 'pitch' | 'types' | 'speed' | 'inPlay' | 'other' }
    | { name: 'runner'; base: Base }
    /** `lead` is the pitch or the call that the play follows. */
    | { name: 'check'; lead: EventBody[]; play: PlayBody };

/** The entry that he is in the middle of. */
export interface Pad {
    step: Step;
    details: PitchDetails;
    go: (step: Step) => void;
    /** Notes something of the coming pitch, and returns to its keys. */
    describe: (details: PitchDetails) => void;
    pitchOf: (result: PitchResult) => PitchBody;
    /** Enters a pitch, and with it any walk, strikeout or hit batter. */
    enterPitch: (result: PitchResult, isBunt?: boolean) => void;
    enterCall: (call: 'ball' | 'strike', reason: 'clock' | 'other') => void;
}

const PITCH_KEYS: Step = { name: 'pitch' };

export function usePad(): Pad {
    const { state, target, enter } = useBook();
    const [latest, setLatest] = useState<{ state: unknown; step: Step; details: PitchDetails }>();
    const first = target && !target.isInsertion ? target.entry.events[0] : undefined;
    const { kind: _, result: __, bunt: ___, ...changedPitch } = first?.kind === 'pitch' ? first : ({} as Partial<PitchBody>);
    // Whatever was begun in another state of the game has been entered or given up.
    const { step, details } = latest?.state === state ? latest : { step: PITCH_KEYS, details: changedPitch };

    const pitchOf = (result: PitchResult): PitchBody => ({ ...details, kind: 'pitch', result });
    function enterWithResult(lead: EventBody, pitch: PitchResult, isBunt?: boolean): void {
        const result = resultOfPitch(state, pitch, isBunt);
        enter(result ? [lead, proposeResult(state, result)] : [lead]);
    }
    return {
        step,
        details,
        go: (next) => setLatest({ state, step: next, details }),
        describe: (change) => setLatest({ state, step: PITCH_KEYS, details: { ...details, ...change } }),
        pitchOf,
        enterPitch: (result, isBunt) => enterWithResult({ ...pitchOf(result), ...(isBunt && { bunt: true }) }, result, isBunt),
        enterCall: (call, reason) => enterWithResult({ kind: 'call', call, reason }, call === 'ball' ? 'ball' : 'called_strike'),
    };
}
