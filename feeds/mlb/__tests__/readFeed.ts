import { importGame } from '../game';
import { parseLiveFeed } from '../liveFeed';
import type { MadeUpFeed } from '../testing/madeUpFeed';

export function readFeed(book: MadeUpFeed) {
    const { scored, update, remarks } = importGame(parseLiveFeed(book.text()));
    const line = (role: 'batting' | 'pitching') => (id: number) =>
        scored[role].find(({ playerId }) => playerId === `mlb-${id}`)?.values;
    return { ...scored, update, remarks, batter: line('batting'), pitcher: line('pitching') };
}

/** For a feed that needs no repair. */
export function readCleanly(book: MadeUpFeed) {
    const read = readFeed(book);
    expect(read.remarks).toEqual([]);
    return read;
}
