import { groupBy, homeShareOf, type Game, type Play, type WinChance } from '@/domain';

/** Across the game and down from the visitor's win to the home team's, both from 0 to 100. */
export interface GraphPoint {
    x: number;
    y: number;
    play?: Play;
}

export type GraphedGame = Pick<Game, 'status' | 'inning' | 'half' | 'scheduledInnings' | 'winChance'>;

export const EVEN = 50;
/** A half that is still going leaves room for at least this many plays, so that its line does not jump ahead. */
const USUAL_PLAYS_IN_HALF = 4;
const USUAL_SWING = 3;

export const inningsOf = ({ status, inning, scheduledInnings }: GraphedGame): number =>
    status === 'final' ? (inning ?? scheduledInnings) : Math.max(inning ?? 0, scheduledInnings);

const halfIndexOf = ({ inning, half }: Pick<Game, 'inning' | 'half'>): number =>
    2 * ((inning ?? 1) - 1) + Number(half === 'bottom');

/** The first pitch, then a point for each play. Each half-inning is as wide as any other. */
export function graphPoints(game: GraphedGame, opening: WinChance, plays: Play[]): GraphPoint[] {
    const halfWidth = 100 / (2 * inningsOf(game));
    const byHalf = groupBy(plays, ({ entry }) => halfIndexOf(entry));
    const points = [...byHalf].flatMap(([halfIndex, ofHalf]) => {
        const isGoingOn = game.status !== 'final' && halfIndex === halfIndexOf(game);
        const room = isGoingOn ? Math.max(ofHalf.length + 1, USUAL_PLAYS_IN_HALF) : ofHalf.length;
        return ofHalf.map((play, index) => ({
            x: Math.min(100, (halfIndex + (index + 1) / room) * halfWidth),
            y: 100 * homeShareOf(play.chanceAfter),
            play,
        }));
    });
    // A game that is called ends on no play, and one that needs no last half ends short of the edge.
    const result = game.status === 'final' && game.winChance;
    const end = result ? [points.at(-1)?.x ?? 0, 100].map((x) => ({ x, y: 100 * homeShareOf(result) })) : [];
    return [{ x: 0, y: 100 * homeShareOf(opening) }, ...points, ...end];
}

export const linePath = (points: GraphPoint[]): string =>
    `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;

/** The area between the line and the middle, on the side that `keep` picks: `Math.min` above and `Math.max` below. */
export function areaPath(points: GraphPoint[], keep: (y: number, even: number) => number): string {
    const outline = points.flatMap(({ x, y }, index) => {
        const last = points[index - 1] ?? { x, y };
        const crosses = (last.y - EVEN) * (y - EVEN) < 0;
        const crossing = crosses ? [{ x: last.x + ((x - last.x) * (EVEN - last.y)) / (y - last.y), y: EVEN }] : [];
        return [...crossing, { x, y: keep(y, EVEN) }];
    });
    return `${linePath(outline)}V${EVEN}H0Z`;
}

/** Plays lie closer together than a finger can aim, so one that moved the line further draws a tap from further away. */
export function playNearest(points: GraphPoint[], tappedX: number): Play | undefined {
    const candidates = points.flatMap(({ x, y, play }, index) => {
        const swing = Math.abs(y - (points[index - 1]?.y ?? y));
        return play ? { play, distance: Math.abs(x - tappedX) / (USUAL_SWING + swing) } : [];
    });
    return candidates.sort((a, b) => a.distance - b.distance)[0]?.play;
}
