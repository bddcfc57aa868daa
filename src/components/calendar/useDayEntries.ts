import { useTranslation } from 'react-i18next';
import { isCalledOff, isUpcoming, otherSide, outcomeFor, scoreOf, sideOfTeam, teamIdOf } from '@/domain';
import type { Game, GameOutcome, Side, Team, TeamCalendar } from '@/domain';
import { useDates, useNames } from '@/hooks';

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

export function useDayEntries({ games, teams }: TeamCalendar, teamId: string): (date: string) => DayEntry[] {
    const { t } = useTranslation();
    const names = useNames();
    const dates = useDates();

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

    return (date) => games.filter((game) => game.date === date).map(entryOf);
}
