import { addFigures, figureIn, marksOf, ranksOf, streakOf, type TopTens } from '..';

describe('round numbers', () => {
    it('are named once a good day could reach them', () => {
        expect(marksOf('batting', { hr: 18, h: 96, rbi: 46 }, undefined)).toEqual([]);
        expect(marksOf('batting', { hr: 19, h: 97 }, undefined)).toEqual([
            { name: 'hr', target: 20, toGo: 1 },
            { name: 'h', target: 100, toGo: 3 },
        ]);
    });

    it('stay for the rest of the game that reached them, and no longer', () => {
        expect(marksOf('pitching', { so: 103 }, { so: 5 })).toEqual([{ name: 'so', target: 100, toGo: 0 }]);
        expect(marksOf('pitching', { so: 103 }, { so: 3 })).toEqual([]);
    });
});

it('keeps a hitting streak through a game of walks, and ends it on a sacrifice fly', () => {
    const [hit, walks, fly] = [
        { ab: 4, h: 1 },
        { ab: 0, h: 0, sf: 0 },
        { ab: 0, h: 0, sf: 1 },
    ].map((values) => ({ values }));
    expect([streakOf('batting', [hit, walks, hit]), streakOf('batting', [hit, fly, hit])]).toEqual([{ g: 2 }, { g: 1 }]);
});

it('ranks a line that has moved against the others only, and only within the top ten', () => {
    const leaders = Array.from({ length: 11 }, (_, index) => ({ playerId: `p${index}`, value: 30 - index }));
    const topTens: TopTens = {
        boards: [{ role: 'batting', stat: 'hr', leaders }],
        clubGames: {},
        totals: { batting: {}, pitching: {} },
    };
    const rankOf = (playerId: string, hr: number) =>
        ranksOf(topTens, { playerId, teamId: 'club', role: 'batting' }, { values: { hr } }).hr;
    expect([rankOf('p1', 30), rankOf('p0', 29), rankOf('p10', 21), rankOf('p10', 20)]).toEqual([1, 1, 10, undefined]);
});

it('marks an ERA that rests on a provisional earned run, and no other figure of the line', () => {
    const season = addFigures({ values: { outs: 24, er: 1, so: 7 } }, { values: { outs: 3, so: 1 }, provisional: { er: 2 } });
    expect([figureIn('era', season), figureIn('so', season), figureIn('era', { ...season, era: 2 })]).toEqual([
        '3.00*',
        '8',
        '2.00',
    ]);
});
