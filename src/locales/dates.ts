import dayjs from 'dayjs';
import type { Game } from '@/domain';
import { language, t } from './i18n';

interface Dates {
    /** A date, or an instant's day on the device, with its weekday, and its year unless that is this one and that of `seenFrom`. */
    day: (date: string, seenFrom?: string) => string;
    /** A date, or an instant's day on the device. It has its year where that is not the year of `seenFrom`. */
    shortDay: (dateOrInstant: string, seenFrom?: string) => string;
    weekday: (dateOrInstant: string) => string;
    /** The name of a date's month, in short. */
    month: (dateOrMonth: string) => string;
    /** An instant on the device's clock, or "TBD" for none. */
    time: (instant: string | number | null) => string;
    /** A game's start on the device's clock. Its date is Japan's, so a start that falls on another day here has its weekday. */
    start: (game: Pick<Game, 'date' | 'startTime'>) => string;
    /** An instant's day on the device, or null where that is the device's today. */
    otherDay: (instant: string | number) => string | null;
}

const format = (value: string | number, pattern: string): string => dayjs(value).locale(language).format(pattern);
const shortDay = (value: string | number, seenFrom = value): string =>
    format(value, t(dayjs(seenFrom).isSame(value, 'year') ? 'common.formats.shortDay' : 'common.formats.shortDayWithYear'));
const weekday: Dates['weekday'] = (value) => format(value, 'ddd');
const time: Dates['time'] = (instant) => (instant === null ? t('common.timeUnknown') : format(instant, t('common.formats.time')));

export const dates: Dates = {
    day: (date, seenFrom = date) =>
        format(
            date,
            t(
                [dayjs(), dayjs(seenFrom)].every((day) => day.isSame(date, 'year'))
                    ? 'common.formats.day'
                    : 'common.formats.dayWithYear'
            )
        ),
    shortDay,
    weekday,
    month: (value) => format(value, 'MMM'),
    time,
    start: ({ date, startTime }) =>
        startTime && !dayjs(startTime).isSame(date, 'day') ? `${weekday(startTime)} ${time(startTime)}` : time(startTime),
    otherDay: (instant) => (dayjs().isSame(instant, 'day') ? null : shortDay(instant, Date.now())),
};
