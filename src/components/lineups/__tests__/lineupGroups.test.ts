import { scorebook } from '@/domain/testing';
import { lineupGroups } from '../lineupGroups';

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
