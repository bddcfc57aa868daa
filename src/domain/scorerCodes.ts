/** A game that a scorer begins has an id with this prefix, so that he cannot take one that a feed will use. */
export const HAND_SCORED_PREFIX = 'hand-';

/** A code as it is sent, however it was typed. Codes hold no I, L or O, so those are the digits that they look like. */
export const plainScorerCode = (typed: string): string =>
    typed
        .normalize('NFKC')
        .toUpperCase()
        .replace(/[IL]/g, '1')
        .replace(/O/g, '0')
        .replace(/[^0-9A-Z]/g, '');
