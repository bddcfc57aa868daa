import type { CountName, Counts, Game, Position, ScoredGame, Side } from '@/domain';

export interface BatterLine {
    playerId: string;
    /** Null where the source gives no order. */
    order: number | null;
    isSubstitute: boolean;
    positions: Position[];
    values: Counts | undefined;
}

export type HomeRun = Game['homeRuns'][number] & { seasonNumber: number | null };

/** The order with each substitute under his slot, then anyone else who has a figure: those who batted most first. */
export function batterLinesOf({ lineup, batting }: ScoredGame, side: Side): BatterLine[] {
    const ours = lineup.filter((entry) => entry.side === side);
    const valuesOf = (playerId: string): Counts | undefined => batting.find((line) => line.playerId === playerId)?.values;
    const inOrder = ours
        .filter(({ order }) => order !== null)
        .map(({ playerId, order, positions }, index, entries) => ({
            playerId,
            order,
            isSubstitute: entries[index - 1]?.order === order,
            positions,
            values: valuesOf(playerId),
        }))
        // A player who leaves and comes back has one line for both spells.
        .filter(({ playerId }, index, lines) => lines.findIndex((line) => line.playerId === playerId) === index);

    const positionsOf = (playerId: string): Position[] => ours.find((entry) => entry.playerId === playerId)?.positions ?? [];
    const hasFigure = ({ g: _g, ...counts }: Counts): boolean => Object.values(counts).some(Boolean);
    const others = batting
        .filter((line) => line.side === side && !inOrder.some(({ playerId }) => playerId === line.playerId))
        .filter(({ playerId, values }) => hasFigure(values) || !positionsOf(playerId).includes('P'))
        .map(({ playerId, values }) => ({ playerId, order: null, isSubstitute: false, positions: positionsOf(playerId), values }))
        .sort((a, b) => (b.values.pa ?? b.values.ab ?? 0) - (a.values.pa ?? a.values.ab ?? 0));
    return [...inOrder, ...others];
}

/** Leaves out those of the minor columns that the source knows for nobody. */
export function knownColumns<Name extends CountName>(columns: readonly Name[], lines: Counts[]): Name[] {
    return columns.filter((name) => lines.some((counts) => counts[name] !== undefined));
}

/** Counts back from each hitter's season total, which includes this game. With no sure total, there is no number. */
export function numberHomeRuns(homeRuns: Game['homeRuns'], seasonTotalOf: (playerId: string) => number | undefined): HomeRun[] {
    return homeRuns.map((homeRun, index) => {
        const later = homeRuns.slice(index + 1).filter(({ playerId }) => playerId === homeRun.playerId).length;
        const total = seasonTotalOf(homeRun.playerId);
        return { ...homeRun, seasonNumber: total === undefined ? null : total - later };
    });
}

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
