import { isCalledOff, isUpcoming, otherSide, outcomeFor, scoreOf, sideOfTeam, teamIdOf } from '@/domain';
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
        const state = isUpcoming(game)
            ? dates.time(game.startTime)
            : t(isCalledOff(game) ? 'calendar.calledOff' : `common.status.${game.status}`);
        const gist = outcome ? `${scoreOf(game, side)}–${scoreOf(game, otherSide(side))}` : state;
        const spoken = [
            t(`calendar.side.${side}`),
            opponent && names.team(opponent),
            outcome && t(`common.outcome.${outcome}`),
            gist,
        ];
        return { id: game.id, side, opponent, outcome, gist, spoken: spoken.filter(Boolean).join(' ') };
    };

    return games.filter((game) => game.date === date).map(entryOf);
}
