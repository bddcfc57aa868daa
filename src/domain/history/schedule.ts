import type { Game } from '../schemas/document.schema';
import type { GameRecord } from '../schemas/feed.schema';
import type { Side } from '../vocabulary';

/** How many games a team had played before this one, by its record or else by its players' season lines. */
export function gamesPlayedBefore({ header, details, players = [], before = [] }: GameRecord, side: Side): number | null {
    const record = details?.recordsBefore?.[side];
    if (record) return record.wins + record.losses;
    const ids = new Set(players.filter(({ teamId }) => teamId === header?.[side].id).map(({ id }) => id));
    const counts = before.flatMap(({ playerId, batting }) => (ids.has(playerId) ? (batting?.g ?? []) : []));
    // The second highest, since a traded man can have played more games than his new team.
    return counts.sort((a, b) => b - a)[1] ?? null;
}

/** 6 for the sixth game of a postseason or all-star series. */
export function seriesGameOf({ phase, round }: Pick<Game, 'phase' | 'round'>): number | null {
    const number = /\bGame (\d{1,2})\b/i.exec(round?.en ?? '') ?? /第(\d{1,2})戦/.exec(round?.ja?.normalize('NFKC') ?? '');
    return number && (phase === 'postseason' || phase === 'allstar') ? Number(number[1]) : null;
}
