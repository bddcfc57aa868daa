import type { TFunction } from 'i18next';
import type { EntryOf, LogEntry } from '@/domain';
import { describeResult } from './plays/resultText';
import { describeRunning } from './plays/runnerText';
import { prose, type Voice } from './plays/voice';

export { headlineOf } from './plays/headline';
export { describeOutcome } from './plays/resultText';

export interface Telling {
    /** Set where the batter's name is already shown. English keeps it all the same, as the sentence's subject. */
    omitBatter?: boolean;
}

function describeSubstitution({ t, nameOf }: Voice, { role, playerId, replacedId, position }: EntryOf<'substitution'>): string {
    const words = { player: nameOf(playerId), post: t(`plays.post.${position}`) };
    return replacedId
        ? t(`plays.substitution.${role}`, { ...words, replaced: nameOf(replacedId) })
        : t('plays.substitution.move', words);
}

/** A detail that names its topic, such as 治療のため中断, stands alone. */
function withDetail(t: TFunction, topic: string, detail: string): string {
    if (!detail) return topic;
    return detail.includes(topic) ? detail : t('plays.about', { topic, detail });
}

function describeNote({ t, nameOf, wording }: Voice, { topic, text, playerId, overturned }: EntryOf<'note'>): string {
    if (text && (topic === 'ceremony' || topic === 'milestone' || topic === 'other')) return wording(text);
    const verdict = overturned ? 'overturned' : 'upheld';
    const heading = t(`plays.note.${overturned === undefined ? topic : verdict}`);
    return withDetail(t, heading, wording(text) || (playerId ? nameOf(playerId) : ''));
}

/** Any entry of the log, as one or more sentences. */
export function describeEntry(voice: Voice, entry: LogEntry, { omitBatter = false }: Telling = {}): string {
    const { t, nameOf, wording } = voice;
    switch (entry.kind) {
        case 'result':
            return prose(t, describeResult(voice, entry, omitBatter));
        case 'running':
            return prose(t, describeRunning(voice, entry));
        case 'call':
            return t(`plays.call.${entry.call}.${entry.reason}`);
        case 'substitution':
            return describeSubstitution(voice, entry);
        case 'placed_runner':
            return t('plays.placedRunner', { player: nameOf(entry.playerId), base: t(`plays.base.${entry.base}`) });
        case 'status':
            return wording(entry.note) || t(`plays.status.${entry.status}`);
        case 'note':
            return describeNote(voice, entry);
        case 'gap':
            return t('plays.missing');
    }
}
