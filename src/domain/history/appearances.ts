import { zeroCounts } from '../counts';
import { batSideFacing, battingSide, playerIn, runnerSituation, type RunnerSituation } from '../games';
import { isDeciding } from '../outing';
import { battingCountsOf, isComplete } from '../results';
import type { ScoredGame } from '../schemas/document.schema';
import type { Pitch, PlateAppearance } from '../schemas/play.schema';
import { ZONE_EDGES, type Counts, type Hand, type Side } from '../vocabulary';

export const ZONE_CELLS = ['0:0', '0:1', '0:2', '1:0', '1:1', '1:2', '2:0', '2:1', '2:2'] as const;
export const APPEARANCE_COUNTS = ['pa', 'ab', 'h', 'doubles', 'triples', 'hr', 'rbi', 'bb', 'so', 'hbp', 'sf', 'sh'] as const;
export const NO_APPEARANCES = zeroCounts(APPEARANCE_COUNTS);

export type ZoneCell = (typeof ZONE_CELLS)[number];
export type AppearanceCount = (typeof APPEARANCE_COUNTS)[number];

/** What plate appearances can be divided by. */
export interface Circumstances {
    batterId: string;
    pitcherId: string;
    batSide: Hand | null;
    pitchHand: Hand | null;
    runners: RunnerSituation;
    /** Where the pitch that ended it was. */
    cell: ZoneCell | null;
    isPinch: boolean;
}

/** One or more finished plate appearances. A sum has only the circumstances that it was divided by. */
export type AppearanceSum = Partial<Circumstances> & { values: Counts };

/** A pitch outside the zone goes to the nearest cell. */
function thirdOf(coordinate: number): number {
    const share = (coordinate - ZONE_EDGES.near) / (ZONE_EDGES.far - ZONE_EDGES.near);
    return Math.min(2, Math.max(0, Math.floor(share * 3)));
}

function cellOf(pitch: Pitch | undefined): ZoneCell | null {
    if (!pitch || pitch.zoneX === null || pitch.zoneY === null) return null;
    return (isDeciding(pitch) && ZONE_CELLS[thirdOf(pitch.zoneY) * 3 + thirdOf(pitch.zoneX)]) || null;
}

/** The hands of the two players who are charged with it, which are not always the two who finished it. */
function chargedHands(appearance: PlateAppearance, scored: ScoredGame): Pick<Circumstances, 'batSide' | 'pitchHand'> {
    const { chargedBatterId, chargedPitcherId } = appearance;
    const pitchHand = chargedPitcherId ? (playerIn(scored, chargedPitcherId)?.throws ?? null) : appearance.pitchHand;
    if (!chargedBatterId) return { batSide: appearance.batSide, pitchHand };
    return { batSide: batSideFacing(playerIn(scored, chargedBatterId)?.bats ?? null, pitchHand), pitchHand };
}

/** A game's finished plate appearances, each under the two players who are charged with it. */
export function chargedAppearancesOf(scored: ScoredGame): (Circumstances & { side: Side; values: Counts })[] {
    const lastPitches = new Map(scored.pitches.map((pitch) => [pitch.paId, pitch]));
    return scored.plateAppearances
        .filter(({ result }) => isComplete(result))
        .map((appearance) => ({
            side: battingSide(appearance.half),
            batterId: appearance.chargedBatterId ?? appearance.batterId,
            pitcherId: appearance.chargedPitcherId ?? appearance.pitcherId,
            ...chargedHands(appearance, scored),
            runners: runnerSituation(appearance.before.runners),
            cell: cellOf(lastPitches.get(appearance.id)),
            isPinch: Boolean(appearance.isPinch) && !appearance.chargedBatterId,
            values: battingCountsOf(appearance),
        }));
}
