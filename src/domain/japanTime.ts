export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
// Japan has kept no summer time since 1951.
const JAPAN_OFFSET_MS = 9 * HOUR_MS;

const inJapan = (instant: string | number): string => new Date(new Date(instant).getTime() + JAPAN_OFFSET_MS).toISOString();

/** The date in Japan at an instant, as YYYY-MM-DD. */
export const japanDate = (instant: string | number): string => inJapan(instant).slice(0, 10);

/** The time in Japan at an instant, as HH:MM. */
export const japanClock = (instant: string | number): string => inJapan(instant).slice(11, 16);

/** The instant at which a date begins in Japan, in epoch milliseconds. */
export function japanMidnight(date: string): number {
    return Date.parse(date) - JAPAN_OFFSET_MS;
}

/** The days since 1 January 1970. */
export const dayNumber = (date: string): number => Date.parse(date) / DAY_MS;

export function addDays(date: string, days: number): string {
    return japanDate(japanMidnight(date) + days * DAY_MS);
}

/** Whether a value is a YYYY-MM-DD date. The 30th of February parses, but comes back as another day. */
export const isDate = (value: unknown): value is string =>
    typeof value === 'string' && !Number.isNaN(Date.parse(value)) && addDays(value, 0) === value;
