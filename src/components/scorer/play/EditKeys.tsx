import type { ReactElement } from 'react';
import { withMovesSpelledOut } from '@/domain/scoring';
import { say } from '@/locales/scorerText';
import { Key, KeyRow } from '../parts';
import { useBook, type Book } from './useBook';
import type { Pad } from './usePad';

interface EditKeysProps {
    pad: Pad;
    target: NonNullable<Book['target']>;
}

/** Under the pad while he changes an entry. Whatever he enters on the pad takes that entry's place. */
export default function EditKeys({ pad: { go, pitchOf }, target: { entry, isInsertion } }: EditKeysProps): ReactElement {
    const { state, enter, aim } = useBook();
    if (isInsertion) {
        return (
            <KeyRow>
                <Key tone="quiet" label={say('cancel')} onPress={() => aim(null)} />
            </KeyRow>
        );
    }
    const bodies = entry.events.map((event) => (event.kind === 'pitch' ? { ...event, ...pitchOf(event.result) } : event));
    const last = bodies.at(-1);
    const play = last?.kind === 'result' || last?.kind === 'running' ? withMovesSpelledOut(state, last) : null;
    return (
        <KeyRow>
            <Key size={13} tone="danger" label={say('edit.remove')} onPress={() => enter([])} />
            <Key size={13} label={say('edit.insert')} onPress={() => aim({ entryId: entry.id, isInsertion: true })} />
            {play && (
                <Key size={13} label={say('edit.runners')} onPress={() => go({ name: 'check', lead: bodies.slice(0, -1), play })} />
            )}
            <Key size={13} tone="main" label={say('save')} onPress={() => enter(bodies)} />
        </KeyRow>
    );
}
