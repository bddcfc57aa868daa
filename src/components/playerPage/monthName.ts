import dayjs from 'dayjs';
import { language } from '@/locales';

/** "Apr" or 4月, for a month such as `2025-04`. */
export const monthName = (month: string): string => dayjs(`${month}-01`).locale(language).format('MMM');
