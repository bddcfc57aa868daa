import type { EventOf } from '../schemas/event.schema';
import { FIELD_POSITIONS, type FieldPosition, type Position } from '../vocabulary';
import { demand, demandPlayer, repeatedIn } from './checks';
import { battingLine, pitchingLine } from './lines';
import { hasLineups, newStint, type GameState, type Stint } from './state';

export const isFieldPosition = (position: Position | undefined): position is FieldPosition =>
    FIELD_POSITIONS.includes(position as FieldPosition);

const starter = (playerId: string, slot: number | null, position: Position): Stint => newStint(playerId, slot, [position], true);

/** Until play begins, a second lineup takes the place of the first. */
export function applyLineup(state: GameState, { side, batters, pitcherId, bench = [] }: EventOf<'lineup'>): void {
    const ids = batters.map(({ playerId }) => playerId);
    const positions = batters.map(({ position }) => position);
    demand(state.plays === 0, 'lineup_too_late', 'a lineup cannot change after the first pitch, except by substitution');
    for (const playerId of [...ids, pitcherId, ...bench]) demandPlayer(state, side, playerId);
    demand(new Set(ids).size === 9, 'bats_twice', 'a player bats twice in the order', ...repeatedIn(ids));
    demand(
        state.header.rules.designatedHitter || !positions.includes('DH'),
        'no_designated_hitter',
        'the rules allow no designated hitter'
    );

    const team = state.teams[side];
    team.order = batters.map(({ playerId, position }, index) => starter(playerId, index + 1, position));
    team.pitcherId = pitcherId;
    team.pitcherSlot = team.order.find((stint) => stint.playerId === pitcherId && stint.positions[0] !== 'DH')?.slot ?? null;
    team.stints = team.pitcherSlot ? [...team.order] : [...team.order, starter(pitcherId, null, 'P')];
    team.bench = [...new Set(bench)];
    team.fielders = {};
    for (const { playerId, position } of batters) if (isFieldPosition(position)) team.fielders[position] = playerId;
    team.fielders.P = pitcherId;

    team.batting.clear();
    team.pitching.clear();
    for (const playerId of ids) battingLine(team, playerId);
    pitchingLine(team);
    if (state.status === 'scheduled' && hasLineups(state)) state.status = 'lineup_set';
}
