import { CLUBS } from '../clubs';
import type { GameOutcome } from '../games';
import type { Team } from '../schemas/basics.schema';
import type { Tally } from '../schemas/standings.schema';
import type { Side } from '../vocabulary';

/** A final between two teams. */
export interface Result {
    date: string;
    awayId: string;
    homeId: string;
    winner: Side | 'tie';
}

/** A club's season, as it stands or as it might end. */
export interface ClubSeason {
    club: Team;
    /** By opponent. */
    against: Record<string, Tally>;
    /** Its place a year before, where that season is known. */
    lastPlace?: number;
}

export const NO_GAMES: Tally = { wins: 0, losses: 0, ties: 0 };
const COUNTED_AS = { win: 'wins', loss: 'losses', tie: 'ties' } as const;

export const gamesIn = ({ wins, losses, ties }: Tally): number => wins + losses + ties;
/** Ties are left out. */
export const winningShare = ({ wins, losses }: Tally): number => (wins === 0 ? 0 : wins / (wins + losses));
export const gamesBehind = (tally: Tally, leader: Tally): number => (leader.wins - tally.wins + tally.losses - leader.losses) / 2;

export const sumTallies = (tallies: Tally[]): Tally =>
    tallies.reduce(
        (sum, { wins, losses, ties }) => ({ wins: sum.wins + wins, losses: sum.losses + losses, ties: sum.ties + ties }),
        NO_GAMES
    );

export const withOutcome = (tally: Tally, outcome: GameOutcome): Tally => ({
    ...tally,
    [COUNTED_AS[outcome]]: tally[COUNTED_AS[outcome]] + 1,
});

export const tallyOf = (outcomes: GameOutcome[]): Tally => outcomes.reduce(withOutcome, NO_GAMES);

/** A team's own results, in the order given. */
export function outcomesOf(results: Result[], teamId: string): { opponentId: string; outcome: GameOutcome }[] {
    return results
        .filter(({ awayId, homeId }) => awayId === teamId || homeId === teamId)
        .map(({ awayId, homeId, winner }) => {
            const side = awayId === teamId ? 'away' : 'home';
            const outcome = winner === 'tie' ? 'tie' : winner === side ? 'win' : 'loss';
            return { opponentId: side === 'away' ? homeId : awayId, outcome };
        });
}

export function recordsByOpponent(results: Result[], teamId: string): Record<string, Tally> {
    const against: Record<string, Tally> = {};
    for (const { opponentId, outcome } of outcomesOf(results, teamId))
        against[opponentId] = withOutcome(against[opponentId] ?? NO_GAMES, outcome);
    return against;
}

export const recordOf = ({ against }: ClubSeason): Tally => sumTallies(Object.values(against));
export const recordAgainst = ({ against }: ClubSeason, opponents: readonly Team[]): Tally =>
    sumTallies(opponents.map(({ id }) => against[id] ?? NO_GAMES));

export const clubsOfLeague = (league: Team['league']): Team[] => CLUBS.filter((club) => club.league === league);

/** Wins in a row, or losses in a row as a negative number. As in NPB's records, a tie neither ends a streak nor adds to it. */
export function streakOf(outcomes: GameOutcome[]): number {
    const decided = outcomes.filter((outcome) => outcome !== 'tie');
    const latest = decided.at(-1);
    const length = decided.length - 1 - decided.findLastIndex((outcome) => outcome !== latest);
    return latest === 'loss' ? -length : length;
}
