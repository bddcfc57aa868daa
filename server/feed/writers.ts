import { HOUR_MS, isUpcoming, MINUTE_MS, type GameRecord, type GameStatus, type GameUpdate } from '@/domain';
import type { Tables } from '../db';
import { ApiError } from '../http';

// Long enough for a rain delay, or for a scorer with no signal all game.
const HELD_MS = 6 * HOUR_MS;
// Long enough that a second feed, running behind, cannot take back the final.
const HELD_AFTER_END_MS = 30 * MINUTE_MS;
const ENDS: (GameStatus | null)[] = ['final', 'cancelled', 'postponed'];

const FEED = 'feed:';
const SCORER = 'scorer:';

/** Whoever sends an update. Two that write one game's play would undo or double each other's pitches. */
export interface Writer {
    key: string;
    takeOver: boolean;
}

export const feedWriter = (name = '', takeOver = false): Writer => ({ key: FEED + name, takeOver });
export const scorerWriter = (scorerId: string, device: string, takeOver = false): Writer => ({
    key: `${SCORER}${scorerId}:${device}`,
    takeOver,
});

export const isScorer = (writerKey: string | null): boolean => writerKey?.startsWith(SCORER) ?? false;

/** Whether his versions can be compared with the last writer's. A phone counts its own, and so does a feed that takes over. */
export const sharesVersions = ({ key, takeOver }: Writer, lastWriter: string | null): boolean =>
    key === lastWriter || !(takeOver || isScorer(key) || isScorer(lastWriter));

/** Any writer may change a game's header and details. */
export const touchesPlay = ({ events, put, withdraw, report, players }: GameUpdate): boolean =>
    Boolean(events ?? put ?? withdraw ?? report ?? players);

export const hasPlay = ({ events = [], report }: GameRecord): boolean =>
    events.length > 0 || (report !== undefined && !isUpcoming(report));

/** Another feed may follow once the holder has been silent for a while. A phone never may, since its plays may be days old. */
export function refuseSecondWriter(row: Tables['games'] | undefined, writer: Writer, now: number): void {
    if (!row?.writer || row.writer === writer.key || writer.takeOver) return;
    const heldUntil = row.written_at + (ENDS.includes(row.status) ? HELD_AFTER_END_MS : HELD_MS);
    if (now > heldUntil && !isScorer(writer.key)) return;

    const name = row.writer.slice(FEED.length);
    const holder = isScorer(row.writer) ? "a scorer's phone" : name ? `the feed "${name}"` : 'a feed with no name';
    throw new ApiError(409, 'other_writer', `Game ${row.id} is being written by ${holder}. Take it over on purpose to go on.`, {
        gameId: row.id,
    });
}
