import type { BattedBall, FieldPosition, Runners } from '@/domain';

export interface Spot {
    x: number;
    y: number;
}

export const FIELD = { width: 350, height: 222 } as const;
export const HOME: Spot = { x: 175, y: 190 };
/** Seen from high behind home plate, the distance between two bases is this long across and this long in depth. */
export const BASE_PATH = { across: 73, deep: 55 } as const;
export const FOUL_LINE = 45;

/** Distances from home, in base paths. The infield is drawn larger than life, to make room for names. */
export const REACH = { dirt: 1.78, track: 2.98, fence: 3.1, stands: 3.3 } as const;
const METERS = { basePath: 27.4, fenceAtLines: 100, fenceAtCenter: 122 };

export function spotAt(degrees: number, reach: number): Spot {
    const angle = (degrees * Math.PI) / 180;
    return { x: HOME.x + Math.sin(angle) * reach * BASE_PATH.across, y: HOME.y - Math.cos(angle) * reach * BASE_PATH.deep };
}

export const BASE_SPOTS: Record<keyof Runners, Spot> = {
    first: spotAt(FOUL_LINE, 1),
    second: spotAt(0, Math.SQRT2),
    third: spotAt(-FOUL_LINE, 1),
};

export const RUNNER_SPOTS: Record<keyof Runners, Spot> = {
    first: { x: 252, y: 174 },
    second: { x: 175, y: 90 },
    third: { x: 98, y: 174 },
};

export const FIELDER_SPOTS: Record<FieldPosition, Spot> = {
    P: { x: 175, y: 151 },
    C: { x: 175, y: 209 },
    '1B': { x: 282, y: 134 },
    '2B': { x: 259, y: 99 },
    '3B': { x: 68, y: 134 },
    SS: { x: 91, y: 99 },
    LF: { x: 76, y: 60 },
    CF: { x: 175, y: 42 },
    RF: { x: 274, y: 60 },
};

function reachOf(degrees: number, meters: number): number {
    const dirtMeters = REACH.dirt * METERS.basePath;
    if (meters <= dirtMeters) return meters / METERS.basePath;
    const towardLine = Math.min(1, Math.abs(degrees) / FOUL_LINE);
    const fence = METERS.fenceAtCenter - towardLine * (METERS.fenceAtCenter - METERS.fenceAtLines);
    // Parks differ, so only the result says that a ball cleared the fence.
    return Math.min(REACH.track, REACH.dirt + ((meters - dirtMeters) / (fence - dirtMeters)) * (REACH.fence - REACH.dirt));
}

const EDGE = 7;
const clamp = (value: number, size: number): number => Math.min(size - EDGE, Math.max(EDGE, value));

/** Where a ball went. With only its fielder known, that is a direction and not a place, so `isExact` is false. */
export function ballSpot({ angle, meters, position }: BattedBall, isHomeRun: boolean): (Spot & { isExact: boolean }) | null {
    if (angle !== undefined && meters !== undefined) {
        const { x, y } = spotAt(angle, isHomeRun && meters > METERS.fenceAtLines - 10 ? REACH.stands : reachOf(angle, meters));
        return { x: clamp(x, FIELD.width), y: clamp(y, FIELD.height), isExact: true };
    }
    return position ? { ...FIELDER_SPOTS[position], isExact: false } : null;
}

/** A straight line along the ground, or an arc through the air. */
export function flightPath({ x, y }: Spot, path: BattedBall['path']): string {
    const lift = path === 'fly' ? 0.22 * Math.hypot(x - HOME.x, y - HOME.y) : 0;
    const bow = x < HOME.x ? lift / 2 : -lift / 2;
    return `M${HOME.x} ${HOME.y}Q${(HOME.x + x) / 2 + bow} ${(HOME.y + y) / 2 - lift} ${x} ${y}`;
}
