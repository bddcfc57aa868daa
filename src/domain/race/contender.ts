import { CLUBS } from '../clubs';
import { sumOf } from '../lists';
import type { Team } from '../schemas/basics.schema';
import type { Tally } from '../schemas/standings.schema';
import { gamesIn, NO_GAMES, sumTallies, type ClubSeason } from './clubSeason';
import type { Meetings } from './seasonRules';

/** A club's season so far, and the games that it has left against each other club. */
export interface Contender extends ClubSeason {
    left: Record<string, number>;
}

export type WinsOrLosses = 'wins' | 'losses';

export function contenderOf(season: ClubSeason, meetings: Meetings): Contender {
    const leftAgainst = ({ id, league }: Team): number =>
        (league === season.club.league ? meetings.inLeague : meetings.interleague) - gamesIn(season.against[id] ?? NO_GAMES);
    const others = CLUBS.filter(({ id }) => id !== season.club.id);
    return { ...season, left: Object.fromEntries(others.map((other) => [other.id, leftAgainst(other)])) };
}

export const gamesLeftOf = ({ left }: Contender): number => sumOf(Object.values(left));

/** The games left in a league. One between two of its clubs is in both clubs' lists, so it counts half in each. */
export function gamesLeftIn(table: Contender[]): number {
    const shareOf = (opponentId: string): number => (table.some(({ club }) => club.id === opponentId) ? 0.5 : 1);
    return table.flatMap(({ left }) => Object.entries(left)).reduce((sum, [id, games]) => sum + games * shareOf(id), 0);
}

export const rivalsOf = (contender: Contender, table: Contender[]): Contender[] => table.filter((other) => other !== contender);

/** The season as it would end, given how the remaining games against each opponent go. */
export function finish(contender: Contender, rest: (opponentId: string, games: number) => Partial<Tally>): ClubSeason {
    const against = Object.entries(contender.left).map(([id, games]) => [
        id,
        sumTallies([contender.against[id] ?? NO_GAMES, { ...NO_GAMES, ...rest(id, games) }]),
    ]);
    return { ...contender, against: Object.fromEntries(against) };
}

export const finishWithAll = (contender: Contender, outcome: WinsOrLosses): ClubSeason =>
    finish(contender, (_, games) => ({ [outcome]: games }));

export function* waysToPlay(games: number): Generator<Tally> {
    for (let ties = 0; ties <= games; ties++)
        for (let wins = 0; wins + ties <= games; wins++) yield { wins, losses: games - wins - ties, ties };
}

const withGames = (contender: Contender, opponentId: string, games: Tally): Contender => ({
    ...contender,
    against: { ...contender.against, [opponentId]: sumTallies([contender.against[opponentId] ?? NO_GAMES, games]) },
    left: { ...contender.left, [opponentId]: 0 },
});

/** A group of clubs after each way that one of them can play all its remaining games against an opponent. */
export function* waysToMeet(group: Contender[], one: Contender, opponentId: string): Generator<Contender[]> {
    for (const way of waysToPlay(one.left[opponentId] ?? 0))
        yield group.map((each) => {
            if (each === one) return withGames(each, opponentId, way);
            return each.club.id === opponentId
                ? withGames(each, one.club.id, { ...way, wins: way.losses, losses: way.wins })
                : each;
        });
}

/** Every final table that a league can still have. */
export function endingsOf(table: Contender[]): Contender[][] {
    const one = table.find((contender) => gamesLeftOf(contender) > 0);
    const opponent = CLUBS.find(({ id }) => one?.left[id]);
    return one && opponent ? [...waysToMeet(table, one, opponent.id)].flatMap(endingsOf) : [table];
}
