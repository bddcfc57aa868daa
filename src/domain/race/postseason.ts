import { findClub } from '../clubs';
import { isCalledOff, otherSide, outcomeFor, sideOfTeam, teamIdOf } from '../games';
import type { Game } from '../schemas/document.schema';
import type { PostseasonSeries, Standing } from '../schemas/standings.schema';
import { gamesIn, tallyOf } from './clubSeason';

const JAPAN_SERIES_WINS = 4;
const FAR_BEHIND = 10;

/** A Climax Series stage: how many games it may take, and the wins that its host starts with. */
interface Stage {
    stage: 'first' | 'final';
    games: number;
    headStart: number;
}

function stageOf(season: number, host: Standing, visitor: Standing): Stage {
    if (host.place !== 1) return { stage: 'first', games: 3, headStart: 0 };
    if (season === 2020) return { stage: 'final', games: 4, headStart: 1 };
    const isOutclassed = season >= 2026 && (visitor.wins < visitor.losses || visitor.gamesBehind >= FAR_BEHIND);
    return isOutclassed ? { stage: 'final', games: 7, headStart: 2 } : { stage: 'final', games: 6, headStart: 1 };
}

/** Where a game's round is numbered, it tells of earlier games that are not stored. */
function lacksGames(games: Game[]): boolean {
    return games.some(({ round }, index) => Number(/\d+/.exec(round?.en ?? round?.ja ?? '')?.[0] ?? 0) > index + 1);
}

/**
 * How a club's latest series stands, from its postseason games so far in order of play. Null where that cannot be told: with
 * games of the series missing, or for a Climax Series with no final table.
 */
export function postseasonSeriesOf(teamId: string, postseason: Game[], standings: Standing[]): PostseasonSeries | null {
    const sideIn = (game: Game): 'away' | 'home' => sideOfTeam(game, teamId) ?? 'home';
    const opponentIn = (game: Game): string => teamIdOf(game, otherSide(sideIn(game)));
    const latest = postseason.at(-1);
    if (!latest) return null;
    const opponentId = opponentIn(latest);
    const games = postseason.filter((game) => opponentIn(game) === opponentId && !isCalledOff(game));
    const [club, opponent] = [findClub(teamId), findClub(opponentId)];
    const lacksResult = games.some((game) => game.date < latest.date && outcomeFor(game, 'home') === null);
    if (!club || !opponent || lacksResult || lacksGames(games)) return null;

    const played = tallyOf(games.flatMap((game) => outcomeFor(game, sideIn(game)) ?? []));
    if (club.league !== opponent.league) {
        const [winsNeeded, lossesLeft] = [JAPAN_SERIES_WINS - played.wins, JAPAN_SERIES_WINS - played.losses];
        return { stage: 'japan', opponentId, ...played, headStart: 0, winsNeeded, opponentWinsNeeded: lossesLeft };
    }

    const [ours, theirs] = [teamId, opponentId].map((id) => standings.find((row) => row.teamId === id && row.gamesLeft === 0));
    if (!ours || !theirs) return null;
    const isHost = ours.place < theirs.place;
    const { stage, games: most, headStart } = isHost ? stageOf(latest.season, ours, theirs) : stageOf(latest.season, theirs, ours);
    const [wins, losses] = [played.wins + (isHost ? headStart : 0), played.losses + (isHost ? 0 : headStart)];
    // Ties use up games, and a series that ends level goes to the club that finished higher.
    const winsAtStake = wins + losses + most - gamesIn(played);
    const [hostNeeds, visitorNeeds] = [Math.ceil(winsAtStake / 2), Math.floor(winsAtStake / 2) + 1];
    return {
        stage,
        opponentId,
        wins,
        losses,
        ties: played.ties,
        headStart: isHost ? headStart : 0 - headStart,
        winsNeeded: Math.max(0, (isHost ? hostNeeds : visitorNeeds) - wins),
        opponentWinsNeeded: Math.max(0, (isHost ? visitorNeeds : hostNeeds) - losses),
    };
}
