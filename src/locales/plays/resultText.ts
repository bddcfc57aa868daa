import type { TFunction } from 'i18next';
import {
    isHit,
    OUTFIELD,
    RESULT_RULES,
    type BattedBall,
    type EntryOf,
    type FieldPosition,
    type Outcome,
    type PlayResult,
} from '@/domain';
import { describeErrors, describeMoves, describeRuns, isRun, type Move } from './runnerText';
import type { Sentence, Voice } from './voice';

type Result = EntryOf<'result'>;
type Phrase =
    | PlayResult
    | `${'infield' | 'bunt' | 'bloop' | 'dribbled'}_single`
    | 'ground_rule_double'
    | 'inside_the_park'
    | 'pop_out'
    | `${'ground' | 'line' | 'fly'}_double_play`
    | `strikeout_${NonNullable<Outcome['strikeThree']> | 'reached'}`;

// prettier-ignore
const RUN_PHRASES = [
    'single', 'infield_single', 'bunt_single', 'bloop_single', 'dribbled_single', 'double', 'ground_rule_double', 'triple',
    'home_run', 'inside_the_park', 'walk', 'hit_by_pitch', 'sacrifice_fly', 'sacrifice_bunt',
] as const satisfies Phrase[];

function singlePhrase({ path, manner, position }: BattedBall): Phrase {
    if (path === 'bunt') return 'bunt_single';
    if (manner === 'bloop') return 'bloop_single';
    if (!position || OUTFIELD.includes(position)) return 'single';
    return manner === 'dribbler' ? 'dribbled_single' : 'infield_single';
}

function phraseOf(result: PlayResult, { ball = {}, strikeThree, reached }: Omit<Outcome, 'result'>): Phrase {
    if (result === 'strikeout' && reached) return 'strikeout_reached';
    if (result === 'strikeout' && strikeThree) return `strikeout_${strikeThree}`;
    if (result === 'single') return singlePhrase(ball);
    if (result === 'double' && ball.manner === 'ground_rule') return 'ground_rule_double';
    if (result === 'home_run' && ball.manner === 'inside_the_park') return 'inside_the_park';
    if (result === 'fly_out' && ball.position && !OUTFIELD.includes(ball.position)) return 'pop_out';
    return result === 'double_play' && ball.path && ball.path !== 'bunt' ? `${ball.path}_double_play` : result;
}

/** Where it went. A hit is told by its gap or line where the source names one, and anything else by its fielder. */
function direction(t: TFunction, result: PlayResult, { position, place, manner }: BattedBall = {}): Record<string, string> {
    const wall = manner === 'off_wall' ? t('plays.offWall') : '';
    const fielder = position ? t(`plays.place.${position}`) : '';
    const toFielder = fielder && t('plays.toward', { place: fielder });
    if (!isHit(result)) return { place: fielder, toward: toFielder, wall };
    const isInfield = position !== undefined && !OUTFIELD.includes(position);
    if (place && !(isInfield && place.endsWith('_line'))) return { toward: t(`plays.gap.${place}`), wall };
    if (position !== 'LF' && position !== 'CF' && position !== 'RF') return { toward: toFielder, wall };
    return { toward: t(`plays.outfield.${result === 'single' && !wall ? 'shallow' : 'deep'}.${position}`), wall };
}

function errorWords(t: TFunction, position: FieldPosition | null | undefined, ball: BattedBall | undefined): string {
    const misplay = t(`plays.misplay.${ball?.misplay ?? 'any'}`);
    return position ? t('plays.error.by', { misplay, fielder: t(`plays.fielder.${position}`) }) : misplay;
}

/** A result by its name alone: "Single to right", 右前へヒット. Empty while the plate appearance goes on. */
export function describeOutcome(t: TFunction, { result, ...how }: Outcome): string {
    if (!result) return '';
    if (result === 'cut_short') return t('plays.outcome.cut_short');
    const error = errorWords(t, undefined, how.ball);
    return t(`plays.outcome.${phraseOf(result, how)}`, { ...direction(t, result, how.ball), error });
}

/** A move that the result implies, such as one base on a single. It is left out of the text. */
function goesWithoutSaying({ result, ball, moves }: Result, { from, to }: Move): boolean {
    const { batterTo, isAward } = RESULT_RULES[result];
    if (from === 0) return to === batterTo || (to === 1 && result === 'strikeout');
    if (to === 'out') {
        const isRoundTheHorn = result === 'double_play' && ball?.path !== 'line' && ball?.path !== 'fly';
        return isRoundTheHorn && from === 1 && moves.some((move) => move.from === 0 && move.to === 'out');
    }
    return (isHit(result) || !!isAward || result === 'sacrifice_bunt') && to - from === (isHit(result) ? batterTo : 1);
}

/** How many runs a hit drove in, as its name says it: "two-run", 2点; "grand slam", 満塁ホームラン. */
export function countWords(t: TFunction, rbi: number): Record<'runs' | 'homer', string> {
    const count = rbi as 1 | 2 | 3 | 4;
    return { runs: t(`plays.runs.${count}`), homer: t(`plays.homer.${count}`) };
}

/** A hit is called the go-ahead one only if it drove in every run of the play. */
function runWords(t: TFunction, { rbi = 0, swing, moves }: Result): Record<'runs' | 'homer' | 'swing', string> {
    const isSwingHis = swing && rbi === moves.filter(isRun).length;
    return { ...countWords(t, rbi), swing: isSwingHis ? t(`plays.swing.${swing}`) : '' };
}

export function describeResult(voice: Voice, entry: Result, omitBatter: boolean): Sentence[] {
    const { t, nameOf } = voice;
    const { result, ball, moves, errors = [], rbi = 0, swing } = entry;
    const phrase = phraseOf(result, entry);
    const runPhrase = rbi > 0 ? RUN_PHRASES.find((each) => each === phrase) : undefined;
    const words = { ...direction(t, result, ball), error: errorWords(t, errors[0] ?? ball?.position, ball) };
    // Japanese calls it a fielder's choice only when everyone is safe.
    const isRunnerRetired = result === 'fielders_choice' && moves.some(({ to }) => to === 'out');
    const play = runPhrase
        ? t(`plays.runResult.${runPhrase}`, { ...words, ...runWords(t, entry) })
        : t(`plays.result.${isRunnerRetired ? 'fielders_choice_out' : phrase}`, words);
    const lead = {
        text: t(`plays.lead.${omitBatter ? 'unnamed' : 'named'}`, { batter: nameOf(entry.batterId), play }),
        isRun: !!runPhrase,
    };

    const scorers = moves.filter(isRun);
    const battedIn = runPhrase ? scorers.slice(0, rbi) : [];
    const others = scorers.slice(battedIn.length);
    const told = moves.filter((move) => !goesWithoutSaying(entry, move));
    return [
        lead,
        ...(result === 'home_run' ? [] : describeRuns(voice, 'battedIn', battedIn, others.length > 0 ? undefined : swing)),
        ...describeErrors(t, errors.slice(result === 'error' ? 1 : 0)),
        ...describeRuns(voice, 'scores', others, swing),
        // After a walk-off, the other runners' moves are left out.
        ...(swing?.endsWith('walk_off') ? [] : describeMoves(voice, told, entry)),
    ];
}
