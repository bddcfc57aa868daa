import type { LogEntry, Pitch, PlateAppearance, ScoredGame } from '@/domain';
import { shapeOf, toneOf, type PitchLook } from './pitchLook';

export type MarkedPitch = Pitch & PitchLook;
/** A line of the pitch list: a pitch, or something that happened between two. */
export type PitchStep = MarkedPitch | LogEntry;

export const isPitch = (step: PitchStep): step is MarkedPitch => !('kind' in step);

export function markPitches(
    { pitches, players }: Pick<ScoredGame, 'pitches' | 'players'>,
    appearance: PlateAppearance
): MarkedPitch[] {
    return pitches
        .filter(({ paId }) => paId === appearance.id)
        .map((pitch) => {
            const hand =
                pitch.pitcherId === appearance.pitcherId
                    ? appearance.pitchHand
                    : players.find(({ id }) => id === pitch.pitcherId)?.throws;
            return { ...pitch, shape: shapeOf(pitch.pitchType, hand ?? null), tone: toneOf(pitch, appearance) };
        });
}

/** Changes made before the first pitch belong to the play log alone. */
const isBetweenPitches = ({ kind, afterPitch }: LogEntry): boolean =>
    kind === 'running' || kind === 'call' || (kind !== 'result' && Boolean(afterPitch));

/** A plate appearance's pitches with everything between them in its place, newest first. */
export function pitchSteps(pitches: MarkedPitch[], log: LogEntry[], paId: string): PitchStep[] {
    const entries = log.filter((entry) => entry.paId === paId && isBetweenPitches(entry));
    const after = (seq: number): LogEntry[] => entries.filter(({ afterPitch = 0 }) => afterPitch === seq);
    return [...after(0), ...pitches.flatMap((pitch) => [pitch, ...after(pitch.seq)])].reverse();
}
