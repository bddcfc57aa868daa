import { battingSide, byPosition, type LineupEntry, type ScoredGame, type Side } from '@/domain';
import { batteryOf } from './battery';

export interface LineupGroups {
    /** By slot, each with whoever holds it now first and those whom he replaced after him. With no order, the starters by position. */
    order: LineupEntry[];
    hasOrder: boolean;
    /** With no order, the batters and fielders who came in later. */
    substitutes: LineupEntry[];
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
        order: hasOrder
            ? [...batters].reverse().sort((a, b) => (a.order ?? Infinity) - (b.order ?? Infinity))
            : byPosition(batters).filter(({ isStarter }) => isStarter),
        hasOrder,
        substitutes: hasOrder ? [] : byPosition(batters).filter(({ isStarter }) => !isStarter),
        battery: [...inOrder('P', pitcherIds), ...inOrder('C', catcherIds)],
        bench: hasOrder ? [...reserves].sort((a, b) => Number(a.state !== 'bench') - Number(b.state !== 'bench')) : [],
    };
}

export type LineupList = 'order' | 'battery' | 'bench';
export type Standing = 'atBat' | 'replaced' | 'used' | 'stillBatting' | 'stillPitching' | 'moved';

/** What a row says beside a name. A two-way player's two roles end apart, and a pitcher or catcher can move into the field. */
export function standingOf({ game, lineup }: ScoredGame, list: LineupList, entry: LineupEntry): Standing | undefined {
    const { playerId, side, state, position, positions } = entry;
    if (list === 'bench') return state === 'bench' ? undefined : 'used';
    if (state === 'replaced') {
        const other = lineup.find((each) => each.playerId === playerId && each.side === side && each.state === 'playing');
        if (other && list === 'battery' && position === 'P') return 'stillBatting';
        return other?.position === 'P' ? 'stillPitching' : 'replaced';
    }
    if (list === 'battery') return positions.at(-1) === position ? undefined : 'moved';
    const isUp = !game.isBetweenHalves && game.matchup?.batterId === playerId && game.half && battingSide(game.half) === side;
    return isUp ? 'atBat' : undefined;
}
