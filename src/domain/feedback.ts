// The form and the server share these rules.

export const FEEDBACK_CATEGORIES = ['bug', 'opinion'] as const;
export const FEEDBACK_LENGTH = { min: 10, max: 2000 };
export const LONGEST_DEVICE_TEXT = 100;
const LONGEST_ADDRESS = 254;

// Hermes has no `Intl.Segmenter`. A character is a line break, a flag, or a base with its marks, skin tone and joined parts.
const CHARACTER =
    /\r\n|[\u{1F1E6}-\u{1F1FF}]{2}|[^](?:\p{M}|[\uFF9E\uFF9F\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic}?){0,15}/gu;

/** As a person counts characters, without the blanks at either end. */
export const feedbackLengthOf = (text: string): number => text.trim().match(CHARACTER)?.length ?? 0;

export function isFeedbackText(text: string): boolean {
    const length = feedbackLengthOf(text);
    return length >= FEEDBACK_LENGTH.min && length <= FEEDBACK_LENGTH.max;
}

export const isReplyAddress = (text: string): boolean =>
    text.length <= LONGEST_ADDRESS && /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(text);
