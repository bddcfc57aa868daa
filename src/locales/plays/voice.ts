import type { TFunction } from 'i18next';
import type { Wording } from '@/domain';

/** The translation and naming functions for the fan's language. */
export interface Voice {
    t: TFunction;
    nameOf: (playerId: string) => string;
    wording: (wording: Wording | undefined) => string;
}

/** A sentence, and whether it tells of a run, which Japanese marks with ！ */
export interface Sentence {
    text: string;
    isRun?: boolean;
}

export function prose(t: TFunction, sentences: Sentence[]): string {
    const spoken = sentences.filter(({ text }) => text);
    const endOf = ({ isRun }: Sentence, index: number): 'run' | 'last' | 'other' => {
        if (isRun) return 'run';
        return index === spoken.length - 1 ? 'last' : 'other';
    };
    return (
        spoken
            // A name such as "Tatis Jr." may end a sentence.
            .map((sentence, index) => t(`plays.sentence.${endOf(sentence, index)}`, { text: sentence.text.replace(/\.$/, '') }))
            .join(t('plays.betweenSentences'))
    );
}
