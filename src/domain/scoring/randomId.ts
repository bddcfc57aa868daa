/** Letters and digits for an id that a phone makes offline. It must clash with nobody's, and need not be secret. */
export const randomId = (length: number): string =>
    Array.from({ length }, () => Math.floor(Math.random() * 36).toString(36)).join('');
