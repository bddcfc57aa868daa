import { RULE_SETS, scoreGame } from '@/domain';
import { scorebook } from '@/domain/testing';

const entriesOf = (book, side, who) => book.scored().lineup.filter(({ playerId }) => playerId === book.player(side, who));

/** A game in which the home starter bats ninth, as pitcher or as his own designated hitter. */
function withStarterBatting(position) {
    const book = scorebook();
    const batters = [...book.events[1].batters.slice(0, 8), { playerId: book.player('home', 'p1'), position }];
    return book.lineup('home', { batters });
}

describe('a change of pitcher', () => {
    it('gives a walk from an inherited 2-0 to the first pitcher, and each his own pitches', () => {
        const book = scorebook().pitches('BB').substitute('home', 'pitcher', 'p2').play('walk').homeRuns(1);
        expect(book.line('pitching', 'home', 'p1')).toMatchObject({ bb: 1, bf: 1, pitches: 2, r: 1 });
        expect(book.line('pitching', 'home', 'p2')).toMatchObject({ bb: 0, bf: 1, pitches: 3, r: 1 });
    });

    it.each([
        ['BBCC', 'walk'],
        ['BBB', 'single'],
    ])('gives the reliever what follows %s when it is a %s', (codes, result) => {
        const book = scorebook().pitches(codes).substitute('home', 'pitcher', 'p2').play(result);
        expect(['p1', 'p2'].map((who) => book.line('pitching', 'home', who).bf)).toEqual([0, 1]);
    });

    it('keeps a runner on the first pitcher after a force', () => {
        const book = scorebook().play('single').substitute('home', 'pitcher', 'p2').play('force_out', '1-x').homeRuns(1);
        expect(['p1', 'p2'].map((who) => book.line('pitching', 'home', who).er)).toEqual([1, 1]);
    });

    it('frees the first pitcher when his runner is picked off', () => {
        const book = scorebook().play('single').substitute('home', 'pitcher', 'p2').play('walk').run('pickoff', '2-x').homeRuns(1);
        expect(['p1', 'p2'].map((who) => book.line('pitching', 'home', who).r)).toEqual([0, 2]);
    });

    it('lets a two-way starter go on batting, with two lines', () => {
        const book = withStarterBatting('DH').halves(10).substitute('home', 'pitcher', 'p2').halves(2);
        expect(entriesOf(book, 'home', 'p1')).toMatchObject([
            { order: 9, position: 'DH', state: 'playing' },
            { order: null, position: 'P', state: 'replaced' },
        ]);
        expect(book.line('batting', 'home', 'p1').pa).toBe(2);
        expect(book.line('pitching', 'home', 'p1').outs).toBe(15);
    });

    it('lets a two-way starter go on pitching after a pinch hitter', () => {
        const book = withStarterBatting('DH').halves(5).outs(2).substitute('home', 'pinch_hitter', 's1').outs(1).pitches('B');
        expect(entriesOf(book, 'home', 'p1').map(({ state }) => state)).toEqual(['replaced', 'playing']);
        expect(book.scored().game.matchup.pitcherId).toBe(book.player('home', 'p1'));
    });

    it("puts a reliever in the pinch hitter's slot with no designated hitter", () => {
        const book = withStarterBatting('P').halves(5).outs(2).substitute('home', 'pinch_hitter', 's1').outs(1);
        const ninth = book
            .substitute('home', 'pitcher', 'p2')
            .scored()
            .lineup.filter((entry) => entry.side === 'home' && entry.order === 9);
        expect(ninth.map(({ position, state }) => `${position} ${state}`)).toEqual(['P replaced', 'PH replaced', 'P playing']);
    });

    it('makes the pitcher bat once the designated hitter takes the field', () => {
        const book = scorebook().outs(1).substitute('home', 'fielder', 'b9', { position: 'LF' });
        book.substitute('home', 'pitcher', 'p1', { slot: 5 }).outs(1).substitute('home', 'pitcher', 'p2');
        expect(book.scored().fielders).toMatchObject({ LF: book.player('home', 'b9'), P: book.player('home', 'p2') });
        expect(entriesOf(book, 'home', 'p2')).toMatchObject([{ order: 5 }]);
        expect(entriesOf(book, 'home', 'b5')).toMatchObject([{ state: 'replaced' }]);
    });
});

