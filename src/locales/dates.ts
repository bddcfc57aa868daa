import dayjs from 'dayjs';
import { language, t } from './i18n';

interface Dates {
    /** A date, or an instant's day on the device, with its weekday, and its year unless that is this one. */
    day: (date: string) => string;
    /** A date, or an instant's day on the device. */
    shortDay: (dateOrInstant: string) => string;
    /** An instant on the device's clock, or "TBD" for none. */
    time: (instant: string | number | null) => string;
    /** An instant's day on the device, or null where that is the device's today. */
    otherDay: (instant: string | number) => string | null;
}

const format = (value: string | number, pattern: string): string => dayjs(value).locale(language).format(pattern);
const shortDay = (value: string | number): string => format(value, t('common.formats.shortDay'));
const time: Dates['time'] = (instant) => (instant === null ? t('common.timeUnknown') : format(instant, t('common.formats.time')));

export const dates: Dates = {
    day: (date) => format(date, t(dayjs().isSame(date, 'year') ? 'common.formats.day' : 'common.formats.dayWithYear')),
    shortDay,
    time,
    otherDay: (instant) => (dayjs().isSame(instant, 'day') ? null : shortDay(instant)),
};
