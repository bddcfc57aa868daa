import { battingSide } from '../games';
import type { EventOf } from '../schemas/event.schema';
import { BASE_NAMES, type Base } from '../vocabulary';
import { checkAdvances, outsIn, planAdvances, runsIn, stopAtWinningRun, type Advance } from './advances';
import { awaitsResult, currentAppearance, situationNow } from './appearances';
import { winChanceAfterPlay } from './chances';
import { demand, demandIdle, demandPlayable, demandPlayer } from './checks';
import { runsToWalkOff, settleInning } from './innings';
import { credit, pitchingLine } from './lines';
import { carryOut } from './runners';
import { defense, placeOf, type GameState } from './state';
import { beginPlay } from './status';

function planPlay(state: GameState, { play, moves }: EventOf<'running'>): Advance[] {
    demand(!moves?.some(({ from }) => from === 0), 'batter_moves_early', 'the batter moves only on a result');
    const everyoneMovesUp = play === 'balk' && !moves;
    return planAdvances(state, moves ?? [], (base) => (everyoneMovesUp ? ((base + 1) as Base | 4) : base)).map((advance) => ({
        ...advance,
        steals: advance.steals ?? Number(play === 'steal' && advance.to !== 'out' && advance.to > advance.from),
        caught: advance.caught ?? (play === 'caught_stealing' && advance.to === 'out'),
    }));
}

export function applyRunning(state: GameState, event: EventOf<'running'>): void {
    const { play, base } = event;
    demandPlayable(state);
    const advances = planPlay(state, event);
    checkAdvances(state, advances);
    const endsHalf = state.outs + outsIn(advances) === 3 || runsIn(advances) >= runsToWalkOff(state);
    demand(
        !(endsHalf && awaitsResult(state)),
        'result_due',
        "the plate appearance is decided, so this belongs in its result's moves"
    );

    beginPlay(state, event);
    currentAppearance(state);
    if (play === 'balk') credit(pitchingLine(defense(state)), 'bk');
    const before = situationNow(state);
    const played = carryOut(state, event, stopAtWinningRun(state, advances));
    state.log.push({ ...played, kind: 'running', play, ...(base && { base }), before, winChance: winChanceAfterPlay(state) });
    settleInning(state, event.at);
}

export function applyPlacedRunner(state: GameState, event: EventOf<'placed_runner'>): void {
    const { playerId, base } = event;
    const { tieBreak } = state.header.rules;
    demandPlayable(state);
    demandPlayer(state, battingSide(state.half), playerId);
    demand(tieBreak && state.inning >= tieBreak.fromInning, 'no_tie_break', `the rules place no runner in inning ${state.inning}`);
    demand(!state.bases[base], 'base_taken', `${BASE_NAMES[base - 1]} is taken`, state.bases[base]?.playerId ?? '');
    demandIdle(state, playerId);

    beginPlay(state, event);
    state.bases[base] = { playerId, creditTo: playerId, chargedTo: defense(state).pitcherId, isPlaced: true };
    state.log.push({ ...placeOf(state, event.id), kind: 'placed_runner', playerId, base });
}
