import { isCalledOff, isUpcoming } from '../games';
import type { Alert } from '../schemas/alert.schema';
import type { Team } from '../schemas/basics.schema';
import type { Game } from '../schemas/document.schema';
import { scoreIn, startOf } from './gameNews';

/** A summer's day has hundreds of regional games. */
const MOST_NAMED = 4;

interface ListedGame {
    game: Game;
    /** The visitor, then the home team. */
    teams: Team[];
}

export const isSchoolGame = ({ genre, isReplay }: Game): boolean => genre === 'highschool' && !isReplay;

function roundUp(key: 'hs_today_schedule' | 'hs_today_results', mark: string, listed: ListedGame[]): Alert {
    const named = listed.slice(0, MOST_NAMED).flatMap(({ game, teams: [away, home] }) => {
        const score = key === 'hs_today_results' ? scoreIn(game) : undefined;
        return away && home ? [{ teams: { away, home }, startTime: game.startTime, score }] : [];
    });
    const gameId = (listed.length === 1 && listed[0]?.game.id) || null;
    return { id: ['@day', key, mark].join(':'), key, teamId: null, gameId, day: { games: listed.length, named } };
}

/** A day's high-school schedule while a game is still to start, and its results once all are over. */
export function schoolDayAlertsOf(date: string, day: ListedGame[]): Alert[] {
    const games = day
        .filter(({ game }) => isSchoolGame(game) && !isCalledOff(game))
        .sort((a, b) => startOf(a.game) - startOf(b.game) || (a.game.gameNumber ?? 0) - (b.game.gameNumber ?? 0));
    if (games.some(({ game }) => isUpcoming(game))) return [roundUp('hs_today_schedule', date, games)];

    const finals = games.filter(({ game }) => game.status === 'final');
    const isOver = finals.length > 0 && games.every(({ game }) => game.status !== 'live');
    // A game that is added after the others have ended brings the results again.
    return isOver ? [roundUp('hs_today_results', `${date}.${finals.length}`, finals)] : [];
}
