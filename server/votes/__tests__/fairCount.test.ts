import { fairCount } from '../fairCount';

const crowd = (address: string) => ({ address, playerId: address, votes: 3000 });

it.each([
    [0, 1, 100],
    [300, 1, 100],
    [4000, 1, 1000],
    [20_000, 1, 3000],
    [3000, 2, 1000],
])('beside %i other votes, each of %i addresses with 3,000 counts for %i', (others, addresses, expected) => {
    const crowded = ['a', 'b'].slice(0, addresses).map(crowd);
    const { results, totalVotes } = fairCount([...crowded, { playerId: 'other', votes: others }], crowded);
    expect(results.find(({ playerId }) => playerId === 'a')?.votes).toBe(expected);
    expect(totalVotes).toBe(others + addresses * expected);
});
