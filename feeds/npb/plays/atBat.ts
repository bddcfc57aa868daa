import {
    offense,
    RESULT_RULES,
    runsIn,
    type EventBody,
    type EventOf,
    type PitchResult,
    type PlayResult,
    type RunnerMove,
} from '@/domain';
import { isSameHalf, type Book } from './book';
import type { LineOf } from './commentary';
import { errorsIn, pathOf, rbiOf, resultsOf, runningPlayIn, thirdStrikeOf } from './outcomes';
import { battedBallOf, callOf, pitchOf } from './pitches';
import { readingsOf, type Play } from './readings';
import { alignCount, alignScore, alignSituation, occupiedBases } from './repairs';

/** A pitch after which the plate appearance goes on. */
export function writePitch(book: Book, line: LineOf<'pitch'>): void {
    const { balls, strikes } = book.state;
    const { count } = line;
    const result = callOf(line) ?? (count && (count.balls > balls ? 'ball' : undefined));
    if (!result) return book.remark(line, 'left out, since neither its words nor its code are known');

    // Where the row gives no count after it, the pitch is kept from being ball four or strike three.
    const after = count ?? {
        balls: Math.min(balls + Number(result === 'ball'), 3),
        strikes: Math.min(strikes + Number(result !== 'ball'), 2),
    };
    const isHarmless = result === 'foul' && strikes === 2 && after.strikes === 2;
    alignCount(book, line, {
        balls: Math.max(after.balls - Number(result === 'ball'), 0),
        strikes: Math.max(after.strikes - Number(result !== 'ball' && !isHarmless), 0),
    });
    book.write(line, pitchOf(line.row, result));
    if (line.told) alignScore(book, line, line.told.score);
    if (line.told) alignSituation(book, line, line.told);
}

/** With words and a code that are both unknown, a pitch that is followed by a new out was still an out. */
export function endingsOf(book: Book, line: LineOf<'pitch'>): PlayResult[] {
    // The same batter sees another pitch, as after a dropped foul fly or a call that was overturned.
    const next = book.ahead.find(({ kind }) => kind === 'pitch' || kind === 'batter' || kind === 'half');
    if (next?.kind === 'pitch' && next.number === line.number + 1 && !line.told) return [];
    const results = resultsOf(line);
    const isOut = !line.count && (line.told?.outs ?? 0) > book.state.outs && !callOf(line);
    return results.length === 0 && isOut ? ['other_out'] : results;
}

export function writeEnding(book: Book, play: Play, results: PlayResult[]): void {
    const { line } = play;
    const result = results.find((each) => readingsOf(book, play, each).next().value?.isAsTold) ?? results[0];
    if (!result) return;
    if (line.kind === 'pitch' && !line.words.includes('申告')) writeLastPitch(book, line, result);

    const { slot } = offense(book.state);
    if (!writeLikeliest(book, play, result, (moves) => resultOf(book, play, result, moves))) {
        book.mend(line, 'the play does not fit the outs and runners', { kind: 'checkpoint', slot: (slot % 9) + 1 });
    }
    settle(book, play);
}

function writeLastPitch(book: Book, line: LineOf<'pitch'>, result: PlayResult): void {
    if (result === 'strikeout') alignCount(book, line, { strikes: 2 });
    if (result === 'walk') alignCount(book, line, { balls: 3 });
    const calls: Partial<Record<PlayResult, PitchResult>> = {
        strikeout: thirdStrikeOf(line),
        walk: 'ball',
        intentional_walk: 'ball',
        hit_by_pitch: 'hbp',
    };
    const call = calls[result] ?? 'in_play';
    book.write(line, { ...pitchOf(line.row, call), ...(call === 'foul' && { bunt: true }) });
}

function resultOf(book: Book, { line, words }: Play, said: PlayResult, moves: RunnerMove[]): EventBody<EventOf<'result'>> {
    const isHit = line.kind === 'pitch' && said !== 'strikeout' && !RESULT_RULES[said].isAward;
    const ball = isHit ? battedBallOf(line, pathOf(said, line.words)) : undefined;
    const named = errorsIn(words);
    const unnamed =
        said === 'error' || /失策/.test(words) ? [ball?.position ?? null] : /打撃妨害/.test(words) ? (['C'] as const) : [];
    const errors = named.length > 0 ? named : [...unnamed];
    const result = asItTurnedOut(book, said, moves, errors.length > 0);
    return { kind: 'result', result, moves, rbi: rbiOf(result, moves, words), ball, ...(errors.length > 0 && { errors }) };
}

/** The commentary calls any grounder that is not a hit a ゴロ, whoever is out. */
function asItTurnedOut(book: Book, said: PlayResult, moves: RunnerMove[], hasError: boolean): PlayResult {
    const out = moves.filter(({ to }) => to === 'out');
    if (out.length === 3) return said === 'strikeout' ? said : 'triple_play';
    if (said === 'sacrifice_bunt' && (book.state.outs === 2 || occupiedBases(book).length === 0)) {
        return asItTurnedOut(book, 'ground_out', moves, hasError);
    }
    const isCaught = ['fly_out', 'line_out', 'foul_out'].includes(said);
    if (!isCaught && said !== 'ground_out' && said !== 'double_play') return said;
    if (isCaught && runsIn(moves) > 0 && !hasError) return 'sacrifice_fly';
    if (said === 'double_play' && out.length === 2) return said;
    if (out.some(({ from }) => from === 0)) return said === 'double_play' ? 'ground_out' : said;
    const [first] = out;
    if (!first) return hasError || occupiedBases(book).length === 0 ? 'error' : 'fielders_choice';
    const wasForced = occupiedBases(book).filter((base) => base <= first.from).length === first.from;
    // A run that counts shows that the third out was a tag.
    return wasForced && (book.state.outs < 2 || runsIn(moves) === 0) ? 'force_out' : 'fielders_choice';
}

/** A steal, a wild pitch or the like. */
export function writeRunning(book: Book, play: Play): void {
    const { line, words, told } = play;
    const kind = runningPlayIn(words);
    const errors = errorsIn(words);
    const [reading] = readingsOf(book, play);
    if (kind || reading?.moves.length) {
        const [base] =
            kind === 'pickoff' ? (reading?.moves ?? []).filter(({ to }) => to === 'out').map(({ from }) => from || undefined) : [];
        writeLikeliest(book, play, undefined, (moves) => ({
            kind: 'running',
            play: kind ?? 'other',
            moves,
            base,
            ...(errors.length > 0 && { errors }),
        }));
    } else if (!told && words) {
        book.mend(line, 'not understood, so it is kept as a note', {
            kind: 'note',
            topic: 'other',
            text: { ja: words.slice(0, 500) },
        });
    }
    settle(book, play);
}

function writeLikeliest(
    book: Book,
    play: Play,
    result: PlayResult | undefined,
    eventOf: (moves: RunnerMove[]) => EventBody
): boolean {
    const { line, told } = play;
    for (const { moves, isAsTold } of readingsOf(book, play, result)) {
        // Runs that went untold are put right first, since this play may end the game.
        const runsBefore = (told?.score?.[book.batting] ?? NaN) - runsIn(moves);
        if (isAsTold && told?.score && runsBefore > offense(book.state).runs)
            alignScore(book, line, { ...told.score, [book.batting]: runsBefore });
        if (!book.offer(eventOf(moves))) return true;
    }
    return false;
}

function settle(book: Book, { line, told }: Play): void {
    if (!told) return;
    if (isSameHalf(book.state, line.at) || book.state.status === 'final') alignScore(book, line, told.score);
    alignSituation(book, line, told);
}
