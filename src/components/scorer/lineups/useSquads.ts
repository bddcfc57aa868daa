import type { BySide, Header, SavedTeam, Team } from '@/domain';
import { savedTeamsOf } from '@/state/scoring';
import { useDesk } from '../useDesk';

/** What the phone remembers of a game's two teams. */
export function useSquads({ away, home }: Header): BySide<SavedTeam> {
    const saved = savedTeamsOf(useDesk());
    const squadOf = (team: Team): SavedTeam => ({
        players: [],
        lineup: null,
        ...saved.find((each) => each.team.id === team.id),
        team,
    });
    return { away: squadOf(away), home: squadOf(home) };
}
