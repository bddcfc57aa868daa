import { isUpcoming, sideOfTeam } from './games';
import type { Game } from './schemas/document.schema';
import type { GameStatus } from './vocabulary';

const LIST_RANK: Record<GameStatus, number> = {
    live: 0,
    suspended: 0,
    lineup_set: 1,
    scheduled: 1,
    final: 2,
    postponed: 3,
    cancelled: 3,
};
const PIN_RANK: Record<GameStatus, number> = { ...LIST_RANK, live: -1 };

/** A game with no fixed start follows those that have one. */
export const listedStartOf = ({ startTime }: Game): number => (startTime ? Date.parse(startTime) : Number.MAX_SAFE_INTEGER);
const farmLast = (a: Game, b: Game): number => Number(a.isFarm) - Number(b.isFarm);
const byId = (a: Game, b: Game): number => a.id.length - b.id.length || (a.id < b.id ? -1 : 1);
const bySchedule = (a: Game, b: Game): number =>
    listedStartOf(a) - listedStartOf(b) || farmLast(a, b) || (a.gameNumber ?? 0) - (b.gameNumber ?? 0) || byId(a, b);

/** Under way, to come by start time, final, called off. Among games that have begun, the top teams lead the farm. */
export function inListOrder(games: readonly Game[]): Game[] {
    return [...games].sort(
        (a, b) => LIST_RANK[a.status] - LIST_RANK[b.status] || (isUpcoming(a) ? 0 : farmLast(a, b)) || bySchedule(a, b)
    );
}

export const isTopTeamGame = (game: Game): boolean => game.genre === 'pro' && !game.isFarm;

/** Of a club's top-team games on one day: the one being played, else the next, else the latest result. */
export function gameToPin(games: readonly Game[], teamId: string): Game | undefined {
    const ours = games.filter((game) => isTopTeamGame(game) && sideOfTeam(game, teamId));
    return ours.sort(
        (a, b) =>
            PIN_RANK[a.status] - PIN_RANK[b.status] ||
            Number(a.isReplay) - Number(b.isReplay) ||
            (a.status === 'final' ? bySchedule(b, a) : bySchedule(a, b))
    )[0];
}

/** Of a club's other games on the pinned one's list, as in a doubleheader or past midnight: the latest result, and the next to start. */
export function gamesAround(games: readonly Game[], teamId: string, pinned: Game | undefined): { previous?: Game; next?: Game } {
    const others = games.filter((game) => game !== pinned && isTopTeamGame(game) && !game.isReplay && sideOfTeam(game, teamId));
    others.sort(bySchedule);
    return { previous: others.findLast(({ status }) => status === 'final'), next: others.find(isUpcoming) };
}
