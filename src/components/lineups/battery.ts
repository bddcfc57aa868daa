import type { ScoredGame, Side } from '@/domain';

/** A side's pitchers and catchers, each in the order that they appeared. */
export function batteryOf({ pitching, lineup }: ScoredGame, side: Side): { pitcherIds: string[]; catcherIds: string[] } {
    const catchers = lineup.filter((entry) => entry.side === side && entry.positions.includes('C'));
    // The lineup is in batting order, where the last catcher can come before the first.
    const rank = ({ isStarter, positions, state }: (typeof catchers)[number]): number =>
        isStarter && positions[0] === 'C' ? 0 : state === 'playing' && positions.at(-1) === 'C' ? 2 : 1;
    return {
        pitcherIds: pitching.filter((line) => line.side === side).map(({ playerId }) => playerId),
        catcherIds: catchers.sort((a, b) => rank(a) - rank(b)).map(({ playerId }) => playerId),
    };
}
