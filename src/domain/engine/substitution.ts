import { battingSide } from '../games';
import type { EventOf } from '../schemas/event.schema';
import { FIELD_POSITIONS, type Position } from '../vocabulary';
import { demand, demandPlayable, demandPlayer } from './checks';
import { battingLine, pitchingLine } from './lines';
import { isFieldPosition } from './lineups';
import { batterOf, defense, offense, placeOf, runnersOn, type GameState, type Runner, type Stint, type TeamState } from './state';
import { nameOpponents } from './turns';

type Substitution = EventOf<'substitution'>;

const ROLE_POSITIONS: Partial<Record<Substitution['role'], Position>> = {
    pitcher: 'P',
    pinch_hitter: 'PH',
    pinch_runner: 'PR',
    temporary_runner: 'PR',
};

const positionOf = (stint: Stint | undefined): Position | undefined => stint?.positions.at(-1);
const placeInOrder = (team: TeamState, playerId: string | undefined): Stint | undefined =>
    team.order.find((stint) => stint.playerId === playerId);

function runnerToReplace(state: GameState, { side, base }: Substitution): Runner {
    const runner = base && side === battingSide(state.half) && state.bases[base];
    demand(runner, 'there is no such runner to replace');
    return runner;
}

/** With no designated hitter, a reliever bats where the pitcher did, or else in place of a pinch hitter or runner. */
function relieverSlot({ order, pitcherSlot }: TeamState): number | null {
    if (pitcherSlot === null) return null;
    const isOpen = (stint: Stint | undefined): boolean => ['P', 'PH', 'PR'].includes(positionOf(stint) ?? '');
    return (isOpen(order[pitcherSlot - 1]) ? undefined : order.find(isOpen)?.slot) ?? pitcherSlot;
}

function usualSlot(state: GameState, event: Substitution, position: Position): number | null {
    const team = state.teams[event.side];
    if (position === 'P') return relieverSlot(team);
    if (position === 'PH') return team.slot;
    const outgoing =
        position === 'PR'
            ? placeInOrder(team, runnerToReplace(state, event).creditTo)
            : (placeInOrder(team, isFieldPosition(position) ? team.fielders[position] : undefined) ??
              team.order.find((stint) => positionOf(stint) === position));
    demand(outgoing, 'it is not clear whom he replaces, so give his slot');
    return outgoing.slot;
}

function checkEntry(state: GameState, { side, playerId, slot }: Substitution, position: Position): void {
    const team = state.teams[side];
    const own = placeInOrder(team, playerId);
    demand(
        !own || (position !== 'PH' && position !== 'PR' && (slot ?? own.slot) === own.slot),
        `${playerId} already bats ${own?.slot}`
    );
    // Changes made in one break are made together, whatever their order in the feed.
    const stints = team.stints.filter((stint) => stint.playerId === playerId);
    const hasLeft = stints.length > 0 && stints.every(({ leftAt }) => leftAt !== null && leftAt < state.plays);
    demand(!hasLeft || ['exhibition', 'allstar'].includes(state.header.phase), `${playerId} has left the game`);
}

/** His stint: the one that he has, or has only just left, or a new one. */
function joinGame(state: GameState, team: TeamState, playerId: string): Stint {
    const present = team.stints.find((stint) => stint.playerId === playerId && (stint.leftAt ?? state.plays) === state.plays);
    const stint = placeInOrder(team, playerId) ??
        present ?? { playerId, slot: null, positions: [], isStarter: false, leftAt: null };
    if (!team.stints.includes(stint)) team.stints.push(stint);
    stint.leftAt = null;
    return stint;
}

/** Puts him in the order, where he takes over the base, the count and the glove of the man who leaves. Returns that man. */
function takeSlot(state: GameState, team: TeamState, stint: Stint, slot: number): string | null {
    const outgoing = team.order[slot - 1];
    if (!outgoing || outgoing === stint) return null;
    const { playerId } = stint;
    if (team === offense(state)) {
        // Rule 9.15(b).
        if (state.turn && slot === team.slot && state.strikes === 2) state.turn.strikeoutOwnerId ??= outgoing.playerId;
        const runner = runnersOn(state.bases).find(({ creditTo }) => creditTo === outgoing.playerId);
        if (runner) Object.assign(runner, { playerId, creditTo: playerId });
    }
    for (const position of FIELD_POSITIONS) {
        if (position !== 'P' && team.fielders[position] === outgoing.playerId) team.fielders[position] = playerId;
    }
    outgoing.leftAt = state.plays;
    stint.slot = slot;
    team.order[slot - 1] = stint;
    // Keeps the stints of one slot in the order that they batted.
    team.stints = [...team.stints.filter((other) => other !== stint), stint];
    battingLine(team, playerId);
    return outgoing.playerId;
}

/** Returns the pitcher who is relieved. */
function takeMound(state: GameState, team: TeamState, stint: Stint): string | null {
    const relievedId = team.pitcherId;
    team.pitcherSlot = stint.slot;
    if (relievedId === stint.playerId) return null;
    // Rule 9.16(h).
    const favoursBatter = state.balls >= 2 && state.balls > state.strikes;
    if (state.turn && team === defense(state) && favoursBatter) state.turn.walkOwnerId ??= relievedId;
    for (const other of team.stints) if (other.playerId === relievedId && other.slot === null) other.leftAt ??= state.plays;
    team.pitcherId = stint.playerId;
    pitchingLine(team);
    return relievedId;
}

function takePosition(team: TeamState, stint: Stint, position: Position): void {
    if (positionOf(stint) !== position) stint.positions.push(position);
    if (!isFieldPosition(position)) return;
    for (const held of FIELD_POSITIONS) if (team.fielders[held] === stint.playerId) delete team.fielders[held];
    team.fielders[position] = stint.playerId;
}

function enter(state: GameState, event: Substitution, position: Position): string | null {
    const team = state.teams[event.side];
    checkEntry(state, event, position);
    const slot = event.slot ?? placeInOrder(team, event.playerId)?.slot ?? usualSlot(state, event, position);

    const stint = joinGame(state, team, event.playerId);
    const replacedInOrder = slot === null ? null : takeSlot(state, team, stint, slot);
    const relieved = position === 'P' ? takeMound(state, team, stint) : null;
    takePosition(team, stint, position);
    if (state.turn) nameOpponents(state, state.turn.record);
    return relieved ?? replacedInOrder;
}

/** The hurt player stays in the game, and whatever his stand-in does on the bases is his. */
function standIn(state: GameState, event: Substitution): string {
    const runner = runnerToReplace(state, event);
    const busy = [batterOf(offense(state)), ...runnersOn(state.bases).map(({ playerId }) => playerId)];
    demand(!busy.includes(event.playerId), `${event.playerId} is at bat or on base`);
    runner.playerId = event.playerId;
    return runner.creditTo;
}

export function applySubstitution(state: GameState, event: Substitution): void {
    const { side, role, playerId } = event;
    const position = ROLE_POSITIONS[role] ?? event.position;
    demandPlayable(state);
    demandPlayer(state, side, playerId);
    demand(position, 'a fielder needs a position');
    const replacedId = role === 'temporary_runner' ? standIn(state, event) : enter(state, event, position);
    state.log.push({ ...placeOf(state, event.id), kind: 'substitution', side, role, playerId, replacedId, position });
}
