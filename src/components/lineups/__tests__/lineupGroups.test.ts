import { scoreGame, type Box } from '@/domain';
import { scorebook } from '@/domain/testing';
import { lineupGroups, standingOf } from '../lineupGroups';

const scored = scorebook().substitute('away', 'pinch_hitter', 's1').outs(1).substitute('home', 'pitcher', 'p2').scored();
const rolesIn = (side: 'away' | 'home', list: 'order' | 'battery' | 'bench') =>
    lineupGroups(scored, side)[list].map(({ playerId }) => playerId.slice(-2));

it('lists a substitute above the man whom he replaced', () => {
    expect(rolesIn('away', 'order').slice(0, 3)).toEqual(['s1', 'b1', 'b2']);
});

it('lists the pitchers in turn, then the catcher', () => {
    expect(rolesIn('home', 'battery')).toEqual(['p1', 'p2', 'b8']);
});

it('keeps the pitchers in turn after a double switch puts a reliever into the order', () => {
    const book = scorebook().outs(1).substitute('home', 'pitcher', 'p2', { slot: 1 });
    const pitchers = lineupGroups(book.scored(), 'home').battery.filter(({ position }) => position === 'P');
    expect(pitchers.map(({ playerId, order }) => [playerId.slice(-2), order])).toEqual([
        ['p1', null],
        ['p2', 1],
    ]);
});

it('puts those already used at the end of the bench', () => {
    expect(rolesIn('away', 'bench')).toEqual(['s2', 's3', 'p2', 'p3', 'p4', 's1']);
});

it('sets the starters apart, by position, where a box score gives no order', () => {
    const { id, header, players } = scorebook();
    const lines = [
        { playerId: 'npb-5-b1', position: 'CF', isStarter: true },
        { playerId: 'npb-5-b2', position: 'PH', laterPositions: ['C'], isStarter: false },
        { playerId: 'npb-5-b8', position: 'C', isStarter: true },
    ].map((line) => ({ ...line, batting: { ab: 1, h: 0 } })) as Box['lines'];
    const groups = lineupGroups(
        scoreGame({ id, header, report: { status: 'final', score: { away: 0, home: 1 } }, box: { players, lines } }),
        'away'
    );
    expect(
        [groups.order, groups.substitutes, groups.battery].map((list) => list.map(({ playerId }) => playerId.slice(-2)))
    ).toEqual([['b8', 'b1'], ['b2'], ['b8', 'b2']]);
});

it('says of a two-way player who is relieved that he still bats', () => {
    const game = scorebook({ lineups: false })
        .lineup('away')
        .lineup('home', { pitcherId: 'npb-1-b9' })
        .outs(1)
        .substitute('home', 'pitcher', 'p2')
        .outs(1)
        .scored();
    const { battery, order } = lineupGroups(game, 'home');
    expect([standingOf(game, 'battery', battery[0]!), standingOf(game, 'order', order[8]!)]).toEqual(['stillBatting', undefined]);
});
