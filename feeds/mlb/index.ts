import type { Source } from '../source';
import { importGame } from './game';
import { parseLiveFeed } from './liveFeed';
import { createVerifier } from './verifier';

/** MLB's live feed: one JSON file for each game, holding all of it so far. */
export const mlbSource: Source = {
    name: 'MLB',
    claims: ({ text }) => /^\s*\{/.test(text) && /"(gameData|liveData)"\s*:/.test(text),
    read({ text }) {
        const { update, remarks } = importGame(parseLiveFeed(text));
        return { games: [update], roster: [], remarks };
    },
    createVerifier,
};
