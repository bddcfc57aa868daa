import { isCalledOff, isUpcoming, scoreOf } from '../games';
import { japanClock } from '../japanTime';
import type { Alert } from '../schemas/alert.schema';
import type { Team } from '../schemas/basics.schema';
import type { Game } from '../schemas/document.schema';
import { SIDES } from '../vocabulary';
import { startOf } from './gameNews';

/** A summer's day has hundreds of regional games. */
const MOST_NAMED = 4;

interface ListedGame {
    game: Game;
    /** The visitor, then the home team. */
    teams: Team[];
}

export const isSchoolGame = ({ genre, isReplay }: Game): boolean => genre === 'highschool' && !isReplay;

const LANGUAGES = {
    en: {
        nameOf: (team: Team): string => team.shortName,
        fixture: (away: string, home: string, time: string): string => `${away} at ${home}${time && `, ${time} JST`}`,
        more: (count: number): string => `and ${count} more`,
    },
    ja: {
        nameOf: (team: Team): string => team.shortNameJa ?? team.shortName,
        fixture: (away: string, home: string, time: string): string => `${time} ${away} 対 ${home}`.trim(),
        more: (count: number): string => `ほか${count}試合`,
    },
};

function textOf(listed: ListedGame[], { nameOf, fixture, more }: (typeof LANGUAGES)['en'], hasScores: boolean): string {
    const lines = listed.slice(0, MOST_NAMED).map(({ game, teams }) => {
        const [away = '', home = ''] = teams.map(nameOf);
        if (hasScores) return `${away} ${game.awayScore ?? ''}-${game.homeScore ?? ''} ${home}`;
        return fixture(away, home, game.startTime ? japanClock(game.startTime) : '');
    });
    if (listed.length > MOST_NAMED) lines.push(more(listed.length - MOST_NAMED));
    return lines.join('\n');
}

/** It has its words in `text`, as an editor's notice of the same item does. */
function roundUp(key: 'hs_today_schedule' | 'hs_today_results', mark: string, listed: ListedGame[]): Alert {
    const hasScores = key === 'hs_today_results';
    const text = { en: textOf(listed, LANGUAGES.en, hasScores), ja: textOf(listed, LANGUAGES.ja, hasScores) };
    const gameId = (listed.length === 1 && listed[0]?.game.id) || null;
    return { id: ['@day', key, mark].join(':'), key, teamId: null, gameId, text };
}

/** A day's high-school schedule while a game is still to start, and its results once all are over. */
export function schoolDayAlertsOf(date: string, day: ListedGame[]): Alert[] {
    const games = day
        .filter(({ game }) => isSchoolGame(game) && !isCalledOff(game))
        .sort((a, b) => startOf(a.game) - startOf(b.game) || (a.game.gameNumber ?? 0) - (b.game.gameNumber ?? 0));
    if (games.some(({ game }) => isUpcoming(game))) return [roundUp('hs_today_schedule', date, games)];

    const finals = games.filter(({ game }) => game.status === 'final');
    if (finals.length === 0 || games.some(({ game }) => game.status === 'live')) return [];
    // A game that is added later, or a corrected score, brings the results again.
    const runs = SIDES.map((side) => finals.reduce((total, { game }) => total + (scoreOf(game, side) ?? 0), 0));
    return [roundUp('hs_today_results', [date, finals.length, ...runs].join('.'), finals)];
}
