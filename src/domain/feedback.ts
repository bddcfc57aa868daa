import { countGraphemes } from 'unicode-segmenter/grapheme';

// The form and the server share these rules.

export const FEEDBACK_CATEGORIES = ['bug', 'opinion'] as const;
export const FEEDBACK_LENGTH = { min: 10, max: 2000 };
export const LONGEST_DEVICE_TEXT = 100;
const LONGEST_ADDRESS = 254;

/** As a person counts characters, without the blanks at either end. Hermes has no `Intl.Segmenter`. */
export const feedbackLengthOf = (text: string): number => countGraphemes(text.trim());

export function isFeedbackText(text: string): boolean {
    const length = feedbackLengthOf(text);
    return length >= FEEDBACK_LENGTH.min && length <= FEEDBACK_LENGTH.max;
}

export const isReplyAddress = (text: string): boolean =>
    text.length <= LONGEST_ADDRESS && /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(text);
