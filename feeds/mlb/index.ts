import type { Source } from '../source';
import { importGame } from './game';
import { isLiveFeed, parseLiveFeed } from './liveFeed';
import { isSchedule, readSchedule } from './schedule';
import { isSettled } from './status';
import { createVerifier } from './verifier';

/** MLB's live feed, which is one JSON file for each game with all of it so far, and its schedules. */
export const mlbSource: Source = {
    name: 'MLB',
    claims: ({ text }) => isLiveFeed(text) || isSchedule(text),
    read(file) {
        if (!isLiveFeed(file.text)) return readSchedule(file);
        const feed = parseLiveFeed(file.text);
        const { update, remarks } = importGame(feed);
        return { games: [update], roster: [], remarks, isSettled: isSettled(feed.gameData.status) };
    },
    createVerifier,
};
