import { runsIn } from '../engine';
import { battingSide, otherSide } from '../games';
import type { Game } from '../schemas/document.schema';
import type { LogEntry, PlayEntry } from '../schemas/play.schema';
import { swingOf } from '../swings';
import { SIDES, type BySide, type Side } from '../vocabulary';
import { isFollowed, isRecent, scoreIn, type AlertCause, type GameNews } from './gameNews';

type Runs = Omit<AlertCause, 'kind' | 'audience'> & { side: Side };

const NO_SCORE = { away: 0, home: 0 };

const forBothSides = (runs: Runs): AlertCause[] => [
    { ...runs, kind: 'runs_scored', audience: runs.side },
    { ...runs, kind: 'runs_allowed', audience: otherSide(runs.side) },
];

export function scoreBefore(entry: LogEntry, log: LogEntry[]): BySide<number> {
    const scores = log.slice(0, log.indexOf(entry)).flatMap((each) => ('score' in each && each.score) || []);
    return scores.at(-1) ?? NO_SCORE;
}

const previousScoreOf = ({ previousGame }: GameNews): BySide<number> => (previousGame && scoreIn(previousGame)) ?? NO_SCORE;

const authorOf = (play: PlayEntry): string | undefined => (play.kind === 'result' ? play.batterId : play.paId);

/** Whether one change has both taken back the last scoring play and put a different one in its place. */
function replacesLastRun(play: PlayEntry, runsLost: number, { scored: { game }, previousGame }: GameNews): boolean {
    const told = previousGame?.lastScoringPlay;
    if (!told || play.id !== game.lastScoringPlay?.id) return false;
    const isNoEarlier =
        play.inning > told.inning || (play.inning === told.inning && (play.half === told.half || told.half === 'top'));
    return isNoEarlier && (runsLost > 0 || play.inning !== told.inning || authorOf(play) !== authorOf(told));
}

function* runsOfPlay(play: PlayEntry, score: BySide<number>, news: GameNews): Generator<AlertCause> {
    const { inning, half, paId, afterPitch, moves, errors, swing } = play;
    const side = battingSide(half);
    const rise = score[side] - previousScoreOf(news)[side];
    if (rise <= 0 && !replacesLastRun(play, -rise, news)) return;

    const {
        cause,
        rbi = 0,
        playerIds,
    } = play.kind === 'result' ? { cause: play.result, rbi: play.rbi, playerIds: [play.batterId] } : { cause: play.play };
    const runs: Runs = {
        side,
        score,
        playerIds,
        when: { inning, half },
        scoring: { runs: runsIn(moves), rbi, cause: rbi === 0 && errors ? 'error' : cause, swing },
        mark: [half, inning, score[side], paId, afterPitch].join('.'),
    };
    yield* forBothSides(runs);
    if (cause === 'home_run') yield { ...runs, kind: 'jp_homerun' };
}

function latestScoringHalf({ lineScore }: Game, side: Side): AlertCause['when'] {
    const inning = lineScore[side].innings.findLastIndex(Boolean) + 1;
    return inning > 0 ? { inning, half: side === 'away' ? 'top' : 'bottom' } : undefined;
}

/** Runs known only from a rise in the score, as a report or a checkpoint gives it. */
function* unexplainedRuns(before: BySide<number>, score: BySide<number>, news: GameNews): Generator<AlertCause> {
    const { game } = news.scored;
    const told = previousScoreOf(news);
    for (const side of SIDES.filter((each) => score[each] > Math.max(before[each], told[each]))) {
        const [runs, other] = [score[side] - before[side], otherSide(side)];
        const endsGame = side === 'home' && game.ending === 'walk_off' && score.home === game.homeScore;
        // When both have scored, nobody knows who led in between.
        const swing = score[other] === before[other] ? swingOf(score, side, runs, endsGame) : undefined;
        const mark = `${side}.${score[side]}@${news.revision}`;
        yield* forBothSides({ side, score, when: latestScoringHalf(game, side), scoring: { runs, rbi: 0, swing }, mark });
    }
}

export function* runCausesOf(news: GameNews, freshIds: Set<string>): Generator<AlertCause> {
    const { game, log } = news.scored;
    for (const entry of log) {
        if (!freshIds.has(entry.id) || !('score' in entry) || !entry.score) continue;
        if (entry.kind === 'gap') yield* unexplainedRuns(scoreBefore(entry, log), entry.score, news);
        else yield* runsOfPlay(entry, entry.score, news);
    }
    const isReportedLive = game.coverage !== 'pitches' && isFollowed(news) && (!game.endedAt || isRecent(game.endedAt, news.now));
    if (isReportedLive) yield* unexplainedRuns(previousScoreOf(news), scoreIn(game) ?? NO_SCORE, news);
}
