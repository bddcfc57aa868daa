import { scorebook } from '@/domain/testing';
import { matchupFor, splitsInForce, withPick } from '../matchups';

describe('the matchup', () => {
    const book = scorebook().play('double');
    const [away, home] = [(who: string) => book.player('away', who), (who: string) => book.player('home', who)];

    it('follows the game, and marks the side that a switch hitter takes', () => {
        const scored = book.scored();
        const matchup = matchupFor(scored, null);

        expect(matchup).toEqual({ side: 'away', batting: away('b2'), pitching: home('p1'), isNow: true });
        expect(splitsInForce(scored, matchup, 'batting')).toEqual([
            'batting:opponent:npb-1',
            'batting:hand:R',
            'batting:runners:scoring',
        ]);
        expect(splitsInForce(scored, matchup, 'pitching')).toEqual([
            'pitching:opponent:npb-5',
            'pitching:hand:L',
            'pitching:runners:scoring',
        ]);
    });

    it('marks no runners for a pair who are not facing each other', () => {
        const scored = book.scored();
        const matchup = matchupFor(scored, withPick(null, 'pitching', { playerId: home('p2'), side: 'home' }));

        expect(matchup).toMatchObject({ batting: away('b2'), pitching: home('p2'), isNow: false });
        expect(splitsInForce(scored, matchup, 'pitching')).toEqual(['pitching:opponent:npb-5', 'pitching:hand:R']);
    });

    it('never sets teammates against each other', () => {
        const first = withPick(null, 'pitching', { playerId: home('p2'), side: 'home' });
        const picks = withPick(first, 'batting', { playerId: home('b4'), side: 'home' });

        expect(matchupFor(book.scored(), picks)).toMatchObject({ batting: home('b4'), pitching: away('p1') });
    });

    it.each([
        ['before', scorebook()],
        ['after', scorebook().outs(1).substitute('home', 'pitcher', 'p2').homeRuns(1).finish()],
    ])('is the lead-off man and the starter %s the game', (_, game) => {
        expect(matchupFor(game.scored(), null)).toEqual({ side: 'away', batting: away('b1'), pitching: home('p1'), isNow: false });
    });
});
