import { isCalledOff, isUnderWay, isUpcoming } from '../games';
import { japanDate, japanMidnight } from '../japanTime';
import type { AlertScene } from '../schemas/alert.schema';
import type { Game, ScoredGame } from '../schemas/document.schema';
import type { GameEvent } from '../schemas/event.schema';
import type { Side } from '../vocabulary';
import type { GameAlertKind } from './items';

export const ALERT_LIFE_MS = 10 * 60_000;
const CURRENT_MS = 12 * 3_600_000;

/** One change to a game. */
export interface GameNews {
    scored: ScoredGame;
    revision: number;
    previousGame: Game | null;
    /** Those that are new or replaced. */
    events: GameEvent[];
    now: number;
}

export interface AlertCause extends Omit<AlertScene, 'teams' | 'players'> {
    kind: GameAlertKind;
    /** Distinguishes it from others of its kind. It is made from what happened, not from event ids, so that a corrected play is told once. */
    mark?: string;
    /** Whose fans it is for; both sides' if left out. */
    audience?: Side;
    playerIds?: string[];
}

export const isRecent = (instant: string, now: number): boolean => now - Date.parse(instant) <= ALERT_LIFE_MS;
export const startOf = (game: Game): number =>
    game.startTime ? Date.parse(game.startTime) : japanMidnight(game.date) + CURRENT_MS;

/** Whether the game starts within 12 hours of now, or resumes today. */
export const isCurrent = (game: Game, now: number): boolean =>
    Math.abs(now - startOf(game)) <= CURRENT_MS || game.resumeDates.includes(japanDate(now));

/** A game that was called off may yet be played under the same id. */
export const wasYetToStart = ({ previousGame }: GameNews): boolean =>
    previousGame === null || isUpcoming(previousGame) || isCalledOff(previousGame);

/** Whether a current game is being fed as it is played: it was stored before, and has not jumped from unplayed to final. */
export const isFollowed = ({ scored: { game }, previousGame, now }: GameNews): boolean =>
    previousGame !== null && (game.status !== 'final' || isUnderWay(previousGame)) && isCurrent(game, now);

/** An event with no time is news only in a game that is being followed. */
export const freshEvents = (news: GameNews): GameEvent[] =>
    news.events.filter(({ at }) => (at ? isRecent(at, news.now) : isFollowed(news)));

/** Whether this change ends a game of today that was known already. Where the feed gives no time, that is when it ended. */
export const isSeenToEnd = ({ scored: { game }, previousGame, now }: GameNews): boolean =>
    game.status === 'final' && previousGame !== null && previousGame.status !== 'final' && isCurrent(game, now);

export const scoreIn = ({ awayScore: away, homeScore: home }: Game): AlertCause['score'] =>
    away === null || home === null ? undefined : { away, home };

export const hasSameScore = (a: Game, b: Game): boolean => a.awayScore === b.awayScore && a.homeScore === b.homeScore;
