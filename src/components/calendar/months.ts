import dayjs from 'dayjs';
import { isDate } from '@/domain';

const WEEK = [0, 1, 2, 3, 4, 5, 6];

/** A month is written YYYY-MM. */
export const isMonth = (value: unknown): value is string => typeof value === 'string' && isDate(`${value}-01`);

export const addMonths = (month: string, months: number): string => dayjs(`${month}-01`).add(months, 'month').format('YYYY-MM');

/** The dates of the weeks that a month touches. They begin on Monday, as Japanese baseball's schedules do. */
export function weeksOf(month: string): string[][] {
    const first = dayjs(`${month}-01`);
    const daysBefore = (first.day() + 6) % WEEK.length;
    return Array.from({ length: Math.ceil((daysBefore + first.daysInMonth()) / WEEK.length) }, (_, week) =>
        WEEK.map((weekday) => first.add(week * WEEK.length + weekday - daysBefore, 'day').format('YYYY-MM-DD'))
    );
}
