import type { LineupEntry, ScoredGame, Side } from '@/domain';
import { batteryOf } from './battery';

export interface LineupGroups {
    /** By slot, each with whoever holds it now first and those whom he replaced after him. */
    order: LineupEntry[];
    /** The pitchers in turn, then the catchers, each listed at that position. */
    battery: LineupEntry[];
    /** Everyone who began the game there: those still free, then those already used. */
    bench: LineupEntry[];
}

export function lineupGroups(scored: ScoredGame, side: Side): LineupGroups {
    const ours = scored.lineup.filter((entry) => entry.side === side);
    const batters = ours.filter(({ order, state, positions }) => order !== null || (state !== 'bench' && !positions.includes('P')));
    const hasOrder = batters.some(({ order }) => order !== null);
    const starters = new Set(ours.filter(({ isStarter }) => isStarter).map(({ playerId }) => playerId));
    const reserves = ours.filter(
        ({ playerId }, index) => !starters.has(playerId) && ours.findIndex((each) => each.playerId === playerId) === index
    );
    const { pitcherIds, catcherIds } = batteryOf(scored, side);
    const inOrder = (position: 'P' | 'C', ids: string[]): LineupEntry[] =>
        ours
            .filter(({ positions }) => positions.includes(position))
            .map((entry) => ({ ...entry, position }))
            .sort((a, b) => ids.indexOf(a.playerId) - ids.indexOf(b.playerId));
    return {
        order: hasOrder ? [...batters].reverse().sort((a, b) => (a.order ?? Infinity) - (b.order ?? Infinity)) : batters,
        battery: [...inOrder('P', pitcherIds), ...inOrder('C', catcherIds)],
        bench: hasOrder ? [...reserves].sort((a, b) => Number(a.state !== 'bench') - Number(b.state !== 'bench')) : [],
    };
}
