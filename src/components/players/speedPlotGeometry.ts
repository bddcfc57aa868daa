import { workloadByInning, type ThrownPitch } from '@/domain';

export const PLOT = { width: 340, height: 150, left: 28, right: 334, top: 8, bottom: 130 } as const;
/** The axis grows by this many pitches at a time, so that a new pitch seldom moves the others. */
const PITCH_STEP = 20;
const KMH_STEP = 10;
const MOST_GRID_STEPS = 5;

export interface SpeedPlotGeometry {
    points: (ThrownPitch & { x: number; y: number })[];
    gridLines: { kmh: number; y: number }[];
    innings: { inning: number; from: number; to: number }[];
    slowest: number;
    fastest: number;
}

/** Speed against the order of the pitches. Null when none was timed. */
export function speedPlotOf(outing: ThrownPitch[]): SpeedPlotGeometry | null {
    const speeds = outing.flatMap(({ pitch }) => pitch.speedKmh ?? []);
    if (speeds.length === 0) return null;
    const slowest = Math.min(...speeds);
    const fastest = Math.max(...speeds);
    const step = KMH_STEP * Math.max(1, Math.ceil((fastest - slowest) / KMH_STEP / MOST_GRID_STEPS));
    const floor = Math.floor(slowest / step) * step;
    const steps = Math.max(1, Math.ceil((fastest - floor) / step));
    const yOf = (kmh: number): number => PLOT.bottom - ((kmh - floor) / (steps * step)) * (PLOT.bottom - PLOT.top);
    const xOf = (pitches: number): number =>
        PLOT.left + (pitches / (Math.ceil(outing.length / PITCH_STEP) * PITCH_STEP)) * (PLOT.right - PLOT.left);

    let thrown = 0;
    return {
        points: outing.flatMap((each, index) =>
            each.pitch.speedKmh === null ? [] : { ...each, x: xOf(index + 0.5), y: yOf(each.pitch.speedKmh) }
        ),
        gridLines: Array.from({ length: steps + 1 }, (_, line) => ({ kmh: floor + line * step, y: yOf(floor + line * step) })),
        innings: workloadByInning(outing).map(({ inning, pitches }) => ({
            inning,
            from: xOf(thrown),
            to: xOf((thrown += pitches)),
        })),
        slowest,
        fastest,
    };
}
