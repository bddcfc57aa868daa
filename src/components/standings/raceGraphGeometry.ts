export const GRAPH = { height: 200, left: 24, right: 38, top: 12, bottom: 28, badge: 24 } as const;

const GRID_STEPS = [1, 2, 5, 10, 20];
const MOST_GRID_LINES = 5;

export interface RaceGraphGeometry {
    /** An SVG path for each club, where it ends, and where its badge stands. */
    lines: { teamId: string; path: string; endY: number; badgeY: number }[];
    grid: { games: number; y: number }[];
    /** The first day of play in each month. */
    months: { date: string; x: number }[];
    endX: number;
}

/** Moves the badges apart as little as it takes, given their lines' ends from the top down. */
function spread(ends: number[]): number[] {
    const lowest = GRAPH.height - GRAPH.bottom;
    let above = -Infinity;
    return ends.map((end, index) => {
        above = Math.min(Math.max(end, above + GRAPH.badge), lowest - (ends.length - 1 - index) * GRAPH.badge);
        return above;
    });
}

/** The leader runs along the top, and the others fall away below. `clubs` are in the table's order. */
export function raceGraphGeometry(
    dates: string[],
    clubs: { teamId: string; gamesBehind: number[] }[],
    width: number
): RaceGraphGeometry {
    const furthest = Math.max(1, ...clubs.flatMap(({ gamesBehind }) => gamesBehind));
    const step = GRID_STEPS.find((games) => furthest / games <= MOST_GRID_LINES) ?? furthest;
    const [first, last] = [Date.parse(dates[0] ?? ''), Date.parse(dates.at(-1) ?? '')];
    const endX = width - GRAPH.right;
    const xOf = (date = ''): number => GRAPH.left + ((endX - GRAPH.left) * (Date.parse(date) - first)) / (last - first);
    const yOf = (games = 0): number => GRAPH.top + ((GRAPH.height - GRAPH.top - GRAPH.bottom) * Math.max(0, games)) / furthest;

    const badges = spread(clubs.map(({ gamesBehind }) => yOf(gamesBehind.at(-1))));
    return {
        lines: clubs.map(({ teamId, gamesBehind }, index) => ({
            teamId,
            path: `M${gamesBehind.map((games, day) => `${xOf(dates[day]).toFixed(1)} ${yOf(games).toFixed(1)}`).join('L')}`,
            endY: yOf(gamesBehind.at(-1)),
            badgeY: badges[index] ?? 0,
        })),
        grid: Array.from({ length: Math.floor(furthest / step) + 1 }, (_, index) => ({
            games: index * step,
            y: yOf(index * step),
        })),
        months: dates
            .filter((date, day) => day > 0 && dates[day - 1]?.slice(0, 7) !== date.slice(0, 7))
            .map((date) => ({ date, x: xOf(date) })),
        endX,
    };
}
