import { battingSide } from '../games';
import type { EventOf } from '../schemas/event.schema';
import { FIELD_POSITIONS, type Position } from '../vocabulary';
import { nameOpponents } from './appearances';
import { displacedFielder, giveSlotBack, joinGame, placeInOrder, positionOf, takeSlot } from './battingOrder';
import { demand, demandIdle, demandPlayable, demandPlayer } from './checks';
import { pitchingLine } from './lines';
import { isFieldPosition } from './lineups';
import { defense, placeOf, runnersOn, type GameState, type Runner, type Stint, type TeamState } from './state';

type Substitution = EventOf<'substitution'>;

const ROLE_POSITIONS: Partial<Record<Substitution['role'], Position>> = {
    pitcher: 'P',
    pinch_hitter: 'PH',
    pinch_runner: 'PR',
    temporary_runner: 'PR',
};

function runnerToReplace(state: GameState, { side, base }: Substitution): Runner {
    const runner = base && side === battingSide(state.half) && state.bases[base];
    demand(runner, 'no_such_runner', 'there is no such runner to replace');
    return runner;
}

/** With no designated hitter, a reliever bats where the pitcher did, or else for a displaced fielder, a pinch hitter or a runner. */
function relieverSlot(team: TeamState): number | null {
    const { order, pitcherSlot } = team;
    if (pitcherSlot === null) return null;
    const isOpen = (stint: Stint | undefined): boolean => ['P', 'PH', 'PR'].includes(positionOf(stint) ?? '');
    if (isOpen(order[pitcherSlot - 1])) return pitcherSlot;
    return (displacedFielder(team) ?? order.find(isOpen))?.slot ?? pitcherSlot;
}

function usualSlot(state: GameState, event: Substitution, position: Position): number | null {
    const team = state.teams[event.side];
    if (position === 'P') return relieverSlot(team);
    if (position === 'PH') return team.slot;
    const outgoing =
        position === 'PR'
            ? placeInOrder(team, runnerToReplace(state, event).creditTo)
            : (placeInOrder(team, isFieldPosition(position) ? team.fielders[position] : undefined) ??
              team.order.find((stint) => positionOf(stint) === position) ??
              displacedFielder(team));
    demand(outgoing, 'slot_unclear', 'it is not clear whom he replaces, so give his slot', event.playerId);
    return outgoing.slot;
}

function checkEntry(state: GameState, { side, playerId, slot }: Substitution, position: Position): void {
    const team = state.teams[side];
    const own = placeInOrder(team, playerId);
    demand(
        !own || (position !== 'PH' && position !== 'PR' && (slot ?? own.slot) === own.slot),
        'already_in_order',
        `${playerId} already bats ${own?.slot}`,
        playerId
    );
    // Changes made in one break are made together, whatever their order in the feed.
    const stints = team.stints.filter((stint) => stint.playerId === playerId);
    const hasLeft = stints.length > 0 && stints.every(({ leftAt }) => leftAt !== null && leftAt < state.plays);
    demand(
        !hasLeft || ['exhibition', 'allstar'].includes(state.header.phase),
        'has_left',
        `${playerId} has left the game`,
        playerId
    );
}

/** Returns the pitcher who is relieved. */
function takeMound(state: GameState, team: TeamState, stint: Stint): string | null {
    const relievedId = team.pitcherId;
    team.pitcherSlot = stint.slot;
    if (relievedId === stint.playerId) return null;
    // Rule 9.16(h).
    const favoursBatter = state.balls >= 2 && state.balls > state.strikes;
    if (state.appearance && team === defense(state) && favoursBatter) state.appearance.walkOwnerId ??= relievedId;
    for (const other of team.stints) if (other.playerId === relievedId && other.slot === null) other.leftAt ??= state.plays;
    // A pitcher who enters before the half's first batter answers for the tie-break runners.
    const latest = state.plateAppearances.at(-1);
    if (team === defense(state) && (latest?.inning !== state.inning || latest.half !== state.half)) {
        for (const runner of runnersOn(state.bases)) if (runner.isPlaced) runner.chargedTo = stint.playerId;
    }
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
    const ownSlot = stint.slot;
    const replacedInOrder = slot === null ? null : takeSlot(state, team, stint, slot);
    if (ownSlot && !event.slot && isFieldPosition(position)) giveSlotBack(team, stint, ownSlot);
    // Rule 5.11(a): a pitcher who bats or runs for another ends the designated hitter.
    if (event.playerId === team.pitcherId && (position === 'PH' || position === 'PR')) team.pitcherSlot = slot;
    const relieved = position === 'P' ? takeMound(state, team, stint) : null;
    takePosition(team, stint, position);
    if (state.appearance) nameOpponents(state, state.appearance.record);
    return relieved ?? replacedInOrder;
}

/** The hurt player stays in the game, and whatever his stand-in does on the bases is his. */
function standIn(state: GameState, event: Substitution): string {
    const runner = runnerToReplace(state, event);
    demandIdle(state, event.playerId);
    runner.playerId = event.playerId;
    return runner.creditTo;
}

export function applySubstitution(state: GameState, event: Substitution): void {
    const { side, role, playerId } = event;
    const position = ROLE_POSITIONS[role] ?? event.position;
    demandPlayable(state);
    demandPlayer(state, side, playerId);
    demand(position, 'needs_position', 'a fielder needs a position', playerId);
    const replacedId = role === 'temporary_runner' ? standIn(state, event) : enter(state, event, position);
    state.log.push({ ...placeOf(state, event.id), kind: 'substitution', side, role, playerId, replacedId, position });
}
