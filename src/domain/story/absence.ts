import type { LogEntry } from '../schemas/play.schema';
import type { BySide, Side } from '../vocabulary';
import { isPlay, latestScoreIn, type Play } from './plays';

/** How far a fan has followed a game. The id finds the play after corrections; the count is the fallback if it is withdrawn. */
export interface Bookmark {
    playId?: string;
    plays: number;
}

/** The stretch of a game that a fan was not watching. On his first visit it has no `leftAt`. */
export interface Absence {
    leftAt?: Bookmark;
    backAt: Bookmark;
}

export interface MissedPlays {
    /** Undefined where he saw none. */
    lastSeen?: Play;
    plays: Play[];
    runs: BySide<number>;
    leader: { before: Side | null; now: Side | null };
    /** How many he has watched since. */
    playsSince: number;
}

export function bookmarkOf(log: LogEntry[]): Bookmark {
    const plays = log.filter(isPlay);
    return { playId: plays.at(-1)?.id, plays: plays.length };
}

function playsUpTo(plays: Play[], bookmark: Bookmark | undefined): Play[] {
    const found = plays.findIndex(({ entry }) => entry.id === bookmark?.playId);
    return plays.slice(0, found === -1 ? (bookmark?.plays ?? 0) : found + 1);
}

const scoreAfter = (plays: Play[]): BySide<number> => latestScoreIn(plays.map(({ entry }) => entry));

/** Null while it is level. */
export const leaderOf = ({ away, home }: BySide<number>): Side | null => (away === home ? null : away > home ? 'away' : 'home');

/** Null where he missed nothing. */
export function missedDuring(plays: Play[], { leftAt, backAt }: Absence): MissedPlays | null {
    const [seen, played] = [playsUpTo(plays, leftAt), playsUpTo(plays, backAt)];
    if (played.length <= seen.length) return null;
    const [then, now] = [scoreAfter(seen), scoreAfter(played)];
    return {
        lastSeen: seen.at(-1),
        plays: played.slice(seen.length),
        runs: { away: Math.max(0, now.away - then.away), home: Math.max(0, now.home - then.home) },
        leader: { before: leaderOf(then), now: leaderOf(now) },
        playsSince: plays.length - played.length,
    };
}
