import { batSideFacing, isUnderWay, otherSide, runnerSituation, teamIdOf } from '../games';
import { oncePer } from '../oncePer';
import { isComplete } from '../results';
import type { Player } from '../schemas/basics.schema';
import type { ScoredGame } from '../schemas/document.schema';
import type { Pitch, PlateAppearance } from '../schemas/play.schema';
import { ZONE_EDGES, type Counts, type Hand, type Phase, type StatRole } from '../vocabulary';
import { packTurn, ZONE_CELLS, type Turn } from './turns';

export const STAT_ROLES: readonly StatRole[] = ['batting', 'pitching'];

/** What a player did in one role against one opponent: in a game, or summed over several. */
export interface Contribution {
    playerId: string;
    role: StatRole;
    teamId: string;
    opponentId: string;
    phase: Phase;
    games: number;
    gamesWithPlays: number;
    counts: Counts;
    /** See `packTurn`. */
    turns: string;
    /** For a pitcher, the batter of each turn. */
    batterIds: string[];
}

export const roleKey = (playerId: string, role: StatRole): string => `${playerId} ${role}`;

/** A pitch outside the zone goes to the nearest cell. */
function thirdOf(coordinate: number): number {
    const share = (coordinate - ZONE_EDGES.near) / (ZONE_EDGES.far - ZONE_EDGES.near);
    return Math.min(2, Math.max(0, Math.floor(share * 3)));
}

function cellOf(pitch: Pitch | undefined): Turn['cell'] {
    if (!pitch || pitch.zoneX === null || pitch.zoneY === null) return null;
    const endedIt = pitch.result === 'in_play' || pitch.result === 'hbp' || pitch.balls === 4 || pitch.strikes === 3;
    return (endedIt && ZONE_CELLS[thirdOf(pitch.zoneY) * 3 + thirdOf(pitch.zoneX)]) || null;
}

/** The hands of the two players who are charged with it, which are not always the two who finished it. */
function chargedHands(appearance: PlateAppearance, players: Player[]): { batSide: Hand | null; pitchHand: Hand | null } {
    const { chargedBatterId, chargedPitcherId } = appearance;
    const playerOf = (playerId: string): Player | undefined => players.find(({ id }) => id === playerId);
    const pitchHand = chargedPitcherId ? (playerOf(chargedPitcherId)?.throws ?? null) : appearance.pitchHand;
    if (!chargedBatterId) return { batSide: appearance.batSide, pitchHand };
    const bats = playerOf(chargedBatterId)?.bats ?? null;
    return { batSide: batSideFacing(bats, pitchHand), pitchHand };
}

/** Each player's share of a game so far. Before its start, and once it is called off, nobody has one. */
export function contributionsOf(scored: ScoredGame): Contribution[] {
    const { game } = scored;
    if (game.status !== 'final' && !isUnderWay(game)) return [];

    const contributions = new Map<string, Contribution>();
    for (const role of STAT_ROLES) {
        for (const { playerId, side, values } of scored[role]) {
            contributions.set(roleKey(playerId, role), {
                playerId,
                role,
                teamId: teamIdOf(game, side),
                opponentId: teamIdOf(game, otherSide(side)),
                phase: game.phase,
                games: 1,
                gamesWithPlays: game.coverage === 'pitches' ? 1 : 0,
                counts: values,
                turns: '',
                batterIds: [],
            });
        }
    }

    const lastPitches = new Map(scored.pitches.map((pitch) => [pitch.paId, pitch]));
    for (const appearance of scored.plateAppearances) {
        const { result, rbi, chargedBatterId, chargedPitcherId } = appearance;
        if (!isComplete(result)) continue;
        const batterId = chargedBatterId ?? appearance.batterId;
        const { batSide, pitchHand } = chargedHands(appearance, scored.players);
        const runners = runnerSituation(appearance.before.runners);
        const cell = cellOf(lastPitches.get(appearance.id));
        const isPinch = Boolean(appearance.isPinch) && !chargedBatterId;
        const batter = contributions.get(roleKey(batterId, 'batting'));
        const pitcher = contributions.get(roleKey(chargedPitcherId ?? appearance.pitcherId, 'pitching'));
        if (batter) batter.turns += packTurn({ result, rbi, hand: pitchHand, runners, cell, isPinch });
        if (pitcher) pitcher.turns += packTurn({ result, rbi, hand: batSide, runners, cell, isPinch });
        pitcher?.batterIds.push(batterId);
    }
    return [...contributions.values()];
}

/** The same by `roleKey`, worked out once for each moment of a game. */
export const contributionsByRole = oncePer(
    (scored: ScoredGame) => new Map(contributionsOf(scored).map((played) => [roleKey(played.playerId, played.role), played]))
);
