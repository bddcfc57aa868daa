import { FIELD_POSITIONS, type Position } from '../vocabulary';
import { battingLine } from './lines';
import { isFieldPosition } from './lineups';
import { defense, newStint, offense, runnersOn, type GameState, type Stint, type TeamState } from './state';

export const positionOf = (stint: Stint | undefined): Position | undefined => stint?.positions.at(-1);

export const placeInOrder = (team: TeamState, playerId: string | undefined): Stint | undefined =>
    team.order.find((stint) => stint.playerId === playerId);

const batsWithNoGlove = (team: TeamState): Stint[] =>
    team.order.filter(({ playerId }) => !Object.values(team.fielders).includes(playerId));

/** The one fielder whose position another has taken, and who has not been given a new one. */
export function displacedFielder(team: TeamState): Stint | undefined {
    const displaced = batsWithNoGlove(team).filter((stint) => isFieldPosition(positionOf(stint)));
    return displaced.length === 1 ? displaced[0] : undefined;
}

/** Gives a player's stint: his current one, one that ended in this same break, or else a new one. */
export function joinGame(state: GameState, team: TeamState, playerId: string): Stint {
    const present = team.stints.find((stint) => stint.playerId === playerId && (stint.leftAt ?? state.plays) === state.plays);
    const stint = placeInOrder(team, playerId) ?? present ?? newStint(playerId);
    if (!team.stints.includes(stint)) team.stints.push(stint);
    stint.leftAt = null;
    return stint;
}

/** Puts him in the order, where he takes over the base, the count and the glove of the man who leaves. Returns that man. */
export function takeSlot(state: GameState, team: TeamState, stint: Stint, slot: number): string | null {
    const outgoing = team.order[slot - 1];
    if (!outgoing || outgoing === stint) return null;
    const { playerId } = stint;
    if (team === offense(state)) {
        // Rule 9.15(b).
        if (state.appearance && slot === team.slot && state.strikes === 2) state.appearance.strikeoutOwnerId ??= outgoing.playerId;
        const runner = runnersOn(state.bases).find(({ creditTo }) => creditTo === outgoing.playerId);
        if (runner) Object.assign(runner, { playerId, creditTo: playerId });
    }
    for (const position of FIELD_POSITIONS) {
        if (position !== 'P' && team.fielders[position] === outgoing.playerId) team.fielders[position] = playerId;
    }
    outgoing.leftAt = state.plays;
    seat(team, stint, slot);
    battingLine(team, playerId);
    return outgoing.playerId;
}

function seat(team: TeamState, stint: Stint, slot: number): void {
    stint.slot = slot;
    team.order[slot - 1] = stint;
    // Keeps the stints of one slot in the order that they batted.
    team.stints = [...team.stints.filter((other) => other !== stint), stint];
}

/** If a replaced fielder moves to another position instead, he keeps his slot, and the newcomer takes the vacated one. */
export function giveSlotBack(team: TeamState, stint: Stint, ownSlot: number): void {
    const newcomer = team.order[ownSlot - 1];
    if (!newcomer || newcomer === stint || stint.slot === null) return;
    if (team.pitcherSlot === ownSlot) team.pitcherSlot = stint.slot;
    seat(team, newcomer, stint.slot);
    seat(team, stint, ownSlot);
}

/**
 * Rule 5.11(a): once the designated hitter or a pitcher takes a position in the field, the pitcher bats for the man left without one.
 * It waits for the end of the half, since a feed may name his slot at any time until then.
 */
export function settleDesignatedHitter(state: GameState): void {
    const team = defense(state);
    const [idle, another] = batsWithNoGlove(team);
    if (team.pitcherSlot !== null || !idle?.slot || another || state.header.phase === 'exhibition') return;
    const hasPitcherInField = team.order.some(({ positions }) => positions.includes('P'));
    if (!hasPitcherInField && !isFieldPosition(positionOf(idle))) return;
    takeSlot(state, team, joinGame(state, team, team.pitcherId), idle.slot);
    team.pitcherSlot = idle.slot;
}
