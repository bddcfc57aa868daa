import type { TFunction } from 'i18next';
import type { Base, EntryOf, FieldPosition, PlayEntry, Swing } from '@/domain';
import type { Sentence, Voice } from './voice';

export type Move = PlayEntry['moves'][number];

export const isRun = ({ to }: Move): boolean => to === 4;

function listNames({ t, nameOf }: Voice, moves: Move[]): string {
    const names = moves.map(({ playerId }) => nameOf(playerId));
    const last = names.pop() ?? '';
    return names.length > 0 ? t('plays.names.last', { others: names.join(t('plays.names.separator')), last }) : last;
}

/** Who scored. Japanese has no words for `battedIn`, since the hit's own name has counted those runs. */
export function describeRuns(voice: Voice, how: 'scores' | 'battedIn', scorers: Move[], swing: Swing | undefined): Sentence[] {
    if (scorers.length === 0) return [];
    const { t } = voice;
    const words = { count: scorers.length, runners: listNames(voice, scorers), swing: swing ? t(`plays.swingAfter.${swing}`) : '' };
    return [{ text: t(`plays.move.${how}`, words), isRun: true }];
}

/** Who was out, then who moved up. Once the side is retired, nobody cares who moved up. */
export function describeMoves({ t, nameOf }: Voice, moves: Move[], entry: PlayEntry): Sentence[] {
    const how = entry.kind === 'result' && entry.result === 'force_out' ? 'forced' : 'out';
    const retired = moves.flatMap(({ playerId, from, to }) =>
        to === 'out' ? t(`plays.move.${how}`, { runner: nameOf(playerId), base: t(`plays.base.${(from + 1) as Base | 4}`) }) : []
    );
    const advances = moves.flatMap(({ playerId, to }) =>
        to === 'out' || to === 4 || entry.outs === 3
            ? []
            : t('plays.move.advances', { runner: nameOf(playerId), base: t(`plays.base.${to}`) })
    );
    return [...retired, advances.join(t('plays.betweenClauses'))].map((text) => ({ text }));
}

export const describeErrors = (t: TFunction, errors: (FieldPosition | null)[]): Sentence[] =>
    errors.map((position) => ({
        text: position ? t('plays.error.charged', { fielder: t(`plays.fielder.${position}`) }) : t('plays.error.uncharged'),
    }));

/** A move that the running play itself names, such as a steal; null for one that merely came of it. */
function describeRunner({ t, nameOf }: Voice, { play, errors }: EntryOf<'running'>, { playerId, from, to }: Move): string | null {
    const runner = nameOf(playerId);
    if (from === 0) return null;
    if (to === 'out') {
        if (play === 'pickoff') return t('plays.move.pickedOff', { runner, base: t(`plays.base.${from}`) });
        if (play === 'other') return t('plays.move.thrownOut', { runner });
        return play === 'caught_stealing' ? t('plays.move.caught', { runner }) : null;
    }
    return play === 'steal' && !errors?.length && to === from + 1 && to !== 4
        ? t(`plays.move.steals.${to as 2 | 3}`, { runner })
        : null;
}

export function describeRunning(voice: Voice, entry: EntryOf<'running'>): Sentence[] {
    const { t } = voice;
    const { play, base, moves, errors = [] } = entry;
    const named = moves.map((move) => describeRunner(voice, entry, move));
    const leads = named.filter((sentence) => sentence !== null);
    const isToldOtherwise = leads.length > 0 || (play === 'error' && errors.length > 0);
    if (play === 'pickoff_throw' && base) leads.push(t('plays.running.pickoff_throw_to', { base: t(`plays.base.${base}`) }));
    else if (!isToldOtherwise) leads.push(t(`plays.running.${play}`));

    const untold = moves.filter((_, index) => named[index] === null);
    return [
        ...leads.map((text) => ({ text })),
        ...describeErrors(t, errors),
        ...describeRuns(voice, 'scores', untold.filter(isRun), entry.swing),
        ...describeMoves(voice, untold, entry),
    ];
}
