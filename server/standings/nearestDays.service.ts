import type { Genre, NearestDays } from '@/domain';
import type { Db } from '../db';

/** The days before and after a date on which a genre has a game that was not called off. */
export async function nearestDaysOf(db: Db, genre: Genre, date: string): Promise<Pick<NearestDays, 'previous' | 'next'>> {
    const days = db
        .selectFrom('games')
        .select('date')
        .where('genre', '=', genre)
        .where('status', 'not in', ['postponed', 'cancelled'])
        .limit(1);
    const previous = await days.where('date', '<', date).orderBy('date', 'desc').executeTakeFirst();
    const next = await days.where('date', '>', date).orderBy('date').executeTakeFirst();
    return { previous: previous?.date ?? null, next: next?.date ?? null };
}
