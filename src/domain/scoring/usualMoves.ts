import { countAfter, type GameState } from '../engine';
import { RESULT_RULES } from '../results';
import type { BattedBall, EventBody, EventOf, RunnerMove } from '../schemas/event.schema';
import { OUTFIELD, type Base, type FieldPosition, type PitchResult, type PlayResult, type RunningPlay } from '../vocabulary';

export type ResultBody = EventBody<EventOf<'result'>>;
export type RunningBody = EventBody<EventOf<'running'>>;
export type PlayBody = ResultBody | RunningBody;

export type Field = Pick<GameState, 'bases' | 'outs'>;

const PATHS: Partial<Record<PlayResult, BattedBall['path']>> = {
    ground_out: 'ground',
    force_out: 'ground',
    fly_out: 'fly',
    foul_out: 'fly',
    sacrifice_fly: 'fly',
    line_out: 'line',
    sacrifice_bunt: 'bunt',
};

/** Lead runner first. */
export const occupiedBases = ({ bases }: Field): Base[] => ([3, 2, 1] as const).filter((base) => bases[base]);

const moveUp = (from: Base, bases = 1): RunnerMove => ({ from, to: Math.min(from + bases, 4) as Base | 4 });
const everyoneUp = (field: Field, bases = 1): RunnerMove[] => occupiedBases(field).map((from) => moveUp(from, bases));

/** The runners who must move when `base` is taken from behind: first, for the batter. */
function pushedFrom(field: Field, base: number): RunnerMove[] {
    const occupied = occupiedBases(field);
    return occupied
        .filter((from) => from >= base && occupied.filter((other) => other >= base && other <= from).length === from - base + 1)
        .map((from) => moveUp(from));
}

/** The runner whom a throw to this fielder is meant for. */
const THROWN_AT: Partial<Record<FieldPosition, Base>> = { C: 3, '3B': 2 };

/** The runners thrown at are out, or else the trailing ones. Those forced move up, unless the ball was caught or the side is retired. */
function cutDown(field: Field, runnersOut: number, outsMade: number, ball: BattedBall): RunnerMove[] {
    const targets = ball.path === 'ground' ? (ball.fielders ?? []).slice(1).map((position) => THROWN_AT[position]) : [];
    const retired = occupiedBases(field)
        .sort((a, b) => Number(targets.includes(a)) - Number(targets.includes(b)))
        .slice(-runnersOut);
    const goesOn = field.outs + outsMade < 3 && ball.path === 'ground';
    const others = goesOn ? pushedFrom(field, 1).filter(({ from }) => !retired.includes(from as Base)) : [];
    return [...others, ...retired.map((from): RunnerMove => ({ from, to: 'out' }))];
}

/** What the runners on base usually do on a result. */
export function usualMoves(field: Field, result: PlayResult, ball: BattedBall): RunnerMove[] {
    const occupied = occupiedBases(field);
    const { batterTo, isAward } = RESULT_RULES[result];
    if (isAward) return pushedFrom(field, 1);
    switch (result) {
        case 'ground_out':
            return field.outs < 2 ? pushedFrom(field, 1) : [];
        case 'force_out':
            return cutDown(field, 1, 1, ball);
        case 'double_play':
            return cutDown(field, 1, 2, ball);
        case 'triple_play':
            return cutDown(field, 2, 3, ball);
        case 'sacrifice_bunt':
            return pushedFrom(field, occupied.at(-1) ?? 1);
        case 'sacrifice_fly':
            return occupied.slice(0, 1).map((from) => moveUp(from, 3));
        default:
            return batterTo === 'out' ? [] : everyoneUp(field, batterTo);
    }
}

function ballOf(result: PlayResult, fielders: FieldPosition[]): BattedBall {
    const [position] = fielders;
    const isOutfield = position !== undefined && OUTFIELD.includes(position);
    const doublePlayPath = isOutfield ? 'fly' : 'ground';
    const path = result === 'double_play' || result === 'triple_play' ? doublePlayPath : PATHS[result];
    return { ...(position && { position }), ...(path && { path }), ...(fielders.length > 1 && { fielders }) };
}

/** A plate appearance's result, with the runners' usual moves. `fielders` handled the ball, in that order. */
export function proposeResult(field: Field, result: PlayResult, fielders: FieldPosition[] = []): ResultBody {
    const ball = ballOf(result, fielders);
    return {
        kind: 'result',
        result,
        moves: [...usualMoves(field, result, ball), { from: 0, to: RESULT_RULES[result].batterTo }],
        ...(Object.keys(ball).length > 0 && { ball }),
        ...(result === 'error' && { errors: [fielders.at(-1) ?? null] }),
    };
}

export const proposeReachingOnStrikeThree = (field: Field): ResultBody => ({
    kind: 'result',
    result: 'strikeout',
    moves: [...pushedFrom(field, 1), { from: 0, to: 1 }],
});

