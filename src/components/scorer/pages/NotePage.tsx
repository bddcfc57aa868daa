import { useState, type ReactElement } from 'react';
import { NOTE_TOPICS } from '@/domain';
import { tidyText } from '@/domain/scoring';
import { language, t } from '@/locales';
import { say } from '@/locales/scorerText';
import { Choice, Key, KeyRow, TextField, useUnsaved } from '../parts';
import { useFinish } from './useFinish';

const TOPICS = [...NOTE_TOPICS, 'overturned', 'upheld'] as const;

export default function NotePage(): ReactElement {
    const { enter } = useFinish();
    const [topic, setTopic] = useState<(typeof TOPICS)[number]>('mound_visit');
    const [typed, setTyped] = useState('');
    useUnsaved(typed !== '');
    const handleSave = (): void => {
        const text = tidyText(typed);
        const about =
            topic === 'overturned' || topic === 'upheld'
                ? ({ topic: 'review', overturned: topic === 'overturned' } as const)
                : { topic };
        enter([{ kind: 'note', ...about, ...(text && { text: { [language]: text } }) }]);
    };
    return (
        <>
            <Choice
                title={say('note.topic')}
                options={TOPICS}
                labelOf={(each) => t(`plays.note.${each}`)}
                value={topic}
                onChange={setTopic}
            />
            <TextField title={say('note.text')} value={typed} onChangeText={setTyped} maxLength={500} />
            <KeyRow>
                <Key tone="main" label={say('save')} onPress={handleSave} />
            </KeyRow>
        </>
    );
}
