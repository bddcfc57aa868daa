import type { PlayerGame } from '@/domain';

/** A season's first rates swing wildly, so the scale is set by those after this share of his games. */
const SETTLING_SHARE = 0.15;
const MARGIN_SHARE = 0.15;
/** The steps that the scale's ends and rules fall on, the finest first. */
const STEPS = { batting: [0.01, 0.02, 0.05, 0.1, 0.25, 0.5], pitching: [0.25, 0.5, 1, 2, 5, 10, 25, 50] };
const MOST_STEPS = 4;

export interface RateGeometry {
    /** From 0 to 1 on both axes, from the top left. A rate off the scale is held at its edge. */
    points: { x: number; y: number; date: string; rate: number }[];
    rules: { value: number; y: number }[];
    months: { month: string; x: number }[];
    leagueY: number | null;
}

/** Null with fewer than two days to join. The games come in order of play. */
export function rateGeometry(games: PlayerGame[], leagueRate: number | null): RateGeometry | null {
    const known = games.flatMap(({ date, seasonRate }) =>
        seasonRate === null ? [] : { date, time: Date.parse(date), rate: seasonRate }
    );
    const [first, last] = [known[0], known.at(-1)];
    if (!games[0] || !first || !last || first.time === last.time) return null;

    const settled = known.slice(Math.floor(known.length * SETTLING_SHARE)).map(({ rate }) => rate);
    const rates = leagueRate === null ? settled : [...settled, leagueRate];
    const margin = (Math.max(...rates) - Math.min(...rates)) * MARGIN_SHARE;
    const [low, high] = [Math.max(0, Math.min(...rates) - margin), Math.max(...rates) + margin];
    const steps = STEPS[games[0].role];
    const step = steps.find((each) => Math.ceil(high / each) - Math.floor(low / each) <= MOST_STEPS) ?? high / MOST_STEPS;
    const bottom = Math.floor(low / step);
    const count = Math.max(1, Math.ceil(high / step) - bottom);

    const yOf = (rate: number): number => 1 - Math.min(1, Math.max(0, (rate / step - bottom) / count));
    const xOf = (time: number): number => Math.max(0, (time - first.time) / (last.time - first.time));
    return {
        points: known.map(({ date, time, rate }) => ({ x: xOf(time), y: yOf(rate), date, rate })),
        rules: Array.from({ length: count + 1 }, (_, index) => ({ value: (bottom + index) * step, y: 1 - index / count })),
        months: [...new Set(known.map(({ date }) => date.slice(0, 7)))].map((month) => ({
            month,
            x: xOf(Date.parse(`${month}-01`)),
        })),
        leagueY: leagueRate === null ? null : yOf(leagueRate),
    };
}
