import type { Side } from '../vocabulary';
import { batterOf, hasLineups, offense, runnersOn, type GameState, type TeamState } from './state';

// prettier-ignore
export type RefusalCode =
    | 'no_lineups' | 'game_over' | 'already_started' | 'unknown_player' | 'wrong_team' | 'has_not_pitched'
    | 'lineup_too_late' | 'bats_twice' | 'no_designated_hitter'
    | 'result_due' | 'count_disagrees' | 'result_disagrees_with_pitch'
    | 'two_moves' | 'base_empty' | 'base_taken' | 'too_many_outs' | 'runner_goes_back' | 'runner_passes' | 'batter_moves_early'
    | 'needs_runner' | 'home_run_leaves_runner' | 'too_few_outs' | 'too_many_rbi' | 'cannot_run_on_strike_three'
    | 'sacrifice_with_two_out' | 'sacrifice_fly_needs_run' | 'run_after_third_out'
    | 'no_tie_break' | 'already_batting_or_on_base' | 'on_two_bases'
    | 'no_such_runner' | 'slot_unclear' | 'already_in_order' | 'has_left' | 'needs_position';

/** The message is for a feed's author. A screen words the code, and names the players. */
export class ImpossiblePlay extends Error {
    /** The event at fault. */
    eventId = '';

    constructor(
        readonly code: RefusalCode,
        message: string,
        readonly playerIds: string[]
    ) {
        super(message);
    }
}

export function demand(condition: unknown, code: RefusalCode, reason: string, ...playerIds: string[]): asserts condition {
    if (!condition) throw new ImpossiblePlay(code, reason, playerIds);
}

export const repeatedIn = (ids: string[]): string[] => ids.filter((id, index) => ids.indexOf(id) < index);

export function demandKnown(state: GameState, playerId: string): void {
    demand(state.players.has(playerId), 'unknown_player', `${playerId} is not among the game's players`, playerId);
}

export function demandPlayer(state: GameState, side: Side, playerId: string): void {
    demandKnown(state, playerId);
    const reason = `${playerId} does not play for the ${side} team. A man who plays for both is listed in \`players\` once for each`;
    demand(state.teams[side].roster.has(playerId), 'wrong_team', reason, playerId);
}

export function demandIdle(state: GameState, playerId: string): void {
    const busy = [batterOf(offense(state)), ...runnersOn(state.bases).map((runner) => runner.playerId)];
    demand(!busy.includes(playerId), 'already_batting_or_on_base', `${playerId} is at bat or on base`, playerId);
}

export function demandHasPitched(teams: TeamState[], playerId: string): void {
    const hasPitched = teams.some(({ pitching }) => pitching.has(playerId));
    demand(hasPitched, 'has_not_pitched', `${playerId} has not pitched`, playerId);
}

export function demandLineups(state: GameState): void {
    demand(hasLineups(state), 'no_lineups', 'both lineups must come first');
}

export function demandPlayable(state: GameState): void {
    demandLineups(state);
    demand(state.status !== 'final' && state.status !== 'cancelled', 'game_over', 'the game is over');
}
