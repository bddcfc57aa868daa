import type { MvpPoll } from '@/domain';

type Results = MvpPoll['results'];

/** Ranks the counts and gives whole percentages. What rounding down leaves of 100 goes to the largest remainders. */
export function withPercentages(counts: { playerId: string; votes: number }[], total: number): Results {
    const results = counts
        .map((count) => ({ ...count, percent: Math.floor((count.votes * 100) / total) }))
        .sort((a, b) => b.votes - a.votes || a.playerId.localeCompare(b.playerId));
    const spare = results.reduce((left, { percent }) => left - percent, 100);
    const byRemainder = [...results].sort((a, b) => ((b.votes * 100) % total) - ((a.votes * 100) % total));
    for (const result of byRemainder.slice(0, spare)) result.percent++;
    return results;
}
