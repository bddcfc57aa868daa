import { isUpcoming, participantsOf, type DayHistory, type Game, type StatLine, type StatRole } from '@/domain';
import { historyOf } from '../stats/stats.service';
import type { View } from '../stats/view';

type DayPlayers = Pick<DayHistory, 'starters' | 'homeRunHitters'>;

async function seasonLinesBefore(view: View, game: Game, playerIds: (string | null)[], role: StatRole): Promise<StatLine[]> {
    if (!playerIds.some(Boolean)) return [];
    const { value: scoredRevision } = await view.games.state(game.id, view.delay);
    const participants = participantsOf(scoredRevision.scored).filter(({ playerId }) => playerIds.includes(playerId));
    const lines = await view.remember(['card', role, game.id, scoredRevision.revision], () =>
        historyOf(view, scoredRevision, 'season', participants)
    );
    return lines.filter(({ key }) => key === role);
}

/** What the day's cards tell of players' seasons. */
export async function dayPlayersOf(view: View, date: string): Promise<DayPlayers> {
    const rows = await view.db.selectFrom('game_days').select('game_id').where('date', '=', date).execute();
    const { value: listings } = await view.games.listings(rows.map(({ game_id }) => game_id).sort(), view.delay);
    const { starters, homeRunHitters }: DayPlayers = { starters: [], homeRunHitters: [] };
    for (const { game } of listings) {
        const starterIds = isUpcoming(game) ? Object.values(game.probableStarters) : [];
        for (const { playerId, values, partial } of await seasonLinesBefore(view, game, starterIds, 'pitching'))
            starters.push({ gameId: game.id, playerId, values: partial?.games === 0 ? {} : values, partial });

        const hitterIds = game.genre === 'pro' || game.genre === 'mlb' ? game.homeRuns.map(({ playerId }) => playerId) : [];
        for (const { playerId, values, partial } of await seasonLinesBefore(view, game, hitterIds, 'batting'))
            if (partial?.games !== 0 && values.hr !== undefined)
                homeRunHitters.push({ gameId: game.id, playerId, before: values.hr, partial });
    }
    return { starters, homeRunHitters };
}
