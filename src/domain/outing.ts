import { groupBy, sumOf } from './lists';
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

/** It ends the plate appearance, and so leaves no count. */
export const isDeciding = ({ result, balls, strikes }: Pitch): boolean =>
    result === 'in_play' || result === 'hbp' || balls === 4 || strikes === 3;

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

/** The most thrown first, and pitches of unknown type last. */
export const byUsage = (a: PitchTypeUsage, b: PitchTypeUsage): number =>
    Number(a.pitchType === null) - Number(b.pitchType === null) || b.count - a.count;

export function pitchMixOf(outing: ThrownPitch[]): PitchTypeUsage[] {
    return [...groupBy(outing, ({ pitch }) => pitch.pitchType)]
        .map(([pitchType, pitches]) => {
            const speeds = pitches.flatMap(({ pitch }) => pitch.speedKmh ?? []);
            return {
                pitchType,
                count: pitches.length,
                whiffs: pitches.filter(({ pitch }) => pitch.result === 'swinging_strike').length,
                timed: speeds.length,
                speedSum: sumOf(speeds),
                topSpeed: speeds.length > 0 ? Math.max(...speeds) : null,
            };
        })
        .sort(byUsage);
}

export function workloadByInning(outing: ThrownPitch[]): InningWorkload[] {
    return [...groupBy(outing, ({ plateAppearance }) => plateAppearance.inning)].map(([inning, pitches]) => ({
        inning,
        pitches: pitches.length,
        strikes: pitches.filter(({ pitch }) => pitch.result !== 'ball' && pitch.result !== 'hbp').length,
    }));
}
