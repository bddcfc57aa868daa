import { CLUBS } from '../clubs';
import type { GameOutcome } from '../games';
import type { Standing } from '../schemas/history.schema';

type Tally = Pick<Standing, 'wins' | 'losses' | 'ties'>;

export function tallyOf(outcomes: GameOutcome[]): Tally {
    const count = (wanted: GameOutcome): number => outcomes.filter((outcome) => outcome === wanted).length;
    return { wins: count('win'), losses: count('loss'), ties: count('tie') };
}

const winningShare = ({ wins, losses }: Tally): number => (wins === 0 ? 0 : wins / (wins + losses));
const margin = ({ wins, losses }: Tally): number => wins - losses;

/** Each league's clubs in order. Clubs with the same winning percentage share a place. */
export function standingsOf(tallyFor: (teamId: string) => Tally): Standing[] {
    return [...new Set(CLUBS.map((club) => club.league))].flatMap((league) => {
        const table = CLUBS.filter((club) => club.league === league)
            .map(({ id }) => ({ teamId: id, league, ...tallyFor(id) }))
            .sort((a, b) => winningShare(b) - winningShare(a) || margin(b) - margin(a));
        return table.map((row) => ({
            ...row,
            place: 1 + table.findIndex((other) => winningShare(other) === winningShare(row)),
            gamesBehind: (margin(table[0] ?? row) - margin(row)) / 2,
        }));
    });
}
