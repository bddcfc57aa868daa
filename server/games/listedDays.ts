import { addDays, isUnderWay, type Game } from '@/domain';

interface ListedDay {
    date: string;
    /** The game is on this day's list only once the day has begun. */
    isOvernight: boolean;
}

/** A game's own day, the days on which it is resumed, and the morning after for as long as it is under way. */
export function listedDaysOf(game: Game): ListedDay[] {
    const dates = [...new Set([game.date, ...game.resumeDates])].sort();
    const days = dates.map((date) => ({ date, isOvernight: false }));
    return isUnderWay(game) ? [...days, { date: addDays(dates.at(-1) ?? game.date, 1), isOvernight: true }] : days;
}
