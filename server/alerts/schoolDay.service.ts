import { hasSameScore, isCurrent, isSchoolGame, japanClock, japanDate, schoolDayAlertsOf, type Alert } from '@/domain';
import type { ChangedBatch, Listing, ServerContext } from '../context';
import type { Db } from '../db';
import { storeAlerts } from './alerts.service';

const MORNING = '07:00';
const EVENING = '21:00';

async function listingsOn(db: Db, date: string): Promise<Listing[]> {
    const rows = await db
        .selectFrom('game_days')
        .innerJoin('games', 'games.id', 'game_days.game_id')
        .select('games.listing')
        .where('game_days.date', '=', date)
        .where('game_days.is_overnight', '=', 0)
        .execute();
    return rows.flatMap(({ listing }): Listing[] => (listing ? [JSON.parse(listing)] : []));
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
    for (const date of new Set(dates)) alerts.push(...schoolDayAlertsOf(date, await listingsOn(db, date)));
    return alerts;
}

/**
 * The round-ups that no change brings. In the morning it is the schedule of games that were listed days ago. In the evening it
 * is the results, which a game that nobody finished scoring would hold back for good.
 */
export function timedRoundUps({ db, clock, publish }: ServerContext): () => Promise<void> {
    let lastDone = '';
    return async () => {
        const now = Math.floor(clock());
        const [today, time] = [japanDate(now), japanClock(now)];
        const key = time < EVENING ? 'hs_today_schedule' : 'hs_today_results';
        if (time < MORNING || lastDone === today + key) return;
        const games = (await listingsOn(db, today)).filter(({ game }) => time < EVENING || game.status === 'final');
        const alerts = schoolDayAlertsOf(today, games).filter((alert) => alert.key === key);
        if (alerts.length > 0) await publish((transaction) => storeAlerts(transaction, alerts, now));
        lastDone = today + key;
    };
}
