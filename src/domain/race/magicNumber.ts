import { CLUBS } from '../clubs';
import type { Team } from '../schemas/basics.schema';
import type { ClubSeason } from './clubSeason';
import { finish, finishWithAll, gamesLeftOf, type Contender } from './contender';
import { standsAbove } from './tieBreaks';

/** The least useful way to win this many more games: none against the rival, and interleague games first, since they break no tie. */
function finishWithWins(contender: Contender, wins: number, rival: ClubSeason): ClubSeason {
    const others = CLUBS.filter(({ id }) => id !== rival.club.id);
    const isInLeague = ({ league }: Team): number => Number(league === rival.club.league);
    const won: Record<string, number> = {};
    let toPlace = wins;
    for (const { id } of others.sort((a, b) => isInLeague(a) - isInLeague(b))) {
        won[id] = Math.min(toPlace, contender.left[id] ?? 0);
        toPlace -= won[id];
    }
    return finish(contender, (id, games) => ({ wins: won[id] ?? 0, losses: games - (won[id] ?? 0) }));
}

/**
 * The fewest further wins that put a club, yet to win the pennant, above every rival's best finish. It is unlit, and null, while
 * some rival could pass it by winning every game, though the club won all of its own but those against that rival.
 */
export function magicNumberOf(contender: Contender, rivals: Contender[]): number | null {
    let magic = 1;
    for (const rival of rivals) {
        const best = finishWithAll(rival, 'wins');
        const mostWins = gamesLeftOf(contender) - (contender.left[rival.club.id] ?? 0);
        if (!standsAbove(finishWithWins(contender, mostWins, rival), best)) return null;
        while (magic < mostWins && !standsAbove(finishWithWins(contender, magic, rival), best)) magic++;
    }
    return magic;
}
