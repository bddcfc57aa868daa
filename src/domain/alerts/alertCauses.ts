import { battingSide, isCalledOff, isUpcoming, runnerSituation } from '../games';
import { isComplete } from '../results';
import type { GameEvent } from '../schemas/event.schema';
import { SIDES } from '../vocabulary';
import {
    freshEvents,
    hasSameScore,
    isCurrent,
    isFollowed,
    isRecent,
    isSeenToEnd,
    scoreIn,
    startOf,
    wasYetToStart,
} from './gameNews';
import type { AlertCause, GameNews } from './gameNews';
import { runCausesOf, scoreBefore } from './runCauses';

const PROGRESS_INNINGS = 3;

/** Starters and lineups are told at any time before the game is under way, however long ago they were announced. */
function* beforePlay(news: GameNews, fresh: GameEvent[]): Generator<AlertCause> {
    const { game, lineup } = news.scored;
    const probables = SIDES.flatMap((side) => game.probableStarters[side] ?? []);
    if (probables.length > 0 && isUpcoming(game) && startOf(game) > news.now) {
        yield { kind: 'probable_starters', mark: probables.join(), playerIds: probables };
    }
    const isEarly = wasYetToStart(news) && (isUpcoming(game) || (game.status === 'live' && game.inning === 1));
    if (!isEarly || !(isCurrent(game, news.now) || fresh.some(({ kind }) => kind === 'lineup'))) return;
    for (const side of SIDES) {
        const nine = lineup.filter((entry) => entry.side === side && entry.isStarter && entry.order !== null);
        const starterId = game.probableStarters[side];
        if (nine.length < 9 || !starterId) continue;
        yield { kind: 'lineup', side, audience: side, playerIds: nine.map(({ playerId }) => playerId) };
        yield { kind: 'jp_starter', side, mark: starterId, playerIds: [starterId] };
    }
}

function hasJustBegun(news: GameNews, freshIds: Set<string>): boolean {
    const { game, pitches } = news.scored;
    if (game.status !== 'live') return false;
    if (pitches[0] && freshIds.has(pitches[0].id)) return true;
    const isReportedLive = pitches.length === 0 && news.previousGame !== null;
    return wasYetToStart(news) && isCurrent(game, news.now) && (game.inning === 1 || isReportedLive);
}

function* pitchingChanges({ scored: { log } }: GameNews, freshIds: Set<string>): Generator<AlertCause> {
    for (const entry of log) {
        if (entry.kind !== 'substitution' || entry.role !== 'pitcher' || !freshIds.has(entry.id)) continue;
        const { side, playerId, replacedId, inning, half } = entry;
        const playerIds = replacedId ? [playerId, replacedId] : [playerId];
        const moment = inning > 0 && { when: { inning, half }, score: scoreBefore(entry, log) };
        yield { ...moment, kind: 'pitching_change', side, mark: playerId, playerIds };
    }
}

/** Progress, chances and at-bats are told only while they describe the game as it stands. */
function* situation({ scored: { game, plateAppearances }, previousGame }: GameNews): Generator<AlertCause> {
    const { inning, half, matchup } = game;
    if (game.status !== 'live' || !inning || !half) return;
    const moment = { when: { inning, half }, score: scoreIn(game) };
    const finished = inning - 1;
    if (finished > 0 && finished % PROGRESS_INNINGS === 0 && previousGame?.inning !== inning) {
        yield { ...moment, kind: 'progress', mark: `${finished}` };
    }
    if (!matchup) return;
    const side = battingSide(half);
    const atBat = { ...moment, side, playerIds: [matchup.batterId] };
    if (runnerSituation(game.runners) === 'scoring') yield { ...atBat, kind: 'chance', mark: `${half}${inning}`, audience: side };
    const appearances = plateAppearances.filter(({ batterId, result }) => batterId === matchup.batterId && isComplete(result));
    yield { ...atBat, kind: 'jp_at_bat', mark: `${matchup.batterId}.${appearances.length}` };
}

/** Told at the final, and again whenever a correction changes its score. */
function* result(news: GameNews, fresh: GameEvent[]): Generator<AlertCause> {
    const { scored, previousGame, revision, now } = news;
    const { game } = scored;
    if (game.status !== 'final') return;
    const final = { kind: 'game_result', score: scoreIn(game) } as const;
    if (previousGame?.status === 'final') {
        if (isCurrent(game, now) && !hasSameScore(game, previousGame)) yield { ...final, mark: `@${revision}` };
    } else if ((!game.endedAt || isRecent(game.endedAt, now)) && (isSeenToEnd(news) || fresh.length > 0)) {
        yield { ...final, mark: [game.awayScore, game.homeScore, game.inning].join('.') };
    }
}

/** What a change to a game is worth telling. An old game, or one that is called off, gives nothing. */
export function* alertCausesOf(news: GameNews): Generator<AlertCause> {
    if (isCalledOff(news.scored.game)) return;
    const fresh = freshEvents(news);
    const freshIds = new Set(fresh.map(({ id }) => id));

    yield* beforePlay(news, fresh);
    if (hasJustBegun(news, freshIds)) yield { kind: 'game_start' };
    yield* pitchingChanges(news, freshIds);
    yield* runCausesOf(news, freshIds);
    if (fresh.length > 0 || (news.scored.game.coverage !== 'pitches' && isFollowed(news))) yield* situation(news);
    yield* result(news, fresh);
}
