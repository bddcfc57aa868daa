import {
    byPosition,
    outcomeFor,
    type CountName,
    type Counts,
    type Figures,
    type Game,
    type Position,
    type ScoredGame,
    type Side,
} from '@/domain';

export interface BatterLine {
    playerId: string;
    /** Null where the source gives no order. */
    order: number | null;
    isSubstitute: boolean;
    positions: Position[];
    figures: Figures | undefined;
}

export type HomeRun = Game['homeRuns'][number] & { seasonNumber: number | null };

/** The order with each substitute under his slot, then anyone else who has a figure: the starters first, by position. */
export function batterLinesOf({ lineup, batting }: ScoredGame, side: Side): BatterLine[] {
    const ours = lineup.filter((entry) => entry.side === side);
    const figuresOf = (playerId: string): Figures | undefined =>
        batting.find((line) => line.playerId === playerId && line.side === side);
    const inOrder = ours
        .filter(({ order }) => order !== null)
        .map(({ playerId, order, positions }, index, entries) => ({
            playerId,
            order,
            isSubstitute: entries[index - 1]?.order === order,
            positions,
            figures: figuresOf(playerId),
        }))
        // A player who leaves and comes back has one line for both stints.
        .filter(({ playerId }, index, lines) => lines.findIndex((line) => line.playerId === playerId) === index);

    const positionsOf = (playerId: string): Position[] => ours.find((entry) => entry.playerId === playerId)?.positions ?? [];
    const listed = byPosition(ours).map(({ playerId }) => playerId);
    const hasFigure = ({ g: _g, ...counts }: Counts): boolean => Object.values(counts).some(Boolean);
    const others = batting
        .filter((line) => line.side === side && !inOrder.some(({ playerId }) => playerId === line.playerId))
        .filter(({ playerId, values }) => hasFigure(values) || !positionsOf(playerId).includes('P'))
        .sort((a, b) => listed.indexOf(a.playerId) - listed.indexOf(b.playerId))
        .map((figures) => ({
            playerId: figures.playerId,
            order: null,
            isSubstitute: false,
            positions: positionsOf(figures.playerId),
            figures,
        }));
    return [...inOrder, ...others];
}

/** Leaves out those of the minor columns that the source knows for nobody. */
export function knownColumns<Name extends CountName>(columns: readonly Name[], lines: Counts[]): Name[] {
    return columns.filter((name) => lines.some((counts) => counts[name] !== undefined));
}

const DECISIONS_AT_STAKE = { win: ['w', 'sv', 'hld'], loss: ['l', 'hld'], tie: ['hld'] } as const;

/** The decisions that a side's pitchers could have earned in a professional final, and that the source does not settle. */
export function unknownDecisions(game: Game, side: Side, lines: Counts[]): ('w' | 'l' | 'sv' | 'hld')[] {
    const outcome = outcomeFor(game, side);
    if (!outcome || (game.genre !== 'pro' && game.genre !== 'mlb')) return [];
    // A save takes a reliever, and a hold one who was relieved in turn.
    const candidates = { w: lines, l: lines, sv: lines.slice(1).slice(-1), hld: lines.slice(1, -1) };
    return DECISIONS_AT_STAKE[outcome].filter((name) => candidates[name].some((counts) => counts[name] === undefined));
}

/** Counts back from each hitter's season total, which includes this game. With no sure total, there is no number. */
export function numberHomeRuns(homeRuns: Game['homeRuns'], seasonTotalOf: (playerId: string) => number | undefined): HomeRun[] {
    return homeRuns.map((homeRun, index) => {
        const later = homeRuns.slice(index + 1).filter(({ playerId }) => playerId === homeRun.playerId).length;
        const total = seasonTotalOf(homeRun.playerId);
        return { ...homeRun, seasonNumber: total === undefined ? null : total - later };
    });
}
