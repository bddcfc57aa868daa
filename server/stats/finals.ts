import { findClub, SIDES, type BySide, type League, type Team } from '@/domain';
import type { Outing, ScheduledGame } from '@/domain/history';
import type { HistoryLinesTable } from './stats.tables';
import { figuresIn } from './sums';
import { listingsById, type View } from './view';

export interface StoredFinal extends ScheduledGame {
    id: string;
    leagues: BySide<League>;
}

export const playedBy = (finals: View['finals'], teamIds: string[]): View['finals'] =>
    finals.where((row) => row.or(teamIds.flatMap((id) => [row('away_id', '=', id), row('home_id', '=', id)])));

/** In order of play. */
export async function finalsIn(finals: View['finals']): Promise<StoredFinal[]> {
    const rows = await finals
        .select(['game_id', 'competition', 'game_order', 'phase', 'coverage', 'series_game'])
        .select(['away_id', 'home_id', 'away_league', 'home_league', 'away_played', 'home_played'])
        .orderBy('game_order')
        .execute();
    return rows.map((row) => ({
        id: row.game_id,
        competition: row.competition,
        gameOrder: row.game_order,
        phase: row.phase,
        hasLines: row.coverage !== 'score',
        seriesGame: row.series_game,
        teamIds: { away: row.away_id, home: row.home_id },
        leagues: { away: row.away_league, home: row.home_league },
        played: { away: row.away_played, home: row.home_played },
    }));
}

/** The teams that played these games, each as its latest one names it. */
export async function teamsOf(view: View, finals: StoredFinal[]): Promise<Team[]> {
    const latestGames = new Map(finals.flatMap(({ id, teamIds }) => SIDES.map((side) => [teamIds[side], id])));
    const gameIds = [...latestGames].flatMap(([teamId, gameId]) => (findClub(teamId) ? [] : gameId));
    const listings = await listingsById(view, gameIds);
    return [...latestGames].flatMap(
        ([teamId, gameId]) => findClub(teamId) ?? listings.get(gameId)?.teams.find(({ id }) => id === teamId) ?? []
    );
}

/** Gives each of these rows its game. */
export async function outingsOf(view: View, rows: HistoryLinesTable[]): Promise<(Outing & { row: HistoryLinesTable })[]> {
    const listings = await listingsById(
        view,
        rows.map(({ game_id }) => game_id)
    );
    return rows.flatMap((row) => {
        const listing = listings.get(row.game_id);
        if (!listing) return [];
        return {
            row,
            playerId: row.player_id,
            role: row.role,
            gameOrder: row.game_order,
            ...figuresIn(row, row.role, row.provisional_er ?? row.provisional_rbi),
            game: listing.game,
            opponent: listing.teams.find(({ id }) => id !== row.team_id),
        };
    });
}
