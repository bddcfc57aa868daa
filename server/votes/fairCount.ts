import { groupBy, type MvpPoll } from '@/domain';

/** A ballpark's Wi-Fi is one address, so this many from one are always counted. */
export const FREE_VOTES_PER_ADDRESS = 100;
const LARGEST_SHARE = 1 / 5;

export interface Tally {
    playerId: string;
    votes: number;
}

const sum = (tallies: Tally[]): number => tallies.reduce((total, { votes }) => total + votes, 0);

/** The most that one address may count for: a fifth of the votes that are counted, which themselves depend on it. */
function ceilingFor(total: number, crowds: number[]): number {
    let ceiling = total;
    for (;;) {
        const counted = crowds.reduce((left, votes) => left - Math.max(votes - ceiling, 0), total);
        const lower = Math.max(FREE_VOTES_PER_ADDRESS, Math.floor(counted * LARGEST_SHARE));
        if (lower >= ceiling) return ceiling;
        ceiling = lower;
    }
}

/** The results, with each crowded address scaled down to its ceiling. `crowded` holds those addresses' part of `tallies`. */
export function fairCount(tallies: Tally[], crowded: (Tally & { address: string })[]): Pick<MvpPoll, 'totalVotes' | 'results'> {
    const crowds = [...groupBy(crowded, ({ address }) => address).values()];
    const ceiling = ceilingFor(sum(tallies), crowds.map(sum));
    const excess = crowds.flatMap((crowd) => {
        const sent = Math.max(sum(crowd), ceiling);
        return crowd.map(({ playerId, votes }) => ({ playerId, votes: votes - Math.floor((votes * ceiling) / sent) }));
    });
    const counted = tallies
        .map(({ playerId, votes }) => ({ playerId, votes: votes - sum(excess.filter((each) => each.playerId === playerId)) }))
        .filter(({ votes }) => votes > 0)
        .sort((a, b) => b.votes - a.votes || a.playerId.localeCompare(b.playerId));
    const totalVotes = sum(counted);
    return { totalVotes, results: counted.map((tally) => ({ ...tally, percent: Math.round((tally.votes * 100) / totalVotes) })) };
}
