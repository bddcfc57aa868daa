import { BASES, batterOf, defense, HANDS, offense } from '@/domain';
import type { EventBody, EventOf, RunnerMove, RunningPlay } from '@/domain';
import { actionOf, reviewOf } from './actions';
import type { GameLog } from './gameLog';
import type { LiveFeed, Play, PlayEvent, RunnerRow } from './liveFeed';
import { battedBallOf, callCodeOf, deliveryOf } from './pitches';
import type { Delivery } from './pitches';
import { addResult, alignCount, alignMatchup, isInHalfOf, movesOf } from './repairs';
import { inferredResultOf, isKnownResult, mannerOf, namedResultOf, runningPlayOf } from './results';
import { errorsOf, fielderBlamedBy, fieldersOf, misplayOf, tripsOf } from './runners';
import { idOf, inRange, instantOf, oneOf } from './values';

/** One of a play's events, with the runner rows that happened on it. */
interface Moment {
    event: PlayEvent;
    delivery: Delivery | undefined;
    rows: RunnerRow[];
}

const unlessEmpty = <Item>(items: Item[], most: number): Item[] | undefined =>
    items.length > 0 ? items.slice(0, most) : undefined;

function momentsOf(log: GameLog, play: Play): Moment[] {
    // Times can be out of order; `index` never is.
    const events =
        play.playEvents.length > 0 ? [...play.playEvents].sort((a, b) => a.index - b.index) : [{ index: 0, details: {} }];
    const moments = events.map((event): Moment => ({
        event,
        delivery: deliveryOf(event, (what) => log.reportUnknown(what)),
        rows: [],
    }));
    for (const row of play.runners) {
        if (/^runner_placed$|_substitution$/.test(row.details.eventType ?? '') && !row.movement.start) continue;
        (moments.findLast(({ event }) => event.index <= row.details.playIndex) ?? moments[0])?.rows.push(row);
    }
    return moments;
}

function isDecisive({ event, delivery }: Moment): boolean {
    const endsAppearance = delivery?.kind === 'pitch' && (delivery.result === 'in_play' || delivery.result === 'hbp');
    return endsAppearance || (delivery !== undefined && (event.count?.balls === 4 || event.count?.strikes === 3));
}

function addDelivery(log: GameLog, play: Play, event: PlayEvent, delivery: Delivery): void {
    const { state } = log;
    const { batter, pitcher, batSide, pitchHand } = play.matchup;
    alignMatchup(log, play);
    const isMatchup = batterOf(offense(state)) === idOf(batter) && defense(state).pitcherId === idOf(pitcher);
    const body = { ...delivery };
    if (body.kind === 'pitch' && isMatchup) {
        Object.assign(body, { batSide: oneOf(HANDS, batSide?.code), pitchHand: oneOf(HANDS, pitchHand?.code) });
    }
    if (body.kind === 'call' && body.reason === 'other' && play.result.eventType === 'intent_walk') body.reason = 'intentional';

    const objection = log.offer(body);
    if (objection) {
        // The umpires lost count.
        log.repair(objection, { balls: Math.min(state.balls, 3), strikes: Math.min(state.strikes, 2) });
        log.add(body);
    }
    alignCount(log, event);
}

/** Steals and being caught are said only where they differ from what the engine assumes of that kind of play. */
function plainly(moves: RunnerMove[], play?: RunningPlay): RunnerMove[] | undefined {
    const said = moves.map(({ steals, caught, ...move }) => ({
        ...move,
        ...((steals || play === 'steal') && { steals }),
        ...((caught || play === 'caught_stealing') && { caught }),
    }));
    return unlessEmpty(said, 4);
}

function runningOf(log: GameLog, play: Play, { event, rows }: Moment): EventBody<EventOf<'running'>> | undefined {
    const { eventType, description } = event.details;
    const announced = runningPlayOf(eventType);
    const trips = tripsOf(rows).filter(({ move }) => move.from > 0);
    const errors = errorsOf(rows);
    const isCreditedElsewhere = errorsOf(play.runners).length > 0 && !description?.includes('foul');
    if (announced === 'error' && errors.length === 0 && !isCreditedElsewhere) errors.push(fielderBlamedBy(event));

    if (trips.length + errors.length > 0) {
        const codes = rows.map(({ details }) => details.eventType);
        const named = announced ?? codes.map(runningPlayOf).find(Boolean);
        if (!named) log.reportUnknown(`running play "${codes[0]}"`);
        const kind = named ?? 'other';
        return { kind: 'running', play: kind, moves: plainly(movesOf(log, trips), kind) ?? [], errors: unlessEmpty(errors, 9) };
    }
    if (event.type !== 'pickoff') return undefined;
    // "+1" is the catcher's throw.
    return { kind: 'running', play: 'pickoff_throw', base: oneOf(BASES, Number(callCodeOf(event))) };
}

