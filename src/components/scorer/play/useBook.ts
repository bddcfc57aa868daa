import { createContext, useContext, useMemo, useState } from 'react';
import { scoreGame, type EventBody, type GameState, type HeadedRecord, type Player, type ScoredGame } from '@/domain';
import {
    entriesOf,
    isLineup,
    readLog,
    recordBefore,
    shiftsBetween,
    withPlayers,
    writeEntry,
    type Entry,
    type Reading,
    type Target,
} from '@/domain/scoring';
import { desk, type OutboxState } from '@/state/scoring';
import { refusalText } from '../wording';

/** The game as the scorer has it before him, and all that he can do to its log. */
export interface Book {
    sheet: OutboxState;
    saved: Reading;
    /** The saved game, or his change to it while that awaits his review. */
    record: HeadedRecord;
    reading: Reading;
    isUnderReview: boolean;
    /** The earlier entry that he is changing, or inserting before. */
    target: (Target & { entry: Entry }) | null;
    /** How things stand where he is writing: at the target, or at the end. */
    state: GameState;
    scored: ScoredGame;
    /** Why the engine refused what he has just tried. */
    refusal: string | null;
    /** The game as it would be with these events written. */
    preview: (bodies: EventBody[], players?: Player[]) => HeadedRecord;
    /** Both return false if the engine refuses. */
    enter: (bodies: EventBody[], players?: Player[]) => boolean;
    amend: (record: HeadedRecord) => boolean;
    undo: () => void;
    aim: (target: Target | null) => void;
    /** Saves the change under review, or drops it. */
    settle: (isKept: boolean) => void;
    dismissRefusal: () => void;
}

interface Work {
    /** That of the saved game which this work is based on. */
    version?: number;
    draft?: HeadedRecord;
    target?: Target | null;
    refusal?: string;
}

export const BookContext = createContext<Book | null>(null);

export const useBook = (): Book => useContext(BookContext) as Book;

export function useOpenBook(sheet: OutboxState): Book {
    const [latest, setLatest] = useState<Work>({});
    const work = latest.version === sheet.version ? latest : {};
    const setWork = (next: Work): void => setLatest({ ...next, version: sheet.version });

    const record = work.draft ?? sheet.record;
    const saved = useMemo(() => readLog(sheet.record), [sheet.record]);
    const reading = useMemo(() => (record === sheet.record ? saved : readLog(record)), [record, sheet.record, saved]);
    const entry = entriesOf(record.events).find(({ id }) => id === work.target?.entryId);
    const endId = entry?.id ?? reading.refused?.entry.id;
    const shown = useMemo(() => recordBefore(record, endId), [record, endId]);
    const state = useMemo(() => (shown === record ? reading.state : readLog(shown).state), [shown, record, reading]);
    const scored = useMemo(() => scoreGame(shown), [shown]);

    const preview: Book['preview'] = (bodies, players = []) =>
        writeEntry(withPlayers(record, players), bodies, new Date().toISOString(), work.target);

    function amend(next: HeadedRecord): boolean {
        const now = readLog(next);
        const { refused } = now;
        // An entry that he has just written is turned down. One that it upsets is his to mend.
        if (refused?.entry.events.some((event) => !record.events?.includes(event) && next.header === record.header)) {
            setWork({ ...work, refusal: refusalText(now.state, refused.error) });
            return false;
        }
        const movesFinal = (now.state.status === 'final') !== (saved.state.status === 'final');
        const hasLaterPlays = entry && (work.target?.isInsertion || entry.id !== saved.entries.at(-1)?.id);
        if (refused || work.draft || movesFinal || hasLaterPlays || shiftsBetween(saved, now).length > 0) setWork({ draft: next });
        else desk.write(next);
        return true;
    }

    return {
        sheet,
        saved,
        record,
        reading,
        isUnderReview: work.draft !== undefined && !entry,
        target: entry && work.target ? { ...work.target, entry } : null,
        state,
        scored,
        refusal: work.refusal ?? null,
        preview,
        enter: (bodies, players) => amend(preview(bodies, players)),
        amend,
        undo() {
            const last = entriesOf(record.events).at(-1);
            if (last && !isLineup(last)) desk.write(recordBefore(record, last.id));
        },
        aim: (target) => setWork({ draft: work.draft, target }),
        settle: (isKept) => (isKept ? desk.write(record) : setWork({})),
        dismissRefusal: () => setWork({ ...work, refusal: undefined }),
    };
}
