import { scoreGame } from '@/domain';
import { scorebook } from '@/domain/testing';

describe('a pitcher who never pitched', () => {
    it('has no line once he is replaced, and his replacement is the starter', () => {
        const book = scorebook().outs(3).substitute('away', 'pitcher', 'p2').outs(1);
        expect(book.line('pitching', 'away', 'p1')).toBeUndefined();
        expect(book.scored().game.probableStarters.away).toBe(book.player('away', 'p2'));
    });

    it('has a line while he is still to pitch, and none if the game ends first', () => {
        const book = scorebook().outs(1).substitute('home', 'pitcher', 'p2');
        expect(book.line('pitching', 'home', 'p2')).toMatchObject({ bf: 0 });
        expect(book.status('final').scored().pitching).toMatchObject([{ playerId: book.player('home', 'p1') }]);
    });
});

describe("the first pitcher's runner, put out in a double play", () => {
    const runs = (book) => ['p1', 'p2'].map((pitcher) => book.line('pitching', 'home', pitcher).r);

    it.each([undefined, 'line', 'ground'])('costs him nothing when he did not have to run, with the path %s', (path) => {
        const book = scorebook().play('triple').substitute('home', 'pitcher', 'p2').play('walk');
        expect(runs(book.play('double_play', '3-x', { ball: { path } }).homeRuns(1))).toEqual([0, 2]);
    });

    it('costs him nothing when he is doubled off second while the man on first holds, with no path', () => {
        const book = scorebook().play('single').substitute('home', 'pitcher', 'p2').play('walk');
        expect(runs(book.play('double_play', '2-x').homeRuns(1))).toEqual([0, 2]);
    });

    it('leaves him the next runner when he was forced', () => {
        const book = scorebook().play('single').substitute('home', 'pitcher', 'p2').play('walk');
        expect(runs(book.play('double_play', '2-x 1-2').homeRuns(1))).toEqual([1, 1]);
    });
});

describe('a walk-off hit with the bases loaded', () => {
    it.each(['3-H 2-H 1-3', '3-H 2-H 1-H', '3-H'])('leaves a runner on each base after %s', (moves) => {
        const book = scorebook().halves(17).play('walk').play('walk').play('walk').play('double', moves);
        const [third, second, first] = ['b8', 'b9', 'b1'].map((role) => book.player('home', role));
        const { plateAppearances, leftOnBase } = book.scored();
        expect(plateAppearances.at(-1)).toMatchObject({ result: 'single', after: { runners: { first, second, third } } });
        expect(leftOnBase.home).toBe(3);
    });
});

describe('a man who plays for both sides of a suspended game', () => {
    const book = scorebook().play('single').run('caught_stealing', '1-x').status('suspended');
    const traded = book.players.find(({ id }) => id === book.player('away', 'b1'));
    book.substitute('away', 'fielder', 's1', { slot: 1, position: 'CF' }).outs(2);
    const joins = { id: 'x1', order: 900, kind: 'substitution', side: 'home', role: 'pinch_hitter', playerId: traded.id };
    const events = [...book.events, joins, { id: 'x2', order: 901, kind: 'result', result: 'home_run' }];

    it('has a line for each, when the players list him for each', () => {
        const players = [...book.players, { ...traded, teamId: book.header.home.id }];
        const scored = scoreGame({ ...book.record(), players, events });
        expect(scored.batting.filter(({ playerId }) => playerId === traded.id)).toMatchObject([
            { side: 'away', values: { h: 1, hr: 0 } },
            { side: 'home', values: { h: 1, hr: 1 } },
        ]);
        expect(scored.players.filter(({ id }) => id === traded.id)).toEqual([traded]);
    });

    it('is otherwise refused, with the way out', () => {
        expect(() => scoreGame({ ...book.record(), events })).toThrow('once for each');
    });
});

describe('a batter whose side no record gives', () => {
    it('has the side that he batted from, and is a switch hitter once he has used both', () => {
        const book = scorebook().pitches('X', { batSide: 'R' }).outs(9).halves(3);
        const batsNow = () =>
            scoreGame({ ...book.record(), players: book.players.map((one) => ({ ...one, bats: null })) }).players[0].bats;
        expect(batsNow()).toBe('R');
        book.pitches('B', { batSide: 'L' });
        expect(batsNow()).toBe('S');
    });
});
