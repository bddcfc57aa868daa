import { ZONE_EDGES } from '@/domain';

function along(share: number): number {
    const place = ZONE_EDGES.near + share * (ZONE_EDGES.far - ZONE_EDGES.near);
    return Math.round(Math.min(1, Math.max(0, place)) * 1000) / 1000;
}

/** A pitch's place on the chart, from how far across and down the strike zone it is (0 to 1), as seen from the mound. */
export const onChart = (across: number, down: number): { zoneX: number; zoneY: number } => ({
    zoneX: along(across),
    zoneY: along(down),
});
