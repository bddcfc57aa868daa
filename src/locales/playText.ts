import type { TFunction } from 'i18next';
import type { EntryOf, FieldPosition, LogEntry, Outcome, PlayEntry, PlayResult, Wording } from '@/domain';

/** What it takes to put a play into the fan's language. */
export interface Voice {
    t: TFunction;
    nameOf: (playerId: string) => string;
    wording: (wording: Wording | undefined) => string;
}

type Move = PlayEntry['moves'][number];
type Phrase =
    | PlayResult
    | 'infield_single'
    | 'bunt_single'
    | 'pop_out'
    | 'ground_double_play'
    | `strikeout_${NonNullable<Outcome['strikeThree']> | 'reached'}`;

const OUTFIELD: FieldPosition[] = ['LF', 'CF', 'RF'];
/** The base that a result's own words already give the batter; any other result implies first, or an out. */
const IMPLIED_BASE: Partial<Record<PlayResult, number>> = { double: 2, triple: 3 };
const HITS_FOR_BASES: PlayResult[] = ['single', 'double', 'triple'];

function phraseOf(result: PlayResult, { ball, strikeThree, reached }: Omit<Outcome, 'result'>): Phrase {
    const isInfield = ball?.position !== undefined && !OUTFIELD.includes(ball.position);
    if (result === 'strikeout' && reached) return 'strikeout_reached';
    if (result === 'strikeout' && strikeThree) return `strikeout_${strikeThree}`;
    if (result === 'single' && ball?.path === 'bunt') return 'bunt_single';
    if (result === 'single' && isInfield) return 'infield_single';
    if (result === 'fly_out' && isInfield) return 'pop_out';
    return result === 'double_play' && ball?.path === 'ground' ? 'ground_double_play' : result;
}

function direction(t: TFunction, position: FieldPosition | undefined): { place: string; toward: string } {
    if (!position) return { place: '', toward: '' };
    const place = t(`plays.place.${position}`);
    return { place, toward: t('plays.toward', { place }) };
}

/** A result by its name alone: "Single to right", ライトへのヒット. Empty while the plate appearance goes on. */
export function describeOutcome(t: TFunction, { result, ...how }: Outcome): string {
    if (!result) return '';
    return t(`plays.outcome.${result === 'cut_short' ? result : phraseOf(result, how)}`, direction(t, how.ball?.position));
}

const errorBy = (t: TFunction, position: FieldPosition | null | undefined): string =>
    position ? t('plays.error.by', { fielder: t(`plays.fielder.${position}`) }) : t('plays.error.unknown');

function listNames({ t, nameOf }: Voice, moves: Move[]): string {
    const names = moves.map(({ playerId }) => nameOf(playerId));
    const last = names.pop() ?? '';
    return names.length > 0 ? t('plays.names.last', { others: names.join(t('plays.names.separator')), last }) : last;
}

/** Runs first, since that is what a fan wants to know, then outs, then who moved up. */
function describeMoves(voice: Voice, moves: Move[]): string[] {
    const { t, nameOf } = voice;
    const scorers = moves.filter(({ to }) => to === 4);
    const runs = scorers.length > 0 ? [t('plays.move.scores', { count: scorers.length, runners: listNames(voice, scorers) })] : [];
    const outs = moves.filter(({ to }) => to === 'out').map(({ playerId }) => t('plays.move.out', { runner: nameOf(playerId) }));
    const advances = moves.flatMap(({ playerId, from, to }) =>
        to === 'out' || to === 4 || to === from
            ? []
            : t('plays.move.advances', { runner: nameOf(playerId), base: t(`plays.base.${to}`) })
    );
    return [[...runs, ...advances].join(t('plays.betweenClauses')), ...outs];
}

function describeResult(voice: Voice, entry: EntryOf<'result'>): string[] {
    const { t, nameOf } = voice;
    const { result, moves, errors = [] } = entry;
    const phrase = phraseOf(result, entry);
    const runs = moves.filter(({ to }) => to === 4).length;
    const words = { batter: nameOf(entry.batterId), error: errorBy(t, errors[0]), ...direction(t, entry.ball?.position) };
    const goesUnsaid = ({ from, to }: Move): boolean =>
        from === 0 &&
        (to === 'out' ? !HITS_FOR_BASES.includes(result) : result === 'home_run' || to === (IMPLIED_BASE[result] ?? 1));

    let lead: string = t(`plays.result.${phrase}`, words);
    if (phrase === 'home_run' && (runs === 2 || runs === 3 || runs === 4)) lead = t(`plays.homeRun.${runs}`, words);
    const isCleanScoringHit = runs > 0 && errors.length === 0;
    if (isCleanScoringHit && (phrase === 'single' || phrase === 'infield_single' || phrase === 'double' || phrase === 'triple')) {
        lead = t(`plays.scoringHit.${phrase}`, words);
    }
    const isForcedIn = runs > 0 && [1, 2, 3].every((base) => moves.some(({ from }) => from === base));
    if (isForcedIn && (phrase === 'walk' || phrase === 'hit_by_pitch')) lead = t(`plays.forcedIn.${phrase}`, words);
    const told = moves.filter((move) => !goesUnsaid(move));
    return [lead, ...describeErrors(t, errors.slice(result === 'error' ? 1 : 0)), ...describeMoves(voice, told)];
}