function resultOf(
    log: GameLog,
    play: Play,
    rows: RunnerRow[],
    lastPitch: PlayEvent | undefined
): EventBody<EventOf<'result'>> | undefined {
    const trips = tripsOf(rows);
    const batterTo = trips.find(({ move }) => move.from === 0)?.move.to;
    const errors = errorsOf(rows);
    const isFieldOut = play.result.eventType === 'field_out';
    const named = namedResultOf(play);
    // A play still going on can carry a provisional result.
    if (!batterTo && !((named || isFieldOut) && play.about.isComplete)) return undefined;

    const result = named ?? inferredResultOf(play, lastPitch, batterTo ?? 'out', errors.length > 0);
    if (result === 'interference' && errors.length === 0) errors.push(play.result.eventType === 'catcher_interf' ? 'C' : null);
    alignMatchup(log, play);
    const ball = lastPitch && battedBallOf(lastPitch, result === 'home_run');
    return {
        kind: 'result',
        at: instantOf(play.about.endTime) ?? log.time,
        result,
        moves: plainly(movesOf(log, trips)),
        rbi: inRange(play.result.rbi, 0, 4),
        ball: ball && {
            ...ball,
            fielders: unlessEmpty(fieldersOf(rows), 12),
            manner: mannerOf(play),
            misplay: result === 'error' ? misplayOf(rows) : undefined,
        },
        errors: unlessEmpty(errors, 9),
    };
}

/** Takes from the moments the rows that belong to the result, and says at which moment it comes. */
function splitOffResult(moments: Moment[]): { at: Moment | undefined; rows: RunnerRow[] } {
    const last = moments.findLast(({ delivery }) => delivery);
    if (last && isDecisive(last)) {
        return { at: last, rows: moments.slice(moments.indexOf(last)).flatMap((moment) => moment.rows.splice(0)) };
    }
    // With no deciding pitch, as in a declared walk, its rows hang on whatever came last, which may have rows of its own.
    const at = moments.findLast(({ rows }) => rows.some(({ movement }) => !movement.start)) ?? moments.at(-1);
    const isOwn = ({ details, movement }: RunnerRow): boolean => !!movement.start && !!runningPlayOf(details.eventType);
    if (!at || !tripsOf(at.rows).some(({ move }) => move.from === 0)) return { at, rows: [] };
    const rows = at.rows.filter((row) => at.delivery || !isOwn(row));
    at.rows = at.rows.filter((row) => !rows.includes(row));
    return { at, rows };
}

/** Adds one of the file's plays: a plate appearance, or as much of one as came before the third out. */
export function addPlay(log: GameLog, play: Play, feed: LiveFeed, beforeEvent: (time: string | undefined) => void): void {
    const add = (body: EventBody | undefined): void => body && log.add(body);
    const { eventType } = play.result;
    if (play.about.isComplete && eventType && !isKnownResult(eventType)) log.reportUnknown(`result "${eventType}"`);

    const moments = momentsOf(log, play);
    const ending = splitOffResult(moments);
    const lastPitch = moments.findLast(({ delivery }) => delivery)?.event;
    let hasEnded = false;
    for (const moment of moments) {
        const { event, delivery } = moment;
        beforeEvent(instantOf(event.startTime));
        const isOn = !hasEnded && isInHalfOf(log.state, play);
        if (delivery && isOn) addDelivery(log, play, event, delivery);
        if (!delivery) add(actionOf(log, event, feed));
        add(reviewOf(log.state, event.reviewDetails));
        if (isOn) add(runningOf(log, play, moment));
        if (moment !== ending.at) continue;

        add(reviewOf(log.state, play.reviewDetails));
        if (!isInHalfOf(log.state, play)) continue;
        const result = resultOf(log, play, ending.rows, lastPitch);
        if (result) addResult(log, result);
        else if (play.about.isComplete)
            add(runningOf(log, play, { ...moment, event: { index: event.index, details: {} }, rows: ending.rows }));
        hasEnded = true;
    }
}
