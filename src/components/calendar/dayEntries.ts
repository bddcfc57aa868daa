import { otherSide, outcomeFor, scoreOf, sideOfTeam, teamIdOf } from '@/domain';
import type { Game, GameOutcome, Side, Team, TeamCalendar } from '@/domain';
import { dates, names, t } from '@/locales';

/** One game as the calendar's club sees it. */
export interface DayEntry {
    id: string;
    side: Side;
    opponent?: Team;
    outcome: GameOutcome | null;
    /** The result, the start time or the state. */
    gist: string;
    spoken: string;
}

export function dayEntries({ games, teams }: TeamCalendar, teamId: string, date: string): DayEntry[] {
    const entryOf = (game: Game): DayEntry => {
        const side = sideOfTeam(game, teamId) ?? 'home';
        const opponent = teams.find(({ id }) => id === teamIdOf(game, otherSide(side)));
        const outcome = outcomeFor(game, side);
        const { status } = game;
        const start = dates.start(game);
        const isToCome = status === 'scheduled' || status === 'lineup_set';
        const score = outcome && `${scoreOf(game, side)}–${scoreOf(game, otherSide(side))}`;
        const gist = score ?? (isToCome ? start : t(`calendar.status.${status}`));
        const spoken = [
            t(`calendar.side.${side}`),
            opponent && names.team(opponent),
            outcome && t(`common.outcome.${outcome}`),
            score ?? (isToCome ? start : t(`common.status.${status}`)),
        ];
        return { id: game.id, side, opponent, outcome, gist, spoken: spoken.filter(Boolean).join(' ') };
    };

    return games.filter((game) => game.date === date).map(entryOf);
}
