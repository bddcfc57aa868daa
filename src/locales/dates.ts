import dayjs from 'dayjs';
import type { Game } from '@/domain';
import { language, t } from './i18n';

const format = (value: string | number, pattern: string): string => dayjs(value).locale(language).format(pattern);
export const dates = {
    /** A date, or an instant's day on the device, with its weekday. It has its year unless that is this year and `seenFrom`'s. */
    day(date: string, seenFrom = date): string {
        const isThisYear = [dayjs(), dayjs(seenFrom)].every((day) => day.isSame(date, 'year'));
        return format(date, t(isThisYear ? 'common.formats.day' : 'common.formats.dayWithYear'));
    },
    /** The same with no weekday. It has its year unless that is `seenFrom`'s. */
    shortDay: (date: string | number, seenFrom = date): string =>
        format(date, t(dayjs(seenFrom).isSame(date, 'year') ? 'common.formats.shortDay' : 'common.formats.shortDayWithYear')),
    weekday: (date: string): string => format(date, 'ddd'),
    /** The name of a date's month, in short. */
    month: (dateOrMonth: string): string => format(dateOrMonth, 'MMM'),
    /** An instant on the device's clock, or "TBD" for none. */
    time: (instant: string | number | null): string =>
        instant === null ? t('common.timeUnknown') : format(instant, t('common.formats.time')),
    /** A game's start on the device's clock. Its date is Japan's, so a start that falls on another day here has its weekday. */
    start: ({ date, startTime }: Pick<Game, 'date' | 'startTime'>): string =>
        startTime && !dayjs(startTime).isSame(date, 'day')
            ? `${dates.weekday(startTime)} ${dates.time(startTime)}`
            : dates.time(startTime),
    /** An instant's day on the device, or null where that is the device's today. */
    otherDay: (instant: string | number): string | null =>
        dayjs().isSame(instant, 'day') ? null : dates.shortDay(instant, Date.now()),
};
