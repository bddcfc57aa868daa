// From U+2E80 on, characters are square. Latin letters and figures average well under this.
const SQUARE = /[\u2e80-\uffff]/;
const NARROW_SHARE = 0.58;

/** An estimate, so that a screen is laid out in one pass and never measured. */
export const textWidth = (text: string, size: number): number =>
    [...text].reduce((width, character) => width + size * (SQUARE.test(character) ? 1 : NARROW_SHARE), 0);