const describeErrors = (t: TFunction, errors: (FieldPosition | null)[]): string[] =>
    errors.map((position) =>
        position ? t('plays.error.charged', { fielder: t(`plays.fielder.${position}`) }) : t('plays.error.uncharged')
    );

/** A move that the running play itself names, such as a steal; null for one that merely came of it. */
function describeRunner({ t, nameOf }: Voice, { play, errors }: EntryOf<'running'>, { playerId, from, to }: Move): string | null {
    const runner = nameOf(playerId);
    if (from === 0 || from === to) return null;
    if (to === 'out') {
        if (play === 'pickoff') return t('plays.move.pickedOff', { runner, base: t(`plays.base.${from}`) });
        return play === 'caught_stealing' ? t('plays.move.caught', { runner }) : null;
    }
    return play === 'steal' && !errors?.length && to === from + 1
        ? t('plays.move.steals', { runner, base: t(`plays.base.${to}`) })
        : null;
}

function describeRunning(voice: Voice, entry: EntryOf<'running'>): string[] {
    const { t } = voice;
    const { play, base, moves, errors = [] } = entry;
    const named = moves.map((move) => describeRunner(voice, entry, move));
    const leads = named.filter((sentence) => sentence !== null);
    const isToldOtherwise = leads.length > 0 || (play === 'error' && errors.length > 0);
    if (play === 'pickoff_throw' && base) leads.push(t('plays.running.pickoff_throw_to', { base: t(`plays.base.${base}`) }));
    else if (!isToldOtherwise) leads.push(t(`plays.running.${play}`));
    return [
        ...leads,
        ...describeErrors(t, errors),
        ...describeMoves(
            voice,
            moves.filter((_, index) => named[index] === null)
        ),
    ];
}

function describeSubstitution({ t, nameOf }: Voice, { role, playerId, replacedId, position }: EntryOf<'substitution'>): string {
    const words = { player: nameOf(playerId), post: t(`plays.post.${position}`) };
    return replacedId
        ? t(`plays.substitution.${role}`, { ...words, replaced: nameOf(replacedId) })
        : t('plays.substitution.move', words);
}

const withDetail = (t: TFunction, topic: string, detail: string): string => (detail ? t('plays.about', { topic, detail }) : topic);

function describeNote({ t, nameOf, wording }: Voice, { topic, text, playerId, overturned }: EntryOf<'note'>): string {
    if (text && (topic === 'ceremony' || topic === 'milestone' || topic === 'other')) return wording(text);
    const verdict = overturned ? 'overturned' : 'upheld';
    const heading = t(`plays.note.${overturned === undefined ? topic : verdict}`);
    return withDetail(t, heading, wording(text) || (playerId ? nameOf(playerId) : ''));
}

/** Any entry of the log, as one or more sentences. */
export function describeEntry(voice: Voice, entry: LogEntry): string {
    const { t, nameOf, wording } = voice;
    const prose = (sentences: string[]): string =>
        sentences
            .filter(Boolean)
            // A name such as "Tatis Jr." may end a sentence.
            .map((text) => t('plays.sentence', { text: text.replace(/\.$/, '') }))
            .join(t('plays.betweenSentences'));
    switch (entry.kind) {
        case 'result':
            return prose(describeResult(voice, entry));
        case 'running':
            return prose(describeRunning(voice, entry));
        case 'call':
            return t(`plays.call.${entry.call}.${entry.reason}`);
        case 'substitution':
            return describeSubstitution(voice, entry);
        case 'placed_runner':
            return t('plays.placedRunner', { player: nameOf(entry.playerId), base: t(`plays.base.${entry.base}`) });
        case 'status':
            return withDetail(t, t(`plays.status.${entry.status}`), wording(entry.note));
        case 'note':
            return describeNote(voice, entry);
        case 'gap':
            return t('plays.gap');
    }
}
