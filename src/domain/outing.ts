import type { ScoredGame } from './schemas/document.schema';
import type { Pitch, PlateAppearance } from './schemas/play.schema';
import type { Hand, PitchType } from './vocabulary';

export interface ThrownPitch {
    pitch: Pitch;
    plateAppearance: PlateAppearance;
    /** The pitcher's. */
    hand: Hand | null;
}

export interface PitchTypeUsage {
    pitchType: PitchType | null;
    count: number;
    /** Of those that were timed. */
    speeds: number[];
    whiffs: number;
}

export interface InningWorkload {
    inning: number;
    pitches: number;
    strikes: number;
}

/** Every pitch that one man threw in a game, in order, also those in a plate appearance that another began or finished. */
export function outingOf({ pitches, plateAppearances, players }: ScoredGame, pitcherId: string): ThrownPitch[] {
    const byId = new Map(plateAppearances.map((plateAppearance) => [plateAppearance.id, plateAppearance]));
    const throws = players.find(({ id }) => id === pitcherId)?.throws ?? null;
    return pitches.flatMap((pitch) => {
        const plateAppearance = pitch.pitcherId === pitcherId && byId.get(pitch.paId);
        if (!plateAppearance) return [];
        return { pitch, plateAppearance, hand: plateAppearance.pitcherId === pitcherId ? plateAppearance.pitchHand : throws };
    });
}

function groupPitches<Key>(outing: ThrownPitch[], keyOf: (thrown: ThrownPitch) => Key): [Key, Pitch[]][] {
    const groups = new Map<Key, Pitch[]>();
    for (const thrown of outing) groups.set(keyOf(thrown), [...(groups.get(keyOf(thrown)) ?? []), thrown.pitch]);
    return [...groups];
}

/** The most thrown first, and pitches of unknown type last. */
export function pitchMixOf(outing: ThrownPitch[]): PitchTypeUsage[] {
    return groupPitches(outing, ({ pitch }) => pitch.pitchType)
        .map(([pitchType, pitches]) => ({
            pitchType,
            count: pitches.length,
            speeds: pitches.flatMap(({ speedKmh }) => speedKmh ?? []),
            whiffs: pitches.filter(({ result }) => result === 'swinging_strike').length,
        }))
        .sort((a, b) => Number(a.pitchType === null) - Number(b.pitchType === null) || b.count - a.count);
}

export function workloadByInning(outing: ThrownPitch[]): InningWorkload[] {
    return groupPitches(outing, ({ plateAppearance }) => plateAppearance.inning).map(([inning, pitches]) => ({
        inning,
        pitches: pitches.length,
        strikes: pitches.filter(({ result }) => result !== 'ball' && result !== 'hbp').length,
    }));
}
