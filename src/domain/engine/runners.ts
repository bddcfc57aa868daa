import { battingSide } from '../games';
import type { PlayEntry } from '../schemas/play.schema';
import { swingOf } from '../swings';
import { outsIn, type Advance } from './advances';
import { rebuildPlay } from './earnedRuns';
import type { Play } from './errorlessPlay';
import { runsToWalkOff } from './innings';
import { battingLine, credit, pitchingLine } from './lines';
import { defense, emptyBases, offense, placeOf, scoreNow, type GameState, type Run } from './state';

type PlayFields = Pick<
    PlayEntry,
    'id' | 'inning' | 'half' | 'paId' | 'afterPitch' | 'moves' | 'errors' | 'outs' | 'score' | 'swing'
>;

function scoreRun(state: GameState, eventId: string, { runner, from, earned, chargedTo }: Advance): Run {
    const team = offense(state);
    team.runs += 1;
    team.innings[state.inning - 1] = (team.innings[state.inning - 1] ?? 0) + 1;
    credit(battingLine(team, runner.creditTo), 'r');

    const pitcherId = chargedTo ?? runner.chargedTo;
    const stated = runner.isPlaced ? false : earned;
    const line = pitchingLine(defense(state), pitcherId);
    credit(line, 'r');
    credit(line, 'er', stated === undefined ? null : Number(stated));

    const run = { eventId, from, playerId: runner.playerId, pitcherId, isEarned: stated ?? false, isStated: stated !== undefined };
    state.runs.push(run);
    return run;
}

function chargeErrors(state: GameState, positions: NonNullable<PlayEntry['errors']>): void {
    const team = defense(state);
    team.errors += positions.length;
    for (const position of positions) {
        const line = position && team.batting.get(team.fielders[position] ?? '');
        if (line) credit(line, 'e');
    }
}

/** Moves everyone and credits the outs, runs, steals and errors. Returns what the play's log entry needs. */
export function carryOut(state: GameState, event: Play, advances: Advance[]): PlayFields {
    const team = offense(state);
    const scorers = advances.filter(({ to }) => to === 4);
    rebuildPlay(state, event, advances, new Map(scorers.map((advance) => [advance, scoreRun(state, event.id, advance)])));
    state.bases = emptyBases();
    for (const { runner, to, steals, caught } of advances) {
        if (steals) credit(battingLine(team, runner.creditTo), 'sb', steals);
        if (caught) credit(battingLine(team, runner.creditTo), 'cs');
        if (to === 4) continue;
        if (to === 'out') state.outs += 1;
        // On the third out, a feed may leave two men on one base.
        else if (state.bases[to]) team.leftOnBase += 1;
        else state.bases[to] = runner;
    }
    credit(pitchingLine(defense(state)), 'outs', outsIn(advances));
    chargeErrors(state, event.errors ?? []);

    const swing =
        scorers.length > 0 && swingOf(scoreNow(state), battingSide(state.half), scorers.length, runsToWalkOff(state) <= 0);
    return {
        ...placeOf(state, event.id),
        moves: advances
            .filter(({ from, to }) => from !== to)
            .map(({ runner, from, to }) => ({ playerId: runner.playerId, from, to })),
        outs: state.outs,
        ...(!!event.errors?.length && { errors: event.errors }),
        ...(scorers.length > 0 && { score: scoreNow(state) }),
        ...(swing && { swing }),
    };
}
