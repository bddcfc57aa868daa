import type { ReactElement } from 'react';
import { Fact, Section } from '@/components/statLines';
import type { LogEntry, ScoredGame } from '@/domain';
import { usePlayText } from '@/hooks';
import { t } from '@/locales';
import Footnote from '../common/Footnote';

function isNoteworthy(entry: LogEntry): boolean {
    if (entry.kind === 'status') return entry.status === 'suspended' || entry.note !== undefined;
    return entry.kind === 'note' && entry.topic !== 'mound_visit' && entry.topic !== 'review';
}

/** Stoppages, ceremonies and milestones, in the order that they came. */
export default function GameNotes({ scored }: { scored: ScoredGame }): ReactElement {
    const { describeEntry } = usePlayText(scored.players);
    const notes = scored.log.filter(isNoteworthy);
    return (
        <Section title={t('data.notes.title')} testID="game-notes">
            {notes.map((note) => (
                <Fact
                    key={note.id}
                    name={note.inning === 0 ? t('data.notes.before') : t(`common.inning.${note.half}`, { inning: note.inning })}
                >
                    {describeEntry(note)}
                </Fact>
            ))}
            {notes.length === 0 && <Footnote>{t('data.notes.none')}</Footnote>}
        </Section>
    );
}
