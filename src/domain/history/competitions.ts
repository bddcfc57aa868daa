import { japanMidnight, MINUTE_MS } from '../japanTime';
import type { HeadedRecord } from '../records';
import type { Game, ScoredGame } from '../schemas/document.schema';

const HEAD_TO_HEAD_SEASONS = 3;

export type Setting = Pick<Game, 'season' | 'genre' | 'isFarm' | 'phase'>;

/** Games add up only within one of these: a season, a level and a phase, where interleague play is regular season. */
export function competitionOf({ season, genre, isFarm, phase }: Setting): string {
    return `${genre}:${isFarm ? 'farm' : 'top'}:${phase === 'interleague' ? 'regular' : phase}:${season}`;
}

/** For this season and the two before it: the regular season, and the game's own phase. */
export function headToHeadCompetitions(game: Setting): string[][] {
    return Array.from({ length: HEAD_TO_HEAD_SEASONS }, (_, yearsAgo) => {
        const then = { ...game, season: game.season - yearsAgo };
        return [...new Set([competitionOf({ ...then, phase: 'regular' }), competitionOf(then)])];
    });
}

/** Orders a team's games: by date, then game number, then start, with an unfixed start last. */
export function gameOrderOf({ date, gameNumber, startTime }: Pick<Game, 'date' | 'gameNumber' | 'startTime'>): number {
    const minute = startTime ? Math.floor((Date.parse(startTime) - japanMidnight(date)) / MINUTE_MS) : Infinity;
    const day = Number(date.replaceAll('-', ''));
    return (day * 10 + (gameNumber ?? 1)) * 10_000 + Math.min(Math.max(minute, 0), 9999);
}

export const dateOfGameOrder = (gameOrder: number): string => String(gameOrder).replace(/(....)(..)(..).*/, '$1-$2-$3');

/** A replay takes its original's id, date and start, and so its place in the season. Any other game is as it is. */
export const gameInSeason = ({ record, scored }: { record: HeadedRecord; scored: ScoredGame }): Game => ({
    ...scored.game,
    ...record.header.replayOf,
});

/** Whether later games' figures include this one. */
export const countsForHistory = (game: Game): boolean => game.status === 'final' && !game.isReplay;

/** A club's games that a calendar shows. */
export const isOfficial = (game: Game): boolean => !game.isFarm && !game.isReplay && game.phase !== 'exhibition';

export function gameOrdersOfDay(date: string): { first: number; last: number } {
    return {
        first: gameOrderOf({ date, gameNumber: 0, startTime: null }),
        last: gameOrderOf({ date, gameNumber: 9, startTime: null }),
    };
}

/** The reverse of `competitionOf`. */
export function settingOf(competition: string): Setting {
    const [genre, level, phase, season] = competition.split(':') as [Setting['genre'], string, Setting['phase'], string];
    return { genre, isFarm: level === 'farm', phase, season: Number(season) };
}

/** Whether a game's own figures are few, so that the regular season's belong beside them. */
export const followsRegularSeason = ({ phase }: Pick<Game, 'phase'>): boolean => phase === 'postseason' || phase === 'allstar';
