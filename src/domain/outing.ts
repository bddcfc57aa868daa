import type { ScoredGame } from './schemas/document.schema';
import type { Pitch, PlateAppearance } from './schemas/play.schema';
import type { PlayerPage } from './schemas/players.schema';
import type { Hand } from './vocabulary';

export interface ThrownPitch {
    pitch: Pitch;
    plateAppearance: PlateAppearance;
    /** The pitcher's. */
    hand: Hand | null;
}

export type PitchTypeUsage = PlayerPage['pitchMix'][number];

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
export const byUsage = (a: PitchTypeUsage, b: PitchTypeUsage): number =>
    Number(a.pitchType === null) - Number(b.pitchType === null) || b.count - a.count;

export function pitchMixOf(outing: ThrownPitch[]): PitchTypeUsage[] {
    return groupPitches(outing, ({ pitch }) => pitch.pitchType)
        .map(([pitchType, pitches]) => {
            const speeds = pitches.flatMap(({ speedKmh }) => speedKmh ?? []);
            return {
                pitchType,
                count: pitches.length,
                whiffs: pitches.filter(({ result }) => result === 'swinging_strike').length,
                timed: speeds.length,
                speedSum: speeds.reduce((sum, speed) => sum + speed, 0),
                topSpeed: speeds.length > 0 ? Math.max(...speeds) : null,
            };
        })
        .sort(byUsage);
}

export function workloadByInning(outing: ThrownPitch[]): InningWorkload[] {
    return groupPitches(outing, ({ plateAppearance }) => plateAppearance.inning).map(([inning, pitches]) => ({
        inning,
        pitches: pitches.length,
        strikes: pitches.filter(({ result }) => result !== 'ball' && result !== 'hbp').length,
    }));
}
