import { BASE_NAMES, BASES, batterOf, battingSide, defense, namedRunners, offense, otherSide, slotHeldBy } from '@/domain';
import type { Base, EventBody, EventOf, GameState, RunnerMove, Runners } from '@/domain';
import type { Checkpoint, GameLog } from './gameLog';
import type { Play, PlayEvent } from './liveFeed';
import type { Trip } from './runners';
import { idOf, idOrNull, inRange } from './values';

// Wherever the file says how things stood, the engine must agree. If not, something was missing or misread: say so and catch up.

type Result = EventBody<EventOf<'result'>>;

const NO_RUNNERS: Runners = { first: null, second: null, third: null };

export const baseHeldBy = (state: GameState, playerId: string | null): Base | undefined =>
    BASES.find((base) => state.bases[base]?.playerId === playerId);

export const isInHalfOf = (state: GameState, { about }: Play): boolean =>
    state.status !== 'final' && state.inning === about.inning && state.half === about.halfInning;

export function alignHalf(log: GameLog, play: Play): void {
    const { inning, halfInning: half } = play.about;
    if (!isInHalfOf(log.state, play)) log.repair(`the next play is in the ${half} of inning ${inning}`, { inning, half });
}

/** The matchup names a play's last batter and pitcher, so it says nothing of one who is replaced during it. */
export function alignMatchup(log: GameLog, play: Play): void {
    const { state } = log;
    const side = battingSide(state.half);
    const [batterId, pitcherId] = [idOf(play.matchup.batter), idOf(play.matchup.pitcher)];
    const changes = play.playEvents
        .filter(({ count }) => count?.balls || count?.strikes)
        .map(({ position }) => position?.abbreviation);

    if (!changes.includes('P') && defense(state).pitcherId !== pitcherId) {
        log.remark(`repaired: ${pitcherId} pitches, with no change announced`);
        log.add({ kind: 'substitution', side: otherSide(side), role: 'pitcher', playerId: pitcherId });
    }
    if (changes.includes('PH') || batterOf(offense(state)) === batterId) return;
    const slot = slotHeldBy(offense(state), batterId);
    if (slot) {
        log.repair(`${batterId} bats out of turn`, { slot });
    } else {
        log.remark(`repaired: ${batterId} bats, with no change announced`);
        log.add({ kind: 'substitution', side, role: 'pinch_hitter', playerId: batterId });
    }
}

export function alignCount(log: GameLog, { count }: PlayEvent): void {
    const [balls, strikes] = [inRange(count?.balls, 0, 4), inRange(count?.strikes, 0, 3)];
    if (balls === undefined || strikes === undefined || balls + strikes === 0 || log.state.appearance?.isDecided) return;
    if (balls !== log.state.balls || strikes !== log.state.strikes)
        log.repair(`the count is ${balls}-${strikes}`, { balls, strikes });
}

/** The trips as moves from where the engine has each man, once any runner that it lacks is put on his base. */
export function movesOf(log: GameLog, trips: Trip[]): RunnerMove[] {
    const { state } = log;
    return trips.map(({ playerId, move }) => {
        const chargedTo = move.chargedTo && defense(state).pitching.has(move.chargedTo) ? move.chargedTo : undefined;
        const held = baseHeldBy(state, playerId);
        const startName = BASE_NAMES[move.from - 1];
        if (!held && startName) {
            log.repair(`${playerId} runs from ${startName}`, { runners: { ...namedRunners(state.bases), [startName]: playerId } });
        }
        return { ...move, from: startName ? (held ?? move.from) : 0, chargedTo };
    });
}

/** Keeps as much of a result as the engine will take: all of it, then its outs and runs, then only the batter's fate. */
export function addResult(log: GameLog, result: Result): void {
    const objection = log.offer(result);
    if (!objection) return;
    log.repair(objection, { balls: 0, strikes: 0 });
    if (!log.offer(result)) return;

    const { state } = log;
    const moves = result.moves ?? [];
    const batter = moves.filter(({ from }) => from === 0).slice(0, 1);
    const isBatterOut = batter.every(({ to }) => to === 'out');
    const outs = moves.filter(({ from, to }) => from > 0 && to === 'out').slice(0, 3 - state.outs - Number(isBatterOut));
    const settled = [...outs, ...moves.filter(({ from, to }) => from > 0 && to === 4)];
    const kept = (base: Base): string | null => (settled.some(({ from }) => from === base) && state.bases[base]?.playerId) || null;
    log.add({ kind: 'checkpoint', runners: { first: kept(1), second: kept(2), third: kept(3) } });
    const reduced = {
        ...result,
        moves: [...settled, ...batter],
        rbi: Math.min(result.rbi ?? 0, settled.length - outs.length + Number(batter[0]?.to === 4)),
    };
    const plainResult = isBatterOut ? 'other_out' : 'error';
    if (!log.offer(reduced) || !log.offer({ ...reduced, result: plainResult })) return;

    log.add({ kind: 'checkpoint', runners: NO_RUNNERS });
    log.add({ ...result, result: plainResult, moves: batter, rbi: 0 });
}

/** Outs and runs are only ever caught up with: the plays that the engine has counted did happen. */
export function alignAfterPlay(log: GameLog, play: Play, namesRunners: boolean): void {
    const { state } = log;
    const missed: Checkpoint = {};
    const ahead = (value: number | null | undefined, ours: number, most: number): number | undefined =>
        inRange(value, ours + 1, most);
    missed.awayScore = ahead(play.result.awayScore, state.teams.away.runs, 999);
    missed.homeScore = ahead(play.result.homeScore, state.teams.home.runs, 999);

    if (isInHalfOf(state, play) && play.count?.outs !== 3) {
        const { postOnFirst, postOnSecond, postOnThird } = play.matchup;
        const runners = { first: idOrNull(postOnFirst), second: idOrNull(postOnSecond), third: idOrNull(postOnThird) };
        const ours = namedRunners(state.bases);
        missed.outs = ahead(play.count?.outs, state.outs, 2);
        if (namesRunners && BASE_NAMES.some((base) => runners[base] !== ours[base])) missed.runners = runners;
    }
    const subjects = Object.entries(missed).flatMap(([subject, value]) => (value === undefined ? [] : [subject]));
    if (subjects.length > 0) log.repair(`the play does not account for the file's ${subjects.join(' and ')}`, missed);
}
