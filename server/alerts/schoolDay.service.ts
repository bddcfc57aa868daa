import { hasSameScore, isCurrent, isSchoolGame, japanDate, japanMidnight, schoolDayAlertsOf, type Alert } from '@/domain';
import type { ChangedBatch, Listing, ServerContext } from '../context';
import type { Db } from '../db';
import { storeAlerts } from './alerts.service';

const MORNING_MS = 7 * 3_600_000;

async function alertsOfDay(db: Db, date: string): Promise<Alert[]> {
    const rows = await db
        .selectFrom('game_days')
        .innerJoin('games', 'games.id', 'game_days.game_id')
        .select('games.listing')
        .where('game_days.date', '=', date)
        .where('game_days.is_overnight', '=', 0)
        .execute();
    return schoolDayAlertsOf(
        date,
        rows.flatMap(({ listing }): Listing[] => (listing ? [JSON.parse(listing)] : []))
    );
}

/** The day's alerts, if one of its high-school games has just been listed, or has changed its status or its final score. */
export async function schoolDayAlerts({ db, changes, now }: ChangedBatch): Promise<Alert[]> {
    const today = japanDate(now);
    const dates = changes.flatMap(({ scored: { game }, previousGame }) => {
        const isAsBefore = game.status === previousGame?.status && game.date === previousGame.date;
        if (!isSchoolGame(game) || (isAsBefore && (game.status !== 'final' || hasSameScore(game, previousGame)))) return [];
        if (game.resumeDates.includes(today)) return [today];
        // A game that goes on past midnight counts toward the day on which it began.
        return game.date === today || (game.date < today && previousGame?.status === 'live' && isCurrent(game, now))
            ? [game.date]
            : [];
    });
    const alerts: Alert[] = [];
    for (const date of new Set(dates)) alerts.push(...(await alertsOfDay(db, date)));
    return alerts;
}

/** Games that were listed days ago don't change in the morning, so the clock has to bring their schedule. */
export function morningSchedule({ clock, publish }: ServerContext): () => Promise<void> {
    let toldOn = '';
    return async () => {
        const now = Math.floor(clock());
        const today = japanDate(now);
        if (toldOn === today || now < japanMidnight(today) + MORNING_MS) return;
        await publish(async (db) => {
            const schedule = (await alertsOfDay(db, today)).filter(({ key }) => key === 'hs_today_schedule');
            await storeAlerts(db, schedule, now);
        });
        toldOn = today;
    };
}
