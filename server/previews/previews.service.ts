import {
    hottestOf,
    playerIn,
    scoreOf,
    sideOfTeam,
    SIDES,
    teamIdOf,
    type Game,
    type Player,
    type Preview,
    type Side,
} from '@/domain';
import { competitionOf, gameOrderOf, RECENT_GAMES } from '@/domain/history';
import { sumLines } from '../stats/sums';
import { listingsById, type History, type View } from '../stats/view';

const HOT_BATTERS_A_SIDE = 2;

const finalsOf = ({ finals }: History, teamId: string): History['finals'] =>
    finals.where(({ or, eb }) => or([eb('away_id', '=', teamId), eb('home_id', '=', teamId)])).orderBy('game_order', 'desc');

async function seriesOf(view: View, earlier: History, game: Game): Promise<Preview['series']> {
    const visitors = await finalsOf(earlier, game.awayTeamId).select(['game_id', 'away_id', 'home_id', 'winner']).execute();
    const meetings = visitors.filter(({ away_id, home_id }) => away_id === game.homeTeamId || home_id === game.homeTeamId);
    const winsOf = (teamId: string): number =>
        meetings.filter((final) => SIDES.some((side) => final.winner === side && final[`${side}_id`] === teamId)).length;

    const latestIds = meetings.slice(0, RECENT_GAMES).map(({ game_id }) => game_id);
    const listings = await listingsById(view, latestIds);
    const latest = latestIds.flatMap((gameId) => {
        const then = listings.get(gameId)?.game;
        const [away, home] = SIDES.map((side) => then && scoreOf(then, sideOfTeam(then, teamIdOf(game, side)) ?? side));
        return then && away != null && home != null ? { gameId, date: then.date, score: { away, home } } : [];
    });
    const stated = game.recordsBefore?.away;
    return {
        wins: { away: winsOf(game.awayTeamId), home: winsOf(game.homeTeamId) },
        ties: meetings.filter(({ winner }) => winner === 'tie').length,
        isPartial: stated !== undefined && visitors.length < stated.wins + stated.losses,
        latest,
    };
}

/** Each player is taken from the first of these games that names him, since the coming game may name nobody yet. */
async function playerFrom(view: View, gameIds: string[], playerId: string): Promise<Player | undefined> {
    for (const gameId of gameIds) {
        const player = playerIn((await view.games.state(gameId, view.delay)).value.scored, playerId);
        if (player) return player;
    }
    return undefined;
}

async function hotBattersOf(view: View, earlier: History, teamId: string, side: Side): Promise<Preview['hot']> {
    const recent = await finalsOf(earlier, teamId).select(['game_id', 'coverage']).limit(RECENT_GAMES).execute();
    const gameIds = recent.flatMap(({ game_id, coverage }) => (coverage === 'score' ? [] : game_id));
    if (gameIds.length === 0) return [];
    const lines = await sumLines(earlier.lines.where('team_id', '=', teamId).where('game_id', 'in', gameIds), 'batting');

    const hot: Preview['hot'] = [];
    for (const { playerId, games, values } of hottestOf(lines, HOT_BATTERS_A_SIDE)) {
        const player = await playerFrom(view, gameIds, playerId);
        if (player) hot.push({ player, side, games, values });
    }
    return hot;
}

/** What the two teams bring to a game, as things stood before it. */
export async function previewOf(view: View, game: Game): Promise<Preview> {
    const earlier = view.narrowed({ competitions: [competitionOf(game)], before: gameOrderOf(game), without: game.id });
    const hot = await Promise.all(SIDES.map((side) => hotBattersOf(view, earlier, teamIdOf(game, side), side)));
    return { series: await seriesOf(view, earlier, game), hot: hot.flat() };
}
