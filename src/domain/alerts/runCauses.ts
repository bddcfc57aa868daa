import { battingSide, otherSide, scoreOf } from '../games';
import type { Game } from '../schemas/document.schema';
import type { EntryOf, PlayEntry } from '../schemas/play.schema';
import { swingOf } from '../swings';
import { SIDES, type Side } from '../vocabulary';
import { isFollowed, isRecent, scoreIn, type AlertCause, type GameNews } from './gameNews';

type Runs = Omit<AlertCause, 'kind' | 'audience'> & { side: Side };

const forBothSides = (runs: Runs): AlertCause[] => [
    { ...runs, kind: 'runs_scored', audience: runs.side },
    { ...runs, kind: 'runs_allowed', audience: otherSide(runs.side) },
];

const authorOf = (play: PlayEntry): string | undefined => (play.kind === 'result' ? play.batterId : play.paId);

/** Runs that were on the board already are news only where another man's play has taken the place of the one that was told. */
function isNews(entry: PlayEntry | EntryOf<'gap'>, runs: number, { scored: { game }, previousGame }: GameNews): boolean {
    const runsBefore = (previousGame && scoreOf(previousGame, battingSide(entry.half))) ?? 0;
    if (runs > runsBefore) return true;
    const told = previousGame?.lastScoringPlay;
    if (!told || entry.kind === 'gap' || entry.id !== game.lastScoringPlay?.id) return false;
    const isInItsPlace =
        entry.inning > told.inning || (entry.inning === told.inning && (entry.half === told.half || told.half === 'top'));
    return isInItsPlace && (runs < runsBefore || entry.inning !== told.inning || authorOf(entry) !== authorOf(told));
}

function* loggedRuns(news: GameNews, freshIds: Set<string>): Generator<AlertCause> {
    for (const entry of news.scored.log) {
        if (!freshIds.has(entry.id) || !('score' in entry) || !entry.score) continue;
        const { inning, half, score, paId, afterPitch } = entry;
        const side = battingSide(half);
        if (!isNews(entry, score[side], news)) continue;

        const runs: Runs = { side, score, when: { inning, half }, mark: [half, inning, score[side], paId, afterPitch].join('.') };
        if (entry.kind !== 'gap') {
            const count = entry.moves.filter(({ to }) => to === 4).length;
            const cause = entry.kind === 'result' ? entry.result : entry.play;
            const rbi = (entry.kind === 'result' && entry.rbi) || 0;
            runs.scoring = { runs: count, rbi, cause: rbi === 0 && entry.errors ? 'error' : cause, swing: entry.swing };
        }
        if (entry.kind === 'result') runs.playerIds = [entry.batterId];
        yield* forBothSides(runs);
        if (entry.kind === 'result' && entry.result === 'home_run') yield { ...runs, kind: 'jp_homerun' };
    }
}

function latestScoringHalf({ lineScore }: Game, side: Side): AlertCause['when'] {
    const inning = lineScore[side].innings.findLastIndex(Boolean) + 1;
    return inning > 0 ? { inning, half: side === 'away' ? 'top' : 'bottom' } : undefined;
}

/** With no plays, a run is a score that has risen. */
function* reportedRuns(news: GameNews): Generator<AlertCause> {
    const { scored, previousGame, now } = news;
    const { game } = scored;
    const score = scoreIn(game);
    if (!score || !previousGame || !isFollowed(news) || (game.endedAt && !isRecent(game.endedAt, now))) return;

    const rise = (side: Side): number => score[side] - (scoreOf(previousGame, side) ?? 0);
    for (const side of SIDES.filter((each) => rise(each) > 0)) {
        const runs = rise(side);
        const endsGame = side === 'home' && game.ending === 'walk_off';
        // When both have scored, nobody knows who led in between.
        const swing = rise(otherSide(side)) === 0 ? swingOf(score, side, runs, endsGame) : undefined;
        const when = latestScoringHalf(game, side);
        yield* forBothSides({ side, score, when, scoring: { runs, rbi: 0, swing }, mark: `${score[side]}@${now}` });
    }
}

export const runCausesOf = (news: GameNews, freshIds: Set<string>): Iterable<AlertCause> =>
    news.scored.game.coverage === 'pitches' ? loggedRuns(news, freshIds) : reportedRuns(news);
