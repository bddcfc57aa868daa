import { RULE_SETS } from '@/domain';
import { scorebook } from '@/domain/testing';

const momentsOf = (book, side) =>
    book
        .scored()
        .game.moments.filter((moment) => moment.side === side)
        .map(({ kind, playerId, needs }) => [kind, playerId?.split('-').at(-1), needs].filter(Boolean).join(' '));

it('names a perfect game from the 6th, then a no-hitter, then a shutout, as each is lost', () => {
    const book = scorebook().halves(9);
    expect(momentsOf(book, 'home')).toEqual([]);
    expect(momentsOf(book.halves(1), 'home')).toEqual(['perfect_game p1']);
    expect(momentsOf(book.play('walk'), 'home')).toEqual(['no_hitter p1']);
    expect(momentsOf(book.play('single', '1-2'), 'home')).toEqual([]);
    expect(momentsOf(book.halves(4), 'home')).toEqual(['shutout p1']);
    expect(momentsOf(book.homeRuns(1), 'home')).toEqual([]);
});

it('loses a perfect game to a batter who is thrown out after reaching on an error', () => {
    expect(momentsOf(scorebook().play('error', 'B-x').halves(10), 'home')).toEqual(['no_hitter p1']);
});

it('gives a no-hitter that relievers share to no one pitcher, and a shared shutout to nobody', () => {
    const book = scorebook().halves(14).substitute('home', 'pitcher', 'p2').play('walk');
    expect(momentsOf(book, 'home')).toEqual(['no_hitter']);
    expect(momentsOf(book.play('single', '1-2'), 'home')).toEqual([]);
});

it('keeps a finished no-hitter on the final, but only the shutout of a game called early', () => {
    const led = () => scorebook().halves(1).homeRuns(1).halves(1).play('walk');
    expect(momentsOf(led().finish(), 'home')).toEqual(['no_hitter p1']);
    expect(momentsOf(led().halves(10).status('final'), 'home')).toEqual(['shutout p1']);
});

it.each([
    ['an out', { outs: 1 }],
    ['a batter', { slot: 5 }],
    ['a runner', { runners: { first: 'npb-5-b9', second: null, third: null } }],
])('claims no feat once the source has skipped %s', (_what, checkpoint) => {
    const book = scorebook().add({ kind: 'checkpoint', ...checkpoint });
    expect(book.halves(14).scored().game.moments).toEqual([]);
});

it('names a walk-off chance once someone is on and the winning run is at the plate', () => {
    const book = scorebook().homeRuns(2).halves(1).play('single').halves(16);
    expect(momentsOf(book.play('walk'), 'home')).toEqual([]);
    expect(momentsOf(book.play('walk'), 'home')).toEqual(['walk_off_chance']);
    expect(momentsOf(book.homeRuns(1), 'home')).toEqual([]);
});

it('names the hit that a batter lacks for the cycle, while he is in the game', () => {
    const untilHeIsUp = (book) => {
        while (book.state.half === 'bottom' || book.state.teams.away.slot !== 1) book.outs(1);
        return book;
    };
    const withThreeHits = () =>
        ['single', 'double', 'home_run'].reduce(
            (book, hit) => untilHeIsUp(book.play(hit)),
            scorebook({ rules: { ...RULE_SETS.npb, innings: 12 } })
        );
    const book = withThreeHits();
    expect(momentsOf(book, 'away')).toContain('cycle b1 triple');
    expect(momentsOf(book.play('triple'), 'away')).toContain('cycle b1');
    expect(momentsOf(withThreeHits().substitute('away', 'pinch_hitter', 's1'), 'away').join()).not.toContain('cycle');
});
