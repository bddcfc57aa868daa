import type { Clock, Feature, ServerContext } from '../context';
import type { Db, TimeColumn } from '../db';
import { LONGEST_DELAY_MS } from '../games/games.service';
import type { Batch, Batches } from './batches';

/** The clock drift and correction that is normal between servers. */
const SKEW_MS = 5000;

/** A clock that ignores a small step back, so that nothing already shown is hidden again. A larger step is followed and reported. */
export function watchClock(source: Clock): { clock: Clock; onSetBack(listener: () => unknown): void } {
    let latest = 0;
    let listener: (() => unknown) | undefined;
    function clock(): number {
        const now = source();
        const isSetBack = now < latest - SKEW_MS;
        if (now > latest || isSetBack) latest = now;
        if (isSetBack && listener) setImmediate(listener);
        return latest;
    }
    return { clock, onSetBack: (given) => (listener = given) };
}

async function hasTimesAfter(db: Db, [table, column]: TimeColumn, moment: number): Promise<boolean> {
    const time = db.dynamic.ref(column);
    const rows = db.selectFrom(table).select(time).where(time, '>', moment).where(time, '<', Number.MAX_SAFE_INTEGER);
    return (await rows.limit(1).executeTakeFirst()) !== undefined;
}

async function pullBack({ db, now, sequence }: Batch, columns: TimeColumn[]): Promise<void> {
    const [limit, pulledBack] = [now + SKEW_MS, now - LONGEST_DELAY_MS];
    await db
        .updateTable('game_changes')
        .set({ arrived_at: pulledBack })
        .where('game_id', 'in', db.selectFrom('games').select('id').where('arrived_at', '>', limit))
        .where('arrived_at', '>', limit)
        .execute();
    // Giving them this batch's number makes every server read these games again.
    await db.updateTable('games').set({ sequence }).where('arrived_at', '>', limit).execute();
    for (const [table, column] of columns) {
        const time = db.dynamic.ref(column);
        await db
            .updateTable(table)
            .set({ [column]: pulledBack })
            .where(time, '>', limit)
            .where(time, '<', Number.MAX_SAFE_INTEGER)
            .execute();
    }
}

/**
 * What arrived while the clock was ahead would be held back from delayed fans until that time came. How long ago it really
 * arrived is unknown, so it is dated just outside the longest delay. With nothing ahead, nothing is written.
 */
export async function pullBackArrivals({ db, clock, logger }: ServerContext, batches: Batches, features: Feature[]): Promise<void> {
    const columns: TimeColumn[] = [['games', 'arrived_at'], ...features.flatMap(({ arrivalTimes = [] }) => arrivalTimes)];
    try {
        // A batch that began while the clock was wrong may still be running.
        await batches.settled();
        const ahead: TimeColumn[] = [];
        for (const column of columns) if (await hasTimesAfter(db, column, Math.floor(clock()) + SKEW_MS)) ahead.push(column);
        if (ahead.length === 0) return;
        await batches.run((batch) => pullBack(batch, ahead));
        logger.warn('the clock has gone back, so arrival times that lay ahead of it were pulled back');
    } catch (error) {
        logger.error({ err: error }, 'could not pull back arrival times that lie ahead of the clock');
    }
}
