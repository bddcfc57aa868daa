import { battingSide, otherSide } from '../games';
import type { Runners } from '../schemas/basics.schema';
import type { EventOf } from '../schemas/event.schema';
import { BASE_NAMES, SIDES, type Half, type Side } from '../vocabulary';
import { certainFor } from '../winChance/winChance';
import { closeAppearance } from './appearances';
import { winChanceNow } from './chances';
import { demand, demandLineups, demandPlayer, repeatedIn } from './checks';
import { changeSides, settleInning } from './innings';
import { credit, pitchingLine } from './lines';
import { defense, offense, placeOf, runnersOn, scoreNow, type Bases, type GameState, type Runner } from './state';
import { beginPlay } from './status';

type Checkpoint = EventOf<'checkpoint'>;

const SITUATION_FIELDS = ['inning', 'half', 'outs', 'balls', 'strikes', 'runners', 'slot'] as const;

const halfNumber = ({ inning, half }: { inning: number; half: Half }): number => inning * 2 + Number(half === 'bottom');

/** Missed runs go to the side's latest inning and to the pitcher facing it; runs counted in error come off the latest innings. */
function correctRuns(state: GameState, side: Side, runs: number): void {
    const team = state.teams[side];
    let missed = runs - team.runs;
    if (missed === 0) return;
    team.runs = runs;
    const line = pitchingLine(state.teams[otherSide(side)]);
    credit(line, 'r', missed > 0 ? missed : null);
    credit(line, 'er', null);
    for (let index = team.innings.length - 1; index >= 0 && missed !== 0; index--) {
        const scored = team.innings[index];
        if (scored == null) continue;
        const change = Math.max(missed, -scored);
        team.innings[index] = scored + change;
        missed -= change;
    }
}

function correctOuts(state: GameState, outs: number): void {
    const line = pitchingLine(defense(state));
    credit(line, 'outs', Math.max(outs - state.outs, -(line.outs ?? 0)));
    state.outs = outs;
}

function seatRunners(state: GameState, runners: Runners): Bases {
    const seat = (playerId: string | null): Runner | null => {
        if (playerId === null) return null;
        const known = runnersOn(state.bases).find((runner) => runner.playerId === playerId);
        if (!known) state.hasMissedPlays = true;
        return known ?? { playerId, creditTo: playerId, chargedTo: defense(state).pitcherId, isPlaced: false };
    };
    return { 1: seat(runners.first), 2: seat(runners.second), 3: seat(runners.third) };
}

function moveToHalf(state: GameState, target: { inning: number; half: Half }): void {
    const steps = halfNumber(target) - halfNumber(state);
    if (steps === 0) return;
    if (steps > 0) correctOuts(state, 3);
    changeSides(state);
    Object.assign(state, target);
    // Going back to an earlier half means that its third out was a mistake, which `correctOuts` then takes away.
    if (steps < 0) state.outs = 3;
}

function correctScore(state: GameState, event: Checkpoint, sides: readonly Side[] = SIDES): void {
    for (const side of sides) correctRuns(state, side, event[`${side}Score`] ?? state.teams[side].runs);
}

/** A score alone, after a third out or the end, belongs to the half that was played. That half ends again, and no other begins. */
function rescoreLastHalf(state: GameState, event: Checkpoint, { inning, half, isOver }: NonNullable<GameState['lastHalf']>): void {
    const { endedAt } = state;
    if (state.endedByRules) Object.assign(state, { status: 'live', endedAt: null });
    Object.assign(state, { inning, half, outs: isOver ? 3 : 0 });
    correctScore(state, event);
    settleInning(state, endedAt ?? event.at);
}

function catchUp(state: GameState, event: Checkpoint): void {
    correctScore(
        state,
        event,
        SIDES.filter((side) => state.teams[side].innings.length > 0)
    );
    moveToHalf(state, { inning: event.inning ?? state.inning, half: event.half ?? state.half });
    beginPlay(state, event);
    correctScore(state, event);
    correctOuts(state, event.outs ?? Math.min(state.outs, 2));
    if (event.runners) state.bases = seatRunners(state, event.runners);

    const team = offense(state);
    if (event.slot && event.slot !== team.slot) {
        closeAppearance(state);
        state.hasMissedPlays = true;
    }
    team.slot = event.slot ?? team.slot;
    state.balls = event.balls ?? state.balls;
    state.strikes = event.strikes ?? state.strikes;
    if (state.appearance && (event.balls ?? event.strikes) !== undefined) state.appearance.isDecided = false;
    settleInning(state, event.at);
}

export function applyCheckpoint(state: GameState, event: Checkpoint): void {
    const runnerIds = BASE_NAMES.flatMap((base) => event.runners?.[base] ?? []);
    demandLineups(state);
    for (const playerId of runnerIds) demandPlayer(state, battingSide(event.half ?? state.half), playerId);
    const doubled = repeatedIn(runnerIds);
    demand(doubled.length === 0, 'on_two_bases', 'a runner is on two bases', ...doubled);

    const before = { ...scoreNow(state), outs: state.outs, half: halfNumber(state) };
    const place = placeOf(state, event.id);
    const { lastHalf } = state;
    const isScoreAlone = SITUATION_FIELDS.every((field) => event[field] === undefined);
    if (isScoreAlone && lastHalf && (lastHalf.isOver || state.status === 'final')) rescoreLastHalf(state, event, lastHalf);
    else catchUp(state, event);

    const score = scoreNow(state);
    const scoreMoved = SIDES.some((side) => score[side] !== before[side]);
    if (scoreMoved || state.outs !== before.outs || halfNumber(state) !== before.half) {
        state.hasMissedPlays = true;
        const winChance = state.status === 'final' ? certainFor(score.home - score.away) : winChanceNow(state);
        state.log.push({ ...place, kind: 'gap', ...(scoreMoved && { score }), winChance });
    }
}
