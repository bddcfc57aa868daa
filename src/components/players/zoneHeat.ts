import { formatAverage, type Counts } from '@/domain';

/** With fewer, one hit more or less would change the colour. */
export const FEWEST_AT_BATS = 5;
const HOT_FROM = 0.3;
const COLD_UNDER = 0.2;

/** Judged by the average as it is written, so that a cell showing .300 is always hot. */
export function heatOf({ h = 0, ab = 0 }: Counts): 'hot' | 'cold' | 'even' {
    if (ab < FEWEST_AT_BATS) return 'even';
    const average = Number(formatAverage(h, ab));
    if (average >= HOT_FROM) return 'hot';
    return average < COLD_UNDER ? 'cold' : 'even';
}
