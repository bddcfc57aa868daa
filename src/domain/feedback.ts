import { splitGraphemes } from 'unicode-segmenter/grapheme';

// The form and the server share these rules.

export const FEEDBACK_CATEGORIES = ['bug', 'opinion'] as const;
export const FEEDBACK_LENGTH = { min: 10, max: 2000 };
export const LONGEST_DEVICE_TEXT = 100;
const LONGEST_ADDRESS = 254;

/** No script or emoji needs more than this for one character. */
const isPileOfMarks = (character: string): boolean => character.length > 16 || /\p{M}{9}/u.test(character);

/**
 * As a person counts characters, without the blanks at either end. A pile of combining marks counts for all its parts.
 * Hermes has no `Intl.Segmenter`.
 */
export function feedbackLengthOf(text: string): number {
    let length = 0;
    for (const character of splitGraphemes(text.trim())) length += isPileOfMarks(character) ? character.length : 1;
    return length;
}

export function isFeedbackText(text: string): boolean {
    const length = feedbackLengthOf(text);
    return length >= FEEDBACK_LENGTH.min && length <= FEEDBACK_LENGTH.max;
}

export const isReplyAddress = (text: string): boolean =>
    text.length <= LONGEST_ADDRESS && /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(text);
