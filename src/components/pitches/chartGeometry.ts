import { ZONE_EDGES, type Pitch } from '@/domain';

export interface Point {
    x: number;
    y: number;
}

/** The drawing's own units. It is seen from the mound, so a right-handed batter stands on the right. */
export const CANVAS = { width: 210, height: 264 } as const;
export const ZONE = { left: 44, top: 64, width: 122, height: 140 } as const;
/** The narrowest that the chart is drawn, which makes the zone 110 wide. */
export const LEAST_CHART_WIDTH = Math.ceil((110 * CANVAS.width) / ZONE.width);

/** How far a marker's centre may stray from the zone on each side and still be drawn whole. */
const ROOM = { left: 24, right: 24, above: 44, below: 40 };
/** Two markers this far apart both show their numbers. */
export const MARKER_GAP = 22;
const NUDGE_STEP = 3;
const NUDGES_A_RING = 16;
const RINGS = 20;

/** True to scale in and near the zone; a wide miss is eased in, which leaves the zone more of a small screen. */
function alongAxis(value: number, start: number, length: number, roomBefore: number, roomAfter: number): number {
    const offset = ((value - ZONE_EDGES.near) / (ZONE_EDGES.far - ZONE_EDGES.near)) * length;
    if (offset < 0) return start + roomBefore * Math.tanh(offset / roomBefore);
    if (offset > length) return start + length + roomAfter * Math.tanh((offset - length) / roomAfter);
    return start + offset;
}

export function chartPoint({ zoneX, zoneY }: Pick<Pitch, 'zoneX' | 'zoneY'>): Point | null {
    if (zoneX === null || zoneY === null) return null;
    return {
        x: alongAxis(zoneX, ZONE.left, ZONE.width, ROOM.left, ROOM.right),
        y: alongAxis(zoneY, ZONE.top, ZONE.height, ROOM.above, ROOM.below),
    };
}

const within = (value: number, start: number, end: number): boolean => value >= start && value <= end;

export const isInZone = ({ x, y }: Point): boolean =>
    within(x, ZONE.left, ZONE.left + ZONE.width) && within(y, ZONE.top, ZONE.top + ZONE.height);

const isOnChart = ({ x, y }: Point): boolean =>
    within(x, ZONE.left - ROOM.left, ZONE.left + ZONE.width + ROOM.right) &&
    within(y, ZONE.top - ROOM.above, ZONE.top + ZONE.height + ROOM.below);

/** The nearest free place that neither turns a strike into a ball nor a ball into a strike. */
function freePlaceNear(origin: Point, taken: Point[]): Point {
    for (let ring = 0; ring <= RINGS; ring++) {
        for (let nudge = 0; nudge < NUDGES_A_RING; nudge++) {
            const angle = (2 * Math.PI * nudge) / NUDGES_A_RING;
            const place = { x: origin.x + ring * NUDGE_STEP * Math.cos(angle), y: origin.y + ring * NUDGE_STEP * Math.sin(angle) };
            const isFree = taken.every(({ x, y }) => Math.hypot(x - place.x, y - place.y) >= MARKER_GAP);
            if (isFree && isOnChart(place) && isInZone(place) === isInZone(origin)) return place;
        }
    }
    return origin;
}

/** Where each located pitch is drawn, by id. The newest is exact; an older one that it would hide steps aside. */
export function placeMarkers(pitches: Pick<Pitch, 'id' | 'zoneX' | 'zoneY'>[]): Map<string, Point> {
    const places = new Map<string, Point>();
    for (const pitch of [...pitches].reverse()) {
        const point = chartPoint(pitch);
        if (point) places.set(pitch.id, freePlaceNear(point, [...places.values()]));
    }
    return places;
}

/** A pitch's place in words, for those who can't see the chart. */
export function regionOf(pitch: Pick<Pitch, 'zoneX' | 'zoneY'>): 'inZone' | 'high' | 'low' | 'wide' | 'unknown' {
    const point = chartPoint(pitch);
    if (!point) return 'unknown';
    if (isInZone(point)) return 'inZone';
    if (point.y < ZONE.top) return 'high';
    return point.y > ZONE.top + ZONE.height ? 'low' : 'wide';
}
