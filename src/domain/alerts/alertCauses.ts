import { battingSide, isUnderWay, isUpcoming, otherSide, runnerSituation } from '../games';
import { japanDate, japanMidnight } from '../japanTime';
import { isComplete } from '../results';
import type { AlertScene } from '../schemas/alert.schema';
import type { Game, ScoredGame } from '../schemas/document.schema';
import type { GameEvent } from '../schemas/event.schema';
import { SIDES, type Side } from '../vocabulary';

export const ALERT_LIFE_MS = 10 * 60_000;
const CURRENT_MS = 12 * 3_600_000;
const PROGRESS_INNINGS = 3;

export interface GameNews {
    scored: ScoredGame;
    previousGame: Game | null;
    /** Those that are new or replaced. */
    events: GameEvent[];
    now: number;
}

export interface AlertCause extends Pick<AlertScene, 'score' | 'when'> {
    kind:
        | 'game_start'
        | 'game_result'
        | 'progress'
        | 'chance'
        | 'runs_scored'
        | 'runs_allowed'
        | 'pitching_change'
        | 'lineup'
        | 'probable_starters'
        | 'jp_starter'
        | 'jp_at_bat'
        | 'jp_homerun';
    /** Tells it from others of its kind by what happened, not by event id, so that a corrected play is not told twice. */
    mark?: string;
    /** Whose fans it is for; both sides' if left out. */
    side?: Side;
    playerIds?: string[];
}

const isRecent = (instant: string, now: number): boolean => now - Date.parse(instant) <= ALERT_LIFE_MS;
const startOf = (game: Game): number => (game.startTime ? Date.parse(game.startTime) : japanMidnight(game.date) + CURRENT_MS);
const isCurrent = (game: Game, now: number): boolean =>
    Math.abs(now - startOf(game)) <= CURRENT_MS || game.resumeDates.includes(japanDate(now));
const scoreNow = ({ awayScore: away, homeScore: home }: Game): AlertCause['score'] =>
    away === null || home === null ? undefined : { away, home };

/** An event with no time is news only in a game of today that was already being followed, and has not come whole. */
function freshEvents({ scored: { game }, previousGame, events, now }: GameNews): GameEvent[] {
    const isFollowed = previousGame !== null && (game.status !== 'final' || isUnderWay(previousGame)) && isCurrent(game, now);
    return events.filter(({ at }) => (at ? isRecent(at, now) : isFollowed));
}

function* beforePlay({ scored: { game }, previousGame, now }: GameNews, fresh: GameEvent[]): Generator<AlertCause> {
    const probables = SIDES.flatMap((side) => game.probableStarters[side] ?? []);
    const isNamed = SIDES.some(
        (side) => game.probableStarters[side] && game.probableStarters[side] !== previousGame?.probableStarters[side]
    );
    if (isNamed && isUpcoming(game) && startOf(game) > now)
        yield { kind: 'probable_starters', mark: probables.join(), playerIds: probables };
    if (game.status === 'final' || (game.inning ?? 0) > 1 || (previousGame && !isUpcoming(previousGame))) return;
    for (const event of fresh) {
        if (event.kind !== 'lineup') continue;
        yield { kind: 'lineup', side: event.side, playerIds: event.batters.map(({ playerId }) => playerId) };
        yield { kind: 'jp_starter', mark: event.pitcherId, playerIds: [event.pitcherId] };
    }
}

function* plays({ scored: { log, plateAppearances } }: GameNews, freshIds: Set<string>): Generator<AlertCause> {
    for (const entry of log.filter(({ id }) => freshIds.has(id))) {
        const when = { inning: entry.inning, half: entry.half };
        if (entry.kind === 'substitution' && entry.role === 'pitcher') {
            yield { kind: 'pitching_change', mark: entry.playerId, when, playerIds: [entry.playerId] };
        }
        if (!('score' in entry) || !entry.score) continue;
        const side = battingSide(entry.half);
        const run = {
            mark: `${entry.half}${entry.inning}.${entry.score[side]}`,
            when,
            score: entry.score,
            playerIds: entry.kind === 'result' ? [entry.batterId] : [],
        };
        yield { ...run, kind: 'runs_scored', side };
        yield { ...run, kind: 'runs_allowed', side: otherSide(side) };
        if (entry.kind === 'result' && entry.result === 'home_run') {
            yield { ...run, kind: 'jp_homerun', mark: `${plateAppearances.find(({ id }) => id === entry.paId)?.seq}` };
        }
    }
}

/** These invite the fan to watch, so they are told only while they still hold. */
function* situation({ scored: { game, plateAppearances }, previousGame }: GameNews): Generator<AlertCause> {
    const { inning, half, matchup } = game;
    if (game.status !== 'live' || !inning || !half || !matchup) return;
    const moment = { when: { inning, half }, score: scoreNow(game) };
    const finished = inning - 1;
    if (finished > 0 && finished % PROGRESS_INNINGS === 0 && half === 'top' && previousGame?.inning !== inning) {
        yield { ...moment, kind: 'progress', mark: `${finished}` };
    }
    const atBat = { ...moment, playerIds: [matchup.batterId] };
    if (runnerSituation(game.runners) === 'scoring')
        yield { ...atBat, kind: 'chance', mark: `${half}${inning}`, side: battingSide(half) };
    const appearances = plateAppearances.filter(({ batterId, result }) => batterId === matchup.batterId && isComplete(result));
    yield { ...atBat, kind: 'jp_at_bat', mark: `${matchup.batterId}.${appearances.length}` };
}

/** Whether this change ends a game of today that was being followed. Where the feed gives no time, that is when it ended. */
export const isSeenToEnd = ({ scored: { game }, previousGame, now }: GameNews): boolean =>
    game.status === 'final' && previousGame !== null && previousGame.status !== 'final' && isCurrent(game, now);

/** What a change to a game is worth telling. An old game gives nothing. */
export function* alertCausesOf(news: GameNews): Generator<AlertCause> {
    const { scored, previousGame, now } = news;
    const { game, pitches } = scored;
    const fresh = freshEvents(news);
    const freshIds = new Set(fresh.map(({ id }) => id));
    const isFollowed = previousGame !== null && isCurrent(game, now);

    yield* beforePlay(news, fresh);
    const hasJustBegun = pitches[0] ? freshIds.has(pitches[0].id) : isFollowed && isUpcoming(previousGame);
    if (game.status === 'live' && hasJustBegun) yield { kind: 'game_start' };
    yield* plays(news, freshIds);
    if (fresh.length > 0) yield* situation(news);
    const hasNewEnd = game.status === 'final' && previousGame?.status !== 'final' && fresh.length > 0;
    if ((hasNewEnd || isSeenToEnd(news)) && (!game.endedAt || isRecent(game.endedAt, now)))
        yield { kind: 'game_result', score: scoreNow(game) };
}
