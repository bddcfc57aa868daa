import type { ReactElement } from 'react';
import { Notice } from '@/components/common';
import { say } from '@/locales/scorerText';
import { Key, KeyRow } from '../parts';

interface EndGamePromptProps {
    score: string;
    onAnswer: (isOver: boolean) => void;
}

/** Its keys are far from those that end a half, so that a double tap cannot alert the fans. */
export default function EndGamePrompt({ score, onAnswer }: EndGamePromptProps): ReactElement {
    return (
        <>
            <Notice>{say('review.endsGame', { score })}</Notice>
            <KeyRow>
                <Key tone="quiet" label={say('cancel')} onPress={() => onAnswer(false)} />
                <Key tone="main" label={say('review.endGame')} onPress={() => onAnswer(true)} />
            </KeyRow>
        </>
    );
}
