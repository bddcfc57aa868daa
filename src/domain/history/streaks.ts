import { groupBy } from '../lists';
import type { StatLine } from '../schemas/history.schema';
import type { Counts, StatRole } from '../vocabulary';
import { roleKey } from './contributions';
import { trackRecordsOf, type Past } from './trackRecords';

export const NO_STREAK: Record<StatRole, Counts> = { batting: { g: 0 }, pitching: { g: 0, outs: 0 } };

/** A player's line in one game. Only the counts that decide a streak are needed. */
export interface StreakGame {
    playerId: string;
    role: StatRole;
    gameOrder: number;
    values: Counts;
}

/**
 * A streak after one more game: games with a hit, or outings without a run and their outs.
 * A hitless game ends one only once it is over, and only with an at-bat or a sacrifice fly (rule 9.23(b)).
 */
export function extendStreak(role: StatRole, streak: Counts, { ab, h, sf, r, outs }: Counts, isOver = true): Counts {
    const g = (streak.g ?? 0) + 1;
    if (role === 'pitching') return r === 0 && outs !== undefined ? { g, outs: (streak.outs ?? 0) + outs } : NO_STREAK.pitching;
    if (h) return { g };
    return !isOver || (ab === 0 && !sf) ? streak : NO_STREAK.batting;
}

/** The streak that some games end on. They come in order of play. */
export const streakOf = (role: StatRole, games: { values: Counts }[]): Counts =>
    games.reduce((streak, { values }) => extendStreak(role, streak, values), NO_STREAK[role]);

/** Each player's streak in this competition. It is counted from the last gap, and is partial if it reaches back to one. */
export function streakLines(past: Past, games: StreakGame[]): StatLine[] {
    const byRole = groupBy(games, ({ playerId, role }) => roleKey(playerId, role));
    return trackRecordsOf(past).map(({ member: { playerId }, role, gaps, isShort }) => {
        const since = gaps.at(-1)?.gameOrder ?? (isShort ? Infinity : 0);
        const known = byRole.get(roleKey(playerId, role))?.filter(({ gameOrder }) => gameOrder > since) ?? [];
        const isUnbroken = known.every(({ values }) => extendStreak(role, { g: 1 }, values).g);
        return {
            playerId,
            scope: 'streak',
            key: role,
            values: streakOf(role, known),
            ...(since > 0 && isUnbroken && { partial: { games: known.length } }),
        };
    });
}
