import type { Game } from '@/domain';
import { dates, names } from '@/locales';

const listed = (parts: string[]): string => parts.filter(Boolean).join(' · ');

/** "Japan Series · Game 5". Empty for most games. */
export const eventText = ({ tournament, round }: Game): string => listed([names.wording(tournament), names.wording(round)]);

export const dayAndParkText = ({ startTime, date, park }: Game): string =>
    listed([dates.day(startTime ?? date), names.wording(park)]);
