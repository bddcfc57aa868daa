import { batteryOf } from '@/components/lineups/battery';
import { scoreGame } from '@/domain';
import { scorebook } from '@/domain/testing';
import { batterLinesOf, knownColumns, numberHomeRuns, unknownDecisions } from '../boxLines';

const roleOf = (playerId: string) => playerId.split('-').at(-1);

describe('batting lines', () => {
    it('puts a substitute under his slot', () => {
        const book = scorebook().outs(1).substitute('away', 'pinch_hitter', 's1').play('single');
        const lines = batterLinesOf(book.scored(), 'away');

        expect(lines.slice(0, 4).map(({ playerId, order, isSubstitute }) => [roleOf(playerId), order, isSubstitute])).toEqual([
            ['b1', 1, false],
            ['b2', 2, false],
            ['s1', 2, true],
            ['b3', 3, false],
        ]);
        expect(lines).toHaveLength(10);
    });

    it('invents no order for official lines that have none, and lists the starters first, by position', () => {
        const book = scorebook({ lineups: false });
        const lines = [
            { playerId: book.player('away', 's1'), position: 'C', isStarter: false, batting: { pa: 1, ab: 1, h: 0 } },
            { playerId: book.player('away', 'b4'), position: 'CF', isStarter: true, batting: { pa: 4, ab: 4, h: 2 } },
            { playerId: book.player('away', 'b8'), position: '2B', isStarter: true, batting: { pa: 3, ab: 3, h: 0 } },
        ] as const;
        const scored = scoreGame({
            ...book.record(),
            report: { status: 'final', score: { away: 1, home: 0 } },
            box: { players: book.players, lines: [...lines] },
        });

        expect(batterLinesOf(scored, 'away').map(({ playerId, order }) => [roleOf(playerId), order])).toEqual([
            ['b8', null],
            ['b4', null],
            ['s1', null],
        ]);
    });

    it('drops a column only when the source knows it for nobody', () => {
        expect(knownColumns(['sb', 'sf', 'e'], [{ sb: 0 }, { e: 1 }])).toEqual(['sb', 'e']);
    });
});

describe('home runs', () => {
    it('counts back from the season total, and gives no number without one', () => {
        const book = scorebook().homeRuns(10);
        const total = (playerId: string) => (roleOf(playerId) === 'b1' ? 15 : undefined);
        const numbers = numberHomeRuns(book.scored().game.homeRuns, total).map(({ seasonNumber }) => seasonNumber);

        expect([numbers[0], numbers[1], numbers[9]]).toEqual([14, null, 15]);
    });
});

describe('a battery', () => {
    it('lists catchers as they caught, whatever their place in the order', () => {
        const book = scorebook().outs(1).substitute('home', 'pitcher', 'p2');
        book.substitute('home', 'fielder', 's1', { slot: 1, position: 'C' }).substitute('home', 'fielder', 's2', {
            slot: 8,
            position: 'CF',
        });
        const { pitcherIds, catcherIds } = batteryOf(book.scored(), 'home');

        expect([pitcherIds.map(roleOf), catcherIds.map(roleOf)]).toEqual([
            ['p1', 'p2'],
            ['b8', 's1'],
        ]);
    });
});

it("names the decisions that a side's pitchers could have earned and that the source leaves open", () => {
    const { game } = scorebook().homeRuns(1).finish().scored();
    const [starter, reliever] = [
        { w: 1, l: 0, sv: 0 },
        { w: 0, l: 0 },
    ];

    expect(unknownDecisions(game, 'away', [starter])).toEqual([]);
    expect(unknownDecisions(game, 'away', [starter, reliever, reliever])).toEqual(['sv', 'hld']);
    expect(unknownDecisions(game, 'home', [{}, {}])).toEqual(['l']);
    expect(unknownDecisions({ ...game, genre: 'highschool' }, 'home', [{}])).toEqual([]);
});