describe('a change with no slot given', () => {
    const homeOrder = (book) => book.state.teams.home.order.map(({ playerId }) => playerId.split('-').at(-1)).join(' ');
    const toRight = ['home', 'fielder', 'p1', { position: 'RF' }];
    const relief = ['home', 'pitcher', 'p2'];

    it.each([
        ['first', toRight, relief],
        ['second', relief, toRight],
    ])('keeps a pitcher in his slot when his move to right field is told %s', (_when, one, other) => {
        const book = withStarterBatting('P')
            .outs(1)
            .substitute(...one)
            .substitute(...other)
            .outs(1);
        expect(homeOrder(book)).toBe('b1 b2 p2 b4 b5 b6 b7 b8 p1');
        expect(book.scored().fielders).toMatchObject({ RF: book.player('home', 'p1'), P: book.player('home', 'p2') });
        expect(homeOrder(book.substitute('home', 'pitcher', 'p3'))).toBe('b1 b2 p3 b4 b5 b6 b7 b8 p1');
    });

    it('puts a new fielder in the slot of the one who is left with no position', () => {
        const book = scorebook().outs(1).substitute('home', 'fielder', 'b5', { position: 'CF' });
        expect(homeOrder(book.substitute('home', 'fielder', 's1', { position: 'LF' }))).toBe('s1 b2 b3 b4 b5 b6 b7 b8 b9');
    });

    it('makes the pitcher bat for the man whose position the designated hitter takes', () => {
        const book = scorebook().outs(1).substitute('home', 'fielder', 'b9', { position: 'LF' }).halves(1);
        expect(homeOrder(book)).toBe('b1 b2 b3 b4 p1 b6 b7 b8 b9');
    });

    it('ends the designated hitter when the pitcher moves to the field', () => {
        const book = scorebook()
            .outs(1)
            .substitute(...toRight)
            .substitute(...relief)
            .halves(1);
        expect(homeOrder(book)).toBe('b1 b2 p1 b4 b5 b6 b7 b8 p2');
    });

    it('ends the designated hitter when the pitcher bats for him', () => {
        const book = scorebook().halves(5).outs(2).substitute('home', 'pinch_hitter', 'p1').outs(1);
        expect(homeOrder(book.substitute(...relief))).toBe('b1 b2 b3 b4 b5 b6 b7 b8 p2');
    });
});

describe('a change of batter, runner or fielder', () => {
    it('gives a strikeout from two inherited strikes to the first batter, and anything else to the pinch hitter', () => {
        const pinchHit = (result) => scorebook().pitches('CS').substitute('away', 'pinch_hitter', 's1').play(result);
        expect(['b1', 's1'].map((who) => pinchHit('strikeout').line('batting', 'away', who).so)).toEqual([1, 0]);
        expect(['b1', 's1'].map((who) => pinchHit('single').line('batting', 'away', who).h)).toEqual([0, 1]);
        expect(pinchHit('single').scored().plateAppearances[0].isPinch).toBe(true);
    });

    it('scores one run on a home run after a pinch runner is picked off', () => {
        const book = scorebook()
            .play('single')
            .substitute('away', 'pinch_runner', 's1', { base: 1 })
            .run('pickoff', '1-x')
            .homeRuns(1);
        const beforeTheSwing = scoreGame({ ...book.record(), events: book.events.slice(0, -1) });
        expect(book.scored().game.awayScore).toBe(1);
        expect(beforeTheSwing.game.runners).toEqual({ first: null, second: null, third: null });
        expect(book.scored().log.find(({ kind }) => kind === 'running').moves[0].playerId).toBe(book.player('away', 's1'));
    });

    it('keeps a hurt player in the game, with the run that his temporary runner scores', () => {
        const book = scorebook({ rules: RULE_SETS.highSchool }).play('hit_by_pitch');
        book.substitute('away', 'temporary_runner', 'b9', { base: 1 });
        expect(book.scored().game.runners.first).toBe(book.player('away', 'b9'));
        book.homeRuns(1);
        expect(['b1', 'b9'].map((who) => book.line('batting', 'away', who).r)).toEqual([1, 0]);
        expect(entriesOf(book, 'away', 'b1')).toMatchObject([{ state: 'playing' }]);
    });

    it('follows fielders who swap places', () => {
        const book = scorebook().outs(1).substitute('home', 'fielder', 'b1', { position: 'RF' });
        const { fielders } = book.substitute('home', 'fielder', 'b3', { position: 'CF' }).scored();
        expect(fielders).toMatchObject({ RF: book.player('home', 'b1'), CF: book.player('home', 'b3') });
        expect(Object.keys(fielders)).toHaveLength(9);
    });

    it('refuses a player who has left', () => {
        const book = scorebook().substitute('away', 'pinch_hitter', 's1').outs(1);
        expect(() => book.substitute('away', 'pinch_hitter', 'b1')).toThrow('has left the game');
    });
});