/** A play between pitches, begun by the runner on `base`. */
export function proposeRunning(field: Field, play: RunningPlay, base: Base): RunningBody {
    switch (play) {
        case 'pickoff_throw':
            return { kind: 'running', play, base };
        case 'pickoff':
            return { kind: 'running', play, base, moves: [{ from: base, to: 'out' }] };
        case 'caught_stealing':
            return { kind: 'running', play, moves: [{ from: base, to: 'out' }] };
        case 'wild_pitch':
        case 'passed_ball':
        case 'balk':
            return { kind: 'running', play, moves: everyoneUp(field) };
        case 'error':
            return { kind: 'running', play, moves: everyoneUp(field), errors: [null] };
        default:
            return { kind: 'running', play, moves: pushedFrom(field, base) };
    }
}

/** The result that a pitch brings with it: ball four, strike three or a hit batter. */
export function resultOfPitch(state: GameState, pitch: PitchResult, isBunt = false): PlayResult | null {
    if (pitch === 'hbp') return 'hit_by_pitch';
    const { balls, strikes } = countAfter(state, pitch, isBunt);
    if (balls === 4) return 'walk';
    return strikes === 3 ? 'strikeout' : null;
}

const outsIn = ({ moves = [] }: PlayBody): RunnerMove[] => moves.filter(({ to }) => to === 'out');
const scores = ({ moves = [] }: PlayBody): boolean => moves.some(({ to }) => to === 4);

// prettier-ignore
const FIELDED: PlayResult[] = [
    'ground_out', 'force_out', 'fielders_choice', 'fly_out', 'line_out', 'foul_out', 'sacrifice_fly', 'double_play', 'triple_play',
];

/** What a fielded ball is called, now that its moves have changed. A run on a catch makes it a sacrifice (rule 9.08(d)). */
function resultAfter(field: Field, was: ResultBody, play: ResultBody): PlayResult {
    const { result, ball } = play;
    const outs = outsIn(play);
    const isCaught = ball?.path === 'fly' || ball?.path === 'line';
    // While the run stands, so does his own word on the sacrifice.
    if (isCaught && scores(play) && field.outs < 2 && (result === 'sacrifice_fly' || !scores(was))) return 'sacrifice_fly';
    if (outs.length > 1) return outs.length === 2 ? 'double_play' : 'triple_play';
    // The engine takes a double play whose last out was lost to an error.
    if (result === 'double_play' && play.errors?.length) return result;
    if (isCaught) return result === 'foul_out' ? result : ball.path === 'line' ? 'line_out' : 'fly_out';
    const [out] = outs;
    if (out?.from === 0) return 'ground_out';
    if (occupiedBases(field).length === 0) return result;
    return pushedFrom(field, 1).some(({ from }) => from === out?.from) ? 'force_out' : 'fielders_choice';
}

/** Sends one man to another end, and renames a fielded ball to fit: a ground out with a second out is a double play. */
export function withMove(field: Field, given: PlayBody, move: RunnerMove): PlayBody {
    const batter: RunnerMove[] = given.kind === 'result' ? [{ from: 0, to: RESULT_RULES[given.result].batterTo }] : [];
    const byBase = new Map([...batter, ...(given.moves ?? []), move].map((each) => [each.from, each]));
    const moves = [...byBase.values()].filter(({ from, to }) => from !== to).sort((a, b) => b.from - a.from);
    if (given.kind === 'running') return { ...given, moves };

    // His count of runs batted in was for the old moves.
    const { rbi: _, ...play } = { ...given, moves };
    if (!FIELDED.includes(play.result)) return play;
    // A third out takes back the advances that were only proposed. He can still send home a man who beat a tag.
    if (move.to === 'out' && field.outs + outsIn(play).length === 3 && play.ball?.path === 'ground') {
        play.moves = moves.filter(({ from, to }) => from === 0 || to === 'out');
    }
    return { ...play, result: resultAfter(field, given, play) };
}

/** Whether the runners' moves are in doubt, so that the scorer should see them before the play is saved. */
export function needsRunnerCheck(field: Field, play: PlayBody): boolean {
    const runners = occupiedBases(field).length;
    if (play.kind === 'running') {
        return play.play === 'error' || play.play === 'other' || (runners > 1 && ['wild_pitch', 'passed_ball'].includes(play.play));
    }
    const isThirdOut = field.outs === 2 && RESULT_RULES[play.result].batterTo === 'out';
    return runners > 0 && play.result !== 'home_run' && !isThirdOut;
}

/** A feed may leave unsaid the moves of a home run, an award or a balk. */
export function withMovesSpelledOut(field: Field, play: PlayBody): PlayBody {
    if (play.kind === 'running')
        return play.play === 'balk' && !play.moves ? { ...play, ...proposeRunning(field, 'balk', 1) } : play;
    if (play.result !== 'home_run' && !RESULT_RULES[play.result].isAward) return play;
    const usual = proposeResult(field, play.result).moves ?? [];
    return { ...play, moves: usual.map((move) => play.moves?.find(({ from }) => from === move.from) ?? move) };
}
